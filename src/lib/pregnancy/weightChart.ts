import {textOf} from '../../i18n';
import type {ChartModel, Layer} from '../../models/chart';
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
    y: valueAxis(
      [
        ...points.map(({y}) => y),
        ...guide.flatMap(({low, high}) => [low, high]),
      ],
      'mass',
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
