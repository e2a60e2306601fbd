import type {ReactElement} from 'react';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card} from '../../../components/Card';
import {RangeStepper} from '../../../components/RangeStepper';
import {useFormat} from '../../../contexts/CoreContext';
import type {ReportPage} from '../../../data/reports/loadReport';
import {useRefresh} from '../../../hooks/health';
import type {PeriodSelection} from '../../../hooks/period';
import {groupStates} from '../../../lib/reports/kindStates';
import {InsightsCard} from '../../insights/InsightsCard';
import {EmptyReport} from './EmptyReport';
import {LimitedDataNote, MissingData} from './MissingData';
import {RelatedScreenLink} from './RelatedScreenLink';
import {SectionCard} from './SectionCard';

interface Props extends ReportPage {
  selection: PeriodSelection;
}

/** Cards render in small batches, so that a report with many charts never blocks the screen. */
const CARDS_PER_BATCH = 2;

export function ReportSections({
  report,
  firstDate,
  selection,
}: Props): ReactElement {
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const refresh = useRefresh();
  const {id, range, sections} = report;
  const {period, offset, select} = selection;
  const {limited, restricted, unrecorded, unsupported} = groupStates(
    report.states,
  );
  const hasData = sections.length > 0;
  const stepper = (
    <RangeStepper
      label={format.range(range, 'withYear')}
      hasEarlier={firstDate !== undefined && firstDate < range.from}
      hasLater={offset > 0}
      onStep={step => select(period, offset - step)}
    />
  );
  return (
    <FlatList
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{paddingBottom: insets.bottom}}
      initialNumToRender={CARDS_PER_BATCH}
      maxToRenderPerBatch={CARDS_PER_BATCH}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      data={sections}
      keyExtractor={section => `${section.id}/${range.from}/${range.to}`}
      renderItem={({item, index}) => (
        <View className="pb-2.5">
          <SectionCard
            section={item}
            range={range}
            leadControls={index === 0 ? stepper : undefined}
          />
        </View>
      )}
      ListHeaderComponent={
        hasData && (limited ?? restricted.length > 0) ? (
          <View className="gap-2.5 pb-2.5">
            {limited && <LimitedDataNote {...limited} />}
            <MissingData group="restricted" states={restricted} />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <View className="gap-2.5 pb-2.5">
          <Card padding="none" className="p-1">
            {stepper}
          </Card>
          <EmptyReport
            report={report}
            hasHistory={firstDate !== undefined && period !== 'all'}
            onShowAllTime={() => select('all')}
          />
        </View>
      }
      ListFooterComponent={
        <View className="gap-2.5 pb-4">
          {hasData && <InsightsCard report={id} />}
          <RelatedScreenLink id={id} />
          {hasData && <MissingData group="unrecorded" states={unrecorded} />}
          {hasData && <MissingData group="unsupported" states={unsupported} />}
        </View>
      }
    />
  );
}
