import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../themes';
import { Text } from '../text';
import { Avatar } from './Avatar';

interface PortraitProps {
  name: string;
  detail?: string;
  ring?: ColorName;
  size?: number;
  children?: ReactNode;
}

/** The large ringed avatar and name that head a page about one person. */
export function Portrait({
  name,
  detail,
  ring = 'primary',
  size = 88,
  children,
}: PortraitProps) {
  return (
    <View style={styles.portrait}>
      <Avatar name={name} size={size} ring={ring} />
      <Text variant="name" heading={2} centered>
        {name}
      </Text>
      {!!detail && (
        <Text color="muted" centered>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', gap: 6 },
});
