/** WebKit prints 90 pixels to the inch where Chromium prints 96, which would push text on to further pages. */
export const forWebKit = (document: string): string =>
  document.replace('<html>', '<html style="zoom: 0.9375">');
