import { useTranslation } from 'react-i18next';

import type { UnitPoint } from '../../geometry/motifs';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import type { Alternative } from '../../services/search/searchJob';
import { Button, MessageView } from '../common';
import { AlternativeList } from './AlternativeList';

interface EmptyResultProps {
  points: readonly UnitPoint[];
  alternatives: Alternative[];
  /** Set when the target is too long for an online search. */
  maxDistanceKm: number | null;
  onOpenAlternative: (alternative: Alternative) => void;
  onChangeStart: () => void;
  onChangeDistance: () => void;
  onChangeShape: () => void;
}

export function EmptyResult({
  points,
  alternatives,
  maxDistanceKm,
  onOpenAlternative,
  onChangeStart,
  onChangeDistance,
  onChangeShape,
}: EmptyResultProps) {
  const { t } = useTranslation('planner');
  const { formatKm } = useFormatters();
  const { isShort } = useLayout();
  const hasAlternatives = alternatives.length > 0;
  const isTooLong = maxDistanceKm !== null;
  const body = isTooLong
    ? t('empty.tooLong', { distance: formatKm(Math.floor(maxDistanceKm)) })
    : t('empty.noMatch');

  return (
    <MessageView
      title={t('empty.title')}
      body={body}
      points={points}
      hasMotif={!(isShort && hasAlternatives)}
    >
      {hasAlternatives && (
        <AlternativeList alternatives={alternatives} onOpen={onOpenAlternative} />
      )}
      <Button
        variant="secondary"
        icon="location-outline"
        label={t('results.changeStart')}
        onPress={onChangeStart}
      />
      <Button
        variant={isTooLong ? 'primary' : 'secondary'}
        icon="resize-outline"
        label={t('results.changeDistance')}
        onPress={onChangeDistance}
      />
      <Button
        variant="secondary"
        icon="shapes-outline"
        label={t('results.changeShape')}
        onPress={onChangeShape}
      />
    </MessageView>
  );
}
