import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {showToast} from '../../../contexts/toast';
import {useChangeTrainingDays, useEndTrainingPlan} from '../../../hooks/plan';
import {laterOf} from '../../../lib/calendar/dates';
import {hasValidDayCount} from '../../../lib/plan/planProposal';
import {getDaysChangeDate} from '../../../lib/plan/weeks';
import type {TrainingDays, TrainingPlan} from '../../../models/plan';
import {TrainingDaysFields} from './TrainingDaysFields';

const PAGE_TITLES = {
  menu: 'options.title',
  days: 'options.changeDays',
  end: 'options.endTitle',
} as const;
type Page = keyof typeof PAGE_TITLES;

interface Props {
  plan: TrainingPlan;
  onClose(): void;
}

function getLatestDays({trainingDays}: TrainingPlan): TrainingDays {
  return trainingDays[trainingDays.length - 1];
}

function Menu({
  plan,
  onClose,
  onOpenPage,
}: Props & {onOpenPage(page: Page): void}): ReactElement {
  const {t} = useTranslation('plan');
  const navigation = useNavigation();
  const format = useFormat();

  function openScreen(name: 'Breaks' | 'AboutYou' | 'NewTrainingPlan'): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <View>
      <Row
        icon={CalendarDays}
        title={t('days.title')}
        subtitle={format.list(
          getLatestDays(plan).weekdays.map(day => format.weekday(day)),
        )}
        onPress={() => onOpenPage('days')}
      />
      <Row
        icon={Pause}
        title={t('options.breaks')}
        subtitle={t('options.breaksBody')}
        onPress={() => openScreen('Breaks')}
      />
      {plan.targetType === 'hr' && (
        <Row
          icon={HeartPulse}
          title={t('options.maxHeartRate')}
          subtitle={t('options.maxHeartRateBody')}
          onPress={() => openScreen('AboutYou')}
        />
      )}
      <Row
        icon={RefreshCw}
        title={t('options.newPlan')}
        subtitle={t('options.newPlanBody')}
        onPress={() => openScreen('NewTrainingPlan')}
      />
      <Row
        icon={CircleStop}
        color="bad"
        title={t('options.end')}
        onPress={() => onOpenPage('end')}
      />
    </View>
  );
}

function DaysForm({plan, onClose}: Props): ReactElement {
  const {t} = useTranslation(['plan', 'common']);
  const format = useFormat();
  const changeDays = useChangeTrainingDays();
  const [days, setDays] = useState(getLatestDays(plan));
  const firstDate = laterOf(plan.startsOn, getDaysChangeDate(plan, useToday()));
  const date = format.date(firstDate, 'withWeekday');

  function handleSaved(): void {
    onClose();
    showToast({text: t('days.saved', {date})});
  }

  return (
    <>
      <TrainingDaysFields
        days={days}
        firstWeekday={plan.firstWeekday}
        hasLongSession={!plan.isStarter}
        onChange={setDays}
      />
      <Text variant="small">{t('days.appliesFrom', {date})}</Text>
      <Button
        label={t('common:action.save')}
        disabled={!hasValidDayCount(days) || days === getLatestDays(plan)}
        busy={changeDays.isPending}
        onPress={() => changeDays.mutate(days, {onSuccess: handleSaved})}
      />
    </>
  );
}

function EndConfirmation({onClose}: Pick<Props, 'onClose'>): ReactElement {
  const {t} = useTranslation(['plan', 'common']);
  const endPlan = useEndTrainingPlan();
  return (
    <>
      <Text color="muted">{t('options.endBody')}</Text>
      <View className="gap-2.5">
        <Button
          look="danger"
          label={t('options.end')}
          busy={endPlan.isPending}
          onPress={() =>
            endPlan.mutate(undefined, {
              onSuccess: () => showToast({text: t('options.ended')}),
            })
          }
        />
        <Button
          look="tinted"
          label={t('common:action.cancel')}
          onPress={onClose}
        />
      </View>
    </>
  );
}

/** Its pages share one modal, since iOS cannot present a modal while another is closing. */
export function TrainingOptionsSheet(props: Props): ReactElement {
  const {t} = useTranslation('plan');
  const [page, setPage] = useState<Page>('menu');
  return (
    <Sheet title={t(PAGE_TITLES[page])} onClose={props.onClose}>
      {page === 'menu' && <Menu {...props} onOpenPage={setPage} />}
      {page === 'days' && <DaysForm {...props} />}
      {page === 'end' && <EndConfirmation onClose={props.onClose} />}
    </Sheet>
  );
}
