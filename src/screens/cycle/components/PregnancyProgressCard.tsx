import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {
  formatGestationalAge,
  formatTimeUntilDue,
} from '../../../lib/pregnancy/pregnancyText';
import {
  SECOND_TRIMESTER_WEEK,
  THIRD_TRIMESTER_WEEK,
} from '../../../lib/pregnancy/progress';
import {TERM_WEEK} from '../../../lib/pregnancy/weightGain';
import type {PregnancyProgress} from '../../../models/lifeStage';
import {CountRing, Headline} from './Headline';

const TRIMESTERS = [
  {firstWeek: 0, endWeek: SECOND_TRIMESTER_WEEK},
  {
    firstWeek: SECOND_TRIMESTER_WEEK,
    endWeek: THIRD_TRIMESTER_WEEK,
  },
  {firstWeek: THIRD_TRIMESTER_WEEK, endWeek: TERM_WEEK},
] as const;

interface Props {
  progress: PregnancyProgress;
}

export function PregnancyHeadline({
  progress,
  trailing,
}: Props & {trailing?: ReactNode}): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const dueText = t('pregnancy.due', {
    date: format.date(progress.dueDate, 'withYear'),
  });
  return (
    <Headline
      graphic={
        <CountRing
          color="cycle"
          caption={t('pregnancy.week')}
          count={progress.week}
          total={TERM_WEEK}
        />
      }
      title={formatGestationalAge(progress)}
      body={`${dueText}\n${formatTimeUntilDue(progress)}`}
      trailing={trailing}
    />
  );
}

function getWeekClasses(week: number, currentWeek: number): string {
  if (week === currentWeek) {
    return 'h-7 bg-cycle';
  }
  return week < currentWeek ? 'h-4 bg-cycle' : 'h-4 bg-cycle/20';
}

export function PregnancyProgressCard({progress}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  return (
    <Card>
      <PregnancyHeadline progress={progress} />
      <View className="gap-0.5">
        <Text variant="smallLabel">
          {t(`pregnancy.trimester.${progress.trimester}`)}
        </Text>
        <View aria-hidden className="flex-row gap-2">
          {TRIMESTERS.map(({firstWeek, endWeek}) => (
            <View
              key={firstWeek}
              className="h-7 flex-row items-center gap-[3px]"
              style={{flex: endWeek - firstWeek}}>
              {Array.from({length: endWeek - firstWeek}, (_, index) => (
                <View
                  key={index}
                  className={`flex-1 rounded-full ${getWeekClasses(firstWeek + index, progress.week)}`}
                />
              ))}
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}
