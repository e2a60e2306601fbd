import {useNavigation} from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {MonthCalendar} from '../../../components/MonthCalendar';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {DayButton, WeekStrip} from '../../../components/WeekStrip';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {usePremium} from '../../../hooks/premium';
import {useTagsByDay} from '../../../hooks/tags';
import {addDays, earlierOf, yearOf} from '../../../lib/calendar/dates';
import {getFreeRange} from '../../../lib/premium/freeRange';
import {tagLabel} from '../../../lib/tags/tags';
import type {CalendarUnit, LocalDate} from '../../../models/time';

interface Props {
  date: LocalDate;
  onChange(date: LocalDate): void;
}

/** Returns a lookup of the tag names of each day in the week or month of `date`. */
function useTagNames(
  date: LocalDate,
  unit: CalendarUnit,
): (day: LocalDate) => string | undefined {
  const {calendar} = useFormat();
  const tags = useTagsByDay(calendar.periodOf(date, unit)).data;
  return day => tags?.get(day)?.map(tagLabel).join(', ');
}

function DayPickerSheet({
  date,
  lockedBefore,
  onChange,
  onClose,
}: Props & {lockedBefore?: LocalDate; onClose(): void}): ReactElement {
  const {t} = useTranslation('today');
  const today = useToday();
  const [month, setMonth] = useState(date);
  const getTagNames = useTagNames(month, 'month');
  const renderDay = (day: LocalDate): ReactElement => (
    <DayButton
      date={day}
      selected={date}
      lockedBefore={lockedBefore}
      getNote={getTagNames}
      onSelect={onChange}
    />
  );
  return (
    <Sheet title={t('day.chooseTitle')} onClose={onClose}>
      {/* As tall as a month of six weeks, so that the arrows stay in place between months. */}
      <View className="min-h-[332px] pt-2">
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          last={today}
          drawDay={renderDay}
        />
      </View>
    </Sheet>
  );
}

/** Selects a day. A day outside the free range opens the Paywall instead. */
export function DayNavigator({date, onChange}: Props): ReactElement {
  const {t} = useTranslation(['today', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const getTagNames = useTagNames(date, 'week');
  const lockedBefore =
    usePremium() === false ? getFreeRange(today).from : undefined;
  const week = format.calendar.periodOf(date, 'week');
  const title = format.date(
    date,
    yearOf(date) === yearOf(today) ? 'withWeekday' : 'withYear',
  );

  function selectDate(selected: LocalDate): void {
    setPickerOpen(false);
    if (lockedBefore !== undefined && selected < lockedBefore) {
      navigation.navigate('Paywall', {feature: 'history'});
    } else {
      onChange(selected);
    }
  }

  return (
    <View className="-mb-1 -mt-2.5">
      <View className="-mr-3 flex-row flex-wrap items-center justify-end">
        <Touchable
          aria-label={t('day.choose', {date: title})}
          onPress={() => setPickerOpen(true)}
          className="min-h-11 grow flex-row items-center gap-1">
          <Text variant="cardTitle">{title}</Text>
          <Icon icon={ChevronDown} color="muted" size={16} />
        </Touchable>
        <View className="flex-row items-center">
          {date !== today && (
            <Chip
              label={t('common:date.today')}
              name={t('day.backToToday')}
              onPress={() => onChange(today)}
            />
          )}
          <IconButton
            icon={ChevronLeft}
            ground="none"
            label={t('day.previousWeek')}
            onPress={() => selectDate(addDays(week.from, -1))}
          />
          <IconButton
            icon={ChevronRight}
            ground="none"
            label={t('day.nextWeek')}
            disabled={week.to >= today}
            onPress={() => selectDate(earlierOf(addDays(week.to, 7), today))}
          />
        </View>
      </View>
      <WeekStrip
        selected={date}
        lockedBefore={lockedBefore}
        getNote={getTagNames}
        onSelect={selectDate}
      />
      {isPickerOpen && (
        <DayPickerSheet
          date={date}
          lockedBefore={lockedBefore}
          onChange={selectDate}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </View>
  );
}
