import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Loaded} from '../../components/Loaded';
import {PremiumLock} from '../../components/PremiumLock';
import {RangeStepper} from '../../components/RangeStepper';
import {Screen} from '../../components/Screen';
import {useFormat, useToday} from '../../contexts/CoreContext';
import {useDayReadings} from '../../hooks/reports';
import {addDays} from '../../lib/calendar/dates';
import {getKindGroupName} from '../../lib/reports/readingRows';
import {isSymptom} from '../../lib/symptoms/symptoms';
import type {DataKind} from '../../models/catalogue';
import type {LocalDate} from '../../models/time';
import {ReadingList} from './components/ReadingList';

type Params = {metric: DataKind; date: LocalDate};

function SteppedDay({metric, date: initialDate}: Params): ReactElement {
  const {t} = useTranslation('reports');
  const format = useFormat();
  const today = useToday();
  const [date, setDate] = useState(initialDate);
  const load = useDayReadings(metric, date);
  return (
    <Screen
      title={isSymptom(metric) ? t('symptoms.title') : getKindGroupName(metric)}
      scrolls={false}>
      <View className="flex-1 gap-2.5 px-3">
        <View className="rounded-sheet bg-card px-1">
          <RangeStepper
            label={format.day(date, today)}
            hasEarlier
            hasLater={date < today}
            onStep={step => setDate(addDays(date, step))}
          />
        </View>
        <Loaded load={load} skeleton={[260, 200]}>
          {readings =>
            readings ? (
              <ReadingList key={date} {...readings} kind={metric} date={date} />
            ) : (
              <PremiumLock feature="history" />
            )
          }
        </Loaded>
      </View>
    </Screen>
  );
}

export function DayReadingsScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  const {metric, date} = route.params;
  // The key resets the stepped date when a link changes the params.
  return <SteppedDay key={`${metric}/${date}`} metric={metric} date={date} />;
}
