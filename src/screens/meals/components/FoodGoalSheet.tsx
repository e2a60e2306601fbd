import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Chip, ChipGroup} from '../../../components/Chip';
import {Stepper} from '../../../components/forms/Stepper';
import {Segmented} from '../../../components/Segmented';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {showToast} from '../../../contexts/toast';
import {
  useRemoveFoodGoal,
  useRestoreFoodGoal,
  useSaveFoodGoal,
} from '../../../hooks/foodGoals';
import {
  changePeriod,
  getCurrentChoice,
  getDefaultChoice,
  getDirection,
  getTargetRange,
} from '../../../lib/meals/foodGoals';
import {formatServings} from '../../../lib/meals/mealText';
import {
  FOOD_GOAL_PERIODS,
  type FoodGoal,
  type GoalGroup,
} from '../../../models/foodGoal';
import {GROUP_ICONS} from './groupIcons';

interface Props {
  /** Absent for a new goal, which is chosen among `freeGroups`. */
  goal?: FoodGoal;
  freeGroups: readonly GoalGroup[];
  onClose(): void;
}

function RemoveButton({
  goal,
  onClose,
}: {
  goal: FoodGoal;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation(['meals', 'common']);
  const {mutate: removeGoal} = useRemoveFoodGoal();
  const {mutate: restoreGoal} = useRestoreFoodGoal();

  function closeWithUndo(): void {
    onClose();
    showToast({
      text: t('goals.removed', {name: t(`goals.name.${goal.group}`)}),
      action: {
        label: t('common:action.undo'),
        onPress: () => restoreGoal(goal),
      },
    });
  }

  return (
    <Button
      look="danger"
      icon={Trash}
      label={t('item.remove')}
      className="grow"
      onPress={() => removeGoal(goal, {onSuccess: closeWithUndo})}
    />
  );
}

export function FoodGoalSheet({
  goal,
  freeGroups,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation(['meals', 'common']);
  const format = useFormat();
  const save = useSaveFoodGoal();
  const [choice, setChoice] = useState(() =>
    goal ? getCurrentChoice(goal) : getDefaultChoice(freeGroups[0]),
  );
  const {group, period, servings} = choice;
  const {min, max} = getTargetRange(choice);
  const footer = (
    <View className="flex-row flex-wrap gap-2.5">
      {goal && <RemoveButton goal={goal} onClose={onClose} />}
      <Button
        label={t('common:action.save')}
        busy={save.isPending}
        className="grow-[3]"
        onPress={() => save.mutate(choice, {onSuccess: onClose})}
      />
    </View>
  );
  return (
    <Sheet
      title={t(goal ? `goals.name.${group}` : 'goals.new')}
      footer={footer}
      onClose={onClose}>
      {!goal && (
        <ChipGroup label={t('goals.choose')}>
          {freeGroups.map(option => (
            <Chip
              key={option}
              role="radio"
              icon={GROUP_ICONS[option]}
              label={t(`goals.name.${option}`)}
              selected={option === group}
              onPress={() => setChoice(getDefaultChoice(option))}
            />
          ))}
        </ChipGroup>
      )}
      <Segmented
        label={t('goals.period')}
        segments={FOOD_GOAL_PERIODS.map(value => ({
          value,
          label: t(`goals.${value}`),
        }))}
        value={period}
        onChange={newPeriod => setChoice(changePeriod(choice, newPeriod))}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="cardTitle">{t(`goals.${getDirection(group)}`)}</Text>
        <Stepper
          name={t('goals.targetName')}
          shown={formatServings(servings, format)}
          onLess={
            servings > min
              ? () => setChoice({...choice, servings: servings - 1})
              : undefined
          }
          onMore={
            servings < max
              ? () => setChoice({...choice, servings: servings + 1})
              : undefined
          }
        />
      </View>
      <View className="gap-1 rounded-lg bg-inset p-3">
        <Text>{t(`goals.serving.${group}`)}</Text>
        <Text variant="small">
          {t(
            goal && goal.period !== period
              ? 'goals.restarts'
              : `goals.rule.${getDirection(group)}`,
          )}
        </Text>
      </View>
    </Sheet>
  );
}
