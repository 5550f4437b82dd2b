import { useTranslation } from 'react-i18next';
import { Image, Linking, Pressable, StyleSheet, View } from 'react-native';

import mapboxLogo from '../../../assets/map/mapbox-logo.png';
import { CREDITS } from '../../services/credits';
import { breakpoints, radii, sizes, spacing, textStyles } from '../../theme';
import { AppText, GlassPanel } from '../common';

const LINKS = [
  { key: 'mapbox', url: CREDITS.mapbox.url },
  { key: 'openStreetMap', url: CREDITS.openStreetMap.url },
  { key: 'improve', url: 'https://www.mapbox.com/map-feedback/' },
] as const;

const LINK_HEIGHT = textStyles.caption.lineHeight + 2 * spacing.xs;
/** Extends a link's touch target beyond its line of text. */
const LINK_OVERHANG = (sizes.touchTarget - LINK_HEIGHT) / 2;

function AttributionLinks() {
  const { t } = useTranslation('map');
  return LINKS.map(({ key, url }) => (
    <Pressable
      key={key}
      role="link"
      hitSlop={{ top: LINK_OVERHANG, bottom: LINK_OVERHANG }}
      onPress={() => void Linking.openURL(url)}
      style={({ pressed }) => [styles.link, pressed && styles.pressedLink]}
    >
      <AppText
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={breakpoints.largeFontScale}
        style={styles.linkText}
      >
        {t(`attribution.${key}`)}
      </AppText>
    </Pressable>
  ));
}

/** The logo and links that Mapbox and OpenStreetMap require. `glass` is for use over a map. */
export function MapAttribution({ variant = 'plain' }: { variant?: 'plain' | 'glass' }) {
  const { t } = useTranslation('map');
  return (
    <View style={[styles.row, variant === 'plain' && styles.centeredRow]}>
      <Image source={mapboxLogo} alt={t('attribution.logo')} style={styles.logo} />
      {variant === 'glass' ? (
        <GlassPanel radius={radii.field} style={[styles.links, styles.glassLinks]}>
          <AttributionLinks />
        </GlassPanel>
      ) : (
        <View style={[styles.links, styles.centeredRow]}>
          <AttributionLinks />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    pointerEvents: 'box-none',
  },
  centeredRow: { justifyContent: 'center' },
  logo: { width: 65, height: 17 },
  links: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  glassLinks: { paddingHorizontal: spacing.xs },
  link: { paddingHorizontal: 3, paddingVertical: spacing.xs },
  // One point below the caption size, so that the row fits a width of 360 in every language.
  linkText: { fontSize: 11 },
  pressedLink: { opacity: 0.6 },
});
