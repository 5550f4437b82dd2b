import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMotifPoints, type PresetMotifId, type UnitPoint } from '../../geometry/motifs';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { MotifDrawing } from './MotifDrawing';

interface MessageViewProps {
  title: string;
  body?: string;
  motifId?: PresetMotifId;
  /** Takes precedence over `motifId`. */
  points?: readonly UnitPoint[];
  hasMotif?: boolean;
  /** Buttons, which are stacked below the text. */
  children?: ReactNode;
}

const MOTIF_SIZE = 96;

/** An empty or error state, centred in the available space. */
export function MessageView({
  title,
  body,
  motifId = 'heart',
  points,
  hasMotif = true,
  children,
}: MessageViewProps) {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      {hasMotif && (
        <MotifDrawing
          points={points ?? getMotifPoints(motifId)}
          size={MOTIF_SIZE}
          color="inputBorder"
          isDashed
        />
      )}
      <View style={styles.stack}>
        <AppText variant="title" align="center" isHeading>
          {title}
        </AppText>
        {body && (
          <AppText color="secondaryText" align="center">
            {body}
          </AppText>
        )}
      </View>
      {children && <View style={styles.stack}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xl,
  },
  stack: { width: '100%', maxWidth: sizes.messageMaxWidth, gap: spacing.sm },
});
