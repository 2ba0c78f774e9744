import type { FocusEvent, MouseEvent, TouchEvent } from 'react';

export const KEEP_FOCUS = {
  onMouseDown: (event: MouseEvent): void => {
    if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
  },
};

function focusWithoutCaret(event: MouseEvent<HTMLInputElement>): void {
  event.preventDefault();
  event.currentTarget.focus();
}

// react-native-web's `selectTextOnFocus` selects on a timer, and so takes in the first keys of a quick keyboard.
export const SELECT_WHOLE = { onMouseDown: focusWithoutCaret };

export const SELECT_ON_FOCUS = {
  onFocus: (event: FocusEvent<HTMLInputElement>): void => event.currentTarget.select(),
  onMouseDown: (event: MouseEvent<HTMLInputElement>): void => {
    if (document.activeElement !== event.currentTarget) focusWithoutCaret(event);
  },
};

/** The click that follows a tap would land on whatever the tap has just opened. */
export const NO_CLICK = {
  onTouchEnd: (event: TouchEvent): void => {
    if (event.cancelable) event.preventDefault();
  },
};
