import { StyleSheet, View } from 'react-native';
import { Touchable } from '../components/buttons';
import { Icon } from '../components/text';
import { useColors } from '../hooks/theme';
import { radius } from '../themes';
import { useMainAction } from './useMainAction';

const SIZE = 56;

interface RaisedActionProps {
  /** The bar scales itself to the phone; the notch is as tall as it came out. */
  onBarHeight: (height: number) => void;
}

export function RaisedAction({ onBarHeight }: RaisedActionProps) {
  const colors = useColors();
  const { icon, ...action } = useMainAction();
  return (
    <View onLayout={event => onBarHeight(event.nativeEvent.layout.height)}>
      <Touchable
        {...action}
        corner={radius.pill}
        style={[
          styles.ring,
          { borderColor: colors.text, backgroundColor: colors.background },
        ]}
      >
        <View style={[styles.disc, { backgroundColor: colors.primary }]}>
          <Icon icon={icon} color="onPrimary" size={26} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    marginTop: -SIZE / 2,
    padding: 2,
    borderWidth: 2,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
