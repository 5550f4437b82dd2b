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
  const points = getMotifPoints(request.motifId, request.customPoints);

  const goBack = () => navigation.goBack();
  const changeStart = () => navigation.popTo('Tabs', { screen: 'Map' });

  function openRoute(suggestion: Suggestion, routeRequest: RouteRequest) {
    navigation.navigate('RouteDetail', { route: createSuggestionView(suggestion, routeRequest) });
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
          onChangeDistance={() => navigation.popTo('ShapePicker', { section: 'distance' })}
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
          <RetryButton onPress={restartSearch} />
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
