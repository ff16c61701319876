import { QueryClientProvider } from '@tanstack/react-query';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { followReconnections, queryClient } from '@/api';
import { currentUser, resumeSession, SignedIn } from '@/auth';
import { Translations } from '@/i18n';
import { followDeviceState, useObserved } from '@/lib';
import { useAppFonts, usePalette } from '@/theme';
import { DialogHost, SheetHost, TapShield, ToastHost } from '@/ui';
import { BackgroundWork } from './BackgroundWork';
import { followLinks } from './linkAfterSignIn';
import { NO_HEADER } from './stacks';

void preventAutoHideAsync();
followDeviceState();
followReconnections();
followLinks(resumeSession());

export function RootLayout(): ReactNode {
  const user = useObserved(currentUser);
  const isReady = useAppFonts() && user !== undefined;
  const { page } = usePalette();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } };
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return <View className="flex-1 bg-page" />;
  const isMember = user !== null && user.status !== 'suspended';

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: page }}>
      <QueryClientProvider client={queryClient}>
        <KeyboardProvider>
          <Translations>
            <ThemeProvider value={theme}>
              <View className="w-full max-w-[640px] flex-1 self-center">
                <SheetHost>
                  <Stack screenOptions={NO_HEADER}>
                    <Stack.Screen name="index" />
                    <Stack.Protected guard={user === null}>
                      <Stack.Screen name="(signed-out)" />
                    </Stack.Protected>
                    <Stack.Protected guard={user !== null}>
                      <Stack.Screen name="(account)" />
                    </Stack.Protected>
                    <Stack.Protected guard={isMember}>
                      <Stack.Screen name="(member)" />
                    </Stack.Protected>
                    <Stack.Protected guard={isMember && user.role === 'admin'}>
                      <Stack.Screen name="(staff)" />
                    </Stack.Protected>
                  </Stack>
                </SheetHost>
                <ToastHost />
              </View>
              <DialogHost />
              <SignedIn>
                <BackgroundWork />
              </SignedIn>
              <StatusBar style="auto" />
            </ThemeProvider>
          </Translations>
        </KeyboardProvider>
      </QueryClientProvider>
      <TapShield />
    </GestureHandlerRootView>
  );
}
