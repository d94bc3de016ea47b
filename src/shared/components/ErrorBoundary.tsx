import { Component, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

type State = { hasError: boolean };

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Wattle couldn’t show that screen. Everything you saved is safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
