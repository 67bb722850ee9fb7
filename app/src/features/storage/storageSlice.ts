import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../../store/store';

/**
 * - `unreadable`: some stored data was damaged or is from a newer version. A copy is kept aside.
 * - `unreachable`: storage could not be read at all, so nothing is written over it.
 * - `unsaved`: the last write failed. The changes are still in memory.
 */
export type StorageTrouble = 'unreadable' | 'unreachable' | 'unsaved';

interface StorageState {
  trouble?: StorageTrouble;
  /** Counts the times that the stored data was swapped for other data. */
  generation: number;
}

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { generation: 0 } as StorageState,
  reducers: {
    troubleChanged: (storage, { payload }: PayloadAction<StorageTrouble | undefined>) => {
      storage.trouble = payload;
    },
    dataSwapped: (storage) => {
      storage.generation += 1;
    },
  },
});

export const { troubleChanged, dataSwapped } = storageSlice.actions;

export const selectStorageTrouble = (state: RootState): StorageTrouble | undefined =>
  state.storage.trouble;
