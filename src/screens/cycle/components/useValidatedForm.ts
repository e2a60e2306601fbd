import {useState} from 'react';
import type {FormResult} from '../../../lib/cycle/formResult';

export interface ValidatedForm<Draft, Value, Field extends string> {
  draft: Draft;
  /** The draft's value while it is valid. */
  value?: Value;
  /** Empty until the first submit; after that it follows the draft. */
  errors: Partial<Record<Field, string>>;
  isDirty: boolean;
  updateDraft(changes: Partial<Draft>): void;
  resetDraft(draft: Draft): void;
  submitDraft(onValid: (value: Value) => void): void;
}

export function useValidatedForm<Draft, Value, Field extends string>(
  initial: Draft,
  validateDraft: (draft: Draft) => FormResult<Value, Field>,
): ValidatedForm<Draft, Value, Field> {
  const [state, setState] = useState({
    draft: initial,
    isDirty: false,
    isSubmitted: false,
  });
  const {value, errors = {}} = validateDraft(state.draft);
  return {
    draft: state.draft,
    value,
    errors: state.isSubmitted ? errors : {},
    isDirty: state.isDirty,
    updateDraft: changes =>
      setState(previous => ({
        ...previous,
        draft: {...previous.draft, ...changes},
        isDirty: true,
      })),
    resetDraft: draft => setState({draft, isDirty: false, isSubmitted: false}),
    submitDraft(onValid) {
      setState(previous => ({...previous, isSubmitted: value === undefined}));
      if (value !== undefined) {
        onValid(value);
      }
    },
  };
}
