import type { AppliesTo, Unit } from '@/lib/model/quote';

/** In the order of the quote's lines. */
export const KINDS: Record<AppliesTo, { name: string; unit: Unit; counts: string }> = {
  area: {
    name: 'Area',
    unit: 'm2',
    counts: 'The area of the finished parts, aprons included. Cut-outs do not reduce it.',
  },
  straight: {
    name: 'Straight cut',
    unit: 'm',
    counts: 'Plain and polished straight edges, and both sides of a seam.',
  },
  mitre45: { name: '45° cut', unit: 'm', counts: 'Mitred edges, straight or curved.' },
  curved: { name: 'Curved cut', unit: 'm', counts: 'Curved sides and rounded corners.' },
  polished: { name: 'Polishing', unit: 'm', counts: 'Polished edges, on top of their cut.' },
  backsplash: { name: 'Back splash', unit: 'm2', counts: 'Length × height of each back splash.' },
  splashEdge: {
    name: 'Splash edge polishing',
    unit: 'm',
    counts: 'The polished top and ends of each back splash.',
  },
  cutout: { name: 'Sink and hob cut-outs', unit: 'piece', counts: 'Each inset sink and hob.' },
  undermount: {
    name: 'Undermount sink cut-outs',
    unit: 'piece',
    counts: 'Each undermount sink, with its edge polished.',
  },
  hole: { name: 'Holes', unit: 'piece', counts: 'Each round hole.' },
  socket: { name: 'Socket cut-outs', unit: 'piece', counts: 'Each socket in a back splash.' },
  manual: {
    name: 'Other work',
    unit: 'piece',
    counts:
      'Added to a quote by hand, such as fitting, or to a side, cut-out or piece as extra work, such as a drip groove.',
  },
};

export const ALL_KINDS = Object.keys(KINDS) as AppliesTo[];
