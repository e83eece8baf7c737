import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Callout } from '@/components/feedback/Callout';

import type { CheckoutStatus } from './useCheckout';

const INFO = { icon: 'information-circle', iconColor: 'textSecondary' } as const;
const WAITING = { icon: 'time', iconColor: 'medium' } as const;
const FAILURE = { icon: 'alert-circle', iconColor: 'critical' } as const;

const MESSAGE_ICONS = {
  cancelled: INFO,
  nothingToRestore: INFO,
  pending: WAITING,
  unconfirmed: WAITING,
  rejected: FAILURE,
  storeError: FAILURE,
  storeTimeout: FAILURE,
  plansUnavailable: FAILURE,
};

type MessageKey = keyof typeof MESSAGE_ICONS;

function isMessageKey(status: string): status is MessageKey {
  return status in MESSAGE_ICONS;
}

/** Renders nothing for a status that needs no explanation. */
export function CheckoutMessage({ status }: { status: CheckoutStatus | MessageKey }) {
  const { t } = useTranslation();

  useEffect(() => {
    if (!isMessageKey(status)) return;
    AccessibilityInfo.announceForAccessibility(t(`paywall.messages.${status}`));
  }, [status, t]);

  if (!isMessageKey(status)) return null;
  return <Callout {...MESSAGE_ICONS[status]}>{t(`paywall.messages.${status}`)}</Callout>;
}
