import {join} from 'node:path';
import sharp from 'sharp';
import type {MealItem} from '../../src/models/meal';

const FONT_PATH = join(__dirname, '../../src/assets/fonts/Rubik-Regular.ttf');

/** 480 kcal per 100 g, so 168 kcal in its 35 g serving. */
export const BISCUIT_LABEL = [
  'Nutrition information',
  'Serving size 35 g',
  'Typical values per 100 g',
  'Energy 2008 kJ / 480 kcal',
  'Fat 20 g',
  'Carbohydrate 68 g',
  'Protein 7 g',
  'Salt 1.0 g',
];

/** Returns a sharp pipeline, to be finished with a format. */
export async function drawLabel(lines = BISCUIT_LABEL) {
  const text = {
    text: lines.join('\n'),
    font: 'Rubik',
    fontfile: FONT_PATH,
    dpi: 200,
    spacing: 20,
    rgba: true,
  };
  const margins = {top: 40, bottom: 40, left: 240, right: 240};
  return sharp(
    await sharp({text})
      .flatten({background: 'white'})
      .extend({...margins, background: 'white'})
      .png()
      .toBuffer(),
  );
}

export function drawBlankImage(width = 64, height = 48) {
  return sharp({create: {width, height, channels: 3, background: 'tan'}});
}

export function createMealItem(overrides: Partial<MealItem> = {}): MealItem {
  return {
    name: 'Peas',
    grams: 160,
    kcal: 125,
    foodGroup: 'vegetables',
    servings: 2,
    nutrients: {protein: 8},
    ...overrides,
  };
}
