import Activity from 'lucide-react-native/icons/activity';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flower from 'lucide-react-native/icons/flower-2';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {SwitchRow} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {
  useNotificationSettings,
  useSaveNotificationSettings,
} from '../../hooks/notifications';
import {useChangePermission} from '../../hooks/settings';
import {
  MAX_NOTIFICATIONS_PER_DAY,
  type NotificationSettings,
} from '../../models/notification';
import {CycleReminderExample} from './components/CycleReminderExample';
import {QuietHoursFields} from './components/QuietHoursFields';

const SWITCH_STYLES = {
  goalNudge: {icon: Target, color: 'activity'},
  goalMet: {icon: CircleCheck, color: 'nutrition'},
  liveActivity: {icon: Activity, color: 'water'},
  readiness: {icon: Sunrise, color: 'body'},
  training: {icon: Timer, color: 'workout'},
  checkIn: {icon: CalendarCheck, color: 'accent'},
  cycle: {icon: Flower, color: 'cycle'},
  isCycleDiscreet: {icon: EyeOff, color: 'cycle'},
  hasQuietHours: {icon: MoonStar, color: 'sleep'},
} as const;

function SettingGroups({
  settings,
}: {
  settings: NotificationSettings;
}): ReactElement {
  const {t} = useTranslation('notifications');
  const {mutate: save} = useSaveNotificationSettings();
  const renderSwitch = (name: keyof typeof SWITCH_STYLES): ReactElement => (
    <SwitchRow
      {...SWITCH_STYLES[name]}
      title={t(`setting.${name}.title`)}
      subtitle={t(`setting.${name}.subtitle`)}
      value={settings[name]}
      onChange={value => save({[name]: value})}
    />
  );
  const timeSensitive = t('group.timeSensitive');
  return (
    <>
      <Card>
        <Text>{t('limit', {count: MAX_NOTIFICATIONS_PER_DAY})}</Text>
      </Card>
      <Card title={t('group.goals')} aside={timeSensitive} padding="rows">
        {renderSwitch('goalNudge')}
        {renderSwitch('goalMet')}
        {renderSwitch('liveActivity')}
      </Card>
      <Card title={t('group.plan')} padding="rows">
        {renderSwitch('readiness')}
        {renderSwitch('training')}
        {renderSwitch('checkIn')}
      </Card>
      <Card title={t('group.cycle')} aside={timeSensitive} padding="rows">
        {renderSwitch('cycle')}
        {settings.cycle && (
          <>
            {renderSwitch('isCycleDiscreet')}
            <CycleReminderExample isDiscreet={settings.isCycleDiscreet} />
          </>
        )}
      </Card>
      <Card padding="rows">
        {renderSwitch('hasQuietHours')}
        {settings.hasQuietHours && (
          <QuietHoursFields settings={settings} onChange={save} />
        )}
      </Card>
    </>
  );
}

export function NotificationsScreen(): ReactElement {
  const {t} = useTranslation(['notifications', 'common']);
  const {mutate: changePermission} = useChangePermission();
  return (
    <Screen title={t('title')}>
      <Loaded load={useNotificationSettings()} skeleton={[72, 240, 240]}>
        {({settings, permission}) => (
          <>
            {permission !== 'granted' && (
              <Notice
                icon={BellOff}
                title={t('permission.title')}
                body={t('permission.body')}
                action={{
                  label: t(
                    permission === 'askable'
                      ? 'permission.request'
                      : 'common:access.allow',
                  ),
                  onPress: () => changePermission('notifications'),
                }}
              />
            )}
            <SettingGroups settings={settings} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
