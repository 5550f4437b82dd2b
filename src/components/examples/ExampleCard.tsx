import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExampleRoute } from '../../hooks/useExamples';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText, Chip, PressableScale } from '../common';
import { NorthNeedle } from '../map/NorthNeedle';
import { RouteDrawing } from '../route/RouteDrawing';
import { DotGrid } from '../shape/DotGrid';

const DRAWING_ASPECT_RATIO = 16 / 10;

interface ExampleCardProps {
  example: ExampleRoute;
  width: number;
  onOpen: (example: ExampleRoute) => void;
}

export const ExampleCard = memo(function ExampleCard({ example, width, onOpen }: ExampleCardProps) {
  const { t } = useTranslation(['common', 'map']);
  const styles = useStyles();
  const { isWide } = useLayout();
  const { formatKm, formatSpokenKm } = useFormatters();
  const { name, town, motifId, distanceKm } = example;
  const motifName = t(`common:motifs.${motifId}`);
  const label = [name, town, motifName, formatSpokenKm(distanceKm), t('map:route.notTested')];
  const drawingWidth = width - 2 * spacing.xs;

  return (
    <PressableScale
      testID="example"
      aria-label={label.join(', ')}
      onPress={() => onOpen(example)}
      style={[styles.card, { width }]}
    >
      <View style={styles.drawing}>
        <View style={StyleSheet.absoluteFill} aria-hidden>
          <DotGrid size={drawingWidth} />
        </View>
        <View>
          <RouteDrawing
            coordinates={example.coordinates}
            bearing={example.uprightBearing}
            width={drawingWidth}
            height={Math.round(drawingWidth / DRAWING_ASPECT_RATIO)}
            padding={spacing.xl}
            strokeWidth={4}
            hasCasing
          />
        </View>
        <View style={styles.needle}>
          <NorthNeedle bearing={example.uprightBearing} />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText variant="headline" numberOfLines={2}>
          {name}
        </AppText>
        <View style={[styles.facts, !isWide && styles.factsRow]}>
          <AppText variant="detail" color="secondaryText">
            {`${motifName} · ${formatKm(distanceKm)}`}
          </AppText>
          <Chip tone="caution" icon="footsteps-outline" label={t('map:route.notTested')} />
        </View>
      </View>
    </PressableScale>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.xs,
    backgroundColor: colors.cardFill,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  drawing: {
    overflow: 'hidden',
    backgroundColor: colors.landFill,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  needle: { position: 'absolute', top: spacing.md, right: spacing.md },
  texts: { gap: spacing.xs, padding: spacing.md },
  facts: { gap: spacing.sm },
  // Cards side by side keep the chip on its own line, so that they align.
  factsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
