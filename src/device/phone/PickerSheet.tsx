import type { ReactNode } from 'react';
import { Button, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, type Palette } from '../../themes';
import { WindowOverlay } from './WindowOverlay';

interface Choice {
  label: string;
  onPress: () => void;
}

interface PickerSheetProps {
  colors: Palette;
  cancel: Choice;
  confirm: Choice;
  children: ReactNode;
}

/** iOS draws a picker in place, and leaves the sheet around it to the app. */
export function PickerSheet({
  colors,
  cancel,
  confirm,
  children,
}: PickerSheetProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <WindowOverlay>
      <Pressable
        accessible={false}
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
        onPress={cancel.onPress}
      />
      <View
        style={[
          styles.sheet,
          { backgroundColor: colors.sheet, paddingBottom: bottom + space.md },
        ]}
      >
        <View style={styles.choices}>
          {[cancel, confirm].map(({ label, onPress }) => (
            <Button
              key={label}
              title={label}
              color={colors.success}
              onPress={onPress}
            />
          ))}
        </View>
        {children}
      </View>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0 },
  sheet: {
    marginTop: 'auto',
    alignItems: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  choices: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.md,
  },
});
