/** One light theme, chosen to read in sunlight. Plain values, since the documents use them too. */
export const tint = {
  page: '#FAF9F5',
  surface: '#FFFFFF',
  hairline: '#E4E1D8',
  rule: '#C9C4B6',
  text: '#1A1A1A',
  textSoft: '#55524A',
  textFaint: '#6E6859',
  ink: '#0B4F3A',
  onInk: '#FAF9F5',
  /** The ink thinned: stone in drawings, and a pressed row. */
  wash: '#EDF1EC',
  washDeep: '#C5D5CC',
  fault: '#9B3B2E',
  faultWash: '#F7ECE9',
  veil: '#1A1A1A66',
} as const;

export type Tint = keyof typeof tint;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const size = {
  corner: 12,
  touch: 44,
  hairline: 1,
  /** Lists and forms stop growing here. */
  readable: 640,
  /** From this width the editor's panel sits beside the canvas. */
  wide: 760,
} as const;

export const serif = { regular: 'Newsreader_500Medium', bold: 'Newsreader_600SemiBold' } as const;

export const lettering = {
  display: { fontFamily: serif.bold, fontSize: 32, lineHeight: 40 },
  numeral: { fontFamily: serif.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: serif.bold, fontSize: 21, lineHeight: 26, paddingTop: 3 },
  item: { fontFamily: serif.regular, fontSize: 18, lineHeight: 24 },
  // Newsreader sits high on its line, which shows inside a frame.
  control: { fontFamily: serif.regular, fontSize: 17, lineHeight: 22, paddingTop: 3 },
  body: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 13, lineHeight: 18 },
  caption: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '600',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const;

/** The hairline frame of a button, a chip, a tile or a field. */
export const framed = {
  backgroundColor: tint.surface,
  borderWidth: size.hairline,
  borderColor: tint.rule,
  borderRadius: size.corner,
} as const;

export const framedInput = {
  ...framed,
  minHeight: 48,
  fontSize: lettering.body.fontSize,
  color: tint.text,
  outlineColor: tint.ink,
} as const;

export type Lettering = keyof typeof lettering;
