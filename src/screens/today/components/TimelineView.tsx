import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type LayoutChangeEvent} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {Icon} from '../../../components/Icon';
import {TONE_ICONS} from '../../../components/metricIcons';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../contexts/CoreContext';
import {useOpenEntry} from '../../../hooks/log';
import {NO_VALUE} from '../../../lib/format/numbers';
import {
  formatBandSummary,
  getBandName,
  getEmptyBandText,
} from '../../../lib/today/describeTimeline';
import {
  BANDS,
  type Timeline,
  type TimelineBand,
} from '../../../models/timeline';
import {BandSheet} from './BandSheet';
import {BandTrack, TimeAxis} from './BandTrack';

const BAND_HEIGHT = 44;
const MIN_LABEL_WIDTH = 108;

interface RowProps {
  label?: ReactNode;
  labelWidth: number;
  onLabelLayout?(event: LayoutChangeEvent): void;
  children: ReactNode;
}

/** If large text leaves the track too narrow, it wraps onto its own line. */
function TimelineRow({
  label,
  labelWidth,
  onLabelLayout,
  children,
}: RowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center">
      <View
        className="pr-1.5"
        style={{minWidth: labelWidth}}
        onLayout={onLabelLayout}>
        {label}
      </View>
      <View className="grow basis-[140px]">{children}</View>
    </View>
  );
}

function BandLabel({
  band,
  onPress,
}: {
  band: TimelineBand;
  onPress(): void;
}): ReactElement {
  const {t} = useTranslation('today');
  const summary = formatBandSummary(band, useFormat());
  const name = getBandName(band);
  const {tone} = BANDS[band.id];
  return (
    <Touchable
      aria-label={t('timeline.bandLabel', {
        name,
        summary: summary ?? getEmptyBandText(band),
      })}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-1.5">
      <Icon icon={TONE_ICONS[tone]} color={tone} size={17} />
      <View>
        <Text variant="smallLabel">{name}</Text>
        <Text variant="caption">{summary ?? NO_VALUE}</Text>
      </View>
    </Touchable>
  );
}

export function TimelineView({timeline}: {timeline: Timeline}): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const {calendar} = useFormat();
  // The entry loads after the sheet has unmounted, so the hook cannot live in the sheet.
  const openEntry = useOpenEntry();
  const [selection, setSelection] = useState<{
    bandIndex: number;
    itemIndex?: number;
  }>();

  const [labelWidth, setLabelWidth] = useState(MIN_LABEL_WIDTH);

  /** Every label takes the width of the widest, so that the tracks share one time axis. */
  function updateLabelWidth({nativeEvent: {layout}}: LayoutChangeEvent): void {
    setLabelWidth(width => Math.max(width, Math.floor(layout.width)));
  }

  /** A workout opens its own screen. Without `itemIndex`, the band's only item is meant, if it has one. */
  function openItem(bandIndex: number, itemIndex?: number): void {
    const {items} = timeline.bands[bandIndex];
    const item =
      itemIndex === undefined && items.length > 1
        ? undefined
        : items[itemIndex ?? 0];
    if (item?.type === 'workout') {
      navigation.navigate('Workout', {
        id: item.id,
        date: calendar.dateOf(item.start),
      });
    } else {
      setSelection({bandIndex, itemIndex});
    }
  }

  return (
    <View role="group" aria-label={t('timeline.label')}>
      {timeline.bands.map((band, bandIndex) => (
        <TimelineRow
          key={band.id}
          labelWidth={labelWidth}
          onLabelLayout={updateLabelWidth}
          label={<BandLabel band={band} onPress={() => openItem(bandIndex)} />}>
          {band.state.access === 'denied' && band.items.length === 0 ? (
            <AccessNote state={band.state} isEmpty />
          ) : (
            <BandTrack
              timeline={timeline}
              band={band}
              height={BAND_HEIGHT}
              onSelect={itemIndex => openItem(bandIndex, itemIndex)}
            />
          )}
        </TimelineRow>
      ))}
      <TimelineRow labelWidth={labelWidth}>
        <TimeAxis timeline={timeline} />
      </TimelineRow>
      {selection && (
        <BandSheet
          timeline={timeline}
          band={timeline.bands[selection.bandIndex]}
          onEditEntry={openEntry}
          initialIndex={selection.itemIndex}
          onClose={() => setSelection(undefined)}
        />
      )}
    </View>
  );
}
