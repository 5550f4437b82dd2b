import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText, Button, Icon } from '../common';

export function StartRow({ name, onChange }: { name: string; onChange: () => void }) {
  const { t } = useTranslation(['planner', 'common']);
  const styles = useStyles();
  const { isHugeText } = useLayout();

  return (
    <View style={[styles.card, !isHugeText && styles.row]}>
      <View style={[styles.row, styles.start]}>
        <Icon name="location-outline" color="accentColor" />
        <AppText variant="headline" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
      </View>
      <Button
        variant="plain"
        label={t('common:actions.change')}
        aria-label={t('results.changeStart')}
        onPress={onChange}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.cardFill,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  start: { flexGrow: 1, flexShrink: 1, gap: spacing.sm, padding: spacing.sm },
  name: { flexShrink: 1 },
}));
