import {useNavigation} from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {StageBanner} from '../cycle/components/StageBanner';
import {SummaryCard} from '../assistant/components/SummaryCard';
import {FocusCard} from '../focus/components/FocusCard';
import {BreakBanner} from '../goals/components/BreakBanner';
import {ReadinessCard} from '../plan/components/ReadinessCard';
import {ReportCards} from '../reports/components/ReportCards';
import {DayCard} from './components/DayCard';
import {ShortcutRow} from './components/ShortcutRow';
import {WeeklyComparisonCard} from './components/WeeklyComparisonCard';

export function TodayScreen(): ReactElement {
  const {t} = useTranslation(['today', 'common', 'assistant']);
  const navigation = useNavigation();
  const actions = (
    <>
      <IconButton
        icon={MessageCircle}
        label={t('assistant:title')}
        onPress={() => navigation.navigate('Assistant')}
      />
      <IconButton
        icon={Settings}
        label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <Screen title={t('common:tab.Today')} actions={actions} pullsToRefresh>
      <FocusCard />
      <StageBanner />
      <BreakBanner />
      <ShortcutRow />
      <DayCard />
      <ReadinessCard placement="today" />
      <WeeklyComparisonCard />
      <ReportCards />
      <SummaryCard />
    </Screen>
  );
}
