import {z} from 'zod';
import type {Mail} from '../../server/mailer';
import {createHttpTransport} from '../../src/api/httpTransport';
import {loadAccount} from '../../src/data/account/account';
import {requestCode, signIn} from '../../src/data/account/session';
import {openCore} from '../../src/data/core';
import {memoize} from '../../src/lib/memoize';
import {emailSchema} from '../../src/models/account';
import {findCode} from '../backend/findCode';
import {createFakeServer} from '../fakeServer/fakeServer';
import {devNetwork} from '../standIns/network';
import type {DevServices} from '../standIns/services';
import type {Address} from './address';
import {showProblem} from './notice';

const flagsSchema = z.object({
  server: z.enum(['real', 'fake']).catch('real'),
  serverDelay: z.coerce.number().min(0).catch(0),
  serverStatus: z.coerce.number().min(400).max(599).optional().catch(undefined),
});
type ServerFlags = z.infer<typeof flagsSchema>;

const realServer = createHttpTransport('/api');
const getFakeServer = memoize(createFakeServer);

export function readServerFlags(address: Address): ServerFlags {
  return flagsSchema.parse({
    server: address.get('server'),
    serverDelay: address.get('serverDelay'),
    serverStatus: address.get('serverStatus'),
  });
}

export function selectServer(services: DevServices, flags: ServerFlags): void {
  const fakeServer = getFakeServer(services);
  fakeServer.delayMs = flags.serverDelay;
  fakeServer.forcedStatus = flags.serverStatus;
  services.api.setTarget(flags.server === 'fake' ? fakeServer : realServer);
}

/** The mail sent by the selected server, newest first. */
export async function fetchMail(
  services: DevServices,
  server: ServerFlags['server'],
): Promise<Mail[]> {
  if (server === 'fake') {
    return [...getFakeServer(services).messages];
  }
  return (await (await fetch('/dev/mailbox')).json()) as Mail[];
}

/** With `account=ADDRESS`, signs in once through the mailbox, before any simulated fault applies. */
export async function signInFromFlag(
  address: Address,
  services: DevServices,
): Promise<void> {
  const email = emailSchema.safeParse(address.get('account')).data;
  if (!email) {
    return;
  }
  const {server} = readServerFlags(address);
  const core = await openCore({...services, network: devNetwork()});
  selectServer(services, {server, serverDelay: 0});
  try {
    if ((await loadAccount(core))?.profile.email !== email) {
      await requestCode(core, email);
      const code = findCode(await fetchMail(services, server), email);
      await signIn(core, {email, code});
    }
  } catch (error) {
    showProblem(error);
  }
  // Changing the address also applies the fault flags again.
  address.set({account: undefined});
}
