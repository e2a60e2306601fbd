import {useNavigation} from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {RequestFailure} from '../../../components/RequestFailure';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {showToast} from '../../../contexts/toast';
import type {LinkedAccount} from '../../../data/account/account';
import {usePendingCount, useSync} from '../../../hooks/account';

function SyncButton(): ReactElement {
  const {t} = useTranslation('account');
  const sync = useSync();
  const startSync = (): void =>
    sync.mutate(undefined, {
      onSuccess: () => showToast({text: t('sync.done')}),
    });
  return sync.error ? (
    <RequestFailure error={sync.error} onRetry={startSync} />
  ) : (
    <Button
      compact
      look="tinted"
      icon={RefreshCw}
      label={t('sync.now')}
      busy={sync.isPending}
      onPress={startSync}
    />
  );
}

export function SyncCard({
  account: {profile, sessionId},
}: {
  account: LinkedAccount;
}): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const count = usePendingCount();
  return (
    <Card>
      <View className="items-center gap-1 border-b border-line pb-4 pt-2">
        <View
          aria-hidden
          className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-accent">
          <Text variant="title" color="onAccent" maxFontSizeMultiplier={1}>
            {profile.email.charAt(0).toUpperCase()}
          </Text>
        </View>
        <Text variant="cardTitle" className="max-w-full text-center">
          {profile.email}
        </Text>
        <Text variant="small">
          {t(sessionId ? 'sync.signedIn' : 'sync.expired')}
        </Text>
      </View>
      {count !== undefined && (
        <Row
          icon={count === 0 ? CloudCheck : CloudUpload}
          color={count === 0 ? 'good' : 'caution'}
          title={count === 0 ? t('sync.synced') : t('sync.pending', {count})}
          subtitle={t('sync.scope')}
        />
      )}
      {sessionId ? (
        <SyncButton key={sessionId} />
      ) : (
        <Button
          label={t('signIn.title')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Card>
  );
}
