import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Card } from '../Card';
import { Skeleton, SkeletonBlock } from '../feedback/Skeleton';

const SECOND_LINE_WIDTHS = ['62%', '80%', '48%', '72%', '56%'] as const;

export function NewsListSkeleton() {
  return (
    <Skeleton>
      {SECOND_LINE_WIDTHS.map((width) => (
        <Card key={width} style={styles.card}>
          <SkeletonBlock width="38%" height={16} />
          <SkeletonBlock />
          <SkeletonBlock width={width} />
          <SkeletonBlock width="28%" height={10} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
