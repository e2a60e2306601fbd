import {z} from 'zod';
import {MAX_FOOD_NAME_LENGTH, type MealAnalysis} from '../../src/models/meal';
import type {ModelClient} from '../model/modelClient';
import {analyzeText} from './text/analyzeText';

const MAX_REPLY_TOKENS = 500;

const SYSTEM_PROMPT =
  'You list the food and drink visible in photos of one meal. Give each food once, with a short, ' +
  'plain British English name and its estimated weight in grams as served. List the parts of a plate ' +
  'separately. If no food is visible, give an empty list. Reply with JSON only.';

const replySchema = z.object({
  foods: z
    .array(
      z.object({
        name: z.string().min(1).max(MAX_FOOD_NAME_LENGTH),
        grams: z.number().min(1).max(2000),
      }),
    )
    .max(20),
});

/** The model gives only names and weights. Every nutrition figure comes from the food table. */
export async function readPlates(
  model: ModelClient,
  jpegs: readonly Buffer[],
  signal: AbortSignal,
): Promise<Omit<MealAnalysis, 'unreadPhotos'>> {
  const reply = await model.completeChat({
    systemPrompt: SYSTEM_PROMPT,
    userText: 'Which foods are in this meal?',
    images: jpegs.map(bytes => ({mediaType: 'image/jpeg', bytes})),
    jsonSchema: z.toJSONSchema(replySchema),
    maxTokens: MAX_REPLY_TOKENS,
    signal,
  });
  const analyses = replySchema
    .parse(JSON.parse(reply))
    .foods.map(({name, grams}) =>
      analyzeText(`${Math.round(grams)} g ${name.replace(/[^\p{L} ]/gu, ' ')}`),
    );
  return {
    items: analyses.flatMap(({items}) =>
      items.map(item => ({...item, doubt: 'estimate' as const})),
    ),
    unmatched: analyses.flatMap(({unmatched}) => unmatched),
  };
}
