import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { StatusBarScrim } from '@/components/layout/StatusBarScrim';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { TabScreenProps } from '@/navigation/types';
import { useLayerStore } from '@/stores/layerStore';
import { showNotice } from '@/utils/notices';

import { MapCanvas } from './canvas/MapCanvas';
import { useFeatures } from './data/useFeatures';
import { useStoryPins } from './data/useStoryPins';
import { useTiles } from './data/useTiles';
import { SelectionSheet } from './details/SelectionSheet';
import type { Size } from './geometry/viewport';
import { HEADLINE_CARD_HEIGHT } from './headlines/HeadlineCard';
import { HeadlineCarousel } from './headlines/HeadlineCarousel';
import { LinkedStoryLoader } from './headlines/LinkedStoryLoader';
import { MapHeader, type MapPanel } from './MapHeader';
import type { StoryPin } from './mapItems';
import { LayerSheet } from './panels/LayerSheet';
import { RegionSheet } from './panels/RegionSheet';
import { SearchPanel } from './panels/SearchPanel';
import { TabBarScrim } from './TabBarScrim';
import { TilePlaceholder } from './TilePlaceholder';
import { useMapSelection } from './useMapSelection';

export function MapScreen({ navigation, route }: TabScreenProps<'Map'>) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [size, setSize] = useState<Size>();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panel, setPanel] = useState<MapPanel>();
  const [linkedPin, setLinkedPin] = useState<StoryPin>();
  const insets = { top: headerHeight, bottom: useBottomInset() + HEADLINE_CARD_HEIGHT };

  const tiles = useTiles();
  const collection = useFeatures();
  const pins = useStoryPins(linkedPin);
  const hiddenLayers = useLayerStore((state) => state.hiddenLayers);
  const items = useMemo(() => [...pins, ...collection.features], [pins, collection]);
  const visibleItems = useMemo(
    () => items.filter(({ layer }) => layer === 'story' || !hiddenLayers.includes(layer)),
    [items, hiddenLayers],
  );
  const selection = useMapSelection(items);
  const hasSelection = selection.feature !== undefined || selection.candidates.length > 0;
  const newsId = route.params?.newsId;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen can measure 0 x 0.
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  function closePanel(): void {
    setPanel(undefined);
  }

  function showLinkedStory(pin: StoryPin | null): void {
    navigation.setParams({ newsId: undefined });
    if (!pin) return showNotice('warning', t('map.headlines.notFound'));
    closePanel();
    setLinkedPin(pin);
    selection.focusItem(pin);
  }

  function openPaywall(): void {
    navigation.navigate('Paywall');
  }

  return (
    <View testID="map-screen" style={styles.fill} onLayout={handleLayout}>
      <View aria-hidden={panel === 'search'} style={styles.fill}>
        {!tiles.urlTemplate && <TilePlaceholder tiles={tiles} />}
        {tiles.urlTemplate && size && (
          <MapCanvas
            urlTemplate={tiles.urlTemplate}
            size={size}
            insets={insets}
            items={visibleItems}
            selectedFeature={selection.feature}
            activeStory={selection.activeStory}
            cameraRequest={selection.cameraRequest}
            onTap={selection.selectTappedItems}
          />
        )}
        <StatusBarScrim />
        <TabBarScrim />
        <MapHeader
          hasMapControls={!hasSelection && tiles.urlTemplate !== undefined}
          onOpenPanel={setPanel}
          onHeightChange={setHeaderHeight}
        />
        {selection.activeStory && tiles.urlTemplate && (
          <HeadlineCarousel
            pins={pins}
            activePin={selection.activeStory}
            onChange={selection.revealStory}
          />
        )}
      </View>

      {newsId && <LinkedStoryLoader newsId={newsId} onSettled={showLinkedStory} />}
      {panel === 'search' && (
        <SearchPanel
          features={collection.features}
          onSelect={(feature) => {
            closePanel();
            selection.focusItem(feature);
          }}
          onUnlock={openPaywall}
          onClose={closePanel}
        />
      )}
      {hasSelection && isFocused && !panel && (
        <SelectionSheet
          selection={selection}
          features={collection.features}
          onUnlock={openPaywall}
        />
      )}
      <LayerSheet
        isOpen={panel === 'layers'}
        collection={collection}
        onUnlock={() => {
          closePanel();
          openPaywall();
        }}
        onClose={closePanel}
      />
      <RegionSheet
        isOpen={panel === 'regions'}
        items={items}
        onSelect={(region) => {
          closePanel();
          selection.focusRegion(region);
        }}
        onClose={closePanel}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
