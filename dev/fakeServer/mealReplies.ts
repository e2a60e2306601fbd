import type {AnalysisResponse} from '../../src/models/meal';
import type {FakeReply} from './replies';

const CANNED_ANALYSIS: AnalysisResponse = {
  items: [
    {
      name: 'Lentil soup',
      grams: 320,
      kcal: 213,
      foodGroup: 'protein',
      servings: 1,
      secondaryServings: {vegetables: 1},
      nutrients: {carbohydrates: 31, protein: 13, fat: 4},
    },
    {
      name: 'Bread roll',
      grams: 55,
      kcal: 153,
      foodGroup: 'grains',
      servings: 1.3,
      nutrients: {carbohydrates: 28, protein: 5, fat: 2},
      doubt: 'amount',
    },
    {
      name: 'Apple',
      grams: 182,
      kcal: 95,
      foodGroup: 'fruit',
      servings: 1.2,
      nutrients: {carbohydrates: 25, protein: 0.5, fat: 0.3},
    },
  ],
  unmatched: [],
  unreadPhotos: [],
  creditsUsed: 0,
};

export const FAKE_MEAL_REPLIES: Record<string, FakeReply> = {
  'GET /meals/capabilities': () => ({status: 200, body: {readsPlates: false}}),
  'POST /meals/analyze': () => ({status: 200, body: CANNED_ANALYSIS}),
};
