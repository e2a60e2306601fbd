import {useNavigation} from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import type {ActivePlan} from '../../../data/plan/loadPlan';
import {includesDate} from '../../../lib/calendar/ranges';
import {findSessionOn} from '../../../lib/plan/schedule';
import type {LocalDate} from '../../../models/time';
import {BreakBanner} from '../../goals/components/BreakBanner';
import {BlockCard} from './BlockCard';
import {IllnessNote, PregnancyNote, WatchNote} from './PlanNotes';
import {ReadinessCard} from './ReadinessCard';
import {SendToWatchButton} from './SendToWatchButton';
import {SessionSheet} from './SessionSheet';
import {TrainingOptionsSheet} from './TrainingOptionsSheet';
import {WeekCard} from './WeekCard';

interface Props {
  overview: ActivePlan;
  initialDate?: LocalDate;
}

export function ActivePlanView({overview, initialDate}: Props): ReactElement {
  const {t} = useTranslation('plan');
  const navigation = useNavigation();
  const {input, weeks} = overview;
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const [openedDate, setOpenedDate] = useState(initialDate);
  const [showsOptions, setShowsOptions] = useState(false);
  const week =
    weeks.find(({range}) => includesDate(range, selectedDate ?? input.today)) ??
    weeks[0];
  const opened = openedDate ? findSessionOn(weeks, openedDate) : undefined;

  const actions = (
    <IconButton
      icon={SlidersHorizontal}
      label={t('options.title')}
      onPress={() => setShowsOptions(true)}
    />
  );
  return (
    <Screen
      title={t('title')}
      actions={actions}
      footer={<SendToWatchButton />}
      pullsToRefresh>
      <PregnancyNote pregnancies={input.pregnancies} />
      <BlockCard overview={overview} week={week} onSelect={setSelectedDate} />
      <WeekCard
        overview={overview}
        week={week}
        onSelect={setSelectedDate}
        onOpenSession={setOpenedDate}
      />
      <BreakBanner showsAll />
      <IllnessNote breaks={input.breaks} />
      <ReadinessCard placement="plan" />
      <WatchNote />
      <Button
        look="card"
        label={t('addBreak')}
        onPress={() => navigation.navigate('Break')}
      />
      {opened && (
        <SessionSheet
          input={input}
          item={opened}
          onClose={() => setOpenedDate(undefined)}
        />
      )}
      {showsOptions && (
        <TrainingOptionsSheet
          plan={input.plan}
          onClose={() => setShowsOptions(false)}
        />
      )}
    </Screen>
  );
}
