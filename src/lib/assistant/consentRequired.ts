/** Thrown instead of sending aggregates for an account that has not agreed to it. */
export class ConsentRequiredError extends Error {
  constructor() {
    super('The account has not consented to sending aggregates');
  }
}
