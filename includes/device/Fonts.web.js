import { FontDisplay, loadAsync } from 'expo-font';
import bold from '../../assets/fonts/Pretendard-Bold.subset.woff2';
import regular from '../../assets/fonts/Pretendard-Regular.subset.woff2';

/** Nothing waits for this: text shows in the system's font until ours arrives, or if it never does. */
export function loadFonts() {
  loadAsync({
    'Pretendard-Regular': { uri: regular, display: FontDisplay.SWAP },
    'Pretendard-Bold': { uri: bold, display: FontDisplay.SWAP }
  }).catch(() => {});
}

export const FONTS = { regular: 'Pretendard-Regular, sans-serif', bold: 'Pretendard-Bold, sans-serif' };
