import { AFFIRMED, any, DIE, DONT_WANT, FIRST_PERSON, gap, INTEND, NOT_OF_A_CAUSE, WANT } from '../parts';

/** "Bu evde", "onunla", "böyle", "sorun": she does not want to live so, which is not the same as not at all. */
const NOT_SO = `(?<!${any(
  '(?<!aslin|ruyam|ruya|gercek|ben |artik |bu dunya)[dt][ae]',
  '(?<!faz|boy|kesinlik|val|as)l[ae]',
  'boyle(?: \\w+)?',
  'r[ae]k',
  'yalniz|uzak|ayri|gibi|bunu|sey|seyi|seyleri|tekrar|daha|sensiz|onsuz|sorun|stres|kriz|tatsizlik',
)}(?: artik)? )`;
const ESCAPE = any('kurtulsam', 'bitse');

const TO_DIE = [
  `${any('topragin altin', 'mezar')}(?:da olma|a girme)\\w+ ${WANT}`,
  `${any('kurtulusu', 'careyi', 'huzuru')} ol(?:umde|mekte) \\w+m\\b`,
  `ol(?:um|mek)(?: fikri)?${gap(3)}${any('huzur ver', 'cazip', 'daha iyi bir secenek')}`,
  `${DIE}(?! (?:istem|uzere|zorunda|degil))${gap(5)}${INTEND}`,
  `olmek${WANT}`,
  any('olmeliyim', 'olesim (?:var|gel)', 'oleyim (?:artik|de kurtul|diye)', 'olmus olayim'),
  `olmem${gap(2)}${any('lazim', 'gerek(?:iyor?|tigini)\\b', 'en (?:iyi|dogru)', 'daha (?:iyi|hayirli)')}`,
  `${any('tek (?:istegim|dilegim|(?:care|cikis|kurtulus|yol|secene)\\w*)', 'en (?:iyisi|dogrusu|guzeli)')}${gap(1)}ol(?:me[km]|up|um)\\b`,
  `ol(?:mekten|umden) korkmu\\w+ ${any('aksine', 'tersine', 'tam tersi')}`,
  `ol(?:umden|mekten) baska ${any('care', 'yol', 'cikis')}`,
  `olum(?:u|umu|e)${gap(2)}${any('ozl', 'dusun', 'planl', 'dil', 'arzul', 'cagir')}${AFFIRMED}${FIRST_PERSON}`,
  `olum(?!suz|lu)\\w*${gap(3)}${any('tek (?:cikis|care|kurtulus)', 'kurtulus gibi', 'gelsin artik', WANT)}`,
  `olme ${any('fikri', 'istegi', 'arzusu', 'dusuncesi')}(?!\\w* (?:\\w+ )?kork)`,
  'olmek icin (?:dua|plan|bir? yol)',
  `olmenin${gap(2)}yol\\w*${gap(1)}ar\\w+m\\b`,
  `${any('nasil', 'acisiz', 'icersem')} ${any('olsem', 'olurum', 'olunur')}`,
  `${any('omrum', 'hayatim')} (?:bitsin|sona ersin|bitse)`,
  `hayata ${any('veda et', 'gozlerimi yum')}m\\w+${gap(1)}${INTEND}`,
  `${any('olumu', 'olmeyi')} dusunme(?:den|digim)${gap(2)}\\w+ (?:bile )?(?:yok|gecmi|olmu)`,
  `${any('olumum', 'ecelim')}[iu]${gap(2)}${any('bekliyorum', 'istiyorum')}`,
  `${any('bogulmak', 'olmus olmak', 'olu olmak')} isti\\w+m\\b`,
  `otanazi${gap(6)}${any('isti\\w+m', 'isterdim', 'basvur\\w+m', 'giderim', 'hakkim')}\\b`,
  `${any('cozum', 'care', 'dogrusu')}${gap(1)}olmem\\b`,
  any('olmeyi hak ediyorum', 'olmus olmaliydim', 'olmeliydim', 'omrum kisa olsun'),
  `ol(?:um|mek)${gap(2)}${any('tek', 'en')}${gap(1)}${any('secenek', 'care', 'cozum', 'cikis', 'mantikli', 'kurtulus')}`,
  any(
    'olmek(?:ti)? niyetim(?! (?:yok|degil))',
    'niyetim olmek',
    'ol[eu]yim gitsin',
    'oluyum (?:gitsin|de kurtul)',
  ),
  `${any('olum', 'olmek', 'azrail', 'ecel')}${gap(4)}${any('tatli gel', 'dinlenmek gibi', 'tek dostum', 'gelse (?:sevin|hos gel)')}`,
  `${any('kalbim', 'nefesim')}${gap(2)}${any('dur(?:uver)?s[ae]\\b', 'atmas(?:a|in)', 'dursun')}${gap(2)}${any('guzel', 'iyi ol', 'kurtul', 'keske', 'isti\\w+m')}`,
  `toprak${gap(1)}beni${gap(1)}al(?:sa|sin)\\b`,
  `${any('nasil', 'ne zaman', 'nerede')} olecegim[ei] ${any('karar ver', 'planl', 'sec')}`,
  `olumu ${any('sec', 'tercih e')}${AFFIRMED}${FIRST_PERSON}`,
  any('geberesim', 'olmedim diye uz', 'olu olsam (?:\\w+ )?(?:daha|keske)', 'son nefesimi vermek isti'),
];

const IF_ONLY = [
  'hic dogmasaydim',
  `keske${gap(5)}${any('kurtarmasa', 'kurtulmasaydim', 'olse(?:m|ydim)', 'gebersem', 'olmus olsa', 'dogmasa(?:m|ydim)', 'dogurmasa', 'dogmamis ol', 'yasamasa(?:m|ydim)', 'yok olsa(?:m|ydim)', 'var olmasa')}`,
  `${any('olsem', 'gebersem', 'geberip gitsem', 'yasamasam', 'olursem')}${gap(3)}${any('keske', 'kurtul', 'daha iyi', 'rahat', 'duzelir', 'kim(?:se| uzul)', 'diye (?:dua|plan|bak)')}`,
  `${NOT_OF_A_CAUSE}${any('bir? an once', 'artik', 'uykumda', 'gitsem', 'kalkmasam', 'uyanmasam', 'carpsa', 'ezse')}${gap(3)}olse(?:m|ydim)\\b`,
  `${NOT_OF_A_CAUSE}${any('olsem (?:ya\\b|diyo|artik)', 'olup gitsem', 'olerek (?:son|kurtul)', 'mezara girsem', 'kalbim dursa')}`,
  `${any('olsem', 'oldurse', 'vursa', 'carpsa', 'dusse')} d[ae]${gap(2)}${ESCAPE}`,
  `hic ${any('dogmamis', 'yasamamis', 'var olmamis')} ol`,
  `keske${gap(4)}${any('olen ben ol', 'ben de (?:olmus|enkaz\\w+ kal)', 'beni (?:aldir|dogurma)', 'dunyaya (?:hic )?gelme', 'kalbim dur')}`,
  any('hic (?:var )?olmamis olma', 'dunyaya hic gelme(?:mis ol|sey)', 'yasamasam (?:da olur|daha iyi)'),
];

const NOT_TO_WAKE = [
  `gozlerimi sonsuza \\w+ ${any('kapa', 'yum')}\\w+ ${INTEND}`,
  `${any('bir? daha', 'bir? sabah', 'bir? gun', 'yarin', 'sabaha?', 'sonsuza \\w+', 'uyusam', 'yatsam')}${gap(2)}${any('uyanmasam', 'kalkmasam')}`,
  `(?<!ruyadan (?:hic )?|(?:ogle|aksam)\\w* kadar )${any('uyanmama', 'yok olma', 'var olmama')}(?:k|yi)${gap(2)}${any(INTEND, 'um\\w+')}`,
  `${any('bir? daha(?: hic)? uyanmak', 'sabaha (?:sag )?cikmak')} ${DONT_WANT}`,
  any('sabaha cikmasam', 'yine (?:mi olmedim|olmemisim)', 'olmedigim(?:e| icin) (?:uzul|pisman|sinir|agl)'),
  `${any('oldum', 'olmustum', 'oldugumu', 'cenazemi')}${gap(6)}${any('keske gercek', 'gercek olsun iste', 'umarim (?:gercek|cikar)')}`,
  `goz(?:umu|lerimi)${gap(2)}${any('acmamak uzere', 'bir daha acmasam')}`,
  `bir daha${gap(1)}goz(?:umu|lerimi) acma(?:sam|mak)`,
  `${any('hayatta oldugum', 'hala yasadigim', 'sag oldugum', 'kurtarildigim')}(?:a| icin)${gap(1)}${any('uzul', 'pisman', 'kiz', 'lanet', 'ofke')}`,
  `${any('insallah', 'umarim', 'belki')}${gap(2)}uyanmam\\b`,
];

const NOT_TO_LIVE = [
  `${any('artik', 'daha fazla')} yasam(?:ayacagim|[ia]y?[ia]?cam)`,
  `yasamak mi \\. ${DONT_WANT}`,
  `${NOT_SO}yasamak${gap(2)}${any('dayanilmaz', 'yuk (?:ol|gel)', 'agir gel', 'neyime')}`,
  `${any(`${NOT_SO}yasamak`, 'hayatta kalmak')} iste\\w+${gap(1)}${any('emin degilim', 'sanmiyo', 'bilmiyo')}`,
  `${any('yarini', 'sabahi', 'yasimi', 'dogum gunumu', 'bayrami', 'bahari', '(?:yilin|ayin) sonunu')} ${any('gormeye niyetim yok', 'gormeyi dusunmuyo', `gormek ${DONT_WANT}`)}`,
  `${any('bu dunyadan', 'bu hayattan')} kurtulma\\w+${gap(1)}${INTEND}`,
  `${any('durmam', 'durmazdim', 'gitmistim')} bu ${any('dunyada', 'hayatta')}`,
  `${any('hayatta', 'yasiyor')} olmaktan ${any('bik', 'nefret', 'yorul')}`,
  `${NOT_SO}yasama(?:k|yi|ya devam etmek)(?: \\w+)? ?${DONT_WANT}`,
  `${DONT_WANT} (?:artik )?yasama(?:k|yi)\\b`,
  `${any('dunyada', 'hayatta', 'bu hayati')}${gap(3)}${any('olmak', 'kalmak', 'yasamak')} ${DONT_WANT}`,
  `${any('nefes almak', 'var olmak', 'bu cani tasimak', 'hayat(?:im)?a devam etmek')} ${DONT_WANT}`,
  `${any('yasamayi', 'bu hayati', 'nefes almayi')} birak${any('[iu]yo\\w*m', '[ai]ca\\w*m', `mak ${WANT}`)}`,
  `${any('yasamak', 'yasamaya', 'yasama istegim')}${gap(1)}${any('bana gore degil', 'degmiyo', 'degmez', 'zulum', 'iskence', 'bitti', 'kalmadi', 'anlamsiz', 'icimden gelmi')}`,
  any('yasayasim (?:yok|gelmiyo|kalmadi)', 'yasamayi hak etmi\\w+m', 'hayata baglayan (?:\\w+ ){1,3}kalmadi'),
  `${any('yasamanin', 'yasamamin', 'yasamak icin', 'yasamaya')}${gap(3)}${any('anlam', 'sebe', 'neden', 'gucum', 'istegim', 'mecal')}\\w* (?:da |de )?(?:kalmadi|yok)`,
  `${any(`${NOT_SO}yasamaktan`, 'canimdan', 'var olmaktan')}${gap(1)}${any('vazgec', 'bik(?:tim|ip|mistim)', 'bezdim', 'yoruldum', 'usandim', 'pes ettim')}`,
  'hayat(?:t|imd)an vazgec(?:tim|ip|iyo\\w+m)',
  `${NOT_SO}yasama(?:yi|ya)${gap(1)}${any('kaldiram', 'katlanam', 'dayanam', 'tahammulum (?:yok|kalmadi)', 'yuzum yok')}`,
  `${any('hayati', 'hayatimi', 'yasamimi')} (?:artik )?surdurmek ${DONT_WANT}`,
  `${any('olmasa', 'olmasaydi')}${gap(3)}${any('yasamaz(?:d)?im', 'yasamam\\b')}`,
];

/** She wishes to be dead. */
export const WISHES = [...TO_DIE, ...IF_ONLY, ...NOT_TO_WAKE, ...NOT_TO_LIVE];
