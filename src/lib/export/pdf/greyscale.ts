import type {ChartModel, Layer, LegendItem} from '../../../models/chart';
import {unique} from '../../collections';

interface LabelledChart {
  chart: ChartModel;
  legend?: readonly LegendItem[];
}

const SERIES_OPACITIES = [1, 0.5, 0.25, 0.75];

const isSolidSeries = ({kind, opacity = 1}: Layer): boolean =>
  (kind === 'line' || kind === 'bars') && opacity === 1;

/** The tones have equal luminance, so series that differ only in tone also get different opacities. */
export function adaptForGreyscale({
  chart,
  legend,
}: LabelledChart): LabelledChart {
  const seriesColors = unique(
    chart.layers.filter(isSolidSeries).map(({color}) => color),
  );

  function applyOpacity<Item extends Layer | LegendItem>(item: Item): Item {
    const index = seriesColors.indexOf(item.color);
    return index > 0 && (item.opacity ?? 1) === 1
      ? {...item, opacity: SERIES_OPACITIES[index]}
      : item;
  }

  return {
    chart: {...chart, layers: chart.layers.map(applyOpacity)},
    legend: legend?.map(applyOpacity),
  };
}
