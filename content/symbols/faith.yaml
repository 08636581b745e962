- id: olum
  name: ölüm
  words: [ecel, vefat, ölüm haberi]
  weight: 3
  tone: dark
  themes: [change, loss]
  essence: yerini yeniye bırakan bir hâl
  tradition: Rüyada ölüm görene ömrü uzamış derler; Mevlânâ da ölümü son değil, kavuşma gecesi diye anar.
  inner: Rüya dilinde ölüm, bir hâlin bitip yerini başkasına bırakmasıdır. Kimse için haber taşımaz; sendeki değişimi anlatır.
  question: Hayatında hangi dönem sessizce kapanıyor?
  scenes:
    - when: [haber, duymak, öğrenmek]
      reading: Rüyada alınan acı haber, gerçeğin habercisi değildir. Alıştığın düzenin birden değişmesinden duyduğun çekinceyi dile getirir.
      themes: [loss, voice]
      tone: dark
    - when: [korkmak, korku, kaçmak, yaklaşmak]
      reading: Ölüm korkusunun öbür yüzü yaşama isteğidir. Yapmak istediğin, ertelemeye kıyamadığın şeyler kendini hatırlatıyor.
      themes: [threat]
      tone: dark
    - when: [huzur, sakin, kabullenmek, ışık]
      reading: Sonu sükûnetle karşılamak, bir şeyi bırakmaya içten razı olduğunu gösterir. Direnmenin bittiği yerde hafiflik başlar.
      themes: [peace, change]
      tone: neutral

- id: cenaze
  name: cenaze
  words: [cenaze töreni, cenaze namazı, musalla, defin, defnetmek]
  weight: 3
  tone: dark
  themes: [loss, cleansing]
  essence: vedalaşma ve helalleşme
  tradition: Cenazede helallik istenir, nasıl bilirdiniz diye sorulur; tabirciler onu bir işin tamamlanmasına yorar.
  inner: Biten bir şeye hakkıyla veda etme ihtiyacı duyuyorsun. Uğurlanmayan şeyler içeride daha uzun kalır.
  question: Neyle helalleşip yoluna devam etmek istersin?
  scenes:
    - when: [kendi]
      reading: Kendi cenazeni görmek, eski bir hâlini uğurlamaktır. Başkalarının hayatındaki yerini merak eden yanın da orada.
      themes: [change, worth]
      tone: neutral
    - when: [ağlamak, ağıt, feryat]
      reading: Cenazedeki gözyaşı, gündüz fırsat bulamamış bir üzüntüye yer açıyor. Akan şey içini biraz hafifletir.
      themes: [cleansing, loss]
      tone: neutral
    - when: [taşımak, omuz, kalabalık, katılmak]
      reading: Cenazeye omuz verenler, ağır şeylerin birlikte taşındığını hatırlatır. Senin yükün de paylaşılabilir.
      themes: [burden, belonging]
      tone: neutral

- id: mezar
  name: mezar
  words: [kabir, mezar taşı, mezartaşı, lahit]
  weight: 3
  tone: dark
  themes: [longing, secret]
  essence: gömülen duygular ve hatıranın yeri
  tradition: Mezar taşına su dökülür, başına çiçek dikilir; tabirlerde kabir, ibret ve içe çekilme yeridir.
  inner: Üstünü örttüğün bir duygu ya da hatıra anılmak istiyor. Ona içinde bir yer vermek, unutmaya çalışmaktan daha çok dinlendirir.
  question: Gömdüğünü sandığın ne hâlâ aklına geliyor?
  scenes:
    - when: [kendi adım, adım yazmak, kendi mezarım, benim mezarım]
      reading: Mezar taşında kendini görmek ömürle ilgili bir haber değildir. İnsan geride ne bıraktığını, bundan sonrasını nasıl yaşamak istediğini düşünürken böyle rüyalar görür.
      themes: [change]
      tone: neutral
    - when: [ziyaret, dua, çiçek, sulamak, fatiha]
      reading: Mezar başında durmak, vefanın sessiz hâlidir. Sevgin gidecek bir yer arıyor ve hatırlamakta buluyor.
      themes: [longing, peace]
      tone: neutral
    - when: [kazmak, açmak, açık, boş, açılmak]
      reading: Açılan mezar, kapanmış bir konuyu yeniden yokladığını düşündürüyor. Orada bir son değil, anlaşılmayı bekleyen bir şey var.
      themes: [secret]
      tone: dark
    - when: [girmek, yatmak, gömülmek, düşmek]
      reading: Mezarın içinde olmak ömürle ilgili değildir. Sana dar gelen, sesini dışarı duyuramadığın bir hâli anlatır.
      themes: [confinement]
      tone: dark

- id: mezarlik
  name: mezarlık
  words: [kabristan]
  weight: 3
  tone: neutral
  themes: [longing, peace]
  essence: geçmişin sessizliği ve fanilik duygusu
  tradition: Servili mezarlıklar eskiden mahallenin içindeydi; yanından geçen bir Fatiha okur, dünyanın telaşını tartardı.
  inner: Geride kalanların arasında durup neyin gerçekten önemli olduğunu soruyorsun. Bu sessizlik, günlük dertleri yerli yerine koyar.
  question: Bugünkü telaşlarından hangisi yıllar sonra da önemli olur?
  scenes:
    - when: [gece, karanlık, korkmak, kaçmak, kaybolmak]
      reading: Ürküten mezarlık, geçmişin bazı köşelerine yalnız girmek istemediğini anlatıyor. Oraya kendi hızında, gündüz gözüyle bakabilirsin.
      themes: [threat, longing]
      tone: dark
    - when: [yeşil, çiçek, huzur, ağaç, aydınlık]
      reading: Yeşeren mezarlık, acının zamanla yumuşak bir hatıraya dönüşebildiğini gösterir. Hayat, kaybın yanı başında sürüyor.
      themes: [peace]
      tone: bright
    - when: [gezmek, dolaşmak, aramak, yürümek]
      reading: Taşların arasında dolaşmak, geçmişinde bir cevap aradığını düşündürüyor. Köklerin sana kim olduğunu hatırlatabilir.
      themes: [search, longing]
      tone: neutral

- id: tabut
  name: tabut
  weight: 3
  tone: dark
  themes: [loss, confinement]
  essence: kapağı kapanmış bir mesele
  tradition: Türkülerde ve bilmecelerde tabuta cansız at denir; tabirciler onu bir hâlden ötekine taşınmaya yorar.
  inner: Ömrünü tamamlamış bir alışkanlığı ya da beklentiyi hâlâ yanında tutuyor olabilirsin. Rüya kimsenin ömründen söz etmez.
  question: Bittiğini bildiğin hâlde neyi bırakamıyorsun?
  scenes:
    - when: [boş]
      reading: Boş tabut, korktuğun şeyin içinin sandığın kadar dolu olmadığını düşündürür. Kaygı bazen yalnızca bir kalıptır.
      themes: [secret, cleansing]
      tone: neutral
    - when: [yatmak, girmek, kapanmak, kilitlenmek, kendi]
      reading: Tabutun içinde olmak, kıpırdayacak yer bırakmayan bir rolü anlatır. İçindeki canlılık daha geniş bir alan istiyor.
      themes: [confinement]
      tone: dark
    - when: [taşımak, omuz, kaldırmak]
      reading: Tabutu taşımak, bitmiş bir şeyin ağırlığının hâlâ omzunda olduğunu gösteriyor. Yere bırakmak vefasızlık sayılmaz.
      themes: [burden]
      tone: dark

- id: cami
  name: cami
  words: [mescit, camii, şadırvan, mihrap, minber, hutbe, vaaz]
  weight: 3
  tone: bright
  themes: [faith, peace]
  essence: sığınılan huzur ve bir araya geliş
  tradition: Cami, adı üstünde, toplayan yerdir; tabirlerde emniyete, birliğe ve gönül ferahlığına yorulur.
  inner: Dağılan dikkatini tek bir yerde toplama ihtiyacı duyuyorsun. Telaşını kapıda bırakabileceğin bir sessizlik seni çekiyor.
  question: İçin en çok nerede sakinleşiyor?
  scenes:
    - when: [girememek, kapalı, kilitli, bulamamak]
      reading: İçeri girememek, huzuru hak etmek için önce kusursuz olman gerektiğini sandığını düşündürüyor. O kapı olduğun hâline de açık.
      themes: [search, worth]
      tone: dark
    - when: [yıkılmak, yanmak, yıkık, harabe]
      reading: Zarar gören cami, güvendiğin bir değerin sarsılmasından duyduğun üzüntüyü anlatır. Onu önemsemen, sende ayakta olduğunu gösterir.
      themes: [loss, faith]
      tone: dark
    - when: [namaz, dua, girmek, oturmak]
      reading: Kubbenin altında yer bulmak, yükünü senden büyük bir şeye emanet etme isteğidir. Her şeyi tek başına taşımıyorsun.
      themes: [peace, faith]
      tone: bright

- id: cennet
  name: cennet
  words: [cennet bahçesi, kevser, huri]
  weight: 3
  tone: bright
  themes: [peace, faith]
  essence: eksiksiz huzur özlemi
  tradition: Altından ırmaklar akan bahçe diye anlatılır; tabirlerde gönül ferahlığının ve iyiliğin en güzel resmidir.
  inner: Hiçbir şeyi kanıtlaman gerekmeyen bir huzuru içinde tanıyorsun. Onu hayal edebilmen, neye ihtiyacın olduğunu bildiğini gösterir.
  question: Gündelik hayatında küçük bir cennet köşesi neresi?
  scenes:
    - when: [girememek, kovulmak, kapı, beklemek]
      reading: Eşikte kalmak, güzel şeylere layık olup olmadığını sorguladığını düşündürüyor. Kendine karşı biraz daha merhametli olabilirsin.
      themes: [worth, faith]
      tone: neutral
    - when: [meyve, ırmak, bahçe, yemek, içmek]
      reading: Cennetin nimetleri, gönlünün doymak istediğini anlatıyor. Elindeki güzelliklerin tadına suçluluk duymadan varabilirsin.
      themes: [abundance]
      tone: bright
    - when: [anne, baba, dede, nine, rahmetli, kavuşmak]
      reading: Sevdiğini güzel bir yerde görmek, onun için taşıdığın iyi dileğin resmidir. Bu görüntü gönlüne teselli olsun.
      themes: [longing, peace]
      tone: bright

- id: cehennem
  name: cehennem
  words: [zebani, cehennem ateşi]
  weight: 3
  tone: dark
  themes: [faith, threat]
  essence: vicdan sızısı ve bunaltan bir hâl
  tradition: Tabirciler cehennemi hüküm değil, öğüt sayar; halk da herkes ateşini buradan götürür der.
  inner: İçini yakan bir pişmanlık ya da katlanması zor bir ortam var gibi. Rüya seni yargılamıyor, bunaldığını gösteriyor.
  question: Kendini hangi konuda gereğinden fazla cezalandırıyorsun?
  scenes:
    - when: [çıkmak, kurtulmak, kaçmak]
      reading: Ateşten uzaklaşmak, sana azap veren bir hâlden çıkma iradeni gösteriyor. Dönüş yolunun olduğunu içten içe biliyorsun.
      themes: [cleansing, freedom]
      tone: neutral
    - when: [yanmak, atılmak, düşmek, azap]
      reading: Ateşin içinde olmak, suçluluğun ölçüsünü aştığını düşündürür. Bir hatayı onarmak için kendini yakman gerekmez.
      themes: [burden, faith]
      tone: dark
    - when: [uzak, izlemek, seyretmek, kapı]
      reading: Cehenneme dışarıdan bakmak, gitmek istemediğin yönü açıkça gördüğünü anlatıyor. Vicdanın uyanık ve senden yana.
      themes: [faith, search]
      tone: neutral

- id: melek
  name: melek
  words: [melaike, cebrail, mikail, israfil, koruyucu melek]
  weight: 3
  tone: bright
  themes: [protection, faith]
  essence: gözetildiğini hissetmek
  tradition: Uykusunda gülen bebeği melekler güldürüyor denir; tabirlerde melek, müjdenin ve korunmanın simgesidir.
  inner: İçindeki en temiz, en iyi niyetli ses görünür olmuş. Yalnız olmadığını, bir iyiliğin seni gözettiğini hissetmek istiyorsun.
  question: Son zamanlarda hangi iyilik tam vaktinde yetişti?
  scenes:
    - when: [konuşmak, söylemek, demek, fısıldamak]
      reading: Melekten gelen söz, vicdanının en berrak hâline benzer. Sende bıraktığı duyguyu gün içinde hatırlamaya değer.
      themes: [voice, faith]
      tone: bright
    - when: [korumak, sarılmak, kanat, kurtarmak]
      reading: Kanat altına alınmak, güçlü durmaktan yorulan yanına verilmiş bir moladır. Korunmaya senin de hakkın var.
      themes: [protection]
      tone: bright
    - when: [ağlamak, üzgün, kızgın, siyah]
      reading: Mahzun bir melek, kendi değerlerinden uzak düştüğünü sandığın bir anı düşündürüyor. Bunu dert etmen bile iyiliğindendir.
      themes: [faith, worth]
      tone: neutral

- id: seytan
  name: şeytan
  words: [iblis]
  weight: 3
  tone: dark
  themes: [threat, faith]
  essence: vesvese ve aklını çelen istek
  tradition: Şeytanlı düş vesvese sayılır; gören euzü çeker, öbür yanına döner ve onu kötüye yormaz.
  inner: Kendine yakıştıramadığın bir istek ya da seni küçülten bir iç ses kılığa bürünmüş. Aklından geçen her şey sen değilsin.
  question: İçindeki hangi ses senin iyiliğini istemiyor?
  scenes:
    - when: [kandırmak, fısıldamak, teklif, konuşmak, çağırmak]
      reading: Tatlı dilli şeytan, cazip görünen ama içine sinmeyen bir seçeneği andırıyor. Tereddüdün sana bir şey söylüyor.
      themes: [trust, faith]
      tone: dark
    - when: [kovmak, yenmek, taşlamak, dua, okumak]
      reading: Şeytana karşı durmak, hayır diyebilen yanının güçlendiğini gösterir. Neye tutunacağını biliyorsun.
      themes: [protection, control]
      tone: bright
    - when: [kovalamak, kaçmak, saldırmak, peş]
      reading: Peşini bırakmayan şeytan, kovdukça geri gelen bir düşünceye benzer. Onunla boğuşmadan geçip gitmesine izin verebilirsin.
      themes: [pursuit]
      tone: dark

- id: namaz
  name: namaz
  words: [namaz kılmak, rüku, teravih, cuma namazı, sabah namazı]
  weight: 3
  tone: bright
  themes: [faith, peace]
  essence: yönünü bulmak ve içini toplamak
  tradition: Namaz dinin direği bilinir; tabirciler onu sözünde durmaya, emaneti yerine ulaştırmaya ve iç huzuruna yorar.
  inner: Günün dağınıklığı içinde durup asıl önemli olana dönme ihtiyacı duyuyorsun. İçin bir düzen ve sükûnet arıyor.
  question: Gün içinde nerede durup kendine dönebilirsin?
  scenes:
    - when: [şaşırmak, unutmak, kılamamak, bozulmak, yanlış, kaçırmak, ters]
      reading: Tamamlanamayan namaz, niyetin yerinde olduğu hâlde dikkatinin bölündüğünü anlatır. Eksik kalan şey, niyetinin değerini düşürmez.
      themes: [trial, faith]
      tone: neutral
    - when: [cemaat, cami, saf, birlikte]
      reading: Aynı safta durmak, değerlerini paylaşan insanlarla omuz omuza olma isteğini gösteriyor.
      themes: [belonging, faith]
      tone: bright
    - when: [ağlamak, secde, huzur]
      reading: Namazda çözülen gönül, uzun süredir taşıdığını nihayet yere bırakıyor. Anlatmadan anlaşılmanın rahatlığı bu.
      themes: [cleansing]
      tone: bright

- id: dua
  name: dua
  words: [dua etmek, dua okumak, niyaz, amin, dua edememek]
  weight: 2
  tone: bright
  themes: [faith, voice]
  essence: dileğini dile getirmek
  tradition: Hayır dua almak en büyük kazanç bilinir; tabirlerde dua, gönüldeki muradın dile gelişidir.
  inner: Gücünün yetmediği yerde yardım istemeyi bilen yanın konuşuyor. Ne dilediğini fark etmek bile içini hafifletir.
  question: Tek bir cümleyle ne dilerdin?
  scenes:
    - when: [okuyamamak, unutmak, edememek, dönmemek]
      reading: Duanın dile gelmemesi, korkunun sesini kıstığı anları andırır. Söze dökülmeyen dilek de dilektir.
      themes: [voice, threat]
      tone: dark
    - when: [korkmak, cin, korunmak, karabasan]
      reading: Korkunun ortasında duaya sarılman, zor anda tutunacak bir dalın olduğunu gösteriyor.
      themes: [protection, faith]
      tone: neutral
    - when: [ağlamak, yalvarmak]
      reading: Gözyaşıyla edilen dua, bir isteğin sende ne kadar derine indiğini anlatır. Onu kendinden saklaman gerekmiyor.
      themes: [cleansing, faith]
      tone: neutral

- id: kabe
  name: kâbe
  words: [kabe, beytullah, tavaf, tavaf etmek, mekke]
  weight: 3
  tone: bright
  themes: [faith, journey]
  essence: hayatının merkezi ve en derin niyetin
  tradition: Kâbe'yi görmek en hayırlı düşlerden sayılır; Yunus ise bir gönüle girmeyi hepsinden üstün tutar.
  inner: Her şeyin çevresinde döndüğü o asıl değeri arıyorsun. Merkezini hatırlayınca öteki meseleler de yerini bulur.
  question: Hayatın şu sıra neyin etrafında dönüyor?
  scenes:
    - when: [dokunmak, öpmek, ağlamak, sarılmak]
      reading: Kâbe'nin yanı başında duygulanmak, uzun bir hasretin dinmesine benzer. Gönlün, kabul edildiğini hissetmek istiyor.
      themes: [faith, cleansing]
      tone: bright
    - when: [ulaşamamak, görememek, uzak, aramak]
      reading: Varamamak, çok değer verdiğin bir şeyle arana gündelik işlerin girdiğini düşündürüyor. Yönelmek de yolun parçasıdır.
      themes: [search, faith]
      tone: neutral
    - when: [dönmek, kalabalık, etraf]
      reading: Herkesle birlikte dönmek, senden büyük bir düzenin içinde yerin olduğunu hatırlatır.
      themes: [belonging, faith]
      tone: bright

- id: abdest
  name: abdest
  words: [abdest almak, gusül, boy abdesti]
  weight: 2
  tone: bright
  themes: [cleansing, faith]
  essence: arınıp hazırlanmak
  tradition: Abdest tabirlerde tasadan arınmaya yorulur; öfkelenene de abdest alıp serinlemesi öğütlenir.
  inner: Önemli bir şeye başlamadan önce üstündeki ağırlığı akıtmak istiyorsun. Niyetini tazelemek bile ferahlık verir.
  question: Güne temiz başlamak için neyi dünde bırakabilirsin?

- id: ezan
  name: ezan
  words: [ezan sesi, ezan okumak, ezan okunmak]
  weight: 3
  tone: bright
  themes: [faith, voice]
  essence: vaktini hatırlatan çağrı
  tradition: Yeni doğanın kulağına adı ezanla söylenir; tabirlerde ezan, hayra davet ve duyulan haberdir.
  inner: Gündelik uğultunun içinden seni asıl önemli olana çağıran bir ses var. Bir şeyin vaktinin geldiğini seziyorsun.
  question: Seni epeydir çağıran ne?

- id: hac
  name: hac
  words: [hacca gitmek, umre, umreye gitmek, hacı, ihram, arafat]
  weight: 3
  tone: bright
  themes: [journey, faith]
  essence: ömürlük bir niyetin yolu
  tradition: Hacca giden önce herkesle helalleşir; karınca bile varamasam da yolunda ölürüm demiştir.
  inner: Seni değiştirecek kadar anlamlı bir yola çıkma isteği taşıyorsun. Unvanları bırakıp sadeleşmek gönlüne iyi geliyor.
  question: Yıllardır içinde taşıdığın niyet ne?

- id: kilise
  name: kilise
  words: [katedral, manastır, şapel, sinagog, havra]
  weight: 2
  tone: neutral
  themes: [faith, search]
  essence: başka bir dilde aranan huzur
  tradition: Mardin'de, Antakya'da çanla ezan yan yana duyulur; her mabet, edeple girilen yer bilinir.
  inner: Tanıdık olsun olmasın, kutsal bir mekân içindeki sessizlik ihtiyacına dokunur. İnandıklarına başka bir pencereden bakıyor olabilirsin.
  question: Senin için kutsal olan ne?

- id: oruc
  name: oruç
  words: [oruç tutmak, oruçlu]
  weight: 2
  tone: bright
  themes: [peace, faith]
  essence: isteğine söz geçirmek
  tradition: Oruç sabrın yarısı bilinir; tabirciler onu dili tutmaya ve verilen sözü korumaya yorar.
  inner: Daha değerli bir şey için bir isteğini bekletiyorsun. Eksiklik, elindekinin tadını yeniden öğretir.
  question: Neye bir süre ara versen kıymetini anlardın?

- id: peygamber
  name: peygamber
  words: [nebi, resul, hz muhammed, hazreti muhammed, peygamber efendimiz]
  weight: 3
  tone: bright
  themes: [faith, protection]
  essence: merhamet ve doğru yol özlemi
  tradition: Peygamberi görmek, gelenekte düşlerin en kıymetlisi sayılır; salavatla anılır, herkese anlatılmaz.
  inner: En yüce bildiğin değerlere yakın olma isteğin dile gelmiş. Gönlün, şefkatle yol gösteren bir örnek arıyor.
  question: Bugün hangi güzel huyu yaşatmak istersin?

- id: kuran
  name: kuran
  words: [kur'an, kuranı kerim, kuran okumak, mushaf, ayet, hatim, yasin, cüz]
  weight: 3
  tone: bright
  themes: [faith, search]
  essence: dayanılan söz ve yol gösteren hikmet
  tradition: Mushaf evin yüksek yerinde tutulur, öpülüp alna konur; tabirlerde hikmete ve doğruluğa yorulur.
  inner: Değişmeyen, güvenebileceğin bir söze ihtiyaç duyuyorsun. Karışık bir konuda ölçünü yeniden hatırlamak istiyorsun.
  question: Zor zamanda sana hangi söz dayanak oluyor?

- id: kurban
  name: kurban
  words: [kurban kesmek, kurbanlık]
  weight: 3
  tone: neutral
  themes: [faith, cleansing]
  essence: değerli olandan vazgeçip paylaşmak
  tradition: Kurban, İbrahim'in rüyasıyla başlayan kıssayı hatırlatır; kelimenin kökünde yakınlaşmak vardır.
  inner: Bir şey uğruna neyden vazgeçebileceğini tartıyorsun. Gönülden verilenle mecburen feda edilen aynı izi bırakmaz.
  question: Yaptığın fedakârlık seni neye yaklaştırıyor?

- id: kefen
  name: kefen
  words: [kefenlemek]
  weight: 3
  tone: dark
  themes: [change, cleansing]
  essence: her fazlalıktan soyunmak
  tradition: Kefenin cebi yok denir; büyük bir tehlikeyi atlatana da kefeni yırttı derler.
  inner: Sahip olduklarından geriye neyin kaldığını soran bir sadelik bu. Ömürden haber vermez; önceliklerini gözden geçirdiğini gösterir.
  question: Gerçekten senin diyebileceğin ne var?

- id: kiyamet
  name: kıyamet
  words: [mahşer, dünyanın sonu, kıyamet kopmak, ahir zaman]
  weight: 3
  tone: dark
  themes: [change, threat]
  essence: bildiğin düzenin altüst olması
  tradition: Tabirciler kıyameti hakkın yerini bulmasına yorar; Nasreddin Hoca ise herkesin kıyametinin kendine olduğunu söyler.
  inner: Senin dünyanda büyük bir şey yer değiştiriyor olabilir. Her şey sarsılırken aklına ilk gelen, en çok değer verdiğindir.
  question: Her şey değişse neyi yanında tutardın?

- id: nur
  name: nur
  words: [nurlu, nur yüzlü]
  weight: 3
  tone: bright
  themes: [faith, peace]
  essence: içe doğan aydınlık
  tradition: İyi insana nur yüzlü, yeni doğana nur topu denir; tabirlerde nur, doğru yolu bulmaktır.
  inner: Açıklayamadığın ama güvendiğin bir berraklık duyuyorsun. Karışık bir konu içinde kendiliğinden aydınlanıyor olabilir.
  question: İçine doğan şey ne?

- id: zekat
  name: zekât
  words: [zekat, fitre]
  weight: 2
  tone: bright
  themes: [abundance, care]
  essence: paylaşarak hafiflemek
  tradition: Az sadaka çok belayı savar denir; eskiler alan utanmasın diye sadaka taşına bırakırdı.
  inner: Sende olanın başkasına da yarayabileceğini hissediyorsun. Bu vakit, bilgi ya da bir güler yüz de olabilir.
  question: Sende bol olan neyi paylaşabilirsin?

- id: allah
  name: allah
  words: [tanrı, rab, yaradan, mevla]
  weight: 3
  tone: bright
  themes: [faith, protection]
  essence: en büyük sığınağa yöneliş
  tradition: Allah bir kapıyı kaparsa bin kapıyı açar denir; rüyada O'nu anmak gönül ferahlığı sayılır.
  inner: Gücünün bittiği yerde seni bilen, duyan bir varlığa yöneliyorsun. Olduğun hâlinle kabul edilmek istiyorsun.
  question: Elinden geleni yaptıktan sonra neyi emanet edebilirsin?

- id: azrail
  name: azrail
  words: [ölüm meleği]
  weight: 3
  tone: dark
  themes: [change, faith]
  essence: vaktin kıymetini hatırlamak
  tradition: Dede Korkut'ta Deli Dumrul Azrail'le karşılaşır; hikâye, sevgi sayesinde bağışlanan uzun bir ömürle biter.
  inner: Bu rüya ömür biçmez. Ertelediklerini ve sevdiklerini ne kadar önemsediğini en sarsıcı yoldan hatırlatır.
  question: Sonraya bırakmak istemediğin ne var?

- id: secde
  name: secde
  words: [secde etmek, secdeye kapanmak]
  weight: 3
  tone: bright
  themes: [faith, cleansing]
  essence: yükünü yere bırakmak
  tradition: Kulun Yaradan'a en yakın olduğu an secde bilinir; tabirlerde şükre ve bağışlanmaya yorulur.
  inner: Her şeyi başında taşımaktan vazgeçtiğin bir an bu. Eğilmek burada yenilgi değil, dinlenmek demek.
  question: Neyle mücadele etmeyi bırakabilirsin?

- id: seccade
  name: seccade
  words: [namazlık]
  weight: 2
  tone: bright
  themes: [peace, faith]
  essence: kendine ayrılmış temiz bir yer
  tradition: Seccade çeyizin başköşesine konur; serildiği her yeri mescit yaptığı söylenir.
  inner: Kalabalık hayatının içinde kimsenin basmadığı küçük bir alan istiyorsun. Huzur için o kadarı yetebilir.
  question: Günün hangi beş dakikası yalnızca senin?

- id: tespih
  name: tespih
  words: [tesbih, tespih çekmek]
  weight: 2
  tone: bright
  themes: [peace, faith]
  essence: tane tane sabır
  tradition: Tespih sabırla birlikte anılır; taneleri bir arada tutan imame de birliğin misalidir.
  inner: Büyük bir meseleyi küçük, tekrar eden adımlarla taşıyorsun. Düzenli bir ritim zihnini yatıştırıyor.
  question: İçinden en çok hangi sözü tekrarlıyorsun?

- id: zikir
  name: zikir
  words: [zikretmek, salavat, tekbir, ilahi, kelime-i şehadet, şehadet getirmek]
  weight: 2
  tone: bright
  themes: [faith, peace]
  essence: gönlü toplayan tekrar
  tradition: Zikir anmak demektir; kalplerin onunla yatıştığına, gönül pasının onunla silindiğine inanılır.
  inner: Dağınık düşüncelerin arasında tutunacak tek bir söz arıyorsun. Neyi sık anarsan içinde o büyür.
  question: Neyi daha sık hatırlamak istersin?

- id: besmele
  name: besmele
  words: [bismillah, besmele çekmek]
  weight: 2
  tone: bright
  themes: [beginning, protection]
  essence: iyi niyetle başlamak
  tradition: Hamura da yola da besmeleyle başlanır; onunla başlayan işin yarım kalmadığına inanılır.
  inner: Bir eşikte duruyor, ilk adımı güvenle atmak istiyorsun. Niyetini netleştirmek cesaretini toplar.
  question: Bugün neye niyet ediyorsun?

- id: ayetel-kursi
  name: ayetel kürsi
  words: [ayetelkürsi, ayet-el kürsi, felak, nas suresi, felak suresi]
  weight: 2
  tone: bright
  themes: [protection, faith]
  essence: çevrene çizdiğin koruyucu çember
  tradition: Yatarken, yola çıkarken, korkunca okunur; büyükler okuyup çocukların üstüne üfler.
  inner: Korktuğunda neye tutunacağını uykunda bile biliyorsun. Kendini ve sevdiklerini güvende hissetme ihtiyacın öne çıkmış.
  question: Sana korunduğunu ne hissettiriyor?

- id: fatiha
  name: fatiha
  words: [fatiha suresi, fatiha okumak]
  weight: 2
  tone: bright
  themes: [faith, longing]
  essence: açılış ve hayırla anış
  tradition: Fatiha açan demektir; söz kesilirken de göçenler anılırken de o okunur.
  inner: Bir şeyi güzellikle kapatıp ötekini açma isteği duyuyorsun. İyi dilek, elinden başka şey gelmediğinde de verebildiğindir.
  question: Bugün kimi ya da neyi hayırla anmak istersin?

- id: sela
  name: sela
  words: [salâ, sela okunmak, sela verilmek]
  weight: 2
  tone: neutral
  themes: [voice, longing]
  essence: herkesi durduran sesleniş
  tradition: Sela cuma gününü de bir vedayı da duyurur; işiten elindeki işi bırakıp kulak verir.
  inner: Koşturmanın ortasında durup dinlemeye çağrılıyorsun. Bu bir haber değil; hayatındaki insanların kıymetini duyan yanının sesi.
  question: Bir an dursan neyin kıymetini fark ederdin?

- id: minare
  name: minare
  words: [şerefe]
  weight: 2
  tone: bright
  themes: [faith, voice]
  essence: uzaktan görünen yön işareti
  tradition: Yolcu, köyü önce minaresinden tanır; tabirlerde minare, insanları hayra çağıran kişiye benzetilir.
  inner: Nerede olduğunu anlamak için başını kaldırıp bakacağın bir değer arıyorsun. Dik durmak, temeli derin olana kolaydır.
  question: Yolunu şaşırınca neye bakıyorsun?

- id: kible
  name: kıble
  weight: 2
  tone: bright
  themes: [search, faith]
  essence: doğru yönü bulmak
  tradition: Yabancı bir eve varan önce kıbleyi sorar; tabirde kıble, niyetin doğruluğudur.
  inner: Çabadan önce yönün doğru olup olmadığını bilmek istiyorsun. Küçük bir düzeltme bütün duruşunu değiştirebilir.
  question: Yüzün gerçekten istediğin tarafa mı dönük?

- id: turbe
  name: türbe
  words: [yatır, dergâh, tekke]
  weight: 2
  tone: bright
  themes: [faith, longing]
  essence: dileğin bırakıldığı eşik
  tradition: Eyüp Sultan'dan Telli Baba'ya, türbelere dilekle gidilir; çıkarken lokma ya da şeker dağıtılır.
  inner: İçinde uzun süredir taşıdığın bir dilek, saygıyla bırakılacak bir yer arıyor. Senden önce umut edenlerin varlığı güç veriyor.
  question: Kimseye söylemediğin dileğin ne?

- id: evliya
  name: evliya
  words: [ermiş, şeyh, mürşit, ak sakallı, aksakallı, ak sakallı dede]
  weight: 3
  tone: bright
  themes: [faith, search]
  essence: içindeki bilge yol gösterici
  tradition: Anadolu düşlerinin en bilinen konuğu ak sakallı ermiştir; darda kalana görünür, az ve öz söyler.
  inner: Sakin, çıkarsız bir akla ihtiyaç duyuyorsun. Rüyadaki bilgelik, senin derinde zaten bildiğin şeyden beslenir.
  question: En sakin hâlin sana ne öğütlerdi?

- id: dervis
  name: derviş
  words: [semazen, mevlevi, mevlana, sufi]
  weight: 2
  tone: bright
  themes: [peace, faith]
  essence: azla yetinen sabırlı gönül
  tradition: Sabreden derviş muradına ermiş denir; semazen bir eliyle alır, ötekiyle dağıtır.
  inner: Daha az şeyle daha derin yaşama isteği duyuyorsun. Çevrende her şey dönerken ortada sakin kalmak mümkün.
  question: Neyin olmasa da olur?

- id: hizir
  name: hızır
  words: [hızır aleyhisselam]
  weight: 3
  tone: bright
  themes: [protection, beginning]
  essence: dar zamanda yetişen yardım
  tradition: Hızır'ın bastığı yer yeşerir denir; Hıdırellez gecesi dilekler gül ağacının dibine bırakılır.
  inner: Çıkış görünmeyen bir yerde bile umudunu koruyan bir yanın var. Yardım çoğu zaman sıradan bir yüzle gelir.
  question: Sen kimin Hızır'ı olabilirsin?

- id: sehit
  name: şehit
  words: [şehitlik]
  weight: 3
  tone: neutral
  themes: [longing, faith]
  essence: unutulmayan fedakârlık
  tradition: Şehitler ölmez denir; adları çeşmelere, okullara verilir, hatıraları emanet bilinir.
  inner: Büyük bir bedelle korunmuş değerleri içinde taşıyorsun. Minnetle hüzün aynı anda gönlüne dokunuyor.
  question: Sana emanet kalan hangi değeri yaşatıyorsun?

- id: zemzem
  name: zemzem
  words: [zemzem suyu]
  weight: 3
  tone: bright
  themes: [cleansing, abundance]
  essence: çaresizliğin ortasında çıkan kaynak
  tradition: Hacer'in çölde koşup aradığı sudur; hacdan gelince küçük fincanlarla, dilek tutularak içilir.
  inner: Çok çabaladığın bir konuda ferahlık arıyorsun. Kaynak bazen koştuğun yerde değil, başladığın yerin yanındadır.
  question: Gönlün en çok neye susadı?

- id: ramazan
  name: ramazan
  words: [sahur, mahya]
  weight: 2
  tone: bright
  themes: [belonging, peace]
  essence: birlikte beklemek ve paylaşmak
  tradition: On bir ayın sultanı diye karşılanır; pide kuyruğu, davul sesi ve açık sofrayla anılır.
  inner: Hayatın yavaşladığı, herkesin aynı anı beklediği bir düzeni özlüyorsun. Sabrın sonunda paylaşılan şey daha tatlı gelir.
  question: Kimlerle aynı sofrada olmak sana iyi geliyor?

- id: kandil-gecesi
  name: kandil gecesi
  words: [kadir gecesi, berat kandili, miraç, regaip, kandil simidi]
  weight: 2
  tone: bright
  themes: [faith, cleansing]
  essence: bağışlanma ve yeniden başlama fırsatı
  tradition: Adını minarelerde yakılan kandillerden alır; o gecelerde simit dağıtılır, dargınlıklar unutulur.
  inner: Sıradan günlerin arasında özel bir durak arıyorsun. İçin, eski hesapları kapatıp hafiflemeye yatkın.
  question: Kendini hangi konuda bağışlayabilirsin?

- id: mevlit
  name: mevlit
  words: [mevlüt, mevlid, mukabele]
  weight: 2
  tone: bright
  themes: [belonging, faith]
  essence: sevinci ve acıyı birlikte anmak
  tradition: Süleyman Çelebi'nin Mevlid'i doğumda da vedada da okunur; gül suyu ve şeker dolaştırılır.
  inner: Yaşadığın önemli bir şeyin başkalarıyla birlikte anılmasını istiyorsun. Tören, duyguya sığacağı bir kap verir.
  question: Hangi dönüm noktan sessizce geçip gitti?

- id: tovbe
  name: tövbe
  words: [tövbe etmek, istiğfar, tevbe]
  weight: 2
  tone: bright
  themes: [cleansing, change]
  essence: yanlıştan dönebilmek
  tradition: Tövbe kapısı hep açıktır denir; kelimenin aslı da geri dönmek demektir.
  inner: Artık sürdürmek istemediğin bir davranışı fark etmişsin. Pişmanlığın işi seni ezmek değil, yönünü çevirmektir.
  question: Bugünden sonra neyi başka türlü yapmak istersin?

- id: gunah
  name: günah
  words: [haram, günahkâr]
  weight: 2
  tone: dark
  themes: [faith, burden]
  essence: vicdanda taşınan ağırlık
  tradition: Hatasız kul olmaz denir; halk en çok kul hakkından çekinir, gerisinde affa güvenir.
  inner: Kendi ölçünle başkalarından öğrendiğin yasakları ayırmaya çalışıyorsun. Rüyada olanlardan sorumlu değilsin.
  question: Duyduğun suçluluk gerçekten sana mı ait?

- id: adak
  name: adak
  words: [adak adamak, çaput bağlamak, dilek ağacı]
  weight: 2
  tone: neutral
  themes: [faith, trust]
  essence: dilek uğruna verilen söz
  tradition: Dileği olan adak adar, ağaca bez bağlar; muradına erince sözünü tutmak borç bilinir.
  inner: Çok istediğin bir şey için içinden pazarlık ediyor olabilirsin. Kendine verip unuttuğun bir söz de hatırlanmak isteyebilir.
  question: Şu olsun, yapacağım dediğin ne vardı?

- id: nazar
  name: nazar
  words: [nazar değmek, kem göz, göz değmek]
  weight: 2
  tone: dark
  themes: [trust, exposure]
  essence: iyi gideni sakınma kaygısı
  tradition: Güzel şeye maşallah denmeden bakılmaz; nazardan sakınmak için tahtaya vurulur, üzerlik yakılır.
  inner: Sevincini göstermekten çekinen bir yanın var. İyi giden şeyin tadını, bozulmasını beklemeden çıkarmak istiyorsun.
  question: Sevinmeye korktuğun ne var?

- id: nazar-boncugu
  name: nazar boncuğu
  words: [nazarlık, mavi boncuk, göz boncuğu]
  weight: 2
  tone: bright
  themes: [protection]
  essence: kıymetliyi koruyan küçük kalkan
  tradition: Mavi boncuk beşiğe, kapıya, yeni alınan eşyaya takılır; çatlarsa kem gözü üstüne aldı denir.
  inner: Gözün gibi baktığın bir şey var ve onu dış bakışlardan sakınıyorsun. Küçük bir sınır bile içini rahatlatır.
  question: Şimdilik neyi kendine saklamak istersin?

- id: kina
  name: kına
  words: [kınalı]
  weight: 2
  tone: bright
  themes: [change, belonging]
  essence: adanmak ve uğurlanmak
  tradition: Kına geline, askere ve kurbanlık koça yakılır; üçünde de adanmışlığın işaretidir.
  inner: Gönlünü verdiğin bir şey sende iz bırakıyor. Rengin tutması için, kınada olduğu gibi, biraz beklemek gerekir.
  question: Kendini neye adadın?

- id: muska
  name: muska
  words: [cevşen, tılsım, hamaylı]
  weight: 2
  tone: neutral
  themes: [protection, secret]
  essence: yanında taşıdığın gizli güvence
  tradition: Muska üçgen katlanıp muşambaya sarılır, boyunda taşınır; içini açıp okumak pek hoş görülmez.
  inner: Elinde olmayan şeylere karşı tutunacak bir güvence arıyorsun. Seni koruyanların bir kısmı kendi sağduyunda saklı.
  question: Yanında olunca kendini güçlü hissettiğin şey ne?

- id: kursun-dokmek
  name: kurşun dökmek
  words: [kurşun döktürmek, üzerlik]
  weight: 2
  tone: neutral
  themes: [cleansing, protection]
  essence: üstündeki ağırlığı dağıtmak
  tradition: Başa örtü gerilir, erimiş kurşun suya dökülür; döken kadın el benim elim değil der.
  inner: Sebebini bulamadığın bir ağırlığın biçim kazanıp senden ayrılmasını istiyorsun. Birinin seninle ilgilenmesi bile hafifletir.
  question: Üstündeki ağırlığın bir şekli olsa neye benzerdi?

- id: beddua
  name: beddua
  words: [lanet, beddua etmek, lanetlemek, ah almak]
  weight: 2
  tone: dark
  themes: [conflict, voice]
  essence: çaresiz kalmış öfkenin sözü
  tradition: Alma mazlumun ahını denir; haksız bedduanın ise tutmadığına inanılır.
  inner: Ağır bir söz ya da giderilmemiş bir haksızlık içinde yankılanıyor. Kimsenin öfkesi senin yazgını belirlemez.
  question: Hangi ağır sözü artık üstünden indirebilirsin?

- id: ruh
  name: ruh
  words: [ruh çağırmak, bedenden çıkmak, astral]
  weight: 2
  tone: neutral
  themes: [faith, freedom]
  essence: görünenin ötesindeki öz
  tradition: Halk inanışında ruh uykuda bedenden çıkıp gezer; rüya da onun gördükleri sayılır.
  inner: Kendine biraz uzaktan bakıyor, rollerinin altında kim olduğunu soruyorsun. Görünmeyen ihtiyaçların da sıra bekliyor.
  question: Ruhuna en son ne iyi geldi?

- id: ahiret
  name: ahiret
  words: [öbür dünya, öteki dünya, sırat köprüsü, araf, mizan]
  weight: 3
  tone: neutral
  themes: [faith, trial]
  essence: hayatın muhasebesi
  tradition: Dünya ahiretin tarlasıdır denir; Sırat da kıldan ince, kılıçtan keskin diye anlatılır.
  inner: Yaptıklarının neye değdiğini tartan bir iç hesap içindesin. Terazinin iyilik kefesini de görmeyi unutma.
  question: Küçümsediğin hangi iyiliğin aslında ağır basıyor?

- id: hac-carmih
  name: haç
  words: [çarmıh, istavroz]
  weight: 2
  tone: neutral
  themes: [faith, burden]
  essence: inançla taşınan yük
  tradition: Hristiyan geleneğinde haç, fedakârlığın ve acıdan sonra gelen dirilişin işaretidir.
  inner: Sevgi ya da inanç uğruna katlandığın bir şeyi düşünüyor olabilirsin. İki yönün kesiştiği bir yerde duruyorsun.
  question: Katlandığın şey senin için hâlâ anlam taşıyor mu?

- id: tapinak
  name: tapınak
  words: [mabet, put, sunak]
  weight: 2
  tone: neutral
  themes: [faith, secret]
  essence: başköşeye koyduğun şey
  tradition: Göbeklitepe'den beri bu topraklarda mabet kurulur; tasavvuf ise asıl putun insanın içinde olduğunu söyler.
  inner: Hayatında neyi dokunulmaz kıldığını gözden geçiriyorsun. Bazısı bu yeri hak eder, bazısı alışkanlıktan orada durur.
  question: Gözünde fazla yücelttiğin ne var?

- id: hz-isa
  name: hz isa
  words: [hazreti isa, isa peygamber, mesih, meryem ana, hz meryem]
  weight: 3
  tone: bright
  themes: [cleansing, faith]
  essence: merhamet ve can veren nefes
  tradition: Divan şiirinde İsa nefesi ölü gönülleri diriltir; Meryem de sabrın ve temizliğin timsalidir.
  inner: İçinde solmuş bir şeyin şefkatle canlanabileceğini seziyorsun. Yargıdan çok merhamete ihtiyaç duyduğun bir zaman.
  question: Kime, belki de kendine, daha merhametli bakabilirsin?

- id: hz-ali
  name: hz ali
  words: [hazreti ali, zülfikar]
  weight: 3
  tone: bright
  themes: [protection, faith]
  essence: bilgiyle birleşen yiğitlik
  tradition: Hazreti Ali ilmin kapısı diye anılır; cenknameleri köy odalarında kış boyu okunurdu.
  inner: Haklının yanında dururken öfkene yenilmemek istiyorsun. Gücünü adaletle kullanma arzun öne çıkıyor.
  question: Nerede hem cesur hem adil olman gerekiyor?

- id: cemevi
  name: cemevi
  words: [semah, cem töreni]
  weight: 2
  tone: bright
  themes: [belonging, cleansing]
  essence: rızalıkla kurulan birlik
  tradition: Cem, dargınlar barışıp herkes birbirinden razı olmadan başlamaz; lokma da eşit bölünür.
  inner: Kimsenin üstte ya da altta olmadığı bir beraberlik arıyorsun. Gönlün, içindeki küslükleri yatıştırmak istiyor.
  question: Kendinden razı mısın?

- id: medine
  name: medine
  words: [ravza, mescid-i nebevi]
  weight: 3
  tone: bright
  themes: [faith, peace]
  essence: kabul görülen ve dinlenilen menzil
  tradition: Medine hicret edeni bağrına basan şehirdir; tabirlerde emniyete ve gönül ferahlığına yorulur.
  inner: Yorulduğun bir yolun sonunda hoş karşılanmayı diliyor olabilirsin.
  question: Kalbin en çok nerede yatışıyor?

- id: kubbe
  name: kubbe
  weight: 2
  tone: bright
  themes: [protection, faith]
  essence: üstünü örten geniş bir huzur
  tradition: Gök kubbe altında hoş bir seda bırakmak, eskilerin ömürden beklediği şeydi.
  inner: Dağınık parçalarını tek bir çatı altında toplamak istiyor olabilirsin.
  question: Sana hem geniş hem korunaklı gelen yer neresi?

- id: sadaka
  name: sadaka
  words: [sadaka vermek, hayır yapmak]
  weight: 2
  tone: bright
  themes: [care, faith]
  essence: gösterişsiz verilen iyilik
  tradition: Az sadaka çok belayı savar denir; verenin eli tabirde hep hayırla anılır.
  inner: İçindeki ağırlığı bir iyiliğe çevirerek hafifletmek istiyor olabilirsin.
  question: Kimse bilmeden yapabileceğin küçük bir iyilik ne?

- id: iftar
  name: iftar
  words: [oruç açmak]
  weight: 2
  tone: bright
  themes: [abundance, faith]
  essence: sabrın sonundaki ilk lokma
  tradition: Oruçlunun iki sevincinden biri iftardır denir; o sofra kavuşmaya ve şükre yorulur.
  inner: Uzun süre kendini tuttuğun bir konuda artık nefes almak istiyor olabilirsin.
  question: Beklediğine değen ne oldu hayatında?

- id: gasilhane
  name: gasilhane
  words: [ölü yıkamak, cenaze yıkamak, teneşir]
  weight: 3
  tone: dark
  themes: [cleansing, loss]
  essence: biteni özenle uğurlamak
  tradition: Gideni yıkamak bizde son hizmettir; incitmeden ve gördüğünü saklayarak yapılır.
  inner: Bu sahne bir haber taşımaz. Kapanmış bir dönemi temiz bir gönülle bırakmaya çalışıyor olabilirsin.
  question: Neye hakkını vererek veda etmek istersin?

- id: dirilmek
  name: dirilmek
  words: [mezardan kalkmak, hayata dönmek, canlanmak]
  weight: 3
  tone: neutral
  themes: [beginning, longing]
  essence: bitti sanılanın geri gelişi
  tradition: Tabirnameler dirilmeyi, umut kesilmiş bir işin yeniden hatırlanmasıyla açıklar.
  inner: Kapandığını düşündüğün bir duygu hâlâ canlı olabilir. Özlem de uykuda en çok bu yolu seçer.
  question: İçinde yeniden kıpırdayan ne var?

- id: istihare
  name: istihare
  words: [istihareye yatmak]
  weight: 1
  tone: neutral
  themes: [faith, search]
  essence: bir karar öncesinde gönle danışmak
  tradition: Gelenekte istihare, hayırlı olanı dilemektir; büyükler rüyadan çok gönlün meyline bakmayı, bir de danışmayı öğütler.
  inner: Önünde, aklın kadar içinin de razı olmasını istediğin bir karar olabilir.
  question: Cevabı sana bıraksalar gönlün hangi yana kayardı?
