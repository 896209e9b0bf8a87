// Draws every PNG in this folder from mark.svg: node assets/drawIcons.js
import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { colors } from '../src/styles/theme.js';

const source = await readFile(path.join(import.meta.dirname, 'mark.svg'), 'utf8');
const mark = source.replace(/<\/?svg[^>]*>/g, '');

// Android paints these icons in one colour, so the clock's face is cut out of the pin.
const stencil = mark.replace(colors.star, colors.black).replace(colors.navyDeep, colors.onNavy);
const silhouette = `<mask id="cut">${stencil}</mask>
  <rect width="100" height="100" fill="${colors.onNavy}" mask="url(#cut)"/>`;

// `share` is the mark's height in the picture. A launcher may crop an adaptive icon to its middle 61%.
const ICONS = [
  { name: 'icon', size: 1024, share: 0.64, art: mark, ground: colors.navy },
  { name: 'adaptive-icon', size: 1024, share: 0.46, art: mark },
  { name: 'monochrome-icon', size: 1024, share: 0.46, art: silhouette },
  { name: 'splash', size: 512, share: 0.96, art: mark },
  { name: 'notification-icon', size: 96, share: 0.92, art: silhouette },
];

for (const { name, size, share, art, ground } of ICONS) {
  const side = 100 / share;
  const corner = (100 - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="${corner} ${corner} ${side} ${side}">${art}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten(ground ? { background: ground } : false)
    .png({ palette: true })
    .toFile(path.join(import.meta.dirname, `${name}.png`));
}
