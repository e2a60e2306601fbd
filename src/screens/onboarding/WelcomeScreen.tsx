import {useNavigation} from '@react-navigation/native';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Logo} from '../../components/Logo';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';

/** Of the content, the footer and the system bars, at the default text size. */
const CONTENT_HEIGHT = 700;
const MIN_TOP_PADDING = 24;

const BENEFITS = [
  {id: 'goals', icon: Target, color: 'activity'},
  {id: 'reports', icon: FileChartColumn, color: 'sleep'},
  {id: 'privacy', icon: ShieldCheck, color: 'workout'},
] as const;

export function WelcomeScreen(): ReactElement {
  const {t} = useTranslation(['onboarding', 'common']);
  const navigation = useNavigation();
  const {height} = useWindowDimensions();
  return (
    <Screen
      footer={
        <Button
          label={t('welcome.accept')}
          onPress={() => navigation.navigate('HealthAccess')}
        />
      }>
      <View
        className="gap-2 px-2 pb-3"
        style={{
          paddingTop: Math.max(MIN_TOP_PADDING, (height - CONTENT_HEIGHT) / 2),
        }}>
        <Logo size={72} />
        <Text
          variant="hero"
          role="heading"
          maxFontSizeMultiplier={1.4}
          className="pt-3">
          {t('common:appName')}
        </Text>
        <Text variant="lead" className="pr-10">
          {t('welcome.tagline')}
        </Text>
      </View>
      {/* Above the benefits, so that a small screen shows it before it is accepted. */}
      <Card icon={Info} title={t('welcome.disclaimerTitle')}>
        <Text variant="small">{t('welcome.disclaimer')}</Text>
      </Card>
      <Card padding="rows">
        {BENEFITS.map(({id, ...look}) => (
          <Row
            key={id}
            {...look}
            title={t(`welcome.${id}.title`)}
            subtitle={t(`welcome.${id}.body`)}
          />
        ))}
      </Card>
    </Screen>
  );
}
