import {describe, expect, it} from 'vitest';
import {formatterFor} from '../../../test/support/phone';
import {validateFeed} from './feedForm';
import {computeFeedTotals, getMilkFigure} from './feeds';

const NOW = 1000;
const FORM = {
  id: 'f',
  kind: 'pump',
  start: NOW,
  side: 'left',
  durationText: '',
  volumeText: '90',
};

describe('validateFeed', () => {
  const validateChanges = changes =>
    validateFeed({...FORM, ...changes}, NOW, formatterFor());

  it('reads a decimal comma', () => {
    expect(validateChanges({volumeText: '92,5'}).value.volumeMl).toBe(92.5);
  });

  it('names the range of a duration', () => {
    expect(validateChanges({durationText: '181'}).errors.duration).toBe(
      'Enter a value from 1 min to 180 min.',
    );
  });

  it('rejects a time in the future', () => {
    expect(validateChanges({start: NOW + 1}).errors.start).toBe(
      'Choose a time that has passed.',
    );
  });

  it('ignores a hidden amount after the kind changes to a breastfeed', () => {
    expect(validateChanges({kind: 'breast', volumeText: 'abc'}).value).toEqual({
      id: 'f',
      kind: 'breast',
      start: NOW,
      side: 'left',
    });
  });

  it('shows 3.5 fl oz as it was typed', () => {
    const format = formatterFor('US');
    const {volumeMl} = validateFeed(
      {...FORM, volumeText: '3.5'},
      NOW,
      format,
    ).value;
    expect(getMilkFigure(volumeMl, format)).toEqual({
      value: '3.5',
      unit: 'fl oz',
    });
  });
});

it('keeps pumping apart from feeds in a day’s totals', () => {
  const feeds = [
    {kind: 'breast', durationMin: 12},
    {kind: 'breast'},
    {kind: 'pump', durationMin: 20, volumeMl: 80},
    {kind: 'pump', volumeMl: 45},
  ];
  expect(computeFeedTotals(feeds)).toEqual({
    feedCount: 2,
    nursingMin: 12,
    bottleMl: undefined,
    pumpedMl: 125,
  });
});
