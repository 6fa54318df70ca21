import { Component } from "react";
import { EmptyState } from "./EmptyState";
import { ScreenFrame } from "./ScreenFrame";

/** Replaces a tree that threw while rendering. The services, and so a recording, are unaffected. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenFrame>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="This screen stopped working"
          message="Your data is safe, and a trip in progress keeps recording. Reload when you’re parked."
          actionLabel="Reload"
          onAction={() => this.setState({ hasError: false })}
        />
      </ScreenFrame>
    );
  }
}
