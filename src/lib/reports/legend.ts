import {textOf} from '../../i18n';
import type {LegendItem} from '../../models/chart';
import type {ColorName} from '../../models/tone';
import {columnUnit} from '../charts/columns';
import {formatValueRange, type DailyChartOptions} from '../charts/dailyChart';
import type {Formatter} from '../format/formatter';

const t = textOf('reports');

export function createUsualLegendItem(
  label: string,
  color: ColorName,
): LegendItem {
  return {label, color, opacity: 0.2, role: 'usualRange'};
}

/** Explains a daily chart's weekly or monthly columns, its usual range and its goal. */
export function createLegend(
  options: DailyChartOptions,
  format: Formatter,
): LegendItem[] {
  const {range, measure, color, style, usual, aggregation = 'mean'} = options;
  const unit = columnUnit(range, aggregation);
  const target = options.goalOn?.(range.to);
  const legend: LegendItem[] = [];
  if (unit !== 'day') {
    legend.push({
      label: t(`legend.${aggregation}.${unit}`),
      color,
      opacity: options.trend && 0.4,
    });
  }
  if (usual) {
    const label = t(style === 'ranges' ? 'legend.usualMean' : 'legend.usual', {
      range: formatValueRange(usual, measure, format),
    });
    legend.push(createUsualLegendItem(label, color));
  }
  if (target !== undefined) {
    legend.push({
      label: t('legend.goal', {amount: format.amount(measure, target)}),
      color: 'ink',
      dashed: true,
    });
  }
  return legend;
}
