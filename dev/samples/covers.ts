/** Draws covers. Each number gives its own pairing of a motif and a palette. */
import { range } from 'lodash-es';
import sharp from 'sharp';

type Palette = readonly [ground: string, main: string, second: string, ink: string];
type Motif = (palette: Palette) => string;

const PALETTES: Palette[] = [
  ['#2A0F3D', '#FF6B3D', '#FFC857', '#0D0618'],
  ['#EFE6D2', '#1746D1', '#E8452C', '#16161D'],
  ['#06302B', '#4FE0B5', '#F4F1BB', '#021513'],
  ['#F7C515', '#17171A', '#E8452C', '#FFF8E1'],
  ['#101B42', '#5DA9FF', '#FF8FB1', '#F3F4F8'],
  ['#C8272D', '#FFE9C9', '#1D1414', '#FF9F45'],
  ['#FFD3DA', '#B3164F', '#2B1B3D', '#FFFFFF'],
  ['#15151A', '#D7FF3F', '#8C7BFF', '#F3F4F8'],
  ['#E86A1C', '#14323B', '#FFE2A8', '#7A1F0E'],
  ['#BFE3F2', '#0F4C81', '#FF5E5B', '#FFFFFF'],
  ['#4B3FD1', '#FFB8E0', '#35F2C2', '#160F4D'],
];

const repeat = (times: number, draw: (index: number) => string): string => range(times).map(draw).join('');
const circle = (x: number, y: number, r: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;
const box = (x: number, y: number, width: number, height: number, fill: string, round = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;
const shape = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`;

const MOTIFS: Record<string, Motif> = {
  skyline: ([, main, second, ink]) =>
    circle(50, 44, 29, main) +
    repeat(
      9,
      (i) =>
        box(i * 11.2, 56 + ((i * 37) % 27), 11.4, 50, ink) +
        box(i * 11.2 + 4, 62 + ((i * 37) % 27), 2.5, 3, second),
    ),
  record: ([ground, main, second]) =>
    repeat(9, (i) => circle(58, 50, 50 - i * 4, i % 2 ? ground : main)) +
    circle(58, 50, 14, second) +
    circle(58, 50, 2, ground),
  blocks: ([, main, second, ink]) =>
    circle(38, 40, 26, main) + `<g opacity=".9">${box(44, 42, 42, 42, second)}</g>` + box(12, 80, 24, 4, ink),
  peaks: ([, main, second, ink]) =>
    circle(72, 26, 11, ink) + shape('M30 100 70 48 112 100Z', second) + shape('M-12 100 36 26 84 100Z', main),
  levels: ([, main, second]) =>
    repeat(9, (i) => {
      const height = 14 + ((i * 29 + 7) % 58);
      return box(11 + i * 9, 50 - height / 2, 6, height, i === 5 ? second : main, 3);
    }),
  tide: ([ground, main, second]) =>
    circle(32, 30, 15, second) +
    repeat(7, (i) =>
      shape(`M${-i * 7} ${48 + i * 8}q12-12 25 0t25 0 25 0 25 0 25 0 25 0V100H-50Z`, i % 2 ? ground : main),
    ),
  eye: ([ground, main, second, ink]) =>
    shape('M6 50Q50 6 94 50 50 94 6 50Z', main) +
    circle(50, 50, 17, second) +
    circle(50, 50, 8, ground) +
    circle(56, 44, 3, ink),
  halftone: ([, main, second]) =>
    repeat(64, (i) =>
      circle(
        8 + (i % 8) * 12,
        8 + Math.floor(i / 8) * 12,
        0.8 + ((i % 8) + Math.floor(i / 8)) * 0.38,
        i === 45 ? second : main,
      ),
    ),
  stairs: ([, main, second, ink]) =>
    repeat(6, (i) => box(i * 16.7, 86 - i * 12, 17, 100, main) + box(i * 16.7, 86 - i * 12, 17, 2, ink)) +
    circle(41, 50, 9, second),
  burst: ([ground, main, second]) =>
    repeat(
      14,
      (i) => `<g transform="rotate(${(i * 360) / 14} 50 58)">${shape('M50 58 40-30h20Z', main)}</g>`,
    ) +
    circle(50, 58, 19, ground) +
    circle(50, 58, 14, second),
  arches: ([ground, main, second, ink]) =>
    [main, second, ink, ground]
      .map((fill, i) => box(14 + i * 9, 16 + i * 9, 72 - i * 18, 150, fill, 36 - i * 9))
      .join(''),
  tape: ([ground, main, second, ink]) =>
    `<g transform="rotate(-12 50 50)">${box(12, 26, 76, 48, main, 5)}${box(19, 32, 62, 26, second, 3)}${box(29, 40, 42, 13, ground, 6.5)}` +
    `${circle(36, 46.5, 4, ink)}${circle(64, 46.5, 4, ink)}${shape('M28 74.200l4-10h36l4 10Z', ground)}</g>`,
};

export function drawCover(number: number): Promise<Buffer> {
  const motifs = Object.values(MOTIFS);
  const palette = PALETTES[number % PALETTES.length] as Palette;
  const motif = motifs[number % motifs.length] as Motif;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="720" height="720">
    ${box(0, 0, 100, 100, palette[0])}${motif(palette)}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
