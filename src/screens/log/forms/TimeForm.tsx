import type {ReactElement} from 'react';
import {MomentField} from '../../../components/forms/MomentField';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {useEntryForm} from '../../../hooks/useEntryForm';
import {describeEntry, joinDetails} from '../../../lib/log/describeEntry';
import {defineTimeForm} from '../../../lib/log/forms/timeForm';
import type {Entry} from '../../../models/sample';
import {FormFrame, type FormProps} from './FormFrame';

/** Backdates or deletes an entry that has no form of its own, such as a set of nutrients. */
export function TimeForm(props: FormProps & {original: Entry}): ReactElement {
  const form = useEntryForm(defineTimeForm(props.original), props);
  const {title, details} = describeEntry(props.original, useFormat());
  return (
    <FormFrame {...props} title={title} form={form}>
      <Text variant="figure">{joinDetails(details)}</Text>
      <MomentField
        value={form.draft.time}
        error={form.errors.time}
        onChange={time => form.update({time})}
      />
    </FormFrame>
  );
}
