import {connectDatabase} from '../../../server/database/connection';
import {chargeCredit} from '../../../server/premium/ledger';

// A child process that charges one credit per request key, all at once, when its parent asks.
const context = {
  ...connectDatabase(process.env.DATABASE_URL),
  secret: 'test',
  now: Date.now,
};

process.once('message', async ({accountId, requestKeys}) => {
  const outcomes = await Promise.all(
    requestKeys.map(requestKey =>
      chargeCredit(context, accountId, {requestKey, content: ''}).then(
        () => 'charged',
        error => error.errorCode ?? error.message,
      ),
    ),
  );
  await context.pool.end();
  process.send(outcomes, () => process.disconnect());
});
process.send('ready');
