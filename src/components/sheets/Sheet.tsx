import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/layout';
import { OnSheetContext, useColors, useSheetSurface } from '../../hooks/theme';
import { mostTextScale, radius, space } from '../../themes';
import { IconButton } from '../buttons';
import { Scroller } from '../layout';
import { Text } from '../text';
import { Rise } from './Rise';
import { SheetWindow } from './SheetWindow';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view below what scrolls. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** A centred dialog on a phone too. */
  centered?: boolean;
  /** Keeps its height while a search changes the number of rows. */
  tall?: boolean;
  children?: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  footer,
  scroll = true,
  centered,
  tall,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const surface = useSheetSurface();
  const insets = useSafeAreaInsets();
  const isDialog = useIsWide() || centered;
  if (!visible) {
    return null;
  }
  return (
    <SheetWindow title={title} onClose={onClose}>
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.stage,
          isDialog && styles.dialogStage,
          { paddingTop: insets.top + space.xl },
        ]}
      >
        <Rise
          style={[
            surface,
            styles.panel,
            isDialog
              ? styles.dialog
              : { paddingBottom: insets.bottom + space.lg },
            tall && styles.tall,
          ]}
        >
          <View style={styles.heading}>
            <Text
              variant="button"
              heading={2}
              numberOfLines={4}
              maxFontSizeMultiplier={mostTextScale.header}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              icon={X}
              color="muted"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <OnSheetContext value>
            {scroll ? (
              <Scroller
                aboveFooter={!!footer}
                contentStyle={[styles.content, styles.scrolled]}
              >
                {children}
              </Scroller>
            ) : (
              <View style={[styles.content, styles.list]}>{children}</View>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </OnSheetContext>
        </Rise>
      </KeyboardAvoidingView>
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  dialogStage: { justifyContent: 'center', paddingHorizontal: space.lg },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: {
    maxWidth: 480,
    borderRadius: radius.sheet,
    marginBottom: space.xl,
    paddingBottom: 20,
  },
  tall: { height: 600 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.sm,
    paddingLeft: 20,
  },
  title: { marginVertical: space.sm },
  content: { gap: space.md, paddingHorizontal: 20, paddingVertical: 2 },
  scrolled: { paddingBottom: space.sm },
  list: { flexGrow: 1, flexShrink: 1 },
  footer: { gap: space.sm, paddingHorizontal: 20, paddingTop: space.md },
});
