import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { t } from '../../includes/locales/Translate';
import { describeLastSync } from '../../includes/locales/Wording';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import { isRosterStale, isSample } from '../../includes/state/Selectors';
import Cluster from '../ui/Cluster';
import Tag from '../ui/Tag';
import TapButton from '../ui/TapButton';
import { RADIUS, SPACE } from '../ui/Tokens';
import Touchable from '../ui/Touchable';

/** Where the board's data is from and how old it is. A tap syncs, since a browser cannot pull to refresh. */
export default function Freshness() {
  const { colors } = useTheme();
  const { sync, removeRoster } = useActions();
  const showsSample = useCrew(isSample);
  const isLinked = useCrew(state => state.link !== null);
  const isSyncing = useCrew(state => state.isSyncing);
  const isDoubtful = useCrew(state => state.syncFault !== null || isRosterStale(state));
  const words = useCrew(describeLastSync) ?? t('sync.never');

  if (showsSample) {
    return (
      <Cluster justify="space-between">
        <Tag tone="caution" icon="flask-outline">
          {t('roster.sample')}
        </Tag>
        <TapButton mode="text" onPress={removeRoster}>
          {t('roster.removeSample')}
        </TapButton>
      </Cluster>
    );
  }
  if (!isLinked) return null;

  return (
    <Touchable aria-label={`${words}, ${t('sync.now')}`} onPress={() => sync()} style={styles.row}>
      <Tag tone={isDoubtful ? 'caution' : 'neutral'} icon={isDoubtful ? 'sync-alert' : 'sync'}>
        {words}
      </Tag>
      {isSyncing && <ActivityIndicator aria-label={t('sync.running')} color={colors.primary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
    marginBottom: -SPACE.small,
    borderRadius: RADIUS.round
  }
});
