import {
  analysisResponseSchema,
  mealCapabilitiesSchema,
  type AnalysisResponse,
  type Dialect,
  type MealCapabilities,
} from '../../models/meal';
import type {ApiClient} from '../client';

export function postAnalysis(
  client: ApiClient,
  body: {text: string; dialect: Dialect} | FormData,
): Promise<AnalysisResponse> {
  return client.sendRequest(
    {method: 'POST', path: '/meals/analyze', body},
    analysisResponseSchema,
  );
}

export function fetchMealCapabilities(
  client: ApiClient,
): Promise<MealCapabilities> {
  return client.sendRequest(
    {method: 'GET', path: '/meals/capabilities'},
    mealCapabilitiesSchema,
  );
}
