import {textOf} from '../../i18n';
import {LONGEST_TAG, PRESET_TAGS, type PresetTag} from '../../models/dayTag';
import {memoize} from '../memoize';

const t = textOf('today');

export function isPreset(tag: string): tag is PresetTag {
  return (PRESET_TAGS as readonly string[]).includes(tag);
}

export function tagLabel(tag: string): string {
  return isPreset(tag) ? t(`tags.preset.${tag}`) : tag;
}

/** The same for the same words in any case or spacing, and for a preset and its label. */
export const tagKey = memoize((tag: string): string =>
  tagLabel(tag)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/(\S)-(?=\S)/g, '$1')
    .replace(/\s/g, ''),
);

export type TypedTag =
  {tag: string; error?: undefined} | {tag?: undefined; error: string};

/** What the user typed, as a tag. Words that are a tag already become that tag. */
export function readTag(text: string, known: readonly string[]): TypedTag {
  const words = text
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
  const length = [...words].length;
  if (length === 0) {
    return {error: t('tags.empty')};
  }
  if (length > LONGEST_TAG) {
    return {error: t('tags.tooLong', {most: LONGEST_TAG, length})};
  }
  const key = tagKey(words);
  return {
    tag: [...PRESET_TAGS, ...known].find(tag => tagKey(tag) === key) ?? words,
  };
}
