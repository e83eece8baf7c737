import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { useSafeBottomInset } from '@/hooks/useBottomInset';
import { createStyleHook, radii, spacing } from '@/theme';

import { IconButton } from './buttons/IconButton';
import { Text } from './Text';

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

interface SheetProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

/** A modal bottom sheet that fits its content and scrolls when the content is taller. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const topInset = useSafeAreaInsets().top + spacing.xxl;
  const paddingBottom = useSafeBottomInset();
  const sheetRef = useRef<BottomSheetModal>(null);
  // A drag dismisses the sheet before `isOpen` changes, and it must not be dismissed twice.
  const isPresented = useRef(false);

  useBackButton(isOpen, onClose);

  // The sheet is drawn above the navigator, so it would cover a screen that an alert or a link opens.
  useEffect(() => {
    if (isOpen) return navigation.addListener('blur', onClose);
  }, [isOpen, navigation, onClose]);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.present();
    } else if (isPresented.current) {
      sheetRef.current?.dismiss();
    }
    isPresented.current = isOpen;
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={topInset}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView tabIndex={0}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  backdrop: { backgroundColor: colors.backdrop },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
