import type {ReactElement} from 'react';
import {describeSkipped, totalOf} from '../importers/imported';
import type {DroppedFile} from '../preview/droppedFile';

export function FileSummary({file}: {file: DroppedFile}): ReactElement {
  const counts = {
    'Samples loaded': file.loaded.samples,
    'Workouts loaded': file.loaded.workouts,
    'Routes loaded': file.loaded.routes,
    'Repeated rows': file.repeats,
    'Rows of unused types': totalOf(file.unused),
  };
  const skipped = describeSkipped(file);
  return (
    <>
      <dl>
        {Object.entries(counts).map(([label, count]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{count.toLocaleString('en-GB')}</dd>
          </div>
        ))}
      </dl>
      <p className={skipped && 'panel-caution'}>
        {skipped ?? 'Every row could be read.'}
      </p>
    </>
  );
}
