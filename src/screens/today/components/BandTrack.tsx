import {useRef, type ReactElement} from 'react';
import {Drawing, Measured} from '../../../components/charts/Drawing';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../contexts/CoreContext';
import {createAxisScene} from '../../../lib/today/timelineAxis';
import {findNearestItemIndex} from '../../../lib/today/timelineItems';
import {createBandScene, getInstantAt} from '../../../lib/today/timelineScene';
import type {
  Timeline,
  TimelineBand,
  TimelineItem,
} from '../../../models/timeline';

const AXIS_HEIGHT = 14;

interface Props {
  timeline: Timeline;
  band: TimelineBand;
  height: number;
  selected?: TimelineItem;
  /** Receives the index of the item nearest to the touch, or `undefined` for an empty band. */
  onSelect(itemIndex: number | undefined): void;
  /** Also calls `onSelect` while the touch moves. */
  selectsOnDrag?: boolean;
}

/** Hidden from screen readers, which reach the same items through the band's label and sheet. */
export function BandTrack({
  timeline,
  band,
  height,
  selected,
  onSelect,
  selectsOnDrag,
}: Props): ReactElement {
  const touchX = useRef(0);

  function selectItemAt(x: number, width: number): void {
    onSelect(
      findNearestItemIndex(band.items, getInstantAt(x, timeline, width)),
    );
  }

  return (
    <Measured height={height}>
      {width => (
        <Touchable
          aria-hidden
          tabIndex={-1}
          testID={`track-${band.id}`}
          onPressIn={({nativeEvent}) => {
            touchX.current = nativeEvent.locationX;
          }}
          onPressMove={({nativeEvent}) => {
            touchX.current = nativeEvent.locationX;
            if (selectsOnDrag) {
              selectItemAt(touchX.current, width);
            }
          }}
          onPress={() => selectItemAt(touchX.current, width)}>
          <Drawing
            scene={createBandScene(timeline, band, {width, height}, selected)}
          />
        </Touchable>
      )}
    </Measured>
  );
}

export function TimeAxis({timeline}: {timeline: Timeline}): ReactElement {
  const format = useFormat();
  return (
    <Measured height={AXIS_HEIGHT}>
      {width => (
        <Drawing
          scene={createAxisScene(
            timeline,
            {width, height: AXIS_HEIGHT},
            format,
          )}
        />
      )}
    </Measured>
  );
}
