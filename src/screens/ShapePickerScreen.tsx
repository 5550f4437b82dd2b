import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import { AppText, Button, Screen, ScreenHeader } from '../components/common';
import { DistanceControl } from '../components/shape/DistanceControl';
import { ModeControl } from '../components/shape/ModeControl';
import { MotifGrid } from '../components/shape/MotifGrid';
import { StartRow } from '../components/shape/StartRow';
import { useIsOnline } from '../hooks/useIsOnline';
import type { RootStackScreenProps } from '../navigation/types';
import { useSearchDraftStore } from '../stores/searchDraftStore';

export function ShapePickerScreen({ navigation, route }: RootStackScreenProps<'ShapePicker'>) {
  const { t } = useTranslation('planner');
  const isOnline = useIsOnline();
  const hasStart = useSearchDraftStore((state) => state.start !== null);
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
      header={<ScreenHeader title={t('picker.title')} onBack={navigation.goBack} />}
      footer={
        <>
          {!isOnline && (
            <AppText variant="detail" color="secondaryText" align="center">
              {t('picker.offline')}
            </AppText>
          )}
          <Button
            label={t('picker.findRoutes')}
            disabled={!isOnline || !hasStart}
            onPress={() => navigation.navigate('Results')}
          />
        </>
      }
    >
      <StartRow onChange={() => navigation.popTo('Tabs', { screen: 'Map' })} />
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
