import { a4Document, html } from './html';
import { toSvg } from './svg';

const HOSTILE = `<b>O'Neil & "Söhne"</b>`;
const ESCAPED = '&lt;b&gt;O&#39;Neil &amp; &quot;Söhne&quot;&lt;/b&gt;';

test('text is escaped once, markup is kept, and lists are joined', () => {
  const items = [HOSTILE, 0].map((item) => html`<i>${item}</i>`);
  expect(html`${items}${false}${undefined}`.markup).toBe(`<i>${ESCAPED}</i><i>0</i>`);
});

test('characters that XML forbids are dropped, and whole emoji kept', () => {
  expect(html`${'a\u0000b\ud83dc😀'}`.markup).toBe('abc😀');
});

test('a title and a drawing’s text stay text', () => {
  const body = toSvg([{ kind: 'text', text: HOSTILE, x: 1, y: 1, size: 10, tone: 'text' }], {
    width: 9,
    height: 9,
  });
  const page = a4Document({ title: HOSTILE, body }).html;
  expect(page).not.toContain('<b>');
  expect(page.split(ESCAPED)).toHaveLength(3);
});
