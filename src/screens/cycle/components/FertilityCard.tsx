import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Chip, ChipGroup} from '../../../components/Chip';
import type {DayValues} from '../../../lib/cycle/cycleDay';
import {
  getMucusName,
  getOvulationResultName,
  getPregnancyResultName,
} from '../../../lib/cycle/cycleText';
import {metricName} from '../../../lib/health/names';
import {
  MUCUS,
  OVULATION_RESULT,
  PREGNANCY_RESULT,
} from '../../../models/categories';

const CHOICE_GROUPS = [
  {
    metric: 'cervicalMucus',
    getName: getMucusName,
    codes: [
      MUCUS.dry,
      MUCUS.sticky,
      MUCUS.creamy,
      MUCUS.watery,
      MUCUS.eggWhite,
    ],
  },
  {
    metric: 'ovulationTest',
    getName: getOvulationResultName,
    codes: [
      OVULATION_RESULT.negative,
      OVULATION_RESULT.high,
      OVULATION_RESULT.positive,
      OVULATION_RESULT.unclear,
    ],
  },
  {
    metric: 'pregnancyTest',
    getName: getPregnancyResultName,
    codes: [
      PREGNANCY_RESULT.negative,
      PREGNANCY_RESULT.positive,
      PREGNANCY_RESULT.unclear,
    ],
  },
] as const;

interface Props {
  values: DayValues;
  onChange(changes: DayValues): void;
}

export function FertilityCard({values, onChange}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  return (
    <Card title={t('day.fertility')}>
      {CHOICE_GROUPS.map(({metric, getName, codes}) => (
        <ChipGroup key={metric} label={metricName(metric)}>
          {codes.map(code => (
            <Chip
              key={code}
              label={getName(code)}
              name={`${metricName(metric)}: ${getName(code)}`}
              selected={values[metric] === code}
              onPress={() =>
                onChange({[metric]: values[metric] === code ? undefined : code})
              }
            />
          ))}
        </ChipGroup>
      ))}
    </Card>
  );
}
