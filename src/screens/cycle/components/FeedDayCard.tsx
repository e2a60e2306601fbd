import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Droplets from 'lucide-react-native/icons/droplets';
import Heart from 'lucide-react-native/icons/heart';
import Milk from 'lucide-react-native/icons/milk';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {StatGrid} from '../../../components/Figures';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import type {FeedLog} from '../../../data/lactation/lactation';
import {figureText} from '../../../lib/format/numbers';
import {computeFeedTotals, getMilkFigure} from '../../../lib/lactation/feeds';
import type {Feed} from '../../../models/feed';

const FEED_ICONS = {
  breast: {icon: Heart, color: 'cycle'},
  bottle: {icon: Milk, color: 'water'},
  pump: {icon: Droplets, color: 'workout'},
} as const;

function FeedRow({feed, onPress}: {feed: Feed; onPress(): void}): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const {kind, start, side, durationMin, volumeMl} = feed;
  const details = [
    format.time(start),
    side && t(`lactation.side.${side}`),
    durationMin !== undefined && format.amount('minutes', durationMin),
    volumeMl !== undefined && figureText(getMilkFigure(volumeMl, format)),
  ];
  return (
    <Row
      {...FEED_ICONS[kind]}
      title={t(`lactation.kind.${kind}`)}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

interface Props {
  log: FeedLog;
  onStepDay(step: -1 | 1): void;
  onSelect(feed: Feed): void;
}

export function FeedDayCard({
  log: {date, feeds},
  onStepDay,
  onSelect,
}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const today = useToday();
  const totals = computeFeedTotals(feeds);
  const dayButtons = (
    <View className="-my-2 -mr-3 flex-row">
      <IconButton
        icon={ChevronLeft}
        ground="none"
        label={t('lactation.previousDay')}
        onPress={() => onStepDay(-1)}
      />
      <IconButton
        icon={ChevronRight}
        ground="none"
        label={t('lactation.nextDay')}
        disabled={date >= today}
        onPress={() => onStepDay(1)}
      />
    </View>
  );
  return (
    <Card title={format.day(date, today)} aside={dayButtons}>
      {feeds.length === 0 ? (
        <Text color="muted">{t('lactation.emptyDay')}</Text>
      ) : (
        <>
          <StatGrid
            stats={[
              {
                label: t('lactation.feedCount', {count: totals.feedCount ?? 0}),
                figure: format.figure('count', totals.feedCount),
              },
              {
                label: t('lactation.nursing'),
                figure: format.figure('duration', totals.nursingMin),
              },
              {
                label: t('lactation.bottle'),
                figure: getMilkFigure(totals.bottleMl, format),
              },
              {
                label: t('lactation.pumped'),
                figure: getMilkFigure(totals.pumpedMl, format),
              },
            ]}
          />
          <View className="-mb-2 border-t border-line pt-1.5">
            {feeds.map(feed => (
              <FeedRow
                key={feed.id}
                feed={feed}
                onPress={() => onSelect(feed)}
              />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}
