import {expect, test} from 'vitest';
import {createPersona} from '../../dev/personas';
import {setConsent} from '../../src/data/assistant/chat';
import {STAGE_INTERVALS} from '../../src/data/cycle/lifeStage';
import {CONDITIONS} from '../../src/data/diagnoses/diagnoses';
import {buildDocumentFile} from '../../src/data/export/documentExport';
import {saveAboutYou} from '../../src/data/focus/aboutYou';
import {startProposedPlan} from '../../src/data/focus/focusPlan';
import {buildJournalFile} from '../../src/data/journal/backup';
import {
  analyzeMealPhotos,
  analyzeMealText,
} from '../../src/data/meals/analysis';
import {confirmDraft, loadDraft} from '../../src/data/meals/draft';
import {pickPhotos} from '../../src/data/meals/photos';
import {
  buyCredits,
  purchaseSubscription,
} from '../../src/data/premium/purchases';
import {setDayTag} from '../../src/data/tags/tagList';
import {addDays} from '../../src/lib/calendar/dates';
import {
  createSymptomReading,
  INTENSITY_CHOICES,
} from '../../src/lib/symptoms/symptoms';
import {EMPTY_PERSON_DETAILS} from '../../src/models/document';
import {createImageServices} from '../../dev/standIns/imagePicker';
import {
  loadTabs,
  runForegroundTasks,
  sendQuestion,
  shareWorkout,
  startProposedTraining,
} from '../support/dailyUse';
import {createEntry} from '../support/entries';
import {drawBlankImage} from '../support/meals';
import {at, ZONE} from '../support/phone';
import {connectPhone, signInPhone} from './support/phones';
import {createEmail, setUpServer} from './support/server';
import {createLeakDetector, recordRequests} from './support/traffic';

const server = setUpServer();

const DATES = Array.from({length: 7}, (_, index) =>
  addDays('2027-01-01', index),
);
const WEEK = {start: at('2027-01-01T00:00'), end: at('2027-01-08T00:00')};
/** No sample has these milliseconds, so a record's `changedAt` is never taken for a sample's time. */
const TIME_OF_USE = '21:03:17.123';
/** Written into every note, condition and photo's metadata. */
const PRIVATE_TEXT = 'PRIVATE-TEXT';
const PRIVATE_BIRTH_DATE = '1988-04-12';
/** Both are logged on each day, so neither is a day's mean. */
const PRIVATE_WEIGHTS_KG = [71.2345, 72.9876];

const USERS = [
  {
    name: 'a tracker',
    personaId: 'everyday',
    platform: 'android',
    focus: 'loseWeight',
    questions: [
      'How has my weight changed this week?',
      'What was my latest weight?',
      'How many headaches did I have this week?',
    ],
  },
  {
    name: 'an athlete',
    personaId: 'runner',
    platform: 'ios',
    focus: 'sport',
    isSubscriber: true,
    questions: [
      'What was my last run?',
      'What was my longest run this year?',
      'What was my highest heart rate this week?',
    ],
  },
  {
    name: 'a women’s health user',
    personaId: 'cycle',
    platform: 'ios',
    focus: 'womensHealth',
    questions: [
      'When is my next period?',
      'Which symptoms did I log this month?',
      'How long is my cycle?',
    ],
  },
  {
    name: 'a subscriber',
    personaId: 'everyday',
    platform: 'android',
    focus: 'sleep',
    isSubscriber: true,
    questions: [
      'When did I go to bed last night?',
      'What was my last blood pressure?',
      'Compare my steps in November and December',
    ],
  },
];

async function openFreshPhone({personaId, platform}) {
  const persona = createPersona(personaId, {zone: ZONE, anchor: DATES.at(-1)});
  const mealPhoto = await drawBlankImage()
    .withExif({IFD0: {ImageDescription: PRIVATE_TEXT}})
    .jpeg()
    .toBuffer();
  const phone = await connectPhone(server, undefined, {
    source: persona,
    now: `${DATES[0]}T${TIME_OF_USE}`,
    conditions: {platform},
    services: createImageServices(async () => [mealPhoto]),
  });
  return {phone, persona};
}

async function setUpAccount(phone, {focus, isSubscriber}) {
  const {core} = phone;
  await startProposedPlan(core, focus);
  await signInPhone(server, phone, createEmail());
  await setConsent(core, true);
  await core.records.put(CONDITIONS, {
    id: 'condition',
    name: PRIVATE_TEXT,
    status: 'active',
    recordedDate: DATES[0],
  });
  await core.records.put(STAGE_INTERVALS, {
    id: PRIVATE_TEXT,
    kind: 'lactation',
    start: '2020-01-01',
    end: '2020-06-01',
  });
  if (isSubscriber) {
    await purchaseSubscription(core, 'monthly');
    await buyCredits(core, 'small');
    await saveAboutYou(core, {birthDate: PRIVATE_BIRTH_DATE});
    await startProposedTraining(core);
  }
}

async function logEntries(core, date) {
  for (const [index, weight] of PRIVATE_WEIGHTS_KG.entries()) {
    await core.health.save(
      createEntry(core.newId(), {weight}, `${date}T1${index}:07`),
    );
  }
  const reading = createSymptomReading({
    symptom: 'headache',
    intensity: INTENSITY_CHOICES[1],
    start: at(`${date}T15:11`),
    durationMin: 30,
    note: PRIVATE_TEXT,
  });
  await core.health.save({id: core.newId(), readings: [reading]});
  await setDayTag(core, {date, tag: 'travel', isTagged: true});
  await analyzeMealText(core, '2 eggs and a banana');
  await confirmDraft(core, {
    ...(await loadDraft(core)),
    eatenAt: at(`${date}T08:13`),
  });
}

async function shareFiles(core, {isSubscriber}) {
  const {workouts} = await core.health.workouts({
    from: DATES[0],
    to: core.today(),
  });
  const workout = workouts.findLast(({route}) => route !== 'absent');
  for (const format of workout ? ['gpx', 'memory', 'pdf'] : []) {
    expect((await shareWorkout(core, workout, format)).status).toBe('done');
  }
  await buildJournalFile(core);
  if (isSubscriber) {
    await buildDocumentFile(core, {
      subject: 'reports',
      reportIds: ['sleep', 'workouts'],
      period: '7d',
      format: 'json',
      person: EMPTY_PERSON_DETAILS,
    });
  }
}

async function simulateWeek(phone, user) {
  const {core} = phone;
  await setUpAccount(phone, user);
  for (const date of DATES) {
    await phone.setClock(`${date}T${TIME_OF_USE}`);
    server.now = core.now();
    await logEntries(core, date);
    await loadTabs(core);
    await runForegroundTasks(phone);
  }
  await shareFiles(core, user);
  for (const question of user.questions) {
    expect(await sendQuestion(core, question), question).toMatchObject({
      kind: 'answer',
    });
  }
  await pickPhotos(core, 'library');
  await analyzeMealPhotos(core);
  await runForegroundTasks(phone);
}

test.each(USERS)(
  'a week as $name sends no sample, route point, workout photo or note',
  async user => {
    const {phone, persona} = await openFreshPhone(user);
    const requests = recordRequests(phone, server.backend.url);
    await simulateWeek(phone, user);

    const {findLeaks} = await createLeakDetector(phone, persona, WEEK);
    const markers = [
      PRIVATE_TEXT,
      PRIVATE_BIRTH_DATE,
      ...PRIVATE_WEIGHTS_KG.map(String),
    ];
    const leaks = requests.flatMap(({route, text}) =>
      [
        ...findLeaks(text),
        ...markers.filter(marker => text.includes(marker)),
      ].map(leak => `${leak} in ${route}: ${text}`),
    );
    expect(leaks).toEqual([]);
    expect(requests.map(({route}) => route)).toEqual(
      expect.arrayContaining([
        'PUT /goals',
        'PUT /plan',
        'POST /assistant/ask',
        'POST /meals/analyze',
      ]),
    );
  },
);

test('the leak detector finds each kind of private data', async () => {
  const {phone, persona} = await openFreshPhone(USERS[0]);
  await phone.setClock(`${DATES.at(-1)}T${TIME_OF_USE}`);
  const {
    findLeaks,
    samples: [sample],
    points: [point],
    images: [image],
  } = await createLeakDetector(phone, persona, WEEK);
  const bodies = [
    {id: sample.id},
    {time: new Date(sample.start)},
    [point.lon.toFixed(3), point.lat.toFixed(3)],
    {image},
  ];
  expect(bodies.map(body => findLeaks(JSON.stringify(body)))).toEqual([
    ['sampleId'],
    ['sampleTime'],
    ['routePoint'],
    ['photo'],
  ]);
});
