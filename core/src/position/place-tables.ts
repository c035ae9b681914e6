// © The Government of the Hong Kong SAR, DATA.GOV.HK; © OpenStreetMap contributors; and the other
// sources in docs/credits.md. The tables are under the Open Database License 1.0.
// The choice of places, their radii, many aliases and the Simplified Chinese are model-made.
//
// Columns: kind; latitude; longitude; radius in metres; English; Traditional; Simplified Chinese.
// In each language the name comes first, then its aliases. The two Chinese columns match character
// for character, since the search derives its conversion table from them.

export const HONG_KONG_PLACE_TABLE = `
beach; 22.2445; 114.1877; 250; Deep Water Bay Beach|Deep Water Bay; 深水灣泳灘|深水灣; 深水湾泳滩|深水湾
beach; 22.2367; 114.1961; 300; Repulse Bay Beach|Repulse Bay; 淺水灣泳灘|淺水灣; 浅水湾泳滩|浅水湾
beach; 22.2298; 114.1981; 80; Middle Bay Beach|Middle Bay; 中灣泳灘|中灣; 中湾泳滩|中湾
beach; 22.2250; 114.1975; 130; South Bay Beach|South Bay; 南灣泳灘|南灣; 南湾泳滩|南湾
beach; 22.2178; 114.2021; 100; Chung Hom Kok Beach|Chung Hom Kok|Chung Hom Wan; 舂坎角泳灘|舂坎角|舂磡角|舂坎灣; 舂坎角泳滩|舂坎角|舂磡角|舂坎湾
beach; 22.2131; 114.2149; 100; St Stephen's Beach|St. Stephen's Beach|Saint Stephen's Beach; 聖士提反灣泳灘|聖士提反灣; 圣士提反湾泳滩|圣士提反湾
beach; 22.2209; 114.2141; 230; Stanley Main Beach|Stanley Beach; 赤柱正灘泳灘|赤柱正灘; 赤柱正滩泳滩|赤柱正滩
beach; 22.2242; 114.2149; 50; Hairpin Beach|Hair Pin Beach; 夏萍灣泳灘|夏萍灣; 夏萍湾泳滩|夏萍湾
beach; 22.2330; 114.2233; 60; Turtle Cove Beach|Turtle Cove; 龜背灣泳灘|龜背灣; 龟背湾泳滩|龟背湾
beach; 22.2287; 114.2508; 200; Shek O Beach|Shek O; 石澳泳灘|石澳; 石澳泳滩|石澳
beach; 22.2318; 114.2517; 100; Rocky Bay Beach|Shek O Back Beach; 石澳後灘泳灘|石澳後灘; 石澳后滩泳滩|石澳后滩
beach; 22.2464; 114.2471; 100; Big Wave Bay Beach (Hong Kong Island)|Big Wave Bay|Tai Long Wan; 大浪灣泳灘（港島）|大浪灣|石澳大浪灣; 大浪湾泳滩（港岛）|大浪湾|石澳大浪湾
beach; 22.2188; 114.1197; 90; Hung Shing Yeh Beach|Hung Shing Ye; 洪聖爺灣泳灘|洪聖爺灣; 洪圣爷湾泳滩|洪圣爷湾
beach; 22.2045; 114.1227; 100; Lo So Shing Beach|Lo So Shing; 蘆鬚城泳灘|蘆鬚城|盧鬚城; 芦须城泳滩|芦须城|卢须城
beach; 22.2100; 114.0302; 400; Tung Wan Beach (Cheung Chau)|Cheung Chau Tung Wan Beach|Tung Wan; 東灣泳灘（長洲）|長洲東灣泳灘|長洲東灣; 东湾泳滩（长洲）|长洲东湾泳滩|长洲东湾
beach; 22.2071; 114.0345; 120; Kwun Yam Beach|Kwun Yam Wan|Afternoon Beach; 觀音灣泳灘|觀音灣; 观音湾泳滩|观音湾
beach; 22.2700; 113.9990; 330; Silver Mine Bay Beach|Silvermine Bay|Mui Wo Beach; 銀礦灣泳灘|銀礦灣|銀鑛灣|梅窩沙灘; 银矿湾泳滩|银矿湾|银鑛湾|梅窝沙滩
beach; 22.2397; 113.9764; 550; Pui O Beach|Pui O; 貝澳泳灘|貝澳; 贝澳泳滩|贝澳
beach; 22.2340; 113.9553; 260; Lower Cheung Sha Beach|Cheung Sha|Cheung Sha Lower Beach; 下長沙泳灘|長沙|下長沙; 下长沙泳滩|长沙|下长沙
beach; 22.2323; 113.9455; 750; Upper Cheung Sha Beach|Cheung Sha|Cheung Sha Upper Beach; 上長沙泳灘|長沙|上長沙; 上长沙泳滩|长沙|上长沙
beach; 22.2281; 113.9355; 230; Tong Fuk Beach|Tong Fuk; 塘福泳灘|塘福; 塘福泳滩|塘福
beach; 22.3502; 114.0615; 250; Tung Wan Beach (Ma Wan)|Ma Wan Tung Wan Beach|Park Island Beach|Tung Wan; 東灣泳灘（馬灣）|馬灣東灣泳灘|馬灣東灣; 东湾泳滩（马湾）|马湾东湾泳滩|马湾东湾
beach; 22.3649; 114.0562; 180; Anglers' Beach|Anglers Beach|Sham Tseng; 釣魚灣泳灘|釣魚灣|深井; 钓鱼湾泳滩|钓鱼湾|深井
beach; 22.3640; 114.0692; 60; Gemini Beaches|Gemini Beach; 雙仙灣泳灘|雙仙灣; 双仙湾泳滩|双仙湾
beach; 22.3648; 114.0709; 60; Hoi Mei Wan Beach|Hoi Mei Wan; 海美灣泳灘|海美灣; 海美湾泳滩|海美湾
beach; 22.3674; 114.0744; 50; Casam Beach; 更生灣泳灘|更生灣; 更生湾泳滩|更生湾
beach; 22.3679; 114.0763; 120; Lido Beach; 麗都灣泳灘|麗都灣; 丽都湾泳滩|丽都湾
beach; 22.3692; 114.0799; 130; Ting Kau Beach|Ting Kau; 汀九灣泳灘|汀九|汀九灣; 汀九湾泳滩|汀九|汀九湾
beach; 22.3675; 114.0863; 120; Approach Beach; 近水灣泳灘|近水灣; 近水湾泳滩|近水湾
beach; 22.3728; 113.9565; 320; Butterfly Beach|Butterfly Bay; 蝴蝶灣泳灘|蝴蝶灣; 蝴蝶湾泳滩|蝴蝶湾
beach; 22.3793; 113.9800; 150; Castle Peak Beach|Castle Peak Bay|Sam Shing; 青山灣泳灘|青山灣|三聖; 青山湾泳滩|青山湾|三圣
beach; 22.3766; 113.9814; 70; Kadoorie Beach; 加多利灣泳灘|加多利灣; 加多利湾泳滩|加多利湾
beach; 22.3757; 113.9835; 130; Cafeteria Old Beach|Old Cafeteria Beach; 舊咖啡灣泳灘|舊咖啡灣|咖啡灣; 旧咖啡湾泳滩|旧咖啡湾|咖啡湾
beach; 22.3738; 113.9863; 130; Cafeteria New Beach|New Cafeteria Beach; 新咖啡灣泳灘|新咖啡灣|咖啡灣; 新咖啡湾泳滩|新咖啡湾|咖啡湾
beach; 22.3718; 113.9882; 280; Golden Beach|Gold Coast; 黃金泳灘|黃金海岸; 黄金泳滩|黄金海岸
beach; 22.2911; 114.2911; 80; Clear Water Bay First Beach|Clear Water Bay|Clearwater Bay First Beach; 清水灣第一灣泳灘|清水灣|清水灣一灘|細清水; 清水湾第一湾泳滩|清水湾|清水湾一滩|细清水
beach; 22.2874; 114.2879; 170; Clear Water Bay Second Beach|Clear Water Bay|Clearwater Bay Second Beach; 清水灣第二灣泳灘|清水灣|清水灣二灘|大清水; 清水湾第二湾泳滩|清水湾|清水湾二滩|大清水
beach; 22.3230; 114.2719; 100; Silverstrand Beach|Silverstrand; 銀線灣泳灘|銀線灣; 银线湾泳滩|银线湾
beach; 22.3577; 114.2678; 110; Trio Beach|Sam Sing Wan; 三星灣泳灘|三星灣; 三星湾泳滩|三星湾
beach; 22.3679; 114.2883; 120; Kiu Tsui Beach|Kiu Tsui|Sharp Island Beach; 橋咀泳灘|橋咀; 桥咀泳滩|桥咀
beach; 22.3568; 114.2960; 90; Hap Mun Bay Beach|Hap Mun Bay|Half Moon Bay; 廈門灣泳灘|廈門灣|半月灣; 厦门湾泳滩|厦门湾|半月湾
beach; 22.4711; 114.2278; 130; Lung Mei Beach|Tai Po Lung Mei Beach; 龍尾泳灘|大埔龍尾泳灘|龍尾灘; 龙尾泳滩|大埔龙尾泳滩|龙尾滩
beach; 22.1915; 114.1364; 120; Sham Wan (Lamma)|Turtle Beach|Turtle Bay; 深灣（南丫島）|南丫島深灣|海龜灣; 深湾（南丫岛）|南丫岛深湾|海龟湾
beach; 22.1970; 114.1396; 320; Shek Pai Wan (Lamma)|Shek Pai Wan Beach|Tung O Wan; 石排灣（南丫島）|南丫島石排灣|東澳灣; 石排湾（南丫岛）|南丫岛石排湾|东澳湾
beach; 22.2078; 114.1450; 140; Mo Tat Wan|Mo Tat; 模達灣|模達; 模达湾|模达
beach; 22.2203; 114.1153; 150; Power Station Beach (Lamma)|Tai Wan To|Lamma Power Station Beach; 大灣肚（南丫島）|發電廠沙灘; 大湾肚（南丫岛）|发电厂沙滩
beach; 22.2209; 113.8850; 350; Tai Long Wan (Shek Pik, Lantau)|Big Wave Bay|Tai Long Wan Tsuen; 大浪灣（大嶼山石壁）|石壁大浪灣|大嶼山大浪灣; 大浪湾（大屿山石壁）|石壁大浪湾|大屿山大浪湾
beach; 22.2149; 113.9905; 180; Yi Long Wan|Sea Ranch; 二浪灣|澄碧邨|二浪; 二浪湾|澄碧邨|二浪
beach; 22.2113; 113.9151; 130; Lo Kei Wan (Lantau); 籮箕灣（大嶼山）; 箩箕湾（大屿山）
beach; 22.2200; 113.9190; 450; Shui Hau|Shui Hau Wan; 水口|水口灣; 水口|水口湾
beach; 22.2014; 113.8535; 300; Fan Lau Tung Wan|Fan Lau East Beach; 分流東灣; 分流东湾
beach; 22.2980; 114.0157; 300; Discovery Bay|Tai Pak Beach|Tai Pak Wan|Discovery Bay Pier|DB; 愉景灣|大白灣|愉景灣碼頭; 愉景湾|大白湾|愉景湾码头
beach; 22.3895; 113.9195; 400; Lung Kwu Tan|Lung Kwu Tan Beach; 龍鼓灘; 龙鼓滩
beach; 22.4282; 113.9425; 700; Ha Pak Nai|Pak Nai; 下白泥|白泥; 下白泥|白泥
beach; 22.4315; 114.2448; 250; Starfish Bay (Ma On Shan)|Hoi Sing Wan|Wu Kai Sha Starfish Bay; 海星灣（馬鞍山）|烏溪沙海星灣; 海星湾（马鞍山）|乌溪沙海星湾
beach; 22.4613; 114.3283; 220; Hoi Ha|Hoi Ha Beach; 海下|海下村|海下沙灘; 海下|海下村|海下沙滩
beach; 22.4375; 114.3706; 150; Nam She Wan; 蚺蛇灣; 蚺蛇湾
beach; 22.4205; 114.3857; 130; Tung Wan (Sai Kung)|Tai Long Tung Wan; 東灣（西貢）|大浪東灣; 东湾（西贡）|大浪东湾
beach; 22.4146; 114.3796; 400; Tai Wan (Sai Kung)|Tai Wan Beach; 大灣（西貢）|大浪大灣; 大湾（西贡）|大浪大湾
beach; 22.4092; 114.3755; 230; Ham Tin Wan|Ham Tin|Ham Tin Beach; 鹹田灣|鹹田|咸田灣; 咸田湾|咸田|咸田湾
beach; 22.3980; 114.3712; 400; Sai Wan (Sai Kung)|Tai Long Sai Wan|Sai Wan Beach; 西灣（西貢）|大浪西灣|西貢西灣; 西湾（西贡）|大浪西湾|西贡西湾
beach; 22.3742; 114.3758; 250; Long Ke Wan|Long Ke; 浪茄灣|浪茄; 浪茄湾|浪茄
beach; 22.3518; 114.3604; 140; Pak Lap Wan|Pak Lap; 白腊灣|白腊|白臘灣; 白腊湾|白腊|白腊湾
beach; 22.2182; 113.9977; 270; Tai Long Wan (Chi Ma Wan, Lantau)|Big Wave Bay; 大浪灣（大嶼山芝麻灣）|芝麻灣大浪灣; 大浪湾（大屿山芝麻湾）|芝麻湾大浪湾
pier; 22.3179; 114.1943; 120; Kowloon City Ferry Pier|Kowloon City|To Kwa Wan|Ma Tau Kok; 九龍城渡輪碼頭|九龍城碼頭|土瓜灣|馬頭角; 九龙城渡轮码头|九龙城码头|土瓜湾|马头角
pier; 22.2086; 114.0284; 120; Cheung Chau Ferry Pier|Cheung Chau Public Pier|Cheung Chau Typhoon Shelter; 長洲渡輪碼頭|長洲碼頭|長洲公眾碼頭|長洲避風塘; 长洲渡轮码头|长洲码头|长洲公众码头|长洲避风塘
pier; 22.2845; 114.0371; 80; Peng Chau Ferry Pier; 坪洲渡輪碼頭|坪洲碼頭; 坪洲渡轮码头|坪洲码头
pier; 22.2876; 114.1594; 400; Central Ferry Piers|Central|Central Star Ferry Pier; 中環碼頭|中環|中環天星碼頭; 中环码头|中环|中环天星码头
pier; 22.2936; 114.1686; 120; Tsim Sha Tsui Star Ferry Pier|Tsim Sha Tsui|TST; 尖沙咀天星碼頭|尖沙咀|尖沙咀碼頭; 尖沙咀天星码头|尖沙咀|尖沙咀码头
pier; 22.2940; 114.2004; 130; North Point Ferry Pier|North Point; 北角渡輪碼頭|北角|北角碼頭; 北角渡轮码头|北角|北角码头
pier; 22.3008; 114.1899; 120; Hung Hom Ferry Pier|Hung Hom|Whampoa; 紅磡渡輪碼頭|紅磡|紅磡碼頭|黃埔; 红磡渡轮码头|红磡|红磡码头|黄埔
pier; 22.3063; 114.2215; 120; Kwun Tong Ferry Pier|Kwun Tong; 觀塘渡輪碼頭|觀塘|觀塘碼頭; 观塘渡轮码头|观塘|观塘码头
pier; 22.2650; 114.0022; 120; Mui Wo Ferry Pier|Mui Wo; 梅窩渡輪碼頭|梅窩|梅窩碼頭; 梅窝渡轮码头|梅窝|梅窝码头
pier; 22.2396; 113.9998; 80; Chi Ma Wan Pier|Chi Ma Wan; 芝麻灣碼頭|芝麻灣; 芝麻湾码头|芝麻湾
pier; 22.3068; 114.0457; 120; Disneyland Resort Pier|Disneyland|Penny's Bay; 迪士尼碼頭|迪士尼|竹篙灣; 迪士尼码头|迪士尼|竹篙湾
pier; 22.2942; 113.9404; 80; Tung Chung Development Pier|Tung Chung|Tung Chung Ferry Pier; 東涌發展碼頭|東涌|東涌新碼頭; 东涌发展码头|东涌|东涌新码头
pier; 22.2936; 113.9040; 80; Sha Lo Wan Pier|Sha Lo Wan; 沙螺灣碼頭|沙螺灣; 沙螺湾码头|沙螺湾
pier; 22.3720; 113.9661; 120; Tuen Mun Ferry Pier|Tuen Mun; 屯門碼頭|屯門|屯門渡輪碼頭; 屯门码头|屯门|屯门渡轮码头
pier; 22.3670; 114.1103; 100; Tsuen Wan Pier|Tsuen Wan|Tsuen Wan West; 荃灣碼頭|荃灣|荃灣西; 荃湾码头|荃湾|荃湾西
pier; 22.2264; 114.1090; 100; Yung Shue Wan Pier|Yung Shue Wan; 榕樹灣碼頭|榕樹灣; 榕树湾码头|榕树湾
pier; 22.2061; 114.1314; 100; Sok Kwu Wan Pier|Sok Kwu Wan|Picnic Bay; 索罟灣碼頭|索罟灣; 索罟湾码头|索罟湾
pier; 22.2366; 114.1099; 60; Pak Kok Pier (Lamma)|Pak Kok Tsuen; 北角村碼頭（南丫島）|北角村|南丫島北角; 北角村码头（南丫岛）|北角村|南丫岛北角
pier; 22.3815; 114.2751; 150; Sai Kung Public Pier|Sai Kung|Sai Kung Town|Sai Kung Pier; 西貢公眾碼頭|西貢|西貢碼頭; 西贡公众码头|西贡|西贡码头
pier; 22.4354; 114.3370; 70; Wong Shek Pier|Wong Shek; 黃石碼頭|黃石; 黄石码头|黄石
pier; 22.4567; 114.2998; 60; Lai Chi Chong Pier|Lai Chi Chong; 荔枝莊碼頭|荔枝莊; 荔枝庄码头|荔枝庄
pier; 22.4407; 114.2814; 60; Sham Chung Pier|Sham Chung; 深涌碼頭|深涌; 深涌码头|深涌
pier; 22.4171; 114.2144; 250; Ma Liu Shui Pier|Ma Liu Shui; 馬料水碼頭|馬料水; 马料水码头|马料水
pier; 22.5430; 114.2265; 200; Sha Tau Kok Pier|Sha Tau Kok; 沙頭角碼頭|沙頭角; 沙头角码头|沙头角
village; 22.2832; 114.1270; 700; Kennedy Town|Belcher Bay; 堅尼地城|西環|卑路乍灣; 坚尼地城|西环|卑路乍湾
village; 22.5174; 114.2717; 300; Sam A Tsuen|Sam A Wan; 三椏村|三椏|三椏灣; 三桠村|三桠|三桠湾
village; 22.4248; 113.9325; 900; Nim Wan (Deep Bay); 稔灣（后海灣）; 稔湾（后海湾）
village; 22.2538; 113.8610; 700; Tai O|Tai O Pier; 大澳|大澳漁村; 大澳|大澳渔村
village; 22.2312; 113.8492; 400; Yi O|Yi O Bay|Yi O Hau; 二澳|二澳口; 二澳|二澳口
village; 22.2700; 113.8876; 300; Sham Wat|Sham Wat Wan; 深屈|深屈灣; 深屈|深屈湾
village; 22.2238; 113.8945; 500; Shek Pik|Shek Pik Tung Wan; 石壁|石壁東灣; 石壁|石壁东湾
village; 22.3105; 113.9893; 900; Siu Ho Wan|Oyster Bay; 小蠔灣; 小蚝湾
village; 22.3326; 114.0287; 600; Sunny Bay|Yam O; 欣澳|陰澳; 欣澳|阴澳
village; 22.3613; 114.0460; 400; Tsing Lung Tau; 青龍頭; 青龙头
village; 22.4488; 113.9562; 600; Sheung Pak Nai|Pak Nai; 上白泥|白泥; 上白泥|白泥
village; 22.4685; 113.9826; 350; Lau Fau Shan; 流浮山; 流浮山
village; 22.4900; 114.0335; 1400; Mai Po Nature Reserve|Mai Po|Mai Po Marshes; 米埔自然護理區|米埔|米埔自然保護區|米埔濕地; 米埔自然护理区|米埔|米埔自然保护区|米埔湿地
village; 22.1951; 114.1394; 150; Tung O (Lamma)|Tung O Village; 東澳（南丫島）|東澳村; 东澳（南丫岛）|东澳村
village; 22.2580; 114.1300; 550; Cyberport|Telegraph Bay|Pok Fu Lam; 數碼港|鋼綫灣|薄扶林; 数码港|钢线湾|薄扶林
village; 22.2182; 114.2110; 300; Stanley|Stanley Bay|Blake Pier|Chek Chue; 赤柱|赤柱灣|赤柱卜公碼頭; 赤柱|赤柱湾|赤柱卜公码头
village; 22.2778; 114.2402; 500; Heng Fa Chuen; 杏花邨; 杏花邨
village; 22.2902; 114.2381; 400; Lei Yue Mun|Sam Ka Tsuen|Lyemun; 鯉魚門|三家村; 鲤鱼门|三家村
village; 22.2757; 114.2955; 250; Po Toi O; 布袋澳; 布袋澳
village; 22.3916; 114.2988; 500; Tai Mong Tsai; 大網仔; 大网仔
village; 22.3530; 114.3503; 600; Leung Shuen Wan|High Island|Pak A|Tung A; 糧船灣|北丫|東丫; 粮船湾|北丫|东丫
village; 22.4220; 114.3515; 400; Chek Keng|Chek Keng Pier; 赤徑|赤徑碼頭; 赤径|赤径码头
village; 22.4590; 114.3613; 250; Ko Lau Wan|Kau Lau Wan; 高流灣|較流灣; 高流湾|较流湾
village; 22.4292; 114.2360; 450; Wu Kai Sha|Wu Kai Sha Beach|Ma On Shan; 烏溪沙|烏溪沙海灘|馬鞍山; 乌溪沙|乌溪沙海滩|马鞍山
village; 22.4290; 114.2075; 800; Pak Shek Kok|Science Park; 白石角|科學園; 白石角|科学园
village; 22.4502; 114.1777; 700; Tai Po|Tai Po Waterfront Park|Yuen Chau Tsai; 大埔|大埔海濱公園|元洲仔; 大埔|大埔海滨公园|元洲仔
village; 22.4556; 114.2135; 350; Sam Mun Tsai|Shuen Wan Typhoon Shelter; 三門仔|船灣避風塘; 三门仔|船湾避风塘
village; 22.4712; 114.2328; 350; Tai Mei Tuk|Tai Mei Tuk Pier; 大美督|大尾篤; 大美督|大尾笃
village; 22.5270; 114.2607; 350; Lai Chi Wo; 荔枝窩; 荔枝窝
village; 22.5452; 114.2466; 300; Yung Shue Au; 榕樹凹; 榕树凹
village; 22.5243; 114.2155; 400; Luk Keng (North District); 鹿頸（北區）; 鹿颈（北区）
island; 22.2164; 113.8370; 300; Peaked Hill|Kai Yet Kok; 雞翼角; 鸡翼角
island; 22.3586; 114.3780; 400; Po Pin Chau|High Island Reservoir East Dam|East Dam; 破邊洲|萬宜水庫東壩|東壩; 破边洲|万宜水库东坝|东坝
island; 22.1625; 113.9095; 1100; Tai A Chau|South Soko; 大鴉洲; 大鸦洲
island; 22.1828; 113.9120; 950; Siu A Chau|North Soko; 小鴉洲; 小鸦洲
island; 22.2345; 114.1858; 450; Middle Island|Tong Po Chau; 熨波洲; 熨波洲
island; 22.1848; 114.2866; 650; Sung Kong|Sung Kong Island; 宋崗|宋崗島; 宋岗|宋岗岛
island; 22.4484; 114.3950; 150; Wong Mau Chau; 黃茅洲; 黄茅洲
island; 22.5280; 114.3170; 1150; Crescent Island|Ngo Mei Chau; 娥眉洲; 娥眉洲
island; 22.4545; 114.2298; 800; Ma Shi Chau; 馬屎洲; 马屎洲
island; 22.3763; 113.8826; 750; Lung Kwu Chau; 龍鼓洲; 龙鼓洲
island; 22.3465; 113.8893; 800; Sha Chau; 沙洲; 沙洲
island; 22.3340; 113.9742; 1250; The Brothers|Brothers Islands|Tai Mo To|Siu Mo To|West Brother|East Brother; 大小磨刀|磨刀洲|大磨刀|小磨刀; 大小磨刀|磨刀洲|大磨刀|小磨刀
island; 22.3094; 113.9200; 3000; Chek Lap Kok|Hong Kong International Airport|Airport; 赤鱲角|香港國際機場|機場; 赤鱲角|香港国际机场|机场
island; 22.3165; 113.9530; 1000; HZMB Hong Kong Port|Hong Kong-Zhuhai-Macao Bridge; 港珠澳大橋香港口岸|港珠澳大橋|香港口岸|人工島; 港珠澳大桥香港口岸|港珠澳大桥|香港口岸|人工岛
island; 22.1715; 113.9115; 2100; Soko Islands|Sokos|The Sokos; 索罟群島; 索罟群岛
island; 22.1953; 113.9885; 800; Shek Kwu Chau; 石鼓洲; 石鼓洲
island; 22.2092; 114.0291; 1700; Cheung Chau; 長洲; 长洲
island; 22.2520; 114.0380; 1350; Hei Ling Chau|Hei Ling Chau Typhoon Shelter; 喜靈洲|喜靈洲避風塘; 喜灵洲|喜灵洲避风塘
island; 22.2858; 114.0398; 850; Peng Chau; 坪洲; 坪洲
island; 22.2840; 114.0768; 400; Kau Yi Chau; 交椅洲; 交椅洲
island; 22.3495; 114.0595; 900; Ma Wan|Park Island; 馬灣|珀麗灣; 马湾|珀丽湾
island; 22.3445; 114.0985; 2500; Tsing Yi|Tsing Yi Island; 青衣|青衣島; 青衣|青衣岛
island; 22.2850; 114.1129; 280; Green Island|Tsing Chau; 青洲; 青洲
island; 22.2403; 114.1545; 1100; Ap Lei Chau|Aberdeen Island; 鴨脷洲|鴨利洲; 鸭脷洲|鸭利洲
island; 22.1685; 114.2622; 1600; Po Toi|Po Toi Island; 蒲台島|蒲台|蒲苔島; 蒲台岛|蒲台|蒲苔岛
island; 22.1847; 114.2503; 800; Beaufort Island|Lo Chau; 螺洲; 螺洲
island; 22.1840; 114.3044; 550; Waglan Island|Waglan; 橫瀾島|橫瀾; 横澜岛|横澜
island; 22.2485; 114.2896; 1300; Tung Lung Chau|Tung Lung Island; 東龍洲|東龍島; 东龙洲|东龙岛
island; 22.2625; 114.3520; 1900; Ninepin Group|Ninepins|Kwo Chau Islands; 果洲群島|果洲; 果洲群岛|果洲
island; 22.3643; 114.2930; 1350; Sharp Island|Kiu Tsui Chau; 橋咀洲|橋咀島; 桥咀洲|桥咀岛
island; 22.3270; 114.2973; 650; Shelter Island|Ngau Mei Chau; 牛尾洲; 牛尾洲
island; 22.3612; 114.3148; 2300; Kau Sai Chau|Kau Sai; 滘西洲|滘西; 滘西洲|滘西
island; 22.3338; 114.3236; 1100; Jin Island|Tiu Chung Chau; 吊鐘洲; 吊钟洲
island; 22.3341; 114.3641; 650; Town Island|Fo Tau Fan Chau|Dawn Island; 伙頭墳洲|晨曦島; 伙头坟洲|晨曦岛
island; 22.3203; 114.3512; 850; Bluff Island|Ung Kong|Sha Tong Hau Shan; 沙塘口山|甕缸洲|甕缸灣; 沙塘口山|瓮缸洲|瓮缸湾
island; 22.3144; 114.3660; 850; Basalt Island|Fo Shek Chau; 火石洲; 火石洲
island; 22.4760; 114.3603; 1200; Tap Mun|Grass Island|Tap Mun Pier; 塔門|塔門碼頭; 塔门|塔门码头
island; 22.5006; 114.3595; 650; Port Island|Chek Chau; 赤洲; 赤洲
island; 22.4659; 114.4279; 120; Shek Ngau Chau; 石牛洲; 石牛洲
island; 22.5440; 114.4320; 1150; Tung Ping Chau|Ping Chau|Tung Ping Chau Marine Park; 東平洲|平洲|東坪洲|東平洲海岸公園; 东平洲|平洲|东坪洲|东平洲海岸公园
island; 22.5430; 114.2945; 2000; Kat O|Crooked Island|Kat O Chau; 吉澳|吉澳洲; 吉澳|吉澳洲
island; 22.5518; 114.2695; 280; Ap Chau|Robinson Island; 鴨洲; 鸭洲
island; 22.5145; 114.3100; 1550; Double Island|Wong Wan Chau; 往灣洲|黃灣洲; 往湾洲|黄湾洲
headland; 22.3195; 114.1335; 1100; Stonecutters Island|Ngong Shuen Chau; 昂船洲; 昂船洲
headland; 22.2664; 114.0228; 250; Man Kok Tsui|Man Kok; 萬角咀|萬角; 万角咀|万角
headland; 22.1970; 113.8472; 400; Fan Lau|Fan Lau Kok|Fan Lau Point; 分流|分流角; 分流|分流角
headland; 22.4062; 113.9020; 400; Black Point|Lan Kok Tsui; 爛角咀; 烂角咀
headland; 22.3625; 113.9475; 700; Pillar Point|Mong Hau Shek|River Trade Terminal; 望后石|內河碼頭; 望后石|内河码头
headland; 22.3772; 113.9162; 600; Tap Shek Kok|Castle Peak Power Station; 踏石角|青山發電廠; 踏石角|青山发电厂
headland; 22.3565; 114.0195; 400; Tai Lam Kok|Brothers Point; 大欖角; 大榄角
headland; 22.4866; 114.0120; 350; Tsim Bei Tsui; 尖鼻咀; 尖鼻咀
headland; 22.1818; 114.1487; 250; Yuen Kok (Lamma); 圓角（南丫島）; 圆角（南丫岛）
headland; 22.1850; 114.1143; 450; Ha Mei Tsui (Lamma); 下尾咀（南丫島）; 下尾咀（南丫岛）
headland; 22.1947; 114.2142; 500; Wong Ma Kok|Bluff Head; 黃麻角; 黄麻角
headland; 22.2080; 114.2590; 400; Cape D'Aguilar|Hok Tsui|Cape D'Aguilar Marine Reserve; 鶴咀|鶴嘴|鶴咀海岸保護區; 鹤咀|鹤嘴|鹤咀海岸保护区
headland; 22.2617; 114.2569; 250; Cape Collinson|Hak Kok Tau; 黑角頭|歌連臣角; 黑角头|歌连臣角
headland; 22.4132; 114.4045; 500; Tai Long Tsui|Cheung Tsui; 大浪咀|長咀; 大浪咀|长咀
headland; 22.5092; 114.3358; 300; Wong Chuk Kok Tsui|Bluff Head|Devil's Fist; 黃竹角咀|鬼手岩; 黄竹角咀|鬼手岩
waters; 22.2891; 114.1746; 5000; Victoria Harbour|Victoria Harbor; 維多利亞港|維港; 维多利亚港|维港
waters; 22.2850; 114.1857; 400; Causeway Bay Typhoon Shelter|Causeway Bay; 銅鑼灣避風塘|銅鑼灣; 铜锣湾避风塘|铜锣湾
waters; 22.2842; 114.2290; 400; Shau Kei Wan Typhoon Shelter|Shau Kei Wan|Aldrich Bay|Sai Wan Ho; 筲箕灣避風塘|筲箕灣|愛秩序灣|西灣河; 筲箕湾避风塘|筲箕湾|爱秩序湾|西湾河
waters; 22.3105; 114.1574; 750; Yau Ma Tei Typhoon Shelter|New Yau Ma Tei Typhoon Shelter|West Kowloon; 油麻地避風塘|新油麻地避風塘|西九龍; 油麻地避风塘|新油麻地避风塘|西九龙
waters; 22.2462; 114.1545; 1000; Aberdeen Typhoon Shelter|Aberdeen|Aberdeen Harbour; 香港仔避風塘|香港仔; 香港仔避风塘|香港仔
waters; 22.3105; 114.2158; 550; Kwun Tong Typhoon Shelter|Kai Tak; 觀塘避風塘|啟德; 观塘避风塘|启德
waters; 22.2856; 113.9298; 700; Tung Chung Bay|Ma Wan Chung; 東涌灣|馬灣涌; 东涌湾|马湾涌
waters; 22.2990; 113.9783; 450; Tai Ho Wan|Tai Ho; 大蠔灣|大蠔; 大蚝湾|大蚝
waters; 22.3440; 114.0545; 700; Kap Shui Mun; 汲水門; 汲水门
waters; 22.3102; 114.2984; 300; Lung Ha Wan (Sai Kung)|Lobster Bay; 龍蝦灣（西貢）; 龙虾湾（西贡）
waters; 22.3730; 114.2805; 1500; Inner Port Shelter|Sai Kung Hoi; 西貢海; 西贡海
waters; 22.4645; 114.2200; 1200; Plover Cove|Shuen Wan Hoi|Ting Kok; 船灣海|船灣|汀角; 船湾海|船湾|汀角
waters; 22.3762; 113.9730; 500; Tuen Mun Typhoon Shelter; 屯門避風塘; 屯门避风塘
waters; 22.2300; 114.1450; 3500; East Lamma Channel; 東博寮海峽; 东博寮海峡
waters; 22.2200; 114.0760; 4000; West Lamma Channel; 西博寮海峽; 西博寮海峡
waters; 22.2160; 114.0165; 1200; Adamasta Channel; 北長洲海峽; 北长洲海峡
waters; 22.1760; 113.8470; 2500; Lantau Channel; 大嶼海峽; 大屿海峡
waters; 22.3840; 113.9000; 2500; Urmston Road; 龍鼓水道|暗士頓水道; 龙鼓水道|暗士顿水道
waters; 22.4700; 113.9600; 7000; Deep Bay|Shenzhen Bay|Hau Hoi Wan; 后海灣|深圳灣|後海灣; 后海湾|深圳湾|后海湾
waters; 22.3430; 114.1160; 2000; Rambler Channel|Kwai Chung Container Terminals; 藍巴勒海峽|葵涌貨櫃碼頭; 蓝巴勒海峡|葵涌货柜码头
waters; 22.2222; 114.2264; 1800; Tai Tam Bay|Tai Tam; 大潭灣|大潭; 大潭湾|大潭
waters; 22.2500; 114.2685; 2500; Tathong Channel; 藍塘海峽; 蓝塘海峡
waters; 22.2902; 114.2580; 1600; Junk Bay|Tseung Kwan O|TKO; 將軍澳|將軍澳海灣; 将军澳|将军澳海湾
waters; 22.2650; 114.2860; 800; Joss House Bay|Tai Miu Wan; 大廟灣; 大庙湾
waters; 22.3400; 114.2900; 3000; Port Shelter|Ngau Mei Hoi; 牛尾海; 牛尾海
waters; 22.3600; 114.2630; 900; Hebe Haven|Pak Sha Wan; 白沙灣|西貢白沙灣; 白沙湾|西贡白沙湾
waters; 22.3420; 114.3400; 2000; Rocky Harbour|Leung Shuen Wan Hoi; 糧船灣海; 粮船湾海
waters; 22.4080; 114.3860; 1800; Tai Long Wan (Sai Kung)|Big Wave Bay; 大浪灣（西貢）|西貢大浪灣; 大浪湾（西贡）|西贡大浪湾
waters; 22.4500; 114.3475; 2000; Long Harbour|Tai Tan Hoi; 大灘海; 大滩海
waters; 22.4420; 114.2180; 3800; Tolo Harbour|Tai Po Hoi; 吐露港|大埔海; 吐露港|大埔海
waters; 22.4730; 114.2990; 4000; Tolo Channel|Chek Mun; 赤門|赤門海峽; 赤门|赤门海峡
waters; 22.4265; 114.2775; 1500; Three Fathoms Cove|Kei Ling Ha Hoi|Yung Shue O; 企嶺下海|企嶺下|榕樹澳; 企岭下海|企岭下|榕树澳
waters; 22.4688; 114.2724; 300; Lo Fu Wat; 老虎笏; 老虎笏
waters; 22.5250; 114.3900; 9000; Mirs Bay|Dapeng Wan|Tai Pang Wan; 大鵬灣; 大鹏湾
waters; 22.5195; 114.2935; 1600; Double Haven|Yan Chau Tong|Yan Chau Tong Marine Park; 印洲塘|印洲塘海岸公園; 印洲塘|印洲塘海岸公园
waters; 22.5420; 114.2770; 1500; Crooked Harbour|Kat O Hoi; 吉澳海; 吉澳海
waters; 22.5360; 114.2230; 1900; Starling Inlet|Sha Tau Kok Hoi; 沙頭角海; 沙头角海
waters; 22.4700; 114.3345; 1100; Hoi Ha Wan|Hoi Ha Wan Marine Park|Jone's Cove; 海下灣|海下灣海岸公園; 海下湾|海下湾海岸公园
waters; 22.3620; 113.8830; 2800; Sha Chau and Lung Kwu Chau Marine Park; 沙洲及龍鼓洲海岸公園; 沙洲及龙鼓洲海岸公园
waters; 22.3329; 113.9751; 2000; The Brothers Marine Park; 大小磨刀海岸公園; 大小磨刀海岸公园
waters; 22.2015; 113.8591; 2500; Southwest Lantau Marine Park; 大嶼山西南海岸公園; 大屿山西南海岸公园
waters; 22.1722; 113.9205; 3000; South Lantau Marine Park; 南大嶼海岸公園; 南大屿海岸公园
`;

export const NEIGHBOURING_PLACE_TABLE = `
village; 22.197; 113.545; 2500; Macau|Macao; 澳門; 澳门
island; 22.122; 113.565; 2500; Coloane; 路環; 路环
village; 22.271; 113.570; 5000; Zhuhai; 珠海; 珠海
village; 22.487; 113.912; 3000; Shekou; 蛇口; 蛇口
village; 22.588; 114.260; 3000; Yantian; 鹽田; 盐田
headland; 22.515; 114.540; 9000; Dapeng Peninsula; 大鵬半島; 大鹏半岛
island; 22.415; 113.632; 3500; Qi'ao Island; 淇澳島; 淇澳岛
island; 22.413; 113.803; 2000; Neilingding Island; 內伶仃島; 内伶仃岛
island; 22.137; 113.824; 2500; Guishan Island; 桂山島; 桂山岛
island; 22.101; 114.037; 1800; Wailingding Island; 外伶仃島; 外伶仃岛
island; 22.040; 114.268; 6000; Dangan Island; 擔桿島; 担杆岛
island; 21.942; 113.729; 2500; Dawanshan Island; 大萬山島; 大万山岛
`;
