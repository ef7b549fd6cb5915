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
  board,
  blue,
  violet,
  pink,
  wood,
} = COLORS;

const drawBoard = (chalkPath, highlightPath) =>
  joinShapes(
    drawRect(-112, -138, 224, 138, wood, 8),
    drawRect(-104, -130, 208, 122, board, 4),
    strokePath(chalkPath, white, 2.5),
    strokePath(highlightPath, yellow, 2.5),
    drawRect(58, -14, 24, 6, cream, 2),
  );

export const GEOMETRY_BOARD = drawBoard(
  'M-84-34h78L-84-108ZM-84-46h12v12M22-104l14 18m0-18-14 18M48-95h14m-7-7v14M74-104l7 12m7-12-12 24',
  'M76-48a22 22 0 1 0-44 0a22 22 0 1 0 44 0H54l12-18',
);

export const GRAPH_BOARD = drawBoard(
  'M-84-40H20M-34-24v-92M42-102h44M42-84h30M42-66h40M42-48h20',
  'M-74-108Q-34 8 6-108',
);

export const ALPHABET_BOARD = drawBoard(
  'M-80-48l20-54 20 54m-33-17h26M80-94a27 27 0 1 0 0 40',
  'M-16-48v-54h17a13 13 0 0 1 0 26h-17 19a14 14 0 0 1 0 28Z',
);

export const CHART_BOARD = drawBoard(
  'M-84-112v84H84M-64-28v-20h20v20m16 0v-34h20v34m16 0v-28h20v28m16 0v-56h20v56',
  'M-60-70l40-16 34 8 44-32m-14 0h14v14',
);

const drawBook = (x, y, width, color) =>
  drawRect(x, y, width, 18, color, 4) + drawRect(x + 12, y + 4, width - 12, 10, cream, 1);

export const BOOKS = joinShapes(
  drawBook(-48, -18, 96, blue),
  drawBook(-40, -36, 84, red),
  drawBook(-45, -54, 80, yellow),
);

export const OPEN_BOOK = joinShapes(
  drawRect(-78, -84, 156, 84, red, 6),
  fillPath('M0-6Q-34-18-71-8v-82Q-34-100 0-86Z', white),
  fillPath('M0-6Q34-18 71-8v-82Q34-100 0-86Z', cream),
  [-72, -57, -42, -27].map((y) => strokePath(`M-58 ${y}q22-5 45 2M58 ${y}q-22-5-45 2`, grey)),
);

export const PENCIL_CUP = joinShapes(
  strokePath('M-6-30l-8-34', red, 6),
  strokePath('M1-30v-42', yellow, 6),
  strokePath('M7-30l9-30', blue, 6),
  drawRect(-17, -38, 34, 38, teal, 6),
);

export const PLANT = joinShapes(
  [
    [-38, teal],
    [36, teal],
    [-14, green],
    [14, green],
  ].map(([angle, color]) =>
    transformShape(fillPath('M0 0Q-22-36 0-70Q22-36 0 0Z', color), 0, -28, 1, angle),
  ),
  fillPath('M-21-32h42L15 0h-30Z', orange),
  drawRect(-24, -37, 48, 10, red),
);

export const LAMP = joinShapes(
  strokePath('M0-4l-22-64 40-48', ink, 5),
  transformShape(
    drawCircle(0, 26, 10, yellow) + fillPath('M-28 26a28 30 0 0 1 56 0Z', red),
    18,
    -120,
    1,
    -32,
  ),
  drawRect(-24, -8, 48, 8, ink, 4),
);

export const GLOBE = joinShapes(
  drawCircle(0, -76, 46, blue),
  fillPath(
    'M-30-108q22-6 26 8t-12 18 0 20-8 18q-8-14-8-26t-12-16q4-14 14-22ZM18-104q18 2 24 18-14 0-10 14t-12 22q-2-16-10-24t8-30Z',
    green,
  ),
  strokePath('M30-122A55 55 0 0 1-30-30M0-20V-4M-22-3h44', ink, 5),
);

export const FLASK = joinShapes(
  fillPath('M-12-104h24v40L44-12Q49 0 36 0h-72Q-49 0-44-12l32-52Z', white),
  fillPath('M-21-42h42L39-12q3 7-5 7h-68q-8 0-5-7Z', green),
  drawRect(-17, -108, 34, 8, grey, 4),
  drawCircle(-8, -20, 5, white),
  drawCircle(4, -122, 6, green),
  drawCircle(-6, -140, 4, green),
);

export const TEST_TUBES = joinShapes(
  [pink, yellow, violet].map((color, index) =>
    transformShape(
      drawRect(-8, -76, 16, 70, white, 8) + drawRect(-5, -44, 10, 35, color, 5),
      index * 24 - 24,
      0,
    ),
  ),
  strokePath('M-42-3h84M-40-3v-52h80v52', wood, 6),
);

export const ATOM = joinShapes(
  [0, 60, 120].map((angle) =>
    transformShape(
      strokePath('M-56 0a56 21 0 1 0 112 0a56 21 0 1 0-112 0', blue),
      0,
      -56,
      1,
      angle,
    ),
  ),
  drawCircle(0, -56, 11, red),
  drawCircle(56, -56, 6, yellow),
  drawCircle(-28, -104, 6, yellow),
);

const drawLaptop = (screen) =>
  joinShapes(drawRect(-82, -116, 164, 110, ink, 9), screen, drawRect(-100, -9, 200, 9, white, 4));

export const CODE_LAPTOP = drawLaptop(
  strokePath('M-28-82l-22 20 22 20M28-82l22 20-22 20', yellow, 6) +
    strokePath('M9-88-9-36', pink, 6),
);

export const CHART_LAPTOP = drawLaptop(
  [
    [26, blue],
    [46, green],
    [38, yellow],
    [72, pink],
  ].map(([height, color], index) => drawRect(index * 30 - 56, -24 - height, 22, height, color)),
);

export const CLOCK = joinShapes(
  drawCircle(0, -28, 28, ink),
  drawCircle(0, -28, 23, white),
  strokePath('M0-44v16l11 7', red),
);

export const ANSWER_SHEET = joinShapes(
  drawRect(-58, -156, 116, 156, wood, 8),
  drawRect(-49, -144, 98, 135, white),
  drawRect(-22, -162, 44, 22, ink, 6),
  [-116, -88, -60, -32].map(
    (y) => strokePath(`M-36 ${y}l6 6 11-13`, green, 4) + strokePath(`M-6 ${y}h42`, grey, 5),
  ),
);

export const GRADUATION_CAP = joinShapes(
  drawRect(-28, -26, 56, 26, board, 8),
  fillPath('M0-52l58 20L0-12-58-32Z', ink),
  strokePath('M0-32l44 6v24', yellow),
);

const drawSpeechBubble = (color, tailPath) =>
  joinShapes(
    drawRect(-46, -58, 92, 52, color, 18),
    fillPath(tailPath, color),
    strokePath('M-26-40h52M-26-25h32', white, 5),
  );

export const SPEECH_BUBBLES = joinShapes(
  transformShape(drawSpeechBubble(violet, 'M-26-8v20L-2-8Z'), -36, -46),
  transformShape(drawSpeechBubble(orange, 'M26-8v20L2-8Z'), 38, -6),
);

export const EIFFEL_TOWER = joinShapes(
  fillPath('M0-200Q-8-84-58 0h28a30 40 0 0 1 60 0h28Q8-84 0-200Z', ink),
  strokePath('M-38-52h76M-20-102h40', yellow, 6),
);

export const TORII_GATE = joinShapes(
  strokePath('M-46-5l5-115M46-5l-5-115M-62-92H62M0-92v-28', red, 12),
  strokePath('M-78-134Q0-116 78-134', ink, 13),
);

export const MOUNTAIN = joinShapes(
  fillPath('M-130 0-22-124h44L130 0Z', violet),
  fillPath('M-22-124h44l32 37-24-8-14 14L0-96l-18 15-12-14-24 8Z', white),
);

export const MUG = joinShapes(
  strokePath('M14-27a9 9 0 0 1 0 18', white, 5),
  drawRect(-17, -34, 34, 34, white, 7),
  drawEllipse(0, -17, 7, 7, red),
  strokePath('M-5-44q-6-7 0-14M6-44q-6-7 0-14', white),
);
