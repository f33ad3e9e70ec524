import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Text, useTheme } from 'react-native-paper';
import { t } from '../../includes/locales/Translate';
import { describeLastSync } from '../../includes/locales/Wording';
import { isEncrypted, maskAddress } from '../../includes/roster/Address';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import { hasRealRoster, isSample } from '../../includes/state/Selectors';
import SyncNotice from '../roster/SyncNotice';
import Cluster from '../ui/Cluster';
import Hint from '../ui/Hint';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import Question from '../ui/Question';
import TapButton from '../ui/TapButton';

function RemoveRoster() {
  const { colors } = useTheme();
  const { removeRoster } = useActions();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <TapButton mode="text" textColor={colors.error} onPress={() => setAsking(true)}>
        {t('roster.remove')}
      </TapButton>
      {isAsking && (
        <Question
          title={t('roster.removeQuestion')}
          text={t('roster.removeWhy')}
          onCancel={() => setAsking(false)}
        >
          <TapButton mode="contained" buttonColor={colors.error} onPress={removeRoster}>
            {t('action.remove')}
          </TapButton>
          <TapButton onPress={() => setAsking(false)}>{t('action.cancel')}</TapButton>
        </Question>
      )}
    </>
  );
}

function LinkedRoster({ address }) {
  const { sync } = useActions();
  const isSyncing = useCrew(state => state.isSyncing);
  const lastSync = useCrew(describeLastSync);
  return (
    <>
      <Text variant="bodyLarge">{maskAddress(address)}</Text>
      {!isEncrypted(address) && (
        <Notice icon="lock-open-outline" title={t('roster.plainHttp')} lines={[t('roster.plainHttpWhy')]} />
      )}
      {lastSync && <Hint>{lastSync}</Hint>}
      <TapButton icon="sync" disabled={isSyncing} onPress={sync}>
        {t(isSyncing ? 'sync.running' : 'sync.now')}
      </TapButton>
    </>
  );
}

export default function RosterPanel() {
  const navigation = useNavigation();
  const { removeRoster } = useActions();
  const link = useCrew(state => state.link);
  const hasRoster = useCrew(hasRealRoster);
  const showsSample = useCrew(isSample);

  return (
    <Panel title={t('settings.roster')}>
      {link ? (
        <LinkedRoster address={link.address} />
      ) : (
        <Hint>{t(showsSample ? 'roster.sample' : 'roster.none')}</Hint>
      )}
      <SyncNotice />
      <Cluster justify="space-between">
        <TapButton mode={link ? 'text' : 'contained'} onPress={() => navigation.navigate('RosterLink')}>
          {t(link ? 'roster.change' : 'roster.add')}
        </TapButton>
        {(link || hasRoster) && <RemoveRoster />}
        {showsSample && (
          <TapButton mode="text" onPress={removeRoster}>
            {t('roster.removeSample')}
          </TapButton>
        )}
      </Cluster>
    </Panel>
  );
}
