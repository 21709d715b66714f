import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ViewfinderProps } from '../../device';
import { useColors } from '../../hooks/theme';
import { radius } from '../../themes';
import { Text } from '../text';

// Bank cards, licences and ID cards are 85.6 by 54 mm.
const CARD_SHAPE = 85.6 / 54;
const VIEW_SHAPE = 4 / 3;
/** Of the window's height, so that the whole frame shows above the buttons. */
const MOST_HEIGHT = 0.5;

interface CardFramingProps extends Omit<ViewfinderProps, 'label'> {
  Viewfinder: ComponentType<ViewfinderProps>;
}

export function CardFraming({ Viewfinder, ...camera }: CardFramingProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const maxWidth = useWindowDimensions().height * MOST_HEIGHT * VIEW_SHAPE;
  return (
    <>
      <View style={[styles.view, { maxWidth, backgroundColor: colors.ink }]}>
        <Viewfinder {...camera} label={t('scan.viewfinder')} />
        <View
          style={[
            styles.guide,
            {
              borderColor: colors.primary,
              boxShadow: `0 0 0 200px ${colors.shadow}`,
            },
          ]}
        />
      </View>
      <Text color="muted" centered>
        {t('scan.framing')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  view: {
    alignSelf: 'center',
    width: '100%',
    aspectRatio: VIEW_SHAPE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  guide: {
    width: '82%',
    aspectRatio: CARD_SHAPE,
    borderWidth: 2,
    borderRadius: radius.card,
  },
});
