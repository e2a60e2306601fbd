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

export type ParsedTag =
  {tag: string; error?: undefined} | {tag?: undefined; error: string};

/** Whitespace, zero-width spaces, control characters and unpaired surrogates. */
const SEPARATOR_PATTERN = /[\s\u200b\p{Cc}\p{Cs}]+/gu;

/** Normalises `text` to a tag. Text that matches a preset or one of `knownTags` yields that tag. */
export function parseTag(
  text: string,
  knownTags: readonly string[],
): ParsedTag {
  const normalized = text
    .replace(SEPARATOR_PATTERN, ' ')
    .normalize('NFC')
    .trim();
  const length = [...normalized].length;
  if (length === 0) {
    return {error: t('tags.empty')};
  }
  if (length > LONGEST_TAG) {
    return {error: t('tags.tooLong', {maxLength: LONGEST_TAG, length})};
  }
  const key = tagKey(normalized);
  return {
    tag:
      [...PRESET_TAGS, ...knownTags].find(tag => tagKey(tag) === key) ??
      normalized,
  };
}

/** Like `parseTag`, but text that matches a preset or one of `knownTags` is an error. */
export function parseNewTag(
  text: string,
  knownTags: readonly string[],
): ParsedTag {
  const parsed = parseTag(text, knownTags);
  const {tag} = parsed;
  return tag !== undefined && (isPreset(tag) || knownTags.includes(tag))
    ? {error: t('tags.exists', {tag: tagLabel(tag)})}
    : parsed;
}
