import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useHaptics } from '../../hooks/useHaptics';
import { useLayout } from '../../hooks/useLayout';
import { createThemedStyles, fontFamilies, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { GlassPanel } from './GlassPanel';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `glass` is for a control over a map. */
  variant?: 'filled' | 'glass';
  style?: StyleProp<ViewStyle>;
}

const RADIUS = sizes.touchTarget / 2;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'filled',
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const { isHugeText } = useLayout();
  const Track = variant === 'glass' ? GlassPanel : View;

  function selectValue(nextValue: Value) {
    if (nextValue === value) return;
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <Track
      role="radiogroup"
      aria-label={label}
      style={[variant === 'filled' && styles.filledTrack, !isHugeText && styles.row, style]}
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => selectValue(option.value)}
          style={!isHugeText && styles.rowSegment}
        />
      ))}
    </Track>
  );
}

interface SegmentProps {
  option: SegmentOption<string>;
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

function Segment({ option, isSelected, onPress, style }: SegmentProps) {
  const styles = useStyles();
  const color = isSelected ? 'accentColor' : 'secondaryText';
  return (
    <PressableScale
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.segment, style]}
    >
      <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
        {option.icon && <Icon name={option.icon} color={color} size={sizes.smallIcon} />}
        <AppText variant="detail" color={color} align="center" style={styles.label}>
          {option.label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  filledTrack: { backgroundColor: colors.inputFill, borderRadius: RADIUS },
  row: { flexDirection: 'row' },
  segment: { minHeight: sizes.touchTarget, padding: spacing.xs },
  rowSegment: { flexGrow: 1, flexShrink: 1 },
  thumb: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: RADIUS - spacing.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selectedThumb: { backgroundColor: colors.cardFill, borderColor: colors.accentColor },
  label: { flexShrink: 1, fontFamily: fontFamilies.semiBold },
}));
