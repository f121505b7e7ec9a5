import { escape } from 'html-escaper';

import { notice, together, type Block, type Flow } from './blocks';
import { paginate } from './pages';
import { CONTENT_HEIGHT_PX, CONTENT_WIDTH_PX, FONTS, HEAD, PAPER_STYLE, SPACE } from './style';
import { heightIn, heightOfLines, markupOf } from './text';

const IMAGE_PREFIX = /^data:image\/[\w.+-]+;base64,/;
/** Anything else could end the style rule that holds the image. */
const NOT_IN_DATA_URI = /[^\w+/=:;,.-]/;
const SUBJECT_WIDTH = CONTENT_WIDTH_PX - HEAD.issuerWidth - HEAD.gap;

interface Head {
  issuer: string;
  title: string;
  subtitle: string;
}

/** Starts a page, and has its head on each page that it runs onto. */
export interface Sheet {
  head: Head;
  body: Flow;
}

export function sheet(head: Head, body: Flow): Sheet {
  return { head, body };
}

/** What every page of a document has. */
export interface Stationery {
  logoDataUri?: string | null;
  /** Before the page's number. */
  imprint?: string;
  /** In a box under the head. */
  caution?: string | null;
  /** Counts each sheet's pages from 1, for sheets that are handed out apart. */
  isLooseLeaf?: boolean;
}

function cautionBox(caution: Stationery['caution']): Block {
  if (!caution) return together();
  const { open, lines, close } = notice([caution]);
  return together(open(false), ...lines, { markup: close, height: 0 });
}

export function paperDocument(
  title: string,
  sheets: Sheet | readonly Sheet[],
  stationery: Stationery = {},
): string {
  const { logoDataUri: logo, isLooseLeaf } = stationery;
  const hasLogo = !!logo && IMAGE_PREFIX.test(logo) && !NOT_IN_DATA_URI.test(logo);
  const issuerWidth = HEAD.issuerWidth - (hasLogo ? HEAD.logoWidth + SPACE.boxX : 0);
  const imprint = stationery.imprint ? `${stationery.imprint} · ` : '';
  const imprintHeight = heightIn(FONTS.body, `${imprint}Page 9999 of 9999`, SUBJECT_WIDTH);
  const imprintMarkup = markupOf(imprint);
  const caution = cautionBox(stationery.caution);

  const laidOut = [sheets].flat().map(({ head: { issuer, title, subtitle }, body }) => {
    const headHeight = Math.max(
      hasLogo ? HEAD.logoHeight : 0,
      heightIn(FONTS.issuer, issuer, issuerWidth),
      heightIn(FONTS.title, title, SUBJECT_WIDTH) +
        heightOfLines(FONTS.body, subtitle, SUBJECT_WIDTH) +
        imprintHeight,
    );
    return {
      opening:
        `<section class="sheet"><header><div class="issuer">${hasLogo ? '<div class="logo"></div>' : ''}` +
        `<span>${markupOf(issuer)}</span></div>` +
        `<div class="subject"><h1>${markupOf(title)}</h1>${markupOf(subtitle)}\n${imprintMarkup}`,
      bodies: paginate(body, CONTENT_HEIGHT_PX - headHeight - HEAD.foot - HEAD.rule - caution.height),
    };
  });

  const parts = [
    '<!doctype html>\n<html lang="en"><head><meta charset="utf-8">\n',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">\n`,
    `<title>${escape(title)}</title><style>${PAPER_STYLE}`,
    // Once, for a thousand pages. As `content` the logo prints even where backgrounds are switched off.
    hasLogo ? `.logo { content: url("${logo}"); }` : '',
    '</style></head>\n<body>',
  ];
  const pageCount = laidOut.reduce((count, { bodies }) => count + bodies.length, 0);
  let pageNo = 0;
  for (const { opening, bodies } of laidOut) {
    if (isLooseLeaf) pageNo = 0;
    for (const body of bodies) {
      const number = `Page ${++pageNo} of ${isLooseLeaf ? bodies.length : pageCount}`;
      parts.push(opening, number, '</div></header>', caution.markup);
      for (const markup of body) parts.push(markup);
      parts.push('</section>');
    }
  }
  parts.push('</body></html>');
  return parts.join('');
}
