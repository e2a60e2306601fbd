import {z} from 'zod';
import {postReceipt} from '../../api/account/accountApi';
import {getApiFailure} from '../../lib/account/apiError';
import {callApi, saveProfile} from '../account/account';
import type {Core} from '../core';
import type {Collection} from '../storage/collection';

const sentReceiptSchema = z.object({
  receipt: z.string(),
  sessionId: z.string(),
});

/** The session in which the server last accepted or refused each receipt. */
export const SENT_RECEIPTS: Collection<z.infer<typeof sentReceiptSchema>> = {
  name: 'sentReceipts',
  version: 1,
  schema: sentReceiptSchema,
  keyOf: ({receipt}) => receipt,
};

/** Resolves to the number that the server refused. It counts each receipt once, so repeats are safe. */
export function redeemReceipts(
  core: Core,
  receipts: string[],
): Promise<number> {
  return callApi(core, async (client, sessionId) => {
    let refusedCount = 0;
    for (const receipt of receipts) {
      try {
        await saveProfile(core, await postReceipt(client, receipt));
      } catch (error) {
        if (getApiFailure(error) !== 'rejected') {
          throw error;
        }
        refusedCount += 1;
      }
      await core.records.put(SENT_RECEIPTS, {receipt, sessionId});
    }
    return refusedCount;
  });
}

/** Redeems those of `Billing`'s receipts that this session has not sent. Resolves as `redeemReceipts` does. */
export function redeemNewReceipts(core: Core): Promise<number> {
  return callApi(core, async (_client, sessionId) => {
    const entitlement = await core.services.billing?.getEntitlement();
    const sentReceipts = new Set(
      (await core.records.list(SENT_RECEIPTS))
        .filter(sent => sent.sessionId === sessionId)
        .map(sent => sent.receipt),
    );
    const receipts = entitlement?.receipts ?? [];
    return redeemReceipts(
      core,
      receipts.filter(receipt => !sentReceipts.has(receipt)),
    );
  });
}
