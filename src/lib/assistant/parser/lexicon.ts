import {METRIC_IDS, type MetricId} from '../../../models/catalogue';
import type {Subject} from '../../../models/query';
import {metricName} from '../../health/names';
import {KEYWORD_PHRASES, type Keyword} from './keywords';
import {splitWords} from './normalize';
import {SPORT_PHRASES, SUBJECT_PHRASES, TAG_PHRASES} from './subjectPhrases';

export interface Meaning {
  keywords: Keyword[];
  subject?: Subject;
}

/** Keyed by phrase. */
export type Lexicon = Map<string, Meaning>;

/** Their display names are ambiguous, or another subject answers for them. */
const UNNAMED_METRICS: readonly MetricId[] = [
  'distance',
  'runningSpeed',
  'runningPower',
  'cyclingPower',
  'stepCadence',
  'cyclingCadence',
  'cyclingDistance',
  'menstrualFlow',
  'menstrualPeriod',
  'contraceptive',
  'pregnancy',
  'lactation',
  'condition',
];

/** Commas separate phrases, `|` separates a word's alternatives, and a final `?` makes the word optional. */
export function expandPhrases(phraseList: string): string[] {
  return phraseList.split(',').flatMap(pattern => {
    let phrases = [''];
    for (const slot of pattern.trim().split(' ')) {
      const words = slot.replace(/\?$/, '|').split('|');
      phrases = phrases.flatMap(start =>
        words.map(word => `${start} ${word}`.trim()),
      );
    }
    return phrases;
  });
}

function listPhrases<Key extends string>(
  phraseLists: Partial<Record<Key, string>>,
): [phrase: string, key: Key][] {
  return (Object.entries(phraseLists) as [Key, string][]).flatMap(
    ([key, phraseList]) =>
      expandPhrases(phraseList).map((phrase): [string, Key] => [phrase, key]),
  );
}

/** A custom tag that is also a built-in phrase is named as "TAG tag" or "tagged TAG". */
export function createLexicon(customTags: readonly string[]): Lexicon {
  const lexicon: Lexicon = new Map();
  const addSubject = (phrase: string, subject: Subject): void => {
    lexicon.set(phrase, {keywords: [], subject});
  };
  for (const id of METRIC_IDS.filter(
    metric => !UNNAMED_METRICS.includes(metric),
  )) {
    const name = splitWords(metricName(id)).join(' ');
    addSubject(name, {id});
    addSubject(name.replace(/([^s])s$/, '$1'), {id});
  }
  listPhrases(SUBJECT_PHRASES).forEach(([phrase, id]) =>
    addSubject(phrase, {id}),
  );
  listPhrases(SPORT_PHRASES).forEach(([phrase, sport]) =>
    addSubject(phrase, {id: 'workouts', sport}),
  );
  listPhrases(TAG_PHRASES).forEach(([phrase, tag]) =>
    addSubject(phrase, {id: 'tags', tag}),
  );
  for (const [phrase, keyword] of listPhrases(KEYWORD_PHRASES)) {
    const {keywords = [], subject} = lexicon.get(phrase) ?? {};
    lexicon.set(phrase, {subject, keywords: [...keywords, keyword]});
  }
  for (const tag of customTags) {
    const name = splitWords(tag).join(' ');
    [name, `${name} tag`, `tagged ${name}`]
      .filter(phrase => !lexicon.has(phrase))
      .forEach(phrase => addSubject(phrase, {id: 'tags', tag}));
  }
  return lexicon;
}
