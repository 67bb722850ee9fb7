import type { NewsSettings } from '@stock-voice-alert/core/model';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useNewsSettings } from '../../features/news/hooks';
import { withTypedWords } from '../../features/news/mutedWords';
import { changeNews } from '../../features/settings/settingsSlice';
import { selectWatchlist } from '../../features/watchlist/watchlistSlice';
import { useStrings } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Chip, ErrorText, IconButton, Segments, Sheet, TextField } from '../common';
import { Inline, Stack, Text } from '../design';

interface EitherProps {
  label: string;
  off: string;
  on: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

function Either({ label, off, on, value, onChange }: EitherProps) {
  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      <Segments
        as="radios"
        label={label}
        options={[
          { value: off, label: off },
          { value: on, label: on },
        ]}
        value={value ? on : off}
        onChange={(chosen) => onChange(chosen === on)}
      />
    </Stack>
  );
}

/** What of the live commentary is read aloud. Each choice applies at once. */
export function ChoicesSheet({ onClose }: { onClose: () => void }) {
  const t = useStrings('news');
  const dispatch = useAppDispatch();
  const { onlyWatched, headlinesOnly, mutedWords } = useNewsSettings();
  const watchesNothing = useAppSelector((state) => selectWatchlist(state).length === 0);
  const [typed, setTyped] = useState('');
  const change = (choice: Partial<NewsSettings>) => dispatch(changeNews(choice));
  const outcome = withTypedWords(mutedWords, typed);

  /** False if what is typed cannot be added. */
  function addTyped(): boolean {
    if ('fault' in outcome) return false;
    if (outcome.words.length > mutedWords.length) change({ mutedWords: outcome.words });
    setTyped('');
    return true;
  }

  return (
    // Closing keeps a word that was typed but not yet added.
    <Sheet visible title={t('choices')} onClose={() => addTyped() && onClose()}>
      <Either
        label={t('whichItems')}
        off={t('readsEverything')}
        on={t('readsWatched')}
        value={onlyWatched}
        onChange={(value) => change({ onlyWatched: value })}
      />
      {onlyWatched && watchesNothing && <ErrorText>{t('noWatchedStocks')}</ErrorText>}
      <Either
        label={t('howMuch')}
        off={t('readsFull')}
        on={t('readsHeadlines')}
        value={headlinesOnly}
        onChange={(value) => change({ headlinesOnly: value })}
      />
      <TextField
        label={t('mutedWord')}
        hint={t('mutedWordHint')}
        error={'fault' in outcome ? t(outcome.fault, { most: outcome.most }) : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={addTyped}
        submitBehavior="submit"
        returnKeyType="done"
        autoCapitalize="none"
        control={<IconButton icon={Plus} tone="brand" label={t('addWord')} onPress={addTyped} />}
      />
      <Inline wrap>
        {mutedWords.map((word) => (
          <Chip
            key={word}
            icon={X}
            label={word}
            aria-label={t('removeWord', { word })}
            onPress={() => change({ mutedWords: mutedWords.filter((kept) => kept !== word) })}
          />
        ))}
      </Inline>
    </Sheet>
  );
}
