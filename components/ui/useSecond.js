import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { SECOND } from '../../includes/time/Units';

/** The time, renewed on each whole second while the screen is in view. */
export function useSecond() {
  const [now, setNow] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      let timer;
      function tick() {
        setNow(Date.now());
        timer = setTimeout(tick, SECOND - (Date.now() % SECOND));
      }
      tick();
      return () => clearTimeout(timer);
    }, [])
  );
  return now;
}
