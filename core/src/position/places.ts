import type { Language } from '../language';
import type { Coordinates } from './coordinates';

// Towns and villages are from GeoNames (geonames.org, CC BY 4.0). The other points and most Chinese
// names are model-made, and were checked by plotting them on the bundled coastline.

export interface Place extends Coordinates {
  name: Record<Language, string>;
}

export function place(en: string, hant: string, hans: string, lat: number, lng: number): Place {
  return { name: { en, 'zh-Hant': hant, 'zh-Hans': hans }, lat, lng };
}

export const HONG_KONG = place('Hong Kong', '香港', '香港', 22.29, 114.17);

/** Only those small enough that a distance from their middle means something. */
export const HONG_KONG_ISLANDS = [
  place('Cheung Chau', '長洲', '长洲', 22.2109, 114.0279),
  place('Ma Wan', '馬灣', '马湾', 22.3523, 114.06),
  place('Lung Kwu Chau', '龍鼓洲', '龙鼓洲', 22.377, 113.883),
  place('Sha Chau', '沙洲', '沙洲', 22.347, 113.888),
  place('Soko Islands', '索罟群島', '索罟群岛', 22.163, 113.91),
  place('Shek Kwu Chau', '石鼓洲', '石鼓洲', 22.195, 113.988),
  place('Peng Chau', '坪洲', '坪洲', 22.286, 114.04),
  place('Po Toi', '蒲台島', '蒲台岛', 22.169, 114.262),
  place('Tung Lung Chau', '東龍洲', '东龙洲', 22.248, 114.29),
  place('Ninepin Group', '果洲群島', '果洲群岛', 22.261, 114.351),
  place('Tap Mun', '塔門', '塔门', 22.477, 114.361),
  place('Kat O', '吉澳', '吉澳', 22.548, 114.293),
  place('Tung Ping Chau', '東平洲', '东平洲', 22.542, 114.432),
  place('The Brothers', '大小磨刀', '大小磨刀', 22.332, 113.972),
  place('Waglan Island', '橫瀾島', '横澜岛', 22.182, 114.303),
  place('Hei Ling Chau', '喜靈洲', '喜灵洲', 22.252, 114.037),
  place('Tsing Yi', '青衣', '青衣', 22.345, 114.098),
  place('Kau Sai Chau', '滘西洲', '滘西洲', 22.362, 114.314),
  place('Basalt Island', '火石洲', '火石洲', 22.315, 114.366),
  place('Port Island', '赤洲', '赤洲', 22.501, 114.36),
];

export const HONG_KONG_SHORES = [
  place('Tai O', '大澳', '大澳', 22.2552, 113.8631),
  place('Tung Chung', '東涌', '东涌', 22.2878, 113.9424),
  place('Pui O', '貝澳', '贝澳', 22.246, 113.9782),
  place('Discovery Bay', '愉景灣', '愉景湾', 22.3, 114.0167),
  place('Tuen Mun', '屯門', '屯门', 22.3917, 113.9716),
  place('Ting Kau', '汀九', '汀九', 22.3696, 114.0791),
  place('Tsuen Wan', '荃灣', '荃湾', 22.3714, 114.1133),
  place('Yung Shue Wan', '榕樹灣', '榕树湾', 22.2262, 114.1124),
  place('Sok Kwu Wan', '索罟灣', '索罟湾', 22.2045, 114.1316),
  place('Kennedy Town', '堅尼地城', '坚尼地城', 22.2828, 114.1295),
  place('Central', '中環', '中环', 22.283, 114.1585),
  place('Aberdeen', '香港仔', '香港仔', 22.248, 114.1529),
  place('Stanley', '赤柱', '赤柱', 22.2185, 114.2124),
  place('Shek O', '石澳', '石澳', 22.2334, 114.2512),
  place('Shau Kei Wan', '筲箕灣', '筲箕湾', 22.2777, 114.2286),
  place('Sai Kung', '西貢', '西贡', 22.3833, 114.2667),
  place('Wu Kai Sha', '烏溪沙', '乌溪沙', 22.4302, 114.2421),
  place('Tai Po', '大埔', '大埔', 22.4501, 114.1688),
  place('Tai Mei Tuk', '大美督', '大美督', 22.4745, 114.2346),
  place('Sha Tau Kok', '沙頭角', '沙头角', 22.5457, 114.2238),
  place('Lung Kwu Tan', '龍鼓灘', '龙鼓滩', 22.392, 113.919),
  place('Lau Fau Shan', '流浮山', '流浮山', 22.469, 113.984),
  place('Fan Lau', '分流', '分流', 22.198, 113.85),
  place('Mui Wo', '梅窩', '梅窝', 22.265, 114),
  place('Sham Wan (Lamma)', '深灣（南丫島）', '深湾（南丫岛）', 22.19, 114.137),
  place('Clear Water Bay', '清水灣', '清水湾', 22.289, 114.289),
  place('Tai Long Wan (Sai Kung)', '大浪灣（西貢）', '大浪湾（西贡）', 22.411, 114.378),
  place('Hoi Ha Wan', '海下灣', '海下湾', 22.468, 114.333),
];

export const NEIGHBOURING_PLACES = [
  place('Macau', '澳門', '澳门', 22.197, 113.545),
  place('Coloane', '路環', '路环', 22.122, 113.565),
  place('Zhuhai', '珠海', '珠海', 22.271, 113.57),
  place('Shekou', '蛇口', '蛇口', 22.487, 113.912),
  place('Yantian', '鹽田', '盐田', 22.588, 114.26),
  place('Dapeng Peninsula', '大鵬半島', '大鹏半岛', 22.515, 114.54),
  place("Qi'ao Island", '淇澳島', '淇澳岛', 22.415, 113.632),
  place('Neilingding Island', '內伶仃島', '内伶仃岛', 22.413, 113.803),
  place('Guishan Island', '桂山島', '桂山岛', 22.137, 113.824),
  place('Wailingding Island', '外伶仃島', '外伶仃岛', 22.101, 114.037),
  place('Dangan Island', '擔桿島', '担杆岛', 22.04, 114.268),
  place('Dawanshan Island', '大萬山島', '大万山岛', 21.942, 113.729),
];
