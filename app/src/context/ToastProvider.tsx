import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  IconButton,
  OverSheets,
  TOP_BAR_HEIGHT,
  useAnnouncement,
  type Action,
} from '../components/common';
import { Icon, Text, type Glyph } from '../components/design';
import { useStrings } from '../i18n';
import { COLUMN, HAIRLINE, makeStyles, motion, radius, shadow, space, useColors } from '../theme';

export interface Toast {
  message: string;
  tone?: 'brand' | 'caution';
  icon?: Glyph;
  /** Such as undo. The toast then stays longer. */
  action?: Action;
}
type ShownToast = Toast & { id: number };

const MOST_AT_ONCE = 2;
const STAYS_MS = { plain: 3500, withAction: 8000, withScreenReader: 30_000 };

const ShowToast = createContext<(toast: Toast) => void>(() => undefined);

export const useToast = () => use(ShowToast);

function useScreenReader(): boolean {
  const [enabled, setEnabled] = useState(false);
  useEffect(() => {
    // A browser cannot tell, and always answers yes.
    if (Platform.OS !== 'web') void AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
  }, []);
  return enabled;
}

function ToastCard({ toast, dismiss }: { toast: ShownToast; dismiss: (id: number) => void }) {
  const { id, message, tone = 'brand', icon, action } = toast;
  const styles = useStyles();
  const colors = useColors();
  const t = useStrings('common');
  const screenReader = useScreenReader();
  const stays = STAYS_MS[!action ? 'plain' : screenReader ? 'withScreenReader' : 'withAction'];
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => dismiss(id), stays);
    return () => clearTimeout(timer);
  }, [dismiss, id, stays]);
  return (
    <Animated.View entering={FadeInUp.duration(motion.quick)} style={styles.toast}>
      <View style={[styles.stripe, { backgroundColor: colors[tone] }]} />
      <Icon icon={icon ?? (tone === 'caution' ? TriangleAlert : CircleCheck)} tone={tone} />
      <Text style={styles.message}>{message}</Text>
      {action && (
        <Button
          small
          variant="plain"
          label={action.label}
          onPress={() => {
            dismiss(id);
            action.onPress();
          }}
        />
      )}
      <IconButton icon={X} tone="quiet" label={t('dismiss')} onPress={() => dismiss(id)} />
    </Animated.View>
  );
}

/** Toasts are a plain overlay under the top bar, so the rest of the screen still takes touches. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  const [toasts, setToasts] = useState<ShownToast[]>([]);
  const lastId = useRef(0);
  const show = useCallback((toast: Toast) => {
    const id = ++lastId.current;
    setToasts((shown) => {
      const others = shown.filter(({ message }) => message !== toast.message);
      // A run of notices must not take away the chance to undo.
      const leaving =
        others.length < MOST_AT_ONCE
          ? undefined
          : (others.find(({ action }) => !action) ?? others[0]);
      return [...others.filter((other) => other !== leaving), { ...toast, id }];
    });
  }, []);
  const dismiss = useCallback(
    (id: number) => setToasts((shown) => shown.filter((toast) => toast.id !== id)),
    [],
  );
  const [sheets, setSheets] = useState<string[]>([]);
  const opened = useCallback((id: string) => {
    setSheets((open) => [...open, id]);
    return () => setSheets((open) => open.filter((other) => other !== id));
  }, []);
  const uppermost = sheets.at(-1);
  const content = (
    <View role="status" aria-live="polite" style={[styles.overlay, { top }]}>
      {toasts.map((toast) => (
        <ToastCard key={toast.id} toast={toast} dismiss={dismiss} />
      ))}
    </View>
  );
  return (
    <ShowToast value={show}>
      <OverSheets value={{ content, uppermost, opened }}>{children}</OverSheets>
      {!uppermost && content}
    </ShowToast>
  );
}

const useStyles = makeStyles((colors) => ({
  overlay: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingRight: space.xs,
    overflow: 'hidden',
    borderRadius: radius.input,
    borderWidth: HAIRLINE,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  stripe: { alignSelf: 'stretch', width: 4, marginRight: 12 },
  message: { flex: 1, paddingLeft: 10, paddingVertical: 10 },
}));
