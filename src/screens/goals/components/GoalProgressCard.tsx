import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FigureText} from '../../../components/Figures';
import {Text} from '../../../components/Text';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {isProRata, type GoalCard} from '../../../lib/goals/goalCard';
import {summariseGoal} from '../../../lib/goals/goalSummary';
import {formatAmount} from '../../../lib/goals/goalText';
import {describeRemaining} from '../../../lib/goals/remaining';
import {GoalRing} from './GoalRing';

/** The running period of a goal that is not retired. */
export function GoalProgressCard({card}: {card: GoalCard}): ReactElement {
  const {t} = useTranslation('goals');
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const {goal, current, series, hasSource} = card;
  const {metric, period} = goal;
  const {figure, caption} = summariseGoal(card, format);
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <GoalRing card={card} size={76} />
        <View className="flex-1">
          {current.value === undefined ? (
            <Text variant="heading">{t('detail.nothingYet')}</Text>
          ) : (
            <FigureText size="title" figure={figure} />
          )}
          <Text variant="small">{caption}</Text>
        </View>
      </View>
      <Text>{describeRemaining(card, today, format)}</Text>
      {isProRata(goal, current) && period !== 'day' && (
        <Text variant="small">
          {t(`detail.partial.${period}`, {
            target: formatAmount(metric, goal.target, format),
          })}
        </Text>
      )}
      {metric !== 'steps' && (
        <Button
          compact
          look="tinted"
          label={t(`log.${metric}`)}
          onPress={() => navigation.navigate('LogEntry', {kind: metric})}
        />
      )}
      {metric === 'steps' && !hasSource && (
        <Text variant="small">{t('noSource.steps')}</Text>
      )}
      <AccessNote state={series} isEmpty={!hasSource} kind={metric} />
    </Card>
  );
}
