import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {Card} from '../../../components/Card';
import {Chart} from '../../../components/charts/Chart';
import {Badge} from '../../../components/Chip';
import {Field} from '../../../components/forms/Field';
import {getMetricIcon} from '../../../components/metricIcons';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import type {Frequency, MoodHistory} from '../../../data/mood/moodHistory';
import {
  getMoodAssociationName,
  getMoodLabelName,
  getMoodName,
} from '../../../lib/mood/mood';
import {MoodFace} from './MoodFace';

interface FrequencyProps<Id> {
  label: string;
  frequencies: Frequency<Id>[];
  getName(id: Id): string;
}

function FrequencyBadges<Id extends string>({
  label,
  frequencies,
  getName,
}: FrequencyProps<Id>): ReactElement | null {
  const {t} = useTranslation('log');
  return frequencies.length === 0 ? null : (
    <Field label={label}>
      <View className="flex-row flex-wrap gap-2">
        {frequencies.map(({id, count}) => (
          <Badge
            key={id}
            color="ink"
            label={t('mood.tally', {name: getName(id), count})}
          />
        ))}
      </View>
    </Field>
  );
}

export function MoodSummaryCard({
  history,
}: {
  history: MoodHistory;
}): ReactElement {
  const {t} = useTranslation('log');
  const {average, readState} = history;
  if (!average) {
    return (
      <Notice
        icon={getMetricIcon('mood')}
        color="workout"
        title={t('mood.empty')}
        body={t('mood.emptyBody')}>
        <AccessNote isEmpty kind="mood" state={readState} />
      </Notice>
    );
  }
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <MoodFace valence={average.value} size={56} />
        <View className="flex-1">
          <Text variant="figure">{getMoodName(average.value)}</Text>
          <Text variant="small">
            {t('mood.average', {count: average.dayCount})}
          </Text>
        </View>
      </View>
      <Chart chart={history.chart} />
      <FrequencyBadges
        label={t('mood.commonLabels')}
        frequencies={history.frequentLabels}
        getName={getMoodLabelName}
      />
      <FrequencyBadges
        label={t('mood.commonAssociations')}
        frequencies={history.frequentAssociations}
        getName={getMoodAssociationName}
      />
      <AccessNote isEmpty={false} kind="mood" state={readState} />
    </Card>
  );
}
