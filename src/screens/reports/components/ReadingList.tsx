import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AccessNote} from '../../../components/AccessNote';
import {getMetricIcon} from '../../../components/metricIcons';
import {Notice} from '../../../components/Notice';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import type {DayReadings} from '../../../data/reports/dayReadings';
import {useOpenEntry} from '../../../hooks/log';
import {oneDay} from '../../../lib/calendar/ranges';
import {
  describeReadingRow,
  type ReadingRow,
} from '../../../lib/reports/readingRows';
import {formatCount} from '../../../lib/reports/statBlocks';
import type {DataKind} from '../../../models/catalogue';
import type {LocalDate} from '../../../models/time';
import {LimitedDataNote} from './MissingData';
import {SectionCard} from './SectionCard';

interface Props extends DayReadings {
  kind: DataKind;
  date: LocalDate;
}

function ListHeader({kind, date, sections, rows, state}: Props): ReactElement {
  const {t} = useTranslation('reports');
  const format = useFormat();
  if (sections.length + rows.length === 0) {
    return (
      <Notice
        icon={getMetricIcon(kind)}
        title={t(state.fault ? 'empty.title.unreadable' : 'day.empty')}>
        <View className="-my-1.5 items-center">
          <AccessNote state={state} kind={kind} isEmpty />
        </View>
      </Notice>
    );
  }
  return (
    <View className="gap-2.5">
      {(state.fault !== undefined || state.access === 'denied') && (
        <LimitedDataNote kind={kind} state={state} />
      )}
      {sections.map(section => (
        <SectionCard key={section.id} section={section} range={oneDay(date)} />
      ))}
      {rows.length > 0 && (
        <View className="rounded-t-card bg-card px-4 pb-1 pt-4">
          <Text variant="cardTitle" role="heading" aria-level={2}>
            {formatCount('record', rows.length, format)}
          </Text>
        </View>
      )}
    </View>
  );
}

/** A workout opens its detail, and the user's own entry its editor. */
export function ReadingList(props: Props): ReactElement {
  const {date, rows} = props;
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const openEntry = useOpenEntry();

  function getPressHandler(row: ReadingRow): (() => void) | undefined {
    if ('sport' in row) {
      return () => navigation.navigate('Workout', {id: row.id, date});
    }
    const {entryId, start} = row;
    return entryId === undefined
      ? undefined
      : () => openEntry({entryId, start});
  }

  return (
    <FlatList
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{paddingBottom: insets.bottom}}
      data={rows}
      keyExtractor={({id}, index) => `${id}/${index}`}
      ListHeaderComponent={<ListHeader {...props} />}
      ListFooterComponent={
        rows.length > 0 ? (
          <View className="mb-4 h-4 rounded-b-card bg-card" />
        ) : null
      }
      renderItem={({item}) => {
        const {time, ...text} = describeReadingRow(item, format);
        return (
          <View className="bg-card px-4">
            <Row {...text} trailing={time} onPress={getPressHandler(item)} />
          </View>
        );
      }}
    />
  );
}
