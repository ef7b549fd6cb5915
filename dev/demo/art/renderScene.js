import sharp from 'sharp';
import { SCENES } from './scenes.js';
import { drawCircle, drawRect, joinShapes, transformShape } from './shapes.js';

const WIDTH = 480;
const HEIGHT = 320;
const BASELINE = 262;

/** The colours of the wall, the disc behind the props, and the floor. */
const BACKDROPS = {
  blue: ['#BBD7FA', '#D6E7FD', '#8DB4EA'],
  mint: ['#B4E3D6', '#D2F0E7', '#7FC7B5'],
  sand: ['#FBDFA6', '#FDEDC9', '#E9B96E'],
  rose: ['#F9C9D6', '#FCE0E8', '#E79DB3'],
  lilac: ['#D5C9F5', '#E7E0FA', '#AE9DE3'],
  peach: ['#FCCFB2', '#FEE3D1', '#EDA67C'],
  field: ['#A9DBF5', '#C8E9FA', '#86CB86'],
};

const drawScene = ([backdrop, ...props]) => {
  const [wall, disc, floor] = BACKDROPS[backdrop];
  return joinShapes(
    drawRect(0, 0, WIDTH, HEIGHT, wall, 0),
    drawCircle(WIDTH / 2, 176, 152, disc),
    drawCircle(36, 44, 58, disc),
    drawCircle(448, 84, 16, disc),
    drawRect(0, BASELINE - 8, WIDTH, HEIGHT, floor, 0),
    props.map(([shape, x, elevation = 0, scale, angle]) =>
      transformShape(shape, WIDTH / 2 + x, BASELINE - elevation, scale, angle),
    ),
  );
};

const renderJpeg = (shapes, scale) => {
  const size = `width="${WIDTH * scale}" height="${HEIGHT * scale}" viewBox="0 0 ${WIDTH} ${HEIGHT}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90, chromaSubsampling: '4:4:4' }).toBuffer();
};

/** Renders the scene called `name` as the content of a photo upload. */
export const renderScene = async (name) => {
  const shapes = drawScene(SCENES[name]);
  return {
    contentType: 'image/jpeg',
    bytes: await renderJpeg(shapes, 2),
    thumbnailBytes: await renderJpeg(shapes, 1),
  };
};
