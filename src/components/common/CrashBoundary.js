import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../locales/i18n.js';
import { colors, space } from '../../styles/theme.js';
import { Placeholder } from './Placeholder.js';

export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onCrash(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    const tryAgain = {
      label: i18n.t('common.tryAgain'),
      icon: 'refresh',
      onPress: () => this.setState({ hasCrashed: false }),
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
