import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {Button} from '../components/Button';
import {StackedSheet} from '../components/Sheet';
import type {LocalDate} from '../models/time';
import type {DatePickerProps, TimePickerProps} from '../services/views';

/* The picker speaks in moments of the device's zone; only their date or time of day is used. */

const atNoon = (date: LocalDate): Date => dayjs(date).hour(12).toDate();

interface Props extends Omit<DatePickerProps, 'value' | 'onChange'> {
  mode: 'date' | 'time';
  value: Date;
  is24Hour?: boolean;
  onPick(moment: Date): void;
}

/** Android's picker is a dialog of its own. iOS's is a view, which is put on a sheet. */
function Picker({
  label,
  mode,
  value,
  min,
  max,
  is24Hour,
  scheme,
  accentColor,
  onPick,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const shared = {
    mode,
    value,
    minimumDate: min ? dayjs(min).toDate() : undefined,
    maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
  };
  const finish = (moment: Date): void => {
    onClose();
    onPick(moment);
  };
  // Android's dialog reopens and loses its selection whenever a handler's identity changes.
  const [dialogHandlers] = useState(() => ({
    onValueChange: (_event: unknown, moment: Date): void => finish(moment),
    onDismiss: onClose,
  }));
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker {...shared} {...dialogHandlers} is24Hour={is24Hour} />
    );
  }
  return (
    <StackedSheet
      title={label}
      onClose={onClose}
      footer={
        <Button label={t('action.done')} onPress={() => finish(value)} />
      }>
      <View className="items-center">
        <DateTimePicker
          {...shared}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={scheme}
          accentColor={accentColor}
          onValueChange={(_, moment) => onPick(moment)}
        />
      </View>
    </StackedSheet>
  );
}

export function DatePicker({
  value,
  onChange,
  ...rest
}: DatePickerProps): ReactElement {
  return (
    <Picker
      {...rest}
      mode="date"
      value={atNoon(value)}
      onPick={moment => onChange(dayjs(moment).format('YYYY-MM-DD'))}
    />
  );
}

export function TimePicker({
  value,
  onChange,
  uses24HourClock,
  ...rest
}: TimePickerProps): ReactElement {
  const onPlainDay = new Date(2025, 0, 15, 0, value);
  return (
    <Picker
      {...rest}
      mode="time"
      is24Hour={uses24HourClock}
      value={onPlainDay}
      onPick={moment => onChange(moment.getHours() * 60 + moment.getMinutes())}
    />
  );
}
