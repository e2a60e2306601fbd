import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FigureText} from '../../../components/Figures';
import {HelpText} from '../../../components/Help';
import {Meter} from '../../../components/Progress';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {metricName} from '../../../lib/health/names';
import {findHelpTopic} from '../../../lib/help/helpRules';
import {
  listAnswers,
  MAX_SCORES,
  type Assessment,
} from '../../../lib/mood/assessments';

interface Props {
  result: Assessment;
  onClose(): void;
}

export function AssessmentSheet({result, onClose}: Props): ReactElement {
  const {t} = useTranslation('log');
  const format = useFormat();
  const max = MAX_SCORES[result.metric];
  const score = format.number(result.value);
  const answers = listAnswers(result);
  const helpTopic = findHelpTopic([result]);
  return (
    <Sheet title={metricName(result.metric)} onClose={onClose}>
      <View className="gap-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <FigureText
            size="hero"
            figure={{value: score, unit: t('assessment.outOf', {max})}}
          />
          <Text variant="small">{format.moment(result.start, 'withYear')}</Text>
        </View>
        <Meter
          share={result.value / max}
          color="workout"
          label={t('assessment.score', {score, max})}
        />
        <Text variant="small">
          {t('assessment.readOnly', {source: result.source})}
        </Text>
      </View>
      {helpTopic && <HelpText topic={helpTopic} />}
      <Text variant="label">
        {t(answers.length > 0 ? 'assessment.prompt' : 'assessment.noAnswers')}
      </Text>
      <View>
        {answers.map(({question, answer}) => (
          <View
            key={question}
            accessible
            className="gap-0.5 border-t border-line py-2.5">
            <Text variant="small">{question}</Text>
            <Text variant="label">{answer}</Text>
          </View>
        ))}
      </View>
      <Text variant="caption">{t('assessment.credit')}</Text>
    </Sheet>
  );
}
