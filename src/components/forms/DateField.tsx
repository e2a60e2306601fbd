import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  useFormat,
  usePlatformViews,
  useToday,
} from '../../contexts/CoreContext';
import {useLook} from '../../contexts/ThemeContext';
import type {LocalDate} from '../../models/time';
import type {DatePickerProps} from '../../services/views';
import {Icon, type Glyph} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {Field, fieldBox, type FieldProps} from './Field';

interface PickerFieldProps extends FieldProps {
  icon: Glyph;
  shown?: string;
  picker(
    props: Pick<
      DatePickerProps,
      'label' | 'scheme' | 'accentColor' | 'onClose'
    >,
  ): ReactNode;
}

function PickerField({
  icon,
  shown,
  picker,
  ...field
}: PickerFieldProps): ReactElement {
  const {t} = useTranslation();
  const {scheme, colors} = useLook();
  const [open, setOpen] = useState(false);
  const text = shown ?? t('action.choose');
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        aria-expanded={open}
        className={fieldBox(field.error, open)}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!open);
        }}>
        <Text variant="lead" color={shown ? 'ink' : 'muted'} className="flex-1">
          {text}
        </Text>
        <Icon icon={icon} color="muted" size={18} />
      </Touchable>
      {open &&
        picker({
          label: field.label,
          scheme,
          accentColor: colors.accent,
          onClose: () => setOpen(false),
        })}
    </Field>
  );
}

interface DateFieldProps
  extends FieldProps, Pick<DatePickerProps, 'min' | 'max' | 'onChange'> {
  value: LocalDate | undefined;
  /** Where the picker opens while there is no value. */
  startAt?: LocalDate;
}

export function DateField({
  value,
  startAt,
  min,
  max,
  onChange,
  ...field
}: DateFieldProps): ReactElement {
  const {DatePicker} = usePlatformViews();
  const format = useFormat();
  const today = useToday();
  const picker: PickerFieldProps['picker'] = props => (
    <DatePicker
      {...props}
      value={value ?? startAt ?? today}
      min={min}
      max={max}
      onChange={onChange}
    />
  );
  return (
    <PickerField
      {...field}
      icon={CalendarDays}
      shown={value && format.day(value, today)}
      picker={picker}
    />
  );
}

interface TimeFieldProps extends FieldProps {
  /** Minutes after midnight. */
  value: number;
  onChange(minute: number): void;
}

export function TimeField({
  value,
  onChange,
  ...field
}: TimeFieldProps): ReactElement {
  const {TimePicker} = usePlatformViews();
  const format = useFormat();
  const minute = Math.floor(value);
  const picker: PickerFieldProps['picker'] = props => (
    <TimePicker
      {...props}
      value={minute}
      uses24HourClock={format.locale.uses24HourClock}
      onChange={onChange}
    />
  );
  return (
    <PickerField
      {...field}
      icon={Clock}
      shown={format.clock(minute)}
      picker={picker}
    />
  );
}
