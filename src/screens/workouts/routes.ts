import {WorkoutExportScreen} from './WorkoutExportScreen';
import {WorkoutScreen} from './WorkoutScreen';
import {WorkoutsScreen} from './WorkoutsScreen';

export const workoutsRoutes = {
  Workouts: {screen: WorkoutsScreen, linking: 'workouts'},
  Workout: {screen: WorkoutScreen, linking: 'workouts/:date/:id'},
  WorkoutExport: {
    screen: WorkoutExportScreen,
    linking: 'workouts/:date/:id/export',
  },
};
