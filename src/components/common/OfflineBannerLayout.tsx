import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useConnectionStore } from '../../stores/connectionStore';
import { breakpoints, createThemedStyles, fontFamilies, spacing, textStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Shows the offline banner above `children`, which then have no top safe area to avoid. */
export function OfflineBannerLayout({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: 0 }),
    [insets, isOnline],
  );

  return (
    <View style={styles.layout}>
      {!isOnline && <OfflineBanner topInset={insets.top} />}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

function OfflineBanner({ topInset }: { topInset: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDeviceConnected = useConnectionStore((state) => state.isDeviceConnected);
  const textProps = {
    color: 'cautionText',
    maxFontSizeMultiplier: breakpoints.hugeFontScale,
  } as const;
  useAnnouncement(t('offline.banner'));

  return (
    <View accessible role="alert" style={[styles.banner, { paddingTop: topInset + spacing.sm }]}>
      <Icon name="cloud-offline-outline" color="cautionText" size={textStyles.detail.lineHeight} />
      <View style={styles.messages}>
        <AppText variant="detail" style={styles.title} {...textProps}>
          {t('offline.banner')}
        </AppText>
        {isDeviceConnected && (
          <AppText variant="caption" style={styles.reason} {...textProps}>
            {t('offline.serverUnreachable')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1, backgroundColor: colors.screenFill },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.cautionFill,
  },
  messages: { flexShrink: 1 },
  title: { fontFamily: fontFamilies.semiBold },
  reason: { fontFamily: fontFamilies.regular },
}));
