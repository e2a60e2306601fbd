import type {LocalDate} from '../../../models/time';
import {addDays} from '../../calendar/dates';
import {isSymptom} from '../../symptoms/symptoms';
import {getTraits} from '../subjects';
import {hasKeyword, hasText, type Token} from './tokenize';

const QUESTION_WORDING =
  /\b(?:hows?|whats?|which|show|tell|give me|list|compare|wondering|curious|to (?:know|see|check)|(?:did|do|does|have|has|am|is|are|was|were|can|could) (?:i|my|you))\b|^(?:and )?(?:when|did|do|does|has|is|are|was|were|any)\b/;
const STATEMENT_OPENING =
  /^(?:and )?(?:i|im|ive|it|its|am|have|had|feel|felt|been|got|took|taken|ate|drank|fell|having|going|getting|still|so(?! far)|really|too|not|no|dont|help)\b/;

const joinTokens = (tokens: readonly Token[]): string =>
  tokens.map(({text}) => text).join(' ');

function namesStatistic(tokens: readonly Token[]): boolean {
  return (
    hasText(tokens, /^(log|logged|recorded|history|entries|days|nights)$/) ||
    hasKeyword(
      tokens,
      'howMany',
      'howOften',
      'total',
      'average',
      'highest',
      'lowest',
      'commonest',
      'latest',
      'first',
      'streak',
      'trend',
      'versus',
      'onDays',
      'perWeek',
      'perMonth',
    )
  );
}

/** "Headaches in March" asks for entries, but "headache today" and "fever since Monday" describe a state. */
function namesPastPeriod(tokens: readonly Token[], today: LocalDate): boolean {
  return (
    !hasText(tokens, /^(since|for)\b/) &&
    tokens.some(
      ({period}) =>
        period &&
        (period.unit !== 'day' || period.range.from < addDays(today, -1)),
    )
  );
}

/** Whether the tokens tell something and ask nothing, as in "I fell", "so dizzy" and "weight 70 kg". */
export function isStatement(
  tokens: readonly Token[],
  today: LocalDate,
): boolean {
  const text = joinTokens(tokens);
  if (QUESTION_WORDING.test(text)) {
    return false;
  }
  if (STATEMENT_OPENING.test(text)) {
    return true;
  }
  if (namesStatistic(tokens) || tokens[0]?.text === 'and') {
    return false;
  }
  const subjects = tokens.flatMap(({subject}) => subject ?? []);
  const statesSymptom =
    subjects.some(({id}) => isSymptom(id)) && !namesPastPeriod(tokens, today);
  const statesLevel =
    subjects.some(subject => getTraits(subject).aggregation === 'level') &&
    (tokens.some(({isAmount}) => isAmount) ||
      hasText(tokens, /^(high|low|fast|dropping|falling|rising)$/));
  return statesSymptom || statesLevel || hasKeyword(tokens, 'auxiliary');
}

/** Whether a parsed question follows a remark, as in "I feel low, how did I sleep?". Only a remark can hold unknown words. */
export function hasOpeningRemark(tokens: readonly Token[]): boolean {
  return (
    tokens.some(({isUnknown, text}) => isUnknown && text !== ',') ||
    /^(?:i|im|ive) (?!want|would|need|(?:was )?wonder|curious|interested)/.test(
      joinTokens(tokens),
    )
  );
}
