import {useMemo, useState, type ReactElement} from 'react';
import {View, type GestureResponderEvent} from 'react-native';
import {haloDot} from '../../lib/charts/layers';
import {segmentPath} from '../../lib/charts/paths';
import {fromPixel, plotOf, toPixel, type Plot} from '../../lib/charts/plot';
import {chartScene, withoutAxes} from '../../lib/charts/scene';
import {clamp} from '../../lib/stats';
import type {ChartModel, Readout, Shape, Size} from '../../models/chart';
import type {LocalDate} from '../../models/time';
import {Text} from '../Text';
import {Drawing, Measured} from './Drawing';

interface Props {
  chart: ChartModel;
  height?: number;
  /** For a chart inside a button, which takes the touch instead. */
  still?: boolean;
  /** Shares one cursor, in the x axis's units, among charts. The owner then shows the readout. */
  cursor?: {x: number | undefined; onMove(x: number): void};
  /** Called with the recorded day on which a touch ends. A touch that scrolls selects nothing. */
  onSelectDate?: (date: LocalDate) => void;
}

function cursorShapes({x, y}: Readout, plot: Plot): Shape[] {
  const across = toPixel(plot.x, x);
  const line: Shape = {
    kind: 'path',
    color: 'muted',
    strokeWidth: 1,
    d: segmentPath(across, plot.top, across, plot.bottom),
  };
  return y === undefined
    ? [line]
    : [line, ...haloDot({x: across, y: toPixel(plot.y, y)}, 'ink')];
}

function Bubble({
  readout,
  across,
  width,
}: {
  readout: Readout;
  across: number;
  width: number;
}): ReactElement {
  const place =
    across > width / 2
      ? {right: width - across + 8, maxWidth: across - 8}
      : {left: across + 8, maxWidth: width - across - 8};
  return (
    <View
      className="pointer-events-none absolute top-0 rounded-md bg-ink px-2.5 py-1.5"
      style={place}>
      <Text variant="smallLabel" color="card">
        {readout.text}
      </Text>
      <Text variant="caption" color="card">
        {readout.title}
      </Text>
    </View>
  );
}

function SizedChart({
  chart,
  width,
  height,
  still,
  cursor,
  onSelectDate,
}: Props & Size): ReactElement {
  const scene = useMemo(
    () => chartScene(chart, {width, height}),
    [chart, width, height],
  );
  const plot = plotOf(chart, scene);
  const [touched, setTouched] = useState<{x: number; on: string}>();
  const ownX = touched?.on === chart.summary ? touched.x : undefined;
  const x = cursor ? cursor.x : ownX;
  const readout = x === undefined ? undefined : chart.readoutAt?.(x);

  function follow({nativeEvent}: GestureResponderEvent): void {
    const at = fromPixel(
      plot.x,
      clamp(nativeEvent.locationX, plot.left, plot.right),
    );
    cursor?.onMove(at);
    setTouched({x: at, on: chart.summary});
  }

  return (
    <View
      onStartShouldSetResponder={() => !still && chart.readoutAt !== undefined}
      onResponderGrant={follow}
      onResponderMove={follow}
      onResponderRelease={() => readout?.date && onSelectDate?.(readout.date)}
      onResponderTerminate={() => setTouched(undefined)}>
      <View accessible role="img" aria-label={chart.summary}>
        <Drawing scene={scene} />
      </View>
      {readout && (
        <View className="pointer-events-none absolute">
          <Drawing
            scene={{width, height, shapes: cursorShapes(readout, plot)}}
          />
        </View>
      )}
      {readout && !cursor && (
        <Bubble
          readout={readout}
          across={toPixel(plot.x, readout.x)}
          width={width}
        />
      )}
    </View>
  );
}

/** As wide as its card. Touching or dragging shows the value and its date. */
export function Chart({height = 150, ...props}: Props): ReactElement {
  return (
    <Measured height={height}>
      {width => <SizedChart {...props} width={width} height={height} />}
    </Measured>
  );
}

/** A chart's shape alone, at the end of a row. */
export function Sparkline({
  chart,
  width = 72,
  height = 40,
}: {
  chart: ChartModel;
  width?: number;
  height?: number;
}): ReactElement {
  const scene = useMemo(
    () => chartScene(withoutAxes(chart), {width, height}),
    [chart, width, height],
  );
  return <Drawing scene={scene} />;
}
