import Headphones from 'lucide-react-native/icons/headphones';
import { useListener, useListenerView } from '../../features/listening/hooks';
import { selectWatchItem } from '../../features/watchlist/watchlistSlice';
import { useScript, useStrings } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../common';

/** While one stock alone is broadcast: says which, and offers the whole list again. */
export function OnlyBanner() {
  const t = useStrings('player');
  const script = useScript();
  const listener = useListener();
  const only = useListenerView((view) => (view.playing ? view.only : undefined));
  const name = useAppSelector((state) => only && selectWatchItem(state, only)?.name);
  if (!name) return null;
  return (
    <Banner
      tone="brand"
      icon={Headphones}
      title={t('only', { name: script(name) })}
      action={{ label: t('readAll'), onPress: () => listener.play() }}
    />
  );
}
