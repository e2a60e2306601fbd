import type {InputHTMLAttributes, ReactElement} from 'react';
import {twoDigits} from '../../src/lib/format/numbers';
import type {DatePickerProps, TimePickerProps} from '../../src/services/views';

type Props = Pick<
  DatePickerProps,
  'label' | 'scheme' | 'value' | 'onChange' | 'min' | 'max'
> &
  Pick<InputHTMLAttributes<unknown>, 'type'>;

function BrowserPicker({
  label,
  scheme,
  type,
  value,
  min,
  max,
  onChange,
}: Props): ReactElement {
  const style = {
    colorScheme: scheme,
    font: '16px Rubik-Regular',
    color: 'FieldText',
    height: 44,
    minWidth: 0,
    padding: '0 12px',
    borderRadius: 12,
  };
  return (
    <input
      autoFocus
      aria-label={label}
      type={type}
      defaultValue={value}
      min={min}
      max={max}
      style={style}
      onChange={({target}) =>
        target.value !== '' && target.validity.valid && onChange(target.value)
      }
    />
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return <BrowserPicker {...props} type="date" />;
}

export function TimePicker({
  value,
  onChange,
  ...rest
}: TimePickerProps): ReactElement {
  const typed = `${twoDigits(Math.floor(value / 60))}:${twoDigits(value % 60)}`;
  return (
    <BrowserPicker
      {...rest}
      type="time"
      value={typed}
      onChange={time =>
        onChange(Number(time.slice(0, 2)) * 60 + Number(time.slice(3)))
      }
    />
  );
}
