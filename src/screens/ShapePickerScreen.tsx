import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { AppText, Button, Screen, ScreenHeader } from '../components/common';
import { DistanceControl } from '../components/shape/DistanceControl';
import { ModeControl } from '../components/shape/ModeControl';
import { MotifGrid } from '../components/shape/MotifGrid';
import { StartRow } from '../components/shape/StartRow';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLayout } from '../hooks/useLayout';
import type { RootStackScreenProps } from '../navigation/types';
import { useSearchDraftStore } from '../stores/searchDraftStore';
import { spacing } from '../theme';

export function ShapePickerScreen({ navigation, route }: RootStackScreenProps<'ShapePicker'>) {
  const { t } = useTranslation(['planner', 'map']);
  const isOnline = useIsOnline();
  const { isShort } = useLayout();
  const start = useSearchDraftStore((state) => state.start);
  const startName = start ? (start.placeName ?? t('map:home.pinnedTitle')) : t('picker.noStart');
  const scrollRef = useRef<ScrollView>(null);
  const distanceOffset = useRef(0);

  useEffect(() => {
    if (!route.params) return;
    const y = route.params.section === 'distance' ? distanceOffset.current : 0;
    scrollRef.current?.scrollTo({ y, animated: false });
  }, [route.params]);

  return (
    <Screen
      scrollRef={scrollRef}
      contentStyle={isShort && styles.shortContent}
      header={
        <ScreenHeader
          title={t('picker.title')}
          detail={isShort ? startName : undefined}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {!isOnline && (
            <AppText variant="detail" color="secondaryText" align="center">
              {t('picker.offline')}
            </AppText>
          )}
          <Button
            label={t('picker.findRoutes')}
            disabled={!isOnline || start === null}
            onPress={() => navigation.navigate('Results')}
          />
        </>
      }
    >
      {/* On a short screen, the header names the start so that the mode stays in view. */}
      {!isShort && (
        <StartRow name={startName} onChange={() => navigation.popTo('Tabs', { screen: 'Map' })} />
      )}
      <MotifGrid onDraw={() => navigation.navigate('Draw')} />
      <View
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height > 0) distanceOffset.current = layout.y;
        }}
      >
        <DistanceControl />
      </View>
      <ModeControl />
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortContent: { gap: spacing.md, paddingTop: 0 },
});
