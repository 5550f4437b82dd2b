import { useEffect, useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../src/components/common';
import { createThemedStyles, spacing } from '../../src/theme';
import { useShownLocation } from './shownLocation';

/** Asks the development server whether its streets are generated where the app is looking. */
function useShowsDemoStreets(apiUrl: string): boolean {
  const [lon, lat] = useShownLocation();
  const [isDemo, setIsDemo] = useState(false);

  useEffect(() => {
    if (lon === undefined) return;
    const controller = new AbortController();
    fetch(`${apiUrl}/dev/demo-streets?lat=${lat}&lon=${lon}`, { signal: controller.signal })
      .then((response) => response.json())
      .then((body: { isDemo?: boolean }) => setIsDemo(body.isDemo === true))
      // The last answer stands; the app's own banner reports an unreachable server.
      .catch(() => undefined);
    return () => controller.abort();
  }, [apiUrl, lat, lon]);

  return isDemo && lon !== undefined;
}

export function DemoStreetsNotice({ apiUrl }: { apiUrl: string }) {
  const styles = useStyles();
  if (!useShowsDemoStreets(apiUrl)) return null;
  return (
    <SafeAreaView edges={['top']} style={styles.notice}>
      <AppText variant="caption" color="accentColor" align="center">
        Demo streets. For real ones: npm run dev -- --online
      </AppText>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: { padding: spacing.xs, backgroundColor: colors.accentFill },
}));
