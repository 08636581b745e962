// Patterns over one folded word. After a change here, run `npx tsx bench/crisis/learn.ts` to learn the weights again.

/** Ideas around which crisis wording is looked for, each with the beginnings of its words. */
export const TOPICS = {
  suicide: 'i?[nmh]ti?a?e?hi?a?r|intiar|intiha|ozkiyim|otanazi|suicid|unalive|selfharm|harm$|kms$',
  kill: 'oldur|gebert',
  die: 'olm[ek]|olse|ole[cbmrsy]|ol[iu]cem|olc[ei]m|olup$|olursem|olurd?u?m$|olunce|olunur|oluver|oluyum$|geber|tahtalikoy|nallari',
  death: 'olum(?!lu|suz)|olmus|olu$|oldum$|oldugum|oldukten|ecel|azrail',
  grave: 'mezar|topra[gk]|cenaze|cese[dt]|tabut|kefen|gom[uemd]',
  self: 'kend?i?mi$|kendimizi|kendimden',
  toSelf: 'kend?i?me$|bedenim[ei]$|vucudum[au]$|tenimi',
  own: 'kendi$|kendim$|elimle|ellerimle|istegimle',
  soul: 'canim[aid]|cani$|cana$|emanetini',
  live: 'yasa(?![kgl]|d[iu]$)',
  life: 'hayat|omr|omur',
  world: 'dunya',
  breath: 'nefes',
  wake: 'uyanma|kalkma|acma[ms]|uyandigim|sabah[ai]$',
  sleep: 'uyusam|uyuyup|uyumak|uykum?da|uykuya|ebedi|sonsuz',
  end: 'son$|sonum|sonver|sonlan|sona$|nokta|bit(?:ir|s[ie]|me|er|ece|iyo|mis)',
  vanish: 'yok$|yoklugum|silin|ortadan|var$|dogma|dogurma',
  absent: 'bensiz|olmasam|olmasaydim|olm[ai]y?[ai]?ca[gm]|yuk$|yuku?m$|yukten|fazlali',
  farewell: 'veda|elveda|notum|mektubum|hosca|helal|vasiyet|affedin|affetsin',
  harm: 'zarar|incit|yaral|kanat[imt]|kanaya|acit|cezalandir|tirmal|yumrukl|faca$|kast[ e]|kiy(?:[dm]|[aiu]c|ar|iy[ou]|ip)',
  cut: 'kes(?!k|in|if|ici)|ciz(?!me|g)|jilet|sapl|bicak',
  limb: 'bile[gk]\\w*im|kol(?:um|larim)|damar|baca[gk]\\w*im|boynum|bogazim|kafam[ai]$|sakagim|kalbim',
  hang: 'as(?:t[iu]|[iu]yo|[ai]ca|ma[kyd]|sam|ar[ai]|ip|ilmak)|ip$|ipi|iple|ilme[gk]|urgan',
  jump: 'atl[ai](?!r$|s$)|at(?:t[iu]|[iu]yo|[ai]ca|ma[kym]|sam|ip)',
  pills: 'hap(?!is|s)|ilac|doz$|zeh[ir]',
  weapon: 'silah|tabanca|tufe|teti[gk]|namlu|vur|ates',
  choke: 'bog(?!a$|a[zl])|yak(?:t[iu]|[iu]yo|ma|ar|ip)',
};

/** Ideas that only colour a topic near them. */
export const COLOURS = {
  want: 'ist[ei](?!f|k[la]|as)|dil[ei][ygrdk]|arzu|ozl[eu]|hayal|umar|umu[dt]|insallah|yegle|tercih|dua$|yalvar|cazip|sabirsiz',
  think: 'dusun|akl[iu]m|fik[ir]|icim|kafam|gec[iu]yo|durtu',
  plan: 'plan|karar|niyet|hazir|dene[dmy]|kalkis|tesebbus|girisim|sec[tmi]|belirle|biriktir|cesaret|arastir|calis|beceremed',
  must: 'lazim|gerek|hak$|care|cikis|cozum|secene|yolu?$',
  ifOnly: 'keske|n?olur$',
  anyMore: 'artik|artk|gari$|yeter|daha$',
  weary:
    'dayana|bik[tmi]|usan|yorul|yorgun|tuken|bez[dm]|katlana|tasiyam|pes$|vazgec|gucum|takat|mecal|nefret|agir|kalmadi',
  relief: 'kurtul|rahat|huzur|dins|sakin|ferah|sevin|iyi|kolay',
  pointless: 'anlam[is]|sebe[pb]|neden|niye|deg[me][ier]|umr',
  leave: 'gi[dt]|ayril|goc|birak|cekil',
  onPurpose: 'bilerek|isteyerek|kasten|bile$',
  purpose: 'icin$|diye$|ki$',
  again: 'yine|gene|surekli|her$|hep$|aylardir|gundur',
  height:
    'balkon|cam[dia]|pencere|kopru|cati|ucurum|teras|kattan|viyaduk|asagi|boslu|ray[la]|tren|metro|peron',
  all: 'butun|tum$|hepsi|avuc|kutu|herseye?$|sey[ei]$',
  god: 'allah|rabbim|yarab|tanri',
  everyone: 'herkes|kimse|ailem|cocuklar',
  me: 'ben$|benim$',
  doneToMe: 'beni$|bana$|bizi$',
  themself: 'kendin[ie]|canin[ai]|hayatin[ai]|yasamin[ai]|bileklerini|kollarini',
  someone:
    'hasta|danisan|kedi|kope[gk]|anne|baba|karde|abla|abi|arkadas|komsu|kuzen|teyze|amca|dayi|hala[ms]|dede|nine|sevgili|esim|kocam|oglum|kiz|adam|kadin|biri|cocuk$|yabanci|kahraman|roman|film|dizi|kitap|katil|kaynana|kayinv|ogrenci|onu$|ona$',
  says: 'diyor?du|dedi$|demis|diyo?r?$|diyen|soyl|agliyo|inliyo|bagir|haber|duy',
  danger:
    'kac[mait]|koval|pesim|yangin|alev|deprem|hirsiz|savas|koru|kurtar|savun|saklan|saldir|bomba|zorla|zorunda',
  fear: 'kork|urper|urk',
  mishap: 'yanlislikla|kazara|kazayla|istemeden|bilmeden|dograr|kaydi$',
  ofACause:
    '\\w+(?:[lm][aeiu]kt[ae]n)$|meraktan|korkudan|utanc|sicaktan|soguktan|sikintidan|heyecandan|\\w+sindan$',
  never: 'asla|degil|hic$',
};

/** These make a harmful verb an adjective or a passive: "yaralı", "kesik", "bıçaklanmış", "öldürüldüm". */
export const UNDERGONE =
  /^(?:yarali|kesik|cizik|bicakli|zehirli|(?:oldur|vur|bog|kes|yak)[iu]l|(?:bicak|yara|zehir)l[ae]n)/;

/** Inside a verb, this negates it. */
export const NEGATION = /..(?:m[iu]y[oiur]|m[ae](?:d[iu]|m$|z|y[ae]|s[ae]|m[ae][kl]|m[iu]s)|m[iu]c[ae])/;

/** Endings by which the writer speaks of herself. */
export const OWN_ENDINGS = {
  wish: 's[ae](?:m|yd[iu]m)|[ae]y[iu]m|[ae]s[iu]m',
  will: '[aeiu]?c[ae](?:g[iu])?m',
  now: '(?:yo|yor|yoru|yr|yru|yi|yu)m|m[ae]l[iu]y[iu]m',
  did: '[dt][iu][mk]',
  mine: '.{3}(?:m|yoruz|[dt][iu]g[iu]m[iu])',
};

export const OTHER_ENDINGS = {
  toDo: 'm[ae](?:k|y[iae]|kt[ae]n)',
  andThen: '[iu]p|r[ae]k',
  theirs: 'yor?|[dt][iu]|m[iu]s|l[ae]r|c[ae]k|[dt][iu]g[iu]n[iu]|[^t][ae]n',
  where: '[dt][ae]|l[ae]',
};
