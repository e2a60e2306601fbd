import {useNavigation} from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';

export function SignedOutNotice(): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Notice
      icon={UserRound}
      title={t('signedOut.title')}
      body={t('signedOut.body')}
      action={{
        label: t('signIn.title'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
