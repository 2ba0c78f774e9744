import type { Scene } from '@/lib/figure/core/marks';

/** A larger view can come out blank on iOS. A photo makes a heavy PNG, so it is kept smaller. */
const LONG_SIDE_PX = { drawing: 2048, photo: 1400 };

export const pixelsPerUnit = ({ frame, photo }: Scene): number =>
  LONG_SIDE_PX[photo ? 'photo' : 'drawing'] / Math.max(frame.width, frame.height);
