import { Component } from 'react';

import RecoveryScreen from './RecoveryScreen.js';

// React offers error boundaries only as classes.
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <RecoveryScreen
        errorKind="unexpected"
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
