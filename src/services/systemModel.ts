/** The operating system's own on-device language model. */
export interface SystemModel {
  /** Resolves to `null` if the device has no model ready. Rejects if the model refuses or fails. */
  generateText(instructions: string, prompt: string): Promise<string | null>;
}
