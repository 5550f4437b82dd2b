import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Place, PlaceSearch } from '../../hooks/usePlaceSearch';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { AppText, Button, Icon, PressableScale, type IconName } from '../common';

const BADGE_SIZE = 36;

function PlaceRow({ place: { name, region }, onPress }: { place: Place; onPress: () => void }) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={region ? `${name}, ${region}` : name}
      testID="place-row"
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.badge}>
        <Icon name="location-outline" color="accentColor" size={20} />
      </View>
      <View style={styles.names}>
        <AppText variant="headline" numberOfLines={2}>
          {name}
        </AppText>
        {region !== '' && (
          <AppText variant="detail" color="secondaryText" numberOfLines={2}>
            {region}
          </AppText>
        )}
      </View>
    </PressableScale>
  );
}

interface SearchMessageProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

function SearchMessage({ icon, message, action }: SearchMessageProps) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.message}>
      <Icon name={icon} color="secondaryText" size={spacing.xxl} />
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

interface PlaceResultsProps {
  search: PlaceSearch;
  onSelect: (place: Place) => void;
  onClose: () => void;
}

/** The rows of the place search, or the message that takes their place. */
export function PlaceResults({
  search: { status, places, retry },
  onSelect,
  onClose,
}: PlaceResultsProps) {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const count = places.length;
  useAnnouncement(status === 'done' && count > 0 ? t('search.resultCount', { count }) : null);

  if (status === 'idle') return <SearchMessage icon="map-outline" message={t('search.prompt')} />;
  if (status === 'failed') {
    const action = { label: t('common:actions.tryAgain'), onPress: retry };
    return (
      <SearchMessage icon="alert-circle-outline" message={t('search.failed')} action={action} />
    );
  }
  if (count === 0) {
    if (status === 'searching') return null;
    const action = { label: t('common:actions.goToMap'), onPress: onClose };
    return <SearchMessage icon="search-outline" message={t('search.empty')} action={action} />;
  }
  return (
    <View>
      {places.map((place, index) => (
        <Fragment key={`${place.name},${place.lat},${place.lon}`}>
          {index > 0 && <View style={styles.separator} />}
          <PlaceRow place={place} onPress={() => onSelect(place)} />
        </Fragment>
      ))}
      <AppText variant="caption" color="secondaryText" align="center" style={styles.credit}>
        {t('search.credit')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
  },
  names: { flex: 1 },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: BADGE_SIZE + spacing.md,
    backgroundColor: colors.separatorStroke,
  },
  credit: { marginTop: spacing.md },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xxl },
  message: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: sizes.messageMaxWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
}));
