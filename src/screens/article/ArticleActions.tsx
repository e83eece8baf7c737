import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NewsItem } from '@/api/types';
import { Button } from '@/components/buttons/Button';
import { GenerateReportButton } from '@/components/buttons/GenerateReportButton';
import { ActionBar } from '@/components/layout/ActionBar';
import { useSaveToggle } from '@/hooks/useSaveToggle';
import { spacing } from '@/theme';

export function ArticleActions({ item }: { item: NewsItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSaved, toggleSaved } = useSaveToggle({ kind: 'news', snapshot: item });

  return (
    <ActionBar>
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('article.readSource')}
          onPress={() => navigation.navigate('Browser', { newsId: item.id })}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          label={t(isSaved ? 'saving.saved' : 'saving.save')}
          onPress={toggleSaved}
          style={styles.button}
        />
      </View>
      <GenerateReportButton
        onGenerate={() => navigation.navigate('Report', { region: item.region ?? undefined })}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
