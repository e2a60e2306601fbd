import {plainText} from '../../input/readNumber';

const SYMBOL_WORDS: Record<string, string> = {
  '>=': 'at least',
  '<=': 'at most',
  '>': 'above',
  '<': 'below',
  '+': 'or more',
  '&': 'and',
  '%': 'percent',
  '#': 'number',
};

/** Number words and abbreviations, with what replaces each. */
export const WORD_REPLACEMENTS = new Map<string, string>([
  ...'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen'
    .split(' ')
    .map((word, index): [string, string] => [word, String(index + 1)]),
  ...Object.entries({
    twenty: '20',
    thirty: '30',
    forty: '40',
    fifty: '50',
    sixty: '60',
    ninety: '90',
    couple: '2',
    thousand: 'k',
    fortnight: '2 weeks',
    wk: 'week',
    wks: 'weeks',
    mo: 'month',
    mth: 'month',
    yr: 'year',
    yrs: 'years',
    nite: 'night',
    yday: 'yesterday',
    prev: 'previous',
    hw: 'how',
    wat: 'what',
    wats: 'what',
    wot: 'what',
    gimme: 'give me',
    wanna: 'want to',
    xmas: 'christmas',
    tdy: 'today',
    ystrday: 'yesterday',
    ytd: 'this year',
  }),
]);

/** Lower-case words without punctuation. Numbers and dates keep their separators, and a comma between words is a word. */
export function splitWords(text: string): string[] {
  return (
    plainText(text)
      .replace(/'s\b|'/g, '')
      .replace(/[<>]=?|[+&%#]/g, symbol => ` ${SYMBOL_WORDS[symbol]} `)
      .replace(/\/(day|night|week|month)\b/g, ' per $1')
      .replace(/(mg|mmol)\/d?l\b/g, '$1')
      .replace(/(^| )(\d{1,2}) ?- ?(\d{1,2})(?![\d-])/g, '$1$2 to $3')
      .replace(/ - /g, ' to ')
      .replace(/(\d) (000)\b/g, '$1$2')
      .match(/(?:[\p{L}\p{N}]*\d[.,:/-](?=\d))*[\p{L}\p{N}]+|,(?! ?\d)/gu) ?? []
  );
}

/** Rewrites shortened and idiomatic wording, such as "this week than last" and "seven and a half hours". */
export function expandEllipses(text: string): string {
  return text
    .replace(
      /\b(this (week|month|year)\b.* (?:than|vs|versus|to|with|or|and|against)) (?:the )?last(?: 1)?$/,
      '$1 last $2',
    )
    .replace(/\b(\d+) and a half\b/g, '$1.5')
    .replace(/\bmore (.+) do i need(?! to)/, '$1 remaining')
    .replace(/^what does (.+) mean$/, 'explain $1')
    .replace(/^(?:good )?(?:morning|afternoon|evening) (?:, )?(?=how|what)/, '')
    .replace(/\bnights (did|have) i work(?:ed)?\b(?! out)/, 'night shifts $1 i')
    .replace(
      /\b(?:excluding|except|not counting|not including|apart from) (?:the |at |on )?weekends?\b/,
      'on weekdays',
    )
    .replace(
      /\b((?:hit|reach|reached|get to) (?:10 ?k|10,?000))(?= (?:today|yesterday|yet|this|last|in|on)\b|$)/,
      '$1 steps',
    )
    .replace(
      /^((?!.*\b(?:more|less|than)\b).*\b(?:did|was|were)\b.*) (?:on|at|during) the weekend$/,
      '$1 over the weekend',
    )
    .replace(/\bin the new year\b/, 'this year')
    .replace(/\bon (?:work|school) nights\b/, 'on weeknights')
    .replace(/\bas far as (?!i )/, 'distance vs ')
    .replace(
      /\bas (?:much|many|(active|often|long|fast|high|low))((?: \w+){0,2}) as\b/,
      '$1$2 vs',
    )
    .replace(/^i need (?=my|the)/, 'show ')
    .replace(/\b(?:come|came|coming) (?=down|up\b)/, 'gone ')
    .replace(/\b(?:for the|all) (week|month|year)(?: so far)?$/, 'this $1')
    .replace(/^whats? (?:is )?(my .+) doing$/, '$1 trend')
    .replace(/^what did i do (?=today|yesterday|last|this|on|in)/, 'summary ')
    .replace(/\bhalf an hour\b/g, '30 minutes')
    .replace(/\b(?:a )?2 of (?=(day|week|month|year)s)/g, '2 ')
    .replace(/\b([2-9])0 ([1-9]) (?=days)/g, '$1$2 ');
}
