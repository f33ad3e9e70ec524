import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { t } from '../../includes/locales/Translate';
import { describeMoment, describeBothSpans } from '../../includes/locales/Wording';
import { currentLeg, upcomingDuties } from '../../includes/roster/Chains';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import { hasRealRoster } from '../../includes/state/Selectors';
import AlarmCheckLink from '../alarm/AlarmCheckLink';
import FailedRingsNotice from '../alarm/FailedRingsNotice';
import PermissionNotice from '../alarm/PermissionNotice';
import NoDuties from '../roster/NoDuties';
import StorageNotices from '../roster/StorageNotices';
import SyncNotice from '../roster/SyncNotice';
import AfterPaint from '../ui/AfterPaint';
import { deferred } from '../ui/Deferred';
import Page from '../ui/Page';
import Panel from '../ui/Panel';
import DutyLinks from './DutyLinks';
import Freshness from './Freshness';
import RosterNotices from './RosterNotices';
import ShowUpBoard from './ShowUpBoard';

const FirstSumCheck = deferred(() => import('../LaterScreens'), 'FirstSumCheck');

const LATER_SHOWN = 3;

const describeLater = duty =>
  t('ring.showUp', { time: describeMoment(duty.showUpUtc, duty.depIata) }) +
  (duty.alarmEnabled ? '' : ` · ${t('alarm.off')}`);

export default function HomeScreen() {
  const { sync } = useActions();
  const [isPulling, setPulling] = useState(false);
  const upcoming = useCrew(state => upcomingDuties(state.plan.duties, state.now));
  const current = useCrew(state => currentLeg(state.plan.duties, state.now));
  const needsSumCheck = useCrew(state => hasRealRoster(state) && !state.settings.hasCheckedSum);
  const flightToCheck = needsSumCheck && upcoming.find(duty => duty.type === 'flight');

  async function pullToRefresh() {
    setPulling(true);
    await sync();
    setPulling(false);
  }

  return (
    <Page refreshControl={<RefreshControl refreshing={isPulling} onRefresh={pullToRefresh} />}>
      <Freshness />
      {upcoming.length > 0 ? <ShowUpBoard duty={upcoming[0]} /> : <NoDuties />}
      <AfterPaint>
        <PermissionNotice />
        <FailedRingsNotice />
        <StorageNotices />
        <RosterNotices />
        <SyncNotice />
        <DutyLinks title={t('home.current')} duties={current ? [current] : []} describe={describeBothSpans} />
        {flightToCheck && <FirstSumCheck flight={flightToCheck} />}
        <DutyLinks
          title={t('home.later')}
          duties={upcoming.slice(1, 1 + LATER_SHOWN)}
          describe={describeLater}
        />
        <Panel>
          <AlarmCheckLink />
        </Panel>
      </AfterPaint>
    </Page>
  );
}
