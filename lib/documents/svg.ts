import { attributesOf, type Mark } from '@/lib/figure/core/marks';
import type { Frame } from '@/lib/figure/core/viewport';

import { html, type Html } from './html';

const hyphenated = (name: string): string => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

// prettier-ignore
function element(mark: Mark): Html {
  // Only the text is a user's. Attributes are the app's own numbers and names, and escaping each was slow.
  const attributes: Html = {
    markup: Object.entries(attributesOf(mark))
      .map(([name, value]) => (value === undefined ? '' : ` ${hyphenated(name)}="${value}"`))
      .join(''),
  };
  return mark.kind === 'path' ? html`<path${attributes}/>` : html`<text${attributes}>${mark.text}</text>`;
}

// prettier-ignore
export const toSvg = (marks: readonly Mark[], { width, height }: Frame): Html =>
  html`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${marks.map(element)}</svg>`;
