import Flame from 'lucide-react-native/icons/flame';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Badge} from '../../../components/Chip';
import {Stepper} from '../../../components/forms/Stepper';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import type {PlannedGoal} from '../../../lib/focus/planDraft';
import {
  getFitName,
  getSetting,
  getStepperRange,
  type GoalFit,
} from '../../../lib/goals/goalFit';
import {formatShortAmount} from '../../../lib/goals/goalText';
import {
  findLossRestriction,
  type WeightFit,
} from '../../../lib/goals/weightTarget';
import {clamp} from '../../../lib/stats';
import {BodyDetailsForm} from '../../goals/components/BodyDetailsForm';
import {EvidenceView} from '../../goals/components/EvidenceView';
import {FitHeader} from '../../goals/components/FitHeader';

interface StepperProps {
  fit: GoalFit;
  setting: number;
  onChange(setting: number): void;
}

function SettingStepper({fit, setting, onChange}: StepperProps): ReactElement {
  const format = useFormat();
  const {min, max, step} = getStepperRange(fit, format.units);

  function createStepHandler(offset: number): (() => void) | undefined {
    const next = clamp(setting + offset, min, max);
    return next === setting ? undefined : () => onChange(next);
  }

  return (
    <Stepper
      name={getFitName(fit)}
      shown={formatShortAmount(fit.metric, setting, format)}
      onLess={createStepHandler(-step)}
      onMore={createStepHandler(step)}
    />
  );
}

function UnsetWeightCard({fit}: {fit: WeightFit}): ReactElement {
  const {t} = useTranslation(['focus', 'goals']);
  const restriction = findLossRestriction(fit.body);
  return (
    <Card>
      <FitHeader
        fit={fit}
        subtitle={t(restriction ? 'plan.noWeightGoal' : 'plan.weightPending')}
      />
      {restriction ? (
        <Text variant="small">
          {t(`goals:weight.restriction.${restriction}`)}
        </Text>
      ) : (
        <BodyDetailsForm body={fit.body} />
      )}
    </Card>
  );
}

interface Props {
  goal: PlannedGoal;
  /** Whether to say if the goal is kept from the running plan or added. */
  showsChange: boolean;
  onChange(setting: number): void;
  onDrop(): void;
}

export function PlannedGoalCard({
  goal: {fit, target, predecessor},
  showsChange,
  onChange,
  onDrop,
}: Props): ReactElement | null {
  const {t} = useTranslation(['focus', 'goals']);
  const format = useFormat();
  if (!target) {
    return fit.metric === 'weight' ? <UnsetWeightCard fit={fit} /> : null;
  }
  const dropButton = (
    <View className="-my-1">
      <IconButton
        icon={Trash2}
        ground="none"
        label={t('plan.dropNamed', {name: getFitName(fit)})}
        onPress={onDrop}
      />
    </View>
  );
  const changeBadge = predecessor ? (
    <Badge
      icon={Flame}
      label={t(
        predecessor.target === target.value || fit.metric === 'weight'
          ? 'plan.kept'
          : 'plan.keptChanged',
        {
          before: formatShortAmount(fit.metric, predecessor.target, format),
        },
      )}
    />
  ) : (
    <Badge label={t('plan.added')} color="good" />
  );
  return (
    <Card>
      <FitHeader
        fit={fit}
        subtitle={
          fit.metric === 'weight' ? t('goals:weight.final') : undefined
        }>
        <SettingStepper
          fit={fit}
          setting={getSetting(target)}
          onChange={onChange}
        />
      </FitHeader>
      {showsChange && <View className="flex-row">{changeBadge}</View>}
      <EvidenceView fit={fit} target={target} aside={dropButton} />
    </Card>
  );
}
