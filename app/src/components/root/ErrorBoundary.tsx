import { Component, type PropsWithChildren } from 'react';
import { CrashScreen } from './CrashScreen';

export class ErrorBoundary extends Component<PropsWithChildren> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
