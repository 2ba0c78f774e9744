import type { TextInputProps, ViewProps } from 'react-native';

/** For a view whose controls must leave the length field focused. On a phone a touch never takes the focus. */
export const KEEP_FOCUS: ViewProps = {};

/** For a field whose number is overwritten by the first key. */
export const SELECT_WHOLE: TextInputProps = { selectTextOnFocus: true };

/** For a text that is selected as it is entered. A second tap places the caret. */
export const SELECT_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };

/** For the canvas, whose taps are gestures. Phones send no click after one. */
export const NO_CLICK: ViewProps = {};
