import { trilingual } from '../trilingual';
import { fieldMarks, type SpeciesEntry } from './entry';

export const RESIDENTS: SpeciesEntry[] = [
  {
    scientificName: 'Sousa chinensis',
    commonName: trilingual('Chinese white dolphin', '中華白海豚', '中华白海豚'),
    otherNames: [
      'Indo-Pacific humpback dolphin',
      'Pink dolphin',
      'CWD',
      '粉紅海豚',
      '粉红海豚',
      '白忌',
    ],
    group: 'cetacean',
    taxonId: 220226,
    idFeatures: fieldMarks(
      [
        'Adults are pink, the young are spotted and calves are dark grey',
        '成年呈粉紅色，少年期滿佈斑點，幼豚則是深灰色',
        '成年个体呈粉红色，青少年个体有斑点，幼崽为深灰色',
      ],
      ['Long, narrow beak', '嘴喙又長又窄', '吻部细长'],
      ['Low dorsal fin on a wide base', '背鰭矮，基部寬闊', '背鳍低矮，基部宽'],
    ),
    lengthMinM: 2,
    lengthMaxM: 2.7,
    conservationStatus: 'VU',
    presence: 'resident',
    localNote: trilingual(
      'Lives here all year, mainly off west Lantau.',
      '全年在本港生活，主要見於大嶼山以西水域。',
      '常年生活在香港，主要见于大屿山以西海域。',
    ),
    lookAlikeIds: [
      'neophocaena-phocaenoides',
      'tursiops-truncatus',
      'tursiops-aduncus',
      'grampus-griseus',
    ],
    imageKeys: [],
    updatedAt: '2027-01-09T00:00:00.000Z',
  },
  {
    scientificName: 'Neophocaena phocaenoides',
    commonName: trilingual('Indo-Pacific finless porpoise', '江豚', '印太江豚'),
    otherNames: ['印度太平洋江豚'],
    group: 'cetacean',
    taxonId: 254985,
    idFeatures: fieldMarks(
      ['No dorsal fin at all', '完全沒有背鰭', '完全没有背鳍'],
      ['Round head with no beak', '頭部渾圓，沒有嘴喙', '头部圆钝，没有突出的吻'],
      ['Small, and grey to black all over', '體型細小，全身灰黑色', '体形小，全身灰黑色'],
    ),
    lengthMinM: 1.4,
    lengthMaxM: 1.75,
    conservationStatus: 'VU',
    presence: 'resident',
    localNote: trilingual(
      'Lives here all year, in southern and eastern waters.',
      '全年在本港生活，見於南面及東面水域。',
      '常年生活在香港，见于南部和东部海域。',
    ),
    lookAlikeIds: ['sousa-chinensis', 'kogia-breviceps', 'kogia-sima'],
    imageKeys: [],
  },
];
