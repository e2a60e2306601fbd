import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FormSheet} from '../../../components/FormSheet';
import type {ValidatedForm} from './useValidatedForm';

interface Props<Value> {
  title: string;
  form: Pick<ValidatedForm<unknown, Value, string>, 'isDirty' | 'submitDraft'>;
  saveLabel?: string;
  isSaving: boolean;
  /** Shown under the save button. */
  secondaryButton?: ReactNode;
  /** Called only with a valid draft's value. */
  onSave(value: Value): void;
  onClose(): void;
  children: ReactNode;
}

/** A `FormSheet` whose save button submits a `useValidatedForm` form. */
export function RecordSheet<Value>({
  form,
  saveLabel,
  isSaving,
  secondaryButton,
  onSave,
  ...sheet
}: Props<Value>): ReactElement {
  const {t} = useTranslation();
  const footer = (
    <>
      <Button
        label={saveLabel ?? t('action.save')}
        busy={isSaving}
        onPress={() => form.submitDraft(onSave)}
      />
      {secondaryButton}
    </>
  );
  return <FormSheet {...sheet} isDirty={form.isDirty} footer={footer} />;
}
