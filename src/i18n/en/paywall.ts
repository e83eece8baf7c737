export const paywall = {
  tagline: 'The whole picture, as it changes.',
  benefits: {
    layers: { title: 'All ten map layers', subtitle: 'Nuclear, pipelines, cables, cyber and more' },
    tension: { title: 'Tension dashboard', subtitle: 'Alert tier, anomalies and country pairs' },
    reports: {
      title: 'AI situation reports',
      subtitle: '20 a day, with the sources for each point',
    },
    alerts: { title: 'Priority alerts', subtitle: 'Yours go out first. Future features included' },
  },
  choosePlan: 'Choose a plan',
  plans: {
    yearly: {
      name: 'Yearly',
      subscribe: 'Subscribe for {{price}} a year',
      renewal: 'Renews each year until you cancel in the store.',
    },
    monthly: {
      name: 'Monthly',
      subscribe: 'Subscribe for {{price}} a month',
      renewal: 'Renews each month until you cancel in the store.',
    },
  },
  pricePerMonth: '{{price}} a month',
  saving: 'save {{percent}}%',
  cancelAnyTime: 'Cancel any time',
  loadingPlans: 'Loading plans…',
  purchasing: 'Waiting for the store…',
  restore: 'Restore',
  restoring: 'Restoring…',
  terms: 'Terms',
  privacy: 'Privacy',
  continue: 'Continue',
  confirmations: {
    purchased: 'Welcome to Pro',
    restored: 'Your subscription is restored',
    alreadyPro: 'You have Pro',
  },
  messages: {
    pending: 'Your payment is waiting for approval. Pro unlocks as soon as the store confirms it.',
    cancelled: 'Cancelled. You have not been charged.',
    nothingToRestore: 'No subscription to restore. Check which store account this phone uses.',
    unconfirmed: 'Your purchase is safe. Pro unlocks by itself as soon as we can confirm it.',
    rejected:
      'We could not verify this purchase. Try Restore later. If you were charged and Pro stays locked, ask the store for a refund.',
    storeError: 'The store could not complete this. Your plan has not changed. Try again.',
    storeTimeout: 'The store is taking too long. Your plan has not changed. Try again.',
    plansUnavailable: 'Could not get prices from the store. Check your connection and try again.',
  },
} as const;
