import { LANE, LOGO_PATHS, PALETTES } from '@chalklane/common/brand';
import sharp from 'sharp';

export const PREVIEW_IMAGE_PATH = '/link-preview.png';

const { board, chalk, accent } = PALETTES.light;

// It has no text, since the server may have no fonts. The logo is central, as chat apps crop to a square.
const SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630" fill="none">
  <rect width="1200" height="630" fill="${board}"/>
  <g transform="scale(${1200 / LANE.width})" stroke="${chalk}">
    <path d="${LANE.path}" stroke-width="30" stroke-opacity="0.14"/>
    <path d="${LANE.path}" stroke-width="2" stroke-linecap="round" stroke-dasharray="7 9"/>
  </g>
  <g transform="translate(432 147) scale(3.5)">
    <rect width="96" height="96" rx="22" fill="${chalk}"/>
    <path d="${LOGO_PATHS.lane}" stroke="${board}" stroke-width="13" stroke-linecap="round"/>
    <path d="${LOGO_PATHS.dot}" fill="${accent}"/>
  </g>
</svg>`;

let pngBytes;

/** Returns the PNG that chat apps show for a listing without photos. */
export const getPreviewImage = async () => {
  pngBytes ??= await sharp(Buffer.from(SVG)).png().toBuffer();
  return pngBytes;
};
