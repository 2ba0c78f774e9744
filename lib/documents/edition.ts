import type { Recipient } from '@/lib/model/history';

/** Parts by number and name, such as "P02 Island". A part that went has the number that it had. `renumbered` reads "P01 was P02". */
type PartChanges = { changed: string[]; added: string[]; removed: string[]; renumbered: string[] };

/** Which copy of the drawings is being made. */
export type Edition = {
  /** A client's copy has no notes, doubts, layers or other remarks for the shop. */
  audience: Recipient;
  date: Date;
  revision?: number;
  /** The earlier revision that this reader has, and how this one differs. */
  replaces?: { revision: number } & PartChanges;
};
