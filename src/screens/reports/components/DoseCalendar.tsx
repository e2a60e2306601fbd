import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Contrast from 'lucide-react-native/icons/contrast';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {MonthCalendar} from '../../../components/MonthCalendar';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../contexts/CoreContext';
import {dayOfMonth} from '../../../lib/calendar/dates';
import type {DayMap} from '../../../models/days';
import type {CalendarDay} from '../../../models/report';
import type {DateRange, LocalDate} from '../../../models/time';

const LEVELS = {
  full: {icon: Check, color: 'medication', ground: 'bg-medication/15'},
  partial: {icon: Contrast, color: 'ink', ground: 'bg-inset'},
  none: {icon: X, color: 'ink', ground: 'bg-inset'},
} as const;
const CELL_CLASSES = 'min-h-11 items-center rounded-lg pt-1';

function DayCell({
  date,
  day,
}: {
  date: LocalDate;
  day?: CalendarDay;
}): ReactElement {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const format = useFormat();
  const number = (
    <Text variant={day ? 'smallLabel' : 'small'} maxFontSizeMultiplier={1.4}>
      {dayOfMonth(date)}
    </Text>
  );
  if (!day) {
    return (
      <View className="w-full p-0.5">
        <View className={CELL_CLASSES}>{number}</View>
      </View>
    );
  }
  const {icon, color, ground} = LEVELS[day.level];
  return (
    <Touchable
      aria-label={`${format.date(date, 'spoken')}: ${t(`medication.level.${day.level}`)}`}
      className="w-full p-0.5"
      onPress={() =>
        navigation.navigate('DayReadings', {metric: 'medicationDose', date})
      }>
      <View className={`${CELL_CLASSES} ${ground}`}>
        {number}
        <Icon icon={icon} color={color} size={15} />
      </View>
    </Touchable>
  );
}

export function DoseCalendar({
  days,
  range,
}: {
  days: DayMap<CalendarDay>;
  range: DateRange;
}): ReactElement {
  const {t} = useTranslation('reports');
  const [month, setMonth] = useState(range.to);
  const renderDay = (date: LocalDate): ReactElement => (
    <DayCell date={date} day={days.get(date)} />
  );
  return (
    <>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        first={range.from}
        last={range.to}
        drawDay={renderDay}
      />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {(['full', 'partial', 'none'] as const).map(level => (
          <View key={level} className="flex-row items-center gap-1.5">
            <Icon
              icon={LEVELS[level].icon}
              color={LEVELS[level].color}
              size={14}
            />
            <Text variant="caption">{t(`medication.level.${level}`)}</Text>
          </View>
        ))}
      </View>
    </>
  );
}
