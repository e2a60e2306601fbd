import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, type TextInput} from 'react-native';
import {MomentField} from '../../../components/forms/MomentField';
import {AmountField} from '../../../components/forms/TextField';
import {Grid} from '../../../components/Grid';
import {useEntryForm} from '../../../hooks/useEntryForm';
import {metricName} from '../../../lib/health/names';
import {getEntryKindName} from '../../../lib/log/entryKinds';
import {
  PRESSURE_FORM,
  splitPressure,
} from '../../../lib/log/forms/pressureForm';
import {FormFrame, type FormProps} from './FormFrame';

/** Each platform's numeric keyboard that has a slash. */
const PAIR_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

export function PressureForm(props: FormProps): ReactElement {
  const {t} = useTranslation('log');
  const form = useEntryForm(PRESSURE_FORM, props);
  const {draft, errors, update} = form;
  const diastolicInput = useRef<TextInput>(null);

  function changeSystolic(text: string): void {
    const pair = splitPressure(text);
    update(pair ?? {systolic: text});
    if (pair) {
      diastolicInput.current?.focus();
    }
  }

  return (
    <FormFrame {...props} title={getEntryKindName('pressure')} form={form}>
      <Grid maxColumnCount={2} minCellDigits={14}>
        <AmountField
          measure="pressure"
          label={metricName('systolic')}
          hint={t('field.upperNumber')}
          keyboardType={PAIR_KEYBOARD}
          returnKeyType="next"
          submitBehavior="submit"
          autoFocus={!props.original}
          value={draft.systolic}
          error={errors.systolic}
          onChangeText={changeSystolic}
          onSubmitEditing={() => diastolicInput.current?.focus()}
        />
        <AmountField
          ref={diastolicInput}
          measure="pressure"
          label={metricName('diastolic')}
          hint={t('field.lowerNumber')}
          keyboardType={PAIR_KEYBOARD}
          selectTextOnFocus={false}
          value={draft.diastolic}
          error={errors.diastolic}
          onChangeText={diastolic => update({diastolic})}
          onSubmitEditing={() => form.submit()}
        />
      </Grid>
      <MomentField
        value={draft.time}
        error={errors.time}
        onChange={time => update({time})}
      />
    </FormFrame>
  );
}
