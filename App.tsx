import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';
import { CrashBoundary } from './src/components/crash';
import { ServicesContext } from './src/hooks/services';
import { useStartup } from './src/hooks/startup';
import { RootNavigator } from './src/navigation';
import type { Services } from './src/services';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const store = useStartup(services);
  if (!store) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <CrashBoundary>
          <ServicesContext value={services}>
            <ReduxProvider store={store}>
              <QueryClientProvider client={services.queries.client}>
                <RootNavigator />
              </QueryClientProvider>
            </ReduxProvider>
          </ServicesContext>
        </CrashBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
