import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {SwitchRow} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useChat, useClearChat, useSetConsent} from '../../../hooks/assistant';

export function OptionsSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation(['assistant', 'common', 'premium']);
  const chat = useChat().data;
  const setConsent = useSetConsent();
  const clearChat = useClearChat();
  const [isConfirming, setIsConfirming] = useState(false);
  if (isConfirming) {
    return (
      <Sheet title={t('options.clearTitle')} onClose={onClose}>
        <Text color="muted">{t('options.clearBody')}</Text>
        <Button
          look="danger"
          label={t('options.clear')}
          busy={clearChat.isPending}
          onPress={() => clearChat.mutate(undefined, {onSuccess: onClose})}
        />
        <Button
          look="tinted"
          label={t('common:action.cancel')}
          onPress={() => setIsConfirming(false)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('options.title')} onClose={onClose}>
      {chat?.accountId ? (
        <SwitchRow
          title={t('options.consent')}
          subtitle={t('options.consentBody')}
          value={chat.hasConsent}
          onChange={setConsent.mutate}
        />
      ) : null}
      <Text variant="small">{t('premium:credits.rule')}</Text>
      <Button
        look="tinted"
        icon={Trash}
        label={t('options.clear')}
        disabled={!chat?.messages.length}
        onPress={() => setIsConfirming(true)}
      />
    </Sheet>
  );
}
