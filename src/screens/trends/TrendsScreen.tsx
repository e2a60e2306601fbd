import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import FileChart from 'lucide-react-native/icons/file-chart-column';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {Loaded} from '../../components/Loaded';
import {PeriodSelector} from '../../components/PeriodSelector';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useFormat} from '../../contexts/CoreContext';
import type {Trends} from '../../data/trends/loadTrends';
import {usePeriod} from '../../hooks/period';
import {useTrends} from '../../hooks/reports';
import {unique} from '../../lib/collections';
import {formatRangeLength} from '../../lib/reports/comparison';
import type {PeriodId} from '../../models/report';
import {InsightsCard} from '../insights/InsightsCard';
import {ExportButton} from '../reports/components/ExportButton';
import {LimitedDataNote} from '../reports/components/MissingData';
import {TrendCardView} from './TrendCardView';

function TrendCards({
  range,
  cards,
  period,
}: Trends & {period: PeriodId}): ReactElement {
  const {t} = useTranslation('reports');
  const dates = useFormat().range(range, 'withYear');
  const limited = cards.find(({state}) => state.fault ?? state.readableFrom);
  const isCompared =
    cards.some(({section}) => section?.headline?.change) && period !== 'all';
  return (
    <>
      <Text variant="small" color="ink" className="px-2 text-center">
        {isCompared
          ? t('trends.compared', {dates, period: formatRangeLength(range)})
          : dates}
      </Text>
      {limited && (
        <LimitedDataNote kind={limited.metric} state={limited.state} />
      )}
      {cards.map(card => (
        <TrendCardView key={card.metric} card={card} period={period} />
      ))}
      {cards.some(({section}) => section) && <InsightsCard />}
    </>
  );
}

export function TrendsScreen({
  route,
}: StaticScreenProps<{period?: PeriodId} | undefined>): ReactElement {
  const {t} = useTranslation(['reports', 'common']);
  const navigation = useNavigation();
  const selection = usePeriod(route.params);
  const {period} = selection;
  const load = useTrends(period);
  const reportIds =
    load.data && unique(load.data.cards.map(({report}) => report));
  return (
    <Screen
      title={t('common:tab.Trends')}
      pullsToRefresh
      actions={
        <>
          <IconButton
            icon={FileChart}
            label={t('list.title')}
            onPress={() => navigation.navigate('Reports')}
          />
          <ExportButton reportIds={reportIds} period={period} />
        </>
      }>
      <PeriodSelector selection={selection} />
      <Loaded load={load} skeleton={[220, 220, 220]}>
        {trends => <TrendCards {...trends} period={period} />}
      </Loaded>
    </Screen>
  );
}
