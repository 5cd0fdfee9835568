import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';
import Button from '../controls/Button';
import EmptyState from '../display/EmptyState';
import Screen from './Screen';
import ScrollBody from './ScrollBody';

interface BoundaryState {
  hasFailed: boolean;
}

/** Replaces a screen that threw while rendering. The store is above it and keeps its data. */
export default class AppErrorBoundary extends Component<
  PropsWithChildren,
  BoundaryState
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen>
        <ScrollBody>
          <EmptyState
            icon={TriangleAlert}
            title="Something went wrong"
            message="Your notes, budgets and expenses are still on this phone."
          >
            <Button
              label="Try again"
              onPress={() => this.setState({ hasFailed: false })}
            />
          </EmptyState>
        </ScrollBody>
      </Screen>
    );
  }
}
