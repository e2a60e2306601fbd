import {textOf} from '../../i18n';
import type {Axis, ChartModel, Layer} from '../../models/chart';
import {valueAxis} from '../charts/axes';
import {nearest} from '../collections';
import type {Formatter} from '../format/formatter';
import {
  computeGainBandKg,
  EARLY_GAIN_END_WEEK,
  TERM_WEEK,
  type PregnancyWeight,
} from './weightGain';

const t = textOf('cycle');

export const GUIDE_PAINT = {color: 'cycle', opacity: 0.18} as const;

const AXIS_MARGIN_KG = 2;

/** Cropped to the data, since round limits can leave half of the plot empty. */
function createWeightAxis(weightsKg: number[], format: Formatter): Axis {
  const min = Math.min(...weightsKg) - AXIS_MARGIN_KG;
  const max = Math.max(...weightsKg) + AXIS_MARGIN_KG;
  const axis = valueAxis([min, max], 'mass', format);
  const ticks = axis.ticks.filter(({at}) => at >= min && at <= max);
  return ticks.length >= 2 ? {min, max, ticks} : axis;
}

export function createPregnancyWeightChart(
  weight: PregnancyWeight,
  format: Formatter,
): ChartModel {
  const {weighIns, startWeightKg = 0} = weight;
  const guide = [0, EARLY_GAIN_END_WEEK, TERM_WEEK].flatMap(week => {
    const band = computeGainBandKg(weight, week);
    return band
      ? [
          {
            x: week,
            low: startWeightKg + band.min,
            high: startWeightKg + band.max,
          },
        ]
      : [];
  });
  const points = weighIns.map(({week, weightKg}) => ({x: week, y: weightKg}));
  const guideLayers: Layer[] =
    guide.length > 0 ? [{kind: 'ribbon', points: guide, ...GUIDE_PAINT}] : [];
  return {
    x: {
      min: 0,
      max: Math.max(TERM_WEEK, points.at(-1)?.x ?? 0),
      ticks: [0, TERM_WEEK / 2, TERM_WEEK].map(week => ({
        at: week,
        label: t('pregnancy.weekNumber', {week}),
      })),
    },
    y: createWeightAxis(
      [
        ...points.map(({y}) => y),
        ...guide.flatMap(({low, high}) => [low, high]),
      ],
      format,
    ),
    layers: [
      ...guideLayers,
      {kind: 'line', points, color: 'body', endDot: true},
    ],
    summary: t('pregnancy.weight.chartSummary', {
      weight: format.amount('mass', weighIns.at(-1)?.weightKg),
    }),
    readoutAt(x) {
      const weighIn = nearest(weighIns, x, ({week}) => week);
      return (
        weighIn && {
          x: weighIn.week,
          y: weighIn.weightKg,
          title: format.date(weighIn.date),
          text: format.amount('mass', weighIn.weightKg),
        }
      );
    },
  };
}
