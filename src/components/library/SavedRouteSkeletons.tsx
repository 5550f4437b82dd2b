import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Skeleton, SkeletonGroup } from '../common';
import { SAVED_ROUTE_ROW_HEIGHT } from './SavedRouteRow';

const ROW_COUNT = 4;

export function SavedRouteSkeletons() {
  return (
    <SkeletonGroup style={styles.group}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Skeleton key={index} style={styles.row} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { height: SAVED_ROUTE_ROW_HEIGHT },
});
