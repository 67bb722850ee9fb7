import { dayNumber } from '@stock-voice-alert/core/calendar';
import { keyOf } from '@stock-voice-alert/core/market';
import type { Alert } from '@stock-voice-alert/core/model';
import { ruleWords } from '@stock-voice-alert/core/phrasing';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet } from 'react-native';
import { pauseAlert } from '../../features/alerts/alertsSlice';
import {
  needsHistory,
  useDayHistory,
  useOutlook,
  type DayHistory,
} from '../../features/alerts/useOutlook';
import { useListener } from '../../features/listening/hooks';
import { useLabel, useStrings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { space } from '../../theme';
import { Button, readerActions, Switch } from '../common';
import { Badge, Inline, Row, Text } from '../design';
import { momentText } from '../market/figures';
import { SwipeToDelete } from '../watchlist/SwipeToDelete';
import { useAlertEdits } from './useAlertEdits';
import { useAlertFigures } from './useAlertFigures';

const LOOKS = {
  ACTIVE: { icon: Bell, tone: 'brand' },
  waiting: { icon: Hourglass, tone: 'caution' },
  TRIGGERED: { icon: BellRing, tone: 'text' },
  PAUSED: { icon: Pause, tone: 'quiet' },
} as const;

function JudgedRow({ alert, history }: { alert: Alert; history?: DayHistory }) {
  const t = useStrings('alerts');
  const common = useStrings('common');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const now = useListener().now();
  const edits = useAlertEdits();
  const figures = useAlertFigures(alert);
  const key = keyOf(alert);
  const name = useLabel()(ruleWords(alert, alert));
  const { quote, outlook, obstacle } = useOutlook(key, alert, history);

  const active = alert.state === 'ACTIVE';
  const foreign = edits.foreignNote(alert);
  const alreadyTrue = !!outlook?.alreadyTrue;
  const firedAt = alert.lastTriggeredAt ? Date.parse(alert.lastTriggeredAt) : undefined;
  const spent =
    alreadyTrue && alert.repeat === 'EVERY' && dayNumber(firedAt ?? 0) === dayNumber(now);
  const why = active ? (foreign ?? obstacle ?? (spent ? t('stillTrue') : undefined)) : undefined;
  const state = why ? 'waiting' : alert.state;
  const gap = active && !why && outlook ? figures.gap(alert, outlook) : undefined;

  const remove = () => edits.deleteWithUndo(alert);
  const switchOn = () => void edits.switchOn(alert, alreadyTrue && !foreign);
  const control =
    alert.state === 'TRIGGERED' ? (
      <Button
        small
        variant="secondary"
        label={t('rearm')}
        aria-label={t('rearmOf', { name })}
        onPress={switchOn}
        style={styles.rearm}
      />
    ) : (
      <Switch
        label={t('switchOf', { name })}
        checked={active}
        onChange={(on) => (on ? switchOn() : dispatch(pauseAlert(alert.id)))}
      />
    );

  return (
    <SwipeToDelete id={alert.id} name={name} onDelete={remove}>
      {(swiped) => (
        <>
          <Row
            title={name}
            controls={control}
            onPress={() => swiped || navigation.navigate('AlertEditor', { key, alertId: alert.id })}
            {...readerActions([{ name: 'delete', label: common('delete'), run: remove }])}
          >
            <Inline wrap gap="xs" style={styles.badges}>
              <Badge {...LOOKS[state]} label={t(state)} />
              <Badge label={t(alert.repeat)} />
              {!!gap && outlook?.beyondLimit && <Badge label={t('notToday')} />}
            </Inline>
            {!!gap && (
              <Text variant="hint" tone="quiet" style={styles.figures}>
                {t('nowAt', { value: figures.now(alert.type, quote) })} ·{' '}
                {t('toGo', { gap: gap.replace(/^[+-]/, '') })}
              </Text>
            )}
            {!!why && <Text variant="hint">{why}</Text>}
            {firedAt !== undefined && (
              <Text variant="hint" tone="quiet">
                {t('lastTriggered', { time: momentText(firedAt, now, 'minute') })}
              </Text>
            )}
          </Row>
          {active && !!foreign && (
            <Button
              small
              variant="secondary"
              label={t('moveHere')}
              onPress={() => void edits.moveHere(alert, alreadyTrue)}
              style={styles.move}
            />
          )}
        </>
      )}
    </SwipeToDelete>
  );
}

const RowWithHistory = ({ alert }: { alert: Alert }) => (
  <JudgedRow alert={alert} history={useDayHistory(keyOf(alert))} />
);

/** An alert, its state and why it waits. Only those that need daily bars fetch them. */
export const AlertRow = ({ alert }: { alert: Alert }) =>
  needsHistory(alert.type) ? <RowWithHistory alert={alert} /> : <JudgedRow alert={alert} />;

const styles = StyleSheet.create({
  badges: { marginVertical: 2 },
  figures: { fontVariant: ['tabular-nums'] },
  rearm: { marginRight: space.sm },
  move: { alignSelf: 'flex-start', marginLeft: space.md, marginBottom: 12 },
});
