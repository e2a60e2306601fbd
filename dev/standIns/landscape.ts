import {linePath} from '../../src/lib/charts/paths';

const WIDTH = 1200;
const HEIGHT = 900;

/** The sky from top to horizon, the sun, then four ridges from far to near. */
const PALETTES = [
  ['#5B8FD6', '#FFE0B5', '#FFF6DC', '#A9A8CC', '#7684B0', '#465F88', '#203A54'],
  ['#3E9BE0', '#DFF4FA', '#FFFFFF', '#9CC7D6', '#69AC9E', '#3C8668', '#1C5440'],
  ['#55488F', '#FFB27D', '#FFE9B8', '#D9838C', '#A05F82', '#63416E', '#2F2648'],
  ['#7DB4CF', '#FBEFCB', '#FFFDF2', '#D6C08F', '#C79A55', '#9C6A36', '#57401F'],
  ['#8FB3CE', '#F1F6F8', '#FFFFFF', '#C3D5DF', '#94B3C2', '#5C8794', '#2A505C'],
];

function hashText(text: string): number {
  return [...text].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 1_000_003,
    7,
  );
}

function getRidgeY(x: number, depth: number, seed: number): number {
  const phase = seed * (depth + 1.7);
  const amplitude = 78 - depth * 14;
  const waves =
    Math.sin(x / 210 + phase) +
    0.42 * Math.sin(x / 83 + phase * 2) +
    0.1 * Math.sin(x / 27 + phase * 3);
  return 420 + depth * 118 + amplitude * waves;
}

function drawRidge(depth: number, seed: number, color: string): string {
  const points = Array.from({length: WIDTH / 12 + 1}, (_, index) => ({
    x: index * 12,
    y: getRidgeY(index * 12, depth, seed),
  }));
  const trees = points
    .filter((_, index) => depth > 1 && Math.sin(index * index + seed) > 0.72)
    .map(({x, y}) => {
      const size = (depth - 1) * (13 + 4 * Math.sin(x));
      return `M${x - size} ${y + size}l${size} ${-5 * size}l${size} ${5 * size}z`;
    });
  return `<g fill="${color}"><path d="${linePath(points)}V${HEIGHT}H0z"/><path d="${trees.join('')}"/></g>`;
}

/** An SVG landscape that stands in for a photo. The same `id` gives the same picture. */
export function drawLandscape(id: string): string {
  const seed = hashText(id);
  const [zenith, horizon, sun, ...ridges] = PALETTES[seed % PALETTES.length];
  const sunCenter = `cx="${600 + 260 * Math.sin(seed)}" cy="${290 + 50 * Math.cos(seed * 3)}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}" preserveAspectRatio="xMidYMid slice">
<linearGradient id="sky" x2="0" y2="0.58"><stop stop-color="${zenith}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>
<rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>
<g fill="${sun}"><circle ${sunCenter} r="150" opacity="0.14"/><circle ${sunCenter} r="100" opacity="0.22"/><circle ${sunCenter} r="58"/></g>
${ridges.map((color, depth) => drawRidge(depth, seed, color)).join('')}</svg>`;
}
