import {loadAboutYou} from '../data/focus/aboutYou';
import {loadFocus} from '../data/focus/focusPlan';
import {loadReportOrder} from '../data/focus/reportOrder';
import type {AboutYou} from '../models/aboutYou';
import type {FocusId} from '../models/focus';
import type {ReportId} from '../models/report';
import {useCoreQuery, type Load} from './useCoreQuery';

export function useFocus(): Load<FocusId> {
  return useCoreQuery(['focus'], loadFocus);
}

export function useReportOrder(): Load<ReportId[]> {
  return useCoreQuery(['reportOrder'], core => loadReportOrder(core));
}

export function useAboutYou(): Load<AboutYou> {
  return useCoreQuery(['aboutYou'], loadAboutYou);
}
