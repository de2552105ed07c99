import { Component } from 'react';
import { reportCrash } from '../../services/device/crashReports';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

/** Signing out clears the stored copy of the user's data, in case that is what cannot be drawn. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  tryAgain = () => this.setState({ hasCrashed: false });

  signOut = () => {
    this.props.onSignOut();
    this.tryAgain();
  };

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <>
        <EmptyState
          icon="alert-circle-outline"
          message="Something went wrong on this screen."
          action="Try again"
          onPress={this.tryAgain}
        />
        {this.props.onSignOut && <Button kind="text" label="Sign out" onPress={this.signOut} />}
      </>
    );
  }
}
