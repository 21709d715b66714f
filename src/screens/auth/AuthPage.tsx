import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InnerHeader } from '../../components/headers';
import { Logo } from '../../components/identity';
import { Screen } from '../../components/layout';
import { Text } from '../../components/text';
import { space } from '../../themes';

interface AuthPageProps {
  title: string;
  message: string;
  /** The first page has the large mark, and nowhere to go back to. */
  first?: boolean;
  children: ReactNode;
}

export function AuthPage({ title, message, first, children }: AuthPageProps) {
  return (
    <Screen centered={first} header={!first && <InnerHeader title="" />}>
      <View style={styles.column}>
        <View style={styles.welcome}>
          <Logo size={first ? 96 : 56} />
          <Text variant="welcome" heading={1} centered style={styles.title}>
            {title}
          </Text>
          <Text variant="row" color="muted" centered style={styles.message}>
            {message}
          </Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    gap: space.md,
    paddingHorizontal: space.sm,
  },
  welcome: { alignItems: 'center', gap: space.xs, marginBottom: space.lg },
  title: { marginTop: space.md },
  message: { maxWidth: '100%' },
});
