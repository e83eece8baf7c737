import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './types';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['watchfloor://'],
  config: {
    // The tabs stay under a linked screen, so Back always leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Map: 'map',
          Feed: 'feed',
          Tension: 'tension',
          Broadcast: 'broadcast',
          Saved: 'saved',
        },
      },
      Article: 'news/:newsId',
      Browser: 'news/:newsId/source',
      Watchlist: 'watchlist',
      PairDetail: 'tension/:pairId',
      Note: 'saved/:savedItemId/note',
      // `region` is dropped, so that opening a link never spends a report.
      Report: { path: 'reports/:reportId?', parse: { region: () => undefined } },
      Player: 'broadcast/:streamId',
      Paywall: 'pro',
      Settings: 'settings',
      Alerts: 'alerts',
      AlertHistory: 'alerts/history',
      DataSources: 'settings/sources',
      Ratings: 'settings/ratings',
      Privacy: 'privacy',
      Terms: 'terms',
    },
  },
};
