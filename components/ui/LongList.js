import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GestureRoot, ScrollView } from './Gestures';
import { COLUMN, SPACE } from './Tokens';

// A screenful at once: each batch costs a render and a layout.
const FIRST_DRAW = { initialDrawBatchSize: 10 };

/** The frame of a screen that is one list, with a banner that stays above it. */
export default function LongList({ banner, ...listProps }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <GestureRoot style={styles.frame}>
      {banner}
      <View style={styles.list}>
        <FlashList
          overrideProps={FIRST_DRAW}
          renderScrollComponent={ScrollView}
          // Without it a browser reports only the start and end of a scroll, and rows stay blank between.
          scrollEventThrottle={16}
          contentContainerStyle={{ paddingBottom: SPACE.wide + bottom }}
          {...listProps}
        />
      </View>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  frame: { ...COLUMN, flex: 1, gap: SPACE.small },
  list: { flex: 1 }
});
