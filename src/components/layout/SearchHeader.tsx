import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBackButton } from '@/hooks/useBackButton';
import { spacing, typography } from '@/theme';

import { TextButton } from '../buttons/TextButton';
import { SearchField, type SearchFieldProps } from '../inputs/SearchField';

const TAB_HEADER_HEIGHT =
  typography.title.lineHeight + typography.caption.lineHeight + 2 * spacing.sm;

interface SearchHeaderProps extends SearchFieldProps, PropsWithChildren {
  onCancel: () => void;
}

/** Replaces a `TabHeader` during a search, at the same height so that the list does not move. */
export function SearchHeader({ onCancel, children, ...field }: SearchHeaderProps) {
  const { t } = useTranslation();
  useBackButton(true, onCancel);

  return (
    <View style={styles.header}>
      <View style={styles.field}>
        <SearchField autoFocus {...field} />
      </View>
      {children}
      <TextButton label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TAB_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  field: { flex: 1 },
});
