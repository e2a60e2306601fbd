import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Loaded} from '../../../components/Loaded';
import {PaywallButton, PremiumLock} from '../../../components/PremiumLock';
import {Screen} from '../../../components/Screen';
import {useTrainingProfile} from '../../../hooks/plan';
import {proposePlan} from '../../../lib/plan/planProposal';
import {PregnancyNote} from './PlanNotes';
import {ProposalCard, SampleWeekCard} from './ProposalCards';
import {ReadinessCard} from './ReadinessCard';

function PlanPreview(): ReactElement {
  return (
    <Loaded load={useTrainingProfile()} skeleton={[220, 300]}>
      {profile => {
        const proposal = proposePlan(profile);
        return (
          <>
            <ProposalCard profile={profile} proposal={proposal} />
            <SampleWeekCard profile={profile} proposal={proposal} />
            <PregnancyNote pregnancies={profile.pregnancies} />
          </>
        );
      }}
    </Loaded>
  );
}

export function LockedPlanView({hasPlan}: {hasPlan: boolean}): ReactElement {
  const {t} = useTranslation('plan');
  return (
    <Screen title={t('title')} footer={<PaywallButton feature="plan" />}>
      <PremiumLock
        compact
        feature="plan"
        title={hasPlan ? t('locked.suspendedTitle') : undefined}
        body={t(hasPlan ? 'locked.suspendedBody' : 'locked.body')}
      />
      {!hasPlan && <PlanPreview />}
      <ReadinessCard placement="plan" />
    </Screen>
  );
}
