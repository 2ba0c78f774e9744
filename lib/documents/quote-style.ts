import { tint } from '@/constants/theme';

import { RUNNING_HEAD_CSS } from './letterhead';

export const QUOTE_CSS = `${RUNNING_HEAD_CSS}
.document .soft { color: ${tint.textSoft}; font-size: 9pt; white-space: pre-line; }
.document .head { display: flex; justify-content: space-between; gap: 10mm; padding-bottom: 4mm;
  border-bottom: 1px solid ${tint.text}; }
.document .head .serif { font-size: 20pt; line-height: 1.2; color: ${tint.ink}; }
.document .head .number { flex: none; text-align: right; }
.document .parties { display: flex; gap: 6mm; padding: 4mm 0; border-bottom: 1px solid ${tint.hairline}; }
.document .parties > div { flex: 1; min-width: 0; }
.document .parties .serif { font-size: 13pt; line-height: 1.25; }
.document .drawing { padding: 2mm 0; }
.document .line { display: flex; align-items: baseline; gap: 3mm; padding: 1.1mm 0;
  border-bottom: 1px solid ${tint.hairline}; }
.document .line.caption { border-color: ${tint.text}; }
.document .line > :first-child { flex: 1; min-width: 0; }
.document .line > * + * { flex: none; min-width: 27mm; text-align: right; white-space: nowrap; }
.document .line .serif { font-size: 11.5pt; line-height: 1.2; }
.document .totals { margin-left: 50%; padding-top: 2mm; }
.document .totals .line { border: 0; padding: 0.5mm 0; }
.document .totals .total { border-top: 1px solid ${tint.text}; margin-top: 1mm; padding-top: 1.5mm; }
.document .totals .total .serif { font-size: 20pt; font-weight: bold; color: ${tint.ink}; }
.document .terms { padding-top: 4mm; }
.document .signing { display: flex; gap: 8mm; padding-top: 17mm; }
.document .signing p { flex: 1; padding-top: 1mm; border-top: 1px solid ${tint.text}; }
.document .signing p:last-child { flex: 2; }`;
