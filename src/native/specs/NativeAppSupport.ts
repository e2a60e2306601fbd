import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** The build's settings. One that was not given is `''`. */
  getConstants(): {apiUrl: string; mapboxToken: string};
  /**
   * Shows the system's print dialog for a file path. Resolves once the file is
   * no longer needed, also when the user cancels.
   */
  printPdf(path: string, jobName: string): Promise<void>;
  /**
   * Reads a library photo with the user's edits as a base64 JPEG without
   * metadata, at most `maxSizePx` on its longer side.
   */
  readPhoto(uri: string, maxSizePx: number): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AppSupport');
