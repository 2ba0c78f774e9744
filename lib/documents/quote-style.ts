import { tint } from '@/constants/theme';

import { RUNNING_HEAD_CSS } from './letterhead';

/** The heights by which the quote breaks its pages follow these rules. */
export const QUOTE_CSS = `${RUNNING_HEAD_CSS}
.document .leaf { line-height: 1.3; }
.document .running { margin-bottom: 0; }
.document .running .name { font-size: 12pt; }
.document .soft { display: block; font: 9pt/1.3 Helvetica, Arial, sans-serif; color: ${tint.textSoft}; white-space: pre-line; }
.document .section { padding: 5mm 0 1.5mm; }
.document .head { display: flex; gap: 5mm; padding-bottom: 4mm; border-bottom: 1px solid ${tint.text}; }
.document .head img { flex: none; }
.document .head .serif { font-size: 16pt; color: ${tint.ink}; }
.document .head .company { flex: 1; min-width: 0; }
.document .head .number { flex: none; text-align: right; }
.document .columns { display: flex; gap: 6mm; padding: 3mm 0; border-bottom: 1px solid ${tint.hairline}; }
.document .columns > div { flex: 1; min-width: 0; }
.document .columns .serif { font-size: 13pt; }
.document .alternatives { align-items: flex-end; border-top: 1px solid ${tint.hairline}; }
.document .alternatives .caption { font-size: 9pt; font-weight: normal; letter-spacing: 0; text-transform: none; color: ${tint.text}; }
.document .alternatives .serif { font-weight: bold; color: ${tint.ink}; }
.document .line { display: flex; align-items: baseline; gap: 3mm; padding: 0.8mm 0;
  border-bottom: 1px solid ${tint.hairline}; }
.document .line.caption { padding-top: 4mm; border-color: ${tint.text}; }
.document .line > :first-child { flex: 1; min-width: 0; }
.document .line > * + * { flex: none; min-width: 25mm; text-align: right; white-space: nowrap; }
.document .line .serif, .document .piece .serif { font-size: 11pt; }
.document .totals { margin-left: 50%; padding-top: 2mm; }
.document .totals .line { border: 0; padding: 0.3mm 0; }
.document .totals .total { border-top: 1px solid ${tint.text}; margin-top: 1mm; padding-top: 1.5mm; }
.document .totals .total .serif { font-size: 20pt; font-weight: bold; color: ${tint.ink}; }
.document .drawing { padding-bottom: 3mm; border-bottom: 1px solid ${tint.hairline}; }
.document .piece { display: flex; align-items: baseline; gap: 3mm; padding: 0.8mm 0; border-bottom: 1px solid ${tint.hairline}; }
.document .piece > :first-child { flex: 0 0 19mm; }
.document .piece .serif { flex: 0 0 34mm; min-width: 0; }
.document .piece > :last-child { flex: 1; min-width: 0; }
.document .term { min-height: 1.3em; }
.document .accepting { padding-top: 6mm; }
.document .signing { display: flex; gap: 8mm; padding-top: 15mm; }
.document .signing p { flex: 1; padding-top: 1mm; border-top: 1px solid ${tint.text}; }
.document .signing p:last-child { flex: 2; }`;
