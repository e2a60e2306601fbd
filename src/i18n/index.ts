import {createInstance, type TFunction} from 'i18next';
import account from './locales/en/account.json';
import assistant from './locales/en/assistant.json';
import common from './locales/en/common.json';
import cycle from './locales/en/cycle.json';
import documents from './locales/en/documents.json';
import focus from './locales/en/focus.json';
import goals from './locales/en/goals.json';
import hearing from './locales/en/hearing.json';
import insights from './locales/en/insights.json';
import log from './locales/en/log.json';
import meals from './locales/en/meals.json';
import metrics from './locales/en/metrics.json';
import notifications from './locales/en/notifications.json';
import onboarding from './locales/en/onboarding.json';
import plan from './locales/en/plan.json';
import premium from './locales/en/premium.json';
import reports from './locales/en/reports.json';
import settings from './locales/en/settings.json';
import surfaces from './locales/en/surfaces.json';
import today from './locales/en/today.json';
import workouts from './locales/en/workouts.json';

const en = {
  account,
  assistant,
  common,
  cycle,
  documents,
  focus,
  goals,
  hearing,
  insights,
  log,
  meals,
  metrics,
  notifications,
  onboarding,
  plan,
  premium,
  reports,
  settings,
  surfaces,
  today,
  workouts,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: {en},
  defaultNS: 'common',
  initAsync: false,
  // Text is escaped where it enters a document, not where it is worded.
  interpolation: {escapeValue: false},
});

/** An area's text for code outside React. Components use `useTranslation`. */
export function textOf<Area extends keyof typeof en>(
  area: Area,
): TFunction<Area> {
  return i18n.getFixedT<Area, undefined, Area>(null, area);
}
