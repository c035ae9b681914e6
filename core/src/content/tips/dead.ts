import { ALWAYS, SEA, SHORE, SHORE_CETACEAN, rankedTips, tip } from './entry';

export const DEAD_TIPS = rankedTips('dead', {
  do: [
    tip(
      'children',
      SHORE,
      'Keep children and dogs away.',
      '讓小童和狗隻遠離。',
      '让儿童和狗远离。',
    ),
    tip(
      'photograph',
      ALWAYS,
      'Photograph the whole body, and any wounds or fishing gear.',
      '拍下整具屍體，以及任何傷口或漁具。',
      '拍下尸体全貌，以及伤口或渔具。',
    ),
    tip(
      'drift',
      SEA,
      'Note which way it is drifting.',
      '留意屍體漂往哪個方向。',
      '留意尸体漂向哪里。',
    ),
    tip(
      'size',
      ALWAYS,
      'Note its size, and how responders can reach it.',
      '留意屍體的大小，以及人員可如何到達。',
      '留意尸体的大小，以及工作人员如何到达。',
    ),
    tip(
      'call',
      ALWAYS,
      'Call the hotline and say where and when you found it.',
      '致電熱線，說明發現的地點和時間。',
      '拨打热线，说明发现的地点和时间。',
    ),
  ],
  dont: [
    tip(
      'enter-water',
      SEA,
      'Don’t get into the water. A carcass can draw sharks.',
      '切勿下水，屍體可能引來鯊魚。',
      '不要下水，尸体可能引来鲨鱼。',
    ),
    tip('touch', ALWAYS, 'Don’t touch it.', '切勿觸摸屍體。', '不要触摸尸体。'),
    tip(
      'bloated',
      SHORE_CETACEAN,
      'Don’t go near a swollen whale. It can burst.',
      '切勿走近發脹的鯨屍，它可能爆裂。',
      '不要靠近胀大的鲸尸，它可能爆裂。',
    ),
    tip(
      'tow',
      SEA,
      'Don’t tow it or bring it aboard unless responders tell you to.',
      '除非救援人員指示，切勿拖走屍體或搬上船。',
      '除非救援人员要求，不要拖走尸体或搬上船。',
    ),
    tip('bury', SHORE, 'Don’t move or bury it.', '切勿搬動或掩埋屍體。', '不要搬动或掩埋尸体。'),
    tip(
      'take',
      ALWAYS,
      'Don’t take any part of it.',
      '切勿取走屍體的任何部分。',
      '不要拿走尸体的任何部分。',
    ),
    tip(
      'remove-gear',
      ALWAYS,
      'Don’t remove any net, rope or hook.',
      '切勿移除屍體上的漁網、繩索或魚鈎。',
      '不要取下尸体上的渔网、绳索或鱼钩。',
    ),
  ],
});
