export const subscription = {
  plans: { yearly: 'Yearly plan', monthly: 'Monthly plan' },
  renews: 'Renews {{date}}',
  ends: 'Ends {{date}}',
  activeUntil: 'Active until {{date}}',
  manage: 'Manage subscription',
  manageHint: 'Opens your subscriptions in the store',
  manageFailed: 'Could not open the store. Try again.',
} as const;
