import Watch from 'lucide-react-native/icons/watch';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {showToast} from '../../../contexts/toast';
import type {SendResult, WatchRefusal} from '../../../data/plan/watch';
import {useOpenHealthSettings} from '../../../hooks/health';
import {useStorePlatform} from '../../../hooks/onboarding';
import {useSendToWatch} from '../../../hooks/plan';

interface RefusalProps {
  refusal: WatchRefusal;
  onClose(): void;
}

function RefusalSheet({refusal, onClose}: RefusalProps): ReactElement {
  const {t} = useTranslation(['plan', 'common']);
  const platform = useStorePlatform();
  const openSettings = useOpenHealthSettings();
  // iOS has no link to the Watch app's Workout settings.
  const footer =
    platform === 'android' && refusal === 'denied' ? (
      <Button
        label={t('watch.openSettings')}
        onPress={() => openSettings.mutate(undefined, {onSuccess: onClose})}
      />
    ) : (
      <Button look="tinted" label={t('common:action.done')} onPress={onClose} />
    );
  return (
    <Sheet
      title={t(`watch.${refusal}.${platform}.title`)}
      footer={footer}
      onClose={onClose}>
      <Text color="muted">{t(`watch.${refusal}.${platform}.body`)}</Text>
    </Sheet>
  );
}

export function SendToWatchButton(): ReactElement {
  const {t} = useTranslation('plan');
  const platform = useStorePlatform();
  const send = useSendToWatch();
  const [refusal, setRefusal] = useState<WatchRefusal>();

  function handleResult(result: SendResult): void {
    if (result.status !== 'sent') {
      setRefusal(result.status);
      return;
    }
    const count = result.sessionCount;
    showToast({
      text: count > 0 ? t(`watch.sent.${platform}`, {count}) : t('watch.empty'),
    });
  }

  return (
    <>
      <Button
        icon={Watch}
        label={t('watch.send')}
        busy={send.isPending}
        onPress={() => send.mutate(undefined, {onSuccess: handleResult})}
      />
      {refusal && (
        <RefusalSheet refusal={refusal} onClose={() => setRefusal(undefined)} />
      )}
    </>
  );
}
