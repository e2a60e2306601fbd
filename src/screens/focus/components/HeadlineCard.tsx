import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote, Note} from '../../../components/AccessNote';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chart} from '../../../components/charts/Chart';
import {Badge} from '../../../components/Chip';
import {FigureText} from '../../../components/Figures';
import {Meter} from '../../../components/Progress';
import {Text} from '../../../components/Text';
import type {FocusHeadline} from '../../../data/focus/mainMeasure';
import {usePlanWeek} from '../../../hooks/focus';
import type {MainMeasure} from '../../../lib/focus/mainMeasure';
import {GoalHeader} from '../../goals/components/GoalHeader';

function MeasureCard({
  figure,
  caption,
  color,
  text,
  chart,
  progress,
  screen,
}: MainMeasure): ReactElement {
  const {t} = useTranslation('focus');
  const navigation = useNavigation();
  const week = usePlanWeek().data;
  return (
    <Card>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <FigureText size="title" figure={figure} />
          {chart && week !== undefined && (
            <Badge label={t('measure.week', {week})} />
          )}
        </View>
        <Text variant="small">{caption}</Text>
      </View>
      {chart && <Chart chart={chart} height={140} />}
      {progress !== undefined && (
        <Meter
          share={progress}
          color={color}
          label={`${figure.value} ${caption}`}
        />
      )}
      <Text variant="small">{text}</Text>
      {screen && (
        <Button
          compact
          look="tinted"
          label={t(`measure.open.${screen}`)}
          onPress={() => navigation.navigate(screen)}
        />
      )}
    </Card>
  );
}

export function HeadlineCard({
  headline,
}: {
  headline: FocusHeadline;
}): ReactElement {
  if (headline.measure) {
    return <MeasureCard {...headline.measure} />;
  }
  const {leadGoal, hint, source} = headline;
  return (
    <Card>
      {leadGoal && <GoalHeader card={leadGoal.card} />}
      {leadGoal?.card.hasSource && (
        <Chart chart={leadGoal.chart} height={120} />
      )}
      <Note icon={Info} text={hint} />
      {source && <AccessNote {...source} isEmpty />}
    </Card>
  );
}
