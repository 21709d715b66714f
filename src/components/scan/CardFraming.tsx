import Camera from 'lucide-react-native/icons/camera';
import { type ComponentType, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Shutter, ViewfinderProps } from '../../device';
import { useColors } from '../../hooks/theme';
import { radius } from '../../themes';
import { Button } from '../buttons';
import { Text } from '../text';

// Bank cards, licences and ID cards are 85.6 by 54 mm.
const CARD_SHAPE = 85.6 / 54;

interface CardFramingProps {
  Viewfinder: ComponentType<ViewfinderProps>;
  onTake: (capture: Shutter['capture']) => void;
  onFailure: () => void;
}

export function CardFraming({
  Viewfinder,
  onTake,
  onFailure,
}: CardFramingProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const shutter = useRef<Shutter>(null);
  const [isReady, setReady] = useState(false);
  return (
    <>
      <View style={[styles.view, { backgroundColor: colors.ink }]}>
        <Viewfinder
          ref={shutter}
          label={t('scan.viewfinder')}
          onReady={() => setReady(true)}
          onFailure={onFailure}
        />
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
      <Button
        icon={Camera}
        label={t('scan.takePhoto')}
        disabled={!isReady}
        onPress={() => shutter.current && onTake(shutter.current.capture)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  view: {
    aspectRatio: 4 / 3,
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
