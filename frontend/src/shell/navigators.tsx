import { SplashScreen, Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useSession } from '@/stores/session';
import { restoreSession } from '@/stores/start-stores';

import { AppFrame } from './app-frame';
import { CrashScreen } from './crash-screen';
import { Providers } from './providers';
import { Main, Scene, WhileFocused } from './scene';

void SplashScreen.preventAutoHideAsync();

const NO_HEADER = { headerShown: false };
// In a browser this only stops the stack from hiding the screens below, which WhileFocused does better.
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

export function RootNavigator(): ReactElement {
  const status = useSession((state) => state.status);
  useEffect(() => {
    if (status === 'restoring') void restoreSession();
    else void SplashScreen.hideAsync();
  }, [status]);

  // With no navigator until the session is known, a deep link is not turned away by the guards.
  return (
    <Providers>
      {status !== 'restoring' && (
        <Stack
          screenOptions={{ ...NO_HEADER, animation: 'fade' }}
          screenLayout={({ route, children }) =>
            route.name === '(app)' ? (
              children
            ) : (
              <Scene>
                <Main>{children}</Main>
              </Scene>
            )
          }
        >
          <Stack.Protected guard={status === 'signed-in'}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'signed-out'}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </Stack>
      )}
    </Providers>
  );
}

export function SignedInNavigator({ banner }: { banner: ReactNode }): ReactElement {
  // Another browser tab can change the company; no open form may carry over to it.
  const companyId = useSession((state) => state.session?.company.id);
  return (
    <AppFrame key={companyId} banner={banner}>
      <Stack
        unstable_screenErrorBoundary={CrashScreen}
        // From iOS 26 any rightward swipe would go back, and so would a drag that just missed a piece.
        screenOptions={{ ...NO_HEADER, presentation: PRESENTATION, fullScreenGestureEnabled: false }}
        screenLayout={({ children }) => (
          <WhileFocused>
            <Scene>{children}</Scene>
          </WhileFocused>
        )}
      />
    </AppFrame>
  );
}

/** The frame draws the dock, since it also shows on the screens above the tabs. */
export function SectionNavigator(): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      unstable_screenErrorBoundary={CrashScreen}
      tabBar={() => null}
      screenOptions={NO_HEADER}
      screenLayout={({ children }) => <WhileFocused>{children}</WhileFocused>}
    />
  );
}
