import axios from 'axios';
import {z} from 'zod';

const MAX_RESPONSE_BYTES = 262_144;

export interface ModelImage {
  mediaType: 'image/jpeg' | 'image/png';
  bytes: Buffer;
}

export interface CompletionRequest {
  systemPrompt: string;
  userText: string;
  images?: ModelImage[];
  /** A JSON Schema that constrains the reply. The caller still validates it. */
  jsonSchema?: object;
  maxTokens: number;
  /** The caller's deadline, such as `AbortSignal.timeout(15_000)`. */
  signal: AbortSignal;
}

/** The operator's self-hosted model. */
export interface ModelClient {
  /** Resolves to the reply's text. Rejects on a timeout, an error status, or a malformed or truncated reply. */
  completeChat(request: CompletionRequest): Promise<string>;
}

const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        message: z.object({content: z.string().trim().min(1)}),
        finish_reason: z
          .string()
          .nullish()
          .refine(reason => reason !== 'length', 'The reply is truncated'),
      }),
    )
    .min(1),
});

function buildUserContent({userText, images}: CompletionRequest): unknown {
  if (!images?.length) {
    return userText;
  }
  const imageParts = images.map(({mediaType, bytes}) => ({
    type: 'image_url',
    image_url: {url: `data:${mediaType};base64,${bytes.toString('base64')}`},
  }));
  return [{type: 'text', text: userText}, ...imageParts];
}

/** `modelUrl` is the full address of a chat-completions endpoint. */
export function createModelClient(modelUrl: string): ModelClient {
  return {
    async completeChat(request) {
      const {systemPrompt, jsonSchema, maxTokens, signal} = request;
      const body = {
        messages: [
          {role: 'system', content: systemPrompt},
          {role: 'user', content: buildUserContent(request)},
        ],
        max_tokens: maxTokens,
        temperature: 0,
        response_format: jsonSchema && {
          type: 'json_schema',
          json_schema: {name: 'reply', schema: jsonSchema},
        },
      };
      // User data goes to `modelUrl` alone: no redirect and no environment proxy.
      const {data} = await axios.post<unknown>(modelUrl, body, {
        signal,
        proxy: false,
        maxRedirects: 0,
        maxContentLength: MAX_RESPONSE_BYTES,
      });
      return completionSchema.parse(data).choices[0].message.content;
    },
  };
}
