import type {ReactElement} from 'react';
import {Segments, Switch} from '../controls';
import type {PanelProps, PanelSection} from '../section';

function Body({preview: {address, settings}}: PanelProps): ReactElement {
  return (
    <>
      <Segments
        label="Platform"
        value={settings.platform}
        options={{ios: 'iOS', android: 'Android'}}
        onChange={platform => address.open({platform})}
      />
      <Segments
        label="Region"
        value={settings.region}
        options={{US: 'US', GB: 'UK', DE: 'DE'}}
        onChange={region => address.open({region})}
      />
      <Switch
        label="Offline"
        value={settings.offline}
        onChange={on => address.set({offline: on ? '1' : ''})}
      />
    </>
  );
}

export const section: PanelSection = {
  title: 'Device',
  order: 20,
  Body,
  apply: ({preview, services}) =>
    services.network.setOnline(!preview.settings.offline),
};
