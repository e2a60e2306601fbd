import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FormSheet} from '../../../components/FormSheet';
import {HelpCard, HelpText} from '../../../components/Help';
import {Screen} from '../../../components/Screen';
import {UnsavedGuard} from '../../../components/UnsavedGuard';
import type {
  EntryFormControls,
  EntryFormOptions,
} from '../../../hooks/useEntryForm';

export interface FormProps extends EntryFormOptions {
  /** A sheet over the current screen, or the content of a route. */
  presentation: 'sheet' | 'screen';
}

interface Props extends FormProps {
  title: string;
  form: EntryFormControls;
  /** Header buttons; shown only on a screen. */
  actions?: ReactNode;
  children: ReactNode;
}

function Footer({form}: Pick<Props, 'form'>): ReactElement {
  const {t} = useTranslation(['common', 'log']);
  if (form.help) {
    return <Button label={t('log:help.dismiss')} onPress={form.help.dismiss} />;
  }
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {form.remove && (
        <Button
          look="danger"
          icon={Trash}
          label={t('action.delete')}
          className="grow"
          onPress={form.remove}
        />
      )}
      <Button
        label={t('action.save')}
        busy={form.isBusy}
        className="grow-[3]"
        onPress={form.submit}
      />
    </View>
  );
}

/** The help message replaces the fields, because iOS cannot dismiss one modal while presenting another. */
function SheetFrame({title, form, onClose, children}: Props): ReactElement {
  const {t} = useTranslation('log');
  return (
    <FormSheet
      title={form.help ? t('help.saved') : title}
      isDirty={form.isDirty}
      onClose={form.help?.dismiss ?? onClose}
      footer={<Footer form={form} />}>
      {form.help ? <HelpText topic={form.help.topic} /> : children}
    </FormSheet>
  );
}

function ScreenFrame({title, form, actions, children}: Props): ReactElement {
  const {t} = useTranslation('log');
  return (
    <Screen
      title={form.help ? t('help.saved') : title}
      actions={actions}
      footer={<Footer form={form} />}>
      {form.help ? (
        <HelpCard topic={form.help.topic} />
      ) : (
        <Card>
          <View className="gap-4">{children}</View>
        </Card>
      )}
      <UnsavedGuard when={form.isDirty} />
    </Screen>
  );
}

/** The title, Save and Delete buttons, discard question and get-help message of every entry form. */
export function FormFrame(props: Props): ReactElement {
  return props.presentation === 'sheet' ? (
    <SheetFrame {...props} />
  ) : (
    <ScreenFrame {...props} />
  );
}
