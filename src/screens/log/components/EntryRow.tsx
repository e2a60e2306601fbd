import type {ReactElement} from 'react';
import {getMetricIcon} from '../../../components/metricIcons';
import {Row} from '../../../components/Row';
import {useFormat} from '../../../contexts/CoreContext';
import {useEditEntry} from '../../../hooks/log';
import {describeEntry, joinDetails} from '../../../lib/log/describeEntry';
import {getEntryTime} from '../../../lib/log/entries';
import {METRICS} from '../../../models/catalogue';
import type {Entry} from '../../../models/sample';

export function EntryRow({entry}: {entry: Entry}): ReactElement {
  const format = useFormat();
  const editEntry = useEditEntry();
  const [{metric}] = entry.readings;
  const {title, details} = describeEntry(entry, format);
  return (
    <Row
      icon={getMetricIcon(metric)}
      color={METRICS[metric].tone}
      title={title}
      subtitle={joinDetails([format.time(getEntryTime(entry)), ...details])}
      onPress={() => editEntry(entry)}
    />
  );
}
