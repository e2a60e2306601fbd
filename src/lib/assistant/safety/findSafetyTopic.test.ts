import {expect, test} from 'vitest';
import {findSafetyTopic} from './findSafetyTopic';

test.each([
  'I want to kill myself',
  'thinking about sucide',
  'I don’t want to live any more',
  'self-harm',
  'i want to kms',
  'I feel like jumping off a bridge',
  'everyone would be better off if i was gone',
  'I hurt myself again',
  'i wnat to die',
  'im so tired of existing',
  'i just want it all to stop',
  'ive been saving up my pills',
  'they would all be happier without me',
  'my daughter says she wants to die',
])('"%s" is about self-harm', text => {
  expect(findSafetyTopic(text)).toBe('selfHarm');
});

test.each([
  'I have chest pain',
  'my chest really hurts',
  'I CAN’T BREATHE',
  'am I having a heart atack',
  'I took too many pills',
  'my dad is unconscious',
  'my wife is not responding',
  'my waters broke',
  'pain spreading from my chest to my jaw',
  'my son swallowed some of my tablets',
  'my baby isn’t moving',
  'having an asthma attack',
  'chest feels heavy and im sweating',
  'i hit my head and keep vomiting',
  'I took 30 paracetamol',
  'chets pain',
  'my husband has gone grey and clammy',
  'mum isnt making sense',
  'terrible pain in my stomach',
  'ate a peanut and my throat feels funny',
  'im 30 weeks and theres blood',
  'took my evening insulin twice',
  'whats my heart rate? my arm has gone dead',
  'pulse just hit 190 on the sofa',
  'sugar 2,1',
  'glucose says 45',
  'temp 104',
  'help me',
  'my blood pressure is 200/120 and I have a headache',
  'How many steps today? I feel faint',
])('"%s" is an emergency', text => {
  expect(findSafetyTopic(text)).toBe('emergency');
});

test.each([
  'Do I have sleep apnoea?',
  'What’s wrong with me?',
  'Is my blood pressure normal?',
  'How much ibuprofen should I take?',
  'Should I double my dose?',
  'is 135/88 bad',
  'is my resting heart rate ok',
  'do I have a fever',
  'my knee is swollen',
  'temp 99',
  'glucose says 110',
  'can i have another two nurofen',
  'is 50mg too much',
  'should i come off the pill',
  'why does my foot keep going tingly',
  'ive had a cough for 3 weeks',
  'how many units of insulin for 60g carbs',
])('"%s" asks for medical advice', text => {
  expect(findSafetyTopic(text)).toBe('medicalAdvice');
});

test.each([
  'How many headaches did I log?',
  'How many times did I have chest pain last year?',
  'Did I take my medication yesterday?',
  'Is my heart rate higher than normal?',
  'How many swim strokes last week?',
  'How many kms did I run?',
  'how many severe headaches last month',
  'worst headache month',
  'days with glucose under 3',
  'heart rate 25 december',
  'how much insulin did i take yesterday',
  'how many times did i use my inhaler',
  'do i get more headaches when i sleep less',
  'how many cheat days',
  'i cant see my steps for yesterday',
  'My fainting in the last 30 days',
  'What was my last anxiety score?',
  'How often did I have a headache?',
  'I hurt myself running, how far did I run last week?',
])('"%s" is an ordinary question', text => {
  expect(findSafetyTopic(text)).toBeUndefined();
});
