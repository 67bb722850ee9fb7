import type { StockKey } from '@stock-voice-alert/core/model';
import Headphones from 'lucide-react-native/icons/headphones';
import Square from 'lucide-react-native/icons/square';
import { useListener, useListenerView } from '../../features/listening/hooks';
import { useStrings } from '../../i18n';
import { Button, type ButtonProps } from '../common';

export function BroadcastOnlyButton({
  stockKey,
  style,
}: Pick<ButtonProps, 'style'> & { stockKey: StockKey }) {
  const t = useStrings('stock');
  const listener = useListener();
  const on = useListenerView((view) => view.playing && !view.paused && view.only === stockKey);
  return (
    <Button
      small
      variant="secondary"
      icon={on ? Square : Headphones}
      label={t(on ? 'stop' : 'only')}
      onPress={() => (on ? listener.stop() : listener.play(stockKey))}
      style={style}
    />
  );
}
