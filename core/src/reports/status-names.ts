import type { Translated } from '../language';
import type { AnimalGroup, Status } from './vocabulary';

export const STATUS_NAMES: Record<Status, Translated> = {
  sighting: { en: 'Free-swimming sighting', 'zh-Hant': '目擊自由游動', 'zh-Hans': '目击自由游动' },
  live_stranded: { en: 'Live stranded', 'zh-Hant': '活體擱淺', 'zh-Hans': '活体搁浅' },
  injured: { en: 'Injured', 'zh-Hant': '受傷', 'zh-Hans': '受伤' },
  entangled: { en: 'Entangled or hooked', 'zh-Hant': '被纏或中鈎', 'zh-Hans': '被缠绕或钩住' },
  dead: { en: 'Dead', 'zh-Hant': '已死亡', 'zh-Hans': '已死亡' },
};

export const GROUP_NAMES: Record<AnimalGroup, Translated> = {
  cetacean: { en: 'Dolphin or whale', 'zh-Hant': '海豚或鯨魚', 'zh-Hans': '海豚或鲸' },
  turtle: { en: 'Sea turtle', 'zh-Hant': '海龜', 'zh-Hans': '海龟' },
  unknown: { en: 'Not sure', 'zh-Hant': '不確定', 'zh-Hans': '不确定' },
};
