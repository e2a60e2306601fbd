import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Sparkline} from '../../../components/charts/Chart';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import type {Signal} from '../../../data/focus/signals';

export function SignalsCard({
  signals,
}: {
  signals: readonly Signal[];
}): ReactElement {
  const {t} = useTranslation('focus');
  const navigation = useNavigation();
  return (
    <Card title={t('signals.title')} padding="rows">
      {signals.map(({name, text, chart, report}) => (
        <Row
          key={name}
          title={name}
          subtitle={text}
          trailing={chart && <Sparkline chart={chart} width={84} />}
          onPress={() => navigation.navigate('Report', {id: report})}
        />
      ))}
      {signals.some(({chart}) => chart) && (
        <Text variant="caption" className="pb-2.5 pt-1">
          {t('signals.note')}
        </Text>
      )}
    </Card>
  );
}
