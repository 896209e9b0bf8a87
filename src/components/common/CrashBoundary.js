import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { RuntimeContext } from '../../context/runtime.js';
import { i18n } from '../../locales/i18n.js';
import { colors, space } from '../../styles/theme.js';
import { Placeholder } from './Placeholder.js';

export class CrashBoundary extends Component {
  static contextType = RuntimeContext;
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.context.device.crashReports.report(error);
  }

  tryAgain = () => {
    const { connection, queryClient } = this.context;
    // What was fetched may be the cause, so it goes if it can be fetched again.
    if (connection.get().online) queryClient.removeQueries({ type: 'inactive' });
    this.setState({ hasCrashed: false });
  };

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    const tryAgain = {
      label: i18n.t('common.tryAgain'),
      icon: 'refresh',
      onPress: this.tryAgain,
    };
    return (
      <View style={styles.page}>
        <Placeholder
          icon="construct-outline"
          title={i18n.t('common.crashTitle')}
          text={i18n.t('common.crashText')}
          action={tryAgain}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: space.gutter, backgroundColor: colors.page },
});
