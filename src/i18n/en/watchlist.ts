export const watchlist = {
  title: 'Watchlist',
  edit: 'Edit watchlist',
  entryCount: '{{count}} of {{limit}} entries',
  summary_zero: 'Countries and keywords that you follow',
  summary_one: '{{count}} entry',
  summary_other: '{{count}} entries',
  add: 'Add a country or keyword',
  followKeyword: 'Follow “{{keyword}}”',
  keywordDescription: 'Keyword in a title or summary',
  countryDescription: 'Country, with its cities and leaders',
  countries: 'Countries',
  keywords: 'Keywords',
  remove: 'Remove {{label}}',
  full: 'Your watchlist is full. It holds {{limit}} entries.',
  usage:
    'The Watchlist chip on the Feed shows news that matches any entry. Alerts can be limited to it too.',
  empty: {
    title: 'Follow what you cover',
    message: 'Add a country such as Sudan, or a keyword such as “El Fasher”.',
  },
} as const;
