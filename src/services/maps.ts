import type {ReactElement} from 'react';
import type {Size} from '../models/chart';
import type {Scheme} from '../models/preferences';
import type {Coordinate, MapCamera} from '../models/workoutRecording';

export interface MapSnapshots {
  /** The base map alone, as a `data:` URI. Rejects if its tiles cannot be loaded. */
  takeSnapshot(camera: MapCamera, size: Size, scheme: Scheme): Promise<string>;
}

export interface MapMarker {
  key: string;
  position: Coordinate;
  /** The fraction of the marker's height that lies above `position`. */
  anchorY: number;
  element: ReactElement;
}

export interface StreetMapProps {
  size: Size;
  camera: MapCamera;
  scheme: Scheme;
  /** Longitudes are continuous, so they can pass ±180 at the date line. */
  lines: readonly (readonly Coordinate[])[];
  lineColor: string;
  casingColor: string;
  markers: readonly MapMarker[];
  /** Called if the map's style cannot be loaded. */
  onLoadError(): void;
}
