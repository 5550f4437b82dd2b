import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { CREDITS } from '../../services/credits';
import { spacing } from '../../theme';
import { AppText, Row, RowGroup } from '../common';

const CREDIT_ROWS = [
  { ...CREDITS.mapbox, subject: 'map', icon: 'map-outline' },
  { ...CREDITS.openStreetMap, subject: 'streets', icon: 'trail-sign-outline' },
  { ...CREDITS.geoNames, subject: 'places', icon: 'location-outline' },
] as const;

export function CreditsGroup() {
  const { t } = useTranslation('library');
  return (
    <View style={styles.group}>
      <RowGroup title={t('account.credits.title')}>
        {CREDIT_ROWS.map(({ name, url, subject, icon }) => (
          <Row
            key={subject}
            icon={icon}
            label={t(`account.credits.${subject}`, { name })}
            accessory="chevron"
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </RowGroup>
      <AppText variant="detail" color="secondaryText" style={styles.licences}>
        {t('account.credits.licences')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  licences: { paddingHorizontal: spacing.lg },
});
