import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../components/common';
import { MapAttribution } from '../components/map/MapAttribution';
import { SearchContent } from '../components/results/SearchContent';
import { useFormatters } from '../hooks/useFormatters';
import { useHaptics } from '../hooks/useHaptics';
import { useSearch } from '../hooks/useSearch';
import type { RootStackScreenProps } from '../navigation/types';

export function ResultsScreen({ navigation }: RootStackScreenProps<'Results'>) {
  const { t } = useTranslation(['planner', 'common']);
  const { formatKm } = useFormatters();
  const playHaptic = useHaptics();
  const search = useSearch();
  const { request, state } = search;
  const hasMaps =
    state.kind === 'done' || (state.kind === 'empty' && state.alternatives.length > 0);
  const detail = [
    t(`common:motifs.${request.motifId}`),
    formatKm(request.targetKm),
    t(`common:modes.${request.mode}`),
  ].join(' · ');

  useEffect(() => {
    if (state.kind !== 'waiting') playHaptic(state.kind === 'done' ? 'success' : 'error');
  }, [state.kind, playHaptic]);

  return (
    <Screen
      header={
        <ScreenHeader title={t('results.title')} detail={detail} onBack={navigation.goBack} />
      }
      footer={hasMaps && <MapAttribution />}
    >
      <SearchContent {...search} />
    </Screen>
  );
}
