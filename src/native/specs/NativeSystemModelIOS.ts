import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** See src/services/systemModel.ts. */
export interface Spec extends TurboModule {
  generateText(instructions: string, prompt: string): Promise<string | null>;
}

export default TurboModuleRegistry.get<Spec>('SystemModelIOS');
