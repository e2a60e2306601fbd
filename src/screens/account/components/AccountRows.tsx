import {useNavigation} from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useAccount} from '../../../hooks/account';
import {usePremium} from '../../../hooks/premium';

/** The account's card in Settings. */
export function AccountRows(): ReactElement {
  const {t} = useTranslation(['account', 'premium']);
  const navigation = useNavigation();
  const account = useAccount().data;
  const tier = usePremium() ? 'premium' : 'free';
  const signInPrompt = t(account ? 'row.expired' : 'row.signedOut');
  return (
    <Card padding="rows">
      <Row
        icon={UserRound}
        title={t('title')}
        subtitle={account?.sessionId ? account.profile.email : signInPrompt}
        onPress={() => navigation.navigate(account ? 'Account' : 'SignIn')}
      />
      <Row
        icon={Sparkles}
        title={t('premium:subscription.title')}
        subtitle={t(`premium:subscription.${tier}`)}
        onPress={() => navigation.navigate('Subscription')}
      />
      {account && (
        <Row
          icon={Images}
          title={t('images.title')}
          subtitle={t('row.keptImages')}
          onPress={() => navigation.navigate('KeptImages')}
        />
      )}
      <Row
        icon={ShieldCheck}
        title={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Card>
  );
}
