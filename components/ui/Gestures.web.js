// A browser handles its own scrolling.
export { View as GestureRoot, ScrollView } from 'react-native';
