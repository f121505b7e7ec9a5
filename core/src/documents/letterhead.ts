import { html, trusted, type Markup } from './html';
import type { Paperwork } from './paperwork';

const IMAGE_PREFIX = /^data:image\/[\w.+-]+;base64,/;
/** Anything else could end the style rule that holds the image. */
const NOT_IN_DATA_URI = /[^\w+/=:;,.-]/;

export interface Letterhead {
  /** Once in a document. It holds the logo, so that a thousand pages do not carry a thousand copies. */
  style: Markup | false;
  /** At the head of each page. */
  issuer: Markup;
}

export function letterhead({ companyName, logoDataUri: logo }: Paperwork): Letterhead {
  const hasLogo = logo !== null && IMAGE_PREFIX.test(logo) && !NOT_IN_DATA_URI.test(logo);
  return {
    // As `content` the logo prints even where backgrounds are switched off.
    style: hasLogo && trusted(`<style>.logo { content: url("${logo}"); }</style>`),
    issuer: html`${hasLogo && html`<div class="logo"></div>`}<span>${companyName}</span>`,
  };
}
