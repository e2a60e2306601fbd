import History from 'lucide-react-native/icons/history';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AccessNote} from '../../components/AccessNote';
import {Card} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {RangeStepper} from '../../components/RangeStepper';
import {Screen} from '../../components/Screen';
import {useFormat, useToday} from '../../contexts/CoreContext';
import {useOwnEntries} from '../../hooks/log';
import {addMonths, startOfMonth} from '../../lib/calendar/dates';
import {groupBy} from '../../lib/collections';
import {getEntryTime} from '../../lib/log/entries';
import type {Entry} from '../../models/sample';
import {EntryRow} from './components/EntryRow';

function DayList({entries}: {entries: Entry[]}): ReactElement {
  const {t} = useTranslation('log');
  const format = useFormat();
  const today = useToday();
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{paddingBottom: insets.bottom}}
      data={[
        ...groupBy(entries, entry =>
          format.calendar.dateOf(getEntryTime(entry)),
        ),
      ]}
      keyExtractor={([date]) => date}
      initialNumToRender={6}
      ListEmptyComponent={
        <Notice
          icon={History}
          title={t('history.empty')}
          body={t('history.emptyBody')}
        />
      }
      renderItem={({item: [date, dayEntries]}) => (
        <Card title={format.day(date, today)} padding="rows" className="mb-2.5">
          {dayEntries.map(entry => (
            <EntryRow key={entry.id} entry={entry} date={date} />
          ))}
        </Card>
      )}
    />
  );
}

/** The user's own entries, one month at a time. */
export function EntriesScreen(): ReactElement {
  const {t} = useTranslation('log');
  const format = useFormat();
  const currentMonth = startOfMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const load = useOwnEntries(format.calendar.periodOf(month, 'month'));
  return (
    <Screen title={t('history.title')} scrolls={false}>
      <View className="flex-1 gap-2.5 px-3">
        <View className="rounded-sheet bg-card px-1">
          <RangeStepper
            label={format.date(month, 'month')}
            hasEarlier
            hasLater={month < currentMonth}
            onStep={step => setMonth(addMonths(month, step))}
          />
        </View>
        {load.data?.failedRead && (
          <Card padding="rows">
            <AccessNote state={load.data.failedRead} isEmpty={false} />
          </Card>
        )}
        <Loaded load={load} skeleton={[160, 160]}>
          {({entries}) => <DayList key={month} entries={entries} />}
        </Loaded>
      </View>
    </Screen>
  );
}
