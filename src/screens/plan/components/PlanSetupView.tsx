import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {ConfirmSheet} from '../../../components/Sheet';
import {showToast} from '../../../contexts/toast';
import {useSaveBodyDetails} from '../../../hooks/focus';
import {useStartTrainingPlan, useTrainingProfile} from '../../../hooks/plan';
import {
  hasValidDayCount,
  proposePlan,
  type TrainingChoices,
  type TrainingProfile,
} from '../../../lib/plan/planProposal';
import type {LocalDate} from '../../../models/time';
import {BirthDateField} from '../../goals/components/BirthDateField';
import {ChoicesCard} from './ChoicesCard';
import {PregnancyNote} from './PlanNotes';
import {ProposalCard, SampleWeekCard} from './ProposalCards';

interface Props {
  title: string;
  /** Given if a plan is running. The user then confirms its replacement. */
  onReplaced?(): void;
}

function SetupForm({
  title,
  profile,
  onReplaced,
}: Props & {profile: TrainingProfile}): ReactElement {
  const {t} = useTranslation('plan');
  const startPlan = useStartTrainingPlan();
  const saveDetails = useSaveBodyDetails();
  const [choices, setChoices] = useState<TrainingChoices>({});
  const [birthDate, setBirthDate] = useState<LocalDate>();
  const [showsError, setShowsError] = useState(false);
  const [isConfirming, setConfirming] = useState(false);
  const proposal = proposePlan(profile, choices);
  const needsBirthDate = proposal.targetType === 'hr' && !profile.maxHeartRate;

  function handleStarted(): void {
    showToast({text: t('setup.started')});
    onReplaced?.();
  }

  function submitPlan(): void {
    if (!proposal.plan) {
      setShowsError(true);
      showToast({text: t('setup.birthDateMissing'), failed: true});
    } else if (onReplaced && !isConfirming) {
      setConfirming(true);
    } else {
      startPlan.mutate(proposal.plan, {onSuccess: handleStarted});
    }
  }

  function changeBirthDate(date: LocalDate): void {
    setBirthDate(date);
    saveDetails.mutate({birthDate: date});
  }

  const footer = (
    <Button
      label={t('setup.start')}
      disabled={!hasValidDayCount(proposal.days)}
      busy={startPlan.isPending}
      onPress={submitPlan}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      <PregnancyNote pregnancies={profile.pregnancies} />
      <ProposalCard showsHistory profile={profile} proposal={proposal} />
      <ChoicesCard
        profile={profile}
        proposal={proposal}
        onChange={changes => setChoices({...choices, ...changes})}
      />
      {(needsBirthDate || birthDate !== undefined) && (
        <Card>
          <BirthDateField
            value={birthDate}
            hint={t('setup.birthDateHint')}
            error={
              showsError && needsBirthDate
                ? t('setup.birthDateMissing')
                : undefined
            }
            onChange={changeBirthDate}
          />
        </Card>
      )}
      <SampleWeekCard profile={profile} proposal={proposal} />
      {isConfirming && (
        <ConfirmSheet
          title={t('setup.replace.title')}
          body={t('setup.replace.body')}
          confirmLabel={t('setup.replace.confirm')}
          busy={startPlan.isPending}
          onConfirm={submitPlan}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}

export function PlanSetupView(props: Props): ReactElement {
  const load = useTrainingProfile();
  return load.state === 'ready' ? (
    <SetupForm {...props} profile={load.data} />
  ) : (
    <Screen title={props.title}>
      <Loaded load={load} skeleton={[220, 360]}>
        {() => null}
      </Loaded>
    </Screen>
  );
}
