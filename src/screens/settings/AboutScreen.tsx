import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {version} from '../../../package.json';
import {Card} from '../../components/Card';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';

export function AboutScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const credits = t('about.credits', {returnObjects: true});
  return (
    <Screen title={t('about.title')}>
      <Card>
        <View className="items-center gap-1 py-2">
          <Logo size={72} />
          <Text variant="title" className="pt-2">
            {t('common:appName')}
          </Text>
          <Text color="muted" className="px-8 text-center">
            {t('about.tagline')}
          </Text>
          <Text variant="small">{t('about.version', {version})}</Text>
        </View>
      </Card>
      <Card icon={Info} title={t('about.disclaimerTitle')}>
        <Text color="muted">{t('about.disclaimerBody')}</Text>
      </Card>
      <Card icon={ShieldCheck} title={t('about.privacyTitle')}>
        <Text color="muted">{t('about.privacyBody')}</Text>
      </Card>
      <Card title={t('about.creditsTitle')}>
        {credits.map(({title, body}) => (
          <View key={title} accessible>
            <Text variant="label">{title}</Text>
            <Text variant="small">{body}</Text>
          </View>
        ))}
      </Card>
    </Screen>
  );
}
