import {textOf} from '../../../i18n';
import type {Formatter} from '../../format/formatter';

const t = textOf('assistant');

/** Splits one day's sleep into the night and the naps. `usual` is a clause that rates `totalMin`. */
export function describeSleepWithNaps(
  totalMin: number,
  napMin: number,
  format: Formatter,
  {when, usual = ''}: {when: string; usual?: string},
): string {
  // Rounded first, so that the parts add up to the total as shown.
  const nightMin = Math.round(totalMin) - Math.round(napMin);
  return t(nightMin > 0 ? 'answer.sleptAndNapped' : 'answer.nappedOnly', {
    when,
    usual,
    night: format.amount('duration', nightMin),
    naps: format.amount('duration', napMin),
    total: format.amount('duration', totalMin),
  });
}
