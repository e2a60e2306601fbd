import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Chip, ChipGroup} from '../../../components/Chip';
import {AmountField, TextField} from '../../../components/forms/TextField';
import {FormSheet} from '../../../components/FormSheet';
import {Grid} from '../../../components/Grid';
import {Segmented} from '../../../components/Segmented';
import {useFormat} from '../../../contexts/CoreContext';
import {amountAsTyped} from '../../../lib/input/parseAmount';
import {
  changeFigures,
  changeGrams,
  createItemForm,
  validateItemForm,
} from '../../../lib/meals/itemForm';
import {getGroupName} from '../../../lib/meals/mealText';
import {FOOD_GROUPS, type MealItem} from '../../../models/meal';

const PORTION_FACTORS = [0.5, 1, 1.5, 2, 3];

interface Props {
  /** Absent for a new item. */
  original?: MealItem;
  initialName?: string;
  onSave(item: MealItem): void;
  onRemove?(): void;
  onClose(): void;
}

export function ItemSheet({
  original,
  initialName = original?.name ?? '',
  onSave,
  onRemove,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation(['meals', 'common']);
  const format = useFormat();
  const [initialForm] = useState(() => ({
    ...createItemForm(original, format),
    name: initialName,
  }));
  const [form, setForm] = useState(initialForm);
  const [showsErrors, setShowsErrors] = useState(false);
  const {item, errors: allErrors} = validateItemForm(form, format);
  const errors = showsErrors ? allErrors : {};
  const formatPortion = (factor: number): string =>
    amountAsTyped('grams', factor * (original?.grams ?? 0), format);
  const footer = (
    <View className="flex-row flex-wrap gap-2.5">
      {onRemove && (
        <Button
          look="danger"
          icon={Trash}
          label={t('item.remove')}
          className="grow"
          onPress={onRemove}
        />
      )}
      <Button
        label={t('common:action.done')}
        className="grow-[3]"
        onPress={() => (item ? onSave(item) : setShowsErrors(true))}
      />
    </View>
  );
  return (
    <FormSheet
      title={t(original ? 'item.edit' : 'item.add')}
      isDirty={form !== initialForm}
      footer={footer}
      onClose={onClose}>
      <TextField
        label={t('item.name')}
        value={form.name}
        error={errors.name}
        hint={original?.source && t('item.source', {source: original.source})}
        onChangeText={name => setForm({...form, name})}
      />
      {original?.grams !== undefined && (
        <Segmented
          label={t('item.portion')}
          segments={PORTION_FACTORS.map(value => ({
            value,
            label: `× ${format.trimmed(value, 1)}`,
          }))}
          value={PORTION_FACTORS.find(
            factor => formatPortion(factor) === form.grams,
          )}
          onChange={factor =>
            setForm(changeGrams(form, formatPortion(factor), format))
          }
        />
      )}
      <Grid maxColumnCount={3} minCellDigits={12}>
        <AmountField
          measure="grams"
          label={t('item.grams')}
          value={form.grams}
          error={errors.grams}
          hint={original?.grams === undefined ? t('item.optional') : undefined}
          onChangeText={text => setForm(changeGrams(form, text, format))}
        />
        <AmountField
          measure="energy"
          label={t('item.kcal')}
          value={form.kcal}
          error={errors.kcal}
          onChangeText={kcal => setForm(changeFigures(form, {kcal}, format))}
        />
        <AmountField
          measure="index"
          label={t('item.servings')}
          value={form.servings}
          placeholder={item && format.trimmed(item.servings, 1)}
          error={errors.servings}
          hint={original ? undefined : t('item.optional')}
          onChangeText={servings =>
            setForm(changeFigures(form, {servings}, format))
          }
        />
      </Grid>
      <ChipGroup label={t('item.group')}>
        {FOOD_GROUPS.map(foodGroup => (
          <Chip
            key={foodGroup}
            role="radio"
            label={getGroupName(foodGroup)}
            selected={foodGroup === form.foodGroup}
            onPress={() => setForm(changeFigures(form, {foodGroup}, format))}
          />
        ))}
      </ChipGroup>
    </FormSheet>
  );
}
