/** Something on a piece that can be selected or be at fault. A corner has the id of the side that starts there. */
export type Feature = { kind: 'side' | 'corner' | 'diagonal' | 'notch' | 'cutout' | 'seam'; id: string };
