import type {MoodLabel} from '../../models/mood';
import {classifyValence} from './mood';

const UNPLEASANT_LABELS: MoodLabel[] = [
  'angry',
  'anxious',
  'drained',
  'frustrated',
  'lonely',
  'overwhelmed',
  'sad',
  'stressed',
  'worried',
];
const NEUTRAL_LABELS: MoodLabel[] = [
  'calm',
  'content',
  'drained',
  'hopeful',
  'indifferent',
  'peaceful',
  'relieved',
  'satisfied',
  'surprised',
];
const PLEASANT_LABELS: MoodLabel[] = [
  'calm',
  'confident',
  'content',
  'excited',
  'grateful',
  'happy',
  'hopeful',
  'joyful',
  'proud',
];

/** The labels that the check-in form lists before it is expanded. */
export function suggestLabels(valence: number): MoodLabel[] {
  if (classifyValence(valence) === 'neutral') {
    return NEUTRAL_LABELS;
  }
  return valence < 0 ? UNPLEASANT_LABELS : PLEASANT_LABELS;
}
