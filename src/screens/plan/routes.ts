import {NewPlanScreen} from './NewPlanScreen';
import {PlanScreen} from './PlanScreen';

export const planRoutes = {
  Plan: {screen: PlanScreen, linking: 'plan'},
  NewTrainingPlan: {screen: NewPlanScreen},
};
