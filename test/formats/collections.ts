import {LINKED_ACCOUNT} from '../../src/data/account/account';
import {CHAT_MESSAGES, CONSENTS} from '../../src/data/assistant/chat';
import {WOMENS_HEALTH_COLLECTIONS} from '../../src/data/cycle/collections';
import {PERSONAL_DETAILS} from '../../src/data/focus/aboutYou';
import {CUSTOM_ORDERS} from '../../src/data/focus/reportOrder';
import {OFFER_ANSWERS} from '../../src/data/goals/offers';
import {ERRANDS, journalOf} from '../../src/data/health/journal';
import {
  getMealCollection,
  MEAL_DRAFT,
  MEAL_MONTHS,
} from '../../src/data/meals/collections';
import {NOTIFICATION_LEDGER} from '../../src/data/notifications/notifications';
import {NOTIFICATION_SETTINGS} from '../../src/data/notifications/settings';
import {LOCAL_WORKOUT_IDS} from '../../src/data/plan/loadPlan';
import {PLAN_LOCK} from '../../src/data/plan/suspension';
import {WATCH_DELIVERY} from '../../src/data/plan/watch';
import {SENT_RECEIPTS} from '../../src/data/premium/receipts';
import {CHOICES, ZONE_HISTORY} from '../../src/data/settings/choices';
import type {Collection} from '../../src/data/storage/collection';
import type {Records} from '../../src/data/storage/records';
import {SYNCED_COLLECTIONS} from '../../src/data/sync/collections';
import {SIGN_OUT_MARK, STASHED_RECORDS} from '../../src/data/sync/ownership';
import {CUSTOM_TAGS} from '../../src/data/tags/tagList';
import {
  DEFAULT_TRIM,
  PRIVACY_OFFSETS,
  WORKOUT_TRIMS,
} from '../../src/data/workouts/privacy';

const JOURNAL_METRICS = [
  'water',
  'systolic',
  'diastolic',
  'weight',
  'sleep',
  'medicationDose',
  'headache',
] as const;

/** Every collection in src/. Of those made per metric or month, the ones that the fixture fills. */
export const ALL_COLLECTIONS: Collection<unknown>[] = [
  ...SYNCED_COLLECTIONS,
  ...WOMENS_HEALTH_COLLECTIONS,
  ...JOURNAL_METRICS.map(metric => journalOf(metric)),
  getMealCollection('2027-01'),
  CHAT_MESSAGES,
  CHOICES,
  CONSENTS,
  CUSTOM_ORDERS,
  CUSTOM_TAGS,
  DEFAULT_TRIM,
  ERRANDS,
  LINKED_ACCOUNT,
  LOCAL_WORKOUT_IDS,
  MEAL_DRAFT,
  MEAL_MONTHS,
  NOTIFICATION_LEDGER,
  NOTIFICATION_SETTINGS,
  OFFER_ANSWERS,
  PERSONAL_DETAILS,
  PLAN_LOCK,
  PRIVACY_OFFSETS,
  SENT_RECEIPTS,
  SIGN_OUT_MARK,
  STASHED_RECORDS,
  WATCH_DELIVERY,
  WORKOUT_TRIMS,
  ZONE_HISTORY,
];

/** The values of every collection, by collection name. */
export async function listAllValues(records: Records) {
  return Object.fromEntries(
    await Promise.all(
      ALL_COLLECTIONS.map(async collection => [
        collection.name,
        await records.list(collection),
      ]),
    ),
  );
}
