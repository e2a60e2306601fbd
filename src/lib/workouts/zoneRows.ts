import {textOf} from '../../i18n';
import type {MaxHeartRate, ZoneTimes} from '../../models/workoutSummary';
import type {Formatter} from '../format/formatter';
import {sum} from '../stats';
import {getZoneStarts} from './zones';

const ZONE_EFFORTS = [
  'veryLight',
  'light',
  'moderate',
  'hard',
  'maximum',
] as const;
const ZONE_OPACITIES = [0.2, 0.34, 0.52, 0.73, 1];
const MIN_REPORTED_GAP_S = 60;

const t = textOf('workouts');

export interface ZoneRow {
  name: string;
  effort: string;
  range: string;
  duration: string;
  percent: string;
  /** Of the workout's active time. */
  fraction: number;
  opacity: number;
}

function formatRange(startBpm?: number, nextStartBpm?: number): string {
  if (startBpm === undefined) {
    return t('zones.below', {max: nextStartBpm});
  }
  return nextStartBpm === undefined
    ? t('zones.above', {min: startBpm})
    : t('zones.between', {min: startBpm, max: nextStartBpm - 1});
}

/** With `isRounded`, durations are whole minutes, so that their sum does not reveal the exact total. */
export function listZoneRows(
  {zoneS, noReadingS}: ZoneTimes,
  {bpm}: MaxHeartRate,
  format: Formatter,
  isRounded = false,
): ZoneRow[] {
  const starts = getZoneStarts(bpm);
  const totalS = sum(zoneS) + noReadingS;
  return zoneS.map((seconds, index) => ({
    name: t('zones.name', {number: index + 1}),
    effort: t(`zones.effort.${ZONE_EFFORTS[index]}`),
    range: formatRange(starts[index - 1], starts[index]),
    duration: isRounded
      ? format.amount('duration', seconds / 60)
      : format.stopwatch(seconds),
    percent: format.amount('percent', (100 * seconds) / totalS),
    fraction: seconds / totalS,
    opacity: ZONE_OPACITIES[index],
  }));
}

export function describeZoneBasis(
  {noReadingS}: ZoneTimes,
  {bpm, isEstimated}: MaxHeartRate,
  format: Formatter,
): string {
  const basis = t(isEstimated ? 'zones.estimatedMax' : 'zones.enteredMax', {
    bpm,
  });
  const duration = format.amount('duration', noReadingS / 60);
  return noReadingS < MIN_REPORTED_GAP_S
    ? basis
    : `${t('zones.noReading', {duration})} ${basis}`;
}
