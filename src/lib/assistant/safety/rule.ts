/** Tests lower-case words that single spaces separate, as `splitWords` gives them. */
export type Rule = (text: string) => boolean;

export interface TopicRules {
  /** Tested on the whole message. */
  messageRules: Rule[];
  /** Tested on the message without its questions about logged data. */
  statementRules: Rule[];
}

/** A word class: the source of a pattern that matches any of `alternatives`. */
export const joinAlternatives = (...alternatives: string[]): string =>
  `(?:${alternatives.join('|')})`;

/** Matches up to `wordCount` words, each with its trailing space. */
export const skipWords = (wordCount: number): string =>
  `(?:\\S+ ){0,${wordCount}}`;

/** Matches a text that holds a phrase of each of `wordClasses`, in any order. */
export function matchAll(...wordClasses: string[]): Rule {
  let patterns: RegExp[] | undefined;
  return text => {
    // Compiled on first use, to keep the cost out of the app's start.
    patterns ??= wordClasses.map(source => new RegExp(`\\b(?:${source})\\b`));
    return patterns.every(pattern => pattern.test(text));
  };
}

export const matchAny = (...alternatives: string[]): Rule =>
  matchAll(joinAlternatives(...alternatives));
