import { strToU8 } from 'fflate';

import { jobDxf } from '@/lib/documents/dxf';
import { dxfName, safeFileName } from '@/lib/documents/file-names';
import type { Parties } from '@/lib/documents/letterhead';
import { blockage } from '@/lib/parts/cut-list';
import type { Scene } from '@/lib/figure/core/marks';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';

import type { Devices } from '../devices';
import type { Thunk } from '../store';
import { attempt, openShareSheet, putInOutbox, scenePng } from './outbox';

/** Android throws if a share sheet is opened over another, as a double tap would. */
const sharing = new WeakSet<Devices>();

const shareOne =
  (name: string, make: (devices: Devices) => Promise<Uint8Array>): Thunk<Promise<Outcome<unknown>>> =>
  async (_, __, devices) => {
    if (sharing.has(devices)) return accept(undefined);
    sharing.add(devices);
    const shared = await attempt('The file could not be shared.', async () =>
      openShareSheet(devices, await putInOutbox(devices, safeFileName(name), await make(devices))),
    );
    sharing.delete(devices);
    return shared;
  };

/** One PNG to the share sheet, or as a download in the browser. The name includes its extension. */
export const shareScene = (scene: Scene, fileName: string): Thunk<Promise<Outcome<unknown>>> =>
  shareOne(fileName, (devices) => scenePng(devices, scene));

export const shareText = (text: string, fileName: string): Thunk<Promise<Outcome<unknown>>> =>
  shareOne(fileName, async () => strToU8(text));

/** The DXF alone. It marks nothing as sent. */
export const exportDxf =
  (parties: Pick<Parties, 'project' | 'client'>): Thunk<Promise<Outcome<unknown>>> =>
  async (dispatch) => {
    const blocked = blockage(parties.project);
    return blocked
      ? refuse(`The DXF cannot be exported yet.\n${blocked}`)
      : dispatch(shareText(jobDxf(parties.project), dxfName(parties)));
  };
