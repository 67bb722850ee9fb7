import { keyOf } from '@stock-voice-alert/core/market';
import { MAX_WATCH_ITEMS, type StockKey } from '@stock-voice-alert/core/model';
import { useMemo } from 'react';
import { useToast } from '../../context';
import {
  removeStock,
  reorderWatchlist,
  restoreStock,
  selectWatchlist,
} from '../../features/watchlist/watchlistSlice';
import { useScript, useStrings } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { movedTo } from '../common';

/** Changes to the watchlist that tell the user what happened. */
export function useWatchlistEdits() {
  const t = useStrings('watchlist');
  const common = useStrings('common');
  const script = useScript();
  const toast = useToast();
  const dispatch = useAppDispatch();
  return useMemo(() => {
    const sayFull = () => toast({ tone: 'caution', message: t('full', { most: MAX_WATCH_ITEMS }) });
    function removeWithUndo(key: StockKey) {
      const removed = dispatch(removeStock(key));
      if (!removed) return;
      const count = removed.alerts.length;
      const name = script(removed.item.name);
      const undo = () => dispatch(restoreStock(removed)) === 'full' && sayFull();
      toast({
        message: t(count > 0 ? 'removedWithAlerts' : 'removed', { name, count }),
        action: { label: common('undo'), onPress: undo },
      });
    }
    const move = (from: number, to: number) =>
      dispatch((_, getState) => {
        dispatch(reorderWatchlist(movedTo(selectWatchlist(getState()).map(keyOf), from, to)));
      });
    return { move, removeWithUndo, sayFull };
  }, [t, common, script, toast, dispatch]);
}
