import {useSyncExternalStore, type ReactElement} from 'react';
import {z} from 'zod';
import type {WatchWorkout} from '../../../src/services/watchScheduler';
import {WATCH_MODES} from '../../standIns/watchScheduler';
import {Select} from '../controls';
import type {PanelProps, PanelSection} from '../section';

const modeSchema = z.enum(WATCH_MODES).catch('granted');

function describeWorkout({title, durationS, steps}: WatchWorkout): string {
  const {type, min = 0, max = 0} = steps[0].target ?? {};
  const range =
    type === 'speed'
      ? `${min.toFixed(2)}–${max.toFixed(2)} m/s`
      : `${min}–${max} bpm`;
  return `${title}, ${durationS / 60} min, ${range}`;
}

function Body({preview: {address}, services}: PanelProps): ReactElement {
  const {watchScheduler} = services;
  const workouts = useSyncExternalStore(
    watchScheduler.subscribe,
    () => watchScheduler.workouts,
  );
  return (
    <>
      <Select
        label="Sending"
        value={modeSchema.parse(address.get('watch'))}
        options={{
          granted: 'Succeeds',
          denied: 'Not allowed',
          unavailable: 'No watch',
          failing: 'Fails',
        }}
        onChange={mode => address.set({watch: mode === 'granted' ? '' : mode})}
      />
      {workouts.length === 0 ? (
        <p>Sessions sent from Plan arrive here.</p>
      ) : (
        <dl data-testid="watch-workouts">
          {workouts.map(workout => (
            <div key={workout.date} title={JSON.stringify(workout, null, 2)}>
              <dt>{workout.date}</dt>
              <dd>{describeWorkout(workout)}</dd>
            </div>
          ))}
        </dl>
      )}
    </>
  );
}

export const section: PanelSection = {
  title: 'Watch workouts',
  order: 75,
  Body,
  apply({preview, services}) {
    services.watchScheduler.mode = modeSchema.parse(
      preview.address.get('watch'),
    );
  },
};
