- id: cicek
  name: çiçek
  words: [buket, gonca, tomurcuk, kır çiçeği]
  weight: 2
  tone: bright
  themes: [joy, love]
  essence: açılan duygular ve incelik
  tradition: Anadolu'da oyaya işlenen her çiçek bir söz söyler; Yunus da sarı çiçekle dertleşir.
  inner: İçinde görülmek, özen görmek isteyen taze bir duygu olabilir. Her çiçeğin açma vakti kendine göredir.
  question: Sende şu sıralar ne çiçek açıyor?
  scenes:
    - when: [solmak, kurumak, solgun, kuru, dökülmek]
      reading: Solan çiçek, ilgisiz kalmış bir sevinci düşündürüyor. Su mu istiyor, yoksa mevsimi mi geçti, bir yokla.
      themes: [loss]
      tone: dark
    - when: [vermek, hediye, getirmek, uzatmak]
      reading: El değiştiren çiçek, sözle anlatılamayan bir kıymeti taşır. Takdir edilmeyi ya da etmeyi özlemiş olabilirsin.
      themes: [love, worth]
    - when: [toplamak, koparmak, dermek]
      reading: Çiçek toplamak, günlerin içinden güzel olanı seçmeye benzer. Küçük sevinçleri biriktiren bir gözün var.
      themes: [joy]
    - when: [açmak, sulamak, dikmek, ekmek]
      reading: Bakılıp açan çiçek, sabırla ilgilendiğin bir şeyin canlandığını anlatıyor. Gösterdiğin özeni küçümseme.
      themes: [beginning, care]

- id: agac
  name: ağaç
  words: [ağaçlık]
  weight: 2
  tone: bright
  themes: [belonging, beginning]
  essence: kök salma ve yavaş büyüme
  tradition: Hayat ağacı kilimlerde yerle göğü birleştirir; Anadolu'da dilekler ulu ağaçların dalına bağlanır.
  inner: Ağaç, nereden beslendiğini ve nereye uzandığını birlikte gösterir. Büyümenin bir kısmı hep toprağın altında, gözden uzakta olur.
  question: Seni ayakta tutan kökler hangileri?
  scenes:
    - when: [kesmek, kesilmek, devrilmek, yıkılmak, kırılmak]
      reading: Devrilen ağaç, gölgesine alıştığın bir düzenin değişmesinden duyduğun kaygıyı andırıyor. Ondan aldıkların sende yaşar.
      themes: [loss]
      tone: dark
    - when: [kuru, kurumak, yapraksız, çürük]
      reading: Kuru görünen ağaç, gücünü içine çekmiş olabilir. Sen de verimli olmadığın günlerde kendine yüklenme.
      themes: [burden]
      tone: neutral
    - when: [tırmanmak, çıkmak]
      reading: Ağaca çıkmak, çocukça bir merakla ufku genişletmektir. Olan bitene başka bir daldan bakmak istiyorsun belki.
      themes: [freedom]
    - when: [meyve, çiçek, yemyeşil, dikmek]
      reading: Canlı bir ağaç, yıllara yayılan emeği anlatır. Bugün gölgesinde durduğun şeyleri bir zamanlar sen suladın.
      themes: [abundance]

- id: gul
  name: gül
  words: [gül goncası]
  weight: 2
  tone: bright
  themes: [love, faith]
  essence: dikeniyle birlikte sevgi
  tradition: Gül, şiirde bülbülün sevgilisi, gelenekte Peygamber'in remzidir; Hıdırellez dilekleri de gül dibine bırakılır.
  inner: Sevmenin hem kokusunu hem dikenini tanıyan bir yanın var. Gül, incinme ihtimaline rağmen açılmayı anlatır.
  question: Dikenine rağmen sevmekten vazgeçmediğin ne?
  scenes:
    - when: [solmak, kurumak, solgun, siyah, dökülmek]
      reading: Rengini yitiren gül, eski tazeliğinde olmayan bir duyguyu andırıyor. Kurusu bile saklanıyorsa kıymeti büyüktür.
      themes: [longing]
      tone: neutral
    - when: [diken, batmak, kanamak]
      reading: Gülün dikeni, sevdiğin yerden gelen bir sızıyı düşündürüyor. Sevmek, her acıya katlanmak demek değil.
      themes: [love, conflict]
      tone: neutral
    - when: [kırmızı, kıpkırmızı]
      reading: Kırmızı gül lafı dolandırmaz. Açıkça sevilmek ya da sevdiğini açıkça söylemek istiyor olabilirsin.
      themes: [love]
    - when: [beyaz, bembeyaz, pembe]
      reading: Açık renkli gül, hesapsız ve sakin bir sevgiyi anlatır. Gönlün gösterişten çok içtenlik arıyor.
      themes: [peace, love]

- id: yaprak
  name: yaprak
  weight: 1
  tone: neutral
  themes: [change]
  essence: mevsimi gelen değişim
  tradition: Tabirlerde yeşil yaprak tazeliğe, sararanı bir devrin kapanmasına yorulur; şairler güz yaprağına gazel der.
  inner: Ağaç her yıl yaprağını değiştirir ve yine kendisi kalır. Sen de bazı alışkanlıklarını özünü yitirmeden bırakabilirsin.
  question: Hayatında hangi yaprağı çevirmek istiyorsun?
  scenes:
    - when: [dökülmek, sararmak, kuru, sarı, düşmek]
      reading: Dalından ayrılan yaprak, vakti dolmuş bir şeyi zorlamadan bırakmayı anlatır. Hüzünlü olması yanlış olduğunu göstermez.
      themes: [loss, change]
    - when: [yeşil, yemyeşil, taze, yeşermek]
      reading: Taze yaprak, kendini toparlamaya başlayan bir yanını düşündürüyor. Küçük canlılık belirtilerini ciddiye al.
      themes: [beginning]
      tone: bright
    - when: [savrulmak, uçuşmak, rüzgar, titremek]
      reading: Rüzgârdaki yaprak, yönünü başkalarının belirlediği hissini andırıyor. Tutunmak istediğin dalı düşün.
      themes: [control]

- id: bugday
  name: buğday
  words: [başak]
  weight: 2
  tone: bright
  themes: [abundance, faith]
  essence: emeğin ve geçimin özü
  tradition: Yunus, Hacı Bektaş'ın kapısına buğday için gider, himmeti sonra anlar; dolu başağın başı da eğik olur.
  inner: Sabırla büyüttüğün bir şey dolgunlaşıyor olabilir. Buğday, karnını doyuranla gönlünü doyuranı birlikte düşünmeye çağırır.
  question: Senin için yeterli olan ne kadar?

- id: cimen
  name: çimen
  words: [çim, çimenlik]
  weight: 1
  tone: bright
  themes: [peace, beginning]
  essence: ezilse de doğrulan tazelik
  tradition: Tabirlerde yeşil çimen gönül ferahlığıdır; Hıdırellez'de dinçlik niyetine çimende yuvarlanılır.
  inner: Ayakkabını çıkarıp yere basmak kadar yalın bir rahatlık istiyor olabilirsin. Çimen, üstünden geçilse de yeniden doğrulur.
  question: Seni en çabuk ne kendine getiriyor?

- id: diken
  name: diken
  words: [dikenli, devedikeni]
  weight: 2
  tone: dark
  themes: [conflict, protection]
  essence: küçük ama batan sıkıntı
  tradition: "\"Gülü seven dikenine katlanır\" denir; tedirgin bekleyen de diken üstünde oturur."
  inner: Her hareketinde kendini hatırlatan ufak bir kırgınlık olabilir. Diken, alışmakla değil çıkarmakla geçer.
  question: Nerede diken üstünde oturuyorsun?

- id: tohum
  name: tohum
  words: [çekirdek tanesi]
  weight: 2
  tone: bright
  themes: [beginning]
  essence: içinde bütün bir ağacı taşıyan niyet
  tradition: "\"Ne ekersen onu biçersin\" denir; çiftçi tohumu \"kurda, kuşa, aşa\" diyerek saçar."
  inner: Küçücük görünen bir niyetin olabilir. Tohum ilk işini karanlıkta yapar; sonuç görmemen, bir şey olmadığını göstermez.
  question: Bugün hangi küçük başlangıcı toprağa bırakabilirsin?

- id: arpa
  name: arpa
  words: [yulaf, çavdar]
  weight: 1
  tone: neutral
  themes: [journey, abundance]
  essence: mütevazı ama gerçek ilerleme
  tradition: Masalcı az gider uz gider, dönüp bakar ki bir arpa boyu yol gitmiş.
  inner: Çok uğraşıp az yol aldığını düşünüyor olabilirsin. Masallar da tam o arpa boyundan sonra başlar.
  question: Azımsadığın hangi ilerlemen var?

- id: dal
  name: dal
  weight: 1
  tone: neutral
  themes: [protection, belonging]
  essence: tutunulan bağ
  tradition: Çaresiz kalan tutunacak dal arar; tabirlerde ağacın dalları kardeşlere ve akrabaya yorulur.
  inner: Ağırlığını neye verdiğini yokluyor olabilirsin. Esneyen dal, kaskatı durandan daha çok yük taşır.
  question: Tutunduğun dallardan hangisine en çok güveniyorsun?

- id: ekin
  name: ekin
  weight: 2
  tone: bright
  themes: [abundance, peace]
  essence: vaktini bekleyen emek
  tradition: Yunus genç yaşta gideni gök ekine benzetir; tabirlerde vaktinde biçilen ekin, emeğin karşılığıdır.
  inner: Üstüne düşeni yapıp gerisini zamana bırakman gereken bir iş olabilir. Ekin, çekiştirmekle uzamaz.
  question: Hangi işte sana artık yalnızca beklemek düşüyor?

- id: gelincik
  name: gelincik
  weight: 2
  tone: bright
  themes: [love, joy]
  essence: narin ve kendiliğinden güzellik
  tradition: Adını al duvaklı gelinden alır; çocuklar goncasını ters çevirip ondan küçük bir gelin yapar.
  inner: Gelincik koparılınca hemen dökülür. Sahip olmadan, yerinde sevmek istediğin bir güzellik olabilir.
  question: Neyi olduğu yerde, olduğu gibi sevebilirsin?

- id: papatya
  name: papatya
  weight: 2
  tone: bright
  themes: [love, search]
  essence: sade sevgi ve kararsız gönül
  tradition: Yaprakları "seviyor, sevmiyor" diye koparılır; baharda çocuklar ondan taç örer.
  inner: Bir duygudan emin olmak istiyor olabilirsin. Son yaprakta hangi cevabı umduğun, yapraktan daha çok şey söyler.
  question: Hangi cevabı duymayı içten içe diliyorsun?

- id: sarmasik
  name: sarmaşık
  weight: 2
  tone: neutral
  themes: [love, confinement]
  essence: sarıp bırakmayan bağlılık
  tradition: Eskiler aşk sözünün, sardığı ağacı kaplayan sarmaşığın adından geldiğini söyler.
  inner: Hayatının her yanına yayılmış bir bağ olabilir. Sarılmak güzeldir, yeter ki pencerelerin açık kalsın.
  question: Hangi bağlılığında sana da yer kalıyor?

- id: lale
  name: lale
  weight: 2
  tone: bright
  themes: [love, faith]
  essence: zarafet ve tek bir şeye bağlılık
  tradition: Lale bir devre adını vermiş, tek soğandan tek çiçek açtığı için çinilerde birliğin simgesi olmuştur.
  inner: Gönlünü birçok şeye değil, bir şeye vermek istiyor olabilirsin. Lale, kısa bir bahar için bütün kış hazırlanır.
  question: Senin için biricik olan ne?

- id: karanfil
  name: karanfil
  weight: 2
  tone: neutral
  themes: [longing, love]
  essence: anma ve vefa
  tradition: Karanfil hem türküde yâre verilir hem anma günlerinde sessizce bırakılır; çinilerin de baş çiçeklerindendir.
  inner: Unutmadığını göstermek istediğin biri ya da bir gün olabilir. Vefa, küçük bir hareketle de yerini bulur.
  question: Kimi ya da neyi güzellikle anmak istersin?

- id: menekse
  name: menekşe
  weight: 1
  tone: bright
  themes: [worth, love]
  essence: gölgede açan alçak gönüllülük
  tradition: Şiirde menekşe boynu bükük durur; evlerde ise konuşuldukça açtığı söylenir, yaprağı komşuya verilir.
  inner: Öne çıkmadan fark edilmeyi bekleyen bir yanın olabilir. Sessiz olman, söyleyecek şeyin olmadığını göstermez.
  question: Hangi güzel yanını pek az kişi biliyor?

- id: nergis
  name: nergis
  weight: 2
  tone: neutral
  themes: [worth, love]
  essence: kendine çevrilen bakış
  tradition: Divan şiirinde nergis mahmur gözdür; efsanesi, sudaki yansımasına vurulan genci anlatır.
  inner: Kendine nasıl baktığınla meşgul olabilirsin. Hayranlıkla kusur aramak arasında, dostça bir bakış da var.
  question: Kendine bir dostun gözüyle baksan ne görürdün?

- id: zambak
  name: zambak
  weight: 2
  tone: bright
  themes: [cleansing, peace]
  essence: duruluk ve vakar
  tradition: Ak zambak Meryem'le anılır, temizliğin çiçeği sayılır; kum zambağı ise kızgın kumda bile açar.
  inner: Karışık bir ortamda niyetini temiz tutmaya çalışıyor olabilirsin. Bunun için kusursuz olman gerekmez.
  question: Hangi niyetini olduğu gibi korumak istiyorsun?

- id: orkide
  name: orkide
  weight: 2
  tone: bright
  themes: [care, worth]
  essence: özen isteyen incelik
  tradition: Anadolu'nun yabani orkideleri salebi verir; saksıdaki ise bugün tebrik ve kıymet bilmenin armağanıdır.
  inner: Orkide aylarca kuru bir dal gibi durur, sonra yeniden açar. Sende de bitti sanılan bir şey dinleniyor olabilir.
  question: Neye fazla müdahale etmeden zaman tanıyabilirsin?

- id: lavanta
  name: lavanta
  weight: 1
  tone: bright
  themes: [peace, cleansing]
  essence: yatıştıran, saklayan koku
  tradition: Çeyiz sandıklarına ve çamaşır aralarına lavanta kesesi koymak eski bir ev âdetidir.
  inner: Zihnin temiz çarşaf kokusu gibi yalın bir huzur arıyor olabilir. Sakinlik bazen düşünceden değil, duyulardan gelir.
  question: Hangi koku seni hemen yatıştırıyor?

- id: leylak
  name: leylak
  words: [erguvan, mor salkım]
  weight: 1
  tone: bright
  themes: [longing, beginning]
  essence: kısa baharın hatırası
  tradition: İstanbul'da bahar, erguvanla leylağın açmasından anlaşılır; eskiler seyrine özellikle çıkardı.
  inner: Kısa sürüp uzun hatırlanan bir mevsimi anıyor olabilirsin. O günlerdeki tazelik, senin de bir parçandı.
  question: Hangi baharını hâlâ dün gibi hatırlıyorsun?

- id: yasemin
  name: yasemin
  words: [hanımeli]
  weight: 1
  tone: bright
  themes: [love, secret]
  essence: akşam açılan ince duygu
  tradition: Eski bahçelerde yasemin kapı yanına dikilirdi; şiirde sevgilinin ak teni ve kokusudur.
  inner: Görünmeden kendini belli eden bir duygun olabilir. Bazı şeyler ancak ortalık sakinleşince duyulur.
  question: Sözle değil hâlinle anlattığın ne var?

- id: sumbul
  name: sümbül
  weight: 1
  tone: bright
  themes: [love, beginning]
  essence: baharı duyuran koku
  tradition: Divan şairi sevgilinin kıvrım kıvrım saçını sümbüle benzetir; Nevruz sofrasına da sümbül konur.
  inner: İçinde kat kat açılan bir heves olabilir. Sümbül küçük çiçeklerden oluşur; sevinç de çoğu zaman öyle.
  question: Hangi küçük şeyler bir araya gelince seni mutlu ediyor?

- id: aycicegi
  name: ayçiçeği
  words: [günebakan, ay çiçeği]
  weight: 2
  tone: bright
  themes: [joy, trust]
  essence: yüzünü ışığa dönmek
  tradition: Halk ona günebakan, Trakya'da gündöndü der; sevdiğinden gözünü ayırmayanın çiçeğidir.
  inner: Dikkatini nereye çevirirsen gününün rengi o oluyor. Seni besleyen yöne dönmek istiyor olabilirsin.
  question: Yüzünü bugün neye dönmek istersin?

- id: nilufer
  name: nilüfer
  words: [lotus]
  weight: 2
  tone: bright
  themes: [cleansing, peace]
  essence: bulanık sudan çıkan duruluk
  tradition: Divan şiirinde nilüfer, seccadesini suya sermiş bir dervişe benzetilir.
  inner: Kökün karışık bir yerde olsa da yüzünü temiz tutabilmişsin belki. Yaşadığın zorluk, güzelliğinin toprağı olabilir.
  question: Hangi zor dönemden güzel bir huy edindin?

- id: kardelen
  name: kardelen
  words: [çiğdem]
  weight: 2
  tone: bright
  themes: [beginning, trial]
  essence: soğuğu delen cesaret
  tradition: Anadolu'da çocuklar ilk çiğdemi kapı kapı gezdirip baharı müjdeler; kardelen de direncin adı olmuştur.
  inner: Şartların düzelmesini beklemeden baş veren bir yanın var. Narin olmak, güçlü olmaya engel değil.
  question: Hazır hissetmeden de atabileceğin adım hangisi?

- id: kaktus
  name: kaktüs
  weight: 1
  tone: neutral
  themes: [protection, freedom]
  essence: azla yaşayan, mesafeli dayanıklılık
  tradition: Eski tabirlerde geçmez; Akdeniz köylerinde akrabası frenk inciri, hem çit hem yemiş olsun diye dikilir.
  inner: Kimseden bir şey istememeye alışmış olabilirsin. Az suyla idare etmen, hiç sulanmaman gerektiğini göstermez.
  question: İhtiyacım yok dediğin neye aslında ihtiyacın var?

- id: cinar
  name: çınar
  weight: 2
  tone: bright
  themes: [protection, belonging]
  essence: kuşakları gölgeleyen köklülük
  tradition: Osman Gazi rüyasında göğsünden çıkan ağacın dünyayı gölgelediğini görür; ailenin büyüğüne de koca çınar denir.
  inner: Gölgesinde dinlendiğin birini anıyor ya da başkalarına gölge oluyor olabilirsin. Çınar da suya yakın yerde büyür.
  question: Senin çınarın kim, sen kime gölge oluyorsun?

- id: cam-agaci
  name: çam
  words: [çam ağacı, kozalak, köknar, ladin]
  weight: 1
  tone: bright
  themes: [protection, peace]
  essence: her mevsim süren canlılık
  tradition: "\"Çam sakızı çoban armağanı\" denir; kışın da yeşil kaldığı için çam, sebatın ağacıdır."
  inner: Şartlar değişse de değişmeyen bir yanın var. Gösterişli çiçeklerin olmasa da yanında nefes alınıyor.
  question: Her mevsimde aynı kalan huyun hangisi?

- id: mese
  name: meşe
  words: [meşe ağacı, meşe palamudu]
  weight: 1
  tone: neutral
  themes: [protection, trial]
  essence: yavaş kazanılan sağlamlık
  tradition: Meşenin közü uzun dayanır; Anadolu'da yatır başındaki meşelerden dal bile kesilmez.
  inner: Ağır ağır güçlenen bir yanın olabilir. Çabuk boy atanlarla kıyaslanmak, ona haksızlık olur.
  question: Yıllar sende neyi sağlamlaştırdı?

- id: sogut
  name: söğüt
  words: [salkım söğüt, söğüt ağacı]
  weight: 1
  tone: neutral
  themes: [peace, longing]
  essence: eğilip kırılmayan yumuşaklık
  tradition: Türkülerde söğüt gölgesi dertleşme yeridir; toprağa sokulan dalının bile tuttuğu bilinir.
  inner: Üzüntünün önünde eğilmek seni zayıf yapmaz. Söğüt, suya yakın durduğu için bu kadar esnektir.
  question: Nerede direnmek yerine esneyebilirsin?

- id: selvi
  name: selvi
  words: [servi]
  weight: 1
  tone: neutral
  themes: [faith, longing]
  essence: dimdik ve sessiz vakar
  tradition: Servi şiirde sevgilinin boyu, hattatın gözünde elif harfidir; hep yeşil kaldığından sonsuzluğu anlatır.
  inner: Bir özlemi eğilip bükülmeden taşıyor olabilirsin. Dik duranın da rüzgârda sallanmaya hakkı var.
  question: Güçlü görünürken içinde neyi taşıyorsun?

- id: kavak
  name: kavak
  words: [kavak ağacı]
  weight: 1
  tone: neutral
  themes: [freedom, longing]
  essence: başta esen gençlik yeli
  tradition: Hayalci gence "başında kavak yelleri esiyor" denir; köyde çocuk doğunca kavak dikmek âdetti.
  inner: Aklı havada günlerinin hafifliğini özlemiş olabilirsin. Kök saldıktan sonra da yaprakların hışırdayabilir.
  question: Gençlik hayallerinden hangisi hâlâ içini kıpırdatıyor?

- id: palmiye
  name: palmiye
  weight: 1
  tone: bright
  themes: [peace, freedom]
  essence: uzak ve sıcak bir mola
  tradition: Tabirciler palmiyenin akrabası hurma ağacını, dik duran ve çevresine faydalı insana benzetir.
  inner: Sorumlulukların ulaşamadığı bir yer hayal ediyor olabilirsin. Bu hayal, ne kadar yorulduğunun da ölçüsüdür.
  question: Tatilden beklediğin şeyin birazını bugün nerede bulursun?

- id: fidan
  name: fidan
  words: [fide, filiz]
  weight: 2
  tone: bright
  themes: [beginning, care]
  essence: bakım isteyen genç umut
  tradition: "\"Ağaç yaşken eğilir\" denir; fidan dikmek, gelenekte sevabı kesilmeyen hayırlardandır."
  inner: Yeni tutmaya başlayan bir alışkanlığın ya da bağın olabilir. Şimdilik ondan meyve değil, kök bekle.
  question: Hangi başlangıcın can suyuna ihtiyacı var?

- id: kok
  name: kök
  words: [ağaç kökü]
  weight: 2
  tone: neutral
  themes: [belonging, secret]
  essence: görünmeyen dayanak ve köken
  tradition: Bir yere yerleşene kök saldı denir; tabirlerde ağacın kökü, kişinin soyuna ve inancına yorulur.
  inner: Bugünkü bir tavrının çok eskilere uzandığını seziyor olabilirsin. Nereden geldiğini bilmek, nereye büyüyeceğini kısıtlamaz.
  question: Ailenden aldığın hangi huyu sürdürmek istersin?

- id: ot
  name: ot
  words: [yabani ot, ayrık otu]
  weight: 1
  tone: neutral
  themes: [burden, cleansing]
  essence: kendiliğinden bitip yayılan şeyler
  tradition: İstenmeyen otun, insanın burnunun dibinde bittiği söylenir; Ege'de ise aynı otlar sofranın baş tacıdır.
  inner: Sen seçmeden günlerine yerleşmiş alışkanlıklar olabilir. Hepsi zararlı değil; sökmeden önce tanımak gerekir.
  question: Gününde kendiliğinden yer kaplayan ne var?

- id: cali
  name: çalı
  words: [çalılık]
  weight: 1
  tone: neutral
  themes: [secret, confinement]
  essence: dolaşık küçük engeller
  tradition: Atalar, dalaşmaktansa çalıyı dolaşmayı öğütler; masallarda çalı dibi saklanma yeridir.
  inner: Açık bir engelden çok, eteğine takılan ayrıntılar seni yavaşlatıyor olabilir. Yolu uzatmak bazen daha kısadır.
  question: Hangi tartışmanın çevresinden dolaşmak daha iyi olur?

- id: isirgan
  name: ısırgan
  words: [ısırgan otu]
  weight: 1
  tone: dark
  themes: [conflict, protection]
  essence: yakan ama yarayan gerçek
  tradition: Isırgan eli dalar, yine de Karadeniz'de çorbası yapılır; tutmasını bileni yakmadığı söylenir.
  inner: İlk anda canını yakan bir sözde işine yarayacak bir şey olabilir. Onu soğuduktan sonra ele al.
  question: Hangi eleştiriden yalnızca faydalı kısmı alabilirsin?

- id: feslegen
  name: fesleğen
  weight: 1
  tone: bright
  themes: [love, belonging]
  essence: dokununca yayılan güzellik
  tradition: Pencere önündeki fesleğenin başı okşanıp el koklanır; reyhan, gelenekte cennet kokularından sayılır.
  inner: Küçük bir ilgiyle hemen canlanan bir yanın var. Fesleğen gibi, kokunu vermek için dokunulmayı bekliyor olabilirsin.
  question: Hangi küçük ilgi bütün gününü değiştiriyor?

- id: nane
  name: nane
  words: [kekik, adaçayı, biberiye]
  weight: 1
  tone: bright
  themes: [cleansing, care]
  essence: elin altındaki ferahlık
  tradition: Her evde kurutulmuş bir demet bulunur; üşüyene nane limon kaynatmak, sevginin ev hâlidir.
  inner: Aradığın ferahlık uzakta değil, mutfak rafı kadar yakın olabilir. Bildiğin basit şeyleri küçümseme.
  question: Büyüklerinden öğrendiğin hangi küçük şey seni rahatlatıyor?

- id: ihlamur
  name: ıhlamur
  words: [ıhlamur ağacı]
  weight: 1
  tone: bright
  themes: [care, peace]
  essence: usulca saran şefkat
  tradition: Haziranda toplanan ıhlamur kışa saklanır; kokusu sokağı, demliği bütün evi sarar.
  inner: Öğüt değil, sıcak bir fincan kadar sessiz bir ilgi istiyor olabilirsin. Bunu dile getirmek de mümkün.
  question: Yorulduğunda sana nasıl davranılmasını istersin?

- id: yonca
  name: yonca
  words: [dört yapraklı yonca]
  weight: 1
  tone: bright
  themes: [beginning, search]
  essence: sıradanın içinde aranan talih
  tradition: Dört yapraklı yoncayı bulan uğur sayar, kurutup kitap arasında saklar.
  inner: Nadir olanı ararken önündeki yemyeşil tarlayı kaçırıyor olabilirsin. Üç yapraklı günler de güzeldir.
  question: Hangi konuda kendini zaten şanslı sayıyorsun?

- id: pamuk
  name: pamuk
  weight: 1
  tone: bright
  themes: [care, peace]
  essence: yumuşaklık ve sakınma
  tradition: Üstüne titrenen, pamuklara sarılır; Çukurova'da ise pamuk, alın teriyle toplanan ak altındır.
  inner: Sert geçen günlerin ardından yumuşak davranılmak istiyor olabilirsin. Buna kendi iç sesinden başlayabilirsin.
  question: Kendine bugün hangi sözü daha yumuşak söyleyebilirsin?

- id: saman
  name: saman
  words: [saman balyası]
  weight: 1
  tone: neutral
  themes: [abundance, peace]
  essence: değersiz görünen birikim
  tradition: "\"Sakla samanı, gelir zamanı\" denir; iki gönül bir olunca da samanlık seyran olur."
  inner: Boşa gitti sandığın bir deneyim kenarda sırasını bekliyor olabilir. Her öğrendiğin hemen işe yaramaz.
  question: Eskiden öğrendiğin ne bugün işine yarıyor?

- id: yosun
  name: yosun
  weight: 1
  tone: neutral
  themes: [longing, confinement]
  essence: durgunlukta biriken zaman
  tradition: "\"Yuvarlanan taş yosun tutmaz\" denir; ormanda yolunu arayan da yönü yosundan bulur."
  inner: Uzun süredir aynı yerde duran bir şey hem yumuşamış hem kayganlaşmış olabilir. Alışkanlık da böyledir.
  question: Hangi alışkanlığın huzur, hangisi yalnızca durgunluk?

- id: kamis
  name: kamış
  words: [sazlık]
  weight: 1
  tone: neutral
  themes: [longing, voice]
  essence: koparıldığı yeri özleyen ses
  tradition: Mesnevi, kamışlıktan kesilen neyin ayrılıktan yakınmasıyla açılır; masalda sırrı da kamışlar fısıldar.
  inner: İçinde boşluk gibi duran bir özlem olabilir. Kamış, sesini tam da o boşluktan çıkarır.
  question: Özlemin bir ezgi olsa neyi anlatırdı?

- id: zakkum
  name: zakkum
  weight: 1
  tone: dark
  themes: [trust, threat]
  essence: güzel görünüp acı veren şey
  tradition: Zakkum, gelenekte acılığın adıdır; yol kenarında pembe pembe açsa da çocuklara elletilmez.
  inner: Çekici bulduğun ama sana iyi gelmediğini bildiğin bir şey olabilir. Bazı güzellikler uzaktan sevilir.
  question: Neyi uzaktan sevmek sana daha iyi geliyor?

- id: bitki
  name: bitki
  words: [saksı çiçeği, ev bitkisi, sardunya]
  weight: 1
  tone: bright
  themes: [care, beginning]
  essence: düzenli ilgiyle süren hayat
  tradition: Komşudan alınan dalın daha iyi tuttuğu söylenir; diktiği yeşerene de eli bereketli denir.
  inner: Sesini çıkarmadan ilgi bekleyen bir ihtiyacın olabilir. Bazen su değil, yalnızca yer değişikliği ister.
  question: Serpilmek için daha çok neye ihtiyacın var?

- id: asma
  name: asma
  words: [asma yaprağı]
  weight: 1
  tone: bright
  themes: [abundance, protection]
  essence: dayanak buldukça uzayan bereket
  tradition: Kapı önündeki asma hem gölge hem katıktır; tabirde cömert bir haneye benzetilir.
  inner: Büyümek için bir şeye yaslanmanın ayıp olmadığını hatırlıyor olabilirsin.
  question: Büyürken neye yaslanıyorsun?

- id: manolya
  name: manolya
  words: [ortanca, şakayık, mimoza, kasımpatı, begonya]
  weight: 2
  tone: bright
  themes: [love, peace]
  essence: el değmeden sevilen incelik
  tradition: Şarkıda koklamaya kıyılamayan çiçek manolyadır; bahçe çiçekleri tabirde gönül hoşluğuna yorulur.
  inner: Sert davranılınca çabuk solan, ince bir yanın var.
  question: O ince yanına nasıl davranılsın isterdin?
