/** Redraws the app's icons from the logo: `node dev/drawIcons.js`. */
import { fileURLToPath } from 'node:url';
import { LOGO_PATHS, PALETTES } from '@chalklane/common/brand';
import sharp from 'sharp';

const { board, chalk, accent } = PALETTES.light;

const drawLogo = (viewBox) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">
      <path d="${LOGO_PATHS.lane}" fill="none" stroke="${chalk}" stroke-width="13" stroke-linecap="round"/>
      <path d="${LOGO_PATHS.lane}" fill="none" stroke="${board}" stroke-width="1.6" stroke-linecap="round" stroke-dasharray="4 5.5"/>
      <path d="${LOGO_PATHS.dot}" fill="${accent}"/>
    </svg>`),
  );

const getAssetPath = (fileName) =>
  fileURLToPath(new URL(`../frontend/assets/${fileName}`, import.meta.url));

await drawLogo('0 0 96 96').flatten({ background: board }).toFile(getAssetPath('icon.png'));
// Android masks the outer third of an adaptive icon.
await drawLogo('-22 -22 140 140').toFile(getAssetPath('adaptive-icon.png'));
