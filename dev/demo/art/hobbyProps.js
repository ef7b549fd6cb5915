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
  wood,
  brown,
} = COLORS;

const drawStringInstrument = (color, soundHoles) =>
  joinShapes(
    drawEllipse(0, -40, 46, 40, color),
    drawEllipse(0, -90, 34, 30, color),
    soundHoles,
    drawRect(-7, -182, 14, 94, ink),
    drawRect(-11, -204, 22, 30, brown, 6),
    drawRect(-16, -38, 32, 8, ink),
    strokePath('M-3-34v-160M3-34v-160', cream, 1),
  );

export const GUITAR = drawStringInstrument(
  orange,
  drawCircle(0, -74, 18, cream) + drawCircle(0, -74, 14, brown),
);

export const VIOLIN = joinShapes(
  drawStringInstrument(brown, strokePath('M-18-76q-9 12-2 20t-5 16M18-76q9 12 2 20t5 16', ink)),
  strokePath('M-70-30 84-116', cream, 4),
);

export const KEYBOARD = joinShapes(
  strokePath('M-56-3 56-66M56-3-56-66', ink, 6),
  drawRect(-118, -136, 236, 76, red, 9),
  Array.from({ length: 12 }, (_, index) => drawRect(index * 18 - 107, -116, 16.5, 49, white, 2)),
  [0, 1, 3, 4, 5, 7, 8, 10].map((index) => drawRect(index * 18 - 95, -116, 11, 29, ink, 2)),
  drawRect(-22, -130, 44, 9, yellow),
);

const drawHandDrum = (radius, height, color) =>
  joinShapes(
    drawRect(-radius, -height, 2 * radius, height - 4, color, radius / 2),
    [-0.7, -0.25, 0.25, 0.7].map((offset) =>
      strokePath(`M${offset * radius} ${-height + 6}V-12`, cream, 2),
    ),
    drawRect(-radius, -14, 2 * radius, 14, red, 7),
    drawEllipse(0, -height + 4, radius, 15, cream),
    drawEllipse(0, -height + 4, radius / 2.6, 6, ink),
  );

export const TABLA = joinShapes(
  transformShape(drawHandDrum(50, 84, teal), -46, 0),
  transformShape(drawHandDrum(36, 102, brown), 52, 0),
);

export const MICROPHONE = joinShapes(
  drawRect(-24, -176, 48, 84, violet, 24),
  strokePath('M-12-152h24M-12-138h24M-12-124h24', white),
  strokePath('M-36-122a36 42 0 0 0 72 0M0-80V-4M-32-3h64', ink, 6),
);

export const MUSIC_NOTES = joinShapes(
  strokePath('M-12-8v-40l34-9v40M-12-39l34-9', ink, 4),
  drawEllipse(-20, -7, 10, 8, ink),
  drawEllipse(14, -16, 10, 8, ink),
);

export const SPEAKER = joinShapes(
  drawRect(-28, -88, 56, 88, ink, 8),
  drawCircle(0, -30, 19, grey),
  drawCircle(0, -30, 8, ink),
  drawCircle(0, -68, 9, yellow),
);

export const EASEL = joinShapes(
  strokePath('M-48-3 0-196 48-3', brown, 7),
  drawRect(-72, -172, 144, 108, white, 4),
  drawCircle(36, -142, 14, yellow),
  fillPath('M-64-72l42-72 44 72Z', violet),
  fillPath('M-12-72l38-46 38 46Z', teal),
  drawRect(-80, -66, 160, 9, wood),
);

export const PALETTE = joinShapes(
  fillPath('M0-76C60-76 62-24 34-24 12-24 30 0 0 0-62 0-62-76 0-76Z', cream),
  [
    [-24, -24, red],
    [-26, -48, yellow],
    [-2, -60, green],
    [24, -52, blue],
  ].map(([x, y, color]) => drawCircle(x, y, 8, color)),
);

export const drawVase = (color) =>
  joinShapes(
    fillPath('M-22-112h44q-14 22 8 40C58-44 40-12 22 0h-44C-40-12-58-44-30-72q22-18 8-40Z', color),
    strokePath('M-36-44l12-10 12 10 12-10 12 10 12-10 12 10M-32-28h64', cream),
  );

const drawChessPiece = (color, height, head) =>
  joinShapes(
    fillPath(`M-9 ${-height}h18Q10-30 26-12h-52Q-10-30-9 ${-height}Z`, color),
    drawRect(-32, -14, 64, 14, color, 6),
    drawRect(-20, -height - 4, 40, 9, color, 4),
    head,
  );

export const CHESS_KING = drawChessPiece(
  ink,
  100,
  fillPath('M-12-102l-11-34h46l-11 34Z', ink) + strokePath('M0-136v-26m-10 10h20', ink, 7),
);

export const CHESS_PAWN = drawChessPiece(white, 58, drawCircle(0, -76, 18, white));

export const CAKE = joinShapes(
  strokePath('M-80-22H80M0-22V-4M-28-3h56', white, 7),
  drawRect(-66, -78, 132, 53, brown, 8),
  drawRect(-44, -122, 88, 46, pink, 8),
  strokePath(
    'M-62-74q10 16 21 0 10 16 21 0 10 16 20 0 10 16 20 0 10 16 21 0 10 16 21 0M-40-120h80',
    cream,
    9,
  ),
  [-24, 0, 24].map((x) => drawCircle(x, -132, 8, red)),
);

export const TROPHY = joinShapes(
  strokePath('M-24-80h-16q0 28 22 30M24-80h16q0 28-22 30M0-40v26', orange, 6),
  fillPath('M-28-92h56v24a28 30 0 0 1-56 0Z', yellow),
  drawRect(-22, -16, 44, 16, ink),
);

export const CRICKET_SET = joinShapes(
  strokePath('M14-3v-116M38-3v-116M62-3v-116M14-126h48', white, 7),
  transformShape(
    drawRect(-5, -166, 10, 60, ink, 4) +
      drawRect(-17, -116, 34, 116, wood, 11) +
      drawRect(-17, -92, 34, 18, blue, 0),
    -58,
    0,
    1,
    14,
  ),
  drawCircle(96, -13, 13, red),
);

export const RACKET = joinShapes(
  strokePath('M-18-166v72M0-172v86M18-166v72M-30-150h60M-34-130h68M-30-110h60', white, 1.5),
  strokePath('M0-86a35 44 0 1 1 .1 0V-40', blue, 5),
  drawRect(-6, -44, 12, 44, ink, 4),
);

export const SHUTTLECOCK = joinShapes(
  fillPath('M-8-10-22-52h44L8-10Z', white),
  drawCircle(0, -8, 9, red),
);

export const GOAL = joinShapes(
  strokePath('M-66-116V0M-22-116V0M22-116V0M66-116V0M-110-78h220M-110-39h220', white, 1.5),
  strokePath('M-110 0v-118h220V0', white, 7),
);

export const FOOTBALL = joinShapes(
  drawCircle(0, -32, 32, white),
  fillPath('M0-46l13 10-5 15H-8l-5-15Z', ink),
  strokePath('M0-46v-16M13-36l16-6M8-21l10 14M-8-21l-10 14M-13-36l-16-6', ink, 2.5),
);
