import { check, nameSchema, type Answer } from '@anteroom/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Focusable } from '../../hooks/forms';
import { OnSheetContext } from '../../hooks/theme';
import { wordProblem } from '../../i18n';
import { space } from '../../themes';
import { Button, ButtonRow, LinkButton } from '../buttons';
import { Card } from '../cards';
import { SegmentedTabs } from '../choices';
import { FieldFrame, TextField } from '../inputs';
import { Revealable, Screen } from '../layout';
import { Text } from '../text';
import { SignaturePad } from './SignaturePad';

interface SigningPageProps {
  title: string;
  text: string;
  onSign: (signature: Answer) => void;
  onCancel: () => void;
}

/** Covers the whole app, as the device is handed to the visitor. */
export function SigningPage({
  title,
  text,
  onSign,
  onCancel,
}: SigningPageProps) {
  const { t } = useTranslation();
  const [way, setWay] = useState<'draw' | 'type'>('draw');
  const [drawing, setDrawing] = useState('');
  const [name, setName] = useState('');
  const [tried, setTried] = useState(false);
  const entry = useRef<Focusable>(null);
  const keepEntry = (shown: Focusable | null) => void (entry.current = shown);
  const typed = check(nameSchema, name);
  const [problem] = Object.values(typed.problems ?? {});
  const nameLabel = t('desk.signature.yourName');

  function sign() {
    const signature = way === 'draw' ? drawing && { drawing } : typed.value;
    setTried(true);
    if (signature) {
      onSign(signature);
    } else {
      // A long text keeps it, and so its error, out of view.
      entry.current?.focus();
    }
  }

  const footer = (
    <ButtonRow>
      <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
      <Button label={t('desk.signature.agree')} onPress={sign} />
    </ButtonRow>
  );

  const page = (
    <Screen covering offlineMessage={false} footer={footer}>
      <Text variant="name" heading={1} style={styles.title}>
        {title}
      </Text>
      <Card>
        <Text variant="row">{text}</Text>
      </Card>
      <SegmentedTabs
        value={way}
        onChange={setWay}
        tabs={[
          { value: 'draw', label: t('desk.signature.draw') },
          { value: 'type', label: t('desk.signature.type') },
        ]}
      />
      {way === 'draw' ? (
        <>
          <Revealable ref={keepEntry}>
            <FieldFrame
              label={t('desk.signature.drawHere')}
              // The same words either way, or the pad would move at the first stroke.
              help={t('desk.signature.missing')}
              error={
                tried && !drawing ? t('desk.signature.missing') : undefined
              }
            >
              <SignaturePad drawing={drawing} onChange={setDrawing} />
            </FieldFrame>
          </Revealable>
          <LinkButton
            label={t('common.clear')}
            disabled={!drawing}
            onPress={() => setDrawing('')}
          />
        </>
      ) : (
        <TextField
          ref={keepEntry}
          autoFocus
          kind="name"
          autoComplete="off"
          label={nameLabel}
          value={name}
          error={tried && problem ? wordProblem(problem, nameLabel) : undefined}
          onChangeText={setName}
          onSubmitEditing={sign}
        />
      )}
    </Screen>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onCancel}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <OnSheetContext value={false}>{page}</OnSheetContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.md },
});
