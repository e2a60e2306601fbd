import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, ScrollView} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {
  useHasCustomReportOrder,
  useReportOrder,
  useResetReportOrder,
  useSaveReportOrder,
} from '../../hooks/focus';
import {moveReport} from '../../lib/focus/reportOrder';
import {getReportName} from '../../lib/reports/names';
import type {ReportId} from '../../models/report';
import {ReportOrderRow, type RowDrag} from './components/ReportOrderRow';

export function ReportOrderScreen(): ReactElement {
  const {t} = useTranslation('focus');
  const load = useReportOrder();
  const isCustom = useHasCustomReportOrder().data;
  const save = useSaveReportOrder();
  const reset = useResetReportOrder();
  const [drag, setDrag] = useState<RowDrag>();
  // The last order saved is shown at once, so that a dropped row does not jump back.
  const savedOrder = save.isError ? undefined : save.variables;

  function moveRow(order: ReportId[], report: ReportId, toIndex: number): void {
    save.mutate(moveReport(order, report, toIndex));
    AccessibilityInfo.announceForAccessibility(
      t('order.moved', {name: getReportName(report), position: toIndex + 1}),
    );
  }

  const resetButton = (
    <Button
      look="card"
      label={t('order.reset')}
      disabled={!isCustom}
      onPress={() => reset.mutate(undefined, {onSuccess: save.reset})}
    />
  );
  return (
    <Screen title={t('options.order')} scrolls={false} footer={resetButton}>
      <ScrollView
        scrollEnabled={!drag}
        contentContainerClassName="gap-2.5 px-3">
        <Text className="px-2 pb-1">{t('order.hint')}</Text>
        <Loaded load={load} skeleton={[630]}>
          {loadedOrder => (
            <Card padding="none" className="p-1.5">
              {(savedOrder ?? loadedOrder).map((report, index, order) => (
                <ReportOrderRow
                  key={report}
                  report={report}
                  index={index}
                  drag={drag}
                  onDrag={setDrag}
                  onMove={toIndex => moveRow(order, report, toIndex)}
                />
              ))}
            </Card>
          )}
        </Loaded>
      </ScrollView>
    </Screen>
  );
}
