import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Field} from '../../../components/forms/Field';
import {Segmented} from '../../../components/Segmented';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../contexts/CoreContext';
import {weekdaysFrom} from '../../../lib/calendar/dates';
import {hasValidDayCount} from '../../../lib/plan/planProposal';
import {toggleWeekday} from '../../../lib/plan/trainingDays';
import {SESSIONS_PER_WEEK, type TrainingDays} from '../../../models/plan';
import type {Weekday} from '../../../models/time';

interface Props {
  days: TrainingDays;
  firstWeekday: Weekday;
  hasLongSession: boolean;
  onChange(days: TrainingDays): void;
}

export function TrainingDaysFields({
  days,
  firstWeekday,
  hasLongSession,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('plan');
  const format = useFormat();
  const isValid = hasValidDayCount(days);
  return (
    <>
      <Field
        label={t('days.title')}
        error={isValid ? undefined : t('days.invalidCount', SESSIONS_PER_WEEK)}>
        <View
          role="group"
          aria-label={t('days.title')}
          className="-mx-1.5 flex-row">
          {weekdaysFrom(firstWeekday).map(weekday => {
            const isChosen = days.weekdays.includes(weekday);
            return (
              <Touchable
                key={weekday}
                role="checkbox"
                aria-checked={isChosen}
                aria-label={format.weekday(weekday, 'long')}
                onPress={() =>
                  onChange(toggleWeekday(days, weekday, firstWeekday))
                }
                className="min-h-11 flex-1 items-center justify-center">
                <View
                  className={`h-9 w-9 items-center justify-center rounded-full ${isChosen ? 'bg-accent' : 'bg-inset'}`}>
                  <Text
                    variant="label"
                    maxFontSizeMultiplier={1.4}
                    color={isChosen ? 'onAccent' : 'ink'}>
                    {format.weekday(weekday, 'letter')}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
      </Field>
      {hasLongSession && isValid && (
        <Field label={t('days.longDay')}>
          <Segmented
            label={t('days.longDay')}
            value={days.longWeekday}
            segments={days.weekdays.map(weekday => ({
              value: weekday,
              label: format.weekday(weekday),
              name: format.weekday(weekday, 'long'),
            }))}
            onChange={longWeekday => onChange({...days, longWeekday})}
          />
        </Field>
      )}
    </>
  );
}
