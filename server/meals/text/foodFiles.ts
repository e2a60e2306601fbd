import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {z} from 'zod';
import {FOOD_GROUPS} from '../../../src/models/meal';

const FOODS_DIRECTORY = join(__dirname, '../foods');

/** A `mixed` dish takes its servings from its ingredients. */
const groupSchema = z.enum([...FOOD_GROUPS, 'mixed']);

/** One line of a file in foods/. docs/meals.md describes the format. */
export interface FoodDefinition {
  names: string[];
  group: z.infer<typeof groupSchema>;
  /** `reference` is an NDB number or another food's name. A lone NDB number has no `grams`. */
  ingredients: {reference: string; grams?: number}[];
  /** A flag has the value ''. */
  attributes: Partial<Record<string, string>>;
}

function parseAttributes(text: string): FoodDefinition['attributes'] {
  return Object.fromEntries(
    [...text.matchAll(/(\w+)=?(\S*)/g)].map(([, key, value]) => [key, value]),
  );
}

function parseIngredient(text: string): FoodDefinition['ingredients'][number] {
  const match = /^(.+) ([\d.]+)$/.exec(text);
  return match
    ? {reference: match[1], grams: Number(match[2])}
    : {reference: text};
}

function parseSection(section: string): FoodDefinition[] {
  const [header, ...lines] = section.trim().split(/\r?\n/);
  const [group, defaults] = header.split(']');
  return lines.map(line => {
    const [names, ingredients, attributes = ''] = line.split(' | ');
    return {
      names: names.split(', '),
      group: groupSchema.parse(group),
      ingredients: ingredients.split(', ').map(parseIngredient),
      attributes: parseAttributes(`${defaults} ${attributes}`),
    };
  });
}

export function readFoodDefinitions(): FoodDefinition[] {
  return readdirSync(FOODS_DIRECTORY)
    .filter(fileName => fileName.endsWith('.txt'))
    .flatMap(fileName =>
      readFileSync(join(FOODS_DIRECTORY, fileName), 'utf8')
        .split(/^\[/m)
        .slice(1),
    )
    .flatMap(parseSection);
}
