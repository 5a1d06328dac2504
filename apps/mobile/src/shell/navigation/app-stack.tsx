import { Stack, useIsFocused, type NativeStackNavigationOptions } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { sharedMessages, useMessages } from '../../i18n';
import { Button, ConfirmProvider, useGoBack, useTheme } from '../../ui';
import { ErrorBoundary } from '../error-boundary';
import { useServices } from '../services';

/** The routes whose screen is an `EditorScreen`. */
const EDITOR_ROUTE_PATTERN = /(^|\/)(new|edit|ask|paywall)$/;

const DIALOG_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

/**
 * In a browser the stack sets `display: none` on the screen under an opaque one. A virtualized list
 * there measures every row as 0 px high and renders rows without end. So every screen is presented
 * as transparent, and `ScreenScope` hides a covered one while it keeps its layout.
 */
const WEB_OPTIONS = Platform.select({ web: { presentation: DIALOG_OPTIONS.presentation } });
const COVERED_STYLE: object | undefined = Platform.select({ web: { visibility: 'hidden' } });

/** Whether a screen other than a dialog lies above the route `routeKey`. */
function useIsCovered(routeKey: string): boolean {
  const { isWide } = useTheme();
  return useNavigationState(({ routes }) => {
    const index = routes.findIndex(({ key }) => key === routeKey);
    const routesAbove = index === -1 ? [] : routes.slice(index + 1);
    return routesAbove.some(({ name }) => !isWide || !EDITOR_ROUTE_PATTERN.test(name));
  });
}

function ExitButton() {
  const t = useMessages(sharedMessages);
  const goBack = useGoBack();
  return <Button label={t('back')} variant="secondary" onPress={goBack} />;
}

function ScreenScope({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const { reportError } = useServices();
  const isFocused = useIsFocused();
  const isCovered = useIsCovered(routeKey);
  // The screen behind a dialog stays visible, and must not take the keyboard focus.
  const webProps: object | undefined = Platform.select({ web: { inert: !isFocused } });
  return (
    <View style={[{ flex: 1 }, isCovered && COVERED_STYLE]} {...webProps}>
      <ErrorBoundary onError={reportError} exitButton={<ExitButton />}>
        <ConfirmProvider>{children}</ConfirmProvider>
      </ErrorBoundary>
    </View>
  );
}

interface AppStackProps {
  wrapScreen?: (screen: ReactNode, routeName: string) => ReactNode;
}

/** A stack that presents each route by its name, so that a new route needs no entry here. */
export function AppStack({ wrapScreen = (screen) => screen }: AppStackProps) {
  const { isWide, isMotionReduced } = useTheme();
  const editorOptions: NativeStackNavigationOptions = isWide
    ? DIALOG_OPTIONS
    : { animation: 'fade_from_bottom' };
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        ...WEB_OPTIONS,
        ...(EDITOR_ROUTE_PATTERN.test(route.name) && editorOptions),
        ...(isMotionReduced && { animation: 'none' }),
      })}
      screenLayout={({ route, children }) => (
        <ScreenScope routeKey={route.key}>{wrapScreen(children, route.name)}</ScreenScope>
      )}
    />
  );
}
