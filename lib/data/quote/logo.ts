import { accept, refuse, type Outcome } from '@/lib/model/outcome';

import { settingsChanged } from '../settings';
import type { Thunk } from '../store';

/** About 300 dots to the inch at the size that it prints. */
const LONG_SIDE_PX = 600;

/** The file of an earlier logo stays, since saved quotes still print it. */
export const chooseLogo =
  (): Thunk<Promise<Outcome<unknown>>> =>
  async (dispatch, _, { photos, files, newId }) => {
    const picked = await photos.pick('library', 1);
    if (!picked.ok || picked.value.length === 0) return picked;
    // As a JPEG, a logo's clear ground would turn black on Android.
    const image = await photos.encode(picked.value[0].uri, LONG_SIDE_PX, 'png').catch(() => undefined);
    if (!image) return refuse('That file could not be read as a picture. Choose a JPEG or PNG.');
    const { bytes, widthPx, heightPx } = image;
    const uri = `logos/${newId()}.png`;
    try {
      await files.write(uri, bytes);
    } catch {
      return refuse('The logo could not be saved. Free some space on the device and try again.');
    }
    return accept(dispatch(settingsChanged({ logo: { uri, widthPx, heightPx } })));
  };
