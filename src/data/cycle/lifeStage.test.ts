import {describe, expect, it} from 'vitest';
import {phoneWith, sample} from '../../../test/support/phone';
import {CONTRACEPTIVE, INTENSITY} from '../../models/categories';
import {loadDiagnoses, saveCondition} from '../diagnoses/diagnoses';
import {loadFeedLog, saveFeed} from '../lactation/lactation';
import {
  loadMenopauseSymptoms,
  logHotFlash,
  setMenopauseStage,
} from '../menopause/overview';
import {loadPregnancyWeight} from '../pregnancy/weight';
import {removeInterval, saveInterval} from './intervals';
import {loadLifeStage} from './lifeStage';

const START = '2026-10-01';
const PREGNANCY = {id: 'p', kind: 'pregnancy', start: START};
const PILL = {id: 'a', kind: 'contraception', method: 'oral', start: START};
const IMPLANT = {...PILL, id: 'b', method: 'implant', start: '2027-01-04'};
const createStorePregnancy = (fields = {}) =>
  sample('pregnancy', 0, `${START}T00:00`, undefined, {
    end: Date.UTC(4001, 0, 1),
    ...fields,
  });

describe.each(['ios', 'android'])('after a restart on %s', platform => {
  const openPhone = () => phoneWith({conditions: {platform}});

  it.each([
    {kind: 'pregnancy', dueDate: '2027-07-08', isTwins: true},
    {kind: 'pregnancy', end: '2026-12-01'},
    {kind: 'lactation'},
    {kind: 'menopause', hasHormoneTherapy: true},
    {kind: 'contraception', method: 'intrauterineDevice', isHormonal: false},
  ])('%j reads back once', async fields => {
    const phone = await openPhone();
    const interval = {id: 'i', start: START, ...fields};
    await saveInterval(phone.core, interval);
    expect((await loadLifeStage(await phone.restart())).intervals).toEqual([
      interval,
    ]);
  });

  it('a new contraceptive has ended the previous one on its start date', async () => {
    const phone = await openPhone();
    await saveInterval(phone.core, PILL);
    await saveInterval(phone.core, IMPLANT);
    expect((await loadLifeStage(await phone.restart())).intervals).toEqual([
      {...PILL, end: IMPLANT.start},
      IMPLANT,
    ]);
  });

  it('an undone switch of contraceptive leaves the previous one running', async () => {
    const phone = await openPhone();
    await saveInterval(phone.core, PILL);
    const {undo} = await saveInterval(phone.core, IMPLANT);
    await undo();
    expect((await loadLifeStage(await phone.restart())).intervals).toEqual([
      PILL,
    ]);
  });

  it('a feed reads back', async () => {
    const phone = await openPhone();
    const feed = {
      id: 'f',
      kind: 'pump',
      start: phone.core.now(),
      side: 'both',
      volumeMl: 90,
    };
    await saveFeed(phone.core, feed);
    expect(
      (await loadFeedLog(await phone.restart(), '2027-01-07')).feeds,
    ).toEqual([feed]);
  });

  it('a condition reads back with its origin', async () => {
    const phone = await openPhone();
    const condition = {
      id: 'c',
      name: 'Anaemia',
      status: 'active',
      recordedDate: '2027-01-07',
    };
    await saveCondition(phone.core, condition);
    expect((await loadDiagnoses(await phone.restart())).diagnoses).toEqual([
      {...condition, origin: 'user'},
    ]);
  });

  it('a hot flash that was tapped twice reads back once', async () => {
    const phone = await openPhone();
    await Promise.all([
      logHotFlash(phone.core, INTENSITY.mild),
      logHotFlash(phone.core, INTENSITY.mild),
    ]);
    expect(
      (await loadMenopauseSymptoms(await phone.restart())).hotFlashCountToday,
    ).toBe(1);
  });
});

describe('a pregnancy in the health store', () => {
  it('is known without any setup', async () => {
    const {core} = await phoneWith({persona: 'pregnant'});
    expect(await loadLifeStage(core)).toMatchObject({
      stage: 'pregnancy',
      pregnancy: {week: 22, day: 2},
    });
  });

  it('is still known while the phone is locked', async () => {
    const phone = await phoneWith({samples: [createStorePregnancy()]});
    await loadLifeStage(phone.core);
    phone.store.set({locked: true});
    expect((await loadLifeStage(await phone.restart())).stage).toBe(
      'pregnancy',
    );
  });

  it('stays ended once the user has ended it in Daykeel', async () => {
    const phone = await phoneWith({samples: [createStorePregnancy()]});
    const {pregnancy} = await loadLifeStage(phone.core);
    await saveInterval(phone.core, {...pregnancy.interval, end: '2027-01-07'});
    expect(await loadLifeStage(await phone.restart())).toMatchObject({
      stage: 'cycling',
      isAfterPregnancy: true,
    });
  });

  it('ends the user’s own copy when it is ended in the store', async () => {
    const {core, store} = await phoneWith({
      samples: [createStorePregnancy({id: 'ongoing'})],
    });
    await saveInterval(core, {...PREGNANCY, start: '2026-10-03'});
    store.remove(['ongoing']);
    store.add({
      samples: [sample('pregnancy', 0, `${START}T00:00`, '2027-01-02T00:00')],
    });
    await core.refresh();
    expect((await loadLifeStage(core)).intervals).toMatchObject([
      {id: 'p', end: '2027-01-02'},
    ]);
  });

  it('does not return after it is removed', async () => {
    const {core} = await phoneWith({samples: [createStorePregnancy()]});
    await removeInterval(core, (await loadLifeStage(core)).pregnancy.interval);
    expect((await loadLifeStage(core)).intervals).toEqual([]);
  });

  it('stops counting at 44 weeks if nobody ends it', async () => {
    const {core} = await phoneWith({
      samples: [createStorePregnancy()],
      now: '2027-08-05T12:00',
    });
    expect((await loadLifeStage(core)).stage).toBe('cycling');
  });
});

describe('intervals', () => {
  it('undoing the end of a pregnancy resumes it', async () => {
    const {core} = await phoneWith();
    await saveInterval(core, PREGNANCY);
    const {undo} = await saveInterval(core, {...PREGNANCY, end: '2027-01-07'});
    await undo();
    expect((await loadLifeStage(core)).stage).toBe('pregnancy');
  });

  it('a contraceptive that ended in the store can be marked as still in use', async () => {
    const {core} = await phoneWith({
      samples: [
        sample(
          'contraceptive',
          CONTRACEPTIVE.patch,
          `${START}T00:00`,
          '2026-12-01T00:00',
        ),
      ],
    });
    const {intervals} = await loadLifeStage(core);
    await saveInterval(core, {...intervals[0], end: undefined});
    expect((await loadLifeStage(core)).contraception.method).toBe('patch');
  });

  it('a new menopause stage ends the previous one', async () => {
    const {core} = await phoneWith();
    await saveInterval(core, {id: 'm', kind: 'perimenopause', start: START});
    await setMenopauseStage(core, 'menopause');
    expect((await loadLifeStage(core)).intervals).toMatchObject([
      {kind: 'perimenopause', end: '2027-01-07'},
      {kind: 'menopause', start: '2027-01-07'},
    ]);
  });

  it('frequent hot flashes never set the stage', async () => {
    const {core} = await phoneWith({persona: 'menopause'});
    expect(await loadLifeStage(core)).toMatchObject({
      stage: 'cycling',
      tracksMenopause: true,
    });
  });
});

describe('starting weight', () => {
  const laterWeight = sample('weight', 66, '2026-12-01T08:00');

  it('is the last weight before conception', async () => {
    const {core} = await phoneWith({
      samples: [
        sample('weight', 61, '2026-08-01T08:00'),
        sample('weight', 62, '2026-09-20T08:00'),
        laterWeight,
      ],
    });
    expect((await loadPregnancyWeight(core, PREGNANCY)).startWeightKg).toBe(62);
  });

  it('is never taken from the pregnancy itself', async () => {
    const {core} = await phoneWith({samples: [laterWeight]});
    expect(
      (await loadPregnancyWeight(core, PREGNANCY)).startWeightKg,
    ).toBeUndefined();
  });
});
