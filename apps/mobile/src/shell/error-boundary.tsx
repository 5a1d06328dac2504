import { StorageFullError } from '@storytelling/client';
import { Component, type ComponentProps, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { sharedMessages, useDescribeError, useMessages } from '../i18n';
import { Button, EmptyState, spacing, useTheme } from '../ui';
import { messages } from './messages';

/** A full-screen message that needs neither the client nor the router. */
export function StandaloneMessage(props: ComponentProps<typeof EmptyState>) {
  const { colors } = useTheme();
  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={{ flexGrow: 1, padding: spacing.lg }}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}

interface CrashScreenProps {
  error: unknown;
  onRetry: () => void;
  exitButton?: ReactNode;
}

export function CrashScreen({ error, onRetry, exitButton }: CrashScreenProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const describeError = useDescribeError();
  return (
    <StandaloneMessage
      illustration="cloud"
      title={t('crashTitle')}
      message={error instanceof StorageFullError ? describeError(error) : t('crashMessage')}
    >
      <Button label={tShared('retry')} onPress={onRetry} />
      {exitButton}
    </StandaloneMessage>
  );
}

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  exitButton?: ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { error: unknown }> {
  override state: { error: unknown } = { error: null };

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    const { error } = this.state;
    if (error === null) return this.props.children;
    return (
      <CrashScreen
        error={error}
        exitButton={this.props.exitButton}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
