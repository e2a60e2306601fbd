import {z} from 'zod';
import {
  askResponseSchema,
  capabilitiesSchema,
  type AnswerReport,
  type AskRequest,
  type AskResponse,
} from '../../models/assistant';
import type {ApiClient} from '../client';

export function postQuestion(
  client: ApiClient,
  body: AskRequest,
): Promise<AskResponse> {
  return client.sendRequest(
    {method: 'POST', path: '/assistant/ask', body},
    askResponseSchema,
  );
}

export function fetchCapabilities(
  client: ApiClient,
): Promise<z.infer<typeof capabilitiesSchema>> {
  return client.sendRequest(
    {method: 'GET', path: '/assistant/capabilities'},
    capabilitiesSchema,
  );
}

export async function postAnswerReport(
  client: ApiClient,
  body: AnswerReport,
): Promise<void> {
  await client.sendRequest(
    {method: 'POST', path: '/assistant/reports', body},
    z.unknown(),
  );
}
