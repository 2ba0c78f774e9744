import type { MouseEvent, TouchEvent } from 'react';

export const KEEP_FOCUS = {
  onMouseDown: (event: MouseEvent): void => {
    if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
  },
};

/** The click that follows a tap would land on whatever the tap has just opened. */
export const NO_CLICK = {
  onTouchEnd: (event: TouchEvent): void => {
    if (event.cancelable) event.preventDefault();
  },
};
