import {useState, type ReactElement} from 'react';
import {useAccount} from '../../hooks/account';
import {CodeStep} from './components/CodeStep';
import {EmailStep} from './components/EmailStep';

export function SignInScreen(): ReactElement {
  const account = useAccount().data;
  const [typedEmail, setTypedEmail] = useState<string>();
  const [recipient, setRecipient] = useState<string>();
  return recipient === undefined ? (
    <EmailStep
      email={typedEmail ?? account?.profile.email ?? ''}
      isSessionExpired={account?.sessionId === null}
      onChangeEmail={setTypedEmail}
      onCodeSent={setRecipient}
    />
  ) : (
    <CodeStep email={recipient} onChangeEmail={() => setRecipient(undefined)} />
  );
}
