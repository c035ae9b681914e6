// Advice that holds for a live animal in more than one kind of trouble.
import { ALWAYS, SHORE, SHORE_CETACEAN, SHORE_TURTLE, tip } from './entry';

export const CALL = tip(
  'call',
  ALWAYS,
  'Call the hotline now and say where it is.',
  '立即致電熱線，說明動物的位置。',
  '立即拨打热线，说明动物的位置。',
);

export const KEEP_SKIN_WET = tip(
  'wet-skin',
  SHORE_CETACEAN,
  'If it is safe, keep its skin wet and shaded, with the blowhole clear.',
  '在安全情況下為牠遮蔭、保持皮膚濕潤，噴氣孔要暢通。',
  '在确保安全时为它遮阳、保持皮肤湿润，呼吸孔要畅通。',
);

export const SHELTER_TURTLE = tip(
  'shelter',
  SHORE_TURTLE,
  'In heat, shade it and keep its shell damp, nostrils clear. In cold, keep it dry and out of the wind.',
  '天熱時遮蔭並弄濕龜殼，避開鼻孔；天冷時保持乾爽和擋風。',
  '天热时遮阳并打湿龟壳，避开鼻孔；天冷时保持干燥并挡风。',
);

export const KEEP_CROWDS_AWAY = tip(
  'crowds',
  SHORE,
  'Keep crowds, dogs and noise away.',
  '請人群和狗隻遠離，保持安靜。',
  '让人群和狗远离，保持安静。',
);

export const KEEP_WATCH = tip(
  'watch',
  ALWAYS,
  'Stay and keep watch if you safely can. Help can take hours.',
  '如情況安全，請留守觀察；救援可能需時數小時。',
  '如果安全，请留下观察；救援可能需要几个小时。',
);

export const NO_RETURN_TO_SEA = tip(
  'return',
  SHORE,
  'Don’t push it back into the sea.',
  '切勿把牠推回海中。',
  '不要把它推回海里。',
);

export const NO_COVERING_BLOWHOLE = tip(
  'blowhole',
  SHORE_CETACEAN,
  'Don’t cover the blowhole on top of its head, or let water into it.',
  '切勿遮蓋頭頂的噴氣孔，或讓水流入。',
  '不要盖住头顶的呼吸孔，也不要让水流入。',
);

export const NO_TURNING_TURTLE = tip(
  'turn-over',
  SHORE_TURTLE,
  'Don’t turn it on its back or warm it quickly.',
  '切勿把牠反轉，或急速為牠加溫。',
  '不要把它翻过来，也不要给它快速升温。',
);

export const NO_MOVING = tip(
  'move',
  ALWAYS,
  'Don’t lift or move it unless responders tell you to.',
  '除非救援人員指示，切勿抬起或搬動牠。',
  '除非救援人员要求，不要抬起或搬动它。',
);
