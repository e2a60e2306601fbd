import {useNavigation, useRoute} from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {TextField} from '../../../components/forms/TextField';
import {Notice} from '../../../components/Notice';
import {RequestFailure} from '../../../components/RequestFailure';
import {Row} from '../../../components/Row';
import {Screen} from '../../../components/Screen';
import {useRequestCode} from '../../../hooks/account';
import {emailSchema} from '../../../models/account';

interface Props {
  email: string;
  isSessionExpired: boolean;
  onChangeEmail(email: string): void;
  /** Called with the normalised address. */
  onCodeSent(email: string): void;
}

export function EmailStep({
  email,
  isSessionExpired,
  onChangeEmail,
  onCodeSent,
}: Props): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const privacyRouteName =
    useRoute().name === 'SignIn' ? 'Privacy' : 'OnboardingPrivacy';
  const request = useRequestCode();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const validEmail = emailSchema.safeParse(email).data;

  function sendCode(): void {
    setWasSubmitted(true);
    if (validEmail && !request.isPending) {
      request.mutate(validEmail, {onSuccess: () => onCodeSent(validEmail)});
    }
  }

  return (
    <Screen
      title={t('signIn.title')}
      footer={
        <Button
          label={t('signIn.sendCode')}
          busy={request.isPending}
          onPress={sendCode}
        />
      }>
      <Notice
        icon={KeyRound}
        title={t(isSessionExpired ? 'signIn.expiredHeading' : 'signIn.heading')}
        body={t(isSessionExpired ? 'signIn.expiredBody' : 'signIn.body')}>
        <TextField
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          hint={isSessionExpired ? undefined : t('signIn.emailHint')}
          error={
            wasSubmitted && !validEmail ? t('signIn.invalidEmail') : undefined
          }
          value={email}
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onChangeText={onChangeEmail}
          onSubmitEditing={sendCode}
        />
        <RequestFailure error={request.error} onRetry={sendCode} />
      </Notice>
      <Card padding="rows">
        <Row
          icon={ShieldCheck}
          color="good"
          title={t('signIn.privacyTitle')}
          subtitle={t('signIn.privacyBody')}
          onPress={() => navigation.navigate(privacyRouteName)}
        />
      </Card>
    </Screen>
  );
}
