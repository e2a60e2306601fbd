import {useNavigation} from '@react-navigation/native';
import MailOpen from 'lucide-react-native/icons/mail-open';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {RequestFailure} from '../../../components/RequestFailure';
import {Screen} from '../../../components/Screen';
import {showToast} from '../../../contexts/toast';
import {useRequestCode, useSignIn} from '../../../hooks/account';
import {getApiFailure} from '../../../lib/account/apiError';
import {CODE_LENGTH, CODE_LIFETIME_MIN} from '../../../models/account';
import {CodeField} from './CodeField';

interface Props {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({email, onChangeEmail}: Props): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const signIn = useSignIn();
  const resend = useRequestCode();
  const [code, setCode] = useState('');
  const [lengthError, setLengthError] = useState<string>();
  const isCodeRefused = getApiFailure(signIn.error) === 'unauthorized';

  function submitCode(digits: string): void {
    if (digits.length < CODE_LENGTH) {
      setLengthError(t('signIn.incompleteCode'));
      return;
    }
    signIn.mutate(
      {email, code: digits},
      {onSuccess: () => navigation.isFocused() && navigation.goBack()},
    );
  }

  function changeCode(digits: string): void {
    if (signIn.isPending || digits === code) {
      return;
    }
    setCode(digits);
    setLengthError(undefined);
    signIn.reset();
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    }
  }

  function resendCode(): void {
    changeCode('');
    resend.mutate(email, {
      onSuccess: () => showToast({text: t('signIn.resent')}),
    });
  }

  return (
    <Screen
      title={t('signIn.title')}
      footer={
        <Button
          label={t('signIn.title')}
          busy={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      }>
      <Notice
        icon={MailOpen}
        title={t('signIn.codeHeading')}
        body={t('signIn.codeBody', {email})}>
        <CodeField
          label={t('signIn.code')}
          hint={t('signIn.codeHint', {minutes: CODE_LIFETIME_MIN})}
          error={isCodeRefused ? t('signIn.invalidCode') : lengthError}
          value={code}
          onChange={changeCode}
        />
        {!isCodeRefused && (
          <RequestFailure
            error={signIn.error}
            onRetry={() => submitCode(code)}
          />
        )}
        <RequestFailure error={resend.error} onRetry={resendCode} />
      </Notice>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          compact
          look="card"
          className="max-w-full grow"
          label={t('signIn.resend')}
          busy={resend.isPending}
          onPress={resendCode}
        />
        <Button
          compact
          look="card"
          className="max-w-full grow"
          label={t('signIn.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </Screen>
  );
}
