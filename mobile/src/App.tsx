import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from './hooks/useServices';
import { useAppSelector } from './hooks/useStore';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppRuntime } from './store/runtime';
import { ThemeContext } from './styles/useTheme';

// Without initial metrics, SafeAreaProvider renders nothing until the first native measurement.
const INITIAL_METRICS = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function ThemedApp(): ReactNode {
  const preference = useAppSelector((state) => state.preferences.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preference === 'system' ? systemTheme : preference;
  return (
    <ThemeContext value={themeName}>
      <StatusBar barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'} />
      <RootNavigator />
    </ThemeContext>
  );
}

export function App({ runtime }: { runtime: AppRuntime }): ReactNode {
  return (
    <Provider store={runtime.store}>
      <ServicesContext value={runtime.services}>
        <SafeAreaProvider initialMetrics={INITIAL_METRICS}>
          <ThemedApp />
        </SafeAreaProvider>
      </ServicesContext>
    </Provider>
  );
}
