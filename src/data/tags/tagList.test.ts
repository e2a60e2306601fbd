import {beforeEach, expect, test} from 'vitest';
import {phoneWith} from '../../../test/support/phone';
import {PRESET_TAGS} from '../../models/dayTag';
import {DAY_TAGS} from './dayTags';
import {deleteTag, loadTagList, renameTag, saveTag, setDayTag} from './tagList';

const DATES = ['2027-01-05', '2027-01-06'];
let core;

const loadCustomTags = async () =>
  (await loadTagList(core)).slice(PRESET_TAGS.length);

beforeEach(async () => {
  ({core} = await phoneWith());
  await saveTag(core, {tag: 'Office', dates: DATES});
});

test('the list has the presets first, then custom tags alphabetically', async () => {
  await saveTag(core, {tag: 'choir', dates: []});
  const tags = (await loadTagList(core)).map(({tag}) => tag);
  expect(tags).toEqual([...PRESET_TAGS, 'choir', 'Office']);
});

test('a custom tag stays in the list after its last day is untagged', async () => {
  for (const date of DATES) {
    await setDayTag(core, {date, tag: 'Office', isTagged: false});
  }
  expect(await loadCustomTags()).toEqual([{tag: 'Office', dates: []}]);
});

test('untagging a day also removes the spelling that another phone synced', async () => {
  await core.records.put(DAY_TAGS, {date: DATES[1], tag: 'office'});
  await setDayTag(core, {date: DATES[1], tag: 'Office', isTagged: false});
  expect(await loadCustomTags()).toEqual([{tag: 'Office', dates: [DATES[0]]}]);
});

test.each(['Studio', 'OFFICE', 'Office'])(
  'renaming to %s keeps the days',
  async newTag => {
    await renameTag(core, {tag: 'Office', newTag});
    expect(await loadCustomTags()).toEqual([{tag: newTag, dates: DATES}]);
  },
);

test('deleting a tag leaves the other tags of its days', async () => {
  await setDayTag(core, {date: DATES[0], tag: 'travel', isTagged: true});
  await deleteTag(core, 'Office');
  expect(await loadCustomTags()).toEqual([]);
  expect(await core.records.list(DAY_TAGS)).toEqual([
    {date: DATES[0], tag: 'travel'},
  ]);
});
