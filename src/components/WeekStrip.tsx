import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat, useToday} from '../contexts/CoreContext';
import {dayOfMonth, weekdayOf} from '../lib/calendar/dates';
import {datesIn} from '../lib/calendar/ranges';
import type {LocalDate} from '../models/time';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  selected: LocalDate;
  onSelect(date: LocalDate): void;
  /** Earlier days show a lock. They remain pressable, and `onSelect` decides where they lead. */
  lockedBefore?: LocalDate;
  /** A day with a note shows a dot, and the note is appended to its accessible name. */
  getNote?(date: LocalDate): string | undefined;
}

interface DayButtonProps extends Props {
  date: LocalDate;
}

/** One selectable day of a week strip or month grid. Future days are disabled. */
export function DayButton({
  date,
  selected,
  onSelect,
  lockedBefore,
  getNote,
}: DayButtonProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isSelected = date === selected;
  const isLocked = lockedBefore !== undefined && date < lockedBefore;
  const note = getNote?.(date);
  const name = [format.date(date, 'spoken'), note].filter(Boolean).join(', ');
  const background = date === today ? 'bg-tint' : 'bg-inset';
  const foreground = date === today ? 'accent' : 'ink';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? t('locked', {name}) : name}
      disabled={date > today}
      onPress={() => onSelect(date)}
      className="min-h-11 w-full items-center justify-center">
      <View
        className={`h-[38px] w-[38px] items-center justify-center rounded-full ${isSelected ? 'bg-accent' : background}`}>
        <Text
          variant="label"
          maxFontSizeMultiplier={1.4}
          color={isSelected ? 'onAccent' : foreground}>
          {dayOfMonth(date)}
        </Text>
        {note !== undefined && (
          <View
            className={`absolute bottom-1 h-1 w-1 rounded-full ${isSelected ? 'bg-onAccent' : 'bg-accent'}`}
          />
        )}
        {isLocked && (
          <View className="absolute -right-0.5 -top-0.5 rounded-full bg-card p-0.5">
            <Icon icon={Lock} color="muted" size={10} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

/** The seven days of the week that contains `selected`. */
export function WeekStrip(props: Props): ReactElement {
  const format = useFormat();
  const week = format.calendar.periodOf(props.selected, 'week');
  return (
    <View
      role="radiogroup"
      aria-label={format.range(week)}
      className="-mx-2 flex-row">
      {datesIn(week).map(date => (
        <View key={date} className="flex-1 items-center">
          <Text aria-hidden variant="caption" maxFontSizeMultiplier={1.4}>
            {format.weekday(weekdayOf(date), 'letter')}
          </Text>
          <DayButton {...props} date={date} />
        </View>
      ))}
    </View>
  );
}
