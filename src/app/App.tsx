import {QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {createQueryClient} from './bootstrap/queryClient';
import type {AppRuntime} from './runtime';
import {StartupGate} from './bootstrap/StartupGate';

export function App({runtime}: {runtime: AppRuntime}) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <StartupGate runtime={runtime} />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
