import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NewsItem } from '@/api/types';
import { useSaveToggle } from '@/hooks/useSaveToggle';
import { sizes } from '@/theme';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** Sits in a card's bottom corner, outside the card's own control, so that both are focusable. */
export function BookmarkButton({ item }: { item: NewsItem }) {
  const { t } = useTranslation();
  const { isSaved, toggleSaved } = useSaveToggle({ kind: 'news', snapshot: item });

  return (
    <Touchable
      accessibilityLabel={t(isSaved ? 'saving.removeItem' : 'saving.saveItem', {
        title: item.title,
      })}
      onPress={toggleSaved}
      style={styles.button}
    >
      <Icon
        name={isSaved ? 'bookmark' : 'bookmark-outline'}
        size={18}
        color={isSaved ? 'link' : 'textTertiary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: 2,
    bottom: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
