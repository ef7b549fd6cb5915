import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component } from 'react';
import { useColors } from '../../styles/theme';
import { Column, EmptyState } from '../ui';

const CrashMessage = ({ onRestart }) => (
  <Column fill style={{ backgroundColor: useColors().background }}>
    <EmptyState
      icon="construct-outline"
      tone="warning"
      title="Something went wrong"
      message="Everything that you saved is safe. Restart to carry on."
      action={{ title: 'Restart', onPress: onRestart }}
    />
  </Column>
);

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    hideSplashScreen();
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashMessage onRestart={() => this.setState({ hasError: false })} />;
  }
}
