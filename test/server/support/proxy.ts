import {once} from 'node:events';
import {
  connect,
  createServer,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import {Client} from 'pg';
import {onTestFinished} from 'vitest';

/** A loopback TCP proxy that simulates an outage of `target`. It closes with the test. */
export async function startProxy(target: NetConnectOpts) {
  const sockets = new Set<Socket>();
  let isAvailable = true;
  const listener = createServer(incoming => {
    if (!isAvailable) {
      incoming.destroy();
      return;
    }
    const outgoing = connect(target);
    for (const socket of [incoming, outgoing]) {
      sockets.add(socket.on('error', () => undefined));
    }
    incoming.pipe(outgoing).pipe(incoming);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  function setAvailable(value: boolean) {
    isAvailable = value;
    sockets.forEach(socket => socket.destroy());
  }
  onTestFinished(() => {
    setAvailable(false);
    listener.close();
  });
  return {port: listener.address().port, setAvailable};
}

export async function startDatabaseProxy(databaseUrl: string) {
  const {host, port, user, password, database} = new Client(databaseUrl);
  const proxy = await startProxy(
    host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {host, port},
  );
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  const url = `postgres://${credentials}@127.0.0.1:${proxy.port}/${database}`;
  return {...proxy, url};
}
