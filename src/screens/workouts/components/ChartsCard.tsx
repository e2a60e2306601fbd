import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chart} from '../../../components/charts/Chart';
import {Text} from '../../../components/Text';
import type {WorkoutChart} from '../../../lib/workouts/charts/workoutCharts';

const PLOT_HEIGHTS = {heartRate: 96, speed: 84, elevation: 64};
const X_AXIS_HEIGHT = 15;
const SINGLE_CHART_HEIGHT = 160;

interface Props {
  charts: readonly WorkoutChart[];
  cursorX: number | undefined;
  onMoveCursor(x: number): void;
}

/** The charts share one x axis, which only the last one labels. */
function stackCharts(
  charts: readonly WorkoutChart[],
): (WorkoutChart & {height: number})[] {
  return charts.map((item, index) => {
    const {id, chart} = item;
    if (index < charts.length - 1) {
      return {
        ...item,
        height: PLOT_HEIGHTS[id],
        chart: {...chart, x: {...chart.x, ticks: []}},
      };
    }
    return {
      ...item,
      height:
        index === 0 ? SINGLE_CHART_HEIGHT : PLOT_HEIGHTS[id] + X_AXIS_HEIGHT,
    };
  });
}

export function ChartsCard({
  charts,
  cursorX,
  onMoveCursor,
}: Props): ReactElement {
  const {t} = useTranslation('workouts');
  const stackedCharts = useMemo(() => stackCharts(charts), [charts]);
  return (
    <Card>
      {stackedCharts.map(({id, title, caption, chart, height}, index) => {
        const readout =
          cursorX === undefined ? undefined : chart.readoutAt?.(cursorX);
        const readoutText =
          readout && index === 0
            ? t('chart.readout', {value: readout.text, position: readout.title})
            : readout?.text;
        return (
          <View key={id} className="gap-1.5">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Text variant="cardTitle" role="heading" aria-level={2}>
                {title}
              </Text>
              <Text variant={readout ? 'smallLabel' : 'small'}>
                {readoutText ?? caption}
              </Text>
            </View>
            <Chart
              chart={chart}
              height={height}
              cursor={{x: cursorX, onMove: onMoveCursor}}
            />
          </View>
        );
      })}
    </Card>
  );
}
