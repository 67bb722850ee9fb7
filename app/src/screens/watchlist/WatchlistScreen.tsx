import { FlashList } from '@shopify/flash-list';
import { keyOf } from '@stock-voice-alert/core/market';
import { MAX_WATCH_ITEMS } from '@stock-voice-alert/core/model';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Headphones from 'lucide-react-native/icons/headphones';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, IconButton, useListPadding } from '../../components/common';
import { Inline, Stack, Text } from '../../components/design';
import { MarketStatus } from '../../components/market/MarketStatus';
import { OnlyBanner } from '../../components/watchlist/OnlyBanner';
import { Shortcuts } from '../../components/watchlist/Shortcuts';
import { WatchRow } from '../../components/watchlist/WatchRow';
import { selectWatchlist } from '../../features/watchlist/watchlistSlice';
import { useStrings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { TabScreen } from '../../navigation/TabScreen';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme';

export function WatchlistScreen() {
  const t = useStrings('watchlist');
  const navigation = useAppNavigation();
  const items = useAppSelector(selectWatchlist);
  const padding = useListPadding();
  const total = items.length;
  const search = () => navigation.navigate('Search');
  const transfer = () => navigation.navigate('ImportWatchlist');
  const edit = useCallback(() => navigation.navigate('EditWatchlist'), [navigation]);
  return (
    <TabScreen
      title={t('title')}
      scroll={false}
      leading={<IconButton icon={Plus} label={t('add')} onPress={search} />}
      actions={total > 0 && <IconButton icon={ArrowDownUp} label={t('edit')} onPress={edit} />}
    >
      <FlashList
        data={items}
        keyExtractor={keyOf}
        contentContainerStyle={padding}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <WatchRow item={item} index={index} total={total} onEdit={edit} />
        )}
        ListHeaderComponent={
          <Stack gap="md" style={styles.header}>
            <Shortcuts />
            <OnlyBanner />
            <Stack style={styles.inset}>
              <MarketStatus keys={items.map(keyOf)} />
            </Stack>
          </Stack>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Headphones}
            title={t('empty')}
            message={t('emptyHint')}
            action={{ label: t('findStock'), onPress: search }}
          >
            <Button small variant="plain" label={t('importList')} onPress={transfer} />
          </EmptyState>
        }
        ListFooterComponent={
          total > 0 ? (
            <Inline spread wrap style={styles.footer}>
              <Text variant="caption" tone="quiet">
                {t('count', { count: total, most: MAX_WATCH_ITEMS })}
              </Text>
              <Button small variant="plain" label={t('transfer')} onPress={transfer} />
            </Inline>
          ) : null
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  inset: { paddingHorizontal: space.xs },
  footer: { paddingTop: space.xs, paddingLeft: space.md },
});
