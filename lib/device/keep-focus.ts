import type { ViewProps } from 'react-native';

/** For a view whose controls must leave the length field focused. On a phone a touch never takes the focus. */
export const KEEP_FOCUS: ViewProps = {};
