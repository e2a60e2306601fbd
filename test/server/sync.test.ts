import fc from 'fast-check';
import {expect, onTestFinished, test, vi} from 'vitest';
import {createHttpTransport} from '../../src/api/httpTransport';
import {deleteAccount, signOut} from '../../src/data/account/session';
import {FOCUS_PLAN, startProposedPlan} from '../../src/data/focus/focusPlan';
import {BREAKS} from '../../src/data/goals/breaks';
import {GOALS} from '../../src/data/goals/goals';
import {
  PLAN_EDITS,
  PLAN_WEEKS,
  TRAINING_PLAN,
} from '../../src/data/plan/collections';
import {CHOICES} from '../../src/data/settings/choices';
import {startAutoSync} from '../../src/data/sync/autoSync';
import {
  listPendingRecords,
  SYNCED_COLLECTIONS,
} from '../../src/data/sync/collections';
import {syncAccount} from '../../src/data/sync/sync';
import {DAY_TAGS} from '../../src/data/tags/dayTags';
import {toPlanWeek} from '../../src/lib/plan/schedule';
import {buildWeeks, createPlan} from '../support/trainingPlan';
import {connectPhone, signInPhone} from './support/phones';
import {createEmail, setUpServer} from './support/server';
import {saveFoodGoal} from '../../src/data/meals/foodGoals';

const server = setUpServer();
const DATE = '2027-01-05';

const addTag = ({core}, tag) => core.records.put(DAY_TAGS, {date: DATE, tag});
const removeTag = ({core}, tag) =>
  core.records.remove(DAY_TAGS, `${DATE}/${tag}`);
const listTags = async ({core}) =>
  (await core.records.list(DAY_TAGS)).map(({tag}) => tag);
const listAccountTags = async email =>
  listTags(await connectPhone(server, email));
const listSynced = ({core}) =>
  Promise.all(
    SYNCED_COLLECTIONS.map(collection => core.records.list(collection)),
  );

async function connectTwoPhones() {
  const email = createEmail();
  return [await connectPhone(server, email), await connectPhone(server, email)];
}

async function syncInOrder(...phones) {
  for (const {core} of phones) {
    await syncAccount(core);
  }
}

async function revokeSessions(phone) {
  await server.runSql('delete from sessions');
  await expect(syncAccount(phone.core)).rejects.toMatchObject({
    failure: 'unauthorized',
  });
}

test('a second phone receives the focus, goals, breaks, tags and training plan', async () => {
  const [first, second] = await connectTwoPhones();
  await startProposedPlan(first.core, 'sleep');
  await first.core.records.put(BREAKS, {
    id: 'b',
    start: DATE,
    end: DATE,
    reason: 'ill',
  });
  await saveFoodGoal(first.core, {group: 'fruit', period: 'day', servings: 2});
  const plan = createPlan();
  const [week] = buildWeeks({plan});
  await first.core.records.put(TRAINING_PLAN, plan);
  await first.core.records.put(PLAN_WEEKS, toPlanWeek(plan.id, week));
  await first.core.records.put(PLAN_EDITS, {
    planId: plan.id,
    weekStart: week.range.from,
    edits: [{sessionId: week.sessions[0].id, isEasier: true}],
  });
  await addTag(first, 'travel');
  await syncInOrder(first, second);

  const expected = await listSynced(first);
  expect(expected).not.toContainEqual([]);
  expect(await listSynced(second)).toEqual(expected);
});

test('the profile gets the phone’s focus and time zone', async () => {
  const user = await server.signIn();
  const phone = await connectPhone(server, user.email);
  await startProposedPlan(phone.core, 'heart');
  await syncInOrder(phone);
  expect(await user.getProfile()).toMatchObject({
    focus: 'heart',
    timeZone: 'Europe/Berlin',
  });
});

test('two phones edited offline keep both changes, deletions included', async () => {
  const [first, second] = await connectTwoPhones();
  await addTag(first, 'travel');
  await syncInOrder(first, second);
  await addTag(first, 'fasting');
  await removeTag(second, 'travel');
  await addTag(second, 'nightShift');
  await syncInOrder(first, second, first);
  expect(await listTags(first)).toEqual(['fasting', 'nightShift']);
  expect(await listTags(second)).toEqual(['fasting', 'nightShift']);
});

test('two phones converge after any edits and syncs, whatever their clocks', async () => {
  const phones = await connectTwoPhones();
  await phones[1].setClock('2026-06-01T09:00');
  const operation = fc.tuple(
    fc.nat(1),
    fc.constantFrom(addTag, removeTag, phone => syncInOrder(phone)),
    fc.constantFrom('travel', 'fasting'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(operation), async operations => {
      for (const [phoneIndex, applyOperation, tag] of operations) {
        await applyOperation(phones[phoneIndex], tag);
      }
      await syncInOrder(...phones, phones[0]);
      expect(await listTags(phones[0])).toEqual(await listTags(phones[1]));
      expect(await listPendingRecords(phones[0].core)).toEqual([]);
      expect(await listPendingRecords(phones[1].core)).toEqual([]);
    }),
    {numRuns: 12},
  );
});

test('450 records cross in several pages', async () => {
  const [first, second] = await connectTwoPhones();
  const tags = Array.from({length: 450}, (_, index) => ({
    date: DATE,
    tag: `tag ${index}`,
  }));
  await first.core.records.put(DAY_TAGS, ...tags);
  await syncInOrder(first, second);
  expect(await listTags(second)).toHaveLength(450);
});

test('an offline edit survives a restart and uploads on reconnecting', async () => {
  const email = createEmail();
  const phone = await connectPhone(server, email);
  phone.services.network.setOnline(false);
  await addTag(phone, 'travel');
  onTestFinished(startAutoSync(await phone.restart(), () => undefined).stop);
  phone.services.network.setOnline(true);
  await vi.waitUntil(
    async () => (await listPendingRecords(phone.core)).length === 0,
    20_000,
  );
  expect(await listAccountTags(email)).toEqual(['travel']);
});

test('a sync with no changes notifies no screen', async () => {
  const phone = await connectPhone(server, createEmail());
  const listener = vi.fn();
  phone.core.subscribe(listener);
  await syncInOrder(phone);
  expect(listener).not.toHaveBeenCalled();
});

test('the account’s focus and goals beat later onboarding defaults', async () => {
  const email = createEmail();
  const oldPhone = await connectPhone(server, email, {now: '2026-12-01T09:00'});
  await startProposedPlan(oldPhone.core, 'sleep');
  await syncInOrder(oldPhone);
  const newPhone = await connectPhone(server);
  await startProposedPlan(newPhone.core, 'stress');
  await signInPhone(server, newPhone, email);

  expect((await newPhone.core.records.get(FOCUS_PLAN)).focus).toBe('sleep');
  expect(await newPhone.core.records.list(GOALS)).toEqual(
    expect.arrayContaining(await oldPhone.core.records.list(GOALS)),
  );
});

test('onboarding that ends before the first download replaces nothing', async () => {
  const email = createEmail();
  const oldPhone = await connectPhone(server, email, {now: '2026-12-01T09:00'});
  await startProposedPlan(oldPhone.core, 'sleep');
  await syncInOrder(oldPhone);
  const newPhone = await connectPhone(server);
  const {network} = newPhone.services;
  // Goes offline as soon as the session is saved.
  const unsubscribe = newPhone.core.subscribe(() => network.setOnline(false));
  await signInPhone(server, newPhone, email);
  unsubscribe();
  await startProposedPlan(newPhone.core, 'sleep');
  network.setOnline(true);
  await syncInOrder(newPhone);
  expect(await listSynced(newPhone)).toEqual(await listSynced(oldPhone));
});

test('signing in adds the phone’s records and deletes none of the account’s', async () => {
  const email = createEmail();
  const oldPhone = await connectPhone(server, email);
  await addTag(oldPhone, 'travel');
  await syncInOrder(oldPhone);
  const newPhone = await connectPhone(server);
  await addTag(newPhone, 'fasting');
  await addTag(newPhone, 'travel');
  await removeTag(newPhone, 'travel');
  await signInPhone(server, newPhone, email);
  expect(await listTags(newPhone)).toEqual(['fasting', 'travel']);
});

test('signing out removes the synced records and keeps the others', async () => {
  const phone = await connectPhone(server, createEmail());
  await startProposedPlan(phone.core, 'sleep');
  await phone.core.choose({accent: 'fern'});
  await signOut(phone.core);
  await phone.restart();
  expect((await listSynced(phone)).flat()).toEqual([]);
  expect((await phone.core.records.get(CHOICES)).accent).toBe('fern');
});

async function signOutOffline(phone) {
  phone.services.network.setOnline(false);
  await signOut(phone.core);
  phone.services.network.setOnline(true);
}

test.each([
  ['an offline sign-out', signOutOffline],
  ['a 401', revokeSessions],
])(
  'after %s, pending changes reach their own account and no other',
  async (_name, endSession) => {
    const [ownEmail, otherEmail] = [createEmail(), createEmail()];
    const phone = await connectPhone(server, ownEmail);
    await addTag(phone, 'travel');
    await endSession(phone);
    await signInPhone(server, phone, otherEmail);
    await addTag(phone, 'fasting');
    await signOut(phone.core);
    await signInPhone(server, phone, ownEmail);
    expect(await listAccountTags(ownEmail)).toEqual(['travel']);
    expect(await listAccountTags(otherEmail)).toEqual(['fasting']);
  },
);

test('a 401 leaves the records on the phone', async () => {
  const phone = await connectPhone(server, createEmail());
  await addTag(phone, 'travel');
  await revokeSessions(phone);
  expect(await listTags(phone)).toEqual(['travel']);
});

test('a response that arrives after a change of account is discarded', async () => {
  const [first, second] = await connectTwoPhones();
  await addTag(first, 'travel');
  await syncInOrder(first);
  const transport = createHttpTransport(server.backend.url);
  second.services.api.setTarget({
    async send(request) {
      const response = await transport.send(request);
      second.services.api.setTarget(transport);
      await signInPhone(server, second, createEmail());
      return response;
    },
  });
  await syncAccount(second.core).catch(() => undefined);
  expect(await listTags(second)).toEqual([]);
});

test.each(['records', 'accounts'])(
  'signing in again repairs a restored database that lacks %s',
  async tableName => {
    const email = createEmail();
    const phone = await connectPhone(server, email);
    await addTag(phone, 'travel');
    await syncInOrder(phone);
    await server.runSql(`delete from ${tableName}`);
    await revokeSessions(phone);
    await signInPhone(server, phone, email);
    expect(await listAccountTags(email)).toEqual(['travel']);
  },
);

test('a deleted account’s records do not return with a new account', async () => {
  const email = createEmail();
  const phone = await connectPhone(server, email);
  await addTag(phone, 'travel');
  await deleteAccount(phone.core);
  await signInPhone(server, phone, email);
  expect(await listTags(phone)).toEqual([]);
});
