import { ALWAYS, SEA, SHORE, rankedTips, tip } from './entry';
import {
  CALL,
  KEEP_CROWDS_AWAY,
  KEEP_SKIN_WET,
  KEEP_WATCH,
  NO_COVERING_BLOWHOLE,
  NO_MOVING,
  NO_RETURN_TO_SEA,
  NO_TURNING_TURTLE,
  SHELTER_TURTLE,
} from './live-animal';

export const INJURED_TIPS = rankedTips('injured', {
  do: [
    KEEP_SKIN_WET,
    SHELTER_TURTLE,
    tip(
      'slow',
      SEA,
      'Keep your distance. In a boat, slow right down.',
      '保持距離；駕船的話要盡量減速。',
      '保持距离；如果在驾船，请尽量减速。',
    ),
    KEEP_CROWDS_AWAY,
    tip(
      'photograph',
      ALWAYS,
      'Photograph any wounds without touching them.',
      '拍下傷口，但不要觸碰。',
      '拍下伤口，但不要触碰。',
    ),
    tip(
      'heading',
      SEA,
      'Note which way it is heading, and whether it can dive.',
      '留意牠游往哪個方向，以及能否下潛。',
      '留意它游向哪里，以及能否下潜。',
    ),
    KEEP_WATCH,
    CALL,
  ],
  dont: [
    NO_RETURN_TO_SEA,
    NO_COVERING_BLOWHOLE,
    tip(
      'enter-water',
      SEA,
      'Don’t get into the water or touch it.',
      '切勿下水或觸摸牠。',
      '不要下水或触摸它。',
    ),
    tip('chase', SEA, 'Don’t chase or herd it.', '切勿追逐或驅趕牠。', '不要追逐或驱赶它。'),
    tip('feed', SEA, 'Don’t throw it food.', '切勿向牠拋擲食物。', '不要向它投喂食物。'),
    tip(
      'treat',
      ALWAYS,
      'Don’t treat its wounds or pull anything out.',
      '切勿自行處理傷口或拔出異物。',
      '不要自行处理伤口或拔出异物。',
    ),
    tip(
      'food-or-drink',
      SHORE,
      'Don’t put food or water in its mouth.',
      '切勿把食物或水放進牠口中。',
      '不要往它嘴里喂食或灌水。',
    ),
    NO_TURNING_TURTLE,
    NO_MOVING,
    tip(
      'risk',
      ALWAYS,
      'Don’t put yourself in danger to reach it.',
      '切勿為接近牠而冒險。',
      '不要为了靠近它而冒险。',
    ),
  ],
});
