import {loadPlanProposal} from '../../../src/data/focus/focusPlan';
import {loadReportOrder} from '../../../src/data/focus/reportOrder';
import {NO_CHOICES} from '../../../src/lib/focus/planChoices';
import {draftPlan} from '../../../src/lib/focus/planDraft';
import {METRICS} from '../../../src/models/catalogue';
import {EFFORTS, FOCUS_IDS} from '../../../src/models/focus';
import {BASE_UNITS} from '../../../src/models/measure';
import {choice, type Command} from '../command';

export const command: Command = {
  usage: `plan --focus ${FOCUS_IDS.join('|')} [--effort ${EFFORTS.join('|')}]`,
  options: {focus: {type: 'string'}, effort: {type: 'string'}},
  async run({flags, openApp}) {
    const focus = choice('focus', flags.focus, FOCUS_IDS);
    const effort =
      flags.effort === undefined
        ? undefined
        : choice('effort', flags.effort, EFFORTS);
    const core = await openApp();
    const draft = draftPlan(await loadPlanProposal(core, focus), {
      ...NO_CHOICES,
      effort,
    });
    const goals = draft.goals.flatMap(({fit: {metric, period}, target}) =>
      target
        ? {
            metric,
            period,
            target: target.value,
            unit: BASE_UNITS[METRICS[metric].measure],
            fitted: !target.isStartingPoint,
          }
        : [],
    );
    return {focus, goals, reports: await loadReportOrder(core, focus)};
  },
};
