import { join } from 'node:path';

import sharp from 'sharp';

import { FRONTEND } from './support/paths';
import { runScript } from './support/run-script';

const CANVAS = 1024;
const colors = { ground: '#07070F', accent: '#00FF88', info: '#5CC8FF', text: '#FFFFFF' };

/** A double drop with a stack in its well, over a waterline. */
function mark(rig: string, water: string): string {
  const wheels = [196, 690, 828].map((x) => `<circle cx="${x}" cy="664" r="52"/>`).join('');
  return `
    <g fill="${rig}">
      <rect x="332" y="388" width="248" height="172" rx="20"/>
      <rect x="368" y="228" width="176" height="132" rx="20"/>
      <rect x="676" y="388" width="180" height="112" rx="20"/>
      ${wheels}
    </g>
    <g fill="none" stroke-width="44" stroke-linecap="round" stroke-linejoin="round">
      <path stroke="${rig}" d="M132 490H250L312 610H590L636 550H892"/>
      <path stroke="${water}" d="M132 796q63 -44 127 0t127 0t126 0t127 0t126 0t127 0"/>
    </g>`;
}

interface Picture {
  name: string;
  pixels: number;
  /** The share of the canvas that the mark's own square takes. */
  scale: number;
  ground?: string;
  art?: string;
}

// Android crops an adaptive icon, and its splash icon, to a circle about 0.61 of the canvas across.
const PICTURES: Picture[] = [
  { name: 'icon', pixels: CANVAS, scale: 0.9, ground: colors.ground },
  { name: 'adaptive-icon', pixels: CANVAS, scale: 0.6 },
  { name: 'monochrome-icon', pixels: CANVAS, scale: 0.6, art: mark(colors.text, colors.text) },
  { name: 'splash', pixels: CANVAS, scale: 0.9 },
  { name: 'favicon', pixels: 96, scale: 1.1, ground: colors.ground },
];

function draw({
  name,
  pixels,
  scale,
  ground,
  art = mark(colors.accent, colors.info),
}: Picture): Promise<unknown> {
  const inset = (CANVAS * (1 - scale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS} ${CANVAS}">
    <g transform="translate(${inset} ${inset}) scale(${scale})">${art}</g></svg>`;
  const image = sharp(Buffer.from(svg)).resize(pixels);
  // The App Store refuses an icon with an alpha channel.
  if (ground) image.flatten({ background: ground });
  return image.png({ compressionLevel: 9 }).toFile(join(FRONTEND, 'assets', `${name}.png`));
}

runScript(() => Promise.all(PICTURES.map(draw)));
