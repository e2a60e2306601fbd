import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {AppRegistry} from 'react-native';
import {App} from '../../src/App';
import {openCore} from '../../src/data/core';
import {FOCUS_PLAN, startProposedPlan} from '../../src/data/focus/focusPlan';
import {DAY_TAGS} from '../../src/data/tags/dayTags';
import {daysEnding} from '../../src/lib/calendar/ranges';
import {zoneNamed} from '../../src/lib/calendar/zone';
import {FOCUS_IDS} from '../../src/models/focus';
import {DAY_MS} from '../../src/models/time';
import {localInstant} from '../node/phone';
import {createPersona, isPersonaId} from '../personas';
import type {Region} from '../standIns/locales';
import {createDevStore} from '../store/devStore';
import {browserServices, browserViews} from './services';

async function start(): Promise<void> {
  if (new URLSearchParams(location.search).has('persona')) {
    sessionStorage.setItem('address', location.search);
  }
  const address = new URLSearchParams(
    sessionStorage.getItem('address') ?? location.search,
  );
  const named = address.get('persona') ?? '';
  const persona = isPersonaId(named) ? named : 'everyday';
  const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const given = address.get('now');
  let daysBack = 0;
  const now = (): number =>
    (given ? localInstant(given, zone) : Date.now()) - daysBack * DAY_MS;
  const today = zoneNamed(zone).dateOf(now());
  const source = createPersona(persona, {zone, anchor: today});
  const platform = address.get('platform') === 'android' ? 'android' : 'ios';
  const store = await createDevStore({
    source,
    now,
    conditions: {platform},
    saved: createAsyncStorage(`${persona}/store`),
  });
  const services = browserServices({
    clock: {now, timeZone: () => zone},
    region: () => (address.get('region') ?? 'GB') as Region,
    healthStore: store.bridge,
    openStorage: name => createAsyncStorage(`${persona}/${name}`),
  });
  const focus = FOCUS_IDS.find(id => id === address.get('focus'));
  const core = await openCore(services);
  if (focus && !(await core.records.get(FOCUS_PLAN))) {
    await core.records.put(DAY_TAGS, ...source.tags(daysEnding(today, 400)));
    daysBack = Number(address.get('since') ?? 0);
    await startProposedPlan(core, focus);
    daysBack = 0;
  }
  AppRegistry.registerComponent('Daykeel', () => () => (
    <App services={services} views={browserViews} />
  ));
  AppRegistry.runApplication('Daykeel', {
    rootTag: document.getElementById('root'),
    initialProps: {},
  });
}

void start();
