import type { ServerContext } from '../../context';
import { completeItem } from '../../news/pushedItems';
import { readNews } from '../../tables/news';
import type { Endpoint } from './config';
import type { Errand, Job } from './job';

export function newsJob({ kind }: Endpoint, { market, news }: ServerContext): Job {
  // The journal forgets old items, which a gateway may go on listing.
  let listed = new Set<string>();
  const errand: Errand = {
    take(table) {
      if (!table) return [];
      const { rows, problems } = readNews(table);
      const items = rows.flatMap(({ row, ...story }) => {
        const item = completeItem({ ...story, kind }, market.clock);
        if (typeof item !== 'string') return [item];
        problems.push({ row, message: item });
        return [];
      });
      const unseen = items.filter(({ id }) => !listed.has(id));
      news.add(unseen.sort((a, b) => Date.parse(a.time) - Date.parse(b.time)));
      listed = new Set(items.map(({ id }) => id));
      return problems;
    },
  };
  return () => errand;
}
