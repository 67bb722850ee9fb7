import type { AppThunk } from '../../store/store';

/** Erases the watchlist, alerts, settings, log and account, and returns the app to Welcome. */
export const clearLocalData = (): AppThunk<Promise<void>> => (_dispatch, _getState, edges) =>
  edges().disk.wipe();

/** Resolves true once every change so far is on the disk, and false if it could not be written. */
export const saveNow = (): AppThunk<Promise<boolean>> => async (_dispatch, getState, edges) => {
  await edges().disk.flush();
  return getState().storage.trouble === undefined;
};

/** The action of the banner that shows `selectStorageTrouble`. */
export const recoverStorage = (): AppThunk<Promise<void>> => (_dispatch, _getState, edges) =>
  edges().disk.recover();
