import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {PERIOD_IDS, type PeriodId} from '../models/report';
import {usePremium} from './premium';

interface Selection {
  period: PeriodId;
  /** The number of periods before the one that ends today. */
  offset: number;
}

export interface PeriodSelection extends Selection {
  /** False while premium is unknown, so that locks do not flash for a subscriber. */
  showsLocks: boolean;
  select(period: PeriodId, offset?: number): void;
}

const FREE_SELECTION: Selection = {period: '7d', offset: 0};

function needsPremium({period, offset}: Selection): boolean {
  return period !== FREE_SELECTION.period || offset !== FREE_SELECTION.offset;
}

function parseSelection(period: string | undefined): Selection {
  return {
    period: PERIOD_IDS.find(id => id === period) ?? FREE_SELECTION.period,
    offset: 0,
  };
}

/**
 * The period that a screen may show. Without premium that is the last 7 days: a
 * request for any other, by `select` or by the route's `params`, opens the
 * Paywall once and takes effect if the user subscribes.
 */
export function usePeriod(params?: {period?: string}): PeriodSelection {
  const navigation = useNavigation();
  const isPremium = usePremium();
  const [requested, setRequested] = useState(() =>
    parseSelection(params?.period),
  );
  const [appliedParams, setAppliedParams] = useState(params);
  const checkedRequest = useRef<Selection>(undefined);

  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.period !== undefined) {
      setRequested(parseSelection(params.period));
    }
  }

  useEffect(() => {
    if (isPremium === undefined || checkedRequest.current === requested) {
      return;
    }
    checkedRequest.current = requested;
    if (!isPremium && needsPremium(requested)) {
      navigation.navigate('Paywall', {feature: 'history'});
    }
  }, [isPremium, navigation, requested]);

  return {
    ...(isPremium ? requested : FREE_SELECTION),
    showsLocks: isPremium === false,
    select: (period, offset = 0) => setRequested({period, offset}),
  };
}
