import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useRemoveInterval} from '../../../hooks/cycle';
import {useUndoToast} from '../../../hooks/useUndoToast';
import type {StageInterval} from '../../../models/lifeStage';

interface Props extends Partial<
  Pick<ComponentProps<typeof Button>, 'label' | 'look'>
> {
  interval: StageInterval;
  onRemoved(): void;
}

export function RemoveIntervalButton({
  interval,
  onRemoved,
  label,
  look = 'danger',
}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  const remove = useRemoveInterval();
  const showUndoToast = useUndoToast();
  return (
    <Button
      compact
      look={look}
      label={label ?? t('interval.remove')}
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
