import {profileSchema, receiptRequestSchema} from '../../src/models/account';
import {buildProfile} from '../account/accounts';
import type {Api, ServerContext} from '../context';
import {redeemReceipt} from './receipts';

export function addPremiumRoutes(api: Api, context: ServerContext): void {
  const schema = {
    summary: 'Redeem a store receipt for premium or credits',
    body: receiptRequestSchema,
    response: {200: profileSchema},
  };
  api.post('/receipts', {schema}, async ({account, body}) =>
    buildProfile(
      await redeemReceipt(context, account.id, body.receipt),
      context.now(),
    ),
  );
}
