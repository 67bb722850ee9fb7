import { MAX_LIST_ENTRIES } from '@stock-voice-alert/core/transfer';
import FileUp from 'lucide-react-native/icons/file-up';
import type { useImport } from '../../features/transfer/useImport';
import { useStrings } from '../../i18n';
import { Banner, Button, TextField } from '../common';
import { Row, RowGroup } from '../design';

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  importing: ReturnType<typeof useImport>;
}

export function ImportSource({ text, onChangeText, importing }: Props) {
  const t = useStrings('transfer');
  const { trouble, readText, pickFile } = importing;
  const complaint = trouble && t(trouble.cause, { most: MAX_LIST_ENTRIES });
  return (
    <>
      <TextField
        multiline
        label={t('field')}
        placeholder={t('placeholder')}
        hint={t('fieldHint')}
        error={trouble?.from === 'text' ? complaint : undefined}
        value={text}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        style={{ maxHeight: 200 }}
      />
      <Button label={t('preview')} onPress={() => readText(text)} />
      <RowGroup>
        <Row
          icon={FileUp}
          title={t('chooseFile')}
          hint={t('fileHint')}
          onPress={() => void pickFile()}
        />
      </RowGroup>
      {complaint && trouble.from === 'file' && <Banner live title={complaint} />}
    </>
  );
}
