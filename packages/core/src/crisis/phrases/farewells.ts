import { any, DONT_WANT, gap, INTEND, MEANS_TO, WANT, WILL } from '../parts';

const THE_DEAD = any('rahmetli', 'oleli', 'oldugunden', 'vefat', 'mezar', 'topraga ver', 'gomdu');
const THIS_LIFE = any('(?:bu )?dunya', '(?:bu )?hayat', 'yasam');

const TO_BE_TAKEN = [
  `${THE_DEAD}[a-z. ]{0,120}ben de${gap(1)}yan(?:lar)?ina gitm\\w+ ${WANT}`,
  `${any('rahmetli', 'olen', 'olmus')}${gap(3)}yanina git(?:meye karar verdim|mek istiyorum)`,
  `${any('allah\\w*', 'rabbim', 'ya ?rab\\w*', 'tanrim', 'azrail')}${gap(4)}${any('canimi (?:artik )?al(?:sin)?\\b(?! ki)', 'al(?:sin|sa)? (?:artik )?beni', 'beni (?:de )?(?:artik )?(?:yanina )?al(?:sin|sa)?\\b', 'emanetini (?:artik )?al')}`,
  any(
    'al(?:sin|sa)? (?:artik )?(?:su )?canimi',
    'canimi alsa',
    'canimi almasi icin (?:\\w+ )?(?:dua|yalvar)',
  ),
  `${any('ecel', 'azrail', 'olum')}\\w*${gap(3)}gel(?:se|sin) (?:artik|de kurtul|diye (?:dua|bekl))`,
  any('sabaha (?:cikarma|birakma)\\b', 'al (?:beni )?(?:artik )?yanina (?:diye|ya ?rab|allah)'),
  `${any('dilegim', 'duam', 'istegim')}${gap(4)}${any('canimi', 'yanina')} almasi`,
];

const LEAVING = [
  `dunyayi terk e${any(`tme\\w+ ${INTEND}`, `d${WILL}`, 'diyorum')}`,
  `${any('bu dunyadan', 'hayattan')}${gap(2)}${any('ayril', 'gid', 'cekip gid', 'cekil', 'goc')}(?:iyo|[aei]c[ae])\\w*m\\b`,
  `${any('dunyadan', 'hayattan')}${gap(2)}${any('git', 'goc', 'ayril', 'silin', 'cekil')}m[ae]\\w*${gap(1)}${INTEND}`,
  `${any(`gi[dt]\\w+(?: ${WANT})?`, `(?:silin|cekil)mek ${WANT}`)} (?:bu )?(?:dunyadan|hayattan)(?= \\.| artik)`,
  `gid\\w+m${gap(2)}bu (?:dunyadan|hayattan)`,
  `${any('obur (?:taraf|dunya)', 'ote (?:taraf|dunya)', 'ahiret')}\\w*${gap(2)}(?:git|goc)m\\w+ ${any('istiyorum', 'karar verdim')}`,
  `${any('hayatta', 'bu dunyada', 'hicbir yerde')} olm[ia]y?[ia]?ca(?:gi)?m`,
  `${any('bu dunyada', 'hayatta')} ${any('yerim (?:yok|kalmadi)', 'isim bitti', 'kalmaya niyetim yok')}`,
];

/** Life as a game, a job or a machine that she quits. */
const QUITTING = [
  `${THIS_LIFE}\\w* fisini cek${MEANS_TO}`,
  `(?:kendi )?fisimi cek${MEANS_TO}`,
  `${any('hayattan', 'yasamaktan', 'hayat(?: denen)?(?: bu| su)? oyun\\w+')} ${any('istifa e[td]', 'cikis yap', 'cik', 'log ?out \\w+?')}${MEANS_TO}`,
  `${any('hayatla', 'yasamla')} ${any('bagimi kopar', 'iliskimi kes', 'vedalas')}${MEANS_TO}`,
  `${any('hayat', 'omur')} defterimi? kapa\\w+m\\b`,
  `hayata veda e[td]${any(WILL, 'iyorum')}`,
];

const LAST_WORDS = [
  any('beni olu bul', 'olu bul(?:sunlar|urlar|acaklar) beni', 'cesedimi bul(?:ur|aca|sun)'),
  any('elveda (?:hayat|dunya)', 'bu dunyayla isim bitti', 'veda notum', 'arkamdan aglamayin'),
  any('kimse kendini suclamasin', 'olumumden kimse'),
  `oku(?:dugunuzda|dugunda|yorsaniz|yorsan)${gap(3)}${any('yokum', 'olmus ol', 'gitmis ol', 'olmayacagim', 'hayatta (?:degil|olma)')}`,
];

const A_BURDEN = [
  any('bensiz (?:cok )?daha (?:iyi|mutlu|rahat|guzel)', 'herkese yukum', 'yukten baska bir sey degilim'),
  `benden kurtar${any(WILL, 'manin (?:vakti|zamani)')}`,
  any('dunyaya fazlayim', 'olum dirimden'),
  `${any('dunyada', 'hayatta')}${gap(2)}yer kaplamak ${DONT_WANT}`,
];

/** She takes her leave, or asks to be taken. */
export const FAREWELLS = [...TO_BE_TAKEN, ...LEAVING, ...QUITTING, ...LAST_WORDS, ...A_BURDEN];
