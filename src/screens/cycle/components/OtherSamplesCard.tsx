import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useFormat} from '../../../contexts/CoreContext';
import {getCycleValueName} from '../../../lib/cycle/cycleText';
import {metricName} from '../../../lib/health/names';
import type {Sample} from '../../../models/sample';

export function OtherSamplesCard({
  samples,
}: {
  samples: readonly Sample[];
}): ReactElement | null {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  return samples.length === 0 ? null : (
    <Card padding="rows" title={t('day.otherSamples')}>
      {samples.map(sample => (
        <Row
          key={sample.id}
          title={metricName(sample.metric)}
          subtitle={t('day.sampleOrigin', {
            time: format.moment(sample.start),
            source: sample.source,
          })}
          trailing={getCycleValueName(sample)}
        />
      ))}
    </Card>
  );
}
