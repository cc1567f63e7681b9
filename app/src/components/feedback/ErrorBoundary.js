// Catches a crash while drawing, reports it through onError and offers to start over.
import { Component } from 'react';
import { FAILURES } from '../../utils/failures';
import ErrorState from './ErrorState';

export default class ErrorBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    this.props.onError?.(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <ErrorState
        title="This screen could not be shown"
        error={FAILURES.unexpected}
        onRetry={() => this.setState({ crashed: false })}
      />
    );
  }
}
