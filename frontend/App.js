import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/layout/ErrorBoundary';
import { AuthProvider } from './src/context/AuthContext';
import { BrowsingProvider } from './src/context/BrowsingContext';
import { DataProvider } from './src/context/DataContext';
import { ListingScopeProvider } from './src/context/ListingScopeContext';
import { MessageQueueProvider } from './src/context/MessageQueueContext';
import { OutboxProvider } from './src/context/OutboxContext';
import { RealtimeProvider } from './src/context/RealtimeContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { ToastProvider } from './src/context/ToastContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { Prefetcher } from './src/offline/prefetch';

export const App = ({ services }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <ServicesProvider services={services}>
        <ErrorBoundary onError={services.crashReporter.recordError}>
          <ToastProvider>
            <DataProvider>
              <AuthProvider>
                <OutboxProvider>
                  <ListingScopeProvider>
                    <Prefetcher />
                    <MessageQueueProvider>
                      <RealtimeProvider>
                        <BrowsingProvider>
                          <RootNavigator />
                        </BrowsingProvider>
                      </RealtimeProvider>
                    </MessageQueueProvider>
                  </ListingScopeProvider>
                </OutboxProvider>
              </AuthProvider>
            </DataProvider>
          </ToastProvider>
        </ErrorBoundary>
      </ServicesProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
