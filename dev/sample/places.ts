import {foldText} from '@domain/input/text';
import type {Place} from '@domain/place/types';

const createHours = (weekdays: number[], ...intervals: [string, string][]) =>
  weekdays.flatMap(weekday =>
    intervals.map(([open, close]) => ({weekday, open, close})),
  );

const WORKDAYS = [1, 2, 3, 4, 5];
const BASIC_SERVICES = [
  'Letters and parcels',
  'Parcel pickup',
  'Cash on delivery',
];

const KINDS = {
  city: {
    type: 'office',
    hasCallingSystem: true,
    weeklyHours: [
      ...createHours(WORKDAYS, ['07:00', '19:00']),
      ...createHours([6], ['08:00', '12:00']),
    ],
    services: [
      ...BASIC_SERVICES,
      'Card payment',
      'Packaging',
      'Step-free access',
    ],
  },
  town: {
    type: 'office',
    hasCallingSystem: false,
    weeklyHours: createHours(WORKDAYS, ['08:00', '12:00'], ['13:00', '17:00']),
    services: BASIC_SERVICES,
  },
  locker: {
    type: 'locker',
    hasCallingSystem: false,
    weeklyHours: createHours([...WORKDAYS, 6, 7], ['00:00', '24:00']),
    services: ['Parcel pickup', 'Card payment'],
  },
} satisfies Record<string, Partial<Place>>;

// Made-up offices in real towns: name | street | number | postcode | town | latitude | longitude
const ROWS = {
  city: `
    Bratislava 1|Námestie SNP|35|81101|Bratislava|48.1456|17.1104
    Bratislava 5|Vlastenecké námestie|4|85101|Bratislava|48.1235|17.1089
    Košice 1|Poštová|20|04001|Košice|48.7236|21.2536
    Prešov 1|Masarykova|2|08001|Prešov|48.9935|21.2451
    Žilina 1|Sládkovičova|14|01001|Žilina|49.2231|18.7394
    Nitra 1|Sládkovičova|1|94901|Nitra|48.3109|18.0862
    Banská Bystrica 1|Horná|1|97401|Banská Bystrica|48.7363|19.1481
    Trnava 1|Trojičné námestie|8|91701|Trnava|48.3783|17.5862
    Trenčín 1|Mierové námestie|21|91101|Trenčín|48.8949|18.0415
    Martin 1|Andreja Kmeťa|11|03601|Martin|49.0651|18.9219
    Poprad 1|Mnoheľova|11|05801|Poprad|49.0545|20.2981
    Zvolen 1|Sladkovičova|2|96001|Zvolen|48.5762|19.1253`,
  town: `
    Žilina 8|Obchodná|3|01008|Žilina|49.2119|18.7631
    Košice 11|Trieda SNP|48|04011|Košice|48.7139|21.2352
    Prievidza 1|Hviezdoslavova|1|97101|Prievidza|48.7725|18.6243
    Nové Zámky 1|Hlavné námestie|9|94001|Nové Zámky|47.9859|18.1612
    Michalovce 1|Špitálska|1|07101|Michalovce|48.7553|21.9184
    Komárno 1|Damjanichova|3|94501|Komárno|47.7633|18.1281
    Levice 1|Poštová|1|93401|Levice|48.2164|18.6043
    Humenné 1|Námestie slobody|1|06601|Humenné|48.9341|21.9093
    Bardejov 1|Dlhý rad|14|08501|Bardejov|49.2945|21.2756
    Liptovský Mikuláš 1|Hodžova|3|03101|Liptovský Mikuláš|49.0834|19.6131
    Lučenec 1|Novohradská|4|98401|Lučenec|48.3287|19.6672
    Rožňava 1|Zeleného stromu|2|04801|Rožňava|48.6605|20.5324
    Skalica|Potočná|24|90901|Skalica|48.8452|17.2268
    Dolný Kubín 1|Radlinského|12|02601|Dolný Kubín|49.2096|19.2963
    Banská Štiavnica 1|Kammerhofská|30|96901|Banská Štiavnica|48.4569|18.8965
    Nové Mesto nad Váhom 1|Československej armády|3|91501|Nové Mesto nad Váhom|48.7575|17.8309
    Čičmany||137|01317|Čičmany|48.9553|18.5164
    Ždiar||202|05955|Ždiar|49.2711|20.2624`,
  locker: `
    Box Bratislava Nivy|Mlynské nivy|16|82109|Bratislava|48.1465|17.1289
    Box Bratislava Dúbravka|Saratovská|28|84102|Bratislava|48.1883|17.0371
    Box Košice Station|Staničné námestie|9|04001|Košice|48.7224|21.2678
    Box Žilina Station|Hviezdoslavova|7|01001|Žilina|49.2268|18.7459
    Box Prešov Sekčov|Arm. gen. Svobodu|25|08001|Prešov|48.9871|21.2664
    Box Nitra Chrenová|Akademická|1|94901|Nitra|48.3081|18.1003
    Box Trnava Station|Kollárova|36|91701|Trnava|48.3705|17.5849
    Box Banská Bystrica Radvaň|Zvolenská cesta|8|97405|Banská Bystrica|48.7138|19.1357
    Box Poprad Station|Wolkerova|479|05801|Poprad|49.0597|20.2938
    Box Trenčín Juh|Gen. Svobodu|1|91108|Trenčín|48.8751|18.0456`,
};

function toPlace(row: string, kind: keyof typeof KINDS): Place {
  const [
    name = '',
    street = '',
    number = '',
    postcode = '',
    town = '',
    lat,
    lon,
  ] = row.trim().split('|');
  return {
    ...KINDS[kind],
    id: foldText(name).replaceAll(' ', '-'),
    name,
    lat: Number(lat),
    lon: Number(lon),
    address: {name, street, number, postcode, town, country: 'SK'},
    temporaryChanges: [],
  };
}

export const SAMPLE_PLACES = (['city', 'town', 'locker'] as const).flatMap(
  kind =>
    ROWS[kind]
      .trim()
      .split('\n')
      .map(row => toPlace(row, kind)),
);
