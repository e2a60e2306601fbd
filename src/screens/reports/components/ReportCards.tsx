import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Loaded} from '../../../components/Loaded';
import {useReportPreviews} from '../../../hooks/reports';
import {LEADING_REPORT_COUNT} from '../../../lib/focus/reportOrder';
import {PreviewRow} from './PreviewRow';

/** The focus's first reports over the last 7 days. */
export function ReportCards(): ReactElement {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const link = (
    <View className="-my-2">
      <Chip
        label={t('list.seeAll')}
        name={t('list.all')}
        onPress={() => navigation.navigate('Reports')}
      />
    </View>
  );
  return (
    <Loaded load={useReportPreviews(LEADING_REPORT_COUNT)} skeleton={[228]}>
      {previews => (
        <Card title={t('list.yours')} padding="rows" aside={link}>
          {previews.map(preview => (
            <PreviewRow key={preview.id} preview={preview} invitesLogging />
          ))}
        </Card>
      )}
    </Loaded>
  );
}
