import {parseArgs} from 'node:util';
import {z} from 'zod';
import {emailSchema} from '../src/models/account';
import {buildProfile} from './account/accounts';
import {runCommand} from './command';
import {connectDatabase} from './database/connection';
import {applyGrant} from './premium/grants';
import {parseSettings, settingsSchema} from './settings';

const USAGE =
  'Usage: npm run grant -- --email ADDRESS [--premium-days 1..3650] [--credits 1..10000]';

const optionsSchema = z
  .object({
    email: emailSchema,
    premiumDays: z.coerce.number().int().min(1).max(3650).default(0),
    credits: z.coerce.number().int().min(1).max(10_000).default(0),
  })
  .refine(({premiumDays, credits}) => premiumDays + credits > 0);

async function runGrant(): Promise<void> {
  const {values} = parseArgs({
    options: {
      email: {type: 'string'},
      'premium-days': {type: 'string'},
      credits: {type: 'string'},
      help: {type: 'boolean'},
    },
  });
  const {data: grant} = optionsSchema.safeParse({
    ...values,
    premiumDays: values['premium-days'],
  });
  if (!grant || values.help) {
    throw new Error(USAGE);
  }
  const {DATABASE_URL} = parseSettings(
    settingsSchema.pick({DATABASE_URL: true}),
    process.env,
  );
  const {database} = connectDatabase(DATABASE_URL);
  const account = await applyGrant(database, grant, Date.now());
  await database.destroy();
  const profile = buildProfile(account, Date.now());
  process.stdout.write(`${JSON.stringify(profile)}\n`);
}

runCommand(runGrant);
