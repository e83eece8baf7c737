export const alerts = {
  title: 'Alerts',
  status: { off: 'Off', denied: 'Blocked in system settings' },
  push: { title: 'Push alerts', hint: 'Breaking events as they happen' },
  channels: { critical: 'Critical alerts', high: 'High alerts' },
  permission: {
    title: 'Notifications are blocked',
    explanation:
      'Open system settings, choose Notifications and allow them for Watchfloor. Alerts turn on when you come back.',
    openSettings: 'Open system settings',
    openSettingsFailed: 'Could not open system settings. Open them from your home screen.',
    requestFailed: 'Could not turn alerts on. Try again.',
    stillDenied: 'Allow notifications in system settings first.',
    withdrawn: 'Alerts are off: notifications are blocked in system settings.',
    granted: 'Push alerts are on.',
  },
  waitingToSync:
    'Waiting to sync. Your choices are saved on this phone and apply as soon as Watchfloor can be reached.',
  registrationError:
    'This phone could not be registered for alerts, so they may not arrive. Watchfloor keeps trying.',
  threshold: {
    title: 'Threshold',
    critical: { title: 'Critical only', hint: 'The most severe events' },
    all: { title: 'All breaking', hint: 'Critical and High events' },
    count_zero: 'No alerts in the last 7 days',
    count_one: '{{count}} alert in the last 7 days',
    count_other: '{{count}} alerts in the last 7 days',
    note: 'All breaking means Critical and High. A story alerts you once, and again only if it rises to Critical.',
  },
  regions: {
    title: 'Regions',
    selectAll: 'Select all',
    none: 'Choose at least one region, or no alerts will arrive.',
    note: 'News without a region alerts you only when all five are selected.',
  },
  watchlist: {
    title: 'Only my watchlist',
    hint: 'Within your threshold and regions',
    empty: 'Your watchlist is empty, so no alerts will arrive. Add a country or keyword.',
  },
  delivery: 'Delivery',
  priority: {
    title: 'Priority alerts',
    hint: 'Yours are sent first',
    lockedHint: 'With Pro, yours are sent first',
  },
  quietHours: {
    title: 'Quiet hours',
    hint: 'Pause alerts at set times each day',
    range: '{{start}} to {{end}} every day',
    startMinute: { label: 'From', sheetTitle: 'Quiet from' },
    endMinute: { label: 'Until', sheetTitle: 'Quiet until' },
    allowCritical: 'Let Critical through',
    allowCriticalHint: 'Even during quiet hours',
    note: 'Times follow this phone’s time zone ({{timeZone}}). Alerts in quiet hours are skipped, not sent later.',
  },
  history: {
    title: 'Alert history',
    subtitle: 'Sent to this phone in the last 7 days',
    sentAt: 'Sent {{time}}',
    empty: {
      title: 'No alerts yet',
      on: 'When news meets your threshold and regions, the alert is listed here.',
      off: 'Turn on push alerts, and each one that you are sent is listed here.',
      action: 'Alert settings',
    },
  },
} as const;
