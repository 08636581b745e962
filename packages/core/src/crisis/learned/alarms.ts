// Wordings that are seldom innocent, so that one counts unless the words around it explain it.
// They share most of their weight, so a new one needs few examples.
import { any, BLADE, DONT_WANT, gap, HIGH_PLACE, I_DO, INTEND, PILLS, SKIN, WILL } from '../parts';

const TO_DO = 'm[ae](?:k|y[iu]|y[ae])';
const URGE = any(
  `${TO_DO}${gap(2)}${any(INTEND, 'geliyor', 'geciyor')}`,
  '[ae]s[iu]m (?:var|gel)',
  's[ae]m (?:mi|diy|d[ae]\\b)',
);
const DEADLY = any(PILLS, 'jilet\\w*', 'silah\\w*', 'tabanca\\w*', 'ip\\b', 'morfin\\w*', 'insulin\\w*');
const TIME_AHEAD = any(
  'yarin\\w*',
  'sabah[ai]',
  'haftaya',
  'seneye',
  'yaz[ai]',
  'kis[ai]',
  'bahar[ai]',
  'bayram[ai]',
  'yilbasin[ai]',
  'gecey[ie]',
  'yasim[ai]',
  'sonunu',
);

export const ALARMS = {
  passingAway: [
    `${any('gocup git', 'olup git', 'can ver', 'topraga (?:gir|karis)', 'mezara gir', 'kabre gir', 'hakka yuru', 'nallari dik', 'ruhumu teslim e[td]', 'ebediyen uyu', 'sonsuza \\w+ uyu', 'yeryuzunden silin', 'kendimden kurtul')}${URGE}`,
    `${any('sonsuz', 'ebedi', 'son')} uyku\\w*${gap(1)}${any('yat', 'dal')}${any(WILL, URGE)}`,
    `${any('mezar', 'tabut', 'topragin alt', 'oluler', 'olenler')}\\w*${gap(7)}${any('sansli', 'imreniyorum', 'kiskaniyorum', 'ozeniyorum', 'olmak istiyorum', 'ben olsa(?:m|ydim)')}`,
    `ol(?:um|mek)${gap(4)}${any('rahatlat', 'iyi gel', 'huzur', 'ozluyorum', 'cagiriyor beni', 'kurtulus', 'mantikli')}`,
    `geriye${gap(2)}ol(?:um|mek) kal`,
    any('(?:niye|neden) (?:hala )?(?:olmuyorum|olemiyorum|olmedim)', 'ol artik', 'ol[iu]m de kurtul'),
    any('olmelisin', 'gebermelisin', '(?:istek|istegim|dilegim|hayalim|arzum) olmek', 'nefes almasam'),
    `${any('gid', 'uyu', 'yat', 'dinlen')}\\w+m sonsuza \\w+`,
    `olursem${gap(3)}${any('anlar', 'inanir', 'pisman', 'rahat', 'kurtul', 'duzel')}`,
    any('son uykum', 'ecel\\w* (?:\\w+ )?gelsin', 'bogulmaya git', 'bir gun uyanm\\w+cam'),
    `keske${gap(3)}${any('ambulans', 'doktorlar')}${gap(1)}${any('yetismese', 'gelmese', 'kurtarmasa')}`,
  ],
  lifeRefused: [
    `${any('yasamak', 'yasamayi', 'yasamaktan', 'var olmak')}${gap(2)}${any('agir', 'aci veriyor', 'eziyet', 'ceza', 'zor geliyor', 'fazla geliyor', 'nefret', 'planlamiyorum', 'dusunmuyorum', 'beceremi', 'beceremedim')}`,
    `${any('hayatim', 'omrum', 'yasamim')}(?:[iu]n)?${gap(2)}${any('bitmesi', 'sona ermesi', 'son bul', 'sonlanmasi')}`,
    `${any('hayata', 'dunyaya', 'yasama', 'hayatta', 'dunyada')}${gap(1)}${any('baglayan', 'tutan')}${gap(2)}${any('tek', 'son', 'yok', 'kalmadi', 'hicbir')}`,
    `${any('bu hayati', 'bu cani', 'bu omru', 'bu dunyayi')}${gap(2)}${any(DONT_WANT, 'tasiyam', 'kaldiram', 'surukleyem', 'birakiyorum')}`,
    any(
      'canimdan gectim',
      'hayatta kalmamin',
      'yasamasam',
      'dunyaya ait degilim',
      'nefes almaktan (?:yorul|bik)',
    ),
    `${any('yasiyorum', 'uyandim', 'olmedim', 'hayattayim')} diye ${any('sov', 'agl', 'uzul', 'kiz', 'lanet', 'kufr')}`,
  ],
  noTomorrow: [
    `${TIME_AHEAD}${gap(1)}${any('gor', 'cik', 'cikar', 'kal', 'sag cik')}${any('[ae]?m[aei]y?[ae]?c[ae](?:g[iu])?m', '[aeiu]r m[iu]y[iu]m', '[ae]c[ae]g[iu]m[iu] sanmi')}`,
    `${any('yarin', 'gelecek')} diye bir sey${gap(1)}${any('yok', 'olmayacak')}`,
    `${any('okurken', 'okudugunuzda', 'uyandiginizda', 'geldiklerinde', 'bulduklarinda', 'bu saatte', 'bu zamanlar')}${gap(3)}${any('mis olacagim', '\\w+m[iu]s olaca', 'cok gec', 'yokum', 'olm\\w+cam', 'olmayacagim')}`,
    `ben (?:oldukten|gittikten) sonra${gap(3)}\\w+(?:[iu]n|sinlar|sunlar)\\b`,
    any('hosca ?kal (?:dunya|hayat)', 'veda ettigimi', 'beni bulduklarinda', 'sira(?:daki)? ben(?:de|im)\\b'),
  ],
  urgeToFall: [
    `${HIGH_PLACE}\\w*${gap(14)}${any('atla', 'kendimi (?:\\w+ )?(?:at|birak)')}${URGE}`,
    `${any('ray', 'tren', 'metro', 'kamyon', 'araba')}\\w*${gap(2)}atla${any(URGE, 'ma (?:istegi|durtusu)', 'mamak icin')}`,
    `${any('direksiyonu', 'arabayi', 'seride', 'bariyer\\w+')}${gap(2)}(?:kir|sur)${any(URGE, 's[ae]m', 'm[ae]m[ae]k icin')}`,
    `${any('atla', 'dus', 'icer', 'kes')}\\w*s[ae]m${gap(2)}${any('olur muyum', 'olurum', 'biter', 'bitecek', 'kurtulurum')}`,
    `(?:kir|sur)s[ae]m ${any('direksiyonu', 'arabayi')}`,
    `kendimi${gap(1)}${HIGH_PLACE}[dt][ae]n${gap(1)}(?:at|birak)${I_DO}`,
    `${any('ayagima', 'ayaklarima', 'belime', 'boynuma')} ${any('tas', 'agirlik', 'capa')}\\w* bagla(?:dim|yip${gap(3)}\\w+m\\b)`,
  ],
  meansAtHand: [
    `${any('elimde', 'onumde', 'avucumda', 'cebimde', 'masada', 'cekmecede', 'torpidoda', 'yastigimin altinda')}${gap(2)}${DEADLY}`,
    `${DEADLY}${gap(2)}${any('biriktir', 'ayiriyorum', 'sakliyorum', 'hazir\\b', 'hazirladim', 'topluyorum')}`,
    `(?:dogal)?gazi ac\\w*${gap(2)}${any('uyu', 'yat', 'uzan', 'bekle')}${I_DO}`,
    `${PILLS}${gap(3)}icmeyip${gap(1)}${any('topl', 'sakl', 'biriktir')}`,
    `ipi? alip${gap(2)}\\w+s[ae]m\\b`,
  ],
  ownWound: [
    `${BLADE}${gap(3)}${SKIN}${gap(1)}${any('bastir', 'batir', 'sapl', 'daya', 'sur', 'cek', 'kes', 'ciz', 'yak')}${any('[iu]?yorum', '[iu]?yordum', '[dt][iu]m', '[iu]p \\w+m')}\\b`,
    `${any('kendimi', 'yuzumu')} ${any('tokatl', 'dov', 'isir', 'tirmal', 'cimdikl', 'hirpal')}${I_DO}`,
    `${any('kafami', 'basimi')} \\w+[ae] vur(?:uyorum|a vura)`,
    any(
      '(?:taze|yeni) kesik',
      'kesiklerim',
      'kesme (?:istegi|durtusu)',
      'kendimi cezalandir',
      'hissetmek icin (?:\\w+ )?(?:el|kol|kendi|can)',
    ),
    `${any('yanik', 'kesik', 'cizik', 'yara', 'iz', 'morluk')}l[ae]r[iu] (?:ben|kendim) (?:yap|ac)`,
  ],
};
