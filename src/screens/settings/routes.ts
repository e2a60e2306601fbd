import {AboutScreen} from './AboutScreen';
import {AppearanceScreen} from './AppearanceScreen';
import {PermissionsScreen} from './PermissionsScreen';
import {SettingsScreen} from './SettingsScreen';
import {TagListScreen} from './TagListScreen';
import {UnitsScreen} from './UnitsScreen';

export const settingsRoutes = {
  Settings: {screen: SettingsScreen, linking: 'settings'},
  Units: {screen: UnitsScreen, linking: 'settings/units'},
  Appearance: {screen: AppearanceScreen, linking: 'settings/appearance'},
  PermissionSettings: {
    screen: PermissionsScreen,
    linking: 'settings/permissions',
  },
  TagList: {screen: TagListScreen, linking: 'settings/tags'},
  About: {screen: AboutScreen, linking: 'settings/about'},
};
