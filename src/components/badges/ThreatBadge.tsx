import { useTranslation } from 'react-i18next';

import type { Threat } from '@/api/types';

import { Badge } from './Badge';
import type { IconName } from '../Icon';

export const THREAT_ICONS: Record<Threat, IconName> = {
  critical: 'warning',
  high: 'alert-circle',
  medium: 'remove-circle',
  low: 'ellipse-outline',
};

export function ThreatBadge({ threat }: { threat: Threat }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.threats.${threat}`)} color={threat} icon={THREAT_ICONS[threat]} />;
}
