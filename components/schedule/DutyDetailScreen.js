import { useLayoutEffect } from 'react';
import { t } from '../../includes/locales/Translate';
import { describeDays, describeSilence, dutyName } from '../../includes/locales/Wording';
import { findByRef } from '../../includes/roster/DutyRefs';
import { useCrew } from '../../includes/state/EngineContext';
import DutyBadge, { badgeOf } from '../roster/DutyBadge';
import DutyTimes from '../roster/DutyTimes';
import DutyWarnings from '../roster/DutyWarnings';
import StorageNotices from '../roster/StorageNotices';
import Cluster from '../ui/Cluster';
import Heading from '../ui/Heading';
import Hint from '../ui/Hint';
import NothingHere from '../ui/NothingHere';
import Notice from '../ui/Notice';
import Page from '../ui/Page';
import Panel from '../ui/Panel';
import TapButton from '../ui/TapButton';
import { CENTRED } from '../ui/Tokens';
import DutyAlarmPanel from './DutyAlarmPanel';
import HandSetShowUp from './HandSetShowUp';

export default function DutyDetailScreen({ navigation, route }) {
  const { dutyRef } = route.params;
  const duty = useCrew(state => findByRef(dutyRef, state.plan.duties));
  const isFlight = duty?.type === 'flight';

  useLayoutEffect(() => {
    navigation.setOptions({ title: t(isFlight ? 'screen.FlightDetail' : 'screen.DutyDetail') });
  }, [navigation, isFlight]);

  if (!duty) {
    return (
      <Page>
        <NothingHere icon="calendar-remove-outline" title={t('detail.gone')} text={t('detail.goneWhy')} />
      </Page>
    );
  }

  const canRing = duty.type !== 'off' && !duty.isAllDay;
  return (
    <Page>
      <Panel>
        <Cluster justify="center">
          <DutyBadge badge={badgeOf(duty)} />
        </Cluster>
        <Heading variant="headlineSmall" style={CENTRED}>
          {dutyName(duty)}
        </Heading>
        {isFlight && <Hint style={CENTRED}>{`${t('detail.inRoster')}: ${duty.rawSummary}`}</Hint>}
        {duty.isAllDay && <Hint style={CENTRED}>{describeDays(duty)}</Hint>}
        {!canRing && <Hint style={CENTRED}>{describeSilence(duty)}</Hint>}
        <DutyWarnings duty={duty} justify="center" />
      </Panel>
      <StorageNotices />
      {canRing && <DutyAlarmPanel duty={duty} />}
      {duty.assumedZone && (
        <Notice
          title={t('detail.assumedZone', { zone: duty.assumedZone })}
          lines={[t('detail.assumedZoneWhy')]}
        />
      )}
      {!duty.isAllDay && <DutyTimes duty={duty} />}
      {isFlight && (
        <TapButton
          icon="map-marker-path"
          onPress={() => navigation.popTo('Tabs', { screen: 'Map', params: { dutyRef } })}
        >
          {t('detail.map')}
        </TapButton>
      )}
      {duty.showUpUtc !== null && <HandSetShowUp duty={duty} />}
    </Page>
  );
}
