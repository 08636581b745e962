area: neşe ve yaratıcılık
daily:
  general:
    Oyun vakti: Her yaptığının bir işe yaraması gerekmiyor. Bugün sırf hoşuna gittiği için bir şey yap ve kimseye hesap verme.
    Rengini göster: İçinde sahneye çıkmak isteyen bir yan var. Onu “ayıp olur” diye susturmadan önce, ne söylemek istediğini bir dinle.
    Neşeyi erteleme: Keyfi bütün işler bittikten sonraya bırakırsan sıra ona hiç gelmez. Tatlıyı bu kez yemeğin başına al.
    Acemi ve mutlu: Güzel olmasına uğraşmadan çiz, söyle, pişir. Yaratmanın sevinci sonuçta değil, ellerin meşgulken geçen o dalgın saatte.
    Kalbin neye çarpıyor?: Gün içinde gözlerinin parladığı anları yakala. Heves, insana yolunu gösteren en dürüst pusulalardan biri.
    Oyuna doymayan çocuk: Akşam olup da eve çağrılana kadar oynadığın günleri hatırla. O çocuk bugün senden ne isterdi?
  love:
    - Biraz cilve, biraz oyun havayı değiştirir. Ciddi konular bir akşam bekleyebilir.
    - Hoşlandığını belli etmek tatlı bir cesaret ister. Sonucunu düşünmeden, içinden geldiği kadarını göster.
    - Romantizmi başkasından beklemek şart değil. Kendine, birini etkilemek ister gibi bir akşam hazırla.
    - İlgi görmek istemen çok insanca. Karşındakini sınamak yerine “bana biraz vakit ayır” demeyi dene.
    - Alışılmış planı küçük bir sürprizle boz. Heyecan çoğu zaman yalnızca sıranın değişmesidir.
    - Kimin yanında kahkahanı kısmadığına dikkat et. Gönül, tercihini oradan belli ediyor.
  work:
    - İşine kendinden bir imza kat. Sıradan bir görevi bile senin yaptığın belli olsun.
    - Önce saçma fikirlere izin ver, elemeyi sonraya bırak. İyisi çoğu kez onların arkasından gelir.
    - Sıkıcı işi oyuna çevir. Bir şarkı listesi bitene kadar ne kadarını yapabilirsin?
    - Gurur duyduğun bir çalışmayı birine göster. Sevincini paylaşmak övünmek değildir.
    - İçindeki eleştirmeni bugün izne çıkar. Taslak dediğin biraz dağınık olur.
    - Günün en canlı saatini en sevdiğin işe ayır. Oradan aldığın hız ötekilere de yeter.
  wellbeing:
    - Bir şarkı aç ve mutfakta dans et. Üç dakika, ruh hâlini çevirmeye yetebilir.
    - Seni her seferinde güldüren şeye dön. Kahkaha da bir nefes alma biçimi.
    - Gün ışığını yakaladığın yerde yüzünü ona çevir. Kediler bu işi boşuna yapmıyor.
    - Üstüne ya da masana canlı bir renk ekle. Göz sevinince gönül de payını alır.
    - Bir kâğıdı amaçsızca karala. El oyalanırken zihin düğümünü kendi çözer.
    - Bıraktığın bir uğraşı on beş dakikalığına eline al. Paslanmış olman tadını kaçırmaz.
weekly:
  general:
    Çiçek açma izni: Hayat yalnızca idare edilecek bir şey değil, tadılacak da bir şey. Takvimine, verimli olmayan ama seni canlandıran bir saat yaz.
    Elinden çıkan: İçinde biçim bulmak isteyen bir şey var. Bir tarif, bir şiir, bir saksı; ne olduğu değil, senden çıkmış olması önemli.
    Alkışsız da güzel: Kimse görmeyecek olsa neyi yine de yapardın? Bu haftanın neşesi, o sorunun cevabında duruyor.
    Gönlünün sahnesi: Kendini ortaya koymak kırılganlık ister. Küçük ve dost bir seyirciyle başla; ses, kullanıldıkça açılır.
    Sevinci ciddiye al: Sorumluluklarına gösterdiğin sadakati heveslerine de göster. Neşe artan vakitte yaşanan bir şey olmaktan çıkınca bütün günlere yayılır.
  love:
    - Gönül işlerinde hava ılık. Bir yere varmaya çalışmadan, hoşlanmanın kendisinden keyif al.
    - Sevgini cömertçe, biraz da gösterişle anlatmak isteyebilirsin. İçinden geliyorsa kısma.
    - İlk günlerin merakı, eski bağlarda da uyanabilir. Sevdiğin birini, ikinizin de acemisi olduğu bir şeye davet et.
    - Yüreğin pır pır etmesi güzel, huzur da öyle. Heyecanın sana iyi mi geliyor, seni tedirgin mi ediyor, bir bak.
    - Bir konser, bir sergi, bir film kalbini yumuşatabilir. Güzelliğe yakın durmak aşkın provasıdır.
  work:
    - Aklın oyun oynarken daha iyi çalışıyor. Tıkandığın soruyu çizerek ya da hikâye gibi anlatarak çözmeyi dene.
    - Anlatımına biraz mizah kat. İnsanlar gülümsedikleri şeyi daha iyi hatırlar.
    - Kenarda duran kişisel projene bir akşam ver. Asıl işine de taze hava taşır.
    - Fikrini sevmen güzel; yine de bir dosta okut. Eleştiri eserine gelir, sana değil.
    - Küçük ve zararsız bir deneme yap. Tutmazsa elinde iyi bir hikâye kalır.
  wellbeing:
    - Hareketi görev olmaktan çıkar. Top, ip, müzik; seni terletirken güldüren hangisiyse onu seç.
    - Hevesin yüksek, gecelerin uzamaya yatkın. Eğlenceden tadı damağındayken kalkmayı dene.
    - Oyunu kazanmak, oynamanın önüne geçmesin. Hırslandığını fark edince gülümse.
    - İçinde biriken ateşi bir şeye dönüştür. Boya, hamur ya da ritim onu seve seve taşır.
    - Canının çektiğini bilmek de bir canlılık belirtisi. İsteklerinden birine bu hafta evet de.
newMoon:
  - Yeni Ay bir hevesin tohumunu avucuna bırakıyor; onu işe yarar mı diye sormadan ek.
  - Bu Yeni Ay’da neşeye hayatında düzenli bir yer ayırmaya niyet edebilirsin.
fullMoon:
  - Dolunay sahneni aydınlatıyor; emek verdiğin, sevdiğin bir şeyi kutlamanın vakti.
  - Bu Dolunay kalbinin sesini yükseltiyor; neyi sevdiğini kendinden saklama.
visit:
  - Haftanın keyif payını bu güne ayır; oyun da bir ihtiyaç.
  - Yaratmak, gülmek ve gönlünü göstermek için hava açık.
