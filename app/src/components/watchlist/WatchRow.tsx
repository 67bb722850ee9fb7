import { keyOf } from '@stock-voice-alert/core/market';
import type { WatchItem } from '@stock-voice-alert/core/model';
import { memo } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useScript, useStrings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { readerActions, useMoves } from '../common';
import { CardSlice } from '../design';
import { QuoteRow } from './QuoteRow';
import { SwipeToDelete } from './SwipeToDelete';
import type { RowDrag } from './useRowDrag';
import { useWatchlistEdits } from './useWatchlistEdits';

interface WatchRowProps {
  item: WatchItem;
  index: number;
  total: number;
  drag: RowDrag;
}

const HOLD_MS = 400;

/** A quote with what can be done to it. A screen reader gets the gestures as actions. */
export const WatchRow = memo(function WatchRow({ item, index, total, drag }: WatchRowProps) {
  const t = useStrings('watchlist');
  const name = useScript()(item.name);
  const navigation = useAppNavigation();
  const { move, removeWithUndo } = useWatchlistEdits();
  const key = keyOf(item);
  const remove = { name: 'remove', label: t('remove', { name }), run: () => removeWithUndo(key) };
  const moves = useMoves({ name, index, total, onMove: (to) => move(index, to) });
  const hold = usePanGesture({
    enabled: total > 1,
    activateAfterLongPress: HOLD_MS,
    runOnJS: true,
    onActivate: () => drag.lift(index),
    onUpdate: ({ translationY }) => drag.move(translationY),
    onDeactivate: ({ canceled }) => drag.drop(canceled),
  });
  const open = () => drag.justDropped() || navigation.navigate('StockDetail', { key });
  return (
    <CardSlice first={index === 0} last={index === total - 1}>
      <SwipeToDelete id={key} name={name} onDelete={remove.run}>
        {(swiped) => (
          <GestureDetector gesture={hold}>
            <View collapsable={false}>
              <QuoteRow
                item={item}
                onPress={swiped ? undefined : open}
                {...readerActions([remove, ...moves])}
              />
            </View>
          </GestureDetector>
        )}
      </SwipeToDelete>
    </CardSlice>
  );
});
