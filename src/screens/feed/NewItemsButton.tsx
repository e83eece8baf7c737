import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/inputs/Chip';
import { spacing } from '@/theme';

interface NewItemsButtonProps {
  count: number;
  onPress: () => void;
}

export function NewItemsButton({ count, onPress }: NewItemsButtonProps) {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.container}>
      <Chip
        role="button"
        icon="arrow-up"
        label={t('feed.newItems', { count })}
        isSelected
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: spacing.xs, alignSelf: 'center' },
});
