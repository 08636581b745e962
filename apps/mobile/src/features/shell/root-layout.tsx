import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, Slot, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { createQueryClient, resumeSession, sessionAtom, useReconnection } from '@/api';
import { keepAppOffline } from '@/device/install';
import { KeyboardProvider } from '@/device/keyboard';
import { colors, useAppFonts } from '@/ui';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.night, card: colors.night } };
const guestClient = createQueryClient();

resumeSession();
keepAppOffline();

export function RootLayout(): ReactNode {
  const session = useAtomValue(sessionAtom);
  const fontsSettled = useAppFonts();
  useReconnection();
  if (!fontsSettled) return null;
  return (
    <KeyboardProvider>
      <ThemeProvider value={THEME}>
        <QueryClientProvider client={session?.cache.client ?? guestClient}>
          <StatusBar style="light" />
          <Slot />
        </QueryClientProvider>
      </ThemeProvider>
    </KeyboardProvider>
  );
}
