import { StyleSheet, View } from 'react-native';
import { SPACE } from './Tokens';

/** A row that wraps, so that large text pushes things down instead of off the screen. */
export default function Cluster({ justify = 'flex-start', style, ...props }) {
  return <View {...props} style={[styles.cluster, { justifyContent: justify }, style]} />;
}

const styles = StyleSheet.create({
  cluster: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.small }
});
