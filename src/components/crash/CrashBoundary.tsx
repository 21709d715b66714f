import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../i18n';
import { darkPalette } from '../../themes';
import { EmptyState } from '../feedback';

interface CrashBoundaryProps {
  children: ReactNode;
}

/** A class, as React has no hook that catches a failed render. */
export class CrashBoundary extends Component<CrashBoundaryProps> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View role="alert" style={styles.page}>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={i18n.t('settings.crash.title')}
          message={i18n.t('settings.crash.message')}
          action={{
            label: i18n.t('common.retry'),
            onPress: () => this.setState({ crashed: false }),
          }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: darkPalette.background,
  },
});
