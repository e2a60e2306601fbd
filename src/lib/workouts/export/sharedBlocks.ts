import {textOf} from '../../../i18n';
import type {DocumentBlock} from '../../../models/document';
import {PAPER_THEME} from '../../../themes/theme';
import {drawFigure, drawRectangle, drawText} from '../../documents/drawing';
import type {Formatter} from '../../format/formatter';
import {figureText} from '../../format/numbers';
import type {WorkoutAnalysis} from '../analysis';
import type {WorkoutFigure} from '../figures';
import {formatSpeed} from '../units';
import {describeZoneBasis, listZoneRows, type ZoneRow} from '../zoneRows';

const ZONE_BAR_HEIGHT = 14;
const ZONE_BAR_GAP = 2;
const ZONES_HEIGHT = 80;

const {colors} = PAPER_THEME;
const t = textOf('workouts');

export function createFiguresBlock(
  figures: readonly WorkoutFigure[],
): DocumentBlock {
  return {
    kind: 'figures',
    items: figures.map(({label, note, figure}) => ({
      ...figure,
      label: note ? `${label}\n${note}` : label,
    })),
  };
}

/** A heading over `figures`, or nothing if there are none. */
export function createFigureSection(
  heading: string,
  figures: readonly WorkoutFigure[],
): DocumentBlock[] {
  return figures.length === 0
    ? []
    : [{kind: 'heading', text: heading}, createFiguresBlock(figures)];
}

function drawZones(rows: readonly ZoneRow[], width: number): string {
  let markup = drawRectangle(
    {x: 0, y: 0, width, height: ZONE_BAR_HEIGHT},
    colors.inset,
    {radius: 4, opacity: 0.6},
  );
  let barX = 0;
  rows.forEach(({name, range, duration, percent, fraction, opacity}, index) => {
    const barWidth = fraction * (width + ZONE_BAR_GAP);
    if (barWidth > ZONE_BAR_GAP) {
      const bar = {
        x: barX,
        y: 0,
        width: barWidth - ZONE_BAR_GAP,
        height: ZONE_BAR_HEIGHT,
      };
      markup += drawRectangle(bar, colors.heart, {radius: 4, opacity});
    }
    barX += barWidth;
    const x = (index * width) / rows.length;
    markup +=
      drawRectangle({x, y: 27, width: 10, height: 10}, colors.heart, {
        radius: 5,
        opacity,
      }) +
      drawText(name, {x: x + 15, y: 36}, {size: 12, weight: 'medium'}) +
      drawFigure(
        {value: duration, unit: percent},
        {x, y: 59},
        20,
        width / rows.length - 10,
      ) +
      drawText(range, {x, y: 76}, {size: 12, color: 'muted'});
  });
  return markup;
}

export function createZoneSection(
  {workout: {zones, peakHeartRate}, maxHeartRate}: WorkoutAnalysis,
  width: number,
  format: Formatter,
  isRounded = false,
): DocumentBlock[] {
  if (!zones || !maxHeartRate) {
    const text = t(maxHeartRate ? 'zones.sparse' : 'zones.needsMax');
    return peakHeartRate === undefined
      ? []
      : [{kind: 'paragraph', text, muted: true}];
  }
  const rows = listZoneRows(zones, maxHeartRate, format, isRounded);
  return [
    {
      kind: 'heading',
      text: t('zones.title'),
      aside: describeZoneBasis(zones, maxHeartRate, format),
    },
    {kind: 'svg', height: ZONES_HEIGHT, markup: drawZones(rows, width)},
  ];
}

export function createStrokeSection(
  {workout, strokes}: WorkoutAnalysis,
  format: Formatter,
): DocumentBlock[] {
  if (strokes.length === 0) {
    return [];
  }
  const numberColumns = [
    t('swim.lengths'),
    t('figure.pace'),
    t('swim.strokesPerLength'),
    t('swim.swolf'),
  ];
  return [
    {kind: 'heading', text: t('swim.title')},
    {
      kind: 'table',
      columns: [
        {label: t('swim.stroke')},
        ...numberColumns.map(label => ({label, align: 'end' as const})),
      ],
      rows: strokes.map(summary => [
        t(`swim.strokeName.${summary.stroke ?? 'unknown'}`),
        format.number(summary.lengthCount),
        figureText(formatSpeed(summary.speedMps, workout, format)),
        format.amount('count', summary.strokesPerLength, 1),
        format.amount('count', summary.swolf),
      ]),
    },
  ];
}
