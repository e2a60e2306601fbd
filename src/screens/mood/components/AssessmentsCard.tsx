import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {Card} from '../../../components/Card';
import {HelpText} from '../../../components/Help';
import {getMetricIcon} from '../../../components/metricIcons';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import type {Assessments} from '../../../data/mood/moodHistory';
import {metricName} from '../../../lib/health/names';
import {findHelpTopic} from '../../../lib/help/helpRules';
import {joinDetails} from '../../../lib/log/describeEntry';
import {MAX_SCORES, type Assessment} from '../../../lib/mood/assessments';
import {AssessmentSheet} from './AssessmentSheet';
import {PagedRows} from './PagedRows';

export function AssessmentsCard({
  results,
  readState,
}: Assessments): ReactElement {
  const {t} = useTranslation('log');
  const format = useFormat();
  const [opened, setOpened] = useState<Assessment>();
  const latestPhq9 = results.find(({metric}) => metric === 'phq9');
  const helpTopic = latestPhq9 && findHelpTopic([latestPhq9]);
  return (
    <Card title={t('assessment.title')} padding="rows">
      {helpTopic && (
        <View className="py-2">
          <HelpText topic={helpTopic} />
        </View>
      )}
      <PagedRows
        items={results}
        initialCount={4}
        renderItem={result => (
          <Row
            key={result.id}
            icon={getMetricIcon(result.metric)}
            color="workout"
            title={metricName(result.metric)}
            subtitle={joinDetails([
              format.date(format.calendar.dateOf(result.start), 'withYear'),
              t(`assessment.${result.metric}.topic`),
            ])}
            trailing={t('assessment.score', {
              score: format.number(result.value),
              max: MAX_SCORES[result.metric],
            })}
            onPress={() => setOpened(result)}
          />
        )}
      />
      {results.length === 0 && (
        <View className="gap-2 pb-2.5">
          <Text variant="small">{t('assessment.empty')}</Text>
          <AccessNote isEmpty kind="phq9" state={readState} />
        </View>
      )}
      {opened && (
        <AssessmentSheet result={opened} onClose={() => setOpened(undefined)} />
      )}
    </Card>
  );
}
