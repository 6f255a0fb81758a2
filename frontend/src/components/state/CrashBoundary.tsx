import { reloadAppAsync } from 'expo';
import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type PropsWithChildren } from 'react';
import { EmptyView } from './EmptyView';

/** Catches a screen that fails to draw, or on the web to download. */
export class CrashBoundary extends Component<PropsWithChildren, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override componentDidCatch() {
    hideSplash();
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <EmptyView
        icon="alert-circle-outline"
        title="Pore Score could not show this screen"
        message="What you saved is still there. Check your connection and try again."
        action={{ label: 'Retry', onPress: () => void reloadAppAsync() }}
      />
    );
  }
}
