import {useNavigation} from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useFocus} from '../../../hooks/focus';

/** Pregnancy retires the weight goal but not the focus, whose name would otherwise stay on Today. */
export function FocusChangeOffer(): ReactNode {
  const {t} = useTranslation('cycle');
  const navigation = useNavigation();
  return (
    useFocus().data === 'loseWeight' && (
      <Card padding="rows">
        <Row
          icon={Compass}
          title={t('pregnancy.changeFocus')}
          subtitle={t('pregnancy.changeFocusHint')}
          onPress={() => navigation.navigate('ChangeFocus')}
        />
      </Card>
    )
  );
}
