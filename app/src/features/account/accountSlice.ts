import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

/** Stored with the watchlist and alerts, and checked against this when it is read back. */
export const accountSchema = z.object({});

export const accountSlice = createSlice({
  name: 'account',
  initialState: accountSchema.parse({}),
  reducers: {},
});
