import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Stores `json`, reloads the widgets and sends it to a paired watch. */
  publishSnapshot(json: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SnapshotPublisher');
