import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Coordinate } from '../../geometry/coordinates';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { MAX_QUERY_LENGTH, usePlaceSearch, type Place } from '../../hooks/usePlaceSearch';
import { sizes, spacing } from '../../theme';
import { BACK_ICON, IconButton, Spinner, TextField } from '../common';
import { PlaceResults } from './PlaceResults';

interface PlaceSearchFieldProps {
  isOpen: boolean;
  isEnabled: boolean;
  /** Nearby places rank higher. */
  mapCenter: Coordinate | null;
  onOpen: () => void;
  onClose: () => void;
  onSelect: (place: Place) => void;
}

/** The search field and, while it is open, its results. It owns the text, so typing is cheap. */
export function PlaceSearchField({
  isOpen,
  isEnabled,
  mapCenter,
  onOpen,
  onClose,
  onSelect,
}: PlaceSearchFieldProps) {
  const { t } = useTranslation('map');
  const [text, setText] = useState('');
  const search = usePlaceSearch(isOpen ? text : '', mapCenter);

  function closeSearch() {
    Keyboard.dismiss();
    setText('');
    onClose();
  }
  useAndroidBack(isOpen, closeSearch);

  function selectPlace(place: Place) {
    closeSearch();
    onSelect(place);
  }

  function selectFirstPlace() {
    const [firstPlace] = search.places;
    if (search.status === 'done' && firstPlace) selectPlace(firstPlace);
  }

  const trailing =
    search.status === 'searching' ? (
      <View testID="place-search-spinner" style={styles.spinner}>
        <Spinner color="secondaryText" />
      </View>
    ) : (
      text !== '' && (
        <IconButton
          icon="close-circle"
          color="secondaryText"
          label={t('search.clear')}
          disabled={!isEnabled}
          onPress={() => setText('')}
        />
      )
    );

  return (
    <>
      <View style={styles.row}>
        {isOpen && (
          <IconButton
            icon={BACK_ICON}
            label={t('search.close')}
            onPress={closeSearch}
            style={styles.closeButton}
          />
        )}
        <View style={styles.field}>
          <TextField
            label={t('search.label')}
            isLabelHidden
            placeholder={t('search.label')}
            icon="search-outline"
            trailing={trailing}
            value={text}
            editable={isEnabled}
            maxLength={MAX_QUERY_LENGTH}
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="search"
            onChangeText={setText}
            onFocus={onOpen}
            onSubmitEditing={selectFirstPlace}
          />
        </View>
      </View>
      {isOpen && <PlaceResults search={search} onSelect={selectPlace} onClose={closeSearch} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  closeButton: { marginLeft: -spacing.md },
  field: { flex: 1 },
  spinner: { width: sizes.touchTarget, alignItems: 'center' },
});
