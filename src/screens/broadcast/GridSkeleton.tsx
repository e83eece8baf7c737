import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { createStyleHook, spacing } from '@/theme';

import { gridStyles } from './gridStyles';
import { THUMBNAIL_HEIGHT } from './StreamThumbnail';

const ROW_COUNT = 4;

function TileSkeleton() {
  const styles = useStyles();

  return (
    <View style={gridStyles.cell}>
      <Card isPadded={false}>
        <View style={styles.thumbnail} />
        <View style={styles.caption}>
          <SkeletonBlock width="75%" />
          <SkeletonBlock width="45%" height={10} />
        </View>
      </Card>
    </View>
  );
}

export function GridSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={gridStyles.row}>
          <TileSkeleton />
          <TileSkeleton />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyleHook((colors) => ({
  thumbnail: { height: THUMBNAIL_HEIGHT, backgroundColor: colors.border },
  caption: { gap: spacing.sm, padding: spacing.md },
}));
