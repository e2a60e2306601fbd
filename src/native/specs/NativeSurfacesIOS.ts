import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Each `json` is a `LiveActivityState`. */
export interface Spec extends TurboModule {
  hasActivity(): Promise<boolean>;
  /** Resolves to false if ActivityKit refuses, or if `startAt` is in the future before iOS 26. */
  startActivity(json: string): Promise<boolean>;
  updateActivity(json: string): Promise<void>;
  endActivity(): Promise<void>;
  /** The link that arrived while JavaScript was still loading, or ''. It is returned once. */
  takePendingLink(): Promise<string>;
}

// The IOS suffix makes codegen skip Android, where this is null.
export default TurboModuleRegistry.get<Spec>('SurfacesIOS');
