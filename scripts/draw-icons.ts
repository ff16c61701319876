// Draws the app's icons from one mark: two roofs, one leading to the other.
import sharp from 'sharp';
import { PALETTES } from '../mobile/src/theme/tokens';

const { brand } = PALETTES.light;
const house = (x: number, y: number): string => `M${x} ${y + 150}l190-150 190 150v250h-380z`;
const MARK = `
  <g stroke-linejoin="round" stroke-width="52">
    <path d="${house(212, 262)}" fill="none" stroke="white"/>
    <path d="${house(432, 362)}" fill="${brand}" stroke="${brand}" stroke-width="120"/>
    <path d="${house(432, 362)}" fill="white" stroke="white"/>
    <path d="M577 790v-150a45 45 0 0 1 90 0v150z" fill="${brand}"/>
  </g>`;

const ICONS = [
  { name: 'icon', size: 1024, art: `<rect width="1024" height="1024" fill="${brand}"/>${MARK}` },
  // Android crops this to its middle two thirds.
  { name: 'adaptive-icon', size: 1024, art: `<g transform="translate(179 179) scale(.65)">${MARK}</g>` },
  { name: 'splash', size: 384, art: `<rect width="1024" height="1024" rx="230" fill="${brand}"/>${MARK}` },
  { name: 'favicon', size: 96, art: `<rect width="1024" height="1024" rx="230" fill="${brand}"/>${MARK}` },
];

for (const { name, size, art } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${art}</svg>`;
  await sharp(Buffer.from(svg)).resize(size).png({ palette: true }).toFile(`mobile/assets/${name}.png`);
}
