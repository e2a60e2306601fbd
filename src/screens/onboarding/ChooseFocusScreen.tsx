import {useNavigation} from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Row} from '../../components/Row';
import {useIsSignedIn} from '../../hooks/account';
import {FocusChooser} from '../focus/components/FocusChooser';
import {StepHeader} from './components/StepHeader';

export function ChooseFocusScreen(): ReactElement {
  const {t} = useTranslation(['onboarding', 'focus']);
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  return (
    <FocusChooser
      header={<StepHeader step="focus" title={t('focus:choose.title')} />}
      subtitle={t('focus:choose.subtitle')}
      onChoose={focus => navigation.navigate('FirstPlan', {focusId: focus})}>
      {!isSignedIn && (
        <Card padding="rows">
          <Row
            icon={CloudUpload}
            title={t('signIn.title')}
            subtitle={t('signIn.body')}
            onPress={() => navigation.navigate('OnboardingSignIn')}
          />
        </Card>
      )}
    </FocusChooser>
  );
}
