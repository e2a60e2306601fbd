import {textOf} from '../../i18n';
import type {ChartModel} from '../../models/chart';
import type {Measure} from '../../models/measure';
import type {ColorName} from '../../models/tone';
import {isDefined} from '../collections';
import type {Formatter} from '../format/formatter';
import {clamp} from '../stats';
import {slotAxis, valueAxis} from './axes';

export interface Slot {
  /** The axis label; an empty one gets no tick. */
  label: string;
  /** The readout's title. */
  title: string;
  value?: number;
}

interface SlotChartOptions {
  slots: readonly Slot[];
  measure: Measure;
  color: ColorName;
  summary: string;
}

/** The index of the slot under `x` on a `slotAxis` of `slotCount` slots. */
function getSlotIndex(x: number, slotCount: number): number {
  return clamp(Math.round(x), 0, slotCount - 1);
}

/** One bar for each category, such as a weekday or an hour. */
export function createSlotChart(
  {slots, measure, color, summary}: SlotChartOptions,
  format: Formatter,
): ChartModel {
  const values = slots.map(({value}) => value).filter(isDefined);
  const bars = slots.flatMap(({value}, index) =>
    value === undefined
      ? []
      : [{from: index - 0.5, to: index + 0.5, low: 0, high: value}],
  );
  return {
    x: slotAxis(slots.map(({label}) => label)),
    y: valueAxis(values, measure, format, true),
    layers: [{kind: 'bars', color, bars}],
    summary,
    readoutAt(x) {
      const index = getSlotIndex(x, slots.length);
      const {title, value} = slots[index];
      const text =
        value === undefined
          ? textOf('common')('chart.nothing')
          : format.amount(measure, value);
      return {x: index, title, text};
    },
  };
}

/** The label and title of the hour that starts at `clockMinute`. Every sixth hour is labelled. */
export function describeHourSlot(clockMinute: number, format: Formatter): Slot {
  return {
    label: clockMinute % 360 === 0 ? formatHourLabel(clockMinute, format) : '',
    title: textOf('common')('date.range', {
      from: format.clock(clockMinute),
      to: format.clock(clockMinute + 60),
    }),
  };
}

/** A whole hour on an axis: `06:00`, or `6 AM` on a 12-hour clock. */
export function formatHourLabel(
  clockMinute: number,
  format: Formatter,
): string {
  const text = format.clock(clockMinute);
  return format.locale.uses24HourClock ? text : text.replace(':00', '');
}
