import {base64} from '@scure/base';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {ExportActions} from '../../../components/documents/ExportActions';
import {RequestFailure} from '../../../components/RequestFailure';
import {Sheet} from '../../../components/Sheet';
import {Spinner} from '../../../components/Spinner';
import {showToast} from '../../../contexts/toast';
import {
  useDeleteKeptImage,
  useKeptPng,
  useShareKeptImage,
} from '../../../hooks/keptImages';
import type {KeptImage} from '../../../models/keptImage';
import {DeleteSheet} from './DeleteSheet';

function Preview({
  png,
  title,
}: {
  png?: Uint8Array;
  title: string;
}): ReactElement {
  const source = useMemo(
    () => png && {uri: `data:image/png;base64,${base64.encode(png)}`},
    [png],
  );
  return (
    <View className="h-64 justify-center overflow-hidden rounded-lg bg-inset">
      {source ? (
        <Image
          accessible
          aria-label={title}
          source={source}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Spinner />
      )}
    </View>
  );
}

interface Props {
  image: KeptImage;
  onClose(): void;
}

export function KeptImageSheet({
  image: {id, title},
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const {data: png, error, refetch} = useKeptPng(id);
  const share = useShareKeptImage();
  const deletion = useDeleteKeptImage();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteImage(): void {
    deletion.mutate(id, {
      onSuccess() {
        showToast({text: t('images.deleted')});
        onClose();
      },
    });
  }

  if (isConfirming) {
    return (
      <DeleteSheet
        title={t('images.deleteQuestion')}
        body={t('images.deleteBody')}
        confirmLabel={t('delete.confirm')}
        request={deletion}
        onConfirm={deleteImage}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ExportActions
            control={share}
            input={png && {kind: 'image', title, png}}
          />
          <Button
            look="danger"
            label={t('common:action.delete')}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }>
      {error && !png ? (
        <RequestFailure error={error} onRetry={() => void refetch()} />
      ) : (
        <Preview png={png} title={title} />
      )}
    </Sheet>
  );
}
