import {useEffect, useReducer, type ReactElement} from 'react';
import {STORE_SWITCHES} from '../../preview/settings';
import {Select, Switch} from '../controls';
import type {PanelProps, PanelSection} from '../section';

const LABELS: Record<(typeof STORE_SWITCHES)[number], string> = {
  locked: 'Phone is locked',
  failing: 'Every call fails',
  writesDenied: 'Writing is denied',
  historyLimited: 'Older history is hidden',
  tokensExpired: 'Change tokens expire',
};
const LIMITED_CALLS = 5;
const REDRAW_MS = 500;

function Body({preview: {address, settings, store}}: PanelProps): ReactElement {
  // The store uses conditions up and counts its traffic without telling anyone.
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, REDRAW_MS);
    return () => clearInterval(timer);
  }, []);
  const once: typeof store.set = patch => {
    store.set(patch);
    redraw();
  };
  const {calls, rows, bytes} = store.traffic;

  return (
    <>
      <Select
        label="Status"
        value={settings.availability}
        options={{
          available: 'Installed',
          outdated: 'Needs an update',
          missing: 'Missing',
        }}
        onChange={availability => address.set({availability})}
      />
      {settings.platform === 'android' && (
        <Select
          label="Route consent"
          value={settings.routeConsent}
          options={{
            notNeeded: 'Not needed',
            given: 'Asked and given',
            refused: 'Asked and refused',
          }}
          onChange={routeConsent => address.set({routeConsent})}
        />
      )}
      {STORE_SWITCHES.map(name => (
        <Switch
          key={name}
          label={LABELS[name]}
          value={settings.store.includes(name)}
          onChange={on =>
            address.set({
              store: STORE_SWITCHES.filter(each =>
                each === name ? on : settings.store.includes(each),
              ).join(),
            })
          }
        />
      ))}
      <Switch
        label={`Next ${LIMITED_CALLS} calls hit the rate limit`}
        value={store.conditions.rateLimited > 0}
        onChange={on => once({rateLimited: on ? LIMITED_CALLS : 0})}
      />
      <Switch
        label="Next write times out"
        value={store.conditions.nextWriteTimesOut}
        onChange={nextWriteTimesOut => once({nextWriteTimesOut})}
      />
      <p>
        Across the bridge: {calls} calls, {rows} rows,{' '}
        {Math.round(bytes / 1000)} kB
      </p>
    </>
  );
}

export const section: PanelSection = {title: 'Health store', order: 50, Body};
