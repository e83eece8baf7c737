import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Layer } from '@/api/features';
import { ProBadge } from '@/components/badges/ProBadge';
import { Callout } from '@/components/feedback/Callout';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/rows/Row';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsPro } from '@/hooks/useEntitlement';
import { toggleLayer, useLayerStore } from '@/stores/layerStore';
import { spacing } from '@/theme';

import type { FeatureCollection } from '../data/useFeatures';
import { LayerTile } from '../LayerTile';

const FREE_LAYERS: Layer[] = ['conflict', 'base', 'chokepoint', 'quake'];
const PRO_LAYERS: Layer[] = ['nuclear', 'pipeline', 'cable', 'cyber', 'movement', 'energy'];

interface LayerRowProps {
  layer: Layer;
  count: number | undefined;
  /** Set only for a locked layer. */
  onUnlock?: () => void;
}

function LayerRow({ layer, count, onUnlock }: LayerRowProps) {
  const { t } = useTranslation();
  const isHidden = useLayerStore((state) => state.hiddenLayers.includes(layer));
  const row = {
    title: t(`map.layers.${layer}`),
    leading: <LayerTile layer={layer} />,
    titleAccessory: (
      <Text variant="mono" color="textTertiary">
        {count}
      </Text>
    ),
  };

  if (!onUnlock) return <SwitchRow {...row} isOn={!isHidden} onChange={() => toggleLayer(layer)} />;

  const lock = (
    <View style={styles.lock}>
      <ProBadge />
      <Icon name="lock-closed" size={16} color="textTertiary" />
    </View>
  );
  return (
    <Touchable
      accessibilityLabel={t('map.layerSheet.locked', { layer: row.title })}
      onPress={onUnlock}
    >
      <Row {...row} trailing={lock} />
    </Touchable>
  );
}

interface LayerSheetProps {
  isOpen: boolean;
  collection: FeatureCollection;
  onUnlock: () => void;
  onClose: () => void;
}

export function LayerSheet({ isOpen, collection, onUnlock, onClose }: LayerSheetProps) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const { layerCounts, hasProLayers } = collection;

  return (
    <Sheet title={t('map.layerSheet.title')} isOpen={isOpen} onClose={onClose}>
      <View>
        {FREE_LAYERS.map((layer) => (
          <LayerRow key={layer} layer={layer} count={layerCounts[layer]} />
        ))}
        <Section
          title={t(isPro ? 'map.layerSheet.proLayers' : 'map.layerSheet.withPro')}
          action={isPro ? undefined : { label: t('map.layerSheet.unlockAll'), onPress: onUnlock }}
        >
          {isPro && !hasProLayers && (
            <Callout icon="cloud-download-outline">{t('map.layerSheet.downloading')}</Callout>
          )}
          <View>
            {PRO_LAYERS.map((layer) => (
              <LayerRow
                key={layer}
                layer={layer}
                count={layerCounts[layer]}
                onUnlock={isPro ? undefined : onUnlock}
              />
            ))}
          </View>
        </Section>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lock: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
