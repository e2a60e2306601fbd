import type {ExportFile} from '../../models/export';

const MAX_STEM_LENGTH = 80;
const FALLBACK_STEM = 'Daykeel';

/** Returns an ASCII file name that needs no escaping in a path, URL or header. */
export function getFileName({name, content}: ExportFile): string {
  const stem = name
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_STEM_LENGTH)
    .replace(/^-|-$/g, '');
  return `${stem || FALLBACK_STEM}.${content.format}`;
}
