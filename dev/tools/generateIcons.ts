/** `npm run icons`: renders the logo into the PNG files in app/assets. */
import sharp from 'sharp';

const ACCENT = '#C9F53A';
const PAGE = '#08090E';

interface IconSpec {
  fileName: string;
  size: number;
  /** The logo's width as a fraction of `size`. */
  scale: number;
  color?: string;
  background?: string;
}

const ICONS: IconSpec[] = [
  { fileName: 'icon.png', size: 1024, scale: 0.7, background: PAGE },
  { fileName: 'adaptive-icon.png', size: 1024, scale: 0.5 },
  { fileName: 'logo.png', size: 512, scale: 1 },
  { fileName: 'notification-icon.png', size: 96, scale: 0.9, color: '#FFFFFF' },
];

/** A record inside a counter-clockwise replay arrow. */
function drawLogo({ size, scale, color = ACCENT }: IconSpec): Buffer {
  const extent = 100 / scale;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
      viewBox="${-extent / 2} ${-extent / 2} ${extent} ${extent}" fill="none" stroke="${color}"
      stroke-linecap="round" stroke-linejoin="round">
    <path d="M0 -34A34 34 0 1 1 -32 -11.6" stroke-width="11"/>
    <path d="M-1 -47L-19 -34L-1 -21z" fill="${color}" stroke-width="4"/>
    <circle r="9.5" stroke-width="11"/>
  </svg>`);
}

for (const icon of ICONS) {
  await sharp(drawLogo(icon))
    .flatten(icon.background ? { background: icon.background } : false)
    .png()
    .toFile(`app/assets/${icon.fileName}`);
}
