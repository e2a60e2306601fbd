import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {formatterFor, sample} from '../../../test/support/phone';
import {parseClinicalRecord} from './clinicalRecord';
import {validateCondition} from './conditionForm';
import {describeDiagnosis} from './describeDiagnosis';

const format = formatterFor();

function parseJson(fhir) {
  const record = sample('condition', 1, '2026-02-03T10:00', undefined, {
    source: 'Clinic',
    detail: {name: 'Display name', fhir},
  });
  return parseClinicalRecord(record, format.calendar);
}
const parseResource = resource => parseJson(JSON.stringify(resource));

describe('parseClinicalRecord', () => {
  it('reads an R4 resource', () => {
    const resource = {
      clinicalStatus: {coding: [{code: 'remission'}]},
      code: {
        coding: [
          {
            system: 'http://snomed.info/sct',
            code: '195967001',
            display: 'Asthma',
          },
        ],
      },
      onsetDateTime: '2019-05-03T09:00:00+02:00',
      recordedDate: '2019-06-01',
    };
    expect(parseResource(resource)).toMatchObject({
      name: 'Asthma',
      source: 'Clinic',
      status: 'remission',
      onsetDate: '2019-05-03',
      recordedDate: '2019-06-01',
      code: {code: '195967001'},
    });
  });

  it('reads the plain codes of a DSTU2 resource', () => {
    expect(
      parseResource({
        clinicalStatus: 'relapse',
        verificationStatus: 'provisional',
      }),
    ).toMatchObject({status: 'active', isUnconfirmed: true});
  });

  it.each(['refuted', 'entered-in-error'])(
    'leaves out a record marked %s',
    code => {
      expect(
        parseResource({verificationStatus: {coding: [{code}]}}),
      ).toBeUndefined();
    },
  );

  it.each([
    ['2019', '2019'],
    ['2019-05', 'May 2019'],
    ['2019-13-45', undefined],
  ])('shows an onset of %s as %s', (onsetDateTime, expected) => {
    expect(
      describeDiagnosis(parseResource({onsetDateTime}), format).onset,
    ).toBe(expected);
  });

  it('keeps the display name whatever the resource holds', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.json()), fhir => {
        expect(parseJson(fhir).name).toBe('Display name');
      }),
    );
  });
});

describe('validateCondition', () => {
  const validateName = name =>
    validateCondition(
      {id: 'c', name, status: 'active', recordedDate: '2027-01-07'},
      '2027-01-07',
    );

  it('normalises whitespace in the name', () => {
    expect(validateName('  Gestational \n diabetes ').value.name).toBe(
      'Gestational diabetes',
    );
  });

  it.each([
    ['  ', 'Enter the condition’s name.'],
    ['a'.repeat(81), 'Use at most 80 characters. This has 81.'],
  ])('rejects the name "%s"', (name, expected) => {
    expect(validateName(name).errors.name).toBe(expected);
  });
});
