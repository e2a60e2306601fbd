import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../contexts/CoreContext';
import {showToast} from '../contexts/toast';
import {
  loadEntry,
  loadOwnEntries,
  loadRecentDoses,
  loadRecentOwnSamples,
  type EntryReference,
  type OwnEntries,
} from '../data/log/ownEntries';
import {loadTileOrder, loadTileStatus} from '../data/log/tiles';
import {getEntryTime} from '../lib/log/entries';
import {isCycleDayEntry} from '../lib/log/entryKinds';
import {listRecentMedicines, type Medicine} from '../lib/log/suggestions';
import type {TileId} from '../lib/log/tiles';
import {isMealEntry} from '../lib/meals/mealEntry';
import type {MetricId} from '../models/catalogue';
import type {Entry, Sample} from '../models/sample';
import type {DateRange} from '../models/time';
import {useCoreAction, useCoreQuery, type Load} from './useCoreQuery';

export function useTileOrder(): Load<TileId[]> {
  return useCoreQuery(['tileOrder'], loadTileOrder);
}

export function useTileStatus(id: TileId): Load<string> {
  return useCoreQuery(['tileStatus', id], core => loadTileStatus(core, id));
}

export function useOwnEntries(range: DateRange): Load<OwnEntries> {
  return useCoreQuery(['ownEntries', range], core =>
    loadOwnEntries(core, range),
  );
}

export function useRecentOwnSamples(metric: MetricId): Load<Sample[]> {
  return useCoreQuery(['recentOwnSamples', metric], core =>
    loadRecentOwnSamples(core, metric),
  );
}

export function useRecentMedicines(): Load<Medicine[]> {
  return useCoreQuery(['recentMedicines'], async core =>
    listRecentMedicines(await loadRecentDoses(core)),
  );
}

/** Returns a function that opens the editor of `entry`. */
export function useEditEntry(): (entry: Entry) => void {
  const navigation = useNavigation();
  const {calendar} = useFormat();
  return entry => {
    if (isCycleDayEntry(entry)) {
      navigation.navigate('CycleDay', {
        date: calendar.dateOf(getEntryTime(entry)),
      });
    } else {
      navigation.navigate(isMealEntry(entry) ? 'SavedMeal' : 'EditEntry', {
        entry,
      });
    }
  };
}

/** Returns a function that loads the entry of a sample with an `entryId`, and opens its editor. */
export function useOpenEntry(): (reference: EntryReference) => void {
  const {t} = useTranslation('log');
  const editEntry = useEditEntry();
  const reportFailure = (): void =>
    showToast({text: t('toast.notFound'), failed: true});
  const {mutate} = useCoreAction(loadEntry, reportFailure);
  return reference =>
    mutate(reference, {
      onSuccess: entry => (entry ? editEntry(entry) : reportFailure()),
    });
}
