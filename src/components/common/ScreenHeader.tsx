import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  detail?: string;
  onBack?: () => void;
  onClose?: () => void;
  trailing?: ReactNode;
}

/** The header does not scroll, so larger text would leave little room for the content. */
const MAX_FONT_SCALE = 1.5;

export const BACK_ICON = Platform.OS === 'android' ? 'arrow-back' : 'chevron-back';

/** A compact bar for a screen with `onBack` or `onClose`, otherwise a tab's display title. */
export function ScreenHeader({ title, detail, onBack, onClose, trailing }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const isCompact = onBack !== undefined || onClose !== undefined;

  return (
    <View style={[styles.header, isCompact ? styles.compactHeader : styles.displayHeader]}>
      {onBack && (
        <IconButton
          variant="filled"
          icon={BACK_ICON}
          label={t('actions.back')}
          onPress={() => onBack()}
        />
      )}
      {onClose && (
        <IconButton
          variant="filled"
          icon="close"
          label={t('actions.close')}
          onPress={() => onClose()}
        />
      )}
      <View style={[styles.titles, !isCompact && styles.displayTitles]}>
        {title && (
          <AppText
            variant={isCompact ? 'title' : 'display'}
            isHeading
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {detail && (
          <AppText variant="detail" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  compactHeader: { paddingTop: spacing.md },
  displayHeader: { paddingTop: spacing.xl },
  titles: { flex: 1 },
  displayTitles: { gap: spacing.xs },
});
