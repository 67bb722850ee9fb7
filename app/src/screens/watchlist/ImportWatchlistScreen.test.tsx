import { expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { api } from '../../lib/api';
import { renderScreen } from '../../navigation/render.testkit';
import { ImportWatchlistScreen } from './ImportWatchlistScreen';

const stockOf = (code: string) => ({ code, market: 'SH' as const, name: `Stock ${code}` });

it('adds only as many as there is room for, and lets the user choose which', async () => {
  jest
    .spyOn(api, 'get')
    .mockImplementation(async (_, config) => ({ data: [stockOf(config.params.q)] }));
  const watchlist = Array.from({ length: 99 }, (_, sortIndex) => ({
    ...stockOf(String(600_000 + sortIndex)),
    id: String(sortIndex),
    sortIndex,
    addedAt: '2026-03-02T10:00:00+08:00',
  }));
  const { store } = await renderScreen(ImportWatchlistScreen, { state: { watchlist } });
  await fireEvent.changeText(screen.getByLabelText('Stock codes or names'), '600000 601001 601002');
  await fireEvent.press(screen.getByRole('button', { name: 'Preview' }));

  expect(await screen.findByText('A watchlist holds 100 stocks')).toBeTruthy();
  expect(screen.getByText('Added')).toBeTruthy();
  expect(screen.getByRole('checkbox', { name: /601002/ })).toBeDisabled();
  await fireEvent.press(screen.getByRole('checkbox', { name: /601001/ }));
  await fireEvent.press(screen.getByRole('checkbox', { name: /601002/ }));
  await fireEvent.press(screen.getByRole('button', { name: 'Add 1 stock' }));
  expect(store.getState().watchlist.slice(99)).toMatchObject([{ code: '601002' }]);
});
