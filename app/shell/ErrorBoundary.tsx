import { Component, type ReactNode } from "react";

import { TroubleScreen } from "./TroubleScreen";

interface State {
  caught: { error: unknown } | null;
}

/** Catches what a screen throws. Trying again draws the app afresh, on the same library. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { caught: null };

  static getDerivedStateFromError(error: unknown): State {
    return { caught: { error } };
  }

  render(): ReactNode {
    const { caught } = this.state;
    if (!caught) return this.props.children;
    return (
      <TroubleScreen
        title="Something went wrong"
        error={caught.error}
        onRetry={() => this.setState({ caught: null })}
      />
    );
  }
}
