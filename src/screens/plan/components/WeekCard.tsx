import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {addDays} from '../../../lib/calendar/dates';
import {describeWeekProgress} from '../../../lib/plan/planText';
import type {LocalDate} from '../../../models/time';
import type {WeekSelectionProps} from './BlockCard';
import {SessionRow} from './SessionRow';
import {WeekProgress} from './WeekProgress';

interface Props extends WeekSelectionProps {
  onOpenSession(date: LocalDate): void;
}

export function WeekCard({
  overview: {input, weeks, readState},
  week,
  onSelect,
  onOpenSession,
}: Props): ReactElement {
  const {t} = useTranslation('plan');
  const format = useFormat();
  const {range, sessions} = week;
  const hasMissed = sessions.some(({state}) => state === 'missed');
  return (
    <Card padding="rows">
      <View className="-mr-3 flex-row items-center py-2">
        <View className="flex-1" aria-live="polite">
          <Text variant="cardTitle" role="heading" aria-level={2}>
            {format.range(range, 'short')}
          </Text>
          <Text variant="small">{describeWeekProgress(week, input.today)}</Text>
        </View>
        <IconButton
          icon={ChevronLeft}
          ground="none"
          label={t('week.earlier')}
          disabled={week === weeks[0]}
          onPress={() => onSelect(addDays(range.from, -7))}
        />
        <IconButton
          icon={ChevronRight}
          ground="none"
          label={t('week.later')}
          disabled={week === weeks.at(-1)}
          onPress={() => onSelect(addDays(range.from, 7))}
        />
      </View>
      <WeekProgress week={week} />
      {sessions.map(session => (
        <SessionRow
          key={session.id}
          session={session}
          onPress={() => onOpenSession(session.date)}
        />
      ))}
      <AccessNote
        state={readState}
        kind="workouts"
        isEmpty={hasMissed && input.workoutsByDate.size === 0}
      />
    </Card>
  );
}
