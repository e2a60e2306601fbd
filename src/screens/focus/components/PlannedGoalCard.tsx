import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Stepper} from '../../../components/forms/Stepper';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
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

function UnsetWeightCard({
  fit,
  dropButton,
}: {
  fit: WeightFit;
  dropButton: ReactElement;
}): ReactElement {
  const {t} = useTranslation(['focus', 'goals']);
  const restriction = findLossRestriction(fit.body);
  return (
    <Card>
      <FitHeader
        fit={fit}
        subtitle={t(restriction ? 'plan.noWeightGoal' : 'plan.weightPending')}>
        {dropButton}
      </FitHeader>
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
  onChange(setting: number): void;
  onDrop(): void;
}

export function PlannedGoalCard({
  goal: {fit, target},
  onChange,
  onDrop,
}: Props): ReactElement | null {
  const {t} = useTranslation(['focus', 'goals']);

  const dropButton = (
    <Touchable
      aria-label={t('plan.dropNamed', {name: getFitName(fit)})}
      className="-my-1 h-11 w-11 items-center justify-center"
      onPress={() => onDrop()}>
      <Icon icon={Trash2} color="muted" size={18} />
    </Touchable>
  );
  if (!target) {
    return fit.metric === 'weight' ? (
      <UnsetWeightCard fit={fit} dropButton={dropButton} />
    ) : null;
  }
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
      <EvidenceView fit={fit} target={target} aside={dropButton} />
    </Card>
  );
}
