import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {createLinkQueue} from '../../data/surfaces/linkQueue';
import type {LinkSource} from '../../services/surfaces';
import surfacesIOS from '../specs/NativeSurfacesIOS';

const queue = createLinkQueue();

function queueNotificationLink(notification: Notification | undefined): void {
  const link = notification?.data?.link;
  if (typeof link === 'string') {
    queue.push(link);
  }
}

export function handleNotificationPress({type, detail}: Event): void {
  if (type === EventType.PRESS) {
    queueNotificationLink(detail.notification);
  }
}

/** Call it when the bundle loads, since links can arrive before the navigator mounts. */
export function listenForLinks(): void {
  notifee.onForegroundEvent(handleNotificationPress);
  Linking.addEventListener('url', ({url}) => queue.push(url));
  void surfacesIOS?.takePendingLink().then(link => link && queue.push(link));
}

export const links: LinkSource = {
  subscribe(listener) {
    // iOS reports the notification that launched the app as a foreground event.
    if (Platform.OS === 'android') {
      void notifee
        .getInitialNotification()
        .then(initial => queueNotificationLink(initial?.notification));
    }
    return queue.subscribe(listener);
  },
};
