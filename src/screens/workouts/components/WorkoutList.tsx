import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, SectionList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AccessNote} from '../../../components/AccessNote';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {SPORT_ICONS} from '../../../components/sportIcons';
import {Text} from '../../../components/Text';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {useRefresh} from '../../../hooks/health';
import {usePremium} from '../../../hooks/premium';
import {sportName} from '../../../lib/health/names';
import {getFreeRange} from '../../../lib/premium/freeRange';
import {
  describeTotals,
  groupByMonth,
  listSports,
  type MonthSection,
} from '../../../lib/workouts/listSections';
import type {ReadState} from '../../../models/days';
import type {Sport} from '../../../models/sport';
import type {Workout} from '../../../models/workout';
import {WorkoutRow} from './WorkoutRow';

interface FilterProps {
  sports: Sport[];
  value: Sport | undefined;
  onChange(sport: Sport | undefined): void;
}

function SportFilter({sports, value, onChange}: FilterProps): ReactElement {
  const {t} = useTranslation('workouts');
  return (
    <Card padding="none" className="mx-3 mb-2.5 overflow-hidden">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View
          role="radiogroup"
          aria-label={t('list.filter')}
          className="flex-row gap-2 px-3 py-1.5">
          {[undefined, ...sports].map(sport => (
            <Chip
              key={sport ?? 'all'}
              role="radio"
              label={sport ? sportName(sport) : t('list.all')}
              icon={sport && SPORT_ICONS[sport]}
              selected={sport === value}
              onPress={() => onChange(sport)}
            />
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

function MonthHeader({section}: {section: MonthSection}): ReactElement {
  const format = useFormat();
  return (
    <View className="mx-3 rounded-t-card bg-card px-4 pb-1.5 pt-4">
      <Text variant="heading" role="heading" aria-level={2}>
        {format.date(section.key, 'month')}
      </Text>
      <Text variant="small">{describeTotals(section.data, format)}</Text>
    </View>
  );
}

const renderMonthFooter = (): ReactElement => (
  <View className="mx-3 mb-2.5 h-4 rounded-b-card bg-card" />
);

interface Props {
  /** Oldest first. */
  workouts: readonly Workout[];
  readState: ReadState;
}

export function WorkoutList({workouts, readState}: Props): ReactElement {
  const {calendar} = useFormat();
  const insets = useSafeAreaInsets();
  const refresh = useRefresh();
  const isPremium = usePremium();
  const freeStart = calendar.startOf(getFreeRange(useToday()).from);
  const [chosenSport, setChosenSport] = useState<Sport>();
  const sports = useMemo(() => listSports(workouts), [workouts]);
  const sport = sports.find(candidate => candidate === chosenSport);
  const sections = useMemo(
    () =>
      groupByMonth(
        workouts.filter(workout => !sport || workout.sport === sport),
        calendar,
      ),
    [workouts, sport, calendar],
  );
  const accessCard = (
    <Card padding="rows" className="mx-3 mb-2.5">
      <AccessNote state={readState} kind="workouts" isEmpty={false} />
    </Card>
  );
  return (
    <>
      {sports.length > 1 && (
        <SportFilter sports={sports} value={sport} onChange={setChosenSport} />
      )}
      <SectionList
        key={sport}
        sections={sections}
        initialNumToRender={16}
        windowSize={7}
        stickySectionHeadersEnabled={false}
        refreshing={refresh.isPending}
        onRefresh={() => refresh.mutate()}
        contentContainerStyle={{paddingBottom: insets.bottom}}
        ListHeaderComponent={readState.fault ? accessCard : null}
        ListFooterComponent={
          !readState.fault && readState.readableFrom ? accessCard : null
        }
        renderSectionHeader={({section}) => <MonthHeader section={section} />}
        renderSectionFooter={renderMonthFooter}
        renderItem={({item}) => (
          <WorkoutRow
            workout={item}
            isLocked={isPremium === false && item.start < freeStart}
          />
        )}
      />
    </>
  );
}
