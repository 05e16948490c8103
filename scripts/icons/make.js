import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

const ASSETS = new URL('../../client/assets/', import.meta.url);
// The light palette's accent and onAccent.
const GREEN = '#1b7332';
const WHITE = '#ffffff';

const bell = (degrees) =>
  `<path transform="rotate(${degrees})" stroke-width="4"
     d="M-13.5-40.5a13.8 11.5 0 0 1 27 0a42.7 42.7 0 0 0-27 0z" />`;
const foot = (degrees) => `<path transform="rotate(${degrees})" stroke-width="7" d="M0 32v13" />`;

/** A twin-bell clock whose hands are a check mark. It fits a circle of radius 50 at the origin. */
const MARK = `
  <g transform="translate(0 3.5)" fill="${WHITE}" stroke="${WHITE}"
     stroke-linecap="round" stroke-linejoin="round">
    ${bell(-39)}${bell(39)}${foot(-38)}${foot(38)}
    <path stroke-width="4.5" d="M0-33v-10m-5 0h10" />
    <circle r="31" fill="none" stroke-width="7" />
    <path fill="none" stroke-width="7.5" d="M-13 0l9.5 10.5l17.5-21" />
  </g>`;

const SQUARE = `<rect x="-50" y="-50" width="100" height="100" fill="${GREEN}" />`;
const TILE = `<rect x="-50" y="-50" width="100" height="100" rx="22" fill="${GREEN}" />`;
const DISC = `<circle r="50" fill="${GREEN}" />`;

// Android's launchers keep only the middle 66 of 108 dp for certain, and show 72.
const LAUNCHER_SCALE = 0.53;

/** `scale` is the mark's diameter as a share of the picture's width. */
const ICONS = {
  icon: { pixels: 1024, scale: 0.8, ground: SQUARE },
  'adaptive-icon': { pixels: 1024, scale: LAUNCHER_SCALE },
  'monochrome-icon': { pixels: 1024, scale: LAUNCHER_SCALE },
  'notification-icon': { pixels: 96, scale: 1 },
  splash: { pixels: 1024, scale: 0.7, ground: DISC },
  favicon: { pixels: 48, scale: 0.92, ground: TILE },
};

for (const [name, { pixels, scale, ground = '' }] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100"
    width="${pixels}" height="${pixels}">${ground}<g transform="scale(${scale})">${MARK}</g></svg>`;
  const picture = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  writeFileSync(new URL(`${name}.png`, ASSETS), picture.asPng());
}
