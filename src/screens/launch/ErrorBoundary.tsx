import { Component, type ReactNode } from "react";
import type { CrashReporter } from "../../device/interfaces";
import { RecoveryScreen } from "./RecoveryScreen";

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a render error, and offers to mount the navigator again. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }

    return (
      <RecoveryScreen
        title="Something went wrong"
        message="That screen stopped working. Your jobs, drafts and unsent messages are safe."
        actionLabel="Back to Home"
        onRecover={() => this.setState({ hasError: false })}
      />
    );
  }
}
