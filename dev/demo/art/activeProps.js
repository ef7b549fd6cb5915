import {
  COLORS,
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  joinShapes,
  strokePath,
  transformShape,
} from './shapes.js';

const {
  ink,
  white,
  cream,
  grey,
  red,
  orange,
  yellow,
  green,
  teal,
  blue,
  violet,
  pink,
  brown,
  skin,
} = COLORS;

/** `arms` and `legs` are paths relative to the hips, which are `hipHeight` above the base. */
const drawPerson = ({ arms, legs, top, bottom, hipHeight = 84, sleeves = skin, costume = '' }) =>
  transformShape(
    joinShapes(
      strokePath(legs, bottom, 17),
      strokePath(arms, sleeves, 10),
      strokePath('M0-56v-12', skin, 9),
      drawRect(-17, -58, 34, 60, top, 13),
      costume,
      drawCircle(0, -81, 16, ink),
      drawEllipse(0, -76, 13, 13, skin),
    ),
    0,
    -hipHeight,
  );

export const TREE_POSE = drawPerson({
  arms: 'M-14-50-32-82 0-114 32-82 14-50',
  legs: 'M-6 0v76M8 0l34 26L8 42',
  top: orange,
  bottom: ink,
});

export const LOTUS_POSE = drawPerson({
  arms: 'M-14-50-30-18-52-4M14-50 30-18 52-4',
  legs: 'M-6 0-48 10 12 18M6 0 48 10-12 18',
  top: teal,
  bottom: ink,
  hipHeight: 27,
});

export const WARRIOR_POSE = drawPerson({
  arms: 'M-76-50H76',
  legs: 'M-6 0-62 54M6 0l42 10v44',
  top: pink,
  bottom: ink,
  hipHeight: 62,
});

export const KARATE_KICK = drawPerson({
  arms: 'M-14-50-40-34-34-62M14-50l24 8 12-22',
  legs: 'M-6 0-14 76M6-2l78-34',
  top: white,
  bottom: white,
  sleeves: white,
  costume: strokePath('M-17-8h34M0-8l-10 22M0-8l9 20', ink, 5),
});

export const STREET_DANCER = drawPerson({
  arms: 'M-14-50-44-40-60-62M14-50l26-22 14-32',
  legs: 'M-6 0-36 30-28 70M6 0l26 32 30 34',
  top: yellow,
  bottom: violet,
  hipHeight: 78,
});

export const CLASSICAL_DANCER = drawPerson({
  arms: 'M-14-50-48-46-20-34M14-50l36-6 22-26',
  legs: 'M-6 0-42 28-10 62M6 0l36 28-32 34',
  top: red,
  bottom: red,
  hipHeight: 70,
  costume: joinShapes(
    drawCircle(0, -86, 19, white),
    fillPath('M0-4-34 32Q0 58 34 32Z', yellow),
    strokePath('M0-2-17 38M0-2v44M0-2l17 40', orange, 2),
    strokePath('M-15-6h30M-12-52 13-10', yellow, 5),
  ),
});

export const YOGA_MAT = drawRect(-100, -4, 200, 10, violet, 5);

export const BARBELL = joinShapes(
  drawRect(-120, -51, 240, 10, grey, 5),
  [-84, 62].map((x) => drawRect(x, -92, 22, 92, ink, 7)),
  [-102, 86].map((x) => drawRect(x, -78, 16, 64, red, 6)),
);

export const KETTLEBELL = joinShapes(
  strokePath('M-20-50q-16-38 20-38t20 38', ink, 9),
  drawCircle(0, -33, 34, teal),
  drawCircle(0, -33, 12, cream),
);

export const BOTTLE = joinShapes(
  drawRect(-8, -74, 16, 16, ink),
  drawRect(-15, -62, 30, 62, blue, 9),
  drawRect(-15, -40, 30, 16, white, 0),
);

export const BLOCKS = joinShapes(
  drawRect(-56, -52, 54, 52, red, 7),
  drawCircle(-29, -26, 13, white),
  drawRect(2, -52, 54, 52, blue, 7),
  fillPath('M29-40l15 26H14Z', white),
  drawRect(-27, -106, 54, 52, yellow, 7),
  drawRect(-11, -91, 22, 22, white),
  fillPath('M0-146l32 38h-64Z', teal),
);

export const BALLOONS = joinShapes(
  [
    [-26, -112, pink],
    [26, -118, blue],
    [0, -146, yellow],
  ].map(
    ([x, y, color]) => strokePath(`M0 0Q0-50 ${x} ${y}`, ink, 1) + drawEllipse(x, y, 21, 26, color),
  ),
);

export const RAINBOW = joinShapes(
  [red, yellow, green, blue].map((color, index) => {
    const radius = 120 - index * 15;
    return strokePath(`M${-radius} 0a${radius} ${radius} 0 0 1 ${2 * radius} 0`, color, 14);
  }),
);

export const TEDDY_BEAR = joinShapes(
  [
    [-22, -98, 11],
    [22, -98, 11],
    [0, -78, 27],
    [0, -30, 30],
    [-30, -44, 11],
    [30, -44, 11],
    [-26, -12, 13],
    [26, -12, 13],
  ].map(([x, y, radius]) => drawCircle(x, y, radius, brown)),
  drawCircle(0, -28, 16, cream),
  drawEllipse(0, -69, 11, 9, cream),
  [
    [-10, -84],
    [10, -84],
    [0, -72],
  ].map(([x, y]) => drawCircle(x, y, 3, ink)),
);

export const SCHOOLHOUSE = joinShapes(
  drawRect(-92, -92, 184, 92, cream),
  strokePath('M0-146v-36', ink),
  fillPath('M0-184l30 10-30 10Z', yellow),
  fillPath('M-108-88 0-152 108-88Z', red),
  drawCircle(0, -112, 12, white),
  fillPath('M-19 0v-42a19 19 0 0 1 38 0V0Z', teal),
  [-72, 38].map((x) => drawRect(x, -64, 34, 34, blue, 5)),
);

export const SLIDE = joinShapes(
  strokePath('M-84-3v-130M-44-3v-130M-84-28h40M-84-56h40M-84-84h40', blue, 7),
  strokePath('M-42-86C10-86 14-8 88-8', yellow, 14),
  fillPath('M-98-128l34-40 34 40Z', red),
);

export const TREE = joinShapes(
  drawRect(-6, -60, 12, 60, brown),
  drawCircle(-18, -72, 26, teal),
  drawCircle(18, -74, 26, teal),
  drawCircle(0, -98, 30, green),
);

export const CLOUD = joinShapes(
  drawRect(-42, -22, 84, 22, white, 11),
  drawCircle(-10, -24, 18, white),
  drawCircle(14, -22, 13, white),
);

export const SUN = drawCircle(0, -26, 26, yellow);

export const BUNTING = joinShapes(
  Array.from({ length: 12 }, (_, index) => {
    const x = index * 40 - 220;
    const flag = fillPath('M-16 0h32L0 28Z', [red, yellow, teal, violet][index % 4]);
    return transformShape(flag, x, -(x ** 2) / 2200, 1, -x / 20);
  }),
);
