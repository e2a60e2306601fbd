import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import type {EntryReference} from '../../../data/log/ownEntries';
import {
  formatBandSummary,
  getBandName,
  getEmptyBandText,
} from '../../../lib/today/describeTimeline';
import {findDefaultItemIndex} from '../../../lib/today/timelineItems';
import {
  BANDS,
  type BandId,
  type Timeline,
  type TimelineBand,
  type TimelineItem,
} from '../../../models/timeline';
import {BandLinks} from './BandLinks';
import {BandTrack, TimeAxis} from './BandTrack';
import {ItemDetail} from './ItemDetail';

const TRACK_HEIGHT = 56;
const GRAPH_TRACK_HEIGHT = 104;
const GRAPH_BANDS: readonly BandId[] = ['activity', 'heart'];

interface Props {
  timeline: Timeline;
  band: TimelineBand;
  initialIndex?: number;
  onEditEntry(reference: EntryReference): void;
  onClose(): void;
}

/** One band at full width, with the detail of its selected item. */
export function BandSheet({
  timeline,
  band,
  initialIndex,
  onEditEntry,
  onClose,
}: Props): ReactElement {
  const format = useFormat();
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const itemCount = band.items.length;
  // A refresh can remove items while the sheet is open.
  const index = Math.min(
    selectedIndex ?? findDefaultItemIndex(band, timeline),
    itemCount - 1,
  );
  const item: TimelineItem | undefined = band.items[index];
  const isGraph = itemCount > 0 && GRAPH_BANDS.includes(band.id);
  return (
    <Sheet title={getBandName(band)} onClose={onClose}>
      <View>
        <View className="flex-row flex-wrap justify-between gap-x-3 pb-1">
          <Text color="muted">{format.day(timeline.date, today)}</Text>
          <Text variant="label">
            {formatBandSummary(band, format) ?? getEmptyBandText(band)}
          </Text>
        </View>
        <BandTrack
          timeline={timeline}
          band={band}
          height={isGraph ? GRAPH_TRACK_HEIGHT : TRACK_HEIGHT}
          selected={itemCount > 1 ? item : undefined}
          selectsOnDrag
          onSelect={setSelectedIndex}
        />
        <TimeAxis timeline={timeline} />
      </View>
      {item && (
        <ItemDetail
          item={item}
          index={index}
          itemCount={itemCount}
          onIndexChange={setSelectedIndex}
        />
      )}
      <View>
        <AccessNote
          state={band.state}
          isEmpty={itemCount === 0}
          kind={BANDS[band.id].kind}
        />
        <BandLinks
          bandId={band.id}
          date={timeline.date}
          item={item}
          onEditEntry={onEditEntry}
          onNavigate={onClose}
        />
      </View>
    </Sheet>
  );
}
