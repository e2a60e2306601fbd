import type {ReactElement} from 'react';
import {zoneNamed} from '../../../src/lib/calendar/zone';
import {DAY_MS, HOUR_MS} from '../../../src/models/time';
import {Actions, Row, Select} from '../controls';
import type {PanelProps, PanelSection} from '../section';

const localTime = (wallMs: number): string =>
  new Date(wallMs).toISOString().slice(0, 16);

function Body({
  preview: {address, settings},
  services,
}: PanelProps): ReactElement {
  const now = services.clock.now();
  const wallMs = now + zoneNamed(settings.zone).offsetMs(now);
  const move = (ms: number) => (): void =>
    address.set({now: localTime(wallMs + ms)});
  const zones = [...Intl.supportedValuesOf('timeZone'), settings.zone];
  return (
    <>
      <Row label="Local time">
        {id => (
          <input
            id={id}
            key={localTime(wallMs)}
            type="datetime-local"
            required
            min="2000-01-01T00:00"
            max="2099-12-31T23:59"
            defaultValue={localTime(wallMs)}
            onKeyDown={event =>
              event.key === 'Enter' && event.currentTarget.blur()
            }
            onBlur={({target}) => {
              if (
                target.value !== target.defaultValue &&
                target.validity.valid
              ) {
                address.set({now: target.value});
              }
            }}
          />
        )}
      </Row>
      <Select
        label="Zone"
        value={settings.zone}
        options={Object.fromEntries(zones.map(zone => [zone, zone]))}
        onChange={zone => address.set({zone})}
      />
      <Actions
        actions={{
          '−1 day': move(-DAY_MS),
          '+1 hour': move(HOUR_MS),
          '+1 day': move(DAY_MS),
          '+1 week': move(7 * DAY_MS),
          ...(settings.now && {'Unset clock': () => address.set({now: ''})}),
        }}
      />
    </>
  );
}

export const section: PanelSection = {title: 'Clock', order: 30, Body};
