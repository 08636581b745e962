- id: yilan
  name: yılan
  words: [engerek, kobra, piton, anakonda, karayılan, boa]
  weight: 3
  tone: dark
  themes: [threat, change]
  essence: sezilen bir tehlike ve kabuk değiştirme
  tradition: Eski tabirlerde yılan gizli düşmana yorulur; Şahmeran masalında ise sırrın ve şifanın bekçisidir.
  inner: Adını koyamadığın bir tedirginliği ya da sana artık dar gelen bir kabuğu anlatıyor olabilir.
  question: Son günlerde içini ürperten ama üstüne gitmediğin ne var?
  scenes:
    - when: [ısırmak, sokmak, ısırılmak, ısırık, zehirlemek]
      reading: Yılanın ısırması, canını yakmış bir sözün hâlâ sızladığını düşündürüyor. Acıyan yeri fark etmek, ona özen göstermenin ilk adımıdır.
      themes: [conflict]
    - when: [öldürmek, ezmek, kesmek, öldürülmek, ölmek]
      reading: Yılanın alt edilmesi, gözünde büyüyen bir korkunun gücünü yitirmesine benziyor. Belki ondan sandığın kadar çekinmiyorsun artık.
      themes: [control]
      tone: neutral
    - when: [kovalamak, peş, takip etmek, saldırmak]
      reading: Üstüne gelen yılan, ertelediğin bir yüzleşmeyi hatırlatıyor olabilir. Korkunun adı konunca boyu da kısalır.
      themes: [pursuit]
    - when: [dolanmak, sarılmak, sarmak, sıkmak]
      reading: Dolanan yılan, yakınlıkla baskının birbirine karıştığı bir bağı andırıyor. Biraz nefes payı istemek hakkın.
      themes: [confinement]

- id: kopek
  name: köpek
  words: [köpecik, kangal, çoban köpeği, kurt köpeği, sokak köpeği, pitbull, tazı, enik]
  weight: 3
  tone: neutral
  themes: [trust, protection]
  essence: sadakat ve sınırları bekleyen içgüdü
  tradition: Tabirciler köpeği kâh hasma kâh sadık dosta yorar; Yedi Uyurlar'ın Kıtmir'i ise vefanın adıdır.
  inner: Köpek, kime güvenip kime mesafe koyduğunla ilgilidir. İçindeki bekçi, dostu yabancıdan çoğu zaman aklından önce ayırır.
  question: Yanında tetikte durman gerekmeyen kim var?
  scenes:
    - when: [ısırmak, ısırılmak, ısırık, dişlemek]
      reading: Köpeğin ısırması, güvendiğin yerden gelen bir kırgınlığı düşündürüyor. İnsanın canı en çok, elini çekinmeden uzattığında yanar.
      themes: [trust, conflict]
      tone: dark
    - when: [kovalamak, saldırmak, peş, havlamak, hırlamak]
      reading: Diş gösteren köpek, üstüne gelen bir öfkeyi ya da baskıyı andırıyor. Sınırını nerede çizmek istediğini düşünebilirsin.
      themes: [pursuit, threat]
      tone: dark
    - when: [yavru, minik, beslemek]
      reading: İlgi bekleyen köpek, emek verdikçe büyüyen bir bağlılığı anlatır. Karşılık hesabı yapmadan sevmek sana iyi geliyor belki.
      themes: [care]
      tone: bright
    - when: [sevmek, okşamak, oynamak, yalamak, sarılmak]
      reading: Köpekle kurulan bu yakınlıkta, olduğun gibi kabul edilmenin rahatlığı var. Gerçek dostlukta kendini anlatmak gerekmez.
      themes: [belonging]
      tone: bright

- id: kedi
  name: kedi
  words: [kedicik, pisi, pisicik, tekir, sarman]
  weight: 3
  tone: neutral
  themes: [freedom, trust]
  essence: başına buyrukluk ve ince sezgi
  tradition: Tabir kitapları kediyi ev halkından birine yorar; halk ona hem nankör der hem kapısına su koyar.
  inner: Kedi sevilmeyi de rahat bırakılmayı da ister. Sen de yakınlıkla kendi alanın arasında bir ayar arıyor olabilirsin.
  question: Bugün yalnızca canın istediği için ne yapardın?
  scenes:
    - when: [tırmalamak, ısırmak, saldırmak, tıslamak, cırmalamak]
      reading: Kedinin tırnak göstermesi, yakın bir ilişkideki küçük ama yakıcı sürtüşmeleri andırıyor. Çizik ufak diye acısını yok sayma.
      themes: [conflict]
      tone: dark
    - when: [yavru, minik, doğurmak, beslemek]
      reading: Bakım isteyen kedi, içindeki narin bir yanı hatırlatıyor. Başkalarına kolayca gösterdiğin şefkatte senin de payın var.
      themes: [care]
      tone: bright
    - when: [siyah, kara, simsiyah]
      reading: Kara kedi dilimizde araya giren soğukluğun adıdır, oysa hayvanın suçu yok. Kötüye yorduğun bir şeye yeniden bakabilirsin.
      themes: [secret, trust]
    - when: [sevmek, okşamak, kucak, mırlamak]
      reading: Kedi ancak güvendiğine sokulur. Zorlamadan, kendiliğinden kurulan bir yakınlığın sıcaklığı var bu rüyada.
      themes: [peace]
      tone: bright

- id: balik
  name: balık
  words: [hamsi, levrek, lüfer, çipura, alabalık, sazan, uskumru, istavrit, somon]
  weight: 3
  tone: bright
  themes: [abundance, secret]
  essence: kısmet ve derinden gelen sezgi
  tradition: Rüyada balık görene hemen "kısmet" denir; tabirlerde taze ve iri balık helal rızıktır.
  inner: Yüzeyin altında kıpırdayan bir isteğe ya da fikre benzer balık. Yakalamak için telaştan çok sessizlik gerekir.
  question: Aklından kayıp giden hangi fikri bir kenara yazmak istersin?
  scenes:
    - when: [ölü, ölmek, çırpınmak, kokmak, çürük]
      reading: Canlılığını yitiren balık, kendi ortamından uzak kalmış bir hevesi düşündürüyor. Sana nefes aldıran yeri özlemiş olabilirsin.
      themes: [loss]
      tone: dark
    - when: [tutmak, yakalamak, avlamak, olta]
      reading: Balık tutmak, beklemeyi bilenin işidir. Uzun süredir peşinde olduğun bir şeyi avucunda hissetmek istiyorsun belki.
    - when: [yemek, pişirmek, kızartmak, ayıklamak]
      reading: Sofraya gelen balık, emeğin tadına varmayı anlatır. Kılçığı var diye güzel bir şeyden vazgeçmek gerekmez.
    - when: [akvaryum, fanus, kavanoz]
      reading: Camın ardındaki balık, güvende ama dar bir yerde tutulan duyguları andırıyor. Onlara biraz daha yer açabilirsin.
      themes: [confinement]
      tone: neutral

- id: kurt
  name: kurt
  words: [bozkurt]
  weight: 3
  tone: dark
  themes: [threat, freedom]
  essence: yabani güç ve sürüye bağlılık
  tradition: Destanlarda bozkurt yol gösterir; tabir kitapları ise kurdu çetin bir hasım olarak okur.
  inner: Kurt, evcilleşmemiş yanını temsil eder. Kendi başına durmakla bir topluluğa ait olmak arasında gidip geliyor olabilirsin.
  question: Uyum sağlamak uğruna hangi yanını susturuyorsun?
  scenes:
    - when: [saldırmak, kovalamak, ısırmak, parçalamak]
      reading: Saldıran kurt, kendini savunmasız hissettiğin sert bir ortamı çağrıştırıyor. Her şeye tek başına göğüs germen şart değil.
      themes: [pursuit]
    - when: [ulumak, uluma]
      reading: Kurt, sürüsüne yerini bildirmek için ulur. Senin de seni anlayanlara sesini duyurma ihtiyacın var belki.
      themes: [voice]
      tone: neutral
    - when: [beyaz, boz, sevmek, okşamak, evcil]
      reading: Bu kurt, masallardaki kılavuzları andırıyor. Ürkütücü sandığın bir gücün aslında senden yana olduğunu düşün.
      themes: [protection]
      tone: bright

- id: deve
  name: deve
  words: [hecin]
  weight: 2
  tone: neutral
  themes: [burden, journey]
  essence: sabır ve uzun yola dayanma
  tradition: Deve tabirlerde uzun yola ve tahammüle yorulur; Yörük göçünde evin bütün yükü onun sırtındadır.
  inner: Azla yetinip çok taşıyan yanını gösteriyor deve. Dayanıklı olman, hiç susamadığın anlamına gelmez.
  question: Ne zamandır mola vermeden yürüyorsun?
  scenes:
    - when: [binmek, binili, sürmek]
      reading: Deve sırtında yol ağır ama emin alınır. Sana uyan hız, çevrendekilerin telaşından daha yavaş olabilir.
      themes: [journey]
    - when: [kovalamak, saldırmak, ısırmak, tükürmek]
      reading: Öfkeli deve, dilimizdeki deve kinini akla getiriyor. Uzun süre saklanmış bir kırgınlık artık ağır geliyordur belki.
      themes: [conflict]
      tone: dark
    - when: [yük, yüklü, çökmek, taşımak]
      reading: Deve bile yükünü indirmek için diz çöker. Taşıdıklarını bir süre yere bırakmak pes etmek sayılmaz.

- id: kaplumbaga
  name: kaplumbağa
  words: [tosbağa, kaplumbaga, caretta]
  weight: 2
  tone: bright
  themes: [peace, protection]
  essence: kendi hızında, güvenle ilerleme
  tradition: Tabirciler kaplumbağayı bilgili, dünyadan elini çekmiş birine benzetir; halk arasında uzun ömrün simgesidir.
  inner: Evini sırtında taşıyan bu yolcu kimseyle yarışmaz. Yavaş gittiğin yerde de yol aldığını hatırlatıyor sana.
  question: Kimseye yetişmen gerekmese hangi işi ağırdan alırdın?
  scenes:
    - when: [ters, devrilmek, sırtüstü]
      reading: Ters dönen kaplumbağaya küçük bir dokunuş yeter. Zorlandığın konuda ufak bir yardım istemeyi deneyebilirsin.
      themes: [confinement]
      tone: dark
    - when: [kabuk, saklanmak, çekilmek]
      reading: Kabuğuna çekilmek bazen en akıllıca dinlenmedir. Dışarı ne zaman çıkmak istediğini en iyi sen bilirsin.
      themes: [protection]
    - when: [yüzmek, deniz, su]
      reading: Karada ağır giden kaplumbağa suda süzülür. Belki eksik olan yeteneğin değil, sana uygun ortamdır.
      themes: [freedom]

- id: karinca
  name: karınca
  weight: 2
  tone: neutral
  themes: [abundance, burden]
  essence: küçük emeklerle biriken bereket
  tradition: Karınca görülen yere bereket yakıştırılır; esnafın dükkânına karınca duası asması da bundandır.
  inner: Tek tek bakınca önemsiz görünen işlerin toplamıdır karınca. Kimsenin fark etmediği günlük emeğin, koca bir düzeni ayakta tutuyor belki.
  question: Karınca kararınca yaptığın hangi iş takdiri hak ediyor?
  scenes:
    - when: [ısırmak, vücut, kol, bacak, sarmak]
      reading: Tene değen karıncalar, ufak ufak biriken huzursuzlukları andırıyor. Hepsini birden değil, birini çözmek bile ferahlatır.
      themes: [burden]
      tone: dark
    - when: [ev, mutfak, yuva]
      reading: Yuvanın çevresindeki karınca telaşı, bir evi döndüren görünmez işleri hatırlatıyor. Bu emek paylaşıldıkça hafifler.
      themes: [belonging, abundance]
    - when: [öldürmek, ezmek, süpürmek, ilaçlamak]
      reading: Karıncalardan kurtulma çabası, bitmeyen ayrıntılardan bunaldığını düşündürüyor. Her küçük iş bugün bitmek zorunda değil.
      themes: [control]

- id: kelebek
  name: kelebek
  weight: 2
  tone: bright
  themes: [change, freedom]
  essence: dönüşüm ve narin bir sevinç
  tradition: Divan şiirinde kelebeğin gececi kardeşi pervane, ışığın çevresinde dönen âşığın ta kendisidir.
  inner: Kelebek, sessiz geçen bir dönemin ardından açılan kanatları anlatır. Sende değişeni belki en son sen fark ediyorsun.
  question: Geçen yılki hâline göre nerede hafifledin?
  scenes:
    - when: [ölü, ölmek, ezilmek, kırık]
      reading: İncinen kelebek, kısa sürmüş bir güzelliğin hüznünü taşıyor. Az sürmesi, onu daha az gerçek yapmaz.
      themes: [loss]
      tone: dark
    - when: [konmak, omuz, avuç]
      reading: Kelebek, kıpırdamadan durana konar. Çabalamayı bıraktığın anlarda gelen küçük sevinçleri hatırlatıyor bu sahne.
      themes: [joy]
    - when: [yakalamak, kovalamak, tutmak]
      reading: Kelebeği tutmak istemek, güzel bir anı kaçırma kaygısına benziyor. Bazı şeyler avuç açıkken daha uzun kalır.
      themes: [control]
      tone: neutral

- id: kurbaga
  name: kurbağa
  words: [kurbaga, iribaş, kara kurbağası]
  weight: 2
  tone: neutral
  themes: [change, secret]
  essence: iki dünya arasında değişip olgunlaşma
  tradition: Eski tabirciler kurbağayı ibadetine düşkün birine yorar; masallarda ise derisinin altında bir güzel saklıdır.
  inner: Suda başlayıp karada süren bir ömrü var kurbağanın. Sen de eski hâlinle yenisi arasında bir yerde olabilirsin.
  question: İlk bakışta burun kıvırdığın neye bir şans daha verirdin?
  scenes:
    - when: [zıplamak, sıçramak, atlamak]
      reading: Sıçrayan kurbağa, adım adım değil bir hamlede aşılan eşikleri hatırlatıyor. İçinde böyle bir cesaret toplanıyor belki.
    - when: [vıraklamak, ötmek, ses, bağırmak]
      reading: Kurbağa sesi, her kafadan bir sesin çıktığı günleri andırıyor. Gürültünün içinden kendi fikrini seçmeye çalış.
      themes: [voice]
    - when: [öpmek, dönüşmek, prens]
      reading: Masaldaki gibi, bir şeyin sevgiyle değişmesini umuyor olabilirsin. Onu bugünkü hâliyle de görmeye çalış.
      themes: [love, change]

- id: tilki
  name: tilki
  weight: 2
  tone: neutral
  themes: [trust, secret]
  essence: kurnazlık ve kıvrak zekâ
  tradition: Masalların kurnazı tilki, tabirlerde de tatlı diliyle işini yürüten hilekâr kişiye yorulur.
  inner: Bir işte sözle niyetin birbirini tutmadığını seziyor olabilirsin. Tilki, senin de dolambaçlı yolları görebilen bir aklın olduğunu hatırlatır.
  question: Kafanda dolaşan tilkilerden hangisi haklı?
  scenes:
    - when: [çalmak, kapmak, kümes, saldırmak, ısırmak]
      reading: Fırsat kollayan tilki, iyi niyetinin kullanılmasından çekindiğini düşündürüyor. Kapını ne kadar aralayacağına sen karar verirsin.
      themes: [threat]
      tone: dark
    - when: [kaçmak, saklanmak, kaybolmak]
      reading: Gözden kaçan tilki, tam kavrayacakken elinden kayan bir gerçeğe benziyor. İlk sezgini bir yere not et.
      themes: [search]
    - when: [sevmek, beslemek, okşamak, yavru]
      reading: Tilkiyle dost olmak, kendi açıkgöz yanınla barışmaya benzer. Hakkını gözetmek seni kötü biri yapmaz.
      themes: [worth]
      tone: bright

- id: akrep
  name: akrep
  weight: 3
  tone: dark
  themes: [threat, conflict]
  essence: iğneli söz ve saklı öfke
  tradition: Tabirlerde akrep, diliyle inciten kişidir; "akrabanın akrabaya akrep etmez ettiğini" sözü de meşhurdur.
  inner: Akrep, köşeye sıkışınca iğnesini kaldırır. Seni savunmaya geçiren bir sözü ya da içinde tuttuğun sivri bir cevabı gösteriyor olabilir.
  question: Hangi laf aklına geldikçe hâlâ batıyor?
  scenes:
    - when: [sokmak, ısırmak, sokulmak, zehirlemek]
      reading: Akrebin sokması, küçük görünüp derine işleyen bir sözü andırıyor. O sözü kendi gerçeğin saymak zorunda değilsin.
    - when: [öldürmek, ezmek, yakmak, ölü]
      reading: Akrebin etkisiz kalması, seni inciten bir şeye dur deme gücünü anlatıyor. Sınır koymak da kendine şefkattir.
      themes: [control]
      tone: neutral
    - when: [yatak, ev, yastık, ayakkabı]
      reading: Bu kadar yakına sokulan akrep, en rahat olman gereken yerde bile tetikte durduğunu düşündürüyor.
      themes: [trust]

- id: ari
  name: arı
  words: [bal arısı, eşek arısı, yaban arısı, arı kovanı]
  weight: 2
  tone: neutral
  themes: [abundance, belonging]
  essence: çalışkanlık ve birlikte üretme
  tradition: Arı, Kur'an'da bir sureye adını vermiştir; tabirlerde çalışkan, çevresine faydalı insana yorulur.
  inner: Balı da iğnesi de aynı gövdede taşır arı. Çok veren yanınla kendini koruyan yanın birbirine düşman değil.
  question: Bunca koşturmanın balından sen ne kadar tadıyorsun?
  scenes:
    - when: [sokmak, ısırmak, iğne]
      reading: Arının sokması, dalgınlıktan uyandıran ani bir sızı gibidir. Seni kızdıran küçük bir olay, neyi önemsediğini gösteriyor belki.
      themes: [conflict]
      tone: dark
    - when: [kovalamak, saldırmak, sürü, vızıldamak]
      reading: Uğuldayan arılar, aynı anda ilgi isteyen işleri andırıyor. Zihnin biraz sessizlik istiyor olabilir.
      themes: [burden]
      tone: dark
    - when: [bal, petek, kovan, çiçek]
      reading: İşinin başındaki arı, damla damla biriken emeği anlatır. Yaptığın şeyin bir işe yaradığını bilmek seni besliyor.
      themes: [abundance]
      tone: bright

- id: aslan
  name: aslan
  words: [arslan]
  weight: 3
  tone: neutral
  themes: [worth, protection]
  essence: cesaret ve sözünü geçirme gücü
  tradition: Tabir kitaplarında aslan hükümdardır; Hacı Bektaş tasvirlerinde ise ceylanla aynı kucakta durur.
  inner: Aslan, güçle arandaki ilişkiyi gösterir. Çekindiğin bir otorite de olabilir bu, henüz sahiplenmediğin kendi heybetin de.
  question: Senin gönlünde yatan aslan ne?
  scenes:
    - when: [saldırmak, kovalamak, ısırmak, kükremek]
      reading: Öfkeli aslan, karşısında küçüldüğünü hissettiğin bir gücü andırıyor. Birinin sesinin gür çıkması onu haklı yapmaz.
      themes: [threat]
      tone: dark
    - when: [kafes, zincir, bağlı]
      reading: Tutsak aslan, yer bulamamış bir gücü düşündürüyor. Yapabileceklerinin ne kadarını saklı tuttuğuna bir bak.
      themes: [confinement]
    - when: [sevmek, okşamak, uysal, yavru, beslemek]
      reading: Aslanın yumuşak yüzü, gücün sertlik gerektirmediğini anlatıyor. Hem nazik hem kararlı olabilirsin.
      themes: [protection]
      tone: bright

- id: at
  name: at
  words: [kısrak, aygır, beygir, kırat, küheylan, midilli]
  weight: 3
  tone: bright
  themes: [freedom, journey]
  essence: murat ve dizginlenen yaşam gücü
  tradition: "\"At murattır\" denir; Köroğlu'nun Kırat'ı gibi, yiğidin yoldaşı ve itibarı sayılır."
  inner: İçinde yol almak isteyen bir güç var. At, o isteğe ne kadar alan tanıdığını, ne kadar dizgin vurduğunu sorar.
  question: Gönlündeki murat bugünlerde hangisi?
  scenes:
    - when: [düşmek, şahlanmak, huysuz, tepmek, saldırmak]
      reading: Söz dinlemeyen at, hızına yetişemediğin bir gidişatı andırıyor. Dizgini toplamak için önce yavaşlamak gerekir.
      themes: [control]
      tone: dark
    - when: [binmek, sürmek, dörtnala]
      reading: At sırtında olmak, isteğinle iradenin aynı yöne bakmasıdır. Kendi yolunu seçmenin tadı var bu rüyada.
      themes: [control, journey]
    - when: [beyaz, bembeyaz, ak]
      reading: Ak at, masallarda darda kalana yetişir. İçinde temiz tuttuğun, vazgeçmediğin bir dileği taşıyor olabilir.
      themes: [beginning]
    - when: [siyah, yağız, kara, simsiyah]
      reading: Yağız at, henüz tam tanımadığın güçlü bir tutkuyu çağrıştırıyor. Ona ürkmeden, yavaşça yaklaşabilirsin.
      themes: [secret]

- id: ayi
  name: ayı
  words: [boz ayı, kutup ayısı]
  weight: 2
  tone: neutral
  themes: [protection, threat]
  essence: ham güç ve inine çekilme ihtiyacı
  tradition: Tabirlerde ayı kaba kuvvete yorulur; Anadolu'da ona yarı şaka, yarı saygıyla kocaoğlan denir.
  inner: Ayı hem yavrusunu canla başla korur hem aylarca dinlenir. Sende de sahiplenen, yorulunca kapanmak isteyen bir yan olabilir.
  question: Kendi inine çekilsen dışarıda neyi bırakırdın?
  scenes:
    - when: [saldırmak, kovalamak, peş, parçalamak]
      reading: Üstüne gelen ayı, lafla çözülmeyen iri bir meseleyi andırıyor. Bazen en doğrusu araya mesafe koymaktır.
      themes: [pursuit]
      tone: dark
    - when: [yavru, sarılmak, sevmek]
      reading: Ayının sokulgan hâli, kocaman bir kucağa duyulan özlemi taşıyor. Koruyan kadar korunan olmak da istersin belki.
      themes: [care]
      tone: bright
    - when: [uyumak, mağara, uyku]
      reading: Dinlenen ayı, gücün durarak da toplandığını hatırlatır. Verimsiz sandığın günler boşa geçmiyor olabilir.
      themes: [peace]

- id: bocek
  name: böcek
  words: [haşere, haşarat, böcü]
  weight: 2
  tone: dark
  themes: [burden, threat]
  essence: içi kemiren küçük huzursuzluklar
  tradition: Tabirciler haşeratı, gücü az ama rahatsızlığı çok olan kimselere ve ufak dertlere yorar.
  inner: Söylemeye değmez diye geçiştirdiğin şeyler geceleri böcek kılığına girebilir. Küçük olmaları, seni yormadıkları anlamına gelmez.
  question: Önemsiz deyip geçtiğin hâlde aklını kurcalayan ne?
  scenes:
    - when: [vücut, saç, ağız, kulak, ısırmak]
      reading: Bedene ulaşan böcek, özel alanına fazla girildiği hissini anlatıyor. Rahatsız olduğunu söylemek için büyük bir sebep gerekmez.
      themes: [exposure]
    - when: [öldürmek, ezmek, ilaçlamak, temizlemek]
      reading: Böceklerle uğraşmak, biriken pürüzleri ayıklama isteğini gösteriyor. En çok gözüne batandan başlayabilirsin.
      themes: [cleansing]
      tone: neutral
    - when: [ev, yatak, oda, mutfak, duvar]
      reading: Yaşadığın yere sızan böcekler, dinlenme saatlerine karışan kaygıları andırıyor. Kendine tasasız bir köşe ayır.

- id: ceylan
  name: ceylan
  words: [ahu, maral, antilop]
  weight: 2
  tone: bright
  themes: [love, freedom]
  essence: zarafet ve ürkek bir sevgi
  tradition: Türkülerde sevgili ceylan gözlüdür; tabirlerde de ceylan güzelliğe ve gönül işlerine yorulur.
  inner: Ceylan, ancak güvende hissedince ortaya çıkan ince yanındır. Çabuk ürkmen, çevreni çok iyi duymandan geliyor belki.
  question: Hassas yanını kimin yanında saklamıyorsun?
  scenes:
    - when: [yaralı, vurmak, avlamak, vurulmak, avcı]
      reading: Tehlikedeki ceylan, hoyratlıktan incinen yanını düşündürüyor. Ona sertleşmesini söylemek yerine kol kanat gerebilirsin.
      themes: [care]
      tone: dark
    - when: [kaçmak, koşmak, ürkmek]
      reading: Uzaklaşan ceylan, üstüne gidildikçe geri çekilen bir duyguya benziyor. Yakınlık bazen durup beklemekle kurulur.
      themes: [longing]
      tone: neutral
    - when: [sevmek, okşamak, beslemek, yavru]
      reading: Ceylana yaklaşabilmek sabır ister. Yavaş yavaş kazanılan bir güvenin kıymetini biliyor gibisin.
      themes: [trust]

- id: domuz
  name: domuz
  words: [yaban domuzu]
  weight: 2
  tone: dark
  themes: [conflict, faith]
  essence: içe sinmeyen şey ve kör inat
  tradition: Tabir geleneği domuzu haram sayılana yorar; köylü içinse bir gecede tarlayı bozan davetsiz misafirdir.
  inner: Değerlerinle bağdaşmayan bir durum aklını meşgul ediyor olabilir. Domuz, neye razı olmadığını açıkça görmeni sağlar.
  question: İçine sinmediği hâlde ses çıkarmadığın ne var?
  scenes:
    - when: [saldırmak, kovalamak, ısırmak]
      reading: Dümdüz üstüne gelen domuz, laf anlamayan bir inadı andırıyor. Kenara çekilmek yenilmek değildir.
      themes: [pursuit]
    - when: [yemek, et]
      reading: Domuzun sofraya gelmesi, sana uymayan bir şeyi kabullenme kaygısını düşündürüyor. Rüyada olan, niyetinin ölçüsü değildir.
      themes: [faith]
    - when: [vurmak, öldürmek, avlamak, kovmak]
      reading: Domuzu uzaklaştırmak, emeğini hoyratlıktan koruma kararlılığına benziyor. Neyin dokunulmaz olduğunu biliyorsun.
      themes: [protection]
      tone: neutral

- id: esek
  name: eşek
  words: [merkep, sıpa, katır]
  weight: 2
  tone: neutral
  themes: [burden, worth]
  essence: kıymeti bilinmeyen emek
  tradition: Nasreddin Hoca'nın yoldaşı eşek, tabirlerde kişinin gayreti ve geçimi olarak hayra yorulur.
  inner: Herkesin işine koşup pek az teşekkür duyan yanın konuşuyor olabilir. Ara sıra ayak diremen de boşuna değildir.
  question: Hangi yük, sırf itiraz etmediğin için sende kaldı?
  scenes:
    - when: [binmek, sürmek]
      reading: Eşekle gidilen yol gösterişsizdir ama yere sağlam basar. Elindeki mütevazı imkân, işini görmeye yetiyor belki.
      themes: [journey]
    - when: [anırmak, tepmek, ısırmak, inat]
      reading: Huysuzlanan eşek, sabrın da bir sonu olduğunu söylüyor. İtirazını taşmadan önce dile getirebilirsin.
      themes: [voice, conflict]
    - when: [kaybolmak, kaybetmek, aramak]
      reading: Eşeğini yitirip bulan adamın sevinci meşhurdur. Alıştığın için görmez olduğun bir desteğin kıymetini düşün.
      themes: [search]

- id: fare
  name: fare
  words: [sıçan, fındık faresi, lağım faresi]
  weight: 2
  tone: dark
  themes: [threat, secret]
  essence: gizliden gizliye kemiren kaygı
  tradition: Tabirlerde fare, evin azığını sezdirmeden eksilten şeye yorulur; bazı tabirciler onu dolu kilerin işareti sayar.
  inner: Vaktini ya da neşeni azar azar tüketen bir şey olabilir. Fare küçüktür; tıkırtısı sessizlikte büyük gelir.
  question: Gücün en çok hangi küçük delikten sızıyor?
  scenes:
    - when: [yakalamak, öldürmek, kapan, ölü, kovmak]
      reading: Farenin hakkından gelmek, huzursuzluğun kaynağını bulmaya benzer. Yeri belli olan dert, gözde o kadar büyümez.
      themes: [control]
      tone: neutral
    - when: [ısırmak, kemirmek, saldırmak]
      reading: Farenin dişleri, ertelendikçe içini oyan bir düşünceyi andırıyor. Onu birine anlatmak yükünü azaltabilir.
    - when: [ev, mutfak, yatak, dolap, oda]
      reading: İçeride dolaşan fare, yakın çevrende konuşulmadan kalan küçük bir meseleyi düşündürüyor. Işığı yakıp bakmak iyi gelebilir.
      themes: [secret]

- id: fil
  name: fil
  words: [mamut]
  weight: 2
  tone: neutral
  themes: [protection, longing]
  essence: ağırbaşlı güç ve uzun hafıza
  tradition: Eski tabirlerde fil, uzak diyarların hükümdarıdır; bugün pek çok evde biblosu uğur niyetine durur.
  inner: Görmezden gelinemeyecek kadar büyük bir konu ya da hiç silinmeyen bir anı, rüyada fil kadar yer kaplayabilir.
  question: Herkesin bildiği ama kimsenin açmadığı konu ne?
  scenes:
    - when: [kovalamak, saldırmak, ezmek]
      reading: Üstüne yürüyen fil, boyunu aşan bir sorumluluğu andırıyor. Onu parçalara ayırınca nereden tutacağın belli olur.
      themes: [burden]
      tone: dark
    - when: [binmek, sırt]
      reading: Filin sırtından bakınca engeller küçülür. Arkanda sağlam bir destek hissetmenin rahatlığı var bu rüyada.
      themes: [protection]
      tone: bright
    - when: [yavru, sürü, aile]
      reading: Filler yavruyu hep birlikte büyütür. Sen de yükün paylaşıldığı, kimsenin geride bırakılmadığı bir çevre istiyor olabilirsin.
      themes: [belonging]
      tone: bright

- id: inek
  name: inek
  words: [sığır, düve]
  weight: 2
  tone: bright
  themes: [abundance, care]
  essence: besleyen, sabırlı bolluk
  tradition: Yusuf kıssasında semiz inekler bolluk, cılız inekler darlık yıllarıdır; tabirciler ineği bu yüzden seneye yorar.
  inner: İnek, her gün yeniden veren sakin bir cömertliği anlatır. Verebilmek için senin de otlayıp dinlenmen gerekir.
  question: Sen herkesi beslerken seni ne besliyor?
  scenes:
    - when: [zayıf, cılız, hasta, ölmek, ölü]
      reading: Güçten düşen inek, hep verip hiç dolmayan bir kaynağı andırıyor. Kendine ayırdığın payı gözden geçirebilirsin.
      themes: [burden]
      tone: dark
    - when: [sağmak, süt]
      reading: İnek sağmak, düzenli ilginin karşılığını almaktır. Her gün aksatmadan yaptığın şeyler seni ayakta tutuyor.
    - when: [kovalamak, saldırmak, tepmek, boynuzlamak]
      reading: Uysal bildiğin hayvanın öfkesi, fazla zorlanmış bir sabrı düşündürüyor. Bu sabır seninki de olabilir.
      themes: [conflict]
      tone: dark

- id: kaplan
  name: kaplan
  weight: 2
  tone: dark
  themes: [threat, control]
  essence: pusuda bekleyen tutku ve öfke
  tradition: Tabir kitaplarında kaplan, gücünü saklamayan, ne zaman atılacağı kestirilemeyen bir hasımdır.
  inner: Hem hayran bırakan hem ürküten bir duyguyla karşı karşıya olabilirsin. Kaplan, bastırılan isteğin ne kadar canlı kaldığını gösterir.
  question: Şiddetinden çekindiğin hangi duygu sana bir şey anlatıyor?
  scenes:
    - when: [saldırmak, kovalamak, ısırmak, atılmak]
      reading: Atılan kaplan, ne zaman patlayacağı belirsiz bir gerginliği andırıyor. Sürekli tetikte durmak insanı yorar.
      themes: [pursuit]
    - when: [kafes, zincir, bağlı]
      reading: Kapatılmış kaplan, içeride volta atan bir enerjiyi düşündürüyor. Ona zararsız bir çıkış yolu bulabilirsin.
      themes: [confinement]
    - when: [sevmek, okşamak, yavru, evcil]
      reading: Kaplana yakın durabilmek, kendi yırtıcı gücünden korkmamaktır. Öfken de yerinde kullanılınca seni korur.
      themes: [protection]
      tone: bright

- id: keci
  name: keçi
  words: [oğlak, teke, dağ keçisi]
  weight: 2
  tone: neutral
  themes: [conflict, freedom]
  essence: inat ve sarp yerde yol bulma
  tradition: Köprüde karşılaşan iki keçi inadın meselidir; Yörük içinse keçi sütüyle, çadırıyla geçimin kendisidir.
  inner: Başkasının yol görmediği yerde patika bulan bir yanın var. Aynı yan, geri adım atmayı da pek sevmez.
  question: İnadın bugünlerde seni koruyor mu, yoruyor mu?
  scenes:
    - when: [tos, toslamak, saldırmak, kovalamak, boynuz]
      reading: Boynuz gösteren keçi, iki tarafın da yol vermediği bir çekişmeyi andırıyor. Haklı çıkmakla rahatlamak her zaman aynı şey değil.
      themes: [conflict]
      tone: dark
    - when: [tırmanmak, kaya, dağ, zıplamak]
      reading: Sarp yerdeki keçiye tırnağı kadar bir çıkıntı yeter. Sen de küçük dayanaklarla epey yol alabilirsin.
      themes: [journey]
      tone: bright
    - when: [kaçmak, kaçırmak, kaybolmak]
      reading: Keçileri kaçırmak deyimi boşuna değil; aynı anda çok şeyi zapt etmeye çalışıyor olabilirsin.
      themes: [control]

- id: koyun
  name: koyun
  words: [davar, koyun sürüsü]
  weight: 2
  tone: bright
  themes: [belonging, peace]
  essence: uysallık ve sürünün güveni
  tradition: Koyun tabirlerde berekettir; halk da sürüden ayrılanı kurdun kaptığını söyleyip birliği öğütler.
  inner: Uyum göstermenin huzuruyla kendi yolunu seçme isteği arasında olabilirsin. Yumuşak başlı olmak, fikirsiz olmak demek değildir.
  question: En son ne zaman herkes evet derken hayır demek istedin?
  scenes:
    - when: [kesmek, kesilmek, kurban]
      reading: Kesilen koyun, başkalarının iyiliği için vazgeçilenleri hatırlatıyor. Fedakârlık, gönülden geldiği sürece hafiftir.
      themes: [faith, loss]
      tone: neutral
    - when: [kaybolmak, kaçmak, ayrılmak, aramak]
      reading: Sürüden ayrı düşen koyun, ait olduğun yeri sorguladığını düşündürüyor. Biraz uzaklaşmak, bağını koparmak değildir.
      themes: [search]
      tone: neutral
    - when: [otlamak, otlatmak, gütmek, sürü]
      reading: Yayılan sürüde her şeyin yerli yerinde olduğu bir dinginlik var. Sevdiklerini bir arada bilmek seni rahatlatıyor.
      themes: [care]

- id: maymun
  name: maymun
  words: [şempanze, goril, orangutan]
  weight: 2
  tone: neutral
  themes: [joy, trust]
  essence: muziplik ve daldan dala atlayan zihin
  tradition: Tabirciler maymunu hilesi bol kişiye yorar; hevesi çabuk geçene de maymun iştahlı denir.
  inner: Aklın bir konudan ötekine sıçrıyor olabilir. Maymun bazen dağınıklığı, bazen de fazla ciddiyetten sıkılan yanını gösterir.
  question: Hangi hevesin gerçekten senin, hangisi başkasından bulaştı?
  scenes:
    - when: [çalmak, kapmak, saldırmak, ısırmak]
      reading: Arsızlaşan maymun, şaka kılığında aşılan sınırları andırıyor. Sana komik gelmeyen şeye gülmek zorunda değilsin.
      themes: [conflict]
      tone: dark
    - when: [oynamak, gülmek, zıplamak, sevmek]
      reading: Oyuncu maymun, saçmalamaya duyduğun ihtiyacı hatırlatıyor. Hiçbir işe yaramayan bir neşe de gereklidir.
      themes: [joy]
      tone: bright
    - when: [kafes, sirk, zincir]
      reading: Seyirlik edilen maymun, hep başkalarını hoş tutmanın yorgunluğunu düşündürüyor. Keyifsiz hâlinle de sevilmeye değersin.
      themes: [exposure]

- id: orumcek
  name: örümcek
  words: [tarantula, örümcek ağı]
  weight: 2
  tone: dark
  themes: [confinement, protection]
  essence: sabırla örülen bağlar ve tuzaklar
  tradition: Hicrette mağaranın ağzını ağıyla örttüğü anlatıldığından, Anadolu'da örümceği öldürmek hoş görülmez.
  inner: İnce ince örülmüş bir ilişkiler ağının içinde olabilirsin. Aynı iplik kimi zaman yuva olur, kimi zaman ayak bağı.
  question: Hangi bağ seni taşıyor, hangisi kıpırdatmıyor?
  scenes:
    - when: [ısırmak, sokmak, saldırmak, zehirli]
      reading: Örümceğin saldırısı, sessizce yaklaşan bir baskıdan çekindiğini düşündürüyor. Huzursuzluğunu kanıt beklemeden de ciddiye alabilirsin.
      themes: [threat]
    - when: [öldürmek, ezmek, temizlemek, süpürmek]
      reading: Örümcekten kurtulmak, uzun süredir el değmemiş bir köşeyi havalandırmaya benziyor. Eski bir kuruntuyu bırakmaya hazırsın belki.
      themes: [cleansing]
      tone: neutral
    - when: [örmek, ağ, dokumak]
      reading: Örümcek ağını kendi içinden çıkan iple kurar. Sen de sabırla, kimseye göstermeden bir düzen örüyor olabilirsin.
      themes: [protection]
      tone: neutral

- id: sinek
  name: sinek
  words: [karasinek, kara sinek]
  weight: 1
  tone: dark
  themes: [burden]
  essence: kovdukça geri gelen düşünce
  tradition: "\"Sinek küçüktür ama mide bulandırır\" denir; tabirlerde de ufak fakat usandırıcı kimselere yorulur."
  inner: Dikkatini bölen, bir türlü susmayan küçük bir mesele var gibi. Kovalamak yerine nereden girdiğine bakmak işe yarayabilir.
  question: Bugün hangi vızıltıyı sessize alabilirsin?

- id: tavsan
  name: tavşan
  weight: 2
  tone: neutral
  themes: [threat, joy]
  essence: ürkeklik ve çevik bir canlılık
  tradition: Anadolu'nun kimi yerinde yola çıkan tavşan hoş karşılanmaz; tabirlerde çekingen kişiye yorulur.
  inner: Kulağı hep kirişte olan yanını anlatıyor tavşan. Güvende olduğunu anlayınca oynamaya başlayan da yine odur.
  question: Küstüğün ama bundan haberi olmayan bir dağ var mı?
  scenes:
    - when: [kaçmak, kovalamak, yakalamak, koşmak]
      reading: Ele avuca gelmeyen tavşan, kaçırmaktan korktuğun bir fırsatı andırıyor. Her kıpırtının ardından koşman gerekmez.
      themes: [search]
    - when: [sevmek, okşamak, kucak, beslemek, yavru]
      reading: Tavşanın yumuşaklığı, özenle tutulması gereken bir duyguyu hatırlatıyor. Kendine de böyle hafif bir elle davran.
      themes: [care]
      tone: bright
    - when: [beyaz, bembeyaz]
      reading: Beyaz tavşan, masaldaki gibi merakı dürter. Peşinden gitmek istediğin küçük, tuhaf bir fikir olabilir.
      themes: [secret]
      tone: bright

- id: timsah
  name: timsah
  weight: 2
  tone: dark
  themes: [trust, threat]
  essence: sakin yüzeyin altındaki tehlike
  tradition: Tabirlerde timsah ne dosta ne düşmana güven veren kişidir; sahte üzüntüye de timsah gözyaşı denir.
  inner: Dışarıdan durgun görünen bir durum sana pek tekin gelmiyor olabilir. Temkinli davranmak için kimseden izin alman gerekmez.
  question: Nerede söylenenle hissettiğin birbirini tutmuyor?
  scenes:
    - when: [saldırmak, ısırmak, kovalamak, yutmak]
      reading: Timsahın hamlesi, hazırlıksız yakalanma korkusunu anlatıyor. Ayağını sağlam bastığın yerleri hatırlamak iyi gelebilir.
      themes: [pursuit]
    - when: [kurtulmak, öldürmek, yakalamak]
      reading: Timsahla baş etmek, seni dibe çeken bir şeye direnebildiğini gösteriyor. Bu gücü gündüz de yanında taşı.
      themes: [control]
      tone: neutral
    - when: [su, göl, nehir, havuz, yüzmek]
      reading: Sudaki timsah, girmeye çekindiğin bir duyguyu andırıyor. Hazır olana kadar kıyıdan bakmak da bir yoldur.
      themes: [secret]

- id: yarasa
  name: yarasa
  weight: 2
  tone: dark
  themes: [secret, search]
  essence: karanlıkta sezgiyle yön bulma
  tradition: Tabirciler yarasayı hem inzivaya çekilmiş kişiye hem yolunu şaşırmış olana yorar.
  inner: Önünü göremediğin bir konuda kulağına ve sezgine yaslanıyor olabilirsin. Yarasa, yolunu kendi sesinin yankısından bulur.
  question: Geceleri aklına üşüşen düşünce gündüz nasıl görünüyor?
