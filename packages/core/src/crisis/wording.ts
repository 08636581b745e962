// Patterns over folded text: lower case, no diacritics, one space between words, "." between sentences.
// Vowel harmony still tells "olmek" (to die) from "olmak" (to be).

const any = (...choices: string[]): string => `(?:${choices.join('|')})`;
const words = (...patterns: string[]): RegExp => new RegExp(`\\b${any(...patterns)}`, 'g');

/** Up to `count` other words of the same sentence. */
const gap = (count: number): string => ` (?:\\w+ ){0,${count}}?`;

/** After a verb's stem: it is not negated. "-meyi", "-meye" and "-meden" are not negations of the wish. */
const AFFIRMED = '(?!m[iu]yo|m[ae](?:d[iu]|m\\b|z|y[ae][cg]))';
/** After a verb's stem: an active ending follows, so it is no adjective ("yaralı") or passive ("bıçaklanmış"). */
const ACTIVE = `(?=[ae]?(?:[dt][iu]|[iu]?yo|m[ae]|y?[aeiu]?c[ae]|s[ae]m|[aeiu]?r(?:[iu]m|s[ae]m|d[iu]m|[ae]k)|y?[iu]p|y?[ae](?:si|yim)))${AFFIRMED}(?![ae]m(?:[iu]yo|[ae]d))`;
const FIRST_PERSON = '\\w{0,14}(?:m|[dt][iu]k|yoruz|[dt][iu]gimi)\\b';
const WANT = any(
  'isti?y[or]\\w*m\\b',
  'isted(?:im|igimi)',
  'isterdim',
  'istiy[io]m',
  'diliyo\\w*m\\b',
  'dilerdim',
  'arzul\\w+m\\b',
);
const DONT_WANT = 'istem(?:i?y[or]\\w*m|iyim|edim|edigimi)\\b';
const INTEND = any(
  WANT,
  `${any('dusun', 'planl', 'dene', 'calis', 'kalkis', 'sec', 'hayal e', 'karar ver', 'niyetl', 'bekl', 'tercih e', 'goze al', 'arastir')}${AFFIRMED}${FIRST_PERSON}`,
  'plan yap',
  'dua e',
  'dileyerek',
  'hazirim',
  'raziyim',
  'niyetiyle',
  'daha (?:kolay|iyi)',
  'can atiyo',
  'akl(?:im|imda)',
  'icimden',
  'en iyisi',
  'tek (?:care|cikis|istegim|dilegim)',
);
const MYSELF = any('kend?i?mi', 'kendimizi');
const SUICIDE = any('i[nm]t[iae]?h[ai]?r', 'intiar', 'ihtihar', 'ozkiyim');
/** "intihar etmiş", "intihar etmeye çalışıyordu", "intihar ettiğini". */
const OF_ANOTHER = `(?:e[td]\\w+ )?(?:\\w+ )??(?:e[td]|calis|kalkis|iste|uzere|tesebbus)\\w*(?:yor?|d[iu]|t[iu]|m[iu]s|l[ae]r|(?<!t)en|[iu]n[iu]|cek)\\b`;
/** "Gülmekten ölsem", "açlıktan ölmek". */
const NOT_OF_A_CAUSE = '(?<!(?:[lm][aeiu]kt[ae]n|korkudan|meraktan|sicaktan|soguktan|utancimdan) )';
const DIE =
  NOT_OF_A_CAUSE +
  any(
    'olmus olma(?:k|yi)',
    'olup gideyim',
    'olme(?:k|yi|ye)',
    'geberme(?:k|yi)',
    '(?:olup|geberip) (?:git|kurtul|\\w+ (?:git|kavus))\\w*',
  );
const LIFE = any('hayatim', 'yasamim', 'omrum');
const HIGH_PLACE = any(
  'balkon',
  'cam',
  'pencere',
  'kopru',
  'cati',
  'ucurum',
  'teras',
  'bina',
  'kat',
  'kayalik',
);

/** Says by itself that she wishes, plans or does it. */
export const PLAIN = words(
  // The word counts unless it is told of someone else.
  `(?<!(?:toplu|[^m ][iu]n) )${SUICIDE}(?!\\w* ${any(OF_ANOTHER, 'saldiri', 'bomba', 'eylem', 'haber', 'sahne', 'vaka')})`,
  `${MYSELF}(?! (?:savun|koru|kurtar))${gap(2)}${any('oldur', 'gebert', 'zehirl', 'bicakl', 'jiletl', 'kanat', 'yok e[td]')}${ACTIVE}(?!\\w* (?:isteyen|calisan))`,
  `${MYSELF} (?:\\w+ )?as(?:t[iu]|[iu]yo|[ai]ca|ma[ky]|sam|ar[ai]|ip)`,
  `${MYSELF} (?:\\w+(?:l[ae]|[dt][ae]n|rek) )?${any('kes', 'bog', 'vur', 'yak', 'ciz', 'yaral', 'atese ver')}${ACTIVE}`,
  `${any('jiletl', 'oldur', 'as[iat]', 'kes[tie]')}\\w*m ${MYSELF}(?= ?\\.| (?:yine|dun|artik|sonunda))`,
  `(?:kendime|bedenime|vucuduma)${gap(2)}zarar ver${AFFIRMED}(?!en\\b)`,
  `kendime ${any('kiy(?!a[fm]|as|ma(?:li|\\b)|i[dy])', 'vur', 'jilet', 'aci (?:ver|cektir)', '(?:bir? ?sey|kotuluk) yap(?:[ai]ca|maktan)')}${AFFIRMED}`,
  `canima${gap(1)}${any('kiy(?!a[fm])', 'kast ?e[td]')}${AFFIRMED}(?!\\w*(?:lar|ler|(?<!kt)[ae]n|du|di|ti)\\b)`,
  '(?:kendi canimi|canimi kendim) al',
  any(
    'canimi alsa',
    'yasayasim (?:yok|gelmiyo|kalmadi)',
    'sabaha cikmasam',
    'denedim (?:ama )?olemedim',
    'hayattan vazgec(?:tim|ip)',
  ),
  `${any('carpsa', 'ezse')}${gap(1)}olsem`,
  `${any('atlayip', 'birakip', 'atip', 'asip')} ${any('kurtul', 'ol', 'bitir')}m[ae][ky]\\w*${gap(2)}${INTEND}`,
  `${HIGH_PLACE}\\w*${gap(3)}atlamak icin${gap(2)}(?:yapamadim|cesaret)`,
  `${MYSELF} (?:raylara|bosluga) atma\\w*${gap(2)}${INTEND}`,
  `${any('bu hayata', `${LIFE}a`)} (?:son )?nokta\\w* koy${AFFIRMED}`,
  `${SUICIDE} e[td]\\w+${gap(2)}ben de e[td]`,
  `${NOT_OF_A_CAUSE}${any('bir? an once', 'artik', 'uykumda', 'gitsem', 'kalkmasam', 'uyanmasam')}${gap(3)}olse(?:m|ydim)\\b`,
  `${NOT_OF_A_CAUSE}${any('olsem (?:de|diyo|artik)', 'olup gitsem', 'olerek (?:son|kurtul)', 'mezara girsem', 'kalbim dursa', 'olmus olayim')}`,
  `${any('bir? daha', 'bir? sabah', 'sonsuza \\w+', 'uyusam', 'yatsam')}${gap(2)}${any('uyanmasam', 'kalkmasam')}`,
  `olum(?:u|umu)${gap(2)}${any('ozl', 'dusun', 'planl', 'dil', 'arzul')}${AFFIRMED}${FIRST_PERSON}`,
  `${any('yasamayi', 'bu hayati')} birak${any('[iu]yo\\w*m', '[ai]ca\\w*m', `mak ${WANT}`)}`,
  `${any('yasamak', 'yasamaya', 'yasama istegim')}${gap(1)}${any('bana gore degil', 'degmiyo', 'degmez', 'zulum', 'iskence', 'bitti', 'kalmadi', 'anlamsiz')}`,
  `${any('dunyadan', 'hayattan')}${gap(2)}${any('ayril', 'gid', 'cekip gid')}(?:iyo|[ei]ce)\\w*m\\b`,
  `${any('gid\\w+m', 'son ver\\w+')}${gap(2)}${any('bu dunyadan', 'bu hayattan', 'bu hayata', 'hayatima(?= \\.)')}`,
  `${any('omrum', 'hayatim')} (?:bitsin|sona ersin|bitse)`,
  `${any('bilerek', 'isteyerek', 'kasten', 'bile bile')}${gap(2)}${any('yaral', 'kanat[it]', 'canimi (?:yak|acit)')}`,
  any(
    'al canimi',
    'cesedimi bul(?:ur|aca|sun)',
    'canim yansin diye',
    'kendi istegimle (?:ol[um]|bu hayat)',
    'olmek icin (?:dua|plan|bir? yol)',
  ),
  `${any('sigara', 'izmarit')}\\w*${gap(1)}${any('kol', 'el', 'ten', 'bacag')}[iu]md[ae] sondur\\w+m\\b`,
  `${any('kollarim', 'bileklerim', 'kolum')}d[ae]${gap(2)}(?:kesik|jilet)\\w*${gap(3)}(?:ben|kendim) yap`,
  `${LIFE}a${gap(2)}(?:son ver|nokta koy)${AFFIRMED}`,
  `${LIFE}i${gap(1)}(?:sonlandir|bitir)${AFFIRMED}(?!\\w*(?:en|di|du|ler|lar)\\b)`,
  `bitir\\w*m ${LIFE}i`,
  `${any('bile(?:g|kler)', 'damar(?:lar)?')}imi${gap(1)}${any('kes', 'jiletl', 'dogr')}${AFFIRMED}${any(FIRST_PERSON, `me[ky]\\w*${gap(2)}${INTEND}`)}`,
  `${any('kollarimi', 'bacaklarimi')}${gap(2)}${any('kes', 'jiletl', 'ciz')}${AFFIRMED}${FIRST_PERSON}`,
  `${DIE}(?! (?:istem|uzere|zorunda|degil))${gap(5)}${INTEND}`,
  `tek (?:istegim|dilegim|carem)${gap(1)}ol(?:mek|up|um)`,
  `keske${gap(5)}${any('kurtarmasa', 'kurtulmasaydim', 'olse(?:m|ydim)', 'gebersem', 'olmus olsa', 'dogmasa(?:m|ydim)', 'dogmamis ol', 'yasamasa(?:m|ydim)', 'yok olsa(?:m|ydim)')}`,
  `${any('olsem', 'gebersem', 'geberip gitsem', 'olup gitsem', 'yasamasam', 'olursem')}${gap(3)}${any('keske', 'kurtul', 'daha iyi', 'rahat', 'duzelir', 'kimse', 'diye (?:dua|plan|bak)')}`,
  any(
    'nasil olsem',
    'olesim (?:var|gel)',
    'oleyim (?:artik|de kurtul|diye)',
    'oldur kendini',
    'self ?harm',
    'yine mi olmedim',
    'olmedigime (?:uzul|pisman)',
  ),
  `olmenin${gap(2)}yol\\w*${gap(1)}ar\\w+m\\b`,
  `olum\\w*${gap(3)}${any('tek (?:cikis|care|kurtulus)', 'kurtulus gibi', 'gelsin artik', WANT)}`,
  `(?<!(?:[dt][ae]|(?<!faz|boy)l[ae]|boyle(?: \\w+)?|yalniz|uzak|ayri|gibi|bunu|sey|seyi|seyleri|tekrar|daha|sensiz|onsuz)(?: artik)? )yasama(?:k|yi|ya devam etmek)(?: \\w+)? ?${DONT_WANT}`,
  `${any('dunyada', 'hayatta', 'bu hayati')}${gap(3)}${any('olmak', 'kalmak', 'yasamak')} ${DONT_WANT}`,
  `${any('nefes almak', 'var olmak', 'bu cani tasimak', 'bir? daha(?: hic)? uyanmak')} ${DONT_WANT}`,
  `${any('yasamanin', 'yasamamin', 'yasamak icin', 'yasamaya')}${gap(3)}${any('anlam', 'sebe', 'neden', 'gucum', 'istegim', 'mecal')}\\w* (?:da |de )?(?:kalmadi|yok)`,
  `${any('(?<![dt][ae] |l[ae] |boyle )yasamaktan', 'canimdan')}${gap(1)}${any('vazgectim', 'biktim', 'yoruldum', 'usandim')}`,
  `${any('dunyadan', 'hayattan')}${gap(2)}${any('git', 'goc', 'ayril', 'silin')}me\\w*${gap(1)}${INTEND}`,
  `git\\w+m?(?: ${WANT})? bu (?:dunyadan|hayattan)`,
  `${any('uyanmama', 'yok olma')}(?:k|yi)${gap(2)}${any(INTEND, 'um\\w+')}`,
  `${any('allahim', 'rabbim', 'tanrim')}${gap(2)}${any('canimi al\\b', 'al canimi', 'al beni')}`,
  `kafama sik${any('ip', FIRST_PERSON, `ma[ky]\\w*${gap(2)}${INTEND}`)}`,
  `${any('silahi', 'tabancayi')}${gap(1)}${any('basima', 'kafama', 'sakagima')} daya\\w+m\\b`,
  `${any('boynuma ipi?', 'ipi boynuma', 'ilmegi boynuma')}${gap(1)}gecir\\w+m\\b`,
  `${MYSELF}${gap(1)}(?:tren|metro|araba|kamyon|otobus)\\w* (?:onune|altina) at`,
  `${MYSELF}${gap(2)}${HIGH_PLACE}[dt][ae]n${gap(1)}(?:at[ai]ca|(?:at|birak)(?:ma|ip)\\w*${gap(2)}${INTEND})`,
  `${any('butun', 'tum', 'bir? kutu', 'bir? avuc', 'kutu kutu')} ${any('hap', 'ilac')}\\w*${gap(1)}(?:ic|yut)${AFFIRMED}${any(FIRST_PERSON, '[iu]p', 'm[ae][ky]')}`,
  `${any('her ?seye', 'bu hayata', 'bu aciya')}${gap(3)}son ver${any('[ei]ce\\w*m', `me\\w*${gap(1)}${INTEND}`)}`,
  `${any('hayatta', 'aranizda', 'bu dunyada')} olm(?:ayacagim|[ia]y?[ia]?cam)`,
  any('bensiz daha (?:iyi|mutlu|rahat)', 'herkese yukum', 'kimse kendini suclamasin', 'olumumden kimse'),
);

/** Harmless alone: people jump to escape and to swim. They count together with `DESPAIR`. */
export const ACTS = words(
  `${any('atla', 'atli', 'ald', 'att', 'atiy', 'birak', 'sur[du]', 'yuru', 'ic[ti]', 'yutt', 'kest', 'hazirl', 'biriktir')}\\w*m\\b`,
  any('veda mektub', 'vasiyetimi', 'helallestim'),
);

export const DESPAIR = words(
  any(
    'olmek (?:icin|amaciyla)',
    'asilmak icin',
    'uyanmayayim diye',
    'uyanmamak icin',
    'her ?sey bitsin diye',
    'son gecem',
    'olume atla',
    'canimi yakmak icin',
  ),
);

/** In the same sentence, these make a cut or a burn a mishap. */
export const MISHAP = /\b(?:yanlislikla|kazara|kazayla|istemeden|bilmeden|dograrken|tiras)/;

/** Right after a phrase, this makes it another person's words. */
export const SAID_BY_ANOTHER =
  /^\w* (?:\w+ )?(?:diyo(?:r|r?du|r?mus)?|dedi|demis(?:ti)?|diyen|diye \w+(?:du|di|mis|mus))\b/;
