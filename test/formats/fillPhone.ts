import type {Backend} from '../../dev/backend/backend';
import {findCode} from '../../dev/backend/findCode';
import type {Phone} from '../../dev/node/phone';
import {applyGrant} from '../../server/premium/grants';
import {createHttpTransport} from '../../src/api/httpTransport';
import {keepImage} from '../../src/data/account/keptImages';
import {
  deleteAccount,
  requestCode,
  signIn,
  signOut,
} from '../../src/data/account/session';
import {reportAnswer} from '../../src/data/assistant/askQuestion';
import {loadChat, setConsent} from '../../src/data/assistant/chat';
import {PERIOD_START_MARKS} from '../../src/data/cycle/cycle';
import {STAGE_INTERVALS} from '../../src/data/cycle/lifeStage';
import {CONDITIONS} from '../../src/data/diagnoses/diagnoses';
import {saveAboutYou} from '../../src/data/focus/aboutYou';
import {startProposedPlan} from '../../src/data/focus/focusPlan';
import {saveReportOrder} from '../../src/data/focus/reportOrder';
import {OFFER_ANSWERS} from '../../src/data/goals/offers';
import {FEEDS} from '../../src/data/lactation/lactation';
import {analyzeMealText} from '../../src/data/meals/analysis';
import {confirmDraft, loadDraft} from '../../src/data/meals/draft';
import {saveFoodGoal} from '../../src/data/meals/foodGoals';
import {saveNotificationSettings} from '../../src/data/notifications/settings';
import {PLAN_WEEKS} from '../../src/data/plan/collections';
import {saveWeekEdits} from '../../src/data/plan/editPlan';
import {trackPlanSuspension} from '../../src/data/plan/suspension';
import {sendToWatch} from '../../src/data/plan/watch';
import {buyCredits} from '../../src/data/premium/purchases';
import {saveTag, setDayTag} from '../../src/data/tags/tagList';
import {REPORT_IDS} from '../../src/models/report';
import {
  runForegroundTasks,
  sendQuestion,
  shareWorkout,
  startProposedTraining,
} from '../support/dailyUse';
import {createEntriesOfEveryKind, createEntry} from '../support/entries';
import {storeBreak, storeWeightGoal} from '../support/goals';
import {drawBlankImage} from '../support/meals';
import {NOW, phoneWith} from '../support/phone';

const FIRST_USE = '2026-12-28T18:00';
/** Premium ends at `NOW`. */
const PREMIUM_DAYS = 10;
const EMAIL = 'ann@example.org';
const QUESTION = 'How many steps yesterday?';

async function signInAndConsent(
  {core}: Phone,
  backend: Backend,
  email: string,
) {
  await requestCode(core, email);
  await signIn(core, {email, code: findCode(backend.mailbox.messages, email)});
  await setConsent(core, true);
}

/** Leaves a deleted account, a stashed change and an unused code. */
async function createOtherAccounts(phone: Phone, backend: Backend) {
  const {core, services} = phone;
  await signInAndConsent(phone, backend, 'deleted@example.org');
  await sendQuestion(core, QUESTION);
  await deleteAccount(core);
  await signInAndConsent(phone, backend, 'former@example.org');
  services.network.setOnline(false);
  await setDayTag(core, {date: core.today(), tag: 'fasting', isTagged: true});
  await signOut(core);
  services.network.setOnline(true);
  await requestCode(core, 'former@example.org');
}

async function saveGoalsAndSettings(phone: Phone) {
  const {core} = phone;
  await startProposedPlan(core, 'sport');
  await storeWeightGoal(phone, 72, 68, core.today());
  await storeBreak(phone, '2027-01-20', '2027-01-22');
  await saveFoodGoal(core, {group: 'fruit', period: 'day', servings: 2});
  await core.records.put(OFFER_ANSWERS, {
    offerId: 'offer',
    goalId: 'steps-day',
    answeredOn: core.today(),
    targetBefore: 8000,
    targetAfter: 8500,
  });
  await saveTag(core, {tag: '夜勤', dates: [core.today()]});
  await setDayTag(core, {date: core.today(), tag: 'travel', isTagged: true});
  await setDayTag(core, {date: core.today(), tag: 'travel', isTagged: false});
  await saveReportOrder(core, [...REPORT_IDS].reverse());
  await saveAboutYou(core, {birthDate: '1990-04-12', heightCm: 171});
  await saveNotificationSettings(core, {hasQuietHours: false});
  await core.choose({accent: 'fern', scheme: 'dark', weekStart: 1});
}

async function saveWomensHealth({core: {records, now}}: Phone) {
  await records.put(
    STAGE_INTERVALS,
    {
      id: 'pregnancy',
      kind: 'pregnancy',
      start: '2024-03-03',
      end: '2024-12-08',
      dueDate: '2024-12-10',
    },
    {id: 'lactation', kind: 'lactation', start: '2024-12-08'},
  );
  await records.put(PERIOD_START_MARKS, {date: '2026-12-20', isStart: true});
  await records.put(FEEDS, {
    id: 'feed',
    kind: 'breast',
    start: now(),
    durationMin: 15,
  });
  await records.put(CONDITIONS, {
    id: 'condition',
    name: 'Asthma',
    status: 'active',
    recordedDate: '2027-01-02',
    note: 'In winter',
  });
}

async function logEntries({core, store}: Phone) {
  store.set({writesDenied: true});
  const entries = createEntriesOfEveryKind().filter(
    ({id, readings}) =>
      readings[0].metric === 'headache' ||
      !id.startsWith(`${readings[0].metric}-`),
  );
  for (const entry of entries) {
    await core.health.save(entry);
  }
  await analyzeMealText(core, '2 eggs and a banana');
  await confirmDraft(core, await loadDraft(core));
  await analyzeMealText(core, 'an apple');
  store.set({writesDenied: false});
}

async function saveTrainingRecords({core}: Phone) {
  const {planId, weekStart, sessions} = (
    await core.records.list(PLAN_WEEKS)
  ).at(-1);
  await saveWeekEdits(core, {
    planId,
    weekStart,
    edits: [{sessionId: sessions.at(-1).id, isEasier: true}],
  });
  await sendToWatch(core);
  const {workouts} = await core.health.workouts({
    from: weekStart,
    to: core.today(),
  });
  await shareWorkout(
    core,
    workouts.find(({route}) => route === 'present'),
    'gpx',
  );
}

async function callServerFeatures({core}: Phone) {
  await buyCredits(core, 'small');
  await sendQuestion(core, QUESTION);
  const {messages} = await loadChat(core);
  await reportAnswer(core, {message: messages.at(-1), reason: 'unhelpful'});
  const png = await drawBlankImage().png().toBuffer();
  await keepImage(core, {
    kind: 'chart',
    title: 'Steps',
    pngBase64: png.toString('base64'),
  });
}

/** Uses the app until every collection and every table of `backend` has a record. */
export async function fillPhone(phone: Phone, backend: Backend) {
  const {core, services, store} = phone;
  services.api.setTarget(createHttpTransport(backend.url));
  await createOtherAccounts(phone, backend);
  await signInAndConsent(phone, backend, EMAIL);
  await applyGrant(
    backend.context.database,
    {email: EMAIL, premiumDays: PREMIUM_DAYS},
    core.now(),
  );
  await saveGoalsAndSettings(phone);
  await runForegroundTasks(phone);
  await startProposedTraining(core);

  await phone.setClock('2027-01-07T17:00');
  await runForegroundTasks(phone);
  await saveTrainingRecords(phone);
  await callServerFeatures(phone);
  await logEntries(phone);
  await runForegroundTasks(phone);
  await saveWomensHealth(phone);

  await phone.setClock(NOW);
  await trackPlanSuspension(core);
  store.set({failing: true});
  await core.health.save(createEntry('pending-write', {water: 330}));
}

export const openEmptyPhone = () =>
  phoneWith({persona: 'runner', now: FIRST_USE});
