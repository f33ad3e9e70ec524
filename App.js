import { useDeferredValue, useEffect } from 'react';
import { useStore } from 'zustand';
import RingingDialog from './components/alarm/RingingDialog';
import RootNavigator from './components/shell/RootNavigator';
import ThemedRoot from './components/shell/ThemedRoot';
import ErrorBoundary from './components/ui/ErrorBoundary';
import { EngineContext } from './includes/state/EngineContext';

export default function App({ engine }) {
  const isLoaded = useStore(engine.store, state => state.isLoaded);

  // Deferred, so that the cached countdown is drawn before alarms are set or the network is touched.
  const isDrawn = useDeferredValue(isLoaded, false);
  useEffect(() => (isDrawn ? engine.launch() : undefined), [engine, isDrawn]);

  if (!isLoaded) return null;
  return (
    <EngineContext value={engine}>
      <ThemedRoot>
        <ErrorBoundary>
          <RootNavigator />
          <RingingDialog />
        </ErrorBoundary>
      </ThemedRoot>
    </EngineContext>
  );
}
