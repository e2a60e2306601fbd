import axios from 'axios';
import type {ApiTransport} from '../services/apiTransport';

export function createHttpTransport(baseUrl: string): ApiTransport {
  const client = axios.create({baseURL: baseUrl, validateStatus: null});
  return {
    async send({method, path, query, body, token, responseType, signal}) {
      const isBinary = responseType === 'bytes';
      const {status, data} = await client.request<unknown>({
        method,
        url: path,
        params: query,
        data: body,
        headers: token ? {Authorization: `Bearer ${token}`} : {},
        responseType: isBinary ? 'arraybuffer' : 'json',
        signal,
      });
      return {
        status,
        body: isBinary ? new Uint8Array(data as ArrayBuffer) : data,
      };
    },
  };
}
