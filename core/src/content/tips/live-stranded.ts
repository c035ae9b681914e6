import { ALWAYS, SEA, SHORE_CETACEAN, TURTLE, rankedTips, tip } from './entry';
import {
  CALL,
  KEEP_CROWDS_AWAY,
  KEEP_SKIN_WET,
  KEEP_WATCH,
  NO_COVERING_BLOWHOLE,
  NO_MOVING,
  NO_TURNING_TURTLE,
  SHELTER_TURTLE,
} from './live-animal';

export const LIVE_STRANDED_TIPS = rankedTips('live_stranded', {
  do: [
    KEEP_SKIN_WET,
    SHELTER_TURTLE,
    tip(
      'stand-off',
      SEA,
      'In a boat, wait at a distance with the engine in neutral.',
      '在船上的話，轉空檔並保持距離等候。',
      '如果在船上，挂空挡并保持距离等候。',
    ),
    tip(
      'may-be-alive',
      TURTLE,
      'Treat it as alive, even if it does not move.',
      '即使牠一動不動，也要當作仍然生還。',
      '即使它一动不动，也要当作还活着。',
    ),
    KEEP_CROWDS_AWAY,
    KEEP_WATCH,
    tip(
      'tide',
      ALWAYS,
      'Note its size, and whether the tide is rising or falling.',
      '留意牠的大小，以及正在潮漲還是潮退。',
      '留意它的大小，以及正在涨潮还是退潮。',
    ),
    CALL,
  ],
  dont: [
    tip(
      'refloat',
      ALWAYS,
      'Don’t push it back or drag it out to sea.',
      '切勿把牠推回或拖回大海。',
      '不要把它推回或拖回大海。',
    ),
    NO_COVERING_BLOWHOLE,
    tip(
      'tail',
      SHORE_CETACEAN,
      'Don’t go near its tail or breathe in its breath.',
      '切勿靠近牠的尾部，或吸入牠呼出的氣。',
      '不要靠近它的尾部，也不要吸入它呼出的气。',
    ),
    tip(
      'surf',
      SEA,
      'Don’t go into surf or deep water.',
      '切勿走進浪區或深水處。',
      '不要进入浪区或深水区。',
    ),
    tip('herd', SEA, 'Don’t herd it with a boat.', '切勿用船驅趕牠。', '不要用船驱赶它。'),
    NO_MOVING,
    NO_TURNING_TURTLE,
    tip(
      'feed',
      ALWAYS,
      'Don’t give it anything to eat or drink.',
      '切勿餵食或餵水。',
      '不要喂食或喂水。',
    ),
  ],
});
