import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup} from '../../../components/Chip';
import {Field} from '../../../components/forms/Field';
import {Segmented} from '../../../components/Segmented';
import {hasHormoneChoice} from '../../../lib/cycle/lifeStage';
import {
  CONTRACEPTIVE_METHODS,
  type ContraceptionInterval,
  type ContraceptiveMethod,
} from '../../../models/lifeStage';

const HORMONE_ANSWERS = ['nonHormonal', 'hormonal'] as const;

interface Props {
  draft: ContraceptionInterval;
  error?: string;
  /** Not called for the method that is already selected. */
  onMethodChange(method: ContraceptiveMethod): void;
  onHormonalChange(isHormonal: boolean): void;
}

export function ContraceptionFields({
  draft,
  error,
  onMethodChange,
  onHormonalChange,
}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  return (
    <>
      <ChipGroup label={t('interval.method')}>
        {CONTRACEPTIVE_METHODS.map(method => (
          <Chip
            key={method}
            role="radio"
            label={t(`method.${method}`)}
            selected={draft.method === method}
            onPress={() => method !== draft.method && onMethodChange(method)}
          />
        ))}
      </ChipGroup>
      {hasHormoneChoice(draft.method) && (
        <Field
          label={t('interval.hormones')}
          hint={t('interval.hormonesHint')}
          error={error}>
          <Segmented
            label={t('interval.hormones')}
            segments={HORMONE_ANSWERS.map(value => ({
              value,
              label: t(`interval.${value}`),
            }))}
            value={HORMONE_ANSWERS.find(
              answer => (answer === 'hormonal') === draft.isHormonal,
            )}
            onChange={answer => onHormonalChange(answer === 'hormonal')}
          />
        </Field>
      )}
    </>
  );
}
