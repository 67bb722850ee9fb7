import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAskFirst } from '../../context';
import { useStrings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';

/** Asks before the screen is left with unsaved changes. Gives the way to leave without asking. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const t = useStrings('alerts');
  const askFirst = useAskFirst();
  const navigation = useAppNavigation();
  const [finished, setFinished] = useState(false);

  usePreventRemove(unsaved && !finished, ({ data }) => {
    void askFirst({
      title: t('discard'),
      message: t('discardHint'),
      confirmLabel: t('discardYes'),
      cancelLabel: t('keepEditing'),
      destructive: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  return () => setFinished(true);
}
