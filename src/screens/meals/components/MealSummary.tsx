import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {FigureText} from '../../../components/Figures';
import {Grid} from '../../../components/Grid';
import {Icon} from '../../../components/Icon';
import {Meter} from '../../../components/Progress';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {sumKcal, sumNutrients} from '../../../lib/meals/mealEntry';
import {
  createMealName,
  formatServings,
  getGroupName,
} from '../../../lib/meals/mealText';
import {sumServings} from '../../../lib/meals/servings';
import {
  FOOD_GROUP_COLORS,
  FOOD_GROUPS,
  MACRONUTRIENTS,
  type MealItem,
} from '../../../models/meal';
import {GROUP_ICONS} from './groupIcons';

const MIN_SCALE_SERVINGS = 3;

interface Props {
  items: readonly MealItem[];
}

/** Each macronutrient's bar is its share of the meal's energy. */
export function EnergyCard({
  items,
  badge,
}: Props & {badge?: ReactNode}): ReactElement {
  const {t} = useTranslation('meals');
  const format = useFormat();
  const kcal = sumKcal(items);
  const totals = sumNutrients(items);
  const known = MACRONUTRIENTS.filter(({id}) => totals[id] !== undefined);
  const isPartial = known.some(({id}) =>
    items.some(({nutrients}) => nutrients[id] === undefined),
  );
  return (
    <Card>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <FigureText figure={format.figure('energy', kcal)} size="hero" />
          {badge}
        </View>
        <Text color="muted">{createMealName(items, format)}</Text>
      </View>
      {known.length > 0 && (
        <Grid maxColumnCount={3} minCellDigits={8}>
          {known.map(({id, kcalPerGram, color}) => (
            <View key={id} className="gap-1">
              <Text variant="small">{t(`summary.${id}`)}</Text>
              <Meter
                label={t(`summary.${id}`)}
                color={color}
                share={((totals[id] ?? 0) * kcalPerGram) / Math.max(1, kcal)}
              />
              <FigureText
                figure={format.figure('grams', totals[id])}
                size="cardTitle"
              />
            </View>
          ))}
        </Grid>
      )}
      {isPartial && <Text variant="caption">{t('summary.partial')}</Text>}
    </Card>
  );
}

export function FoodGroupsCard({items}: Props): ReactElement {
  const {t} = useTranslation('meals');
  const format = useFormat();
  const totals = sumServings(items);
  const rows = FOOD_GROUPS.map(group => ({
    group,
    servings: totals[group] ?? 0,
  })).filter(({group, servings}) => group !== 'other' && servings > 0);
  const scale = Math.max(
    MIN_SCALE_SERVINGS,
    ...rows.map(({servings}) => servings),
  );
  return (
    <Card title={t('summary.groups')}>
      {rows.length === 0 && (
        <Text variant="small">{t('summary.noGroups')}</Text>
      )}
      {rows.map(({group, servings}) => (
        <View key={group} className="gap-1.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Icon
              icon={GROUP_ICONS[group]}
              color={FOOD_GROUP_COLORS[group]}
              size={18}
            />
            <Text className="shrink grow">{getGroupName(group)}</Text>
            <Text variant="small">{formatServings(servings, format)}</Text>
          </View>
          <Meter
            label={getGroupName(group)}
            color={FOOD_GROUP_COLORS[group]}
            share={servings / scale}
          />
        </View>
      ))}
    </Card>
  );
}
