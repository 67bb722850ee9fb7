import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useStrings } from '../../i18n';
import { makeStyles } from '../../theme';
import { Icon, Tap, Text } from '../design';

interface SwipeToDeleteProps {
  /** The list reuses rows: a new id starts closed. */
  id: string;
  label: string;
  onDelete: () => void;
  /** `close` is given while the row is swiped aside, when a tap should only put it back. */
  children: (close: (() => void) | undefined) => ReactNode;
}

/** A swipe uncovers the button and a tap deletes, so that a stray swipe costs nothing. */
export function SwipeToDelete({ id, label, onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const t = useStrings('common');
  const row = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string>();
  const swiped = swipedId === id;
  const draggedAt = useRef(0);
  useEffect(() => {
    if (!swiped) row.current?.reset();
  }, [swiped]);
  const close = () => {
    // A browser ends a drag with a click.
    if (Date.now() - draggedAt.current > 150) row.current?.close();
  };
  return (
    <View {...{ dataSet: { swipe: '' } }}>
      <Swipeable
        ref={row}
        overshootRight={false}
        rightThreshold={32}
        onSwipeableOpenStartDrag={() => setSwipedId(id)}
        onSwipeableWillOpen={() => (draggedAt.current = Date.now())}
        onSwipeableClose={() => setSwipedId(undefined)}
        renderRightActions={() => (
          <View style={styles.slot}>
            {swiped && (
              <Tap
                aria-label={label}
                onPress={() => {
                  setSwipedId(undefined);
                  onDelete();
                }}
                style={styles.button}
              >
                <Icon icon={Trash} tone="caution" />
                <Text variant="caption" tone="caution" maxFontSizeMultiplier={1.4}>
                  {t('delete')}
                </Text>
              </Tap>
            )}
          </View>
        )}
      >
        <View style={styles.cover}>{children(swiped ? close : undefined)}</View>
      </Swipeable>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  slot: { width: 84 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.tint.caution,
  },
  cover: { backgroundColor: colors.card },
}));
