import { StackActions, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Button, ErrorState, Screen, Skeleton } from '../../components/common';
import { ExportSection } from '../../components/transfer/ExportSection';
import { ImportSource } from '../../components/transfer/ImportSource';
import { PreviewList } from '../../components/transfer/PreviewList';
import { useAskFirst, useToast } from '../../context';
import { useChoice } from '../../features/transfer/useChoice';
import { useImport } from '../../features/transfer/useImport';
import { addStock } from '../../features/watchlist/watchlistSlice';
import { useStrings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';

export function ImportWatchlistScreen() {
  const t = useStrings('transfer');
  const toast = useToast();
  const askFirst = useAskFirst();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const importing = useImport();
  const { previewing, preview, startOver } = importing;
  const choice = useChoice(preview.data?.stocks ?? []);
  const finished = useRef(false);

  usePreventRemove(previewing || text.trim() !== '', ({ data: { action } }) => {
    const leave = () => navigation.dispatch(action);
    if (finished.current) return leave();
    if (previewing) return startOver();
    const question = {
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
    };
    void askFirst({ ...question, destructive: true }).then((yes) => yes && leave());
  });

  function add() {
    const added = choice.chosen.filter((stock) => dispatch(addStock(stock)) === 'added');
    toast({ message: t('added', { count: added.length }) });
    finished.current = true;
    navigation.dispatch(StackActions.popToTop());
  }

  if (!previewing) {
    return (
      <Screen title={t('title')}>
        <ImportSource text={text} onChangeText={setText} importing={importing} />
        <ExportSection />
      </Screen>
    );
  }
  const count = choice.chosen.length;
  return (
    <Screen
      title={t('title')}
      scroll={!preview.data}
      footer={
        <>
          {count > 0 && <Button label={t('add', { count })} onPress={add} />}
          <Button
            variant={count > 0 ? 'plain' : 'secondary'}
            label={t('change')}
            onPress={startOver}
          />
        </>
      }
    >
      {preview.data ? (
        <PreviewList preview={preview.data} choice={choice} />
      ) : preview.isError && !preview.isFetching ? (
        <ErrorState title={t('lookUpFailed')} onRetry={() => void preview.refetch()} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
