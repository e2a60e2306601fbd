import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
} from '@notifee/react-native';
import {textOf} from '../../i18n';
import type {LiveActivityState} from '../../models/snapshot';
import type {LiveActivityHost} from '../../services/surfaces';
import {permissions} from '../permissions';
import surfacesIOS, {type Spec} from '../specs/NativeSurfacesIOS';
import {
  listAllIds,
  ONGOING_NOTIFICATION_ID,
  postNotification,
} from './notifier';

const t = textOf('notifications');

function createActivityKitHost(bridge: Spec): LiveActivityHost {
  return {
    exists: () => bridge.hasActivity(),
    start: state => bridge.startActivity(JSON.stringify(state)),
    update: state => bridge.updateActivity(JSON.stringify(state)),
    end: () => bridge.endActivity(),
  };
}

function postOngoingNotification(state: LiveActivityState): Promise<void> {
  const [lead, ...others] = state.goals;
  const hasProgress = lead.percentText !== '';
  const lines = [
    lead.progressText,
    ...others.map(({name, progressText}) =>
      t('ongoingLine', {name, progress: progressText}),
    ),
  ];
  return postNotification(
    {
      id: ONGOING_NOTIFICATION_ID,
      title: hasProgress
        ? t('ongoingLine', {name: lead.name, progress: lead.percentText})
        : lead.name,
      subtitle: state.syncedText,
      body: lead.progressText,
      data: {link: lead.link},
      android: {
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        category: AndroidCategory.PROGRESS,
        color: lead.color.light,
        ...(hasProgress && {
          progress: {max: 100, current: Math.round(lead.share * 100)},
        }),
        style: {type: AndroidStyle.INBOX, lines},
      },
    },
    {
      id: ONGOING_NOTIFICATION_ID,
      name: t('setting.liveActivity.title'),
      description: t('setting.liveActivity.subtitle'),
      importance: AndroidImportance.LOW,
    },
    {start: state.startAt, end: state.endAt},
  );
}

const ongoingNotificationHost: LiveActivityHost = {
  async exists() {
    const {scheduled, displayed} = await listAllIds();
    return [...scheduled, ...displayed].includes(ONGOING_NOTIFICATION_ID);
  },
  async start(state) {
    const isAllowed = (await permissions.check('notifications')) === 'granted';
    if (isAllowed) {
      await postOngoingNotification(state);
    }
    return isAllowed;
  },
  update: postOngoingNotification,
  end: () => notifee.cancelNotification(ONGOING_NOTIFICATION_ID),
};

export const liveActivity = surfacesIOS
  ? createActivityKitHost(surfacesIOS)
  : ongoingNotificationHost;
