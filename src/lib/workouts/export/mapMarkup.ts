import {textOf} from '../../../i18n';
import type {Shape, Size} from '../../../models/chart';
import type {Colors} from '../../../models/tone';
import {rectPath} from '../../charts/paths';
import {sceneToSvg} from '../../charts/svg';
import {translateMarkup} from '../../documents/drawing';
import {measureText} from '../../documents/text';
import {escapeXml} from '../../escapeXml';
import {getMarkerOrigin} from '../map/markers';
import type {RouteMapLayout} from '../map/routeMap';

const ATTRIBUTION_SIZE = 8;

const t = textOf('workouts');

/** `clipId` must be unique within the document. */
export function clipMarkup(
  markup: string,
  clipId: string,
  {width, height}: Size,
  radius: number,
): string {
  const outline = rectPath(0, 0, width, height, radius);
  return `<defs><clipPath id="${clipId}"><path d="${outline}"/></clipPath></defs><g clip-path="url(#${clipId})">${markup}</g>`;
}

/** Scales and crops the image to cover `size`. */
export function drawBitmap(dataUri: string, {width, height}: Size): string {
  return `<image href="${escapeXml(dataUri)}" width="${width}" height="${height}" preserveAspectRatio="xMidYMid slice"/>`;
}

function buildAttributionShapes({width, height}: Size): Shape[] {
  const text = t('map.attribution');
  const boxWidth = measureText(text, {size: ATTRIBUTION_SIZE}) + 18;
  return [
    {
      kind: 'path',
      color: 'card',
      d: rectPath(width - boxWidth, height - 14, boxWidth, 14),
    },
    {
      kind: 'text',
      text,
      color: 'muted',
      size: ATTRIBUTION_SIZE,
      anchor: 'end',
      x: width - 12,
      y: height - 4,
    },
  ];
}

/** The route and its markers over `snapshotUri`, or over our own backdrop without one. */
export function drawRouteMap(
  {size, project, backdropShapes, routeShapes, markers}: RouteMapLayout,
  snapshotUri: string | undefined,
  colors: Colors,
): string {
  const shapes = snapshotUri
    ? [...routeShapes, ...buildAttributionShapes(size)]
    : [...backdropShapes, ...routeShapes];
  return [
    snapshotUri ? drawBitmap(snapshotUri, size) : '',
    sceneToSvg({...size, shapes}, colors),
    ...markers.map(marker =>
      translateMarkup(
        sceneToSvg(marker.scene, colors),
        getMarkerOrigin(marker, project),
      ),
    ),
  ].join('');
}
