import {Component, type PropsWithChildren} from 'react';

import ErrorState from '../components/ui/ErrorState';
import Screen from '../components/ui/Screen';
import ScreenHeader from '../components/ui/ScreenHeader';

type State = {error: Error | null};

/** Confines a rendering error, such as one from a malformed link, to its screen. */
class ScreenErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = {error: null};

  static getDerivedStateFromError(error: Error): State {
    return {error};
  }

  render() {
    if (!this.state.error) {
      return this.props.children;
    }
    return (
      <Screen header={<ScreenHeader />}>
        <ErrorState
          error={this.state.error}
          onRetry={() => this.setState({error: null})}
        />
      </Screen>
    );
  }
}

export default ScreenErrorBoundary;
