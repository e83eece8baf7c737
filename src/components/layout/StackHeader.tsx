import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { IconButton } from '../buttons/IconButton';
import { Text } from '../Text';

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
}

/** The header of a pushed screen. `children` are its icon buttons. */
export function StackHeader({ title, subtitle, children }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.text}>
        {title ? (
          <Text role="heading" variant="headline" numberOfLines={subtitle ? 1 : 2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="textTertiary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, marginLeft: spacing.xs },
});
