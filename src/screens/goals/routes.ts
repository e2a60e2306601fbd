import {BreakScreen} from './BreakScreen';
import {BreaksScreen} from './BreaksScreen';
import {GoalFormScreen} from './GoalFormScreen';
import {GoalScreen} from './GoalScreen';

export const goalsRoutes = {
  GoalForm: {screen: GoalFormScreen},
  Goal: {screen: GoalScreen, linking: 'goals/:id'},
  Breaks: {screen: BreaksScreen, linking: 'breaks'},
  Break: {screen: BreakScreen},
};
