/** SVG primitives. A prop is a fragment whose origin is the middle of its base. */

export const COLORS = {
  ink: '#27364B',
  white: '#FFFFFF',
  cream: '#FFF6E3',
  grey: '#C5D0DC',
  red: '#E8584F',
  orange: '#F58B3C',
  yellow: '#FFC53D',
  green: '#4CAF6D',
  teal: '#0F8F80',
  board: '#14594F',
  blue: '#3D7DE0',
  violet: '#7B5CD6',
  pink: '#EC6FA5',
  wood: '#D39A5C',
  brown: '#8A5632',
  skin: '#C98B5E',
};

export const drawRect = (x, y, width, height, fill, radius = 3) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const drawEllipse = (x, y, radiusX, radiusY, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;

export const drawCircle = (x, y, radius, fill) => drawEllipse(x, y, radius, radius, fill);

export const fillPath = (path, fill) => `<path d="${path}" fill="${fill}"/>`;

export const strokePath = (path, stroke, width = 3) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const joinShapes = (...shapes) => shapes.flat().join('');

export const transformShape = (shape, x, y, scale = 1, angle = 0) =>
  `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${angle})">${shape}</g>`;
