import { StyleSheet } from 'react-native';

import { AppText } from '../common';

/** The heading of Route detail's panels. A distance in `name` stays on one line with its unit. */
export function RouteTitle({ name }: { name: string }) {
  const title = name.replace(/(\d) km\b/g, '$1\u00A0km');
  return (
    <AppText variant="title" isHeading numberOfLines={2} style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
