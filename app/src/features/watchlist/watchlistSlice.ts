import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { keyOf } from '@stock-voice-alert/core/market';
import {
  MAX_NICKNAME_LENGTH,
  MAX_WATCH_ITEMS,
  type Alert,
  type Stock,
  type StockKey,
  type WatchItem,
} from '@stock-voice-alert/core/model';
import type { AppThunk, RootState } from '../../store/store';

/** What `restoreStock` needs to undo a removal. */
export interface RemovedStock {
  item: WatchItem;
  alerts: Alert[];
}

const numbered = (items: readonly WatchItem[]): WatchItem[] =>
  items.map((item, sortIndex) => (item.sortIndex === sortIndex ? item : { ...item, sortIndex }));

/** Always in reading order. */
export const watchlistSlice = createSlice({
  name: 'watchlist',
  initialState: [] as WatchItem[],
  reducers: {
    stockInserted: (items, { payload: { item } }: PayloadAction<RemovedStock>) => {
      if (items.some((each) => keyOf(each) === keyOf(item))) return;
      items.splice(item.sortIndex, 0, item);
      items.forEach((each, index) => (each.sortIndex = index));
    },
    stockRemoved: (items, { payload: key }: PayloadAction<StockKey>) =>
      numbered(items.filter((item) => keyOf(item) !== key)),
    /** Stocks that the order leaves out, such as one synced during a drag, go last. */
    reorderWatchlist: (items, { payload: order }: PayloadAction<readonly StockKey[]>) => {
      const placeOf = (item: WatchItem) => order.indexOf(keyOf(item)) + 1 || order.length + 1;
      return numbered([...items].sort((a, b) => placeOf(a) - placeOf(b)));
    },
    /** A blank nickname removes it. */
    setNickname: (items, { payload }: PayloadAction<{ key: StockKey; nickname: string }>) => {
      const item = items.find((each) => keyOf(each) === payload.key);
      if (item) item.nickname = payload.nickname.trim().slice(0, MAX_NICKNAME_LENGTH) || undefined;
    },
    replaceWatchlist: (_, { payload }: PayloadAction<readonly WatchItem[]>) =>
      [...payload].sort((a, b) => a.sortIndex - b.sortIndex),
  },
});

export const { reorderWatchlist, setNickname, replaceWatchlist, stockInserted, stockRemoved } =
  watchlistSlice.actions;

export const selectWatchlist = (state: RootState): WatchItem[] => state.watchlist;

const selectByKey = createSelector(
  [selectWatchlist],
  (items) => new Map(items.map((item) => [keyOf(item), item])),
);

export const selectWatchItem = (state: RootState, key: StockKey): WatchItem | undefined =>
  selectByKey(state).get(key);

export type Insertion = 'added' | 'present' | 'full';

export const restoreStock =
  (removed: RemovedStock): AppThunk<Insertion> =>
  (dispatch, getState) => {
    const present = selectWatchItem(getState(), keyOf(removed.item));
    if (!present && getState().watchlist.length >= MAX_WATCH_ITEMS) return 'full';
    // Also for a stock that was added again meanwhile, which still gets its alerts back.
    dispatch(stockInserted(removed));
    return present ? 'present' : 'added';
  };

export const addStock =
  ({ code, market, name, nickname }: Stock & Pick<WatchItem, 'nickname'>): AppThunk<Insertion> =>
  (dispatch, getState) => {
    const item: WatchItem = {
      // The same stock added on two devices is then one item.
      id: keyOf({ code, market }),
      code,
      market,
      name,
      ...(nickname && { nickname }),
      sortIndex: getState().watchlist.length,
      addedAt: new Date().toISOString(),
    };
    return dispatch(restoreStock({ item, alerts: [] }));
  };

/** Removes the stock's alerts with it. */
export const removeStock =
  (key: StockKey): AppThunk<RemovedStock | undefined> =>
  (dispatch, getState) => {
    const { watchlist, alerts } = getState();
    const sortIndex = watchlist.findIndex((item) => keyOf(item) === key);
    const item = watchlist[sortIndex];
    if (!item) return undefined;
    dispatch(stockRemoved(key));
    return { item: { ...item, sortIndex }, alerts: alerts.filter((each) => keyOf(each) === key) };
  };
