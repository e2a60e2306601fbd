import type {ComponentType} from 'react';
import type {Scheme} from '../models/preferences';
import type {LocalDate} from '../models/time';
import type {StreetMapProps} from './maps';

interface PickerProps<Value> {
  label: string;
  value: Value;
  scheme: Scheme;
  accentColor: string;
  onChange(value: Value): void;
  /** A picker that is a dialog calls this as it closes. */
  onClose(): void;
}

export interface DatePickerProps extends PickerProps<LocalDate> {
  min?: LocalDate;
  max?: LocalDate;
}

/** The value is minutes after midnight. */
export interface TimePickerProps extends PickerProps<number> {
  uses24HourClock: boolean;
}

/** Views that only a phone can draw, handed in like the services. */
export interface PlatformViews {
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  /** Undefined without a Mapbox token. */
  StreetMap?: ComponentType<StreetMapProps>;
}
