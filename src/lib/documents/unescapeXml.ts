import {escapeXml} from '../escapeXml';

const CHARACTERS_BY_ENTITY = new Map(
  Array.from(`&<>"'`, character => [escapeXml(character), character]),
);

/** Decodes the entities that `escapeXml` writes. */
export function unescapeXml(text: string): string {
  return text.replace(
    /&#?\w+;/g,
    entity => CHARACTERS_BY_ENTITY.get(entity) ?? entity,
  );
}
