import { useEffect } from 'react';
import { useStore } from 'zustand';
import RingingDialog from './components/alarm/RingingDialog';
import RootNavigator from './components/shell/RootNavigator';
import ThemedRoot from './components/shell/ThemedRoot';
import ErrorBoundary from './components/ui/ErrorBoundary';
import { EngineContext } from './includes/state/EngineContext';

export default function App({ engine }) {
  const isLoaded = useStore(engine.store, state => state.isLoaded);

  // In an effect, so that the cached countdown is drawn before anything touches the network.
  useEffect(() => (isLoaded ? engine.launch() : undefined), [engine, isLoaded]);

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
