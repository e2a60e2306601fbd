import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRemoveInterval} from '../../../hooks/cycle';
import type {StageInterval} from '../../../models/lifeStage';
import {DeleteRecordButton, type DeleteButtonProps} from './DeleteRecordButton';

interface Props extends DeleteButtonProps {
  interval: StageInterval;
}

export function RemoveIntervalButton({
  interval,
  ...button
}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  const remove = useRemoveInterval();
  return (
    <DeleteRecordButton
      label={t('interval.remove')}
      action={remove}
      input={interval}
      toastText={t('interval.removed')}
      {...button}
    />
  );
}
