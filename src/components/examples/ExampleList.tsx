import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ExampleRoute } from '../../hooks/useExamples';
import { useLayout } from '../../hooks/useLayout';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { CREDITS } from '../../services/credits';
import { createExampleView } from '../../services/routes/routeView';
import { sizes, spacing } from '../../theme';
import { AppText, PressableScale } from '../common';
import { ExampleCard } from './ExampleCard';

/** A town's heading, or one line of its cards. */
type ListItem = string | ExampleRoute[];

/** `examples` arrive grouped by town. */
function createListItems(examples: ExampleRoute[], columnCount: number): ListItem[] {
  return [...new Set(examples.map(({ town }) => town))].flatMap((town) => {
    const townExamples = examples.filter((example) => example.town === town);
    const lines = Array.from({ length: Math.ceil(townExamples.length / columnCount) }, (_, index) =>
      townExamples.slice(index * columnCount, (index + 1) * columnCount),
    );
    return [town, ...lines];
  });
}

export function ExampleList({ examples }: { examples: ExampleRoute[] }) {
  const { t } = useTranslation('library');
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const { width, isWide, isHugeText } = useLayout();
  const columnCount = isWide && !isHugeText ? 2 : 1;
  const listWidth = Math.min(width - insets.left - insets.right, sizes.contentMaxWidth);
  const cardWidth = (listWidth - 2 * spacing.lg - (columnCount - 1) * spacing.md) / columnCount;
  const items = useMemo(() => createListItems(examples, columnCount), [examples, columnCount]);

  const openExample = useCallback(
    (example: ExampleRoute) =>
      navigation.navigate('RouteDetail', { route: createExampleView(example) }),
    [navigation],
  );

  function renderItem({ item }: { item: ListItem }) {
    if (typeof item === 'string') {
      return (
        <AppText variant="title" isHeading style={styles.town}>
          {item}
        </AppText>
      );
    }
    // Index keys let the list recycle a line's cards for other examples.
    return (
      <View style={styles.line}>
        {item.map((example, index) => (
          <ExampleCard key={index} example={example} width={cardWidth} onOpen={openExample} />
        ))}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.map(({ id }) => id).join())}
      getItemType={(item) => typeof item}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <AppText variant="detail" color="secondaryText">
          {t('examples.detail')}
        </AppText>
      }
      ListFooterComponent={
        <PressableScale
          role="link"
          onPress={() => Linking.openURL(CREDITS.openStreetMap.url)}
          style={styles.credit}
        >
          <AppText variant="caption" color="secondaryText">
            {`© ${CREDITS.openStreetMap.name}`}
          </AppText>
        </PressableScale>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  town: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  credit: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginBottom: spacing.sm,
  },
});
