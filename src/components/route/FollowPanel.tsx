import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { FollowMode } from '../../hooks/useFollowMode';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { fontFamilies, sizes, spacing } from '../../theme';
import { AppText, Button, Icon, Spinner } from '../common';
import { LocationNotice } from '../map/LocationNotice';
import { PanelContent } from '../map/PanelContent';
import { RouteTitle } from './RouteTitle';

/** Covers the width of a street and the usual error of a GPS fix. */
const ON_ROUTE_TOLERANCE_M = 30;

function PositionStatus({ distanceToRouteM }: { distanceToRouteM: number | null }) {
  const { t } = useTranslation('map');
  const { formatMeters } = useFormatters();
  const isOffRoute = distanceToRouteM !== null && distanceToRouteM > ON_ROUTE_TOLERANCE_M;
  const steadyMessage = distanceToRouteM === null ? t('follow.locating') : t('follow.onRoute');
  const message = isOffRoute
    ? t('follow.offRoute', { distance: formatMeters(distanceToRouteM) })
    : steadyMessage;
  const color = isOffRoute ? 'cautionText' : 'accentColor';
  // The distance changes with every fix, so only leaving the route is announced.
  useAnnouncement(isOffRoute ? t('follow.leftRoute') : steadyMessage);

  return (
    <View style={styles.status}>
      {distanceToRouteM === null ? (
        <Spinner color={color} />
      ) : (
        <Icon name={isOffRoute ? 'alert-circle' : 'checkmark-circle'} color={color} size={18} />
      )}
      <AppText variant="detail" color={color} style={styles.statusText}>
        {message}
      </AppText>
    </View>
  );
}

interface FollowPanelProps {
  name: string;
  follow: FollowMode;
  distanceToRouteM: number | null;
  onStop: () => void;
}

/** The compact panel shown while following a route. */
export function FollowPanel({ name, follow, distanceToRouteM, onStop }: FollowPanelProps) {
  const { t } = useTranslation('map');
  const { isLargeText } = useLayout();
  return (
    <PanelContent>
      <View style={[styles.header, !isLargeText && styles.headerRow]}>
        <View style={styles.summary}>
          <RouteTitle name={name} />
          {follow.problem === null && <PositionStatus distanceToRouteM={distanceToRouteM} />}
        </View>
        <Button label={t('follow.stop')} onPress={onStop} style={styles.stopButton} />
      </View>
      {follow.problem ? (
        <LocationNotice screen="follow" problem={follow.problem} onRetry={follow.startFollowing} />
      ) : (
        <AppText variant="detail" color="secondaryText">
          {t('follow.hint')}
        </AppText>
      )}
    </PanelContent>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  headerRow: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexGrow: 1, flexShrink: 1, gap: 2 },
  stopButton: { minWidth: 2 * sizes.touchTarget },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  statusText: { flexShrink: 1, fontFamily: fontFamilies.semiBold },
});
