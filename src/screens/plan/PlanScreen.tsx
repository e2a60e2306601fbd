import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useTrainingPlan} from '../../hooks/plan';
import type {LocalDate} from '../../models/time';
import {ActivePlanView} from './components/ActivePlanView';
import {LockedPlanView} from './components/LockedPlanView';
import {PlanSetupView} from './components/PlanSetupView';

/** `date` opens that day's session. */
type Params = {date?: LocalDate} | undefined;

export function PlanScreen({
  route: {params},
}: StaticScreenProps<Params>): ReactElement {
  const {t} = useTranslation('plan');
  const load = useTrainingPlan();
  const overview = load.data;
  switch (overview?.status) {
    case 'active':
      return (
        <ActivePlanView
          key={`${overview.input.plan.id}/${params?.date}`}
          overview={overview}
          initialDate={params?.date}
        />
      );
    case 'none':
      return <PlanSetupView title={t('title')} />;
    case 'locked':
      return <LockedPlanView hasPlan={overview.hasPlan} />;
    default:
      return (
        <Screen title={t('title')}>
          <Loaded load={load} skeleton={[220, 360]}>
            {() => null}
          </Loaded>
        </Screen>
      );
  }
}
