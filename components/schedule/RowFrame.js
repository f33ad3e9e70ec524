import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import DutyBadge from '../roster/DutyBadge';
import { useOpenDuty } from '../roster/useOpenDuty';
import Cluster from '../ui/Cluster';
import Panel from '../ui/Panel';
import { SPACE } from '../ui/Tokens';

/** A schedule row. Rows that join make one card: a duty day. */
export default function RowFrame({ duty, title, badge, joinsAbove, joinsBelow, children }) {
  const openDuty = useOpenDuty();
  return (
    <Panel
      onPress={() => openDuty(duty)}
      style={[styles.row, joinsAbove && styles.joinsAbove, joinsBelow && styles.joinsBelow]}
    >
      <Cluster justify="space-between">
        <Text variant="titleMedium" style={styles.title}>
          {title}
        </Text>
        <DutyBadge badge={badge} />
      </Cluster>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.tight, paddingVertical: SPACE.medium, marginBottom: SPACE.small },
  joinsAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0, borderTopWidth: 0 },
  joinsBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, marginBottom: 0 },
  title: { flexShrink: 1 }
});
