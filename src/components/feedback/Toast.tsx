import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../hooks/layout';
import { useSheetSurface } from '../../hooks/theme';
import type { ToastOptions } from '../../hooks/toast';
import { mostTextScale, radius, space } from '../../themes';
import { IconButton, LinkButton } from '../buttons';
import { Icon, Text } from '../text';
import { toneIcons } from './Notice';
import { useAnnouncement } from './useAnnouncement';

const READ_MS = 5_000;
const ACT_MS = 10_000;
/** With less room than this for the message, the action goes below it. */
const MESSAGE_WIDTH = 120;

interface ToastProps extends ToastOptions {
  message: string;
  onDismiss: (message: string) => void;
}

export function Toast({
  message,
  tone = 'success',
  action: other,
  onUndo,
  onDismiss,
}: ToastProps) {
  const { t } = useTranslation();
  const action = onUndo ? { label: t('common.undo'), onPress: onUndo } : other;
  const [hasFocus, setHasFocus] = useState(false);
  const surface = useSheetSurface();
  const flexBasis = MESSAGE_WIDTH * useTextScale(mostTextScale.pinned);
  const stay = action || tone === 'danger' ? ACT_MS : READ_MS;
  useAnnouncement(message);
  useEffect(() => {
    if (hasFocus) return undefined;
    const timer = setTimeout(() => onDismiss(message), stay);
    return () => clearTimeout(timer);
  }, [hasFocus, message, onDismiss, stay]);

  return (
    <View
      style={[surface, styles.toast]}
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
    >
      <Icon icon={toneIcons[tone]} color={tone} />
      <View style={styles.words}>
        <Text
          maxFontSizeMultiplier={mostTextScale.pinned}
          style={[styles.message, { flexBasis }]}
        >
          {message}
        </Text>
        {action && (
          <LinkButton
            label={action.label}
            onPress={() => {
              onDismiss(message);
              action.onPress();
            }}
          />
        )}
      </View>
      <IconButton
        icon={X}
        color="muted"
        label={t('common.dismiss')}
        onPress={() => onDismiss(message)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    padding: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.card,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: { flexGrow: 1, padding: space.sm },
});
