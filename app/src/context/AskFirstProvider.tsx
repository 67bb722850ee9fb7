import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Button, ErrorText, Sheet } from '../components/common';
import { Stack, Text } from '../components/design';
import { useStrings } from '../i18n';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Runs on yes, with the question locked. If it throws, the question stays and says so. */
  action?: () => Promise<unknown>;
  /** Words what `action` threw. */
  describeError?: (error: unknown) => string;
}
type OpenQuestion = Question & { answer: (yes: boolean) => void };

const Ask = createContext<(question: Question) => Promise<boolean>>(() => Promise.resolve(false));

/** `if (await askFirst({ ... }))`: true only after a yes whose action succeeded. */
export const useAskFirst = () => use(Ask);

function QuestionSheet({ question }: { question: OpenQuestion }) {
  const t = useStrings('common');
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const decline = () => {
    if (!busy) question.answer(false);
  };
  const accept = async () => {
    setBusy(true);
    setFailure(undefined);
    try {
      await question.action?.();
      question.answer(true);
    } catch (error) {
      setFailure(question.describeError?.(error) ?? t('actionFailed'));
    } finally {
      setBusy(false);
    }
  };
  return (
    <Sheet visible title={question.title} onClose={decline}>
      {!!question.message && <Text tone="quiet">{question.message}</Text>}
      {!!failure && <ErrorText>{failure}</ErrorText>}
      <Stack gap="sm">
        <Button
          label={question.confirmLabel}
          variant={question.destructive ? 'caution' : 'primary'}
          busy={busy}
          onPress={() => void accept()}
        />
        <Button
          label={question.cancelLabel ?? t('cancel')}
          variant="plain"
          disabled={busy}
          onPress={decline}
        />
      </Stack>
    </Sheet>
  );
}

export function AskFirstProvider({ children }: { children: ReactNode }) {
  const [waiting, setWaiting] = useState<OpenQuestion[]>([]);
  const ask = useCallback(
    (question: Question) =>
      new Promise<boolean>((resolve) => {
        const open: OpenQuestion = {
          ...question,
          answer(yes) {
            setWaiting((questions) => questions.filter((other) => other !== open));
            resolve(yes);
          },
        };
        setWaiting((questions) => [...questions, open]);
      }),
    [],
  );
  const [current] = waiting;
  return (
    <Ask value={ask}>
      {children}
      {current && <QuestionSheet key={current.title} question={current} />}
    </Ask>
  );
}
