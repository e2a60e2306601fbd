import type {Layer, LegendItem} from '../../../models/chart';
import type {ReportBlock} from '../../../models/report';
import {unique} from '../../collections';

const SERIES_OPACITIES = [1, 0.55, 0.3, 0.75];

function isSolidSeries({kind, opacity = 1}: Layer): boolean {
  return (kind === 'line' || kind === 'bars') && opacity === 1;
}

/**
 * The tones have about equal luminance, so a section's series that differ only in
 * tone also get different opacities. Legends and breakdown rows follow their series.
 */
export function adaptForGreyscale(
  blocks: readonly ReportBlock[],
): ReportBlock[] {
  const layers = blocks.flatMap(block =>
    block.kind === 'chart' ? block.chart.layers : [],
  );
  const seriesColors = unique(
    layers.filter(isSolidSeries).map(({color}) => color),
  );

  function applyOpacity<Item extends Layer | LegendItem>(item: Item): Item {
    const index = seriesColors.indexOf(item.color);
    return index > 0 && (item.opacity ?? 1) === 1
      ? {...item, opacity: SERIES_OPACITIES[index]}
      : item;
  }

  return blocks.map(block => {
    if (block.kind === 'chart') {
      const chart = {
        ...block.chart,
        layers: block.chart.layers.map(applyOpacity),
      };
      return {...block, chart, legend: block.legend?.map(applyOpacity)};
    }
    return block.kind === 'breakdown'
      ? {...block, rows: block.rows.map(applyOpacity)}
      : block;
  });
}
