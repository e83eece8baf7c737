export const dataSources = {
  title: 'Data sources',
  segments: { news: 'News', credits: 'Map and credits' },
  summary_one: '{{healthyCount}} of {{count}} source is up to date.',
  summary_other: '{{healthyCount}} of {{count}} sources are up to date.',
  newsNote: 'Headlines and summaries come from each publisher’s own feed and belong to it.',
  search: 'Search sources',
  worldwide: 'Worldwide',
  ownership: { independent: 'Independent', public: 'Public broadcaster', state: 'State media' },
  statuses: { healthy: 'Up to date', pending: 'Waiting', failing: 'Failing', gone: 'Closed' },
  lastRead: 'Read {{timeAgo}}',
  neverRead: 'Not read yet',
  empty: { title: 'No sources yet', message: 'Pull down to check again in a minute.' },
  noMatch: { title: 'No source matches', message: 'Try a publisher’s name or a region.' },
  notes: {
    baseMap: {
      title: 'Base map and place names',
      text: 'Natural Earth (public domain) and GeoNames (CC BY 4.0). Borders are the internationally recognised ones; disputed stretches are dashed.',
    },
    layers: {
      title: 'Map layers',
      text: 'Compiled with an AI model from public knowledge. Each card says which facts were checked against which source. Routes and zones are schematic.',
    },
    quakes: {
      title: 'Earthquakes',
      text: 'US Geological Survey (public domain): magnitude 2.5 or more in the last 7 days. Outside the US, events below about 4.5 are often missing.',
    },
    streams: {
      title: 'Channels and webcams',
      text: 'Played straight from each broadcaster or camera operator. Some are not available in every country.',
    },
  },
  credits: 'Checked against',
} as const;
