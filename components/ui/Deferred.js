import { useEffect, useState } from 'react';
import AfterPaint from './AfterPaint';

/**
 * A component whose code is imported when it is first drawn, or at `preload()`. React.lazy would hold
 * a fallback for 300 ms even when the code is there, and could not try again after a failure.
 */
export function deferred(importModule, name = 'default') {
  let Ready = null;

  async function preload() {
    Ready ??= (await importModule())[name];
    return Ready;
  }

  function Deferred(props) {
    const [{ Loaded, error }, setOutcome] = useState({ Loaded: Ready });

    useEffect(() => {
      if (Loaded) return;
      preload().then(
        component => setOutcome({ Loaded: component }),
        reason => setOutcome({ error: reason })
      );
    }, [Loaded]);

    if (error) throw error;
    return (
      Loaded && (
        <AfterPaint>
          <Loaded {...props} />
        </AfterPaint>
      )
    );
  }

  return Object.assign(Deferred, { preload });
}
