import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../includes/locales/Translate';
import Glyph from '../ui/Glyph';
import { RADIUS } from '../ui/Tokens';
import { guardedScreen, HEADER_OPTIONS, TABS } from './Screens';

const Tabs = createBottomTabNavigator();

// Korean labels clip at the default height.
const BAR_HEIGHT = 62;

export default function TabNavigator() {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  const optionsFor = ({ route }) => ({
    ...HEADER_OPTIONS,
    title: t(`screen.${route.name}`),
    tabBarInactiveTintColor: colors.onSurfaceVariant,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: BAR_HEIGHT + bottom, backgroundColor: colors.surface },
    tabBarIcon: ({ color, focused }) => (
      <View style={[styles.icon, focused && { backgroundColor: colors.secondaryContainer }]}>
        <Glyph name={TABS[route.name].icon} color={color} size={22} />
      </View>
    )
  });

  return (
    <Tabs.Navigator screenOptions={optionsFor} screenLayout={guardedScreen}>
      {Object.entries(TABS).map(([name, { component }]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 12, lineHeight: 18, marginTop: 2 },
  icon: { width: 52, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round }
});
