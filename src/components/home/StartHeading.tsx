import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SearchStart } from '../../stores/searchDraftStore';
import { AppText } from '../common';

/** Asks for a start, or names the chosen one. */
export function StartHeading({
  start,
  isOnline,
}: {
  start: SearchStart | null;
  isOnline: boolean;
}) {
  const { t } = useTranslation('map');
  const startName = start && (start.placeName ?? t('home.pinnedTitle'));
  const onlineHint = start ? t('home.pinnedHint') : t('home.hint');
  useAnnouncement(startName);
  return (
    <View>
      <AppText variant="title" isHeading numberOfLines={2}>
        {startName ?? t('home.title')}
      </AppText>
      <AppText variant="detail" color="secondaryText">
        {isOnline ? onlineHint : t('home.offlineHint')}
      </AppText>
    </View>
  );
}
