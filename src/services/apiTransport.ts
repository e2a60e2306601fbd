export interface ApiRequest {
  method: 'GET' | 'PUT' | 'POST' | 'DELETE';
  path: string;
  query?: Record<string, string | number>;
  /** Sent as JSON, unless it is `FormData`. */
  body?: unknown;
  token?: string;
  /** With `bytes`, the response body is a `Uint8Array`. Defaults to `json`. */
  responseType?: 'json' | 'bytes';
  signal: AbortSignal;
}

export interface ApiResponse {
  status: number;
  body: unknown;
}

/** The connection to the Daykeel server. */
export interface ApiTransport {
  /** Resolves for every HTTP status. Rejects if no response arrives or `signal` aborts. */
  send(request: ApiRequest): Promise<ApiResponse>;
}
