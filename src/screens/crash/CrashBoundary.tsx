import {Component, type ReactNode} from 'react';
import {CrashScreen} from './CrashScreen';

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Replaces its children after a rendering error, which would otherwise close the app. */
export class CrashBoundary extends Component<
  {children: ReactNode},
  CrashBoundaryState
> {
  state = {hasCrashed: false};

  static getDerivedStateFromError(): CrashBoundaryState {
    return {hasCrashed: true};
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({hasCrashed: false})} />
    ) : (
      this.props.children
    );
  }
}
