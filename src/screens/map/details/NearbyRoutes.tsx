import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Chip } from '@/components/inputs/Chip';
import { ChipGroup } from '@/components/inputs/ChipGroup';
import { Text } from '@/components/Text';
import { useIsPro } from '@/hooks/useEntitlement';

interface NearbyRoutesProps {
  title: string;
  routes: Schemas['FeatureReference'][];
  onPress: (routeId: string) => void;
}

export function NearbyRoutes({ title, routes, onPress }: NearbyRoutesProps) {
  const icon = useIsPro() ? undefined : 'lock-closed';
  if (routes.length === 0) return null;

  return (
    <View>
      <Text variant="caption" color="textTertiary">
        {title}
      </Text>
      <ChipGroup>
        {routes.map(({ id, name }) => (
          <Chip key={id} role="button" label={name} icon={icon} onPress={() => onPress(id)} />
        ))}
      </ChipGroup>
    </View>
  );
}
