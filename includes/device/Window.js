import * as SystemUI from 'expo-system-ui';

export function dressWindow({ background }) {
  SystemUI.setBackgroundColorAsync(background);
}
