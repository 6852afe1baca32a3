import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { StateView, useTheme } from '@/ui';

import { useSplashScreenEnd } from './splash-screen';

/** Needs no provider, so that it can replace the whole app. */
export function RecoveryScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { colors } = useTheme();
  useSplashScreenEnd();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <StateView
        icon={LifeBuoy}
        color="danger"
        title="Something went wrong"
        message="Your sites, files and drafts are safe. Try again, or reopen the app."
        serverReply={error instanceof Error ? error.message : undefined}
        actions={[{ label: 'Try again', onPress: onRetry }]}
      />
    </View>
  );
}

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Runs before the children render again, to leave the state that failed. */
  onRetry?: () => void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { failure?: { error: unknown } }> {
  override state: { failure?: { error: unknown } } = {};

  static getDerivedStateFromError(error: unknown) {
    return { failure: { error } };
  }

  private readonly retryRendering = () => {
    this.props.onRetry?.();
    this.setState({ failure: undefined });
  };

  override render() {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return <RecoveryScreen error={failure.error} onRetry={this.retryRendering} />;
  }
}
