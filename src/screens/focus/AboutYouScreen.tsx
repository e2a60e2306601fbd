import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Field} from '../../components/forms/Field';
import {AmountField} from '../../components/forms/TextField';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {Segmented} from '../../components/Segmented';
import {Text} from '../../components/Text';
import {UnsavedGuard, useLeave} from '../../components/UnsavedGuard';
import {useFormat, useToday} from '../../contexts/CoreContext';
import {showToast} from '../../contexts/toast';
import {useAboutYou, useCorrectBodyDetails} from '../../hooks/focus';
import {fullYearsBetween} from '../../lib/calendar/dates';
import {parseAboutYou, type AboutYouEdits} from '../../lib/focus/aboutYouForm';
import {amountAsTyped} from '../../lib/input/parseAmount';
import {getMaxHeartRate} from '../../lib/workouts/zones';
import {SEXES} from '../../models/aboutYou';
import type {Measure} from '../../models/measure';
import {BirthDateField} from '../goals/components/BirthDateField';
import {HeightField} from '../goals/components/HeightField';

export function AboutYouScreen(): ReactElement {
  const {t} = useTranslation(['focus', 'common']);
  const format = useFormat();
  const today = useToday();
  const leave = useLeave();
  const load = useAboutYou();
  const save = useCorrectBodyDetails();
  const [edits, setEdits] = useState<AboutYouEdits>({});
  const [showsErrors, setShowsErrors] = useState(false);

  const editFields = (fields: AboutYouEdits): void =>
    setEdits({...edits, ...fields});
  const formatStored = (measure: Measure, value?: number): string =>
    value === undefined ? '' : amountAsTyped(measure, value, format);
  const {changes, errors} = parseAboutYou(edits, format);
  const shownErrors = showsErrors ? errors : {};
  const birthDate = edits.birthDate ?? load.data?.birthDate;
  const estimate = getMaxHeartRate(
    undefined,
    birthDate ? fullYearsBetween(birthDate, today) : undefined,
  );

  function closeForm({hasRetiredGoal}: {hasRetiredGoal: boolean}): void {
    showToast({text: t(hasRetiredGoal ? 'about.goalRetired' : 'about.saved')});
    leave();
  }

  function submitDetails(): void {
    setShowsErrors(true);
    if (Object.keys(errors).length === 0) {
      save.mutate(changes, {onSuccess: closeForm});
    }
  }

  return (
    <Screen
      title={t('options.about')}
      footer={
        <Button
          label={t('common:action.save')}
          busy={save.isPending}
          onPress={submitDetails}
        />
      }>
      <UnsavedGuard when={Object.keys(edits).length > 0} />
      <Text className="px-2 pb-1">{t('about.intro')}</Text>
      <Loaded load={load} skeleton={[400]}>
        {stored => (
          <Card>
            <BirthDateField
              value={birthDate}
              onChange={date => editFields({birthDate: date})}
            />
            <Field label={t('about.sex')} hint={t('about.sexHint')}>
              <Segmented
                label={t('about.sex')}
                segments={SEXES.map(value => ({
                  value,
                  label: t(`about.sexes.${value}`),
                }))}
                value={edits.sex ?? stored.sex}
                onChange={sex => editFields({sex})}
              />
            </Field>
            <HeightField
              value={edits.heightCm ?? formatStored('height', stored.heightCm)}
              onChangeText={heightCm => editFields({heightCm})}
              error={shownErrors.heightCm}
            />
            <AmountField
              measure="heartRate"
              label={t('about.maxHeartRate')}
              hint={t(
                estimate ? 'about.estimateHint' : 'about.noEstimateHint',
                {bpm: estimate?.bpm},
              )}
              value={
                edits.maxHeartRate ??
                formatStored('heartRate', stored.maxHeartRate)
              }
              onChangeText={maxHeartRate => editFields({maxHeartRate})}
              error={shownErrors.maxHeartRate}
            />
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
