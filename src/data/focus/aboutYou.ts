import {fullYearsBetween} from '../../lib/calendar/dates';
import {
  personalDetailsSchema,
  SEXES,
  type AboutYou,
  type PersonalDetails,
} from '../../models/aboutYou';
import type {Core} from '../core';
import {singleRecord} from '../storage/collection';

export const PERSONAL_DETAILS = singleRecord(
  'aboutYou',
  1,
  personalDetailsSchema,
);

/** What the user entered, with each missing field taken from the health store. */
export async function loadAboutYou(core: Core): Promise<AboutYou> {
  const [entered = {}, characteristics, heights] = await Promise.all([
    core.records.get(PERSONAL_DETAILS),
    core.health.characteristics(),
    core.health.samples('height', {start: 0, end: core.now() + 1}),
  ]);
  const birthDate = entered.birthDate ?? characteristics.birthDate;
  return {
    birthDate,
    ageYears: birthDate ? fullYearsBetween(birthDate, core.today()) : undefined,
    sex: entered.sex ?? SEXES.find(sex => sex === characteristics.sex),
    heightCm: entered.heightCm ?? heights.samples.at(-1)?.value,
    maxHeartRate: entered.maxHeartRate,
  };
}

/** Changes only the fields present in `changes`; `undefined` clears a field. */
export function saveAboutYou(
  core: Core,
  changes: PersonalDetails,
): Promise<void> {
  return core.records.update(PERSONAL_DETAILS, entered => ({
    ...entered,
    ...changes,
  }));
}

export interface BodyDetails extends PersonalDetails {
  /** Saved as a weigh-in at the current time. */
  weightKg?: number;
}

export async function saveBodyDetails(
  core: Core,
  {weightKg, ...changes}: BodyDetails,
): Promise<void> {
  if (weightKg !== undefined) {
    const now = core.now();
    await core.health.save({
      id: core.newId(),
      readings: [{metric: 'weight', start: now, end: now, value: weightKg}],
    });
  }
  await saveAboutYou(core, changes);
}
