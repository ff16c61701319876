// Draws Welcome's picture, by day and at dusk: a family house and a villa whose owners are changing places.
import sharp from 'sharp';
import { PALETTES } from '../mobile/src/theme/tokens';

const SCENES = {
  light: {
    sky: ['#BFDBFE', '#FEF3C7'],
    sun: '#FDE68A',
    hills: '#B5D3C0',
    lawn: '#8CC084',
    leaves: ['#5B8F6B', '#77A883'],
    wall: '#FFFFFF',
    shade: '#E7E0D4',
    tiles: '#C2553A',
    tin: '#51657A',
    glass: '#9CC3E6',
    arrow: PALETTES.light.action,
  },
  dark: {
    sky: ['#172554', '#6D4C6E'],
    sun: '#F5F0DC',
    hills: '#2B3A55',
    lawn: '#22403A',
    leaves: ['#1A3530', '#2A4D43'],
    wall: '#8C93A8',
    shade: '#6E758B',
    tiles: '#6E3A34',
    tin: '#1F293B',
    glass: '#FCD34D',
    arrow: PALETTES.dark.action,
  },
};
type Scene = (typeof SCENES)['light'];

const GROUND = 330;

const rect = (x: number, y: number, width: number, height: number, fill: string): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="3" fill="${fill}"/>`;

const roof = (points: string, fill: string): string =>
  `<path d="M${points}z" fill="${fill}" stroke="${fill}" stroke-width="8" stroke-linejoin="round"/>`;

const pane = (x: number, y: number, { glass, wall }: Scene): string =>
  rect(x, y, 46, 42, glass) + rect(x + 21.5, y, 3, 42, wall);

const doorAndPath = (x: number, colour: string, { shade }: Scene): string =>
  `${rect(x, GROUND - 68, 38, 68, colour)}<path d="M${x} ${GROUND}h38l22 70h-82z" fill="${shade}"/>`;

const gumTree = (x: number, height: number, { leaves: [dense, sunlit], shade }: Scene): string => `
  <g transform="translate(${x} ${GROUND + 6}) scale(${height / 200})">
    <path d="M0 0q6-60-8-130M1-62q22-20 32-58" fill="none" stroke="${shade}" stroke-width="9" stroke-linecap="round"/>
    <ellipse cx="-22" cy="-140" rx="46" ry="30" fill="${dense}"/>
    <ellipse cx="36" cy="-128" rx="38" ry="25" fill="${dense}"/>
    <ellipse cx="8" cy="-170" rx="44" ry="30" fill="${sunlit}"/>
  </g>`;

const house = (scene: Scene): string =>
  [
    rect(318, 100, 22, 50, scene.shade),
    rect(140, 165, 230, GROUND - 165, scene.wall),
    roof('124 168l66-56h130l66 56', scene.tiles),
    roof('126 250l14-12h230l14 12', scene.tiles),
    ...[162, 232, 302].map((x) => pane(x, 184, scene)),
    ...[162, 302].map((x) => pane(x, 268, scene)),
    doorAndPath(236, PALETTES.light.action, scene),
  ].join('');

const villa = (scene: Scene): string =>
  [
    rect(570, 240, 200, GROUND - 240, scene.wall),
    roof('552 244l70-54h96l70 54', scene.tin),
    ...[650, 708].map((x) => pane(x, 268, scene)),
    doorAndPath(592, PALETTES.light.brand, scene),
  ].join('');

const arrows = ({ arrow }: Scene): string => `
  <g fill="none" stroke="${arrow}" stroke-width="9" stroke-linecap="round" stroke-linejoin="round">
    <path d="M418 150q55-46 112 0m-4-25l4 25-25 1"/>
    <path d="M530 190q-55 46-112 0m4 25l-4-25 25-1"/>
  </g>`;

const street = (scene: Scene): string => `
  <svg xmlns="http://www.w3.org/2000/svg" width="1350" height="600" viewBox="0 0 900 400">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${scene.sky[0]}"/><stop offset=".8" stop-color="${scene.sky[1]}"/>
    </linearGradient>
    <rect width="900" height="400" fill="url(#sky)"/>
    <circle cx="700" cy="88" r="34" fill="${scene.sun}"/>
    <path d="M0 250q170-60 360 10t540-30v170H0z" fill="${scene.hills}"/>
    <path d="M0 ${GROUND - 8}q450-22 900 0v80H0z" fill="${scene.lawn}"/>
    ${gumTree(62, 210, scene)}${gumTree(838, 160, scene)}${house(scene)}${villa(scene)}${arrows(scene)}
  </svg>`;

for (const [scheme, scene] of Object.entries(SCENES))
  await sharp(Buffer.from(street(scene)))
    .png()
    .toFile(`mobile/assets/welcome-${scheme}.png`);
