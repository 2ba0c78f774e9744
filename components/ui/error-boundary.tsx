import { Component, type ReactNode } from 'react';

type Props = { fallback: (reset: () => void) => ReactNode; children: ReactNode };

/** Shows something else if its children throw, until it is reset. */
export class ErrorBoundary extends Component<Props, { thrown: boolean }> {
  state = { thrown: false };

  static getDerivedStateFromError(): { thrown: boolean } {
    return { thrown: true };
  }

  render(): ReactNode {
    return this.state.thrown
      ? this.props.fallback(() => this.setState({ thrown: false }))
      : this.props.children;
  }
}
