import {expect, test} from 'vitest';
import {formatterFor} from '../../../test/support/phone';
import {valueAxis} from './axes';

test.each([[[93, 100]], [[100, 100]], [[0, 100]]])(
  'the axis for percentages of %j ends at 100',
  values => {
    expect(valueAxis(values, 'percent', formatterFor()).max).toBe(100);
  },
);
