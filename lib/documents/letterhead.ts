import { tint } from '@/constants/theme';
import type { Client } from '@/lib/model/client';
import type { Project } from '@/lib/model/project';
import type { Settings } from '@/lib/model/settings';
import { oneLine } from '@/lib/units/text';

import { html, type Html } from './html';

/** Who and what a document is about. */
export type Parties = { project: Project; client: Client; settings: Settings };

/** On one line, and cut short if need be, between whole characters. */
export function clipped(text: string, most: number): string {
  const letters = [...oneLine(text)];
  return letters.length > most ? `${letters.slice(0, most - 1).join('')}…` : letters.join('');
}

export const RUNNING_HEAD_CSS = `
.document .leaf + .leaf { break-before: page; page-break-before: always; }
.document .whole { break-inside: avoid; page-break-inside: avoid; }
.document .running { display: flex; justify-content: space-between; gap: 8mm; padding-bottom: 2mm;
  border-bottom: 1px solid ${tint.rule}; margin-bottom: 4mm; }
.document .running .name { font-size: 13pt; color: ${tint.ink}; }
.document .running .caption { flex: none; padding-top: 1.5mm; }`;

/** Names a loose page. Print engines number no pages of their own accord. */
export const runningHead = ({ project, client }: Parties, caption: string): Html =>
  html`<div class="running">
    <p class="name serif">${clipped(client.name, 30)} · ${clipped(project.title, 36)}</p>
    <p class="caption">${caption}</p>
  </div>`;
