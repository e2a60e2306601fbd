const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};
// eslint-disable-next-line no-control-regex -- XML cannot hold these characters at all
const SPECIAL = /[&<>"'\u0000-\u0008\u000B\u000C\u000E-\u001F\uFFFE\uFFFF]/g;

/** Keeps text as text in XML, SVG and HTML, attributes included. A control character becomes a space. */
export function escapeXml(text: string): string {
  return text.replace(SPECIAL, character => ENTITIES[character] ?? ' ');
}
