import {textOf} from '../../i18n';
import {SYMPTOM_IDS, type SymptomId} from '../../models/catalogue/symptoms';
import {compareText, unique} from '../collections';
import {metricName} from '../health/names';
import {plainText} from '../input/readNumber';

const t = textOf('log');

/** Symptoms that match every word of `query`: matches of the name first, then of a synonym, each alphabetical. */
export function searchSymptoms(query: string): SymptomId[] {
  const words = plainText(query).split(' ');
  const matches = (text: string): boolean =>
    words.every(word => text.toLowerCase().includes(word));
  const sorted = [...SYMPTOM_IDS].sort((a, b) =>
    compareText(metricName(a), metricName(b)),
  );
  return unique([
    ...sorted.filter(id => matches(metricName(id))),
    ...sorted.filter(id =>
      matches(`${metricName(id)} ${t(`symptom.synonyms.${id}`)}`),
    ),
  ]);
}
