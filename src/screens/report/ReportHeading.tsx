import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

export function ReportHeading({ title, caption }: { title: string; caption: string }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="subtitle">
        {title}
      </Text>
      <View style={styles.captionLine}>
        <Icon name="sparkles" size={12} color="textTertiary" />
        <Text variant="caption" color="textTertiary" style={styles.caption}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  captionLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  caption: { flex: 1 },
});
