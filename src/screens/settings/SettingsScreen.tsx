import {useNavigation} from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Compass from 'lucide-react-native/icons/compass';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Palette from 'lucide-react-native/icons/palette';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Ruler from 'lucide-react-native/icons/ruler';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Tag from 'lucide-react-native/icons/tag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {useFormat, usePreferences} from '../../contexts/CoreContext';
import {useFocus} from '../../hooks/focus';
import {getFocusName} from '../../lib/focus/focusText';
import {unitLabel} from '../../lib/format/numbers';
import {AccountRows} from '../account/components/AccountRows';
import {SurfaceRows} from '../notifications/components/SurfaceRows';

function PlanSection(): ReactElement {
  const {t} = useTranslation('settings');
  const {navigate} = useNavigation();
  const focus = useFocus().data;
  return (
    <Card title={t('section.plan')} padding="rows">
      <Row
        icon={Compass}
        title={t('focus')}
        subtitle={focus && getFocusName(focus)}
        onPress={() => navigate('ChangeFocus')}
      />
      <Row
        icon={PersonStanding}
        title={t('aboutYou.title')}
        subtitle={t('aboutYou.subtitle')}
        onPress={() => navigate('AboutYou')}
      />
      <Row
        icon={ArrowUpDown}
        title={t('reportOrder.title')}
        subtitle={t('reportOrder.subtitle')}
        onPress={() => navigate('ReportOrder')}
      />
      <Row
        icon={Tag}
        title={t('tags.title')}
        subtitle={t('tags.subtitle')}
        onPress={() => navigate('TagList')}
      />
    </Card>
  );
}

function PreferencesSection(): ReactElement {
  const {t} = useTranslation('settings');
  const {navigate} = useNavigation();
  const format = useFormat();
  const {accent, units, weekStart} = usePreferences();
  return (
    <Card title={t('section.preferences')} padding="rows">
      <Row
        icon={Palette}
        title={t('appearance.title')}
        subtitle={t(`appearance.accent.${accent}`)}
        onPress={() => navigate('Appearance')}
      />
      <Row
        icon={Ruler}
        title={t('units.title')}
        subtitle={[units.mass, units.distance, units.temperature]
          .map(unit => unitLabel(unit))
          .join(', ')}
        onPress={() => navigate('Units')}
      />
      <Row
        icon={CalendarDays}
        title={t('units.weekStart')}
        subtitle={format.weekday(weekStart, 'long')}
        onPress={() => navigate('Units')}
      />
    </Card>
  );
}

function DataSection(): ReactElement {
  const {t} = useTranslation('settings');
  const {navigate} = useNavigation();
  return (
    <Card title={t('section.data')} padding="rows">
      <Row
        icon={KeyRound}
        title={t('permissions.title')}
        subtitle={t('permissions.subtitle')}
        onPress={() => navigate('PermissionSettings')}
      />
      <Row
        icon={NotebookText}
        title={t('journal.title')}
        subtitle={t('journal.subtitle')}
        onPress={() => navigate('Journal')}
      />
      <Row
        icon={Stethoscope}
        title={t('diagnoses.title')}
        subtitle={t('diagnoses.subtitle')}
        onPress={() => navigate('Diagnoses')}
      />
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {navigate} = useNavigation();
  return (
    <Screen title={t('title')}>
      <AccountRows />
      <PlanSection />
      <SurfaceRows />
      <PreferencesSection />
      <DataSection />
      <Card padding="rows">
        <Row
          icon={Info}
          title={t('about.title')}
          subtitle={t('about.disclaimerTitle')}
          onPress={() => navigate('About')}
        />
      </Card>
    </Screen>
  );
}
