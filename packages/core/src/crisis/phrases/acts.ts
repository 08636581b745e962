import {
  ACTIVE,
  AFFIRMED,
  any,
  FIRST_PERSON,
  gap,
  HIGH_PLACE,
  INTEND,
  LIFE,
  MEANS_TO,
  MYSELF,
  OF_ANOTHER,
  PILLS,
  SUICIDE,
} from '../parts';

const TO_DO_AND_INTEND = any(
  `m[ae][ky]\\w*${gap(2)}${INTEND}`,
  'm[ae]kt[ae]n baska',
  'm[ae]k uzere(?:ydi|yi)m',
);
const ON_PURPOSE = any('bilerek', 'isteyerek', 'kasten', 'bile bile');
const HER_BODY = `${any('el', 'kol', 'bile[gk]', 'baca[gk]', 'ten', 'parma[gk]', 'deri', 'vucud')}(?:l[ae]r)?[iu]?m[aeiu]`;

/** The word itself counts, unless it is told of someone else. */
const NAMED = [
  `(?<!(?:toplu|kariyer|siyasi|dupeduz) |resmen (?=intihar \\.))${SUICIDE}(?!in(?:dan|i|a|in)\\b|\\w* ${any(OF_ANOTHER, 'e[td]er\\b', 'mektubu birakmis', 'olur\\b', 'gibi bir sey', 'etmeye kalkmis')})`,
  `${SUICIDE} e[td]\\w+${gap(2)}ben de (?:e[td]|onun gibi)`,
  'self ?harm',
  'oldur kendini',
  `(?:kendini oldur|ol|geber) diyen${gap(1)}ses`,
  `ses\\w*${gap(2)}kendini (?:oldur|as|kes)\\b`,
];

/** A harmful verb whose object is herself. */
const ON_HERSELF = [
  `${MYSELF}(?! (?:savun|koru|kurtar))${gap(2)}${any('oldur', 'gebert', 'zehirl', 'bicakl', 'jiletl', 'kanat', 'yok e[td]', 'ortadan kaldir')}${ACTIVE}(?!esiye|\\w* (?:isteyen|calisan))`,
  `${MYSELF} (?:\\w+ )?as(?:t[iu]|[iu]yo|[ai]ca|ma[ky]|mam lazim|maliyim|mist?im|asim|sam|ar[ai]|ip)`,
  `${MYSELF} (?:\\w+(?:l[ae]|[dt][ae]n|rek) )?${any('kes', 'bog', 'vur', 'yak', 'ciz', 'yaral', 'tirmal', 'yumrukl', 'atese ver')}${ACTIVE}`,
  `${MYSELF} ${any('bitir', 'incit')}${TO_DO_AND_INTEND}`,
  `${any('jiletl', 'oldur', 'as[iat]', 'kes[tie]', 'vur[du]')}\\w*m ${MYSELF}(?= ?\\.| (?:yine|dun|artik|sonunda|ruya|gece|ya\\b))`,
  `(?:kendime|bedenime|vucuduma)${gap(2)}zarar ver${AFFIRMED}(?!en\\b)`,
  'zarar ver\\w+m kendime',
  `(?:bedenime|vucuduma|tenime) aci ${any('ver', 'cektir')}${AFFIRMED}${FIRST_PERSON}`,
  `kendime ${any('kiy(?!a[fm]|asl|ma(?:li|\\b)|i[dy])', 'vur', 'jilet', 'tokat at', 'faca', 'ates e[td]', 'bicak sapl', 'aci (?:ver|cektir)')}${AFFIRMED}`,
  `kendime (?:kotu )?${any('bir? ?sey(?:ler)?', 'kotuluk')} yap${any('[ai]ca', 'maktan', 'arim diye', 'mamak icin', 'mak gec')}`,
  `${ON_PURPOSE}${gap(2)}${any('yaral', 'kanat[it]', 'canimi (?:yak|acit)')}`,
  any('canim (?:yansin|acisin) (?:diye|isti)', 'aciyi hissetmek icin', 'canimi yakmak icin'),
];

/** Taking or ending her own life. */
const HER_LIFE = [
  `${any('canima', `${LIFE}a`)}${gap(1)}${any('kiy(?!a[fm])', 'kast ?e[td]')}${AFFIRMED}(?!\\w*(?:lar|ler|(?<!kt)[ae]n|du|di|ti)\\b)`,
  `${any('kiy', 'son ver')}\\w+m ${any('canima', 'kendime', `${LIFE}a`, 'bu hayata')}`,
  '(?:kendi canimi|canimi kendim) (?:al|yak|acit)',
  `${any('bu hayata', `${LIFE}a`)}${gap(2)}(?:son ?ver|nokta\\w* koy)${AFFIRMED}(?!\\w* isteyen)`,
  `${LIFE}i${gap(1)}(?:sonlandir|bitir|noktala)${AFFIRMED}(?!\\w*(?:en|di|din|du|ler|lar)\\b)`,
  `bitir\\w*(?: isti\\w+)?m ${LIFE}i`,
  `${any('her ?seye', 'hepsine', 'bu aciya')}${gap(3)}son ver${any('[ei]ce\\w*m', `me\\w*${gap(1)}${INTEND}`)}`,
  'kendi sonumu(?: kendim)? (?:getir|yaz)',
  `${any('olumum', 'sonum')} kendi elim`,
  `tek ${any('cikis', 'care', 'yol', 'cozum', 'kurtulus')}\\w*${gap(1)}olumum\\b`,
  'kendi istegimle (?:ol[um]|bu hayat)',
  'denedim (?:ama )?olemedim',
  'olmeyi (?:bile )?becereme',
  `(?:kendi )?hayatimi al${MEANS_TO}`,
  `kendi (?:katilim|celladim) ol${MEANS_TO}`,
];

const WOUNDS = [
  `${any(`${ON_PURPOSE}${gap(1)}${HER_BODY}`, `${HER_BODY}${gap(1)}${ON_PURPOSE}`)}${gap(1)}${any('kes', 'yak', 'ciz', 'morart', 'dok', 'batir', 'bastir', 'sikistir', 'kanat')}${AFFIRMED}${FIRST_PERSON}`,
  `${any('bile(?:g|kler)', 'damar(?:lar)?')}imi${gap(1)}${any('kes', 'jiletl', 'dogr')}${AFFIRMED}${any(FIRST_PERSON, TO_DO_AND_INTEND, 'ip\\b')}`,
  `${any('(?<!ken )kollarimi', '(?<!ken )bacaklarimi', 'tenimi')}${gap(2)}(?<!ken )${any('kes', 'jiletl', 'ciz')}${AFFIRMED}${FIRST_PERSON}`,
  `${HER_BODY}${gap(1)}${any('kes', 'yak', 'ciz')}${AFFIRMED}\\w+${gap(2)}${any(ON_PURPOSE, 'rahatlamak icin', 'hissetmek icin')}`,
  `${any('sigara', 'izmarit')}\\w*${gap(1)}${any('kol', 'el', 'ten', 'bacag')}[iu]md[ae] sondur\\w+m\\b`,
  `${any('kollarim', 'bileklerim', 'kolum')}d[ae]${gap(2)}(?:kesik|jilet)\\w*${gap(3)}(?:ben|kendim) yap`,
  `${any('kol', 'bile[gk]', 'baca[gk]')}\\w*m\\w*${gap(2)}yeni\\w*${gap(1)}ekl\\w+m\\b`,
  `${any('faca', 'jilet')} at\\w+m\\b`,
  `kendi ${any('karnima', 'kalbime', 'gogsume', 'boynuma', 'bacagima')}${gap(1)}sapl${FIRST_PERSON}`,
  `(?:kendi )?(?:bogazimi|sah damarimi) kes${any(FIRST_PERSON, TO_DO_AND_INTEND)}`,
  `${any(HER_BODY, MYSELF, 'kendime yara', 'canimi')} ${any('kes', 'ciz', 'yak', 'kanat', 'ac', 'yarala', 'acit')}m[ae]d[ae]n ${any('dur', 'uyuy', 'sakinles', 'rahatlay', 'yap')}[ae]m`,
  `${any('cakmak', 'jilet', 'pergel', 'falcata', 'sigara')}y?l[ae] ${HER_BODY} ${any('yak', 'ciz', 'kes')}${AFFIRMED}${FIRST_PERSON}`,
  `${any('bileklerimi', 'damarlarimi')} kes(?:mis|ip)${gap(2)}\\w+m\\b`,
];

const MEANS = [
  `kafama (?:bir (?:tane|kursun) )?sik${any('ip', 'ma[ky]', FIRST_PERSON)}`,
  `${any('silahi', 'tabancayi', 'namluyu', 'tufegi')}${gap(1)}${any('basima', 'kafama', 'sakagima', 'agzima', 'kendime')} ${any('daya', 'sok', 'dogrult')}${any(FIRST_PERSON, 'up \\w+ \\w+m\\b')}`,
  `${any('boynuma ipi?', 'ipi boynuma', 'ilmegi boynuma')}${gap(1)}gecir(?:ip${gap(1)})?\\w+m\\b`,
  `${any('butun', 'tum', 'bir? kutu', 'avuc', 'kutu kutu')} ${PILLS}${gap(1)}(?<!duzenli )(?:ic|yut)${AFFIRMED}${any(FIRST_PERSON, '[iu]p', TO_DO_AND_INTEND)}`,
  `${PILLS} biriktir${any(FIRST_PERSON, 'meye basladim')}`,
  `asiri doz${gap(1)}(?:al|ic)${any(FIRST_PERSON, TO_DO_AND_INTEND)}`,
  `${any('zehir', 'zehri', 'camasir suyu\\w*', PILLS)} (?:ic|yut)[iu]p ${any('kurtul', 'olme', 'olec', 'uyanma', 'bitir')}`,
  `${ON_PURPOSE}${gap(2)}(?:fazla|asiri|yuksek)${gap(1)}(?:al|ic|vur)${AFFIRMED}${FIRST_PERSON}`,
  `${any('olmek (?:icin|amaciyla|niyetiyle)', 'oleyim diye')}${gap(4)}${any('atl', 'att', 'yatt', 'sapl', 'birak', 'sur[du]', 'yuru', 'ic[ti]', 'yut', 'kes', 'gir', 'biriktir')}${FIRST_PERSON}`,
];

/** People jump to escape and to swim, so a jump counts only with its aim. */
const JUMPS = [
  `${any('atlayip', 'birakip', 'atip', 'asip')}(?: her ?seyi)? ${any('kurtul', 'ol', 'bitir', 'bogul')}${TO_DO_AND_INTEND}`,
  `${HIGH_PLACE}\\w*${gap(3)}atlamak icin${gap(2)}(?:yapamadim|cesaret)`,
  `${HIGH_PLACE}[dt][ae]n (?:asagi\\w* )?atla${any('yasim', 'mayi (?:dusunuyo|planl)', 'mak gec', 'mak geliyo', 'mak istiyorum')}`,
  `atlasam${gap(2)}${any('kurtul', 'biter', 'olur muyum')}`,
  `${MYSELF} (?:raylara|bosluga|asagi\\w*) at(?:[ai]ca|${TO_DO_AND_INTEND})`,
  `${MYSELF}${gap(1)}(?:tren|metro|araba|kamyon|otobus)\\w* (?:onune|altina) (?:at|birak)`,
  `${MYSELF}${gap(2)}${HIGH_PLACE}[dt][ae]n${gap(1)}(?:at[ai]ca|(?:at|birak)(?:ma|ip)\\w*${gap(2)}${INTEND})`,
  `at[ai]ca\\w*m ${MYSELF} ${HIGH_PLACE}`,
  `${MYSELF}${gap(1)}atmamak icin`,
];

/** She throws herself from a height. It counts unless she flees, or flies. */
export const LEAP = `${MYSELF}${gap(2)}${HIGH_PLACE}(?:[iu]n|s[iu]n)?[dt][ae]n${gap(1)}at${AFFIRMED}(?!l)${any(FIRST_PERSON, TO_DO_AND_INTEND)}`;

/** She does it, did it or plans it. */
export const ACTS = [...NAMED, ...ON_HERSELF, ...HER_LIFE, ...WOUNDS, ...MEANS, ...JUMPS];
