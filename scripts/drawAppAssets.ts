import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BLUE = '#1565C0';
const ORANGE = '#FF9800';

/** A price tag in a magnifying glass, centred on the origin of a 1024-unit square. */
const MARK = `
  <g transform="translate(-44 -44)">
    <path d="M200 200 330 330" stroke="#FFF" stroke-width="104" stroke-linecap="round"/>
    <circle r="286" fill="#FFF"/>
    <g transform="rotate(135)">
      <path d="M-186 0-100-86H146V86H-100Z" fill="${ORANGE}" stroke="${ORANGE}" stroke-width="44" stroke-linejoin="round"/>
      <circle cx="-104" r="30" fill="#FFF"/>
    </g>
  </g>`;

const tile = (radius: number): string => `<rect x="-512" y="-512" width="1024" height="1024" rx="${radius}" fill="${BLUE}"/>`;

function draw(shapes: string, pixels: number): ReturnType<typeof sharp> {
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${shapes}</svg>`)).resize(pixels);
}

const ASSETS = {
  // The App Store refuses an icon with an alpha channel.
  'icon.png': draw(tile(0) + MARK, 1024).removeAlpha(),
  // Android's masks only spare the middle 61% of an adaptive icon.
  'adaptive-icon.png': draw(`<g transform="scale(0.64)">${MARK}</g>`, 1024),
  'splash.png': draw(tile(230) + MARK, 512),
  'favicon.png': draw(`${tile(200)}<g transform="scale(1.15)">${MARK}</g>`, 96),
};

for (const [name, image] of Object.entries(ASSETS)) {
  await image.png({ compressionLevel: 9 }).toFile(fileURLToPath(new URL(`../app/assets/${name}`, import.meta.url)));
}
