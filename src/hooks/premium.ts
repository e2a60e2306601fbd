import {isPremium} from '../data/premium/premium';
import {useCoreQuery} from './useCoreQuery';

/** Whether the user has premium, or `undefined` until the first load finishes. */
export function usePremium(): boolean | undefined {
  return useCoreQuery(['isPremium'], isPremium).data;
}
