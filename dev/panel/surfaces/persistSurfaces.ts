import type {SurfaceState} from '../../standIns/surfaces';
import type {PanelProps} from '../section';

const STATE_KEY = 'state.v1';
let isPersisting = false;

/** A phone keeps its notifications and live activity when the app restarts, so a reloaded page does too. */
export function persistSurfaces({preview, services}: PanelProps): void {
  if (isPersisting) {
    return;
  }
  isPersisting = true;
  const {surfaces} = services;
  const storage = preview.surroundings.openStorage('surfaces');
  void storage.getMany([STATE_KEY]).then(({[STATE_KEY]: json}) => {
    surfaces.setState(JSON.parse(json ?? '{}') as Partial<SurfaceState>);
    surfaces.subscribe(
      () =>
        void storage.setMany({
          [STATE_KEY]: JSON.stringify(surfaces.getState()),
        }),
    );
  });
}
