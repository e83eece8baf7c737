import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { TextButton, type TextButtonProps } from '../buttons/TextButton';
import { Text } from '../Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: TextButtonProps;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="mono" color="textTertiary" style={styles.title}>
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
  },
  title: { flex: 1, textTransform: 'uppercase' },
  content: { gap: spacing.md },
});
