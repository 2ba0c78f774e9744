import type { MouseEvent } from 'react';

export const KEEP_FOCUS = {
  onMouseDown: (event: MouseEvent): void => {
    if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
  },
};
