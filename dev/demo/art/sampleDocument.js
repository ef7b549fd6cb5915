import sharp from 'sharp';

/** Draws a wordless card that stands for a scanned document. */
export const renderSampleDocument = (color) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600">
      <rect width="900" height="600" fill="#fdfbf4"/>
      <rect width="900" height="120" fill="${color}"/>
      <path d="M60 60h380" stroke="#fff" stroke-width="28" stroke-linecap="round"/>
      <rect x="50" y="170" width="220" height="270" rx="12" fill="#dfe5ea"/>
      <circle cx="160" cy="270" r="52" fill="#9aa8b6"/>
      <path d="M70 440a90 100 0 0 1 180 0z" fill="#9aa8b6"/>
      <path d="M330 200h400M330 270h300M330 340h460M330 410h220M60 520h480" stroke="#c5ced6" stroke-width="22" stroke-linecap="round"/>
      <circle cx="760" cy="480" r="64" fill="none" stroke="${color}" stroke-width="12" stroke-dasharray="14 8"/>
    </svg>`),
  )
    .jpeg()
    .toBuffer();
