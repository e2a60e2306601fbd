import {MealReviewScreen} from './MealReviewScreen';
import {MealScreen} from './MealScreen';
import {SavedMealScreen} from './SavedMealScreen';

export const mealsRoutes = {
  Meal: {screen: MealScreen, linking: 'meal'},
  MealReview: {screen: MealReviewScreen, linking: 'meal/review'},
  SavedMeal: {screen: SavedMealScreen},
};
