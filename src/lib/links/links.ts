import type {ReportId} from '../../models/report';

export const LINK_PREFIX = 'daykeel://';

export function createLink(...segments: string[]): string {
  return LINK_PREFIX + segments.map(encodeURIComponent).join('/');
}

export function createExportLink(id: ReportId): string {
  return `${createLink('export')}?reportIds=${id}`;
}

/** The part after the scheme, or '' if `link` has another scheme. */
export function getLinkPath(link: string): string {
  return link.toLowerCase().startsWith(LINK_PREFIX)
    ? link.slice(LINK_PREFIX.length)
    : '';
}
