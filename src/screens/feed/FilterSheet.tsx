import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { THREATS } from '@/api/types';
import { THREAT_ICONS } from '@/components/badges/ThreatBadge';
import { Button } from '@/components/buttons/Button';
import { IconTile } from '@/components/IconTile';
import { Section } from '@/components/layout/Section';
import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { WatchlistRow } from '@/components/rows/WatchlistRow';
import { Sheet } from '@/components/Sheet';
import { resetFeedFilter, updateFeedFilter, useFeedFilterStore } from '@/stores/feedFilterStore';
import { setStoryGrouping, usePreferencesStore } from '@/stores/preferencesStore';
import { spacing } from '@/theme';
import { toggleValue } from '@/utils/arrays';

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function FilterSheet({ isOpen, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { threats, searchText } = useFeedFilterStore();
  const isGroupingStories = usePreferencesStore((state) => state.isGroupingStories);

  function openWatchlist(): void {
    onClose();
    navigation.navigate('Watchlist');
  }

  function resetFilters(): void {
    resetFeedFilter({ searchText });
    setStoryGrouping(true);
  }

  return (
    <Sheet title={t('feed.filters')} isOpen={isOpen} onClose={onClose}>
      <Section title={t('feed.sheet.threat')}>
        <View>
          {THREATS.map((threat) => (
            <ChoiceRow
              key={threat}
              role="checkbox"
              leading={<IconTile icon={THREAT_ICONS[threat]} color={threat} />}
              title={t(`common.threats.${threat}`)}
              subtitle={t(`feed.sheet.threatDescriptions.${threat}`)}
              isSelected={threats.includes(threat)}
              onPress={() => updateFeedFilter({ threats: toggleValue(threats, threat) })}
            />
          ))}
        </View>
      </Section>
      <Section title={t('feed.sheet.display')}>
        <View>
          <SwitchRow
            leading={<IconTile icon="layers" />}
            title={t('feed.sheet.showEveryItem')}
            subtitle={t('feed.sheet.showEveryItemDescription')}
            isOn={!isGroupingStories}
            onChange={(isOn) => setStoryGrouping(!isOn)}
          />
          <WatchlistRow onPress={openWatchlist} />
        </View>
      </Section>
      <View style={styles.buttons}>
        <Button
          label={t('feed.sheet.reset')}
          variant="secondary"
          onPress={resetFilters}
          style={styles.button}
        />
        <Button label={t('common.done')} onPress={onClose} style={styles.button} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
