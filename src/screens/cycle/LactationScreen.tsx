import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chart} from '../../components/charts/Chart';
import {IconDisc} from '../../components/Icon';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {useFormat, useToday} from '../../contexts/CoreContext';
import type {FeedLog} from '../../data/lactation/lactation';
import {useFeedLog} from '../../hooks/lactation';
import {addDays} from '../../lib/calendar/dates';
import {dailyChart} from '../../lib/charts/dailyChart';
import {formatIntervalDates} from '../../lib/cycle/cycleText';
import {getLifeStageOn} from '../../lib/cycle/lifeStage';
import {describeLastFeed, getNextSide} from '../../lib/lactation/feeds';
import {FeedDayCard} from './components/FeedDayCard';
import {FeedSheet, type FeedSelection} from './components/FeedSheet';
import {Headline} from './components/Headline';
import {IntervalSheet} from './components/IntervalSheet';
import {STAGE_ICONS} from './components/stageIcons';

function FeedChartCard({
  log: {feedCounts, week},
}: {
  log: FeedLog;
}): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const name = t('lactation.chartTitle');
  return (
    <Card title={name} aside={format.range(week)}>
      <Chart
        chart={dailyChart(
          {
            name,
            days: feedCounts,
            range: week,
            measure: 'count',
            color: 'water',
            style: 'bars',
          },
          format,
        )}
      />
    </Card>
  );
}

export function LactationScreen(): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const today = useToday();
  const [dayOffset, setDayOffset] = useState(0);
  const load = useFeedLog(addDays(today, dayOffset));
  const [feedSelection, setFeedSelection] = useState<FeedSelection>();
  const [isEditingDates, setIsEditingDates] = useState(false);
  const {lactation} = getLifeStageOn(load.data?.intervals ?? [], today);
  const footer = lactation && (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        look="card"
        className="grow"
        label={t('lactation.logPumping')}
        onPress={() => setFeedSelection({kind: 'pump'})}
      />
      <Button
        className="grow"
        label={t('lactation.logFeed')}
        onPress={() =>
          setFeedSelection({
            kind: 'breast',
            side: getNextSide(load.data?.lastSide),
          })
        }
      />
    </View>
  );
  return (
    <Screen title={t('stage.lactation')} footer={footer}>
      <Loaded load={load} skeleton={[96, 260]}>
        {log => (
          <>
            {lactation ? (
              <Card>
                <Headline
                  graphic={<IconDisc {...STAGE_ICONS.lactation} size={64} />}
                  {...describeLastFeed(log, today, format)}
                />
              </Card>
            ) : (
              <Notice
                {...STAGE_ICONS.lactation}
                title={t('lactation.offTitle')}
                body={t('lactation.offBody')}
                action={{
                  label: t('lactation.turnOn'),
                  onPress: () => setIsEditingDates(true),
                }}
              />
            )}
            {(lactation !== undefined || log.hasRecords) && (
              <FeedDayCard
                log={log}
                onStepDay={step => setDayOffset(Math.min(0, dayOffset + step))}
                onSelect={setFeedSelection}
              />
            )}
            {log.feedCounts.size > 0 && <FeedChartCard log={log} />}
            {lactation && (
              <Card padding="rows">
                <Row
                  icon={CalendarDays}
                  color="water"
                  title={formatIntervalDates(lactation, format)}
                  subtitle={t('lactation.dates')}
                  onPress={() => setIsEditingDates(true)}
                />
              </Card>
            )}
            {isEditingDates && (
              <IntervalSheet
                getInitial={id =>
                  lactation ?? {id, kind: 'lactation', start: today}
                }
                intervals={log.intervals}
                onClose={() => setIsEditingDates(false)}
              />
            )}
            {feedSelection && (
              <FeedSheet
                selection={feedSelection}
                onClose={() => setFeedSelection(undefined)}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
