import Papa from 'papaparse';
import { keyOf } from '../market';
import type { WatchItem } from '../model';

/** What a spreadsheet would run as a formula or turn into a number or a date, and the guard itself. */
const NEEDS_GUARD = /^[=+\-@＝＋－＠'\s]|^[\d\s.,:/%eE+-]+$/;

/** CSV that `parseWatchlist` reads back whole. The market before each code keeps its zeros. */
export function exportWatchlist(
  items: readonly Pick<WatchItem, 'code' | 'market' | 'name' | 'nickname'>[],
): string {
  const oneLine = (text = '') => text.replace(/[\r\n]+/g, ' ');
  const data = items.map((item) => [keyOf(item), oneLine(item.name), oneLine(item.nickname)]);
  return Papa.unparse([['代码', '名称', '昵称'], ...data], { escapeFormulae: NEEDS_GUARD });
}
