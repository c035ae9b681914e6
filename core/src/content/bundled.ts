import { DEFAULT_REGION } from '../position/regions';
import { STATUSES } from '../reports/vocabulary';
import type { Content } from './schemas';
import { VISITING_DOLPHINS } from './species/dolphins';
import { RESIDENTS } from './species/residents';
import { TURTLES } from './species/turtles';
import { VISITING_WHALES } from './species/whales';
import { DEAD_TIPS } from './tips/dead';
import { ENTANGLED_TIPS } from './tips/entangled';
import { INJURED_TIPS } from './tips/injured';
import { LIVE_STRANDED_TIPS } from './tips/live-stranded';
import { SIGHTING_TIPS } from './tips/sighting';
import { trilingual } from './trilingual';
import { ALL_DAY } from './vocabulary';

const updatedAt = '2027-01-07T00:00:00.000Z';

/** Raised by each release that changes the content, so that an app can recognise an older server. */
export const BUNDLE_VERSION = 2;

/** What the app ships with and the server starts from. Reports and operators rely on its ids. */
export const BUNDLED_CONTENT: Content = {
  species: [...RESIDENTS, ...TURTLES, ...VISITING_DOLPHINS, ...VISITING_WHALES].map(
    (entry, index) => ({
      id: entry.scientificName.toLowerCase().replace(/ /g, '-'),
      order: (index + 1) * 10,
      updatedAt,
      ...entry,
    }),
  ),
  tips: [...SIGHTING_TIPS, ...LIVE_STRANDED_TIPS, ...INJURED_TIPS, ...ENTANGLED_TIPS, ...DEAD_TIPS],
  contacts: [
    {
      id: 'hong-kong-hotline',
      region: DEFAULT_REGION,
      name: trilingual(
        'Government hotline, for the AFCD and OPCFHK stranding team',
        '政府熱線（轉介漁護署及香港海洋公園保育基金）',
        '政府热线（转交渔护署及香港海洋公园保育基金）',
      ),
      phone: '1823',
      appliesTo: [...STATUSES],
      hours: ALL_DAY,
      updatedAt,
    },
  ],
  operator: null,
  retiredSpecies: [],
};
