import { keyOf } from '@stock-voice-alert/core/market';
import type { WatchItem } from '@stock-voice-alert/core/model';
import { memo } from 'react';
import { reorderWatchlist, selectWatchlist } from '../../features/watchlist/watchlistSlice';
import { useScript, useStrings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useAppStore } from '../../store/hooks';
import { movedTo, readerActions, useMoves } from '../common';
import { CardSlice } from '../design';
import { QuoteRow } from './QuoteRow';
import { SwipeToDelete } from './SwipeToDelete';
import { useWatchlistEdits } from './useWatchlistEdits';

interface WatchRowProps {
  item: WatchItem;
  index: number;
  total: number;
  onEdit: () => void;
}

/** A quote with what can be done to it. A screen reader gets the gestures as actions. */
export const WatchRow = memo(function WatchRow({ item, index, total, onEdit }: WatchRowProps) {
  const t = useStrings('watchlist');
  const name = useScript()(item.name);
  const store = useAppStore();
  const navigation = useAppNavigation();
  const { removeWithUndo } = useWatchlistEdits();
  const key = keyOf(item);
  const remove = { name: 'remove', label: t('remove', { name }), run: () => removeWithUndo(key) };
  const moves = useMoves({
    name,
    index,
    total,
    onMove(to) {
      const keys = selectWatchlist(store.getState()).map(keyOf);
      store.dispatch(reorderWatchlist(movedTo(keys, index, to)));
    },
  });
  return (
    <CardSlice first={index === 0} last={index === total - 1}>
      <SwipeToDelete id={key} name={name} onDelete={remove.run}>
        {(swiped) => (
          <QuoteRow
            item={item}
            onPress={swiped ? undefined : () => navigation.navigate('StockDetail', { key })}
            onLongPress={swiped ? undefined : onEdit}
            {...readerActions([remove, ...moves])}
          />
        )}
      </SwipeToDelete>
    </CardSlice>
  );
});
