import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LaserReading, Radio } from './devices';

type Link = { status: 'disconnected' | 'connecting' | 'connected'; fault?: string };

export type LaserState = {
  radio: Radio;
  link: Link;
  /** The link was lost, and has not come back. */
  dropped?: boolean;
  lastReading?: LaserReading;
  caution?: string;
  /** The notice that the user has closed. It shows again once its cause has changed. */
  dismissed?: string;
};

const AT_START: LaserState = { radio: 'unknown', link: { status: 'disconnected' } };

export const laserSlice = createSlice({
  name: 'laser',
  initialState: AT_START,
  reducers: {
    radioChanged: (state, { payload: radio }: PayloadAction<Radio>) =>
      radio === state.radio ? state : { ...state, radio, dismissed: undefined },
    cautionChanged: (state, { payload: caution }: PayloadAction<string | undefined>) =>
      caution === state.caution ? state : { ...state, caution, dismissed: undefined },
    linkChanged: (state, { payload: link }: PayloadAction<Link>) => ({
      ...state,
      link,
      dropped: state.dropped && link.status !== 'connected',
    }),
    linkDropped: (state) => ({ ...state, dropped: true, dismissed: undefined }),
    readingArrived: (state, { payload }: PayloadAction<LaserReading>) => ({ ...state, lastReading: payload }),
    noticeDismissed: (state, { payload }: PayloadAction<string>) => ({ ...state, dismissed: payload }),
    meterReleased: ({ radio }) => ({ ...AT_START, radio }),
  },
});

export const {
  radioChanged,
  cautionChanged,
  linkChanged,
  linkDropped,
  readingArrived,
  noticeDismissed,
  meterReleased,
} = laserSlice.actions;
