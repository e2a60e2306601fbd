import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Sparkline} from '../../../components/charts/Chart';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import type {Signal} from '../../../data/focus/signals';
import {useReadiness} from '../../../hooks/plan';
import {ReadinessSheet} from '../../plan/components/ReadinessSheet';

function LoadedReadinessSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement | null {
  const readiness = useReadiness().data;
  return readiness ? (
    <ReadinessSheet readiness={readiness} onClose={onClose} />
  ) : null;
}

export function SignalsCard({
  signals,
}: {
  signals: readonly Signal[];
}): ReactElement {
  const {t} = useTranslation('focus');
  const navigation = useNavigation();
  const [showsReadiness, setShowsReadiness] = useState(false);
  return (
    <Card title={t('signals.title')} padding="rows">
      {signals.map(({name, text, chart, destination}) => (
        <Row
          key={name}
          title={name}
          subtitle={text}
          trailing={chart && <Sparkline chart={chart} width={84} />}
          onPress={() =>
            destination === 'readiness'
              ? setShowsReadiness(true)
              : navigation.navigate('Report', {id: destination})
          }
        />
      ))}
      {signals.some(({chart}) => chart) && (
        <Text variant="caption" className="pb-2.5 pt-1">
          {t('signals.note')}
        </Text>
      )}
      {showsReadiness && (
        <LoadedReadinessSheet onClose={() => setShowsReadiness(false)} />
      )}
    </Card>
  );
}
