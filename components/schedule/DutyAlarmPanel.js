import { useState } from 'react';
import { Text } from 'react-native-paper';
import { t } from '../../includes/locales/Translate';
import { describeSilence, dutyName } from '../../includes/locales/Wording';
import { followersOf } from '../../includes/roster/Chains';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import DutyAlarmTag from '../alarm/DutyAlarmTag';
import PermissionNotice from '../alarm/PermissionNotice';
import ShowUpSum from '../roster/ShowUpSum';
import Cluster from '../ui/Cluster';
import Hint from '../ui/Hint';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import Question from '../ui/Question';
import SwitchRow from '../ui/SwitchRow';
import TapButton from '../ui/TapButton';

function EveryTitleOffer({ duty, onClose }) {
  const { silenceTitle } = useActions();

  function accept() {
    silenceTitle(duty);
    onClose();
  }

  return (
    <Question title={dutyName(duty)} text={t('detail.everyTitle')} onCancel={onClose}>
      <TapButton mode="contained" onPress={onClose}>
        {t('detail.onlyThis')}
      </TapButton>
      <TapButton onPress={accept}>{t('detail.allOfThem')}</TapButton>
    </Question>
  );
}

export default function DutyAlarmPanel({ duty }) {
  const { setAlarm } = useActions();
  const [isOffering, setOffering] = useState(false);
  const isDenied = useCrew(state => state.arming.permission === 'denied');
  const followers = useCrew(state => followersOf(duty, state.plan.duties));
  const isSilent = duty.showUpUtc === null;

  function toggle(isOn) {
    setAlarm(duty, isOn);
    setOffering(!isOn && duty.type !== 'flight' && duty.silence === null);
  }

  return (
    <Panel>
      <SwitchRow label={t('detail.alarm')} value={duty.alarmEnabled} onChange={toggle} disabled={isDenied} />
      <Cluster>
        <DutyAlarmTag duty={duty} isLarge />
      </Cluster>
      <PermissionNotice />
      {duty.silence && <Text variant="bodyLarge">{describeSilence(duty)}</Text>}
      {isSilent ? <Hint>{t('detail.canArm')}</Hint> : <ShowUpSum duty={duty} />}
      {!isSilent && !duty.alarmEnabled && followers.length > 0 && (
        <Notice title={t('detail.chainOff')} lines={followers.map(dutyName)} />
      )}
      {isOffering && <EveryTitleOffer duty={duty} onClose={() => setOffering(false)} />}
    </Panel>
  );
}
