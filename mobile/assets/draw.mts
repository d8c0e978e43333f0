// Draws the icon and the splash image from the theme's mark: npx tsx mobile/assets/draw.mts
import { join } from 'node:path';

import sharp from 'sharp';

import { LIGHT_COLORS } from '../theme/colors';
import { LOGO } from '../theme/logo';

/** `share` is how much of the picture's width the mark takes. */
async function draw(file: string, pixels: number, share: number, ground?: string): Promise<void> {
  const side = LOGO.size / share;
  const corner = (LOGO.size - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${corner} ${corner} ${side} ${side}">
    <path d="${LOGO.paths.join(' ')}" fill="none" stroke="${LIGHT_COLORS.onHeader}" stroke-width="${LOGO.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  await (ground ? image.flatten({ background: ground }) : image)
    .png()
    .toFile(join(import.meta.dirname, file));
}

await draw('icon.png', 1024, 0.74, LIGHT_COLORS.header);
await draw('favicon.png', 64, 0.9, LIGHT_COLORS.header);
// Android crops both of these to a circle.
await draw('adaptive-icon.png', 1024, 0.5);
await draw('splash.png', 640, 0.75);
