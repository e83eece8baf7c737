import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme';

export function TextSections({
  sections,
}: {
  sections: readonly { title: string; text: string }[];
}) {
  return sections.map(({ title, text }) => (
    <View key={title} style={styles.section}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text color="textSecondary" selectable>
        {text}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({ section: { gap: spacing.xs, marginTop: spacing.sm } });
