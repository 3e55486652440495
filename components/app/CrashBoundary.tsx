import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { EmptyView, Screen } from '../common';

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Replaces a tree that threw while rendering with a way to start it again. */
export class CrashBoundary extends Component<PropsWithChildren, CrashBoundaryState> {
  state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;

    return (
      <Screen>
        <EmptyView
          illustration="noResults"
          title="Something went wrong"
          message="Chaabi ran into a problem. Your bookings and payments are not affected."
          action={{ label: 'Start again', onPress: () => this.setState({ hasCrashed: false }) }}
        />
      </Screen>
    );
  }
}
