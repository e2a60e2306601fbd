import {z} from 'zod';
import {openCore} from '../../src/data/core';
import {startTrainingPlan} from '../../src/data/plan/editPlan';
import {TRAINING_PLAN} from '../../src/data/plan/collections';
import {loadTrainingProfile} from '../../src/data/plan/trainingProfile';
import {proposePlan} from '../../src/lib/plan/planProposal';
import type {Services} from '../../src/services';
import type {Preview} from './preview';

const ageDaysSchema = z.coerce.number().int().min(0).max(3650);

/** With `training=N` in the address, a phone that never had a training plan gets the one proposed N days ago. */
export async function startPlanFromFlag(
  {address, daysAgo}: Preview,
  services: Services,
): Promise<void> {
  const ageDays = ageDaysSchema.safeParse(address.get('training')).data;
  if (ageDays === undefined) {
    return;
  }
  const core = await openCore(services);
  if ((await core.records.listStored(TRAINING_PLAN)).length > 0) {
    return;
  }
  await daysAgo(ageDays, async () => {
    const {plan} = proposePlan(await loadTrainingProfile(core));
    if (plan) {
      await startTrainingPlan(core, plan);
    }
  });
}
