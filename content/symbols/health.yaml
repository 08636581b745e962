- id: hamilelik
  name: hamilelik
  words: [hamile, gebe, gebelik, hamile kalmak, hamile kadın]
  weight: 3
  tone: bright
  themes: [beginning, secret]
  essence: içinde sessizce olgunlaşan bir şey
  tradition: Anadolu'da gebeye yüklü ya da iki canlı denir; tabirciler bu hâli taşınan bir sırra ve emeğe yorar.
  inner: Bu rüya bedenden haber vermez; içinde büyüttüğün bir niyeti, bir tasarıyı ya da yeni bir hâlini anlatır.
  question: İçinde büyüyen ama henüz kimseye göstermediğin ne var?
  scenes:
    - when: [korkmak, istememek, panik, saklamak, ağlamak, şaşırmak]
      reading: Hazır hissetmeden üstlendiğin bir sorumluluk seni düşündürüyor gibi. Karışık duygular taşımak, yetersiz olduğun anlamına gelmez.
      themes: [burden, trial]
      tone: dark
    - when: [sevinmek, mutlu, sevinç, müjde]
      reading: Duyduğun sevinç, hayatında yeniye yer açmaya gönüllü olduğunu gösteriyor. Bir dileğini özenle içinde taşıyorsun.
      themes: [beginning, joy]
      tone: bright
    - when: [test, öğrenmek, ultrason]
      reading: Öğrenme anı, belirsiz bir konuda artık kesin bir cevap istediğini anlatır. Beklemek de başlı başına bir emektir.
      themes: [search, beginning]
      tone: neutral
    - when: [karın, tekme, kıpırdamak, hareket]
      reading: Belirginleşen karın, bir düşüncenin artık saklanamayacak kadar büyüdüğünü düşündürüyor. Kendi vaktinde olgunlaşmasına izin ver.
      themes: [beginning]
      tone: bright

- id: dogum
  name: doğum
  words: [doğurmak, doğum yapmak, sezaryen, doğum sancısı, bebeğim olmak, çocuğum olmak, bebek doğmak, dünyaya getirmek]
  weight: 3
  tone: bright
  themes: [beginning, change]
  essence: sancıyla gelen yenilik
  tradition: Doğum yapana kurtuldu denir; tabirlerde de doğurmak, sıkıntıdan çıkıp feraha ermektir.
  inner: Uzun süredir emek verdiğin bir şey ortaya çıkmak istiyor. Zorlanman, yanlış yolda olduğunu değil, eşikte durduğunu gösterir.
  question: Gün yüzüne çıkarmak istediğin ne var?
  scenes:
    - when: [kolay, sancısız, ağrısız, rahat]
      reading: Kolay geçen doğum, gözünde büyüttüğün bir işe aslında hazır olduğunu düşündürüyor. Her güzel şey zahmetle gelmek zorunda değil.
      themes: [beginning, peace]
      tone: bright
    - when: [zor, sancı, acı, bağırmak, korkmak]
      reading: Sancı, bir değişimin en dar yerinden geçtiğini anlatır. Böyle zamanlarda destek istemek işin bir parçasıdır.
      themes: [trial, change]
      tone: dark
    - when: [erken, yalnız, yetişememek]
      reading: Vakitsiz ya da desteksiz doğum, hazırlığın bitmeden ortaya çıkma kaygını gösteriyor. Bu bir işaret değil, telaşının sesi.
      themes: [trial, care]
      tone: dark

- id: emzirmek
  name: emzirmek
  words: [emzirme, bebek emzirmek, anne sütü, süt emmek]
  weight: 3
  tone: bright
  themes: [care, abundance]
  essence: kendinden vererek beslemek
  tradition: Helal şeye ananın ak sütü gibi denir; süt hakkı, ödenmesi en zor hak bilinir.
  inner: Birini ya da bir işi kendi gücünle besliyorsun. Bu yakınlık doyurucu, ama verenin de beslenmesi gerekiyor.
  question: Sen herkesi beslerken seni ne besliyor?
  scenes:
    - when: [gelmemek, yetmemek, doymamak, az]
      reading: Sütün yetmemesi, verdiklerinin hiç kâfi gelmediği kaygısını anlatır. Yorulmuş olman sevginin azaldığını göstermez.
      themes: [burden, worth]
      tone: dark
    - when: [bol, taşmak, akmak, doymak]
      reading: Bol süt, içinde paylaşılmayı bekleyen geniş bir şefkat olduğunu gösteriyor. Verdikçe çoğalan bir yanın var.
      themes: [abundance]
      tone: bright
    - when: [başkası, yabancı, tanımamak]
      reading: Başkasının bebeğini beslemek, sana ait olmayan bir sorumluluğu da üstlendiğini düşündürüyor. Gönlün geniş, gücün ise sınırlı.
      themes: [care, burden]
      tone: neutral

- id: hastalik
  name: hastalık
  words: [hasta, hastalanmak, hasta olmak, rahatsızlanmak]
  weight: 2
  tone: dark
  themes: [burden, care]
  essence: durup dinlenme ve ilgi görme ihtiyacı
  tradition: Halk yorumunda rüyadaki hastalık çoğu kez tersine çevrilir; bedenin değil, gönlün yorgunluğu sayılır.
  inner: Rüyada hastalık bir teşhis değildir. İdare etmekten yorulan, biraz da bakılmak isteyen bir yanın sesini duyuruyor.
  question: Dinlenmek için bir mazerete ihtiyacın olmasa ne yapardın?
  scenes:
    - when: [iyileşmek, şifa, kurtulmak, atlatmak]
      reading: İyileşme, zor bir dönemin içinde gevşemeye başladığını düşündürüyor. Toparlanma gücüne yeniden güveniyorsun.
      themes: [cleansing]
      tone: bright
    - when: [bakmak, ziyaret, refakat, ilgilenmek]
      reading: Hastanın başında olmak, başkalarının derdini ne kadar sahiplendiğini gösteriyor. Bakan kişinin de soluklanmaya hakkı var.
      themes: [care, burden]
      tone: neutral
    - when: [ağır, ölümcül, çaresiz, öğrenmek]
      reading: Korkular uykuda en ağır kelimeleri seçer. Bu sahne geleceği değil, sevdiklerine ve hayata ne kadar bağlı olduğunu anlatır.
      themes: [threat, loss]
      tone: dark

- id: yara
  name: yara
  words: [yaralanmak, yaralı, kesik, sıyrık]
  weight: 2
  tone: dark
  themes: [cleansing, loss]
  essence: hâlâ hassas olan bir yer
  tradition: Bıçak yarası geçer, dil yarası geçmez denir; tabirde yara çoğu kez işitilmiş bir söze yorulur.
  inner: Geçti sandığın bir incinme dokununca hâlâ sızlıyor olabilir. Onu görmen, kapanması için gereken özenin başlangıcıdır.
  question: Hangi kırgınlığın biraz daha zamana ihtiyacı var?
  scenes:
    - when: [sarmak, iyileşmek, kapanmak, kabuk, pansuman]
      reading: Yaranın sarılması, kendini onarmaya başladığını gösterir. Kabuğu kaldırmadan beklemek de iyileşmenin bir parçası.
      themes: [cleansing, care]
      tone: bright
    - when: [açılmak, kanamak, derin, irin, iltihap]
      reading: Açık yara, yeni bir olayın eski bir acıya denk geldiğini düşündürüyor. Tepkinin büyüklüğü oradan geliyor olabilir.
      themes: [loss, longing]
      tone: dark
    - when: [acımamak, hissetmemek, saklamak, gizlemek]
      reading: Belli edilmeyen yara, güçlü durmak için duygunu kenara koyduğunu anlatıyor. Sessiz kalan acı da ilgi ister.
      themes: [secret]
      tone: neutral

- id: ameliyat
  name: ameliyat
  words: [ameliyat olmak, ameliyathane, neşter, narkoz, ameliyat masası]
  weight: 3
  tone: dark
  themes: [cleansing, control]
  essence: köklü bir onarım ve kendini emanet etmek
  tradition: Eski kitaplardaki yarıp dert çıkarma düşlerinin bugünkü hâlidir; bir meseleye neşter vurmak deyiminde yaşar.
  inner: Üstten geçiştirmenin yetmediği bir konuyu kökünden çözmek istiyorsun. Bunun için denetimi biraz bırakmak gerekmesi ürkütebilir.
  question: Hayatından neyi çıkarsan rahat ederdin?

- id: ilac
  name: ilaç
  words: [hap, şurup, reçete, antibiyotik]
  weight: 2
  tone: neutral
  themes: [cleansing, search]
  essence: aranan çare
  tradition: Derdi veren dermanını da verir denir; tabirlerde ilaç, acı da olsa işe yarayan öğüttür.
  inner: Bir sıkıntının artık dinmesini istiyorsun. Seni yalnızca oyalayanla gerçekten iyi geleni ayırmaya çalışıyor olabilirsin.
  question: Sana ilaç gibi gelen şey ne?

- id: igne-olmak
  name: iğne olmak
  words: [şırınga, enjektör, aşı olmak, iğne vurulmak, iğne yapmak]
  weight: 2
  tone: neutral
  themes: [trial, protection]
  essence: kısa bir acıyla gelen fayda
  tradition: Çocuklar sinek ısırığı kadar diye avutulur; halk gözünde iğne, korkusu acısından büyük şeydir.
  inner: Dokunan ama işine yarayan bir söz ya da karar gündeminde olabilir. Beklemesi çoğu zaman kendisinden zordur.
  question: Hangi küçük zorluğu gözünde büyütüyorsun?

- id: serum
  name: serum
  weight: 2
  tone: neutral
  themes: [care, burden]
  essence: damla damla toparlanmak
  tradition: Eski kitaplarda yoktur; hastanın ağzına kaşıkla verilen şerbetin, can suyunun yerini tutar.
  inner: Gücünü kendi başına tazelemekte zorlandığın bir dönem olabilir. Azar azar gelen destek de destektir.
  question: Sana her gün bir damla güç veren ne?

- id: merhem
  name: merhem
  words: [pomat, yara bandı, sargı, bandaj, sargı bezi]
  weight: 2
  tone: bright
  themes: [cleansing, care]
  essence: acıyı yumuşatan ilgi
  tradition: Derde çare olana yaraya merhem oldu denir; tabirde merhem, gönül alan tatlı sözdür.
  inner: İncinen bir yerine sertlikle değil, yumuşaklıkla yaklaşmayı öğreniyorsun. Her şeyi çözmeden de acı hafifleyebilir.
  question: Hangi söz sana merhem olurdu?

- id: agri
  name: ağrı
  words: [sancı, sızı, ağrımak, baş ağrısı, migren]
  weight: 2
  tone: dark
  themes: [burden, voice]
  essence: dikkat isteyen bir yer
  tradition: Ağrısız baş olmaz denir; insanın canı da neresi ağrıyorsa oradadır.
  inner: Uzun süredir idare ettiğin bir rahatsızlık sesini yükseltmiş. Rüyadaki ağrı çoğu kez söze dökülmemiş bir üzüntüdür.
  question: İyiyim derken neyi atlıyorsun?

- id: kanser
  name: kanser
  words: [tümör, ur, kemoterapi]
  weight: 3
  tone: dark
  themes: [threat, burden]
  essence: içten içe kemiren kaygı
  tradition: Halk adını anmaktan çekinip kötü hastalık der; böyle düşler haber değil, korkunun kendisi sayılır.
  inner: Bu rüya bir teşhis değildir. Sessizce büyüyen bir üzüntü ya da tanık olduğun zor günler, zihninde bu adı almış olabilir.
  question: Tek başına taşıdığın hangi kaygıyı paylaşabilirsin?

- id: kalp-krizi
  name: kalp krizi
  words: [kalp durmak]
  weight: 3
  tone: dark
  themes: [threat, burden]
  essence: yüreğe ağır gelen şey
  tradition: Ani üzüntüye yüreğine indi denir; dilimiz gönül yükünü hep kalbin üzerinden anlatır.
  inner: Duyguların, taşıyabildiğinden fazla birikmiş gibi gelebilir. Rüya kimsenin sağlığından haber vermez; sevginin ve telaşın büyüklüğünü gösterir.
  question: Yüreğini en çok ne yoruyor?

- id: felc
  name: felç
  words: [felçli, kötürüm, yatalak]
  weight: 3
  tone: dark
  themes: [confinement, control]
  essence: isteyip de davranamamak
  tradition: Çaresiz kalana eli ayağı tutmaz oldu denir; tabirciler bunu yarıda kalan işe benzetir.
  inner: İki istek birbirini kilitlediğinde insan olduğu yerde kalır. Rüya bedenini değil, bu kararsız bekleyişi anlatıyor olabilir.
  question: Kıpırdatabileceğin en küçük şey ne?

- id: kor
  name: kör
  words: [körlük, kör olmak, görme engelli]
  weight: 2
  tone: dark
  themes: [search, faith]
  essence: başka duyularla yol bulmak
  tradition: Halk gönül gözünü baş gözünden üstün tutar; Âşık Veysel bunun en sevilen örneğidir.
  inner: Önünü göremediğin bir konuda sezgine yaslanman gerekiyor olabilir. Her adımı bilmeden de ilerlemek mümkün.
  question: Gözünle değil, gönlünle baksan ne görürdün?

- id: sagir
  name: sağır
  words: [sağırlık, işitme engelli, sağır olmak]
  weight: 2
  tone: neutral
  themes: [voice]
  essence: ulaşmayan ses
  tradition: Herkesin bildiğine sağır sultan bile duydu denir; dinlemeyenlerin konuşması da sağırlar diyaloğudur.
  inner: Bir yerde söz karşıya geçmiyor gibi. Aynı şeyi daha yüksek söylemek yerine başka bir yol denemek isteyebilirsin.
  question: Duyulmadığında ne yapıyorsun?

- id: dilsiz
  name: dilsiz
  words: [kekelemek, kekeme]
  weight: 2
  tone: dark
  themes: [voice, confinement]
  essence: söze dönüşemeyen duygu
  tradition: Büyük şaşkınlıkta dil tutulur; eskiler hâl dilinin sözden daha çok şey anlattığını söyler.
  inner: Anlatacak çok şeyin olduğu hâlde kelimeler yetişmiyor olabilir. Düzgün söyleyemesen de dinlenmeyi hak ediyorsun.
  question: Konuşmadan anlatabilsen neyi anlatırdın?

- id: topallamak
  name: topallamak
  words: [topal, aksamak, sakat, koltuk değneği]
  weight: 2
  tone: neutral
  themes: [journey, burden]
  essence: aksayarak da olsa ilerlemek
  tradition: Halk hikâyelerinde menzile çoğu kez hızlı giden değil, aksasa da durmayan varır.
  inner: Bir yanın ötekinden fazla yük çekiyor gibi. Kendi hızında gitmek, geri kalmak demek değil.
  question: Hayatında hangi taraf destek istiyor?

- id: tekerlekli-sandalye
  name: tekerlekli sandalye
  words: [sedye]
  weight: 2
  tone: neutral
  themes: [control, care]
  essence: destekle yol almak
  tradition: Yeni bir imgedir; eskiden taşınarak gidilen tahtırevan gibi, yardımla alınan yolu düşündürür.
  inner: Bağımsızlıkla yardım kabul etmek arasındaki ilişkiyi yokluyorsun. Doğru destek insanı kısıtlamaz, yolunu açar.
  question: Hangi yardımı kabul etsen daha özgür olurdun?

- id: alci
  name: alçı
  words: [kemik kırılmak, kol kırılmak, bacak kırılmak, çıkıkçı]
  weight: 2
  tone: dark
  themes: [cleansing, peace]
  essence: kaynamak için beklemek
  tradition: Kol kırılır, yen içinde kalır denir; kırığın da ancak kıpırdatılmazsa kaynadığı bilinir.
  inner: Kırılmış bir güven ya da heves, zorlanmadan beklemek istiyor. Dışarıdan durgun görünen zamanda içeride onarım sürer.
  question: Neyi aceleye getirmemen gerekiyor?

- id: yanik
  name: yanık
  weight: 2
  tone: dark
  themes: [trust, loss]
  essence: fazla yaklaşmanın bıraktığı hassasiyet
  tradition: Sütten ağzı yanan yoğurdu üfleyerek yer; içli sese de bizde yanık denir.
  inner: Eski bir deneyim seni temkinli yapmış olabilir. Her sıcaklık yakmaz, ama bunu kendi hızında öğrenmeye hakkın var.
  question: Hangi konuda hâlâ üfleyerek yiyorsun?

- id: morluk
  name: morluk
  words: [şişlik, çürük izi, morarmak]
  weight: 2
  tone: dark
  themes: [secret, conflict]
  essence: sonradan beliren incinme
  tradition: Çarpılan yere çiğnenmiş ekmek ya da soğuk kaşık basılır; morun ertesi gün çıktığı bilinir.
  inner: O an önemsemediğin bir söz ya da davranış izini yeni gösteriyor olabilir. Geç fark edilen kırgınlık da gerçektir.
  question: Acımadı dediğin ne aslında acıdı?

- id: bayilmak
  name: bayılmak
  words: [baygın, baygınlık, fenalaşmak, kendinden geçmek]
  weight: 2
  tone: dark
  themes: [control, burden]
  essence: fazla gelene ara vermek
  tradition: Halk hikâyelerinde âşık, sevdiğini görünce düşüp bayılır; yüzüne gül suyu serpilerek ayıltılır.
  inner: Hep ayakta kalmaya çalışan yanın bir anlığına her şeyi bırakmak istiyor. Mola için tükenmeyi beklemen gerekmez.
  question: Sana şu sıra ne fazla geliyor?

- id: bas-donmesi
  name: baş dönmesi
  words: [baş dönmek, sersemlemek, vertigo]
  weight: 2
  tone: dark
  themes: [control, change]
  essence: hızlanan hayatta yön kaybı
  tradition: Ani değişime baş döndürücü denir; semazen ise bir ayağını sabit tuttuğu için dönerken düşmez.
  inner: Çevrende çok şey aynı anda yer değiştiriyor olabilir. Gözünü dikeceğin tek bir sabit nokta dengeyi geri getirir.
  question: Hayatında hiç değişmeyen dayanak ne?

- id: grip
  name: grip
  words: [nezle, soğuk algınlığı, öksürük, öksürmek, üşütmek]
  weight: 1
  tone: neutral
  themes: [burden, care]
  essence: küçük bir mola ihtiyacı
  tradition: Üşütene nane limon kaynatılır, sırtına havlu konur; hafif hastalık biraz da nazlanma hakkıdır.
  inner: Seni durdurmayan ama tadını kaçıran bir yorgunluk var gibi. Büyük bir sebep olmadan da yavaşlayabilirsin.
  question: Bugün neyi ağırdan alabilirsin?

- id: ateslenmek
  name: ateşlenmek
  words: [yüksek ateş, havale geçirmek, sıtma, ateşi çıkmak]
  weight: 2
  tone: dark
  themes: [conflict, care]
  essence: içeride süren mücadele
  tradition: Ateşlenenin alnına sirkeli bez konur, başında sabaha kadar beklenir; hararet, bedenin savaşı bilinir.
  inner: İçinde bir duygu ısınıp yükselmiş; öfke de olabilir, endişe de. Serin ve sakin bir ilgi arıyor.
  question: İçini ne serinletirdi?

- id: salgin
  name: salgın
  words: [virüs, korona, karantina, veba, pandemi, mikrop]
  weight: 3
  tone: dark
  themes: [threat, confinement]
  essence: başkalarından bulaşan kaygı
  tradition: Eskiler salgına kıran derdi; tabirlerde dilden dile yayılan fitneye ve ortak korkuya yorulur.
  inner: Çevrendeki gerginlik sana da geçiyor olabilir. Yakın durmakla kendini korumak arasında bir mesafe arıyorsun.
  question: Taşıdığın kaygının ne kadarı başkalarından geçti?

- id: zehir
  name: zehir
  words: [ağu]
  weight: 3
  tone: dark
  themes: [trust, threat]
  essence: azar azar içine işleyen şey
  tradition: Acı söze zehir zemberek denir; eski hekimler ise zehirle ilacı ayıranın ölçü olduğunu bilirdi.
  inner: Sana iyi gelmediğini sezdiğin bir ortam, söz ya da düşünce var. Fark etmek panzehrin ilk damlasıdır.
  question: Neyin ardından kendini hep kötü hissediyorsun?

- id: dusuk-yapmak
  name: düşük yapmak
  words: [kürtaj, bebek düşürmek, bebek aldırmak]
  weight: 3
  tone: dark
  themes: [loss, care]
  essence: yarım kalan bir umut
  tradition: Halk arasında bu acı çoğu kez sessizce taşınır; korkulu düş de suya anlatılır, akıp gitsin denir.
  inner: Bu rüya bir işaret değildir. Çok istediğin bir şeyi koruyamama korkusunu ya da yası tutulmamış bir kaybı taşıyor olabilir.
  question: Hangi üzüntüne şefkatle yer açabilirsin?

- id: koma
  name: koma
  words: [bitkisel hayat]
  weight: 3
  tone: dark
  themes: [confinement, loss]
  essence: askıda kalan hayat
  tradition: Yedi Uyurlar mağarada yıllarca uyur, vakti gelince uyanır; uzun uyku bizde bekleyişin hikâyesidir.
  inner: Ne biten ne süren bir durum seni arada bırakmış olabilir. Uyuyan duygu kaybolmuş değildir, gücünü saklıyordur.
  question: Hayatında neyi beklemeye aldın?

- id: sifa
  name: şifa
  words: [iyileşmek, taburcu, tedavi, derman]
  weight: 2
  tone: bright
  themes: [cleansing, beginning]
  essence: yeniden bütün hissetmek
  tradition: Hastaya geçmiş olsun, içilen suya şifa olsun denir; iyilik dilemek tedavinin yarısı sayılır.
  inner: İçinde bir şey kendini onarmaya koyulmuş. Eskisi gibi olmasan da yeniden iyi olabileceğini seziyorsun.
  question: Eskisi kadar acıtmayan ne var?

- id: tahlil
  name: tahlil
  words: [röntgen, ultrason, tomografi, muayene, kan testi]
  weight: 2
  tone: neutral
  themes: [secret, trial]
  essence: içini bilme isteği
  tradition: Eski hekimler nabza ve benze bakardı; bugünün tahlili, içte olanı dışarıdan okumanın yeni yoludur.
  inner: Belirsizlik seni sonucun kendisinden çok yoruyor. Her şeyin yolunda olduğunu gösteren somut bir işaret arıyorsun.
  question: Neyi kesin bilsen için rahat ederdi?

- id: hafiza-kaybi
  name: hafıza kaybı
  words: [alzheimer, bunamak, hafıza kaybetmek]
  weight: 2
  tone: dark
  themes: [loss, worth]
  essence: kendi hikâyeni yitirme korkusu
  tradition: Hafıza-i beşer nisyan ile maluldür denir; eskiler unutmayı hem kusur hem merhamet sayardı.
  inner: Seni sen yapan anıların ve bağların silinmesinden çekiniyor olabilirsin. Bazı şeyleri unutmak isteyen bir yanın da bulunabilir.
  question: Hangi anını yazıp saklamak istersin?

- id: delirmek
  name: delirmek
  words: [aklını kaçırmak, çıldırmak, akıl hastalığı, sinir krizi]
  weight: 3
  tone: dark
  themes: [control, freedom]
  essence: taşan duygular
  tradition: Kays, aşkından Mecnun adını almıştır; halk, taşkın hâli çoğu kez gönlün akla sığmaması sayar.
  inner: Her şeyi makul karşılamaktan yorulmuş olabilirsin. Rüya aklınla ilgili bir işaret değil, duygularının daha çok yer istemesi.
  question: Duygunu güvenle nerede boşaltabilirsin?

- id: hacamat
  name: hacamat
  words: [kupa çekmek, şişe çekmek]
  weight: 2
  tone: neutral
  themes: [cleansing]
  essence: ağırlık yapanı dışarı almak
  tradition: Hacamat eski tabirlerde yükten kurtulmaya, bazen de senet yazıp söz bağlamaya yorulur.
  inner: İçinde durgunlaşmış bir şeyi atıp hafiflemek istiyorsun. Küçük bir rahatsızlığı bu uğurda göze alıyorsun.
  question: Sende ağırlık yapan eski şey ne?
