import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { LinkRow } from '@/components/rows/LinkRow';
import { Sheet } from '@/components/Sheet';
import type { SavedItem } from '@/database/savedItems';

import { useExport } from './useExport';
import { useImport } from './useImport';

interface TransferSheetProps {
  items: SavedItem[];
  isOpen: boolean;
  onClose: () => void;
}

export function TransferSheet({ items, isOpen, onClose }: TransferSheetProps) {
  const { t } = useTranslation();
  const exportItems = useExport(items);
  const importItems = useImport();
  const rows = [
    { name: 'brief', icon: 'document-text', onPress: () => exportItems('brief') },
    { name: 'backup', icon: 'share', onPress: () => exportItems('backup') },
    { name: 'import', icon: 'download', onPress: () => void importItems() },
  ] as const;

  return (
    <Sheet title={t('saved.transfer.title')} isOpen={isOpen} onClose={onClose}>
      <View>
        {rows.map(({ name, icon, onPress }) => (
          <LinkRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`saved.transfer.${name}`)}
            subtitle={t(`saved.transfer.${name}Detail`)}
            isDisabled={name !== 'import' && items.length === 0}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
