import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NewsItem } from '@/api/types';
import { useSaveToggle } from '@/hooks/useSaveToggle';

import { InlineIconButton } from '../buttons/InlineIconButton';

/** Sits in a card's bottom corner, outside the card's own control, so that both are focusable. */
export function BookmarkButton({ item }: { item: NewsItem }) {
  const { t } = useTranslation();
  const { isSaved, toggleSaved } = useSaveToggle({ kind: 'news', snapshot: item });

  return (
    <InlineIconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'link' : 'textTertiary'}
      accessibilityLabel={t(isSaved ? 'saving.removeItem' : 'saving.saveItem', {
        title: item.title,
      })}
      onPress={toggleSaved}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: 2, bottom: 0 },
});
