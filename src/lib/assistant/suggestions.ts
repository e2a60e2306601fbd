import {textOf} from '../../i18n';
import type {ChatMessage} from '../../models/assistant';
import type {FocusId} from '../../models/focus';
import type {Query} from '../../models/query';
import type {LocalDate} from '../../models/time';
import {addDays, startOfMonth} from '../calendar/dates';

const MAX_SUGGESTION_COUNT = 4;

const t = textOf('assistant');

/** What a follow-up refers to: the queries of today's last answer. */
export function getPreviousQueries(
  messages: readonly ChatMessage[],
  today: LocalDate,
): Query[] {
  const payload = messages
    .flatMap(message =>
      message.role === 'assistant' && message.payload ? message.payload : [],
    )
    .at(-1);
  return payload?.today === today
    ? payload.results.map(({query}) => query)
    : [];
}

function suggestFollowUps(
  [query]: readonly Query[],
  today: LocalDate,
): string[] {
  if (
    !query ||
    query.ranges.length + query.filters.length > 1 ||
    !['summary', 'total', 'average'].includes(query.statistic)
  ) {
    return [];
  }
  const isLastMonth = query.ranges[0].to === addDays(startOfMonth(today), -1);
  return isLastMonth
    ? [t('suggestion.lastYear'), t('suggestion.monthVsLast')]
    : [t('suggestion.lastMonth'), t('suggestion.yearVsLast')];
}

/** Follow-ups to the last answer, then the focus's questions that have not been asked today. */
export function listSuggestions(
  messages: readonly ChatMessage[],
  focus: FocusId,
  today: LocalDate,
): string[] {
  const askedToday = messages.flatMap(message =>
    message.role === 'assistant' && message.payload?.today === today
      ? message.payload.question
      : [],
  );
  const starters = [
    ...t(`suggestion.focus.${focus}`, {returnObjects: true}),
    t('suggestion.overview'),
    t('suggestion.bestWeek'),
  ];
  return [
    ...suggestFollowUps(getPreviousQueries(messages, today), today),
    ...starters.filter(question => !askedToday.includes(question)),
  ].slice(0, MAX_SUGGESTION_COUNT);
}
