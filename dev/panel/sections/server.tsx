import type {ReactElement} from 'react';
import {readServerFlags, selectServer} from '../../preview/server';
import {Segments, Select} from '../controls';
import type {PanelProps, PanelSection} from '../section';

const DELAYS: Record<string, string> = {
  0: 'None',
  300: '0.3 s',
  2000: '2 s',
  25000: '25 s (times out)',
};

const STATUSES: Record<string, string> = {
  200: '200 OK',
  401: '401 Unauthorized',
  402: '402 Payment Required',
  403: '403 Forbidden',
  429: '429 Too Many Requests',
  503: '503 Service Unavailable',
};

function Body({preview: {address}}: PanelProps): ReactElement {
  const {server, serverDelay, serverStatus = 200} = readServerFlags(address);
  return (
    <>
      <Segments
        label="API"
        value={server}
        options={{real: 'Real', fake: 'Fake'}}
        onChange={value => address.set({server: value})}
      />
      {server === 'fake' && (
        <>
          <Select
            label="Response delay"
            value={String(serverDelay)}
            options={DELAYS}
            onChange={value => address.set({serverDelay: value})}
          />
          <Select
            label="Response code"
            value={String(serverStatus)}
            options={STATUSES}
            onChange={value => address.set({serverStatus: value})}
          />
          <p>The fake server stores nothing, so changes stay queued.</p>
        </>
      )}
    </>
  );
}

export const section: PanelSection = {
  title: 'Server',
  order: 62,
  Body,
  apply: ({preview, services}) =>
    selectServer(services, readServerFlags(preview.address)),
};
