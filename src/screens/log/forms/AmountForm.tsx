import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MomentField} from '../../../components/forms/MomentField';
import {AmountField} from '../../../components/forms/TextField';
import {Grid} from '../../../components/Grid';
import {Segmented} from '../../../components/Segmented';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {useEntryForm, type EntryForm} from '../../../hooks/useEntryForm';
import {getDrinkPresets, getStandardDrinkGrams} from '../../../lib/log/drinks';
import {getEntryKindName} from '../../../lib/log/entryKinds';
import {
  defineAmountForm,
  type AmountDraft,
} from '../../../lib/log/forms/amountForm';
import {METRICS} from '../../../models/catalogue';
import type {AmountKind} from '../../../models/entryKind';
import {DrinkPresets} from './DrinkPresets';
import {FormFrame, type FormProps} from './FormFrame';

const MODES = ['amount', 'serving'] as const;

function ServingFields({form}: {form: EntryForm<AmountDraft>}): ReactElement {
  const {t} = useTranslation('log');
  const {draft, errors, update} = form;
  return (
    <Grid maxColumnCount={2} minCellDigits={14}>
      <AmountField
        measure="volume"
        label={t('field.volume')}
        value={draft.volume}
        error={errors.volume}
        onChangeText={volume => update({volume})}
      />
      <AmountField
        measure="finePercent"
        label={t('field.strength')}
        value={draft.strength}
        error={errors.strength}
        onChangeText={strength => update({strength})}
      />
    </Grid>
  );
}

export function AmountForm({
  kind,
  ...props
}: FormProps & {kind: AmountKind}): ReactElement {
  const {t} = useTranslation('log');
  const format = useFormat();
  const form = useEntryForm(defineAmountForm(kind), props);
  const {draft, errors, update} = form;
  const presets = props.original ? [] : getDrinkPresets(kind, format);
  return (
    <FormFrame {...props} title={getEntryKindName(kind)} form={form}>
      {presets.length > 0 && (
        <DrinkPresets
          kind={kind}
          presets={presets}
          onSelect={preset => form.submit({preset})}
        />
      )}
      {kind === 'alcohol' && (
        <Segmented
          label={t('drink.modeLabel')}
          segments={MODES.map(mode => ({
            value: mode,
            label: t(`drink.mode.${mode}`),
          }))}
          value={draft.mode}
          onChange={mode => update({mode})}
        />
      )}
      {draft.mode === 'serving' ? (
        <ServingFields form={form} />
      ) : (
        <AmountField
          measure={METRICS[kind].measure}
          label={t(`field.amount.${kind}`)}
          autoFocus={!props.original && presets.length === 0}
          value={draft.amount}
          error={errors.amount}
          onChangeText={amount => update({amount})}
          onSubmitEditing={() => form.submit()}
        />
      )}
      <MomentField
        value={draft.time}
        error={errors.time}
        timeLabel={kind === 'exercise' ? t('field.finished') : undefined}
        onChange={time => update({time})}
      />
      {kind === 'alcohol' && (
        <Text variant="small">
          {t('drink.standardDrink', {
            grams: getStandardDrinkGrams(format.locale.region),
          })}
        </Text>
      )}
      {kind === 'caffeine' && presets.length > 0 && (
        <Text variant="small">{t('drink.caffeineVaries')}</Text>
      )}
      {(kind === 'exercise' || kind === 'activeEnergy') && (
        <Text variant="small">{t('field.addsToRecorded')}</Text>
      )}
    </FormFrame>
  );
}
