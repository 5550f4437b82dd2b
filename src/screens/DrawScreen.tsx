import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, ButtonRow, ConfirmDialog, Screen, ScreenHeader } from '../components/common';
import { DrawingCanvas } from '../components/shape/DrawingCanvas';
import { DrawingStatusLine } from '../components/shape/DrawingStatusLine';
import { normalizeOutline } from '../geometry/stroke/outline';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import { useDrawing } from '../hooks/useDrawing';
import { useLayout } from '../hooks/useLayout';
import type { RootStackScreenProps } from '../navigation/types';
import { useSearchDraftStore } from '../stores/searchDraftStore';
import { sizes, spacing } from '../theme';

/** The height of the header, the status line and the buttons at the default font size. */
const CONTROLS_HEIGHT = 284;
const MIN_CANVAS_SIZE = 240;

/** The canvas fills the width, unless the buttons would then be out of view. */
function useCanvasSize(): number {
  const { width, height, fontScale } = useLayout();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const maxWidth = Math.min(width - left - right, sizes.contentMaxWidth) - 2 * spacing.lg;
  const maxHeight = height - top - bottom - CONTROLS_HEIGHT * fontScale;
  return Math.min(maxWidth, Math.max(MIN_CANVAS_SIZE, maxHeight));
}

export function DrawScreen({ navigation }: RootStackScreenProps<'Draw'>) {
  const { t } = useTranslation('planner');
  const storedStrokes = useSearchDraftStore((state) => state.customStrokes);
  const setCustomShape = useSearchDraftStore((state) => state.setCustomShape);
  const { isLargeText } = useLayout();
  const canvasSize = useCanvasSize();
  const drawing = useDrawing(storedStrokes, canvasSize);
  const { strokes, outline, status } = drawing;
  const prompt = useDiscardPrompt(status !== 'empty' && strokes !== storedStrokes);
  const [isTouching, setIsTouching] = useState(false);

  useEffect(() => navigation.setOptions({ gestureEnabled: !isTouching }), [navigation, isTouching]);

  function submitShape() {
    if (outline === null) return;
    setCustomShape(normalizeOutline(outline), strokes);
    prompt.leaveScreen();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('draw.title')}
          detail={t('draw.detail')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          <ButtonRow>
            <Button
              variant="secondary"
              icon={isLargeText ? undefined : 'arrow-undo-outline'}
              label={t('draw.undo')}
              disabled={!drawing.canUndo}
              onPress={drawing.undoChange}
            />
            <Button
              variant="secondary"
              icon={isLargeText ? undefined : 'trash-outline'}
              label={t('draw.clear')}
              disabled={status === 'empty'}
              onPress={drawing.clearStrokes}
            />
          </ButtonRow>
          <Button label={t('draw.useShape')} disabled={!outline} onPress={submitShape} />
        </>
      }
      contentStyle={styles.content}
      scrollEnabled={!isTouching}
    >
      <DrawingCanvas size={canvasSize} drawing={drawing} onTouchingChange={setIsTouching} />
      <DrawingStatusLine status={status} />
      <ConfirmDialog
        isVisible={prompt.isVisible}
        title={t('draw.discardTitle')}
        confirmLabel={t('draw.discard')}
        cancelLabel={t('draw.keepDrawing')}
        onConfirm={prompt.discardChanges}
        onCancel={prompt.keepChanges}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
