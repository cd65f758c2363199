import { Component } from 'react';
import StateMessage from '../common/StateMessage';

/** A screen that fails to draw must not take a running drive down with it. */
export default class CrashShield extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <StateMessage
        icon="car-wrench"
        tone="caution"
        title="This screen hit a problem"
        message="Your vehicles and saved changes are safe."
        action={{
          label: 'Reopen ZoneAhead',
          onPress: () => this.setState({ hasCrashed: false }),
        }}
      />
    );
  }
}
