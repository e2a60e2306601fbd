import {useNavigation} from '@react-navigation/native';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import Footprints from 'lucide-react-native/icons/footprints';
import Mic from 'lucide-react-native/icons/mic';
import Share from 'lucide-react-native/icons/share';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useReportOrder} from '../../../hooks/focus';
import {useStorePlatform} from '../../../hooks/onboarding';
import {metricName} from '../../../lib/health/names';
import {getReportName} from '../../../lib/reports/names';
import {FIGURE_IDS} from '../../../models/snapshot';

type Shortcut = 'openReport' | 'readLastWorkout' | 'getFigure' | 'exportReport';

export function VoicePhrasesCard(): ReactElement {
  const {t} = useTranslation('surfaces');
  const {navigate} = useNavigation();
  const platform = useStorePlatform();
  const reportId = useReportOrder().data?.[0] ?? 'sleep';
  const [figureName, ...otherNames] = FIGURE_IDS.map(id =>
    metricName(id).toLowerCase(),
  );
  const describeShortcut = (
    shortcut: Shortcut,
    name = '',
  ): {title: string; subtitle: string} => ({
    title: t('voice.quoted', {
      phrase: t(`voice.${shortcut}.${platform}`, {name}),
    }),
    subtitle: t(`voice.${shortcut}.hint`, {names: otherNames.join(', ')}),
  });
  return (
    <Card icon={Mic} title={t(`voice.title_${platform}`)}>
      <Text variant="small">{t(`voice.hint_${platform}`)}</Text>
      <View>
        <Row
          {...describeShortcut('openReport', getReportName(reportId))}
          icon={FileChartColumn}
          onPress={() => navigate('Report', {id: reportId})}
        />
        <Row
          {...describeShortcut('readLastWorkout')}
          icon={Timer}
          color="workout"
          onPress={() => navigate('Answer', {id: 'lastWorkout'})}
        />
        <Row
          {...describeShortcut('getFigure', figureName)}
          icon={Footprints}
          color="activity"
          onPress={() => navigate('Answer', {id: FIGURE_IDS[0]})}
        />
        <Row
          {...describeShortcut('exportReport', getReportName(reportId))}
          icon={Share}
          onPress={() => navigate('ExportReports', {reportIds: [reportId]})}
        />
      </View>
    </Card>
  );
}
