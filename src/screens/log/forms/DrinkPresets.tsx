import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '../../../components/forms/Field';
import {Grid} from '../../../components/Grid';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../contexts/CoreContext';
import {useRecentOwnSamples} from '../../../hooks/log';
import type {DrinkPreset} from '../../../lib/log/drinks';
import {findUsualAmount} from '../../../lib/log/suggestions';
import {METRICS} from '../../../models/catalogue';
import type {AmountKind} from '../../../models/entryKind';

interface Props {
  kind: AmountKind;
  presets: DrinkPreset[];
  onSelect(preset: DrinkPreset): void;
}

/** Common servings, followed by the amount that the user types most often. */
export function DrinkPresets({kind, presets, onSelect}: Props): ReactElement {
  const {t} = useTranslation('log');
  const format = useFormat();
  const recent = useRecentOwnSamples(kind).data ?? [];
  const usualAmount = findUsualAmount(
    recent,
    presets.map(({value}) => value),
  );
  const choices =
    usualAmount === undefined
      ? presets
      : [...presets, {label: t('drink.usual'), value: usualAmount}];
  return (
    <Field label={t('drink.presets')}>
      <Grid maxColumnCount={3} minCellDigits={10}>
        {choices.map(preset => {
          const amount = format.amount(METRICS[kind].measure, preset.value);
          const [title, subtitle] =
            kind === 'water' ? [amount, preset.label] : [preset.label, amount];
          return (
            <Touchable
              key={preset.label}
              className="min-h-16 grow items-center justify-center rounded-xl bg-tint px-1 py-2"
              onPress={() => onSelect(preset)}>
              <Text variant="label" color="accent" className="text-center">
                {title}
              </Text>
              <Text variant="small" color="ink">
                {subtitle}
              </Text>
              {preset.serving !== undefined && (
                <Text variant="caption">{preset.serving}</Text>
              )}
            </Touchable>
          );
        })}
      </Grid>
    </Field>
  );
}
