import { BottomSheetModal, BottomSheetView } from '@gorhom/bottom-sheet';
import { LinearGradient } from 'expo-linear-gradient';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { IconButton } from '@/components/buttons/IconButton';
import { SheetBackground, SheetHandle } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSafeBottomInset } from '@/hooks/useBottomInset';
import { applyOpacity, spacing, useColors } from '@/theme';

const MAX_HEIGHT_FRACTION = 0.56;
/** On a short screen the fraction would leave no room between the header and the footer. */
const MIN_HEIGHT_LIMIT = 370;
const MAX_LARGE_TITLE_LENGTH = 22;

interface MapSheetProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  /** Stays in view while `children` scroll. */
  footer?: ReactNode;
  onHeightChange: (height: number) => void;
  onClose: () => void;
}

/** A sheet without a backdrop, so the map stays usable. It is open for as long as it is mounted. */
export function MapSheet({
  title,
  subtitle,
  leading,
  footer,
  onHeightChange,
  onClose,
  children,
}: MapSheetProps) {
  const { t } = useTranslation();
  const maxHeight = Math.max(MIN_HEIGHT_LIMIT, useWindowDimensions().height * MAX_HEIGHT_FRACTION);
  const { surface } = useColors();
  const paddingBottom = useSafeBottomInset();
  const sheetRef = useRef<BottomSheetModal>(null);
  // The library also calls onDismiss after an unmount, when another sheet may already be open.
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    sheetRef.current?.present();
    return () => {
      isMounted.current = false;
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      stackBehavior="push"
      backgroundComponent={SheetBackground}
      handleComponent={null}
      onDismiss={() => isMounted.current && onClose()}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetView>
        <View
          role="dialog"
          aria-label={title}
          style={{ maxHeight, paddingBottom }}
          onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        >
          <SheetHandle />
          <View style={styles.header}>
            {leading}
            <View style={styles.titles}>
              <Text
                role="heading"
                variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'headline' : 'heading'}
                weight="bold"
                numberOfLines={3}
              >
                {title}
              </Text>
              <Text variant="caption" color="textTertiary">
                {subtitle}
              </Text>
            </View>
            <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView key={title} tabIndex={0} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <LinearGradient colors={[applyOpacity(surface, 0), surface]} style={styles.fade} />
          {footer}
        </View>
      </BottomSheetView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  fade: {
    height: spacing.xxl,
    marginTop: -spacing.xxl,
    marginHorizontal: spacing.sm,
    pointerEvents: 'none',
  },
});
