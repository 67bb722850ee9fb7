import { NEWS_KINDS, type NewsKind } from '@stock-voice-alert/core/model';
import { useState } from 'react';
import { Segments } from '../../components/common';
import { NewsList } from '../../components/news/NewsList';
import { useStrings } from '../../i18n';
import { TabScreen } from '../../navigation/TabScreen';

export function NewsScreen() {
  const common = useStrings('common');
  const t = useStrings('news');
  const [kind, setKind] = useState<NewsKind>('LIVE');
  const tabs = NEWS_KINDS.map((value) => ({ value, label: t(value) }));
  return (
    <TabScreen
      title={common('tabNews')}
      scroll={false}
      header={<Segments label={t('kinds')} options={tabs} value={kind} onChange={setKind} />}
    >
      <NewsList key={kind} kind={kind} />
    </TabScreen>
  );
}
