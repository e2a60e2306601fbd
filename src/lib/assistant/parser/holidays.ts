/** The day and month of each holiday, keyed by its name as `splitWords` gives it. */
export const HOLIDAYS: Record<string, string> = {
  'christmas eve': '24 december',
  'christmas day': '25 december',
  christmas: '25 december',
  'boxing day': '26 december',
  'new year': '1 january',
  'new year eve': '31 december',
  'new years eve': '31 december',
  'new year day': '1 january',
  'new years day': '1 january',
};
