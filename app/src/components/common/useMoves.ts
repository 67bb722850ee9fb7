import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useStrings } from '../../i18n';

/** The places that an item of a list can go without being dragged. */
export function useMoves(index: number, total: number) {
  const t = useStrings('common');
  const moves = [
    { name: 'moveUp', icon: ArrowUp, to: index - 1 },
    { name: 'moveDown', icon: ArrowDown, to: index + 1 },
    { name: 'moveToTop', icon: ArrowUpToLine, to: 0 },
    { name: 'moveToBottom', icon: ArrowDownToLine, to: total - 1 },
  ] as const;
  return moves
    .filter(({ to }) => to !== index && to >= 0 && to < total)
    .map((move) => ({ ...move, label: t(move.name) }));
}
