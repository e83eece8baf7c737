import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineIconButton } from '@/components/buttons/InlineIconButton';
import { IconTile } from '@/components/IconTile';
import { LinkRow } from '@/components/rows/LinkRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

import type { ItemAction } from './useItemActions';

/** Offers an item's actions in a sheet, for users who cannot or do not swipe. */
export function ItemActionsButton({ title, actions }: { title: string; actions: ItemAction[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <InlineIconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('saved.moreActions', { title })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('saved.actionsTitle')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text color="textSecondary">{title}</Text>
        <View>
          {actions.map(({ label, icon, isDestructive, onPress }) => (
            <LinkRow
              key={label}
              title={label}
              leading={<IconTile icon={icon} color={isDestructive ? 'critical' : 'link'} />}
              trailing={null}
              onPress={() => {
                setIsOpen(false);
                onPress();
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
