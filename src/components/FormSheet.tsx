import {useState, type ComponentProps, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface Props extends ComponentProps<typeof Sheet> {
  isDirty: boolean;
}

/**
 * A `Sheet` that asks before it closes while `isDirty` is true. The question
 * replaces `children` within the same modal, so the caller must hold the form's state.
 */
export function FormSheet({isDirty, onClose, ...sheet}: Props): ReactElement {
  const {t} = useTranslation();
  const [isConfirming, setConfirming] = useState(false);
  if (!isConfirming) {
    return (
      <Sheet
        {...sheet}
        onClose={isDirty ? () => setConfirming(true) : onClose}
      />
    );
  }
  const resumeEditing = (): void => setConfirming(false);
  const footer = (
    <>
      <Button look="danger" label={t('unsaved.discard')} onPress={onClose} />
      <Button
        look="tinted"
        label={t('action.cancel')}
        onPress={resumeEditing}
      />
    </>
  );
  return (
    <Sheet title={t('unsaved.title')} onClose={resumeEditing} footer={footer}>
      <Text color="muted">{t('unsaved.body')}</Text>
    </Sheet>
  );
}
