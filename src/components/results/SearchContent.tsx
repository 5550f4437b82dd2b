import { useTranslation } from 'react-i18next';

import { getMotifPoints } from '../../geometry/motifs';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Search } from '../../hooks/useSearch';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { createSuggestionView, type RouteRequest } from '../../services/routes/routeView';
import type { Suggestion } from '../../services/search/searchJob';
import { useSearchDraftStore } from '../../stores/searchDraftStore';
import { Button, MessageView } from '../common';
import { EmptyResult } from './EmptyResult';
import { RetryButton } from './RetryButton';
import { SearchWaiting } from './SearchWaiting';
import { SuggestionGrid } from './SuggestionGrid';

/** The body of Results for each state of the search. */
export function SearchContent({ request, state, isSlow, restartSearch }: Search) {
  const { t } = useTranslation(['planner', 'common']);
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const setMode = useSearchDraftStore((draft) => draft.setMode);
  const setTargetKm = useSearchDraftStore((draft) => draft.setTargetKm);
  const points = getMotifPoints(request.motifId, request.customPoints);

  const goBack = () => navigation.goBack();
  const changeStart = () => navigation.popTo('Tabs', { screen: 'Map' });

  function openRoute(suggestion: Suggestion, routeRequest: RouteRequest) {
    navigation.navigate('RouteDetail', { route: createSuggestionView(suggestion, routeRequest) });
  }

  /** With `maxDistanceKm`, the picker opens at the longest whole distance that fits. */
  function changeDistance(maxDistanceKm: number | null) {
    if (maxDistanceKm !== null) setTargetKm(Math.floor(maxDistanceKm));
    navigation.popTo('ShapePicker', { section: 'distance' });
  }

  function searchWithTrails() {
    setMode('roads_trails');
    restartSearch();
  }

  const backButton = (
    <Button variant="secondary" label={t('common:actions.back')} onPress={goBack} />
  );
  const changeStartButton = (
    <Button variant="secondary" label={t('results.changeStart')} onPress={changeStart} />
  );

  switch (state.kind) {
    case 'waiting':
      return (
        <SearchWaiting points={points} phase={state.phase} isSlow={isSlow} onCancel={goBack} />
      );
    case 'done':
      return (
        <SuggestionGrid
          suggestions={state.suggestions}
          motifName={t(`common:motifs.${request.motifId}`)}
          onOpen={(suggestion) => openRoute(suggestion, request)}
        />
      );
    case 'empty':
      return (
        <EmptyResult
          points={points}
          alternatives={state.alternatives}
          maxDistanceKm={state.maxDistanceKm}
          onOpenAlternative={({ suggestion, motifId, targetKm }) =>
            openRoute(suggestion, { ...request, motifId, targetKm })
          }
          onChangeStart={changeStart}
          onChangeDistance={() => changeDistance(state.maxDistanceKm)}
          onChangeShape={() => navigation.popTo('ShapePicker', { section: 'shape' })}
        />
      );
    case 'unsupported':
      return (
        <MessageView title={t('unsupported.title')} points={points}>
          <Button
            label={t('unsupported.switchMode')}
            disabled={!isOnline}
            onPress={searchWithTrails}
          />
          {changeStartButton}
        </MessageView>
      );
    case 'failed':
      return (
        <MessageView
          title={state.cause === 'timeout' ? t('failed.timeoutTitle') : t('failed.title')}
          body={t(`failed.causes.${state.cause}`)}
          points={points}
        >
          {state.cause === 'download_budget_exhausted' ? (
            // A retry at this start fails until the next day.
            <Button label={t('results.changeStart')} onPress={changeStart} />
          ) : (
            <RetryButton onPress={restartSearch} />
          )}
          {backButton}
        </MessageView>
      );
    case 'refused':
      return (
        <MessageView
          title={t(`refused.${state.cause}.title`)}
          body={t(`refused.${state.cause}.body`)}
          points={points}
        >
          <RetryButton retryAtMs={state.retryAtMs} onPress={restartSearch} />
          {backButton}
        </MessageView>
      );
  }
}
