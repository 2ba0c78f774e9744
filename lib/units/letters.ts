/** Letters that are not an accent on another. */
const SPELLED: Record<string, string> = { Æ: 'AE', Œ: 'OE', Ø: 'O', Ł: 'L', Đ: 'D', Ð: 'D', Þ: 'TH' };

/** "Söhne & Maß" as "Sohne & Mass". Other scripts are left as they are. */
export const unaccented = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/ı/g, 'i')
    .replace(/[ÆŒØŁĐÐÞ]/gi, (letter) => SPELLED[letter] ?? SPELLED[letter.toUpperCase()].toLowerCase());
