import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Loaded} from '../../components/Loaded';
import {getMetricIcon} from '../../components/metricIcons';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import type {ReportPreview} from '../../data/reports/previews';
import {useFocus} from '../../hooks/focus';
import {useReportPreviews} from '../../hooks/reports';
import {getReportReason} from '../../lib/focus/focusText';
import {LEADING_REPORT_COUNT} from '../../lib/focus/reportOrder';
import {metricName} from '../../lib/health/names';
import {ExportButton} from './components/ExportButton';
import {PreviewRow} from './components/PreviewRow';

function LeadingReports({previews}: {previews: ReportPreview[]}): ReactElement {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const focus = useFocus().data;
  const reorder = (
    <View className="-my-2">
      <Chip
        label={t('list.reorder')}
        onPress={() => navigation.navigate('ReportOrder')}
      />
    </View>
  );
  return (
    <Card
      title={focus ? t(`list.heading.${focus}`) : t('list.yours')}
      padding="rows"
      aside={reorder}>
      {previews.map((preview, index) => (
        <PreviewRow
          key={preview.id}
          preview={preview}
          reason={focus && getReportReason(focus, preview.id)}
          isFeatured={index === 0}
          invitesLogging
        />
      ))}
    </Card>
  );
}

export function ReportsScreen(): ReactElement {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  return (
    <Screen title={t('list.title')} actions={<ExportButton />} pullsToRefresh>
      <Loaded load={useReportPreviews()} skeleton={[340, 400]}>
        {previews => (
          <>
            <LeadingReports
              previews={previews.slice(0, LEADING_REPORT_COUNT)}
            />
            <Card
              title={t('list.more')}
              aside={t('list.period')}
              padding="rows">
              {previews.slice(LEADING_REPORT_COUNT).map(preview => (
                <PreviewRow key={preview.id} preview={preview} />
              ))}
            </Card>
          </>
        )}
      </Loaded>
      <Card padding="rows">
        <Row
          icon={getMetricIcon('condition')}
          color="medication"
          title={metricName('condition')}
          subtitle={t('list.diagnoses')}
          onPress={() => navigation.navigate('Diagnoses')}
        />
      </Card>
    </Screen>
  );
}
