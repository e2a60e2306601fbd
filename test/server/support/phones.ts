import {createHttpTransport} from '../../../src/api/httpTransport';
import {signIn} from '../../../src/data/account/session';
import {phoneWith} from '../../support/phone';

export async function signInPhone(server, phone, email: string) {
  await signIn(phone.core, {email, code: await server.requestCode(email)});
}

/** A phone that talks to the test server over HTTP, signed in if `email` is given. */
export async function connectPhone(server, email?: string, options = {}) {
  const phone = await phoneWith(options);
  phone.services.api.setTarget(createHttpTransport(server.backend.url));
  phone.services.billing.delayMs = 0;
  if (email) {
    await signInPhone(server, phone, email);
  }
  return phone;
}
