import type { StockKey } from '@stock-voice-alert/core/model';
import type { ReactNode } from 'react';

/** One stock's alerts, for Stock Detail. */
export const StockAlerts: (props: { stockKey: StockKey }) => ReactNode = () => null;
