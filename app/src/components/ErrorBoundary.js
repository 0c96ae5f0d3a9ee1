import { Component } from 'react';

import FailureNotice from './FailureNotice';

/** Passes a rendering error to `onError` and offers to mount `children` again. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureNotice
        title="Something went wrong"
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
