import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import type { Suggestion } from '../../services/search/searchJob';
import { getSuggestionMarks } from '../../services/search/suggestionMarks';
import { durationsMs, spacing } from '../../theme';
import { Grid } from '../common';
import { SuggestionCard } from './SuggestionCard';

interface SuggestionGridProps {
  suggestions: Suggestion[];
  motifName: string;
  onOpen: (suggestion: Suggestion) => void;
}

export function SuggestionGrid({ suggestions, motifName, onOpen }: SuggestionGridProps) {
  const { t } = useTranslation('planner');
  const { isHugeText, isLargeText, isWide } = useLayout();
  const maxColumnCount = isWide && !isLargeText ? 3 : 2;
  useAnnouncement(t('results.found', { count: suggestions.length }));

  return (
    <Grid
      columnCount={isHugeText ? 1 : Math.min(maxColumnCount, suggestions.length)}
      gap={spacing.md}
    >
      {suggestions.map((suggestion, index) => (
        <SuggestionCard
          key={suggestion.id}
          suggestion={suggestion}
          motifName={motifName}
          marks={getSuggestionMarks(suggestion, suggestions)}
          traceDelayMs={index * durationsMs.traceStagger}
          onPress={() => onOpen(suggestion)}
        />
      ))}
    </Grid>
  );
}
