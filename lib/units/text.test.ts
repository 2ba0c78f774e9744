import { oneLine, readEmail, readName, readText } from './text';

test.each([' a@b.it ', 'Anna <a@b.it>', 'mailto:a@b.it'])('the address in %j is a@b.it', (typed) => {
  expect(readEmail(typed)).toEqual({ ok: true, value: 'a@b.it' });
});

test.each(['a@b', 'a b@c.it', 'a@b.it, c@d.it', 'a@b.it\nBcc: c@d.it', 'a@b..it', '<>'])(
  '%j is not one address',
  (typed) => {
    expect(readEmail(typed).ok).toBe(false);
  },
);

test('text has a limit, and a name cannot be blank', () => {
  expect(readText('x'.repeat(2000)).ok).toBe(true);
  expect(readText('x'.repeat(2001))).toEqual({ ok: false, reason: expect.stringContaining('2,000') });
  expect(readName('  ').ok).toBe(false);
});

test('one line has no breaks or control characters', () => {
  expect(oneLine(' a\r\nb\u2028c\u0000d ')).toBe('a b c d');
});
