import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Chip, ChipGroup} from '../../../components/Chip';
import {StatGrid} from '../../../components/Figures';
import {Sheet} from '../../../components/Sheet';
import {SPORT_ICONS} from '../../../components/sportIcons';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {useEditWeek} from '../../../hooks/plan';
import type {SessionInWeek} from '../../../lib/plan/schedule';
import {listMoveOptions, moveSession} from '../../../lib/plan/sessionEdits';
import {
  describeMatchRule,
  describeSession,
  formatTarget,
  getSessionName,
  listSessionChanges,
} from '../../../lib/plan/sessionText';
import type {ScheduleInput} from '../../../models/planSchedule';
import type {LocalDate} from '../../../models/time';
import {EasierButton} from './EasierButton';
import {StateBadge} from './SessionRow';
import {SessionSteps} from './SessionSteps';

interface Props {
  input: ScheduleInput;
  item: SessionInWeek;
  onClose(): void;
}

function MoveOptions({input, item, onClose}: Props): ReactElement | null {
  const {t} = useTranslation('plan');
  const format = useFormat();
  const editWeek = useEditWeek(input.plan.id);
  const options = listMoveOptions(input, item);

  function moveToDate(date: LocalDate): void {
    const toastText = t('edit.moved', {date: format.date(date, 'withWeekday')});
    editWeek.mutate(
      {week: item.week, edits: moveSession(item, date), toastText},
      {onSuccess: onClose},
    );
  }

  return options.length === 0 ? null : (
    <ChipGroup label={t('edit.moveTo')}>
      {options.map(({date, effect}) => (
        <Chip
          key={date}
          label={t(`edit.option.${effect}`, {
            day: format.day(date, input.today),
          })}
          onPress={() => moveToDate(date)}
        />
      ))}
    </ChipGroup>
  );
}

export function SessionSheet(props: Props): ReactElement {
  const {t} = useTranslation('plan');
  const navigation = useNavigation();
  const format = useFormat();
  const {input, item, onClose} = props;
  const {session} = item;
  const {date, state, targetType, matchedWorkout} = session;
  const stats = [
    {
      label: t('session.duration'),
      figure: format.figure('minutes', session.durationMin),
    },
    {
      label: t(`session.targetLabel.${targetType}`),
      figure: formatTarget(targetType, session.targetValue, format),
    },
  ];
  return (
    <Sheet title={getSessionName(session)} onClose={onClose}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full">
          <Text variant="label">{format.date(date, 'spoken')}</Text>
          {listSessionChanges(session, format).map(change => (
            <Text key={change} variant="small">
              {change}
            </Text>
          ))}
        </View>
        <StateBadge session={session} />
      </View>
      <StatGrid stats={stats} />
      <SessionSteps session={session} />
      <View className="gap-1.5">
        <Text>{t(`session.purpose.${session.kind}`)}</Text>
        <Text variant="small">
          {state === 'done' || state === 'paused'
            ? describeSession(session, format)
            : describeMatchRule(session, format)}
        </Text>
      </View>
      <MoveOptions {...props} />
      <EasierButton planId={input.plan.id} item={item} />
      {matchedWorkout && (
        <Button
          look="tinted"
          icon={SPORT_ICONS[session.sport]}
          label={t('session.openWorkout')}
          onPress={() =>
            navigation.navigate('Workout', {id: matchedWorkout.id, date})
          }
        />
      )}
    </Sheet>
  );
}
