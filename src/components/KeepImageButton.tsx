import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useKeepImage, type KeepRequest} from '../hooks/keptImages';
import {getApiFailure} from '../lib/account/apiError';
import {Button} from './Button';
import {Badge} from './Chip';
import {RequestFailure} from './RequestFailure';

/** Uploads a chart or goal image to the account. Without a session it opens sign-in. */
export function KeepImageButton(request: KeepRequest): ReactElement {
  const {t} = useTranslation('account');
  const keep = useKeepImage();
  const keepImage = (): void => keep.mutate(request);

  if (keep.isSuccess && keep.variables.image.svg === request.image.svg) {
    return (
      <View aria-live="polite" className="min-h-11 items-center justify-center">
        <Badge icon={Check} color="good" label={t('images.kept')} />
      </View>
    );
  }
  if (keep.error && getApiFailure(keep.error) !== 'unauthorized') {
    return <RequestFailure error={keep.error} onRetry={keepImage} />;
  }
  return (
    <Button
      compact
      look="tinted"
      icon={CloudUpload}
      label={t('images.keep')}
      busy={keep.isPending}
      onPress={keepImage}
    />
  );
}
