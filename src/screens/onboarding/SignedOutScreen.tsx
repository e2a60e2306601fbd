import {useNavigation} from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Row} from '../../components/Row';
import {useIsSignedIn} from '../../hooks/account';
import {FocusChooser} from '../focus/components/FocusChooser';

/** Follows a sign-out or an account deletion, either of which removes the focus plan. */
export function SignedOutScreen(): ReactElement {
  const {t} = useTranslation(['account', 'focus']);
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  return (
    <FocusChooser
      title={t('focus:choose.title')}
      header={
        !isSignedIn && (
          <Card padding="rows">
            <Row
              icon={UserRound}
              title={t('signOut.doneTitle')}
              subtitle={t('signOut.doneBody')}
              onPress={() => navigation.navigate('OnboardingSignIn')}
            />
          </Card>
        )
      }
      subtitle={t(isSignedIn ? 'focus:choose.subtitle' : 'signOut.chooseFocus')}
      onChoose={focus => navigation.navigate('FirstPlan', {focusId: focus})}
    />
  );
}
