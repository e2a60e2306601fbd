import {
  MAX_HEART_RATE_RANGE,
  type PersonalDetails,
} from '../../models/aboutYou';
import type {Formatter} from '../format/formatter';
import {parseBodyMeasurement} from '../goals/goalFit';
import {parseAmount, type Parsed} from '../input/parseAmount';

const TYPED_FIELDS = ['heightCm', 'maxHeartRate'] as const;
type TypedField = (typeof TYPED_FIELDS)[number];

/** Only the fields that the user touched. The others keep following the health store. */
export type AboutYouEdits = Pick<PersonalDetails, 'birthDate' | 'sex'> &
  Partial<Record<TypedField, string>>;

function parseField(
  field: TypedField,
  text: string,
  format: Formatter,
): Parsed<number | undefined> {
  if (text.trim() === '') {
    return {ok: true, value: undefined};
  }
  return field === 'heightCm'
    ? parseBodyMeasurement(text, 'height', format)
    : parseAmount(text, 'heartRate', MAX_HEART_RATE_RANGE, format);
}

/** An emptied field is cleared. */
export function parseAboutYou(
  {heightCm, maxHeartRate, ...picked}: AboutYouEdits,
  format: Formatter,
): {changes: PersonalDetails; errors: Partial<Record<TypedField, string>>} {
  const texts = {heightCm, maxHeartRate};
  const changes: PersonalDetails = picked;
  const errors: Partial<Record<TypedField, string>> = {};
  for (const field of TYPED_FIELDS) {
    const text = texts[field];
    const parsed =
      text === undefined ? undefined : parseField(field, text, format);
    if (parsed?.ok) {
      changes[field] = parsed.value;
    } else if (parsed) {
      errors[field] = parsed.error;
    }
  }
  return {changes, errors};
}
