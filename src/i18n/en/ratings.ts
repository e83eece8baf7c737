export const ratings = {
  title: 'How ratings work',
  introduction:
    'Every item starts at Low. Fixed rules then look for words in its headline and summary, and the highest level that matches wins. Each article shows the words behind its rating.',
  levelsTitle: 'Threat levels',
  levels: {
    critical:
      'Missile strikes, invasions, coups and nuclear matters; attacks with 20 or more dead; disasters with 100 or more.',
    high: 'Airstrikes and other attacks, mobilisation, blockades and sabotage; disasters with 20 or more dead.',
    medium:
      'Sanctions, protests, ceasefire talks, diplomatic disputes, arms deals and military exercises.',
    low: 'Everything else.',
  },
  sections: [
    {
      title: 'Exceptions',
      text: 'A word used in a civil, figurative or historical sense does not count: nuclear medicine, a pitch invasion, “since the 2022 invasion”.',
    },
    {
      title: 'Regions',
      text: 'The region follows the places that an item names. Where it happens outranks who acts. Türkiye, Egypt and Iran are Middle East; Russia and the Caucasus are Europe; Central Asia and Oceania are Asia. An item that names no place appears only under All.',
    },
    {
      title: 'Stories',
      text: 'Reports of one event within 48 hours form a story. Its source count is the number of different publishers. They may all repeat one wire report, so it is not proof.',
    },
    {
      title: 'Limits',
      text: 'A rating reflects the wording of a report, not whether it is true. No person reviews it, and the rules can miss a serious event or overrate a minor one.',
    },
  ],
} as const;
