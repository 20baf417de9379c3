import { NavigationBar } from 'expo-navigation-bar';
import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AccentScope } from '@/components/ui/AccentScope';
import { ToastHost } from '@/components/ui/ToastHost';
import { navigationTheme } from '@/theme/navigationTheme';

export function RootStack(): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <AccentScope>
            <StatusBar style="light" />
            {/* Shows the bar again after Canvas: without a mounted entry it keeps its last state. */}
            <NavigationBar hidden={false} />
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Screen name="(tabs)" />
              <Stack.Screen name="canvas" options={{ animation: 'fade' }} />
              <Stack.Screen
                name="sources"
                options={{ presentation: 'transparentModal', animation: 'none' }}
              />
            </Stack>
            <ToastHost />
          </AccentScope>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
