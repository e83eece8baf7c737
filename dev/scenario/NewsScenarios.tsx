import { useState } from 'react';

import { UpstreamButton } from './UpstreamButton';

const EXAMPLE_TITLES = [
  'Missile strike hits grain terminal in Odesa',
  'Airstrike reported near Timbuktu in northern Mali',
  'Protest over fuel prices fills central Lima',
];

export function NewsScenarios() {
  const [title, setTitle] = useState(EXAMPLE_TITLES[0]);

  return (
    <fieldset>
      <legend>News</legend>
      <input
        aria-label="Headline"
        list="example-titles"
        value={title}
        onChange={(event) => setTitle(event.target.value)}
      />
      <datalist id="example-titles">
        {EXAMPLE_TITLES.map((exampleTitle) => (
          <option key={exampleTitle}>{exampleTitle}</option>
        ))}
      </datalist>
      <UpstreamButton label="Publish item" path="/scenario/items" body={{ title }} />
    </fieldset>
  );
}
