export const settings = {
  title: 'Settings',
  subscription: {
    title: 'Subscription',
    pro: 'Watchfloor Pro',
    free: { title: 'Free plan', subtitle: 'News, alerts, broadcasts and four map layers' },
    unknown: { title: 'Plan not checked', subtitle: 'Pro needs a connection once every 24 hours' },
    unconfirmed: {
      title: 'Confirming your purchase',
      subtitle: 'Pro unlocks as soon as this is done',
    },
    upgrade: 'Upgrade to Pro',
    upgradeHint: 'See the plans or restore a purchase',
  },
  following: 'Following',
  appearance: { title: 'Appearance', dark: 'Dark', light: 'Light', system: 'System' },
  data: 'Data and method',
  dataSourcesHint: 'Publishers, their status, and credits',
  ratingsHint: 'Threat levels, regions and stories',
  dataNote:
    'Watchfloor is built on public news feeds and open data. Ratings are automatic and can be wrong, so read the source before you rely on an item.',
  about: 'About',
  version: 'Version',
} as const;
