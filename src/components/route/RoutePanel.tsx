import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import type { RouteView } from '../../services/routes/routeView';
import { spacing } from '../../theme';
import { Notice } from '../common';
import { ExportRouteTile } from '../library/ExportRouteTile';
import { SavedRouteButtons } from '../library/SavedRouteButtons';
import { SaveRouteTile } from '../library/SaveRouteTile';
import { PanelContent } from '../map/PanelContent';
import { ActionTile } from './ActionTile';
import { RouteFacts } from './RouteFacts';
import { RouteTitle } from './RouteTitle';

interface RoutePanelProps {
  route: RouteView;
  title: string;
  /** What the route is called when it is saved or exported. */
  name: string;
  onFollow: () => void;
}

/** Route detail's panel. The safety notice precedes Follow, so it is seen even when this scrolls. */
export function RoutePanel({ route, title, name, onFollow }: RoutePanelProps) {
  const { t } = useTranslation('map');
  const { isHugeText } = useLayout();
  return (
    <PanelContent>
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <RouteTitle name={title} />
          <View style={styles.titleButtons}>
            <SavedRouteButtons route={route} />
          </View>
        </View>
        <RouteFacts route={route} />
      </View>
      <Notice message={t('route.safetyNotice')} />
      <View style={[styles.tiles, !isHugeText && styles.tileRow]}>
        <ActionTile
          variant="primary"
          icon="navigate"
          label={t('follow.start')}
          onPress={onFollow}
        />
        <SaveRouteTile route={route} name={name} />
        <ExportRouteTile route={route} name={name} />
      </View>
    </PanelContent>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  // The negative margins keep the row as high as its title, with or without the buttons.
  titleButtons: { flexDirection: 'row', marginVertical: -10, marginRight: -spacing.sm },
  tiles: { gap: spacing.sm },
  tileRow: { flexDirection: 'row' },
});
