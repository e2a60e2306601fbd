import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {usePlanProposal} from '../../../hooks/focus';
import {describePlanBasis, getPlanTitle} from '../../../lib/focus/focusText';
import {
  addGoal,
  dropGoal,
  NO_CHOICES,
  setEffort,
  setSetting,
} from '../../../lib/focus/planChoices';
import {
  draftPlan,
  getAddableKeys,
  hasFittedGoal,
} from '../../../lib/focus/planDraft';
import {isActive} from '../../../lib/goals/targets';
import type {FocusId} from '../../../models/focus';
import {EffortPicker} from '../../goals/components/EffortPicker';
import {AddGoalCard} from './AddGoalCard';
import {PlanChangesCard} from './PlanChangesCard';
import {PlannedGoalCard} from './PlannedGoalCard';
import {ReportOrderPreview} from './ReportOrderPreview';
import {StartPlanButton} from './StartPlanButton';

interface Props {
  focus: FocusId;
  /** Replaces the screen's standard header. */
  renderHeader?(title: string): ReactNode;
  submitLabel: string;
  onStarted?(): void;
}

/** The fitted plan, adjustable until it is started. */
export function PlanEditor({
  focus,
  renderHeader,
  submitLabel,
  onStarted,
}: Props): ReactElement {
  const {t} = useTranslation('focus');
  const [choices, setChoices] = useState(NO_CHOICES);
  const load = usePlanProposal(focus, choices.addedKeys);
  const draft = load.data && draftPlan(load.data, choices);
  const title = getPlanTitle(load.data);

  const submitButton = (
    <StartPlanButton label={submitLabel} draft={draft} onStarted={onStarted} />
  );
  return (
    <Screen title={renderHeader ? undefined : title} footer={submitButton}>
      {renderHeader?.(title)}
      <Loaded load={load} skeleton={[90, 240, 240]}>
        {proposal =>
          draft && (
            <>
              <Text className="px-2 pb-1">
                {describePlanBasis(proposal, draft)}
              </Text>
              {proposal.storedGoals.some(isActive) && (
                <PlanChangesCard draft={draft} />
              )}
              {hasFittedGoal(draft) && (
                <Card>
                  <EffortPicker
                    value={draft.effort}
                    onChange={effort => setChoices(setEffort(choices, effort))}
                  />
                  <Text variant="small" className="-mt-1 text-center">
                    {t(`plan.effort.${draft.effort}`)}
                  </Text>
                </Card>
              )}
              {draft.goals.map(goal => (
                <PlannedGoalCard
                  key={goal.id}
                  goal={goal}
                  onChange={setting =>
                    setChoices(setSetting(choices, goal.fit.metric, setting))
                  }
                  onDrop={() => setChoices(dropGoal(choices, goal.fit.metric))}
                />
              ))}
              <AddGoalCard
                keys={getAddableKeys(draft)}
                onAdd={key => setChoices(addGoal(choices, focus, key))}
              />
              <ReportOrderPreview focus={focus} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
