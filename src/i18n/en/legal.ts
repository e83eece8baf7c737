export const legal = {
  Privacy: {
    title: 'Privacy',
    introduction:
      'Watchfloor has no accounts, advertising or analytics. It never asks for your name, email address, contacts or location.',
    sections: [
      {
        title: 'On your phone',
        text: 'Saved items and notes are kept on this phone and are never sent to our server. They leave it only when you share or export them, or in your phone’s own backups. Deleting the app deletes them.',
      },
      {
        title: 'Your install identifier',
        text: 'The app makes a random identifier and sends it with its requests. Our server uses it to find your alert settings, reports and subscription, and to limit request rates. It is not derived from you or your phone.',
      },
      {
        title: 'What our server keeps',
        text: 'For alerts: your push token, your alert settings, including your watchlist, quiet hours and time zone, and a record of the alerts sent in the last 7 days. For Pro: the store’s identifier for your subscription, its plan and dates, and the reports that you asked for in the last 30 days.',
      },
      {
        title: 'What it does not keep',
        text: 'Searches, filters and requests for articles reach our server, with your IP address, so that it can answer. The Watchfloor server does not store them or write them to its logs.',
      },
      {
        title: 'Situation reports',
        text: 'The AI model receives the region and its news items. It receives nothing about you.',
      },
      {
        title: 'Other companies',
        text: 'Apple or Google handles payment, delivers alerts and supplies the map view, under its own privacy policy. We never see your payment details. When you open a source or play a stream, your phone connects to that publisher, which sees your IP address and may set cookies. We do not sell your data.',
      },
      {
        title: 'Your choices',
        text: 'You can use Watchfloor without alerts or a subscription, and turn alerts off at any time. Deleting the app does not by itself delete what our server keeps. On iPhone, the install identifier can survive a reinstall.',
      },
    ],
  },
  Terms: {
    title: 'Terms of use',
    introduction:
      'By using Watchfloor you accept these terms, along with those of the store that you installed it from.',
    sections: [
      {
        title: 'What Watchfloor is',
        text: 'A research tool built on public sources, for personal or professional use. It is not an emergency warning service. Do not rely on it for safety, navigation, targeting or financial decisions.',
      },
      {
        title: 'Accuracy',
        text: 'Ratings, locations and scores are computed automatically and can be wrong or late. The alert tier is our own measure, not any government’s. Map features are approximate. Situation reports are written by an AI model: check the cited sources before you use one.',
      },
      {
        title: 'Pro subscription',
        text: 'Your store account is charged the price shown when you confirm. The subscription renews each month or year unless you cancel in the store at least 24 hours before the period ends. Deleting the app does not cancel it. The store handles refunds.',
      },
      {
        title: 'What Pro covers',
        text: 'A subscription works on the five installs that most recently bought or restored it in the same store. Each can make 20 reports a day, within 100 attempts a day for the subscription. Pro works offline for 24 hours. Saved reports stay readable after it ends.',
      },
      {
        title: 'Other people’s content',
        text: 'Articles, streams and source data belong to their publishers. Listing a source is not an endorsement, and a source can disappear without notice.',
      },
      {
        title: 'Fair use of the service',
        text: 'Do not resell or bulk-copy the data, get around its limits, disrupt the service or use it to break the law.',
      },
      {
        title: 'Liability',
        text: 'Watchfloor is provided as it is, and may change or be unavailable. As far as the law allows, we are not liable for losses that come from relying on it. Your statutory consumer rights are not affected.',
      },
    ],
  },
} as const;
