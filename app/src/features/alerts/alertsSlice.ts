import {
  createSelector,
  createSlice,
  nanoid,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { basisOf, isPriceLevel, withAlertChanges } from '@stock-voice-alert/core/alerts';
import { beijingIso } from '@stock-voice-alert/core/calendar';
import { keyOf } from '@stock-voice-alert/core/market';
import { MAX_ALERTS, type Alert, type StockKey } from '@stock-voice-alert/core/model';
import type { AppThunk, RootState } from '../../store/store';
import { engineSaved } from '../listening/listeningSlice';
import { cachedQuote } from '../market/marketCache';
import { stockInserted, stockRemoved } from '../watchlist/watchlistSlice';

const withId = (alerts: Alert[], id: string) => alerts.find((alert) => alert.id === id);

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: [] as Alert[],
  reducers: {
    alertPut: (alerts, { payload }: PayloadAction<Alert>) => {
      const index = alerts.findIndex(({ id }) => id === payload.id);
      alerts[index < 0 ? alerts.length : index] = payload;
    },
    pauseAlert: (alerts, { payload: id }: PayloadAction<string>) => {
      const alert = withId(alerts, id);
      if (alert) alert.state = 'PAUSED';
    },
    removeAlert: (alerts, { payload }: PayloadAction<string>) =>
      alerts.filter(({ id }) => id !== payload),
    replaceAlerts: (_, { payload }: PayloadAction<readonly Alert[]>) => [...payload],
  },
  extraReducers: (builder) =>
    builder
      .addCase(stockRemoved, (alerts, { payload: key }) =>
        alerts.filter((alert) => keyOf(alert) !== key),
      )
      .addCase(stockInserted, (alerts, { payload }) => {
        const absent = payload.alerts.filter(({ id }) => !withId(alerts, id));
        alerts.push(...absent.slice(0, MAX_ALERTS - alerts.length));
      })
      .addCase(engineSaved, (alerts, { payload }) =>
        payload.alerts.length > 0
          ? withAlertChanges(original(alerts) ?? [], payload.alerts)
          : alerts,
      ),
});

export const { pauseAlert, removeAlert, replaceAlerts } = alertsSlice.actions;

export const selectAlerts = (state: RootState): Alert[] => state.alerts;

const selectAlert = (state: RootState, id: string): Alert | undefined => withId(state.alerts, id);

export const selectAlertsOf = createSelector(
  [selectAlerts, (_: RootState, key: StockKey) => key],
  (alerts, key) => alerts.filter((alert) => keyOf(alert) === key),
);

export type AlertSaving = 'saved' | 'full';

/** Puts back an alert exactly as it was, for undo. */
export const restoreAlert =
  (alert: Alert): AppThunk<AlertSaving> =>
  (dispatch, getState) => {
    const { alerts } = getState();
    if (alerts.length >= MAX_ALERTS && !withId(alerts, alert.id)) return 'full';
    dispatch(alertsSlice.actions.alertPut(alert));
    return 'saved';
  };

/** An `id` replaces that alert. */
export type AlertDraft = Omit<Alert, 'id' | 'state' | 'basis'> & { id?: string };

/** Arms the alert, and notes the market and the price scale that the user was looking at. */
export const saveAlert =
  (draft: AlertDraft): AppThunk<AlertSaving> =>
  (dispatch, getState, edges) => {
    const old = draft.id ? selectAlert(getState(), draft.id) : undefined;
    return dispatch(
      restoreAlert({
        lastTriggeredAt: old?.lastTriggeredAt,
        ...draft,
        id: draft.id ?? nanoid(),
        state: 'ACTIVE',
        setAt: beijingIso(edges().marketNow()),
        madeOn: getState().listening.clock?.feed ?? old?.madeOn,
        basis: isPriceLevel(draft.type) ? basisOf(cachedQuote(keyOf(draft))) : undefined,
      }),
    );
  };

/** Resumes a paused alert, or re-arms one that has fired. */
export const resumeAlert =
  (id: string): AppThunk =>
  (dispatch, getState, edges) => {
    const alert = selectAlert(getState(), id);
    const setAt = beijingIso(edges().marketNow());
    if (alert) dispatch(restoreAlert({ ...alert, state: 'ACTIVE', setAt }));
  };
