import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {AmountField} from '../../../components/forms/TextField';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {useSaveBodyDetails} from '../../../hooks/focus';
import {
  describeMissingDetails,
  parseBodyMeasurement,
} from '../../../lib/goals/goalFit';
import type {BodyProfile} from '../../../lib/goals/weightTarget';
import type {Parsed} from '../../../lib/input/parseAmount';
import type {LocalDate} from '../../../models/time';
import {BirthDateField} from './BirthDateField';
import {HeightField} from './HeightField';

/** Asks, in place, for whichever of weight, height and age a weight goal still lacks. */
export function BodyDetailsForm({
  body,
}: {
  body: Partial<BodyProfile>;
}): ReactElement {
  const {t} = useTranslation('goals');
  const format = useFormat();
  const save = useSaveBodyDetails();
  const [weightText, setWeightText] = useState('');
  const [heightText, setHeightText] = useState('');
  const [birthDate, setBirthDate] = useState<LocalDate>();
  const [showsErrors, setShowsErrors] = useState(false);

  const weight =
    body.trendKg === undefined
      ? parseBodyMeasurement(weightText, 'weight', format)
      : undefined;
  const height =
    body.heightCm === undefined
      ? parseBodyMeasurement(heightText, 'height', format)
      : undefined;
  const needsBirthDate = body.ageYears === undefined;
  const getError = (parsed: Parsed<number>): string | undefined =>
    showsErrors && !parsed.ok ? parsed.error : undefined;

  function submitDetails(): void {
    setShowsErrors(true);
    if (
      weight?.ok === false ||
      height?.ok === false ||
      (needsBirthDate && !birthDate)
    ) {
      return;
    }
    save.mutate({
      weightKg: weight?.value,
      ...(height && {heightCm: height.value}),
      ...(birthDate && {birthDate}),
    });
  }

  return (
    <>
      <Text variant="small">{describeMissingDetails(body, format)}</Text>
      {weight && (
        <AmountField
          measure="mass"
          label={t('weight.current')}
          value={weightText}
          onChangeText={setWeightText}
          error={getError(weight)}
        />
      )}
      {height && (
        <HeightField
          value={heightText}
          onChangeText={setHeightText}
          error={getError(height)}
        />
      )}
      {needsBirthDate && (
        <BirthDateField
          value={birthDate}
          onChange={setBirthDate}
          error={
            showsErrors && !birthDate ? t('weight.birthDateMissing') : undefined
          }
        />
      )}
      <Button
        compact
        look="tinted"
        label={t('weight.submit')}
        busy={save.isPending}
        onPress={submitDetails}
      />
    </>
  );
}
