import {expect, test} from 'vitest';
import {analyzeText} from './analyzeText';

const listNames = text => analyzeText(text).items.map(({name}) => name);

test.each([
  ['hot dog in a bun', ['Hot dog']],
  ['cheeseburger with tomato on a bun', ['Cheeseburger', 'Tomato']],
  ['turkey sandwich on whole wheat', ['Turkey sandwich']],
  ['burrito with chicken, rice and beans', ['Burrito']],
  ['2 tacos with beef and cheese', ['Tacos']],
  ['banana smoothie', ['Banana smoothie']],
])('"%s" counts the parts of the dish once', (text, names) => {
  expect(listNames(text)).toEqual(names);
});

test.each([
  ['pizza with wings', ['Pizza', 'Wings']],
  ['2 tacos with rice and beans', ['Tacos', 'Rice and beans']],
  ['pizza with 50 g ham', ['Pizza', 'Ham']],
  ['salmon with olive oil', ['Salmon', 'Olive oil']],
])('"%s" keeps its addition', (text, names) => {
  expect(listNames(text)).toEqual(names);
});
