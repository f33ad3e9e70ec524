// Everything that the stores need from the phone. Tests pass a fake of the same shape.
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { download } from './Download';
import { createNotifier } from './Notifier';
import { secrets } from './Secrets';
import { surroundings } from './Surroundings';

export const device = {
  notifier: createNotifier(),
  storage: AsyncStorage,
  secrets,
  surroundings,
  download,
  newsUrl: Constants.expoConfig.extra.newsUrl
};
