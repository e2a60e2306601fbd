import {Component, type ReactNode} from 'react';
import {Failure} from './Notice';

interface Props {
  /** Surrounds the failure's card, where that needs a screen of its own. */
  frame?(card: ReactNode): ReactNode;
  children: ReactNode;
}

/** Keeps a part that fails to draw from taking anything else down. */
export class Boundary extends Component<Props, {failed: boolean}> {
  override state = {failed: false};

  static getDerivedStateFromError(): {failed: boolean} {
    return {failed: true};
  }

  override render(): ReactNode {
    const {frame, children} = this.props;
    if (!this.state.failed) {
      return children;
    }
    const card = <Failure onRetry={() => this.setState({failed: false})} />;
    return frame ? frame(card) : card;
  }
}
