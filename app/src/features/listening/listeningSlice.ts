import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  EMPTY_MEMORY,
  INITIAL_VIEW,
  type ListenerView,
  type Saving,
} from '@stock-voice-alert/core/listening';

/** One action, so that the alerts, the log and the engine's memory change together. */
export const engineSaved = createAction<Saving>('listening/saved');

export const memorySlice = createSlice({
  name: 'memory',
  initialState: EMPTY_MEMORY,
  reducers: {},
  extraReducers: (builder) => builder.addCase(engineSaved, (_, { payload }) => payload.memory),
});

export const listeningSlice = createSlice({
  name: 'listening',
  initialState: INITIAL_VIEW,
  reducers: { viewShown: (_, { payload }: PayloadAction<ListenerView>) => payload },
});

export const { viewShown } = listeningSlice.actions;
