import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useListener, useListenerView } from '../../features/listening/hooks';
import { useStrings } from '../../i18n';
import { makeStyles, radius, shadow } from '../../theme';
import { Icon, Tap } from '../design';

export function PlayButton() {
  const styles = useStyles();
  const t = useStrings('player');
  const listener = useListener();
  const running = useListenerView((view) => view.playing && !view.paused);
  const only = useListenerView((view) => (view.paused ? view.only : undefined));
  return (
    <Tap
      feel="button"
      aria-label={t(running ? 'stop' : 'play')}
      onPress={() => (running ? listener.stop() : listener.play(only))}
      style={styles.button}
    >
      <Icon filled icon={running ? Square : Play} tone="onBrand" size={running ? 20 : 24} />
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
    boxShadow: shadow.floating,
  },
}));
