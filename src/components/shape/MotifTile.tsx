import { View } from 'react-native';

import type { UnitPoint } from '../../geometry/motifs';
import { useLayout } from '../../hooks/useLayout';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText, Icon, MotifDrawing, PressableScale } from '../common';

const DRAWING_SIZE = 56;
/** Keeps the distance slider in view on a short screen. */
const SHORT_DRAWING_SIZE = 40;
const BRUSH_SIZE = 28;
const BORDER_WIDTH = 2;
const BADGE_SIZE = 20;

interface MotifTileProps {
  label: string;
  /** Null gives the dashed tile that leads to the canvas. */
  points: readonly UnitPoint[] | null;
  isSelected: boolean;
  /** Pressing the tile opens its drawing. */
  editHint?: string;
  onPress: () => void;
}

export function MotifTile({ label, points, isSelected, editHint, onPress }: MotifTileProps) {
  const styles = useStyles();
  const drawingSize = useLayout().isShort ? SHORT_DRAWING_SIZE : DRAWING_SIZE;
  const labelColor = isSelected ? 'primaryText' : 'secondaryText';

  return (
    <PressableScale
      role={points ? 'radio' : 'button'}
      aria-label={label}
      aria-checked={points ? isSelected : undefined}
      accessibilityHint={editHint}
      onPress={onPress}
      style={[styles.tile, !points && styles.emptyTile, isSelected && styles.selectedTile]}
    >
      {points ? (
        <MotifDrawing
          points={points}
          size={drawingSize}
          color={isSelected ? 'routeStroke' : 'inputBorder'}
        />
      ) : (
        <View style={[styles.brush, { height: drawingSize }]}>
          <Icon name="brush-outline" color="accentColor" size={BRUSH_SIZE} />
        </View>
      )}
      {/* A long single word shrinks, where it would otherwise break in the middle. */}
      <AppText
        variant="caption"
        adjustsFontSizeToFit
        numberOfLines={label.split(' ').length}
        color={points ? labelColor : 'accentColor'}
        align="center"
      >
        {label}
      </AppText>
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="checkmark" color="onAccentText" size={BADGE_SIZE - 6} />
        </View>
      )}
      {editHint && (
        <View style={styles.editIcon}>
          <Icon name="create-outline" color="accentColor" size={sizes.smallIcon} />
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingTop: spacing.md - BORDER_WIDTH,
    paddingBottom: spacing.sm - BORDER_WIDTH,
    paddingHorizontal: spacing.xs - BORDER_WIDTH,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.cardFill,
    backgroundColor: colors.cardFill,
  },
  selectedTile: { borderColor: colors.accentColor },
  emptyTile: {
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.screenFill,
  },
  brush: { justifyContent: 'center' },
  checkmark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: colors.accentColor,
  },
  editIcon: { position: 'absolute', top: spacing.xs + 2, left: spacing.xs + 2 },
}));
