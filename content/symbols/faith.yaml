- id: olum
  name: ölüm
  words: [ecel, vefat, ölüm haberi]
  weight: 3
  tone: dark
  themes: [change, loss]
  essence: bir dönemin kapanışı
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
    - when: [ziyaret, dua, çiçek, sulamak, fatiha]
      reading: Mezar başında durmak, vefanın sessiz hâlidir. Sevgin gidecek bir yer arıyor ve hatırlamakta buluyor.
      themes: [longing, peace]
      tone: neutral
    - when: [kazmak, açmak, açık, boş, açılmak]
      reading: Açılan mezar, kapanmış bir konuyu yeniden yokladığını düşündürüyor. Orada bir son değil, anlaşılmayı bekleyen bir şey var.
      themes: [secret]
      tone: dark
    - when: [girmek, yatmak, gömülmek, kendi, düşmek]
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
  words: [mescit, camii, şadırvan, mihrap]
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
  words: [dua etmek, dua okumak, niyaz, yakarmak, amin]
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
