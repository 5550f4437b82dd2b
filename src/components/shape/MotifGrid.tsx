import { useTranslation } from 'react-i18next';

import { getMotifPoints, PRESET_MOTIF_IDS, type MotifId } from '../../geometry/motifs';
import { useHaptics } from '../../hooks/useHaptics';
import { useLayout } from '../../hooks/useLayout';
import { useSearchDraftStore } from '../../stores/searchDraftStore';
import { spacing } from '../../theme';
import { Grid } from '../common';
import { MotifTile } from './MotifTile';

/** The presets, then the custom shape: its tile selects it, and opens it once it is selected. */
export function MotifGrid({ onDraw }: { onDraw: () => void }) {
  const { t } = useTranslation(['planner', 'common']);
  const { isLargeText, isHugeText } = useLayout();
  const playHaptic = useHaptics();
  const selectedId = useSearchDraftStore((state) => state.motifId);
  const customPoints = useSearchDraftStore((state) => state.customPoints);
  const setMotifId = useSearchDraftStore((state) => state.setMotifId);
  const isCustomSelected = selectedId === 'custom';
  const regularColumnCount = isLargeText ? 2 : 3;

  function selectMotif(motifId: MotifId) {
    playHaptic('selection');
    setMotifId(motifId);
  }

  return (
    <Grid
      role="radiogroup"
      aria-label={t('picker.shape')}
      columnCount={isHugeText ? 1 : regularColumnCount}
      gap={spacing.sm}
    >
      {PRESET_MOTIF_IDS.map((motifId) => (
        <MotifTile
          key={motifId}
          label={t(`common:motifs.${motifId}`)}
          points={getMotifPoints(motifId)}
          isSelected={motifId === selectedId}
          onPress={() => selectMotif(motifId)}
        />
      ))}
      <MotifTile
        label={customPoints ? t('common:motifs.custom') : t('picker.drawYourOwn')}
        points={customPoints}
        isSelected={isCustomSelected}
        editHint={isCustomSelected ? t('picker.editHint') : undefined}
        onPress={customPoints && !isCustomSelected ? () => selectMotif('custom') : onDraw}
      />
    </Grid>
  );
}
