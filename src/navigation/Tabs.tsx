import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {GoalsScreen} from '../screens/goals/GoalsScreen';
import {LogScreen} from '../screens/log/LogScreen';
import {TodayScreen} from '../screens/today/TodayScreen';
import {TrendsScreen} from '../screens/trends/TrendsScreen';
import {guardScreen} from './guardScreen';
import {TabBar} from './TabBar';

export const Tabs = createBottomTabNavigator({
  tabBar: props => <TabBar {...props} />,
  screenOptions: {headerShown: false},
  screenLayout: guardScreen,
  screens: {
    Today: {screen: TodayScreen, linking: 'today'},
    Trends: {screen: TrendsScreen, linking: 'trends'},
    Goals: {screen: GoalsScreen, linking: 'goals'},
    Log: {screen: LogScreen, linking: 'log'},
  },
});
