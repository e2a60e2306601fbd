/** HealthKit's State of Mind. A raw value is the 1-based position in its list. */

export const MOOD_CLASSES = [
  'veryUnpleasant',
  'unpleasant',
  'slightlyUnpleasant',
  'neutral',
  'slightlyPleasant',
  'pleasant',
  'veryPleasant',
] as const;
export type MoodClass = (typeof MOOD_CLASSES)[number];

export const MOOD_KIND = {moment: 1, day: 2} as const;

export const MOOD_LABELS = [
  'amazed',
  'amused',
  'angry',
  'anxious',
  'ashamed',
  'brave',
  'calm',
  'content',
  'disappointed',
  'discouraged',
  'disgusted',
  'embarrassed',
  'excited',
  'frustrated',
  'grateful',
  'guilty',
  'happy',
  'hopeless',
  'irritated',
  'jealous',
  'joyful',
  'lonely',
  'passionate',
  'peaceful',
  'proud',
  'relieved',
  'sad',
  'scared',
  'stressed',
  'surprised',
  'worried',
  'annoyed',
  'confident',
  'drained',
  'hopeful',
  'indifferent',
  'overwhelmed',
  'satisfied',
] as const;
export type MoodLabel = (typeof MOOD_LABELS)[number];

export const MOOD_ASSOCIATIONS = [
  'community',
  'currentEvents',
  'dating',
  'education',
  'family',
  'fitness',
  'friends',
  'health',
  'hobbies',
  'identity',
  'money',
  'partner',
  'selfCare',
  'spirituality',
  'tasks',
  'travel',
  'work',
  'weather',
] as const;
export type MoodAssociation = (typeof MOOD_ASSOCIATIONS)[number];

export interface MoodCheckIn {
  kind: keyof typeof MOOD_KIND;
  /** From -1 (very unpleasant) to 1 (very pleasant). */
  valence: number;
  labels: MoodLabel[];
  associations: MoodAssociation[];
}
