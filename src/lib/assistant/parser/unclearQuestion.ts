export type UnclearReason =
  | 'unknownWords'
  | 'noSubject'
  | 'ambiguousDrink'
  | 'ambiguousPeriod'
  | 'ambiguousAmount'
  | 'needsSport'
  | 'timeOfDay'
  | 'future'
  | 'unsupported'
  | 'statement'
  | 'open'
  | 'greeting'
  | 'thanks';

/** Thrown by any stage of the parser that cannot account for a part of the question. */
export class UnclearQuestionError extends Error {
  constructor(
    readonly reason: UnclearReason,
    /** The words at fault. */
    readonly words: string[] = [],
  ) {
    super(`The question is unclear: ${reason}`);
  }
}
