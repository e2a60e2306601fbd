import {AnswerScreen} from '../surfaces/AnswerScreen';
import {SurfacesScreen} from '../surfaces/SurfacesScreen';
import {NotificationsScreen} from './NotificationsScreen';

export const notificationsRoutes = {
  Notifications: {
    screen: NotificationsScreen,
    linking: 'settings/notifications',
  },
  Surfaces: {screen: SurfacesScreen, linking: 'settings/widgets'},
  Answer: {screen: AnswerScreen, linking: 'answer/:id'},
};
