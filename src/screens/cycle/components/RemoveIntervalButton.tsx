import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useRemoveInterval, useUndoToast} from '../../../hooks/cycle';
import type {StageInterval} from '../../../models/lifeStage';

interface Props {
  interval: StageInterval;
  onRemoved(): void;
}

export function RemoveIntervalButton({
  interval,
  onRemoved,
}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  const remove = useRemoveInterval();
  const showUndoToast = useUndoToast();
  return (
    <Button
      compact
      look="danger"
      label={t('interval.remove')}
      busy={remove.isPending}
      onPress={() =>
        remove.mutate(interval, {
          onSuccess(undo) {
            onRemoved();
            showUndoToast(t('interval.removed'), undo);
          },
        })
      }
    />
  );
}
