import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../components/common';
import { PlaceSearchField } from '../components/home/PlaceSearchField';
import { StartHeading } from '../components/home/StartHeading';
import { LocationNotice } from '../components/map/LocationNotice';
import { MapLayout } from '../components/map/MapLayout';
import { PanelContent } from '../components/map/PanelContent';
import type { Coordinate } from '../geometry/coordinates';
import { useDeviceLocation } from '../hooks/useDeviceLocation';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLayout } from '../hooks/useLayout';
import { useStartSelection } from '../hooks/useStartSelection';
import { breakpoints } from '../theme';

export function HomeScreen() {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { start, camera, overlays, pinStart, showStart, confirmStart } = useStartSelection();
  const location = useDeviceLocation();
  const [search, setSearch] = useState<{ mapCenter: Coordinate | null } | null>(null);
  const isSearchOpen = search !== null && isOnline;
  const isCompact = useLayout().height < breakpoints.compactHeight;
  // On a compact screen, a location notice replaces the heading so that Next stays in view.
  const hasHeading = !isSearchOpen && !(isCompact && location.problem);

  function openSearch() {
    location.reset();
    setSearch({ mapCenter: camera.getFocus() });
  }

  function handleMapPress(coordinate: Coordinate) {
    Keyboard.dismiss();
    setSearch(null);
    location.reset();
    pinStart(coordinate);
  }

  function openShapePicker() {
    location.reset();
    confirmStart();
    navigation.navigate('ShapePicker');
  }

  return (
    <MapLayout
      label={t('home.mapLabel')}
      camera={camera}
      overlays={overlays}
      isInteractive={isOnline}
      isPanelExpanded={isSearchOpen}
      onPress={handleMapPress}
    >
      <PanelContent>
        {hasHeading && <StartHeading start={start} isOnline={isOnline} />}
        {location.problem && <LocationNotice screen="home" problem={location.problem} />}
        <PlaceSearchField
          isOpen={isSearchOpen}
          isEnabled={isOnline}
          mapCenter={search?.mapCenter ?? null}
          onOpen={openSearch}
          onClose={() => setSearch(null)}
          onSelect={({ name, lat, lon }) => showStart({ lat, lon, placeName: name })}
        />
        {!isSearchOpen && (
          <>
            <Button
              variant="secondary"
              icon="navigate-outline"
              label={t('home.useLocation')}
              isBusy={location.isLocating}
              onPress={() => location.locate(({ lat, lon }) => showStart({ lat, lon }))}
            />
            <Button label={t('home.next')} disabled={start === null} onPress={openShapePicker} />
          </>
        )}
      </PanelContent>
    </MapLayout>
  );
}
