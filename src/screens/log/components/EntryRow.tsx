import type {ReactElement} from 'react';
import {getMetricIcon} from '../../../components/metricIcons';
import {Row} from '../../../components/Row';
import {useFormat} from '../../../contexts/CoreContext';
import {useEditEntry} from '../../../hooks/log';
import {describeEntry, joinDetails} from '../../../lib/log/describeEntry';
import {getEntryTime} from '../../../lib/log/entries';
import {METRICS} from '../../../models/catalogue';
import type {Entry} from '../../../models/sample';
import type {LocalDate} from '../../../models/time';

interface Props {
  entry: Entry;
  /** The day of the list. An entry that is dated on another day shows its date. */
  date: LocalDate;
}

export function EntryRow({entry, date}: Props): ReactElement {
  const format = useFormat();
  const editEntry = useEditEntry();
  const [{metric}] = entry.readings;
  const {title, details} = describeEntry(entry, format);
  const time = getEntryTime(entry);
  const timeText =
    format.calendar.dateOf(time) === date
      ? format.time(time)
      : format.moment(time);
  return (
    <Row
      icon={getMetricIcon(metric)}
      color={METRICS[metric].tone}
      title={title}
      subtitle={joinDetails([timeText, ...details])}
      onPress={() => editEntry(entry)}
    />
  );
}
