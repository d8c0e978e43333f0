import AsyncStorage from '@react-native-async-storage/async-storage';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/toast';
import { AppearanceProvider } from '@/features/appearance/appearance';
import { SessionProvider } from '@/features/session/providers';
import { SessionGate } from '@/navigation/session-gate';
import { removePdfCopies } from '@/services/pdf-copies';

export function App(): ReactNode {
  useEffect(removePdfCopies, []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppearanceProvider storage={AsyncStorage}>
        <SessionProvider>
          {/* The header band is dark in both themes. */}
          <StatusBar style="light" />
          <SessionGate />
          <ToastHost />
        </SessionProvider>
      </AppearanceProvider>
    </SafeAreaProvider>
  );
}
