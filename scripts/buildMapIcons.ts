// Writes the SVG paths of the map's icons. The whole icon font would add 1.5 MB to the app.
import { writeFileSync } from 'node:fs';

import * as icons from '@mdi/js';

const ICON_PATHS = {
  conflict: icons.mdiSwordCross,
  base: icons.mdiShieldStar,
  chokepoint: icons.mdiAnchor,
  quake: icons.mdiPulse,
  nuclear: icons.mdiRadioactive,
  pipeline: icons.mdiPipe,
  cable: icons.mdiTransitConnectionVariant,
  cyber: icons.mdiBug,
  movement: icons.mdiNavigationVariant,
  energy: icons.mdiLightningBolt,
  radar: icons.mdiRadar,
};

writeFileSync('assets/map/icon-paths.json', `${JSON.stringify(ICON_PATHS, null, 2)}\n`);
