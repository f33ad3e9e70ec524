import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { localDay } from '../../includes/airports/Airports';
import { t } from '../../includes/locales/Translate';
import { describeClock, dutyName, localAndKorean } from '../../includes/locales/Wording';
import { useCrew } from '../../includes/state/EngineContext';
import { dutyAlarmStatus } from '../../includes/state/Selectors';
import { formatDuration } from '../../includes/time/Formats';
import DutyAlarmTag from '../alarm/DutyAlarmTag';
import DutyWarnings from '../roster/DutyWarnings';
import TwoZones from '../roster/TwoZones';
import { useOpenDuty } from '../roster/useOpenDuty';
import Cluster from '../ui/Cluster';
import Hint from '../ui/Hint';
import Panel from '../ui/Panel';
import { CENTRED, SPACE } from '../ui/Tokens';
import Countdown from '../ui/Countdown';

// A label of its own keeps the seconds from interrupting a screen reader.
function spokenSummary(state, duty) {
  const { name, at } = dutyAlarmStatus(state, duty);
  return [
    dutyName(duty),
    `${t('home.untilShowUp')} ${formatDuration(duty.showUpUtc - state.now)}`,
    t('ring.showUp', { time: localAndKorean(duty.showUpUtc, duty.depIata) }),
    t(`alarm.${name}`, { time: describeClock(at, duty.depIata) })
  ].join(', ');
}

export default function ShowUpBoard({ duty }) {
  const openDuty = useOpenDuty();
  const summary = useCrew(state => spokenSummary(state, duty));
  const { showUpUtc, depIata } = duty;

  return (
    <Panel aria-label={summary} onPress={() => openDuty(duty)} style={styles.board}>
      <Text variant="headlineSmall" numberOfLines={2} style={CENTRED}>
        {dutyName(duty)}
      </Text>
      <View>
        <Hint variant="labelLarge" style={CENTRED}>
          {t('home.untilShowUp')}
        </Hint>
        <Countdown target={showUpUtc} />
      </View>
      <TwoZones instant={showUpUtc} iata={depIata} listedDay={localDay(showUpUtc, depIata)} />
      <Cluster justify="center">
        <DutyAlarmTag duty={duty} isLarge />
      </Cluster>
      <DutyWarnings duty={duty} justify="center" />
    </Panel>
  );
}

const styles = StyleSheet.create({
  board: { paddingVertical: SPACE.wide - SPACE.tight }
});
