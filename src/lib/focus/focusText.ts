import {textOf} from '../../i18n';
import type {FocusId} from '../../models/focus';
import type {ReportId} from '../../models/report';

const t = textOf('focus');

export function getFocusName(focus: FocusId): string {
  return t(`name.${focus}`);
}

/** Why `report` matters for `focus`. Only the focus's three leading reports have a reason. */
export function getReportReason(
  focus: FocusId,
  report: ReportId,
): string | undefined {
  const reasons: Partial<Record<ReportId, string>> = t(
    `reportReason.${focus}`,
    {returnObjects: true},
  );
  return reasons[report];
}
