import {Component, type ReactNode} from 'react';
import {strings} from '../../shared/locale';
import {FatalErrorScreen} from './FatalErrorScreen';

/** Replaces a tree that throws while rendering with an error screen. React logs the error. */
export class RenderErrorBoundary extends Component<{children: ReactNode}, {hasError: boolean}> {
  override state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FatalErrorScreen {...strings.app.crashed} onRetry={() => this.setState({hasError: false})} />
    );
  }
}
