import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup} from '../../../components/Chip';
import {getMetricIcon} from '../../../components/metricIcons';
import {useFormat} from '../../../contexts/CoreContext';
import {useEditEntry} from '../../../hooks/log';
import {useOtherEntries} from '../../../hooks/today';
import {describeEntry} from '../../../lib/log/describeEntry';
import {METRICS} from '../../../models/catalogue';
import type {Entry} from '../../../models/sample';
import type {LocalDate} from '../../../models/time';

const COLLAPSED_COUNT = 5;

function EntryChip({entry}: {entry: Entry}): ReactElement {
  const editEntry = useEditEntry();
  const {title} = describeEntry(entry, useFormat());
  const [{metric}] = entry.readings;
  return (
    <Chip
      icon={getMetricIcon(metric)}
      iconColor={METRICS[metric].tone}
      color="ink"
      label={title}
      onPress={() => editEntry(entry)}
    />
  );
}

/** The day's own entries that have no band. Renders nothing if there are none. */
export function OtherEntries({date}: {date: LocalDate}): ReactNode {
  const {t} = useTranslation('today');
  const [expandedDate, setExpandedDate] = useState<LocalDate>();
  const entries = useOtherEntries(date).data ?? [];
  const visible =
    expandedDate === date ? entries : entries.slice(0, COLLAPSED_COUNT);
  const hiddenCount = entries.length - visible.length;
  return (
    entries.length > 0 && (
      <ChipGroup label={t('otherEntries.title')}>
        {visible.map(entry => (
          <EntryChip key={entry.id} entry={entry} />
        ))}
        {hiddenCount > 0 && (
          <Chip
            label={t('otherEntries.more', {count: hiddenCount})}
            onPress={() => setExpandedDate(date)}
          />
        )}
      </ChipGroup>
    )
  );
}
