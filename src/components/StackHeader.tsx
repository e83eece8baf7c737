import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** Shows Close in place of Back. */
  isModal?: boolean;
}

/** The header of a pushed screen. `children` are its icon buttons. */
export function StackHeader({ title, subtitle, isModal, children }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        accessibilityLabel={t(isModal ? 'common.close' : 'common.back')}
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
