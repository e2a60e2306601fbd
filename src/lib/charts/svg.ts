import type {PathShape, Scene, Shape} from '../../models/chart';
import type {Colors} from '../../models/tone';
import {escapeXml} from '../escapeXml';

export interface PathPaint {
  fill: string;
  opacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  strokeLinejoin?: 'round';
  strokeLinecap?: 'round';
}

export function pathPaint(
  {color, opacity, strokeWidth, dashed}: PathShape,
  colors: Colors,
): PathPaint {
  if (strokeWidth === undefined) {
    return {fill: colors[color], opacity};
  }
  const ends = dashed
    ? {strokeDasharray: '4 3'}
    : ({strokeLinecap: 'round'} as const);
  return {
    fill: 'none',
    stroke: colors[color],
    opacity,
    strokeWidth,
    strokeLinejoin: 'round',
    ...ends,
  };
}

function attributes(values: object): string {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) =>
        ` ${name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)}="${String(value)}"`,
    )
    .join('');
}

function shapeMarkup(shape: Shape, colors: Colors): string {
  if (shape.kind === 'path') {
    return `<path d="${shape.d}"${attributes(pathPaint(shape, colors))}/>`;
  }
  const {x, y, size, anchor, color, opacity, text} = shape;
  return `<text${attributes({x: x.toFixed(1), y: y.toFixed(1), fontSize: size, textAnchor: anchor, fill: colors[color], opacity})}>${escapeXml(text)}</text>`;
}

/** SVG text for a document or image. It takes its font from what surrounds it. */
export function sceneToSvg(
  {width, height, shapes}: Scene,
  colors: Colors,
): string {
  const body = shapes.map(shape => shapeMarkup(shape, colors)).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${body}</svg>`;
}
