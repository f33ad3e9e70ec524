import { useEffect, useState } from 'react';

/**
 * A component whose code is imported when it is first drawn, or at `preload()`. React.lazy would hold
 * a fallback for 300 ms even when the code is there, and could not try again after a failure.
 */
export function deferred(importModule) {
  let module = null;

  async function preload() {
    module ??= await importModule();
    return module;
  }

  function Deferred(props) {
    const [{ loaded, error }, setOutcome] = useState({ loaded: module });

    useEffect(() => {
      if (loaded) return;
      preload().then(
        result => setOutcome({ loaded: result }),
        reason => setOutcome({ error: reason })
      );
    }, [loaded]);

    if (error) throw error;
    return loaded && <loaded.default {...props} />;
  }

  return Object.assign(Deferred, { preload });
}
