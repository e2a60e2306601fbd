import type {ComponentType} from 'react';
import type {Preview} from '../preview/preview';
import type {DevServices} from '../standIns/services';

export interface PanelProps {
  preview: Preview;
  services: DevServices;
}

/** Each file in sections/ exports one as `section`. */
export interface PanelSection {
  title: string;
  /** Lower comes first. */
  order: number;
  /** Drawn again whenever a flag changes. */
  Body: ComponentType<PanelProps>;
  /** Makes the stand-ins follow the flags: before the app starts, and after each change. */
  apply?(props: PanelProps): void;
}
