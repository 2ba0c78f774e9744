import { createSlice } from '@reduxjs/toolkit';

export const laserSlice = createSlice({ name: 'laser', initialState: {}, reducers: {} });
