// A page has no keychain. Its storage is private to its origin.
export { default as secrets } from '@react-native-async-storage/async-storage';
