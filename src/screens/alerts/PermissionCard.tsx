import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';
import { showNotice } from '@/utils/notices';

export function PermissionCard() {
  const { t } = useTranslation();

  async function openSystemSettings(): Promise<void> {
    try {
      await Linking.openSettings();
    } catch {
      showNotice('warning', t('alerts.permission.openSettingsFailed'));
    }
  }

  return (
    <Card role="alert" style={styles.card}>
      <View style={styles.header}>
        <Icon name="notifications-off" size={18} color="high" />
        <Text variant="headline" style={styles.title}>
          {t('alerts.permission.title')}
        </Text>
      </View>
      <Text variant="label" weight="regular" color="textSecondary">
        {t('alerts.permission.explanation')}
      </Text>
      <Button
        label={t('alerts.permission.openSettings')}
        onPress={openSystemSettings}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  button: { marginTop: spacing.xs },
});
