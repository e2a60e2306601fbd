import type {Platform} from '../../src/models/metric';
import {EVER} from './contents';
import {typesOf, workoutTypeName} from './knownTypes';
import type {SourceData} from './memorySource';
import type {StoreParts} from './parts';
import type {Change} from './savedState';

export function additions(
  platform: Platform,
  {samples = [], workouts = []}: SourceData,
): Change[] {
  const types = [...typesOf(platform).values()];
  return [
    ...samples.flatMap(({metric, start, end}) =>
      types
        .filter(type => type.metrics.includes(metric))
        .map(type => ({type: type.name, touched: {start, end}})),
    ),
    ...workouts.map(({start, end}) => ({
      type: workoutTypeName(platform),
      touched: {start, end},
    })),
  ];
}

/** An id does not tell its type, so the store is searched until all are found. */
export function deletions(
  {contents, conditions: {platform}}: StoreParts,
  ids: string[],
): Change[] {
  const changes: Change[] = ids
    .filter(id => contents.workout(id))
    .map(deletedId => ({type: workoutTypeName(platform), deletedId}));
  const wanted = new Set(ids);
  for (const type of typesOf(platform).values()) {
    for (const batch of contents.batches(type, EVER)) {
      if (changes.length >= wanted.size) {
        return changes;
      }
      batch
        .filter(sample => wanted.has(sample.id))
        .forEach(({id}) => changes.push({type: type.name, deletedId: id}));
    }
  }
  return changes;
}
