import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StateMediaBadge } from '@/components/badges/StateMediaBadge';
import { TextButton } from '@/components/buttons/TextButton';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { SavedItem } from '@/database/savedItems';
import { createStyleHook, radii, sizes, spacing } from '@/theme';

import { ItemActionsButton } from './ItemActionsButton';
import { SavedHeadline } from './SavedHeadline';
import { getSavedByline, getSavedTitle } from './savedItemText';
import { SwipeableRow } from './SwipeableRow';
import { useItemActions } from './useItemActions';

const NOTE_PREVIEW_LINE_COUNT = 4;

function NotePreview({ note, onPress }: { note: string; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={t('saved.note.editLabel', { note })}
      onPress={onPress}
      style={styles.note}
    >
      <Icon name="create-outline" size={16} color="textSecondary" />
      <Text
        variant="label"
        weight="regular"
        color="textSecondary"
        numberOfLines={NOTE_PREVIEW_LINE_COUNT}
        style={styles.noteText}
      >
        {note}
      </Text>
    </Touchable>
  );
}

export const SavedCard = memo(function SavedCard({ item }: { item: SavedItem }) {
  const styles = useStyles();
  const actions = useItemActions(item);

  return (
    <SwipeableRow actions={[actions.archive, actions.delete]}>
      <Card isPadded={false}>
        <SavedHeadline item={item} actions={Object.values(actions)} />
        <View style={styles.footer}>
          <View style={styles.byline}>
            <Text variant="caption" weight="medium" color="textSecondary">
              {getSavedByline(item)}
            </Text>
            {item.kind === 'news' && item.snapshot.ownership === 'state' && <StateMediaBadge />}
          </View>
          {item.note === '' && <TextButton {...actions.note} />}
          <ItemActionsButton title={getSavedTitle(item)} actions={Object.values(actions)} />
        </View>
        {item.note !== '' && <NotePreview note={item.note} onPress={actions.note.onPress} />}
      </Card>
    </SwipeableRow>
  );
});

const useStyles = createStyleHook((colors) => ({
  footer: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: 2 },
  byline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  note: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: 13,
    padding: 13,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  noteText: { flex: 1 },
}));
