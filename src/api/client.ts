import type {ZodType} from 'zod';
import {ApiError, classifyResponse} from '../lib/account/apiError';
import {errorBodySchema} from '../models/apiError';
import {SECOND_MS} from '../models/time';
import type {Services} from '../services';
import type {ApiRequest, ApiResponse} from '../services/apiTransport';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

type Request = Omit<ApiRequest, 'token' | 'signal'>;

export interface ApiClient {
  /** Resolves to the parsed response body. Every failure rejects with an `ApiError`. */
  sendRequest<Body>(request: Request, schema: ZodType<Body>): Promise<Body>;
}

export function createApiClient(
  {api, network}: Pick<Services, 'api' | 'network'>,
  token?: string,
): ApiClient {
  async function sendWithTimeout(request: Request): Promise<ApiResponse> {
    const controller = new AbortController();
    const {signal} = controller;
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await api.send({...request, token, signal});
    } catch {
      throw new ApiError(signal.aborted ? 'timeout' : 'offline');
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async sendRequest(request, schema) {
      if (!(await network.isOnline())) {
        throw new ApiError('offline');
      }
      const {status, body} = await sendWithTimeout(request);
      if (status >= 400) {
        const errorBody = errorBodySchema.safeParse(body).data;
        throw new ApiError(classifyResponse(status, errorBody), errorBody);
      }
      const parsed = schema.safeParse(body);
      if (!parsed.success) {
        throw new ApiError('unavailable');
      }
      return parsed.data;
    },
  };
}
