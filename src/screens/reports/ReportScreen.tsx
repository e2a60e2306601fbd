import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Loaded} from '../../components/Loaded';
import {PeriodSelector} from '../../components/PeriodSelector';
import {Screen} from '../../components/Screen';
import {usePeriod} from '../../hooks/period';
import {useReportPage} from '../../hooks/reports';
import {getReportName} from '../../lib/reports/names';
import type {PeriodId, ReportId} from '../../models/report';
import {ExportButton} from './components/ExportButton';
import {ReportSections} from './components/ReportSections';

type Params = {id: ReportId; period?: PeriodId; section?: string};

export function ReportScreen({
  route: {params},
}: StaticScreenProps<Params>): ReactElement {
  const {id} = params;
  const selection = usePeriod(params);
  const load = useReportPage({
    id,
    period: selection.period,
    offset: selection.offset,
    leadSectionId: params.section,
  });
  const earlierRange =
    selection.offset > 0 ? load.data?.report.range : undefined;
  return (
    <Screen
      title={getReportName(id)}
      scrolls={false}
      actions={
        <ExportButton
          reportIds={[id]}
          period={selection.period}
          {...earlierRange}
        />
      }>
      <View className="flex-1 gap-2.5 px-3">
        <PeriodSelector selection={selection} />
        <Loaded load={load} skeleton={[380, 140]}>
          {page => <ReportSections {...page} selection={selection} />}
        </Loaded>
      </View>
    </Screen>
  );
}
