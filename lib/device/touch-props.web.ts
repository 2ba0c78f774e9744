import type { MouseEvent, TouchEvent } from 'react';

export const KEEP_FOCUS = {
  onMouseDown: (event: MouseEvent): void => {
    if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
  },
};

/**
 * A press focuses the field and places no caret, which leaves the field's own selection. react-native-web's
 * `selectTextOnFocus` selects on a timer, and so takes in the first digits of a quick keyboard.
 */
export const SELECT_WHOLE = {
  onMouseDown: (event: MouseEvent<HTMLInputElement>): void => {
    event.preventDefault();
    event.currentTarget.focus();
  },
};

/** The click that follows a tap would land on whatever the tap has just opened. */
export const NO_CLICK = {
  onTouchEnd: (event: TouchEvent): void => {
    if (event.cancelable) event.preventDefault();
  },
};
