import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { TextButton } from '@/components/buttons/TextButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { Text } from '@/components/Text';
import { MAX_NOTE_LENGTH, type SavedItem } from '@/database/savedItems';
import { useSafeBottomInset } from '@/hooks/useBottomInset';
import { useSavedItems } from '@/hooks/useSavedItems';
import type { RootScreenProps } from '@/navigation/types';
import { createStyleHook, radii, spacing, typography, useColors, useThemeName } from '@/theme';

import { getSavedTitle } from './savedItemText';
import { useNoteDraft } from './useNoteDraft';

function NoteEditor({ item }: { item: SavedItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const paddingBottom = useSafeBottomInset();
  const [text, setText] = useNoteDraft(item);
  const lengths = { length: text.length, maxLength: MAX_NOTE_LENGTH };

  return (
    <View style={[styles.editor, { paddingBottom }]}>
      <TextInput
        aria-label={t('saved.note.title')}
        autoFocus
        multiline
        keyboardAppearance={themeName}
        maxLength={MAX_NOTE_LENGTH}
        placeholder={t('saved.note.placeholder')}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.link}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <View style={styles.footer}>
        <Text variant="caption" color="textTertiary" style={styles.hint}>
          {t('saved.note.hint')}
        </Text>
        <Text
          accessibilityLabel={t('saved.note.counterLabel', lengths)}
          variant="caption"
          weight="medium"
          color={text.length < MAX_NOTE_LENGTH ? 'textTertiary' : 'high'}
          isTabular
        >
          {t('saved.note.counter', lengths)}
        </Text>
      </View>
    </View>
  );
}

export function NoteScreen({ route, navigation }: RootScreenProps<'Note'>) {
  const { t } = useTranslation();
  const { data: items, isPending } = useSavedItems();
  const item = items?.find(({ id }) => id === route.params.savedItemId);

  return (
    <Screen>
      <StackHeader title={t('saved.note.title')} subtitle={item && getSavedTitle(item)}>
        <TextButton label={t('common.done')} onPress={navigation.goBack} />
      </StackHeader>
      {item && <NoteEditor key={item.id} item={item} />}
      {!item && !isPending && (
        <EmptyState
          icon="bookmark-outline"
          title={t('saved.note.notFoundTitle')}
          message={t('saved.note.notFoundMessage')}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  editor: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  // The field shrinks and scrolls when the keyboard opens, so the counter stays visible.
  input: {
    ...typography.body,
    flex: 1,
    maxHeight: 320,
    padding: spacing.lg,
    textAlignVertical: 'top',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
  },
  footer: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  hint: { flex: 1 },
}));
