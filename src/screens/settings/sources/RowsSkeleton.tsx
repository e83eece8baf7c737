import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { spacing } from '@/theme';

const ROW_COUNT = 6;

export function RowsSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width="45%" />
          <SkeletonBlock width="70%" height={10} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.sm } });
