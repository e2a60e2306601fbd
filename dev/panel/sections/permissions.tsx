import type {ReactElement} from 'react';
import {DATA_KINDS, storeTypeOf} from '../../../src/models/catalogue';
import {Actions, Select} from '../controls';
import type {PanelProps, PanelSection} from '../section';

const STATES = {
  granted: 'Granted',
  askable: 'Not asked yet',
  blocked: 'Denied',
};

function Body({preview: {address, settings}}: PanelProps): ReactElement {
  const {deny, platform} = settings;
  const allowed = DATA_KINDS.filter(
    kind => storeTypeOf(kind, platform) && !deny.includes(kind),
  ).sort();
  const setDenied = (kinds: string[]): void =>
    address.set({deny: kinds.join()});
  return (
    <>
      <Select<string>
        label="Deny reading"
        value=""
        options={{
          '': 'Choose a type',
          ...Object.fromEntries(allowed.map(kind => [kind, kind])),
        }}
        onChange={kind => setDenied([...deny, kind])}
      />
      <Actions
        actions={Object.fromEntries(
          deny.map(kind => [
            `Grant ${kind}`,
            () => setDenied(deny.filter(other => other !== kind)),
          ]),
        )}
      />
      <Select
        label="Photo library"
        value={settings.photos}
        options={{...STATES, limited: 'Chosen photos'}}
        onChange={photos => address.set({photos})}
      />
      <Select<string>
        label="Notifications"
        value={settings.notifications}
        options={STATES}
        onChange={notifications => address.set({notifications})}
      />
    </>
  );
}

/** The flags as last applied, so that what the user has granted since is not undone. */
const applied = new Map<string, string>();

function apply({preview: {settings}, services}: PanelProps): void {
  for (const kind of ['photos', 'notifications'] as const) {
    if (applied.get(kind) !== settings[kind]) {
      applied.set(kind, settings[kind]);
      services.permissions.states[kind] = settings[kind];
    }
  }
}

export const section: PanelSection = {
  title: 'Permissions',
  order: 40,
  Body,
  apply,
};
