import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Badge, Chip, ChipGroup} from '../../../components/Chip';
import {Loaded} from '../../../components/Loaded';
import {useReportOrder} from '../../../hooks/focus';
import {LEADING_REPORT_COUNT} from '../../../lib/focus/reportOrder';
import {getReportName} from '../../../lib/reports/names';
import type {FocusId} from '../../../models/focus';

export function ReportOrderPreview({focus}: {focus: FocusId}): ReactElement {
  const {t} = useTranslation('focus');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Loaded load={useReportOrder(focus)} skeleton={[96]}>
      {order => (
        <Card title={t('plan.reports')}>
          <ChipGroup>
            {order
              .slice(0, isExpanded ? undefined : LEADING_REPORT_COUNT)
              .map((id, index) => (
                <View key={id} className="max-w-full py-1.5">
                  <Badge
                    label={`${index + 1} ${getReportName(id)}`}
                    color={index < LEADING_REPORT_COUNT ? 'accent' : 'ink'}
                  />
                </View>
              ))}
            {!isExpanded && (
              <Chip
                color="ink"
                label={t('plan.moreReports', {
                  count: order.length - LEADING_REPORT_COUNT,
                })}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </ChipGroup>
        </Card>
      )}
    </Loaded>
  );
}
