import { Component } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { LinkButton } from '../buttons/LinkButton.js';
import { EmptyState } from './EmptyState.js';

function CrashNotice({ onRetry, onBack }) {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title="Something went wrong"
        message="Everything you saved is still on this device."
        action={{ title: 'Try again', onPress: onRetry }}
      />
      {onBack && <LinkButton title="Go back" onPress={onBack} />}
    </View>
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ hasError: false })} onBack={this.props.onBack} />;
  }
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
