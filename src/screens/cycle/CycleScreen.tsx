import {useNavigation} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Loaded} from '../../components/Loaded';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {useFormat, useToday} from '../../contexts/CoreContext';
import type {CycleOverview} from '../../data/cycle/cycle';
import {useCycle} from '../../hooks/cycle';
import {addDays} from '../../lib/calendar/dates';
import {tracksFertility} from '../../lib/cycle/cycleDay';
import {getLifeStageOn} from '../../lib/cycle/lifeStage';
import type {Prediction} from '../../models/cycle';
import type {LocalDate} from '../../models/time';
import {CycleCalendar} from './components/CycleCalendar';
import {CycleHistoryCard} from './components/CycleHistoryCard';
import {CycleSummary} from './components/CycleSummary';
import {LifeStageCard} from './components/LifeStageCard';
import {PastPeriodSheet} from './components/PastPeriodSheet';

interface MissingPeriodProps {
  prediction: Prediction;
  onAdd(suggestedStart: LocalDate): void;
}

function MissingPeriodRow({
  prediction,
  onAdd,
}: MissingPeriodProps): ReactElement | null {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  if (prediction.status !== 'estimated' || prediction.outliers.length === 0) {
    return null;
  }
  const {start, lengthDays} =
    prediction.outliers[prediction.outliers.length - 1];
  return (
    <Row
      icon={CalendarSearch}
      color="caution"
      title={t('outlier.title')}
      subtitle={t('outlier.body', {
        date: format.date(start),
        count: lengthDays,
      })}
      onPress={() => onAdd(addDays(start, prediction.cycleLengthDays))}
    />
  );
}

function LoggingCard({cycle}: {cycle: CycleOverview}): ReactElement {
  const {t} = useTranslation('cycle');
  const navigation = useNavigation();
  const today = useToday();
  const [pastPeriod, setPastPeriod] = useState<{suggestedStart?: LocalDate}>();
  const {stage} = getLifeStageOn(cycle.intervals, today);
  return (
    <Card padding="rows">
      <Row
        icon={Plus}
        color="cycle"
        title={t('actions.logToday')}
        subtitle={t(
          tracksFertility(stage)
            ? 'actions.logTodayHint'
            : 'actions.logTodayShortHint',
        )}
        onPress={() => navigation.navigate('CycleDay', {date: today})}
      />
      <Row
        icon={CalendarPlus}
        color="cycle"
        title={t('pastPeriod.title')}
        subtitle={t('pastPeriod.hint')}
        onPress={() => setPastPeriod({})}
      />
      <MissingPeriodRow
        prediction={cycle.prediction}
        onAdd={suggestedStart => setPastPeriod({suggestedStart})}
      />
      {pastPeriod && (
        <PastPeriodSheet
          cycle={cycle}
          suggestedStart={pastPeriod.suggestedStart}
          onClose={() => setPastPeriod(undefined)}
        />
      )}
    </Card>
  );
}

export function CycleScreen(): ReactElement {
  const {t} = useTranslation('cycle');
  const navigation = useNavigation();
  const load = useCycle();
  return (
    <Screen
      pullsToRefresh
      title={t('title')}
      actions={
        <IconButton
          icon={History}
          label={t('interval.title')}
          onPress={() => navigation.navigate('CycleRecords')}
        />
      }>
      <Loaded load={load} skeleton={[116, 380, 116]}>
        {cycle => (
          <>
            <CycleSummary cycle={cycle} />
            <CycleCalendar cycle={cycle} />
            <LoggingCard cycle={cycle} />
            <LifeStageCard cycle={cycle} />
            <CycleHistoryCard cycle={cycle} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
