import {useNavigation} from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {REPORT_ICONS} from '../../../components/metricIcons';
import {Row} from '../../../components/Row';
import {SPORT_ICONS} from '../../../components/sportIcons';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import type {EntryReference} from '../../../data/log/ownEntries';
import {getReportName} from '../../../lib/reports/names';
import type {LocalDate} from '../../../models/time';
import {BANDS, type BandId, type TimelineItem} from '../../../models/timeline';

const LOG_KINDS: Partial<
  Record<BandId, 'sleep' | 'water' | 'dose' | 'exercise'>
> = {
  sleep: 'sleep',
  water: 'water',
  medication: 'dose',
  workouts: 'exercise',
};

interface Props {
  bandId: BandId;
  date: LocalDate;
  item?: TimelineItem;
  onEditEntry(reference: EntryReference): void;
  /** Called before each navigation, so that the sheet closes. */
  onNavigate(): void;
}

export function BandLinks({
  bandId,
  date,
  item,
  onEditEntry,
  onNavigate,
}: Props): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const {calendar} = useFormat();
  const today = useToday();
  const {kind, report} = BANDS[bandId];
  const logKind = LOG_KINDS[bandId];
  const entryId = item && 'entryId' in item ? item.entryId : undefined;
  const createHandler = (navigate: () => void) => (): void => {
    onNavigate();
    navigate();
  };
  return (
    <>
      {item && entryId !== undefined && (
        <Row
          icon={Pencil}
          title={t('item.edit')}
          onPress={createHandler(() =>
            onEditEntry({entryId, start: item.start}),
          )}
        />
      )}
      {item?.type === 'workout' && (
        <Row
          icon={SPORT_ICONS[item.sport]}
          title={t('item.openWorkout')}
          onPress={createHandler(() =>
            navigation.navigate('Workout', {
              id: item.id,
              date: calendar.dateOf(item.start),
            }),
          )}
        />
      )}
      {logKind && (
        <Row
          icon={Plus}
          title={t(`item.log.${logKind}`)}
          onPress={createHandler(() =>
            navigation.navigate('LogEntry', {kind: logKind, date}),
          )}
        />
      )}
      {bandId === 'nutrition' && date === today && (
        <Row
          icon={Plus}
          title={t('item.log.meal')}
          onPress={createHandler(() => navigation.navigate('Meal'))}
        />
      )}
      {item && kind !== 'workouts' && (
        <Row
          icon={List}
          title={t('item.allReadings')}
          onPress={createHandler(() =>
            navigation.navigate('DayReadings', {
              metric: kind,
              // Sleep is listed under the day of waking.
              date: kind === 'sleep' ? calendar.dateOf(item.end) : date,
            }),
          )}
        />
      )}
      <Row
        icon={REPORT_ICONS[report]}
        title={t('item.report', {name: getReportName(report)})}
        onPress={createHandler(() =>
          navigation.navigate('Report', {id: report}),
        )}
      />
    </>
  );
}
