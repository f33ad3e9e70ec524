import { useEffect } from 'react';
import { testAlarm } from '../../includes/alarms/Queue';
import { alarmStatus } from '../../includes/alarms/Status';
import { t } from '../../includes/locales/Translate';
import { describeLastSync, describeMoment } from '../../includes/locales/Wording';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import {
  canRing,
  hasRealRoster,
  isRosterMissing,
  isRosterStale,
  phoneZone,
  setRingTimes
} from '../../includes/state/Selectors';
import { formatSeconds } from '../../includes/time/Formats';
import SyncNotice from '../roster/SyncNotice';
import Cluster from '../ui/Cluster';
import Hint from '../ui/Hint';
import Notice from '../ui/Notice';
import Page from '../ui/Page';
import Panel from '../ui/Panel';
import TapButton from '../ui/TapButton';
import AlarmTag from './AlarmTag';
import FailedRingsNotice from './FailedRingsNotice';
import PermissionNotice from './PermissionNotice';

function DeliveryCheck() {
  const isAllowed = useCrew(canRing);
  const isSoundOff = useCrew(state => state.arming.isSoundOff);
  const isPhone = useCrew(state => state.isPhone);

  if (isAllowed && !isSoundOff)
    return <Notice tone="good" title={t('check.allowed')} lines={[t('check.allowedWhy')]} />;
  return isAllowed && !isPhone ? (
    <Notice title={t('permission.sound')} lines={[t('check.browserSound')]} />
  ) : (
    <PermissionNotice />
  );
}

function ReachCheck() {
  const times = useCrew(setRingTimes);
  if (times.length === 0) return <Notice title={t('check.none')} lines={[t('check.noneWhy')]} />;
  return (
    <Notice
      tone="good"
      title={t('check.set', { count: times.length })}
      lines={[t('check.setWhy', { time: describeMoment(Math.max(...times)) })]}
    />
  );
}

function RosterCheck({ onLink }) {
  const isLinked = useCrew(hasRealRoster);
  const isMissing = useCrew(isRosterMissing);
  const isInTrouble = useCrew(state => isRosterStale(state) || state.syncFault !== null);
  const lastSync = useCrew(describeLastSync);

  if (isMissing) return <Notice title={t('roster.missing')} lines={[t('roster.missingWhy')]} />;
  if (!isLinked) return <Notice title={t('roster.none')} action={t('roster.add')} onAction={onLink} />;
  return isInTrouble ? <SyncNotice /> : <Notice tone="good" title={t('check.fresh')} lines={[lastSync]} />;
}

function TestAlarm() {
  const { startTestAlarm } = useActions();
  const isAllowed = useCrew(canRing);
  const zone = useCrew(phoneZone);
  const status = useCrew(
    ({ alarms, arming, now }) => alarms.test && alarmStatus(testAlarm(alarms.test), arming, now)
  );
  const isAhead = useCrew(state => status?.at > state.now);

  return (
    <Panel title={t('ring.testTitle')}>
      <Hint>{t('check.testWhy')}</Hint>
      {isAhead && (
        <Cluster>
          <AlarmTag name={status.name} time={formatSeconds(status.at, zone)} isLarge />
        </Cluster>
      )}
      <TapButton mode="contained" icon="bell-ring-outline" disabled={!isAllowed} onPress={startTestAlarm}>
        {t('check.test')}
      </TapButton>
    </Panel>
  );
}

export default function AlarmCheckScreen({ navigation }) {
  const { retryAndArm } = useActions();
  const isPhone = useCrew(state => state.isPhone);

  // A check must show the device as it is now, not as the last arming found it.
  useEffect(() => {
    retryAndArm();
  }, [retryAndArm]);

  return (
    <Page>
      <DeliveryCheck />
      <FailedRingsNotice />
      <ReachCheck />
      <RosterCheck onLink={() => navigation.navigate('RosterLink')} />
      <Notice
        tone="neutral"
        icon="volume-off"
        title={t('check.silent')}
        lines={[t('check.silentWhy'), !isPhone && t('check.browser')]}
      />
      <TestAlarm />
    </Page>
  );
}
