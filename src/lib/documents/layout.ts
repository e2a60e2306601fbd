import {textOf} from '../../i18n';
import type {
  DocumentBlock,
  DocumentModel,
  DocumentSection,
  PersonDetails,
} from '../../models/document';
import type {PdfContent} from '../../models/export';
import type {Formatter} from '../format/formatter';
import {layoutBlocks} from './blocks';
import {
  createSvgDocument,
  drawDivider,
  drawLogo,
  drawText,
  translateMarkup,
} from './drawing';
import {paginateFragments, type Fragment} from './paginate';
import {getContentWidth, PAGE_MARGIN, PAGE_SIZES} from './paper';
import {fitTextStyle, measureText, truncateText, type TextStyle} from './text';

export type PageSetup = Pick<DocumentModel, 'paper' | 'personLine'>;

/** A page before its header, footer and number are added. */
export interface PageBody extends Omit<DocumentSection, 'blocks'> {
  markup: string;
}

const HEADER_BASELINE = 56;
const HEADER_BOTTOM = 74;
const PERSON_LINE_HEIGHT = 22;
const CONTENT_GAP = 16;
const FOOTER_HEIGHT = 66;
const HEADER_TITLE_STYLE: TextStyle = {size: 14, weight: 'medium'};
const HEADER_STYLE: TextStyle = {size: 14, color: 'muted'};
const PERSON_STYLE: TextStyle = {size: 12};
const FOOTER_STYLE: TextStyle = {size: 11, color: 'muted'};

const t = textOf('documents');
const tCommon = textOf('common');

/** Returns `Name, born 4 May 1980`, or `undefined` if neither is given. */
export function formatPersonLine(
  {name, birthDate}: PersonDetails,
  format: Formatter,
): string | undefined {
  const trimmedName = name.replace(/\s+/g, ' ').trim();
  if (!birthDate) {
    return trimmedName || undefined;
  }
  const date = format.date(birthDate, 'long');
  return trimmedName
    ? `${trimmedName}, ${t('page.bornAfterName', {date})}`
    : t('page.born', {date});
}

function getContentTop({personLine}: PageSetup): number {
  return HEADER_BOTTOM + CONTENT_GAP + (personLine ? PERSON_LINE_HEIGHT : 0);
}

/** The height available to blocks on one page, in pixels. */
export function getContentHeight(setup: PageSetup): number {
  return (
    PAGE_SIZES[setup.paper].height -
    FOOTER_HEIGHT -
    CONTENT_GAP -
    getContentTop(setup)
  );
}

function paginateBlocks(
  blocks: readonly DocumentBlock[],
  setup: PageSetup,
): Fragment[] {
  return paginateFragments(
    layoutBlocks(blocks, getContentWidth(setup.paper)),
    getContentHeight(setup),
  );
}

export function countPages(
  blocks: readonly DocumentBlock[],
  setup: PageSetup,
): number {
  return paginateBlocks(blocks, setup).length;
}

export function paginateSection(
  {title, period, blocks}: DocumentSection,
  setup: PageSetup,
): PageBody[] {
  return paginateBlocks(blocks, setup).map(({markup}) => ({
    title,
    period,
    markup,
  }));
}

function drawHeader(
  {title, period}: PageBody,
  {paper, personLine = ''}: PageSetup,
): string {
  const width = getContentWidth(paper);
  const titleWidth = width - measureText(period, HEADER_STYLE) - 54;
  return (
    drawLogo({x: 0, y: HEADER_BASELINE - 17}, 24) +
    drawText(
      truncateText(title, HEADER_TITLE_STYLE, titleWidth),
      {x: 36, y: HEADER_BASELINE},
      HEADER_TITLE_STYLE,
    ) +
    drawText(period, {x: width, y: HEADER_BASELINE}, HEADER_STYLE, 'end') +
    drawDivider(HEADER_BOTTOM, width) +
    drawText(
      personLine,
      {x: width, y: HEADER_BOTTOM + 18},
      fitTextStyle(personLine, PERSON_STYLE, width),
      'end',
    )
  );
}

function drawFooter(page: number, total: number, {paper}: PageSetup): string {
  const width = getContentWidth(paper);
  const top = PAGE_SIZES[paper].height - FOOTER_HEIGHT;
  const y = top + 20;
  return (
    drawDivider(top, width) +
    drawText(tCommon('disclaimer'), {x: 0, y}, FOOTER_STYLE) +
    drawText(
      t('page.number', {page, total}),
      {x: width, y},
      FOOTER_STYLE,
      'end',
    )
  );
}

/** Adds the header, footer and page number to each of `bodies`. */
export function assemblePdf(
  title: string,
  bodies: readonly PageBody[],
  setup: PageSetup,
): PdfContent {
  const pages = bodies.map((body, index) => {
    const markup =
      drawHeader(body, setup) +
      translateMarkup(body.markup, {x: 0, y: getContentTop(setup)}) +
      drawFooter(index + 1, bodies.length, setup);
    return createSvgDocument(
      PAGE_SIZES[setup.paper],
      translateMarkup(markup, {x: PAGE_MARGIN, y: 0}),
    );
  });
  return {format: 'pdf', title, paper: setup.paper, pages};
}

/** Lays out fixed pages: the PDF library repeats no headers or footers, so no page break is left to it. */
export function layoutDocument(model: DocumentModel): PdfContent {
  const bodies = model.sections.flatMap(section =>
    paginateSection(section, model),
  );
  return assemblePdf(model.title, bodies, model);
}
