import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  LoadError,
  MessageView,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
} from '../components/common';
import { ExampleList } from '../components/examples/ExampleList';
import { useExamples } from '../hooks/useExamples';
import { useStackNavigation } from '../navigation/useStackNavigation';
import { spacing, textStyles } from '../theme';

export function ExamplesScreen() {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useStackNavigation();
  const { data: examples, isError, isPaused, refetch } = useExamples();

  function renderContent() {
    if (examples === undefined && (isError || isPaused)) return <LoadError onRetry={refetch} />;
    if (examples === undefined) {
      return (
        <SkeletonGroup style={styles.skeletons}>
          <Skeleton style={styles.townSkeleton} />
          <Skeleton style={styles.cardSkeleton} />
          <Skeleton style={styles.cardSkeleton} />
        </SkeletonGroup>
      );
    }
    if (examples.length > 0) return <ExampleList examples={examples} />;
    return (
      <MessageView motifId="fish" title={t('examples.empty')}>
        <Button
          label={t('common:actions.goToMap')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
        />
      </MessageView>
    );
  }

  return (
    <Screen
      isTab
      isScrollable={!examples?.length}
      header={<ScreenHeader title={t('common:tabs.examples')} />}
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md, paddingTop: spacing.xxl },
  townSkeleton: { width: '30%', height: textStyles.title.lineHeight },
  cardSkeleton: { aspectRatio: 1.2 },
});
