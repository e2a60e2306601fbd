import {textOf} from '../../i18n';
import {
  MAX_CONDITION_NAME_LENGTH,
  MAX_CONDITION_NOTE_LENGTH,
  type Condition,
} from '../../models/diagnosis';
import type {LocalDate} from '../../models/time';
import {isDefined} from '../collections';
import type {FormResult} from '../cycle/formResult';

const t = textOf('cycle');

function checkLength({length}: string, max: number): string | undefined {
  return length > max ? t('condition.error.tooLong', {max, length}) : undefined;
}

export function validateCondition(
  draft: Condition,
  today: LocalDate,
): FormResult<Condition, 'name' | 'onsetDate' | 'note'> {
  const name = draft.name.replace(/\s+/g, ' ').trim();
  const note = draft.note?.trim() ?? '';
  const errors = {
    name:
      name === ''
        ? t('condition.error.noName')
        : checkLength(name, MAX_CONDITION_NAME_LENGTH),
    onsetDate:
      draft.onsetDate && draft.onsetDate > today
        ? t('interval.error.future')
        : undefined,
    note: checkLength(note, MAX_CONDITION_NOTE_LENGTH),
  };
  return Object.values(errors).some(isDefined)
    ? {errors}
    : {value: {...draft, name, note: note === '' ? undefined : note}};
}
