import { Component } from 'react';
import { reportCrash } from '../../services/device/crashReports';
import { EmptyState } from './EmptyState';

export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        message="Something went wrong on this screen."
        action="Try again"
        onPress={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
