import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';

import { createThemedStyles, fontFamilies, radii, spacing } from '../../theme';
import { AppText } from './AppText';

interface RowGroupProps {
  title?: string;
  role?: Role;
  children: ReactNode;
}

/** A card of `Row` elements with inset separators. */
export function RowGroup({ title, role, children }: RowGroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && (
        <AppText variant="detail" color="secondaryText" isHeading style={styles.title}>
          {title}
        </AppText>
      )}
      <View role={role} aria-label={role && title} style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.lg, fontFamily: fontFamilies.semiBold },
  card: {
    overflow: 'hidden',
    backgroundColor: colors.cardFill,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: spacing.lg,
    backgroundColor: colors.separatorStroke,
  },
}));
