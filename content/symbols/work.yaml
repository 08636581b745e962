- id: sinav
  name: sınav
  words: [sınava girmek, imtihan, yazılı sınav, sözlü sınav, final sınavı, sınav kâğıdı, yks, kpss, lgs, öss, vize sınavı, tyt, ayt, ales, yazılı, optik form, deneme sınavı, gözetmen]
  weight: 3
  tone: dark
  themes: [trial, worth]
  essence: yeterli olup olmadığını tartma
  tradition: Gelenek dünyayı bir imtihan yeri sayar; sınanmak, sabrın ve olgunluğun ölçüldüğü yer bilinir.
  inner: Okul bitse de ölçülme duygusu kolay bitmez. Şu sıra kendini kanıtlaman gerekiyormuş gibi hissettiğin bir alan olabilir.
  question: Kendine not verirken neden bu kadar titizsin?
  scenes:
    - when: [çalışmamak, hazırlıksız, bilmemek, yapamamak, çözememek, unutmak, hatırlamamak, boş]
      reading: Hazırlıksız sınav rüyasını çoğu kez işini ciddiye alanlar görür. Eksik olan bilgin değil, kendine tanıdığın pay olabilir.
      themes: [trial, exposure]
    - when: [süre, yetişmemek, yetiştirememek, gecikmek, geç kalmak, kalem]
      reading: Sürenin ya da şartların yetmemesi, bildiğini gösterecek fırsat bulamadığını düşündürüyor. Telaş, yeteneğin ölçüsü değildir.
      themes: [trial, control]
    - when: [kazanamamak, geçememek, başarısız, sıfır, kaybetmek]
      reading: Kötü biten sınav, birilerini hayal kırıklığına uğratma korkusunu taşıyor. Değerin tek bir sonuca sığmaz.
      themes: [worth, trial]
    - when: [kazanmak, geçmek, başarmak, kolay]
      reading: İyi geçen sınav, içten içe hazır olduğunu bilen yanının sesi. Emeğine gündüz de bu kadar güvenebilirsin.
      themes: [worth]
      tone: bright
- id: okul
  name: okul
  words: [ilkokul, ortaokul, lise, mektep, okula gitmek, medrese]
  weight: 2
  tone: neutral
  themes: [trial, longing]
  essence: öğrenmenin ve ölçülmenin ilk yeri
  tradition: Mektep tabirde ilim ve terbiyeye yorulur; eskiden çocuklar okula âmin alayıyla, ilahilerle başlatılırdı.
  inner: Kurallarla, kıyasla ve arkadaşlıkla ilk tanıştığın yer orası. Bugünkü bir durum, o yıllardan kalma bir duyguyu uyandırmış olabilir.
  question: Hayat şu sıra sana hangi dersi yeniden anlatıyor?
  scenes:
    - when: [bulamamak, kaybolmak, geç kalmak]
      reading: Okulda yerini ya da vaktini şaşırmak, herkesin bildiği bir düzeni kaçırmışsın hissini taşıyor. Sormak ayıp değil.
      themes: [search, trial]
      tone: dark
    - when: [tekrar, yeniden, dönmek, eski]
      reading: Eski sıralara dönmek, kapandı sandığın bir konuyu bugünkü aklınla yeniden okuduğunu düşündürüyor. Artık o yaşta değilsin.
      themes: [longing, trial]
    - when: [arkadaş, teneffüs, oynamak]
      reading: Okulun arkadaşlı yüzü, hesapsız kurulan yakınlıklara özlemini anlatıyor. Hayatında teneffüse de yer olsun.
      themes: [belonging, longing]
      tone: bright
- id: is-yeri
  name: iş yeri
  words: [işyeri, ofis, büro, şirket, işe gitmek, eski iş yeri]
  weight: 2
  tone: neutral
  themes: [burden, worth]
  essence: emeğin ve sorumluluğun sahnesi
  tradition: Ahi geleneğinde iş yeri ekmek kapısıdır; sabah besmeleyle açılır, emek orada ahlakla tartılır.
  inner: Gündüzün işi geceye taşmış gibi. Yaptığın şeylerle kim olduğun arasındaki çizgi biraz incelmiş olabilir.
  question: Görevlerin bir kenara konunca kendini nasıl anlatırsın?
  scenes:
    - when: [eski, dönmek, tekrar]
      reading: Eski bir iş yerine dönmek, orada tanıdığın bir duygunun bugün yeniden belirdiğini düşündürüyor. Bu kez daha tecrübelisin.
      themes: [longing]
    - when: [yetişmemek, yoğun, hata, bitmemek, dosya]
      reading: Yığılan işler, zihninin mesaiyi kapatamadığını gösteriyor. Yarına kalanları bir yere yazmak, onları yastıktan uzak tutabilir.
      themes: [burden, trial]
      tone: dark
    - when: [patron, müdür, yönetici]
      reading: İş yerindeki yetkili, emeğinin kimin gözünde değer bulduğunu sorduruyor. Kendi ölçünün de söz hakkı var.
      themes: [worth, control]
- id: isten-cikarilmak
  name: işten çıkarılmak
  words: [işten atılmak, işten kovulmak, işten çıkarmak, işten kovmak, işsiz kalmak, işsizlik, işini kaybetmek, işimi kaybetmek, işime son vermek]
  weight: 3
  tone: dark
  themes: [worth, loss]
  essence: yerinin sağlamlığından duyulan kuşku
  tradition: Eskiler buna azil derdi; bir kapıyı kapayan başkasını açar sözü böyle günlerin tesellisidir.
  inner: Rüya işinle ilgili bir haber vermez. Yerini korumak için durmadan faydalı olman gerektiğine inanan yanın yorulmuş olabilir.
  question: Hiçbir işe yaramadığın bir günde de değerli olduğunu hatırlıyor musun?
  scenes:
    - when: [haksız, sebepsiz, iftira, suçlamak]
      reading: Haksız yere kapı gösterilmesi, emeğinin görülmediği duygusunu taşıyor. Yaptıklarını önce kendin için bir sırala.
      themes: [conflict, worth]
    - when: [sevinmek, rahatlamak, mutlu]
      reading: İşsiz kalınca gelen rahatlık, bir yükü senin yerine başkasının indirmesini dilediğini sezdiriyor. Yorgunluğunu ciddiye al.
      themes: [freedom]
      tone: neutral
    - when: [herkes, ağlamak, utanmak]
      reading: Gözler önünde yerinden olmak, kayıptan çok mahcubiyetten çekindiğini düşündürüyor. Seni sevenler unvanını sevmiyor, seni seviyor.
      themes: [exposure]
- id: askerlik
  name: askerlik
  words: [askere gitmek, asker olmak, askere çağrılmak, kışla, tezkere, terhis, asker uğurlaması, içtima, askere çağırmak]
  weight: 2
  tone: neutral
  themes: [burden, control]
  essence: görev, disiplin ve gün sayma
  tradition: Askere giden davul zurnayla, kimi yerde eline kına yakılarak uğurlanır; dönüşü şafak sayılarak beklenir.
  inner: Kuralını başkasının koyduğu bir düzeni ve bitmesi beklenen bir görevi çağrıştırıyor. Sabrının sınandığı bir yer olabilir.
  question: Hangi konuda şafak sayıyorsun?
  scenes:
    - when: [tekrar, yeniden, ikinci, bitmemek]
      reading: Yeniden askere çağrılmak, ödedim sandığın bir yükümlülüğün geri geldiği hissini anlatır. Üstüne düşeni yapmış olabilirsin.
      themes: [confinement, burden]
      tone: dark
    - when: [oğul, kardeş, sevgili, uğurlamak]
      reading: Birini askere yollamak, gururla kaygının aynı kalbe sığdığını gösteriyor. Uzaktan sevmek de emek ister.
      themes: [care, longing]
    - when: [tezkere, terhis, bitmek]
      reading: Askerliğin bitişi, uzun bir sabrın ardından kendi hayatına dönme isteğini taşıyor. İlk neyi özlediğine bak.
      themes: [freedom]
      tone: bright
- id: mahkeme
  name: mahkeme
  words: [duruşma, adliye, yargılanmak, dava açmak, sanık]
  weight: 3
  tone: dark
  themes: [trial, conflict]
  essence: haklılığın ve vicdanın tartılması
  tradition: Mahkeme kadıya mülk değil denir; tabirde hâkim önüne çıkmak, hakkın aranmasına yorulur.
  inner: İçinde bir konunun duruşması sürüyor gibi. Suçlayan ses bu kadar gürken savunmaya da söz vermek gerekir.
  question: Kendini bir dostunu savunur gibi savunsan ne derdin?
  scenes:
    - when: [suçsuz, haksız, anlatamamak, dinlememek]
      reading: Derdini anlatamadığın bir mahkeme, yanlış tanınmanın ağırlığını taşıyor. Herkesi ikna etmeden de kendi doğrunu bilebilirsin.
      themes: [voice, trial]
    - when: [beraat, kazanmak, aklanmak, serbest]
      reading: Aklanmak, kendine yönelttiğin bir suçlamayı geri çekmeye hazır olduğunu düşündürüyor. Bazı dosyalar kapanabilir.
      themes: [cleansing]
      tone: bright
    - when: [ceza, suçlu, hüküm]
      reading: Verilen hüküm, içindeki yargıcın sertliğini gösteriyor. Aynı hatayı başkası yapsa belki çoktan bağışlamıştın.
      themes: [burden, trial]
- id: calismak
  name: çalışmak
  words: [işe koyulmak]
  weight: 1
  tone: neutral
  themes: [burden, abundance]
  essence: emek ve alın teri
  tradition: Emek olmadan yemek olmaz denir; tabirde alın teri helal kazancın işaretidir.
  inner: Zihnin uykuda da kolları sıvamış. Harcadığın emeğin sana ne verdiğini, senden ne aldığını tartıyor olabilirsin.
  question: Emeğinin ne kadarı kendi istediğin şeylere gidiyor?
- id: toplanti
  name: toplantı
  words: [toplantı yapmak, toplantıya girmek, toplantı odası]
  weight: 2
  tone: neutral
  themes: [voice, worth]
  essence: masada söz sahibi olma
  tradition: Eskiler buna meşveret derdi; danışan dağı aşmış, danışmayan düz yolda şaşmış.
  inner: Fikrinin ne kadar hesaba katıldığıyla ilgili bir rüya. İçindeki farklı sesler de bir karar için toplanmış olabilir.
  question: Söz sırası sana gelse ilk ne derdin?
- id: is-gorusmesi
  name: iş görüşmesi
  words: [mülakat, iş başvurusu, özgeçmiş, iş aramak]
  weight: 2
  tone: neutral
  themes: [trial, worth]
  essence: kendini anlatıp kabul bekleme
  tradition: Tabirnamelerde bunun karşılığı bir büyüğün huzuruna çıkmaktır; dilek sahibinin hâlini arz etmesi sayılır.
  inner: Değerini birkaç cümleye sığdırman gerekiyormuş gibi hissedebilirsin. Oysa seçilen kadar seçen taraf da sensin.
  question: Hiçbir özgeçmişe yazılmayan en iyi özelliğin ne?
  scenes:
    - when: [reddedilmek, alınmamak, olumsuz, kötü]
      reading: Olumsuz geçen görüşme, bir hayır cevabını bütün benliğine yayma eğilimini düşündürüyor. Uymamak, yetmemek demek değil.
      themes: [worth]
      tone: dark
    - when: [kabul, alınmak, olumlu, güzel]
      reading: İyi giden görüşme, sunacak bir şeyin olduğunu içten içe bildiğini gösteriyor. O sesi hatırla.
      themes: [worth, beginning]
      tone: bright
    - when: [cevap verememek, konuşamamak, unutmak, heyecan]
      reading: Cevapların boğazda kalması, kendini övmenin sana zor geldiğini sezdiriyor. Olanı söylemek böbürlenmek sayılmaz.
      themes: [voice, trial]
      tone: dark
- id: ise-girmek
  name: işe girmek
  words: [iş bulmak, işe başlamak, yeni iş, işe alınmak, iş teklifi, işe kabul edilmek, iş teklif etmek]
  weight: 2
  tone: bright
  themes: [beginning, worth]
  essence: emeğe açılan yeni kapı
  tradition: İşe girene eli ekmek tuttu denir; gelenekte bu, kendi ayakları üstünde durmanın adıdır.
  inner: Becerilerinin işe yaradığı bir yer arıyor olabilirsin. Kullanılmayan bir yeteneğin sıra bekliyor gibi.
  question: Hangi becerin daha çok kullanılmak istiyor?
  scenes:
    - when: [bilmemek, yapamamak, acemi, korkmak]
      reading: Yeni işte bocalamak, daha başlamadan usta olmayı beklediğini düşündürüyor. İlk günler herkes için öğrenme günleridir.
      themes: [trial]
    - when: [sevinmek, mutlu, kabul, teklif]
      reading: Kabul edilmenin sevinci, emeğinin bir yerde istendiğini duyma ihtiyacını gösteriyor. Sunacak şeyin olduğunu sen de biliyorsun.
      themes: [worth, joy]
    - when: [eski, tekrar, yeniden]
      reading: Bildik bir işe yeniden başlamak, orada bıraktığın bir beceriyi ya da düzeni özlediğini sezdiriyor.
      themes: [longing]
- id: istifa
  name: istifa
  words: [istifa etmek, işten ayrılmak, işi bırakmak, işten çıkmak]
  weight: 2
  tone: neutral
  themes: [freedom, change]
  essence: bir yükü kendi isteğiyle bırakma
  tradition: İbrahim Edhem'in tacı tahtı bırakması, menkıbelerde kayıp değil hürriyet diye anlatılır.
  inner: Rüya bir karar bildirmez, bir yorgunluğu dile getirir. Kimse sormadan üstüne kalmış bir görevden çekilmek istiyor olabilirsin.
  question: Adı konmamış hangi görevinden çekilmek isterdin?
- id: terfi
  name: terfi
  words: [terfi etmek, terfi almak, makam, rütbe, müdür olmak]
  weight: 2
  tone: bright
  themes: [worth, burden]
  essence: emeğin tanınması ve artan sorumluluk
  tradition: Baş büyüdükçe derdi de büyür derler; gelenekte makam, ödülden çok emanettir.
  inner: Yaptıklarının fark edilmesini bekliyor olabilirsin. Yükselmenin sana ne getirip ne götürdüğünü de içten içe tartıyorsun.
  question: Senin için ilerlemek ne demek?
- id: atanmak
  name: atanmak
  words: [atama, tayin, tayin olmak, tayini çıkmak, kadro]
  weight: 2
  tone: neutral
  themes: [change, worth]
  essence: beklenen yerin belli olması
  tradition: Eskiden görev beratla verilirdi; halk, tayini ekmeğin insanı çektiği yer diye anlatır.
  inner: Hayatının bir kısmı başkasının kararını bekliyor gibi gelebilir. Yerini bilmek istemen çok anlaşılır.
  question: Beklerken de başlayabileceğin ne var?
- id: emeklilik
  name: emeklilik
  words: [emekli olmak, emekliye ayrılmak]
  weight: 2
  tone: neutral
  themes: [peace, change]
  essence: görevden sonra kalan hayat
  tradition: Ununu eleyip eleğini asmak deyimi, üstüne düşeni yapmış olmanın rahatlığını anlatır.
  inner: Yaşın kaç olursa olsun, bir konuda yeterince uğraştığını hissediyor olabilirsin. Boşalan vakit yeni bir soru getirir.
  question: Hiçbir yere yetişmen gerekmese sabahın nasıl geçerdi?
- id: mesai
  name: mesai
  words: [fazla mesai, vardiya, gece vardiyası, mesaiye kalmak]
  weight: 1
  tone: dark
  themes: [burden]
  essence: bitiş saati belirsiz emek
  tradition: Çarşı esnafı akşam ezanıyla kepenk indirirdi; gelenekte geceye dinlenmenin hakkı verilir.
  inner: Günün nerede bitip sana ait saatlerin nerede başladığı karışmış olabilir. Zihnin paydos sesini bekliyor.
  question: Senin paydos işaretin ne olabilir?
- id: nobet
  name: nöbet
  words: [nöbet tutmak, nöbetçi, nöbete kalmak]
  weight: 2
  tone: neutral
  themes: [care, burden]
  essence: başkaları uyurken uyanık kalma
  tradition: Gelenekte nöbet emanet beklemektir; sırası gelen devralır, kimse sonsuza dek tutmaz.
  inner: Sen gevşersen bir şeyler aksayacakmış gibi hissediyor olabilirsin. Dikkatin de devredilmeye ihtiyacı var.
  question: Nöbeti bir geceliğine kime devredebilirsin?
- id: sunum
  name: sunum
  words: [sunum yapmak, konuşma yapmak, kürsü, nutuk, konferans, seminer, slayt]
  weight: 2
  tone: neutral
  themes: [exposure, voice]
  essence: bildiğini herkesin önünde söyleme
  tradition: Söz bilirsen söyle ibret alsınlar denir; tabirde kürsü, sözü dinlenir olmaya yorulur.
  inner: Söyleyecek bir şeyin var, ama bakışların ağırlığını da duyuyorsun. Dinleyenler çoğu zaman kusur değil, samimiyet arar.
  question: En iyi bildiğin şeyi kime anlatmak isterdin?
- id: universite
  name: üniversite
  words: [fakülte, kampüs, amfi, üniversite kazanmak, yüksek lisans, dekan]
  weight: 2
  tone: neutral
  themes: [beginning, search]
  essence: kendi yolunu seçerek öğrenme
  tradition: İlim tahsili gelenekte beşikten mezara sürer; tabirde ilim meclisi, ufkun genişlemesine yorulur.
  inner: Kim olmak istediğini yeniden sorduğun bir dönemde olabilirsin. İhtimallerin açık olduğu o duygu hâlâ içinde.
  question: Bugün yeniden seçsen neyi öğrenmek isterdin?
  scenes:
    - when: [kazanmak, yerleşmek, kabul]
      reading: Üniversiteye kabul edilmek, önünde yeni bir alan açılmasını istediğini anlatıyor. Öğrenme hevesinin yaşı yok.
      themes: [beginning, worth]
    - when: [bitmemek, bitirememek, eksik, kalmak]
      reading: Bitmeyen okul, içinde tamamlanmadı diye duran bir işi andırıyor. Belki eksik olan yalnızca senin oldu demen.
      themes: [trial]
    - when: [arkadaş, yurt, kantin, eski]
      reading: O yılların havası, daha az yükle daha çok ihtimal taşıdığın bir zamana özlemini gösteriyor.
      themes: [longing]
- id: ders
  name: ders
  words: [derse girmek, ders anlatmak, ders dinlemek, kurs, dershane]
  weight: 1
  tone: neutral
  themes: [trial, beginning]
  essence: öğrenilmeyi bekleyen bir konu
  tradition: Bilmemek ayıp değil, öğrenmemek ayıp denir; eskiler yaşanandan da ders çıkarırdı.
  inner: Bir yaşantının sana ne anlattığını çözmeye çalışıyor olabilirsin. İlk seferde anlamamak öğrenmenin parçasıdır.
  question: Son aylarda öğrendiğin en işe yarar şey ne?
- id: sinif
  name: sınıf
  words: [derslik, kara tahta, yazı tahtası, okul sırası]
  weight: 1
  tone: neutral
  themes: [belonging, trial]
  essence: akranlar arasındaki yerin
  tradition: Mahalle mektebinde çocuklar hocanın önünde diz çökerdi; aynı rahleden geçmek ömürlük yakınlık sayılırdı.
  inner: Bir topluluk içinde nerede durduğunu yokluyor olabilirsin. Eski sıralarda edinilen roller bazen bugüne kadar gelir.
  question: Bugün olsa hangi sıraya otururdun?
- id: ders-calismak
  name: ders çalışmak
  words: [ödev, ödev yapmak, sınava hazırlanmak, sınava çalışmak, test çözmek, tez yazmak]
  weight: 2
  tone: neutral
  themes: [trial, burden]
  essence: hazır olma çabası
  tradition: Eskiler ilmi iğneyle kuyu kazmaya benzetir; azar azar ama sürekli çalışmayı över.
  inner: Bir şeye hazırlanıyor ama ne zaman yeterli olduğunu kestiremiyor olabilirsin. Öğrenilenler dinlenirken yerleşir.
  question: Yeterince hazırım demek için neyi bekliyorsun?
- id: sinifta-kalmak
  name: sınıfta kalmak
  words: [sınavda kalmak, dersten kalmak, sınavdan kalmak, mezun olamamak, okul uzamak, bütünleme, okulu bitirememek]
  weight: 3
  tone: dark
  themes: [worth, trial]
  essence: geride bırakılma kaygısı
  tradition: Eski meşk usulünde ders, pişene kadar tekrar edilirdi; yeniden almak ayıp sayılmazdı.
  inner: Herkes ilerlerken bir eksiğinin ortaya çıkmasından çekiniyor olabilirsin. Bu rüya, okulu çoktan bitirenleri de sık sık yoklar.
  question: Aslında çoktan geçtiğin hangi sınavı hâlâ veriyorsun?
- id: diploma
  name: diploma
  words: [sertifika, icazet, takdir belgesi]
  weight: 2
  tone: bright
  themes: [worth]
  essence: yeterliliğin belgesi
  tradition: Hattat, hocasından icazet almadan yazısına imza atmazdı; diploma o iznin bugünkü adıdır.
  inner: Bildiğin şeye güvenmek için dışarıdan bir onay bekliyor olabilirsin. Bazı ustalıkların kâğıdı olmaz.
  question: Belgesi olmayan hangi ustalığın var?
- id: karne
  name: karne
  words: [sınav sonucu, zayıf not, sınav notu]
  weight: 2
  tone: neutral
  themes: [worth, trial]
  essence: emeğin sayıya çevrilmesi
  tradition: Tabirde insanın eline verilen yazı, hesabını görmesine yorulur; karne bunun çocukluktan tanıdık hâlidir.
  inner: Kendini bir süredir değerlendirip duruyor olabilirsin. Sabrın ve iyi niyetin yazıldığı bir sütun çoğu karnede yoktur.
  question: Kendine hangi dersten pekiyi verirdin?
- id: kopya-cekmek
  name: kopya çekmek
  words: [kopya vermek, kopyada yakalanmak]
  weight: 2
  tone: dark
  themes: [exposure, worth]
  essence: kendi bildiğine güvenememe
  tradition: Taşıma suyla değirmen dönmediği gibi, gelenekte ödünç bilgi de kalıcı sayılmaz.
  inner: Başkalarının cevapları seninkinden doğruymuş gibi gelebilir. Oysa herkesin önündeki soru kâğıdı başka.
  question: Kimseye bakmadan cevaplasan ne yazardın?
- id: tahtaya-kalkmak
  name: tahtaya kalkmak
  words: [tahtaya çıkmak, sözlüye kalkmak, tahtaya kaldırmak, parmak kaldırmak]
  weight: 2
  tone: dark
  themes: [exposure, trial]
  essence: gözler üstündeyken sınanma
  tradition: Eski mekteplerde ders hocanın önünde sesli okunurdu; bilmek kadar, bildiğini söyleyebilmek de sınanırdı.
  inner: Düşünmeye vakit bulamadan cevap vermen bekleniyor gibi gelebilir. Bilmiyorum, bakayım demek de bir cevaptır.
  question: Nerede biraz düşünme payı istemek işine yarardı?
- id: ezberlemek
  name: ezberlemek
  words: [ezber, ezbere okumak]
  weight: 1
  tone: neutral
  themes: [trial, control]
  essence: unutmamak için gösterilen çaba
  tradition: Eskiler ezberi kalpte saklamak sayardı; ilim satırda değil, sadırda derlerdi.
  inner: Hata yapmamak için sözlerini önceden hazırlıyor olabilirsin. Gerçekten bildiğin şey, kelimeleri değişse de seninle kalır.
  question: Hangi konuda ezberini bırakıp içinden geleni söyleyebilirsin?
- id: yabanci-dil
  name: yabancı dil
  words: [ingilizce konuşmak, arapça konuşmak, bilmediğim dil, başka dilde konuşmak, lisan]
  weight: 2
  tone: neutral
  themes: [voice, secret]
  essence: anlamak için yeni bir yol
  tradition: Bir lisan bir insan denir; tabirde başka dil konuşmak, o dilin insanlarına yakınlığa yorulur.
  inner: Alışık olduğun kelimelere sığmayan bir duygu olabilir. Anlaşılmak bazen başka türlü anlatmayı denemekten geçer.
  question: Hangi duygunun sende henüz kelimesi yok?
- id: imza
  name: imza
  words: [imzalamak, imza atmak, imzalatmak]
  weight: 2
  tone: neutral
  themes: [trust, control]
  essence: adını bir kararın altına koyma
  tradition: Mühür kimdeyse Süleyman odur denir; imza, gelenekteki mührün yetkisini ve sorumluluğunu taşır.
  inner: Bir kararı sahiplenmenin eşiğinde olabilirsin. Adını verdiğin şeyin seni gerçekten yansıtmasını istiyorsun.
  question: Neyin altına gönül rahatlığıyla adını yazarsın?
- id: sozlesme
  name: sözleşme
  words: [anlaşma, kontrat, anlaşma yapmak, ahit]
  weight: 2
  tone: neutral
  themes: [trust]
  essence: şartları belli bir güven
  tradition: Eskiler sözün uçtuğunu, yazının kaldığını bilir; ahde vefayı insanın ölçüsü sayar.
  inner: Bir ilişkide kimin ne verip ne beklediğinin netleşmesini istiyor olabilirsin. Konuşulmamış anlaşmalar en çok yoranlardır.
  question: Hiç konuşmadan kabul ettiğin hangi şart var?
- id: is-kurmak
  name: iş kurmak
  words: [ticaret, iş açmak, ortaklık, siftah, yeni dükkan açmak, kendime dükkan açmak]
  weight: 2
  tone: bright
  themes: [beginning, abundance]
  essence: kendi emeğinin sahibi olma
  tradition: Esnaf günün ilk satışına siftah der; siftah senden, bereket Allah'tan diye karşılar.
  inner: Kendi adını taşıyan bir şey ortaya koyma isteğin kıpırdıyor. Bu bir iş de olabilir, yalnızca sana ait bir uğraş da.
  question: Tamamen sana ait bir uğraş neye benzerdi?
- id: iflas
  name: iflas
  words: [iflas etmek, haciz, icra, kepenk kapatmak]
  weight: 2
  tone: dark
  themes: [loss, burden]
  essence: verecek bir şeyin kalmaması kaygısı
  tradition: Müflis tüccar eski defterleri karıştırır denir; gelenek asıl sermayeyi itibar ve gönül bilir.
  inner: Bu rüya kesenle ilgili bir haber değildir. Sabrını ve gücünü, yerine koyabildiğinden hızlı harcıyor olabilirsin.
  question: Seni yeniden dolduran şey ne?
- id: odul
  name: ödül
  words: [ödül almak, ödül kazanmak, mükâfat]
  weight: 2
  tone: bright
  themes: [worth]
  essence: takdir edilme ihtiyacı
  tradition: Eskiler marifetin iltifata tabi olduğunu bilir, hüner sahibine herkesin önünde hilat giydirirdi.
  inner: Çaban uzun süredir olağan sayılıyor olabilir. Bir eline sağlık duymak istemek kibir değildir.
  question: Hangi emeğin için teşekkür duymak isterdin?
- id: ceza
  name: ceza
  words: [ceza almak, cezalandırılmak, ceza yemek, trafik cezası, cezalandırmak]
  weight: 2
  tone: dark
  themes: [burden, trial]
  essence: bedel ödeme duygusu
  tradition: Gelenek cezanın yanına hep affı koyar; bağışlamayı büyüklüğün şanından sayar.
  inner: Küçük bir hatanın hesabını içinde uzatıyor olabilirsin. Ders alındıysa cezanın sürmesi gerekmez.
  question: Hangi hatanın bedelini çoktan ödedin?
- id: sahitlik
  name: şahitlik
  words: [şahitlik etmek, tanıklık, ifade vermek, şahitlik yapmak]
  weight: 2
  tone: neutral
  themes: [voice, faith]
  essence: gördüğünü söyleme sorumluluğu
  tradition: Doğru şahitlik gelenekte bir emanet sayılır; gördüğünü bile bile saklamak vebal bilinir.
  inner: Gördüğün ya da yaşadığın bir şeyin doğrulanmasını istiyor olabilirsin. Kendi tanıklığın da geçerlidir.
  question: Gördüğün hâlde görmemiş gibi yaptığın bir şey var mı?
- id: sorguya-cekilmek
  name: sorguya çekilmek
  words: [sorgu, sorgulanmak, sorguya çekmek, hesap sormak, hesap vermek]
  weight: 2
  tone: dark
  themes: [exposure, trial]
  essence: durmadan açıklama yapma baskısı
  tradition: Bitmeyen, zor sorulara halk ahiret suali der; deyim, sorgunun yoruculuğunu anlatır.
  inner: Seçimlerini sürekli gerekçelendirmen bekleniyor gibi gelebilir. Öyle istedim de tam bir cümledir.
  question: Kime gereğinden fazla açıklama yapıyorsun?
- id: teftis
  name: teftiş
  words: [denetim, denetlenmek, denetlemek, müfettiş]
  weight: 2
  tone: dark
  themes: [trial, exposure]
  essence: kusur aranıyor hissi
  tradition: Eski çarşıda muhtesip teraziyi yoklardı; tartısı doğru olan onu selamla karşılardı.
  inner: Her an bir eksiğin bulunabilirmiş gibi tetikte olabilirsin. En sıkı denetçi çoğu zaman içeride oturur.
  question: Yeterince iyi senin için nerede başlıyor?
- id: evrak-isi
  name: evrak işi
  words: [dilekçe, form doldurmak, başvuru]
  weight: 1
  tone: dark
  themes: [confinement, burden]
  essence: onay beklerken uzayan yol
  tradition: Eskiden derdi olan arzuhalciye yazdırırdı; bugün git yarın gel sözü bu bekleyişlerden kalmadır.
  inner: Basit bir isteğin bile çok kapıdan geçmesi gerekiyor gibi gelebilir. İzin beklediğin şeylerin bazısı belki zaten elinde.
  question: Hangi konuda onayı kendin verebilirsin?
- id: ciraklik
  name: çıraklık
  words: [staj, staj yapmak, stajyer, acemilik, çırak]
  weight: 2
  tone: neutral
  themes: [beginning, trial]
  essence: bilmemeye izin verilen dönem
  tradition: Ahilikte yol yamaklıkla başlar; çıraklığını yapmadığın işin ustalığına soyunma denir.
  inner: Bir alanda yeniden en baştan başlıyor gibi hissedebilirsin. Acemiliğin hakkı soru sormak ve yanılmaktır.
  question: Nerede acemi olmaya izin verebilirsin?
- id: proje
  name: proje
  words: [teslim tarihi, rapor yazmak, iş yetiştirmek, plan yapmak]
  weight: 1
  tone: neutral
  themes: [trial, control]
  essence: fikri sonuca ulaştırma çabası
  tradition: Eski tüccarın kervanı yolda düzülürdü; halk, her ayrıntının baştan bilinemediğini kabul eder.
  inner: Aklında biçim almayı bekleyen bir iş var gibi. Bütünü göz korkuttuğunda ilk parçası yeterince küçüktür.
  question: Aklındaki işin en küçük ilk adımı ne?
- id: matematik
  name: matematik
  words: [hesap yapmak, denklem, hesaplamak, cebir, problem çözmek, çarpım tablosu]
  weight: 1
  tone: neutral
  themes: [control, search]
  essence: doğru cevabı bulma isteği
  tradition: Evdeki hesap çarşıya her zaman uymaz; gelenek hesabı över ama hayata da pay bırakır.
  inner: Duyguyla ilgili bir meseleyi akılla çözmeye uğraşıyor olabilirsin. Bazı soruların birden fazla doğru cevabı vardır.
  question: Hesabı bir yana bıraksan gönlün ne derdi?
- id: pazarlik
  name: pazarlık
  words: [pazarlık yapmak, pazarlık etmek, fiyat sormak]
  weight: 1
  tone: neutral
  themes: [worth, trust]
  essence: değerini savunarak orta yol arama
  tradition: Kurban pazarında eller, anlaşma olana dek sallanır; pazarlık iki tarafın rızasıyla biter.
  inner: Neyden vazgeçip neyde direneceğini tartıyor olabilirsin. Uzlaşmak, hep senin geri adım atman demek değildir.
  question: Senin için pazarlığa açık olmayan ne?
- id: okuldan-kacmak
  name: okuldan kaçmak
  words: [dersi asmak, okulu asmak, okulu kırmak, devamsızlık, işi asmak]
  weight: 2
  tone: neutral
  themes: [freedom]
  essence: kurala verilen küçük mola
  tradition: Hababam Sınıfı'ndan beri okul duvarından atlamak, bizde haylazlığın en sevilen hikâyesidir.
  inner: Hep uslu ve sorumlu olmaktan sıkılan bir yanın var gibi. Küçük, zararsız bir kaçamak istiyor olabilir.
  question: Bugün neyi bir kereliğine asabilirsin?
- id: sinifini-bulamamak
  name: sınıfını bulamamak
  words: [sınıf bulamamak, sınav salonu bulamamak, sınav yeri bulamamak, sınava alınmamak, giriş belgesi unutmak]
  weight: 2
  tone: dark
  themes: [search, trial]
  essence: kendini gösterecek yere varamama
  tradition: Eski tabirlerde okul koridoru yoktur; aradığı kapıyı bulamamak, işin gecikmesiyle anlatılırdı.
  inner: Hazır olsan bile bunu gösterecek yeri bulamıyormuşsun gibi gelebilir. Zorluk bazen soruda değil, ona giden yoldadır.
  question: Yeteneğini göstermek için nasıl bir ortama ihtiyacın var?
- id: zam
  name: zam
  words: [zam almak, zam yapmak, prim]
  weight: 2
  tone: bright
  themes: [worth, abundance]
  essence: emeğinin görülmesi isteği
  tradition: İşçinin hakkı alın teri kurumadan verilir denir.
  inner: Verdiğinle aldığın arasındaki dengeyi tartıyor olabilirsin.
  question: Emeğinin karşılığını ne olarak görmek isterdin?
