import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DoubleTapGuard } from '../components/common';
import { MapLayout } from '../components/map/MapLayout';
import { FollowPanel } from '../components/route/FollowPanel';
import { RoutePanel } from '../components/route/RoutePanel';
import { RouteTopBar, type MapOrientation } from '../components/route/RouteTopBar';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useFollowMode } from '../hooks/useFollowMode';
import { useFormatters } from '../hooks/useFormatters';
import { useRouteMap } from '../hooks/useRouteMap';
import { useSavedRoute } from '../hooks/useSavedRoute';
import type { RootStackScreenProps } from '../navigation/types';

export function RouteDetailScreen({
  navigation,
  route: { params },
}: RootStackScreenProps<'RouteDetail'>) {
  const { route } = params;
  const { t } = useTranslation(['map', 'common']);
  const { formatKm } = useFormatters();
  const savedRoute = useSavedRoute(route);
  const follow = useFollowMode();
  const [orientation, setOrientation] = useState<MapOrientation>('north');
  const bearing = orientation === 'upright' ? route.uprightBearing : 0;
  const { camera, overlays, distanceToRouteM } = useRouteMap(
    route.coordinates,
    bearing,
    follow.position,
  );

  const motifName = t(`common:motifs.${route.motifId}`);
  const defaultName = t('route.defaultName', {
    motif: motifName,
    // The name reaches the GPX file and its file name, where a plain space is expected.
    distance: formatKm(route.distanceKm).replaceAll('\u00A0', ' '),
  });
  const givenName = savedRoute?.name ?? route.name;
  const name = givenName ?? defaultName;

  function changeOrientation(nextOrientation: MapOrientation) {
    setOrientation(nextOrientation);
    camera.recenter();
  }

  function startFollowing() {
    follow.startFollowing();
    camera.recenter();
  }

  function stopFollowing() {
    follow.stopFollowing();
    camera.recenter();
  }
  useAndroidBack(follow.isFollowing, stopFollowing);

  return (
    <>
      <MapLayout
        label={t('route.mapLabel', { name })}
        camera={camera}
        overlays={overlays}
        canRecenter
        topBar={
          <RouteTopBar
            orientation={orientation}
            onOrientationChange={changeOrientation}
            onBack={() => navigation.goBack()}
          />
        }
      >
        {follow.isFollowing ? (
          <FollowPanel
            name={name}
            follow={follow}
            distanceToRouteM={distanceToRouteM}
            onStop={stopFollowing}
          />
        ) : (
          // The panel's next line has the distance, so the title does not repeat it.
          <RoutePanel
            route={route}
            title={givenName ?? motifName}
            name={name}
            onFollow={startFollowing}
          />
        )}
      </MapLayout>
      <DoubleTapGuard key={String(follow.isFollowing)} />
    </>
  );
}
