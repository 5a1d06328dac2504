import { Stack, useIsFocused, type NativeStackNavigationOptions } from 'expo-router';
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

function ExitButton() {
  const t = useMessages(sharedMessages);
  const goBack = useGoBack();
  return <Button label={t('back')} variant="secondary" onPress={goBack} />;
}

function ScreenScope({ children }: { children: ReactNode }) {
  const { reportError } = useServices();
  const isFocused = useIsFocused();
  // The screen behind a dialog stays visible, and must not take the keyboard focus.
  const webProps: object | undefined = Platform.select({ web: { inert: !isFocused } });
  return (
    <View style={{ flex: 1 }} {...webProps}>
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
        ...(EDITOR_ROUTE_PATTERN.test(route.name) && editorOptions),
        ...(isMotionReduced && { animation: 'none' }),
      })}
      screenLayout={({ route, children }) => (
        <ScreenScope>{wrapScreen(children, route.name)}</ScreenScope>
      )}
    />
  );
}
