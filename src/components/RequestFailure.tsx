import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {describeFailure, getApiFailure} from '../lib/account/apiError';
import {AlertRegion} from './Announcements';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

interface Props {
  /** Nothing is rendered for `null`. */
  error: Error | null;
  onRetry(): void;
}

/** Why a server request failed, with Retry. Place it inside a card or sheet. */
export function RequestFailure({error, onRetry}: Props): ReactElement | null {
  const {t} = useTranslation();
  if (!error) {
    return null;
  }
  const {title, body} = describeFailure(error);
  const icon = getApiFailure(error) === 'offline' ? WifiOff : CloudAlert;
  return (
    <View className="gap-2.5 rounded-lg bg-inset p-3">
      <AlertRegion
        announcement={`${title}. ${body}`}
        className="flex-row items-center gap-3">
        <Icon icon={icon} color="caution" />
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          <Text variant="small">{body}</Text>
        </View>
      </AlertRegion>
      <Button compact look="card" label={t('action.retry')} onPress={onRetry} />
    </View>
  );
}
