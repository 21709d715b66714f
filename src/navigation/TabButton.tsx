import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Touchable } from '../components/buttons';
import { Icon, Text } from '../components/text';
import { tabIcons, type TabName } from './bars';
import { currentPage } from './current-page';

/** The longest labels just fit a window this wide, so they grow only with the room beyond it. */
const NARROWEST = 320;
const MOST_GROWTH = 1.2;

interface TabButtonProps {
  name: TabName;
  selected: boolean;
  onPress: () => void;
}

export function TabButton({ name, selected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const color = selected ? 'success' : 'text';
  const room = Math.max(useWindowDimensions().width / NARROWEST, 1);
  return (
    <Touchable {...currentPage(selected)} onPress={onPress} style={styles.tab}>
      <Icon icon={tabIcons[name]} color={color} size={22} />
      {/* The bar's height is fixed, as the system's own tab bars' is. */}
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={Math.min(room, MOST_GROWTH)}
        style={styles.label}
      >
        {t(`common.tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { letterSpacing: -0.2 },
});
