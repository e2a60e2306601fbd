import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';

/** This area's section of Settings. */
export function SurfaceRows(): ReactElement {
  const {t} = useTranslation(['surfaces', 'notifications']);
  const {navigate} = useNavigation();
  return (
    <Card title={t('section')} padding="rows">
      <Row
        icon={Bell}
        title={t('notifications:title')}
        subtitle={t('notifications:subtitle')}
        onPress={() => navigate('Notifications')}
      />
      <Row
        icon={LayoutGrid}
        title={t('title')}
        subtitle={t('subtitle')}
        onPress={() => navigate('Surfaces')}
      />
    </Card>
  );
}
