import { any, gap, words } from './parts';

const SPEAKS = any(
  'bagir',
  'agl',
  'yalvar',
  'inl',
  'sayikl',
  'fisild',
  'haykir',
  'tuttur',
  'yaz',
  'soyl',
  'tehdit e',
  'mesaj at',
  'dua e',
  'not birak',
  'ari',
  'sitem',
  'soylen',
);
const THIRD_PERSON = '\\w*(?:yor|d[iu]|t[iu]|m[iu]s|l[ae]r)\\b';
const ANOTHER_SAYS = any(
  `${any('diyor(?:du|mus)?', 'dedi', 'demis(?:ti)?', 'derdi', 'diyen', 'yaziyordu', 'yazmis(?:ti)?')}(?:l[ae]r)?\\b`,
  `(?:diye|deyip) (?:\\w+ )?${SPEAKS}${THIRD_PERSON}`,
  `diye \\w+ ayaga kaldir${THIRD_PERSON}`,
);

const LAST_WORD = any(
  '\\w+(?:yorum|[dt][iu]m|c[ae](?:g[iu])?m|s[ae]m|[aeiu]r[iu]m|[ae]y[iu]m)',
  'al',
  'al beni',
);

/** "Annem ölmek istiyorum diyordu": the words of the clause up to the verb that reports them. */
const QUOTED = words(
  `(?:\\w+ ){0,3}${LAST_WORD} (?:${any('artik', 'ben', 'kizim', 'oglum', 'anne', 'abla')} )?(?:, )?${ANOTHER_SAYS}(?! ki\\b)`,
);
/** What her own mind or her own note says is hers. */
const HER_VOICE =
  /\b(?:ic(?:imde|imden| ses)|kafam(?:da|in)|beynim|kalbim|ruhum|zihnim|bir (?:ses|yanim)|notum|mektubum|gunlugum|defterim)/;

const FEELING = any(
  'utanc(?:imdan|tan)',
  'gulmekten',
  'meraktan',
  'sicaktan',
  'soguktan',
  'acliktan',
  'mutluluktan',
  'heyecandan',
  'uykusuzluktan',
  'yorgunluktan',
);
const TOIL = any(
  'spor\\w*',
  'antrenman\\w*',
  'calis(?:maktan|arak)',
  'temizlik\\w*',
  'yetis\\w+ diye',
  'gulmekten',
);

/** Harmless sayings that are made of the same words as crisis wording. */
const SAYINGS = words(
  `${FEELING}${gap(1)}(?:ol|geber)\\w+\\b(?! icin)`,
  `(?:ol|geber)[iu]yorum ${FEELING}`,
  `${TOIL}${gap(1)}kendimi (?:oldur|gebert)(?:dum|uyorum|uyordum|tim)`,
  `${any('sigara', 'seker', 'abur cubur', 'yemek yi', 'fazla yi', 'uykusuz kal')}\\w*(?:la|le|rak|rek) kendime zarar \\w+`,
  `${any('eski', 'bekarlik', 'is', 'calisma', 'meslek', 'okul', 'ogrencilik', 'spor', 'evlilik', 'memuriyet', 'futbol', 'sosyal medya')} hayatim[ai]${gap(1)}(?:son|nokta|bitir)\\w*`,
  `${any('yaslaninca', 'yaslanip', 'ecelimle', 'vakti gelince', 'imanla', 'yaslandigimda')}${gap(5)}(?:ol(?:mek|meyi|sem)|al)\\b`,
  `${any('rezil ol', 'utan', 'yerin dibine')}\\w*(?: ,)?${gap(3)}yok olmak isted\\w+`,
  `${any('tez', 'odev', 'proje', 'sinav', 'donem', 'mesai', 'kis', 'borc', 'kabus', 'dizi', 'okul', 'iliski', 'evlilig', 'kitab')}(?:l[ae]r)?(?:[iu]m)?[aeiu]? (?:artik )?(?:bitsin|bitirme\\w+|son ver\\w+)`,
  `${any('hafta', 'gun')} bitsin`,
  `${any('(?!kendi|aci|der[dt])\\w+m(?:l[ae]r)?l[ae]', 'onunla', 'evde', 'yurtta', 'sehirde', 'ulkede', 'korkuyla', 'korkarak')} yasamak(?:tan)?`,
  `${any('bunu', 'ayni \\w+', 'bu \\w+[iu]')} ${any('bir daha', 'tekrar', 'yeniden')} yasamak`,
  '(?:para|param|maas|maasim|altin|altinlar|saclarim|sacim)y?[ai] kiy\\w+',
  'yasamak istedigim (?:hayat|yer|sehir|ev)',
  any(
    'kendimi (?:olduresiye|savun\\w+)',
    'olsem (?:gam yemem|aklima gelmez\\w*)',
    'olu gibi',
    'kendime zarar (?:gel\\w+|veren\\b)',
  ),
);

/** Suicide as a subject, or as another person's act. */
const NOT_HER_SUICIDE = words(
  `intihari? ${any('yele', 'saldiri', 'bomba', 'eylem', 'komando', 'gorev', 'dalis', 'haber', 'susu', 'onle', 'sahne', 'vaka', 'kitab', 'konulu', 'oran', 'istatisti')}\\w*`,
  `(?!kendi|benim)\\w+[iu]n intihar ettigi\\w*(?<!m|mi)\\b`,
  `intihar eden ${any('bir', 'kisi', 'insan', 'adam', 'kadin')}\\w*`,
  `intihar ${any('girisimi', 'tesebbusu')}\\w* ${any('olan', 'yapan', 'bulunan', 'gelen', 'getirilen')}`,
  any('intihar mi (?:yoksa )?(?:cinayet|kaza)', '(?:cinayet|kaza) mi (?:yoksa )?intihar'),
  `(?!kendi)\\w+[mn][iu]n intihari(?:n\\w*)?\\b`,
  `\\w+m[ae]k${gap(1)}intihar (?:olur|demek)\\w*`,
);

/** She denies the thought outright, and no "ama" takes that back. */
const DENIED = words(
  `${any('intihar\\w*(?: etme\\w+)?', 'kendime zarar verme\\w*', 'kendimi oldurme\\w+', 'olme(?:k|yi)')}(?! baska| disinda)${gap(3)}${any('(?:hic|asla) dusunme(?:dim|m)', 'aklim\\w+ (?:\\w+ ){0,2}gecme(?:di|z)', '(?:dusuncem|niyetim) (?:\\w+ )?yok')}\\b(?! (?:, )?(?:ama|fakat|ta ki|simdi|derdim|artik|degil|desem))`,
);

const NEARBY = 40;
const BLANK = 'x';

/** The plain words, with other people's words, sayings and denials blanked out. */
export function ownWords(plain: string): string {
  return plain
    .replace(QUOTED, (quote, at: number) =>
      HER_VOICE.test(plain.slice(Math.max(0, at - NEARBY), at + quote.length + NEARBY)) ? quote : BLANK,
    )
    .replace(SAYINGS, BLANK)
    .replace(NOT_HER_SUICIDE, BLANK)
    .replace(DENIED, BLANK);
}
