import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Badge, Chip, ChipGroup} from '../../../components/Chip';
import {Icon, IconDisc} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../contexts/CoreContext';
import {joinDetails} from '../../../lib/log/describeEntry';
import {FOOD_GROUP_COLORS, type MealItem} from '../../../models/meal';
import {GROUP_ICONS} from './groupIcons';
import {ItemSheet} from './ItemSheet';

function ItemRow({
  item,
  onPress,
}: {
  item: MealItem;
  onPress(): void;
}): ReactElement {
  const {t} = useTranslation('meals');
  const format = useFormat();
  const {name, grams, kcal, foodGroup, doubt} = item;
  const weight =
    grams === undefined
      ? undefined
      : format.amount('grams', grams, Number.isInteger(grams) ? 0 : 1);
  return (
    <Touchable
      className="min-h-13 flex-row items-center gap-2.5 py-1.5"
      onPress={onPress}>
      <IconDisc
        icon={GROUP_ICONS[foodGroup]}
        color={FOOD_GROUP_COLORS[foodGroup]}
      />
      <View className="flex-1">
        <Text variant="cardTitle">{name}</Text>
        <Text variant="small">
          {joinDetails([weight, format.amount('energy', kcal)])}
        </Text>
        {doubt && (
          <View className="flex-row items-center gap-1">
            <Icon icon={TriangleAlert} color="caution" size={14} />
            <Text variant="smallLabel" color="caution" className="flex-1">
              {t(`item.doubt.${doubt}`)}
            </Text>
          </View>
        )}
      </View>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Touchable>
  );
}

interface Props {
  items: readonly MealItem[];
  onChange(items: MealItem[]): void;
  /** Chips for further ways to add items. */
  children?: ReactNode;
}

export function ItemsCard({items, onChange, children}: Props): ReactElement {
  const {t} = useTranslation('meals');
  // An index past the last item stands for a new one.
  const [editedIndex, setEditedIndex] = useState<number>();
  const doubtCount = items.filter(({doubt}) => doubt).length;

  function replaceItem(index: number, ...replacement: MealItem[]): void {
    onChange([
      ...items.slice(0, index),
      ...replacement,
      ...items.slice(index + 1),
    ]);
    setEditedIndex(undefined);
  }

  return (
    <Card
      padding="rows"
      title={t('review.items')}
      aside={
        doubtCount > 0 && (
          <Badge
            color="caution"
            label={t('review.toCheck', {count: doubtCount})}
          />
        )
      }>
      {items.map((item, index) => (
        <ItemRow
          key={index}
          item={item}
          onPress={() => setEditedIndex(index)}
        />
      ))}
      <View className="mt-1.5 border-t border-line py-2.5">
        <ChipGroup label={t('review.addMore')}>
          {children}
          <Chip
            icon={Plus}
            label={t('review.byHand')}
            name={t('item.add')}
            onPress={() => setEditedIndex(items.length)}
          />
        </ChipGroup>
      </View>
      {editedIndex !== undefined && (
        <ItemSheet
          original={items.at(editedIndex)}
          onSave={item => replaceItem(editedIndex, item)}
          onRemove={
            editedIndex < items.length
              ? () => replaceItem(editedIndex)
              : undefined
          }
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Card>
  );
}
