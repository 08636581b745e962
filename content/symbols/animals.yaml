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
    - when: [deri değiştirmek, deri bırakmak, gömlek değiştirmek]
      reading: Derisini bırakan yılan, sana dar gelmiş bir dönemden sıyrıldığını düşündürüyor. Geride kalan kabuk da bir zamanlar seni korumuştu.
      themes: [change]
      tone: neutral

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
    - when: [kaybolmak, köpeğim kaçmak, köpeğimi aramak, köpeğimi kaybetmek]
      reading: Gözden yiten köpek, sana karşılıksız bağlı olan birini ya da bir şeyi yeterince kollayamama kaygısını anlatır.
      themes: [care, loss]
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
  words: [kedicik, pisi, pisicik, tekir]
  weight: 3
  tone: neutral
  themes: [freedom, trust]
  essence: başına buyrukluk ve ince sezgi
  tradition: Tabir kitapları kediyi ev halkından birine yorar; halk ona hem nankör der hem kapısına su koyar.
  inner: Kedi sevilmeyi de rahat bırakılmayı da ister. Sen de yakınlıkla kendi alanın arasında bir ayar arıyor olabilirsin.
  question: Bugün yalnızca canın istediği için ne yapardın?
  scenes:
    - when: [tırmalamak, ısırmak, saldırmak, tıslamak, cırmalamak]
      reading: Kedinin hırçınlaşması, yakın bir ilişkideki küçük ama yakıcı sürtüşmeleri andırıyor. Çizik ufak diye acısını yok sayma.
      themes: [conflict]
      tone: dark
    - when: [kaybolmak, kedim kaçmak, kedimi aramak, kedimi kaybetmek]
      reading: Ortadan yok olan kedi, sevdiğini hem yanında tutmak hem serbest bırakmak arasındaki tedirginliği taşır.
      themes: [care, loss]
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
  words: [hamsi, levrek, lüfer, çipura, alabalık, sazan, uskumru, istavrit, somon, palamut, vatoz]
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
  words: [tosbağa, caretta]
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
  words: [iribaş, kara kurbağası]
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
      reading: Fırsat kollayan tilki, iyi niyetinin kullanılmasından çekindiğini düşündürüyor. Kapını ne kadar aralamak istediğini sen bilirsin.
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
  words: [bal arısı, eşek arısı, yaban arısı]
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
  words: [kısrak, aygır, beygir, kırat, kır at, küheylan, midilli]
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
  words: [maral, antilop]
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
    - when: [yüz, ağız, saç, vücut, üstüme]
      reading: Tenine kadar gelen örümcek, uzak tutmak istediğin bir huzursuzluğun fazla yaklaştığını düşündürüyor. İrkilmen, sınırının nerede olduğunu gösterir.
      themes: [threat]
      tone: dark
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

- id: bit
  name: bit
  words: [bitlenmek]
  weight: 2
  tone: dark
  themes: [exposure, burden]
  essence: kafaya üşüşen kuruntu ve mahcubiyet
  tradition: Halk arasında rüyada bit mala yorulur; tabir kitapları ise onu kişinin eline bakanlarla anar.
  inner: Kafanı kaşındıran, başkalarının bilmesini de istemediğin bir düşünce olabilir. Herkesin başına gelebilen şeylerden utanman gerekmez.
  question: Hangi işte bir bit yeniği seziyorsun?
  scenes:
    - when: [ayıklamak, temizlemek, öldürmek, taramak, kırmak]
      reading: Bit ayıklamak sabır ister. Sana ait olmayan düşünceleri kendi fikirlerinin arasından tek tek seçiyor olabilirsin.
      themes: [cleansing]
      tone: neutral
    - when: [saç, kafa, baş, kaşınmak]
      reading: Saçın arasındaki bit, başkalarından bulaşan kaygıları andırıyor. Aklındakilerin hepsi senin derdin olmayabilir.
    - when: [dökülmek, düşmek]
      reading: Dökülen bitler, uzun süre içinde tuttuğun rahatsızlıkların ortaya çıkmasına benziyor. Görünür olan, daha kolay temizlenir.
      themes: [cleansing]
      tone: neutral

- id: gergedan
  name: gergedan
  weight: 2
  tone: neutral
  themes: [protection, conflict]
  essence: kalın zırh ve dosdoğru atılış
  tradition: Eski acayip yaratık kitapları gergedanı, fili bile boynuzuyla kaldıran yenilmez bir hayvan diye anlatır.
  inner: İncinmemek için derini kalınlaştırmış olabilirsin. Zırh işe yarar, fakat bazen yumuşak dokunuşları da geçirmez.
  question: Nerede olduğundan daha sert görünüyorsun?

- id: geyik
  name: geyik
  words: [alageyik, karaca, ren geyiği]
  weight: 2
  tone: bright
  themes: [faith, search]
  essence: peşinden gidilen kutlu çağrı
  tradition: Kaygusuz Abdal'ı, vurduğu geyik dergâha götürür; Anadolu'da geyik erenlerin dostu sayılır, avı hoş görülmez.
  inner: Seni alıştığın yoldan usulca çeken bir merak olabilir. Geyik zorlamaz; bir görünür, sonra dönüp sana bakar.
  question: İçinden gelen hangi sessiz çağrıyı erteliyorsun?

- id: kuzu
  name: kuzu
  words: [kuzucuk]
  weight: 2
  tone: bright
  themes: [care, beginning]
  essence: masumiyet ve üstüne titrenen sevgi
  tradition: Anadolu'da sevilen kim varsa "kuzum" diye çağrılır; tabirlerde kuzu, gönül yumuşaklığına ve sevince yorulur.
  inner: Dünyanın sertliğinden sakındığın saf bir yanın var. Onu korumak için saklaman değil, yanında durman yeter.
  question: Kimin yanında kuzu gibi yumuşuyorsun?

- id: okuz
  name: öküz
  words: [manda, camız]
  weight: 2
  tone: neutral
  themes: [burden, abundance]
  essence: ağır işi çeken sabır
  tradition: Eskiler dünyayı sarı öküzün taşıdığını söylerdi; çiftçi için öküz, ocağın geçim direğiydi.
  inner: Sen durursan her şey duracakmış gibi hissediyor olabilirsin. Oysa boyunduruk bile iki boyun için yapılır.
  question: Çektiğin işin öbür ucundan kim tutabilir?

- id: yunus
  name: yunus
  words: [yunus balığı]
  weight: 2
  tone: bright
  themes: [joy, protection]
  essence: duygular içinde neşeli bir yoldaş
  tradition: Balıkçılar yunusu uğurlu sayar, ona kıymaz; adı da Yunus Peygamber'in kurtuluşunu hatırlatır.
  inner: Derin duyguların içinde de oyun oynayabilen bir yanın var. Yunus dalar, ama nefes almak için yüzeye çıkmayı unutmaz.
  question: Zor günlerde seni güldürüp yüzeye çıkaran kim?

- id: zurafa
  name: zürafa
  weight: 2
  tone: neutral
  themes: [worth, search]
  essence: farklı durmak ve uzağı görmek
  tradition: Osmanlı sarayına armağan gelen zürafa, İstanbul'da görülmemiş bir acayiplik diye merakla seyredilmişti.
  inner: Çevrene pek benzemediğini hissediyor olabilirsin. Seni göze batıran özellik, başkalarının erişemediği dala ulaşmanı da sağlar.
  question: Hangi farklılığın aslında işine yarıyor?

- id: hamam-bocegi
  name: hamam böceği
  words: [hamamböceği, karafatma, kalorifer böceği]
  weight: 2
  tone: dark
  themes: [secret, burden]
  essence: kuytuda kalan, tekrar eden rahatsızlık
  tradition: Halk ona karafatma der; tabirlerde kuytudan çıkan haşere, sinsi ama güçsüz bir hasım sayılır.
  inner: Kapandı sandığın hâlde yeniden beliren bir konu canını sıkıyor olabilir. Böyle şeyler en çok ışıktan ve havadan çekinir.
  question: Hangi köşeye bakmayı sürekli erteliyorsun?
  scenes:
    - when: [vücut, saç, ağız, uçmak]
      reading: Fazla yaklaşan böcek, sınırlarının çiğnendiği bir anın ürpertisini taşıyor. İrkilmen, neyi istemediğini açıkça söylüyor.
      themes: [threat]
    - when: [öldürmek, ezmek, ilaçlamak, temizlemek]
      reading: Hamam böceğiyle baş etmek, tiksindiğin bir işe nihayet el atmaya benziyor. Hoşlanmadan da üstesinden gelebilirsin.
      themes: [cleansing]
      tone: neutral
    - when: [ev, mutfak, banyo, yatak]
      reading: Evde dolaşan hamam böceği, kendi alanında rahat edemediğini düşündürüyor. Bu senin kusurun değil, bir ihtiyacının işareti.

- id: kertenkele
  name: kertenkele
  words: [keler, iguana, geko]
  weight: 2
  tone: neutral
  themes: [change, protection]
  essence: bir parçayı bırakıp kurtulabilme
  tradition: Tabirciler kertenkeleyi ele avuca gelmeyen kişiye yorar; köyde çocuklar kopan kuyruğunun yeniden çıktığını bilir.
  inner: Kendini kurtarmak için bir şeyden vazgeçmen gerekmiş olabilir. Kertenkele, eksilenin yerinin zamanla dolabildiğini gösterir.
  question: Geride bıraktığın neyin yeri dolmaya başladı?

- id: kirpi
  name: kirpi
  weight: 2
  tone: neutral
  themes: [protection, love]
  essence: dikenlerin altındaki yumuşaklık
  tradition: Kirpinin yavrusunu "pamuğum" diye sevdiği söylenir; bahçeye gireni de zararlıyı uzak tuttuğu için kovulmaz.
  inner: Yakınlık isterken bir yandan dikenlerini kaldırıyor olabilirsin. Ne üşüten ne batan bir mesafe bulmak zaman alır.
  question: Dikenlerin en çok hangi sözde kabarıyor?

- id: koc
  name: koç
  weight: 2
  tone: neutral
  themes: [faith, conflict]
  essence: yiğitlik ve adanmışlık
  tradition: İbrahim kıssasında koç, bir canın bağışlanmasıdır; kilimdeki koçboynuzu ise gücü ve bereketi anlatır.
  inner: Bir işe başını koyacak kadar kararlı olabilirsin. Koç, bu gücü neye adadığını ve neye tosladığını düşündürür.
  question: Kafa tuttuğun şey gücünü harcamaya değiyor mu?

- id: kopekbaligi
  name: köpekbalığı
  words: [köpek balığı]
  weight: 3
  tone: dark
  themes: [threat, pursuit]
  essence: derinde dolaşan tehdit
  tradition: Tabir geleneği yırtıcı deniz hayvanlarını, kendi sularında güçlü olan amansız bir rakibe yorar.
  inner: Zayıf görünmenin tehlikeli olduğunu düşündüğün bir ortamda olabilirsin. Görünen küçük bir yüzgeçtir; gerisini çoğu zaman kaygı tamamlar.
  question: Nerede hata yapmaya hakkın yokmuş gibi hissediyorsun?
  scenes:
    - when: [saldırmak, ısırmak, kovalamak, yutmak]
      reading: Köpekbalığının saldırısı, acımasız bulduğun bir rekabeti ya da eleştiriyi andırıyor. Her suda yüzmek zorunda değilsin.
    - when: [kurtulmak, öldürmek, yakalamak]
      reading: Köpekbalığından sıyrılmak, korkarken de aklını kullanabildiğini gösteriyor. Bunu kendine hatırlatmaya değer.
      themes: [control]
      tone: neutral
    - when: [dönmek, dolaşmak, yüzgeç, yaklaşmak]
      reading: Çevrede dolanan köpekbalığı, olmayan ama hep olacakmış gibi duran bir şeyin gerginliğini taşıyor.
      themes: [threat]

- id: pire
  name: pire
  words: [tahtakurusu]
  weight: 1
  tone: dark
  themes: [burden, conflict]
  essence: yerinde durmayan ufak dert
  tradition: "\"Pire için yorgan yakılmaz\" denir; tabirlerde pire, zararı az ama huzur kaçıran kişidir."
  inner: Küçük bir rahatsızlık, her şeyi bırakıp gitme isteği uyandırıyor olabilir. Derdin gerçek boyunu ölçmek rahatlatır.
  question: Hangi pireyi deve yapıyor olabilirsin?

- id: salyangoz
  name: salyangoz
  words: [sümüklü böcek, sümüklüböcek]
  weight: 1
  tone: neutral
  themes: [peace, protection]
  essence: ağır ama iz bırakan ilerleyiş
  tradition: Salyangoz yağmurun ardından çıkar; yanlış yerde çabalayana "Müslüman mahallesinde salyangoz satıyor" denir.
  inner: Dünyayı önce yoklayıp sonra adım atan bir yanın var. Yavaşlığın, hassasiyetinin bir parçası olabilir.
  question: Hangi konuda kendine daha çok süre tanımalısın?

- id: sincap
  name: sincap
  weight: 2
  tone: bright
  themes: [abundance, joy]
  essence: yarını düşünen neşeli telaş
  tradition: Anadolu'da teyin de denen sincap, sakladığı palamutları unutarak ormanı büyütmesiyle bilinir.
  inner: İleride lazım olur diye güç, bilgi ya da eşya biriktiriyor olabilirsin. Birazını bugün kullanmak da tedbire dahildir.
  question: Güzel bir gün için sakladığın neyi bugün çıkarabilirsin?

- id: zebra
  name: zebra
  weight: 2
  tone: neutral
  themes: [worth, freedom]
  essence: karşıtlıkları bir arada taşımak
  tradition: Eski tabirler zebranın akrabası yaban eşeğini, ele gelmeyen, başına buyruk kişiye yorar.
  inner: Bir konuyu ya ak ya kara görmeye zorlanıyor olabilirsin. Zebra ikisini birden taşır ve deseni yalnız ona aittir.
  question: Hangi konuda iki şey aynı anda doğru?

- id: ahtapot
  name: ahtapot
  words: [kalamar, mürekkep balığı]
  weight: 2
  tone: neutral
  themes: [burden, confinement]
  essence: her yana uzanan kollar
  tradition: Ege balıkçıları ahtapotu, girdiği taşın rengini alan ve tuttuğunu bırakmayan zeki bir hayvan bilir.
  inner: Aynı anda çok yere yetişiyor ya da çok yerden tutuluyor olabilirsin. Her kolun dolu olması şart değil.
  question: Bir elini boşaltsan neyi bırakırdın?

- id: balina
  name: balina
  words: [orka]
  weight: 2
  tone: neutral
  themes: [secret, faith]
  essence: derinlerden gelen büyük duygu
  tradition: Yunus Peygamber'i yutan büyük balık, gelenekte insanın karanlıkta kendine dönüp selamete çıkmasını anlatır.
  inner: Çoktandır derinde yüzen kocaman bir duygu nefes almaya çıkmış olabilir. Büyük olması, sana düşman olduğu anlamına gelmez.
  question: Kelimelere sığdıramadığın ne var?

- id: boga
  name: boğa
  words: [tosun]
  weight: 2
  tone: neutral
  themes: [conflict, control]
  essence: dizginlenmesi zor kuvvet
  tradition: Dede Korkut'ta Boğaç, azgın boğayı yenerek adını alır; Anadolu'da boğa çok eskiden beri kudretin simgesidir.
  inner: İçinde eşinip duran bir öfke ya da kararlılık olabilir. Boğaç da boğayı, dayanmayı bırakıp kenara çekilince devirmişti.
  question: Hangi çekişmede itmeyi bırakmak işine yarar?

- id: bukalemun
  name: bukalemun
  weight: 2
  tone: neutral
  themes: [worth, change]
  essence: ortama göre renk değiştirme
  tradition: Dilimizde bukalemun, girdiği her çevrenin rengini alan, fikri belli olmayan kişinin adıdır.
  inner: Herkese ayak uydururken kendi rengini özlemiş olabilirsin. Uyum bir beceridir; yeter ki dönecek bir hâlin olsun.
  question: Kimse bakmazken sen ne renksin?

- id: circir-bocegi
  name: cırcır böceği
  words: [ağustos böceği, cırcırböceği]
  weight: 1
  tone: bright
  themes: [joy, peace]
  essence: yaz gecesinin tasasız şarkısı
  tradition: Masalda yazı saz çalarak geçirdiği için ayıplanır; oysa köy gecelerinin ninnisi onun sesidir.
  inner: Çalışmadığın her an için suçluluk duyuyor olabilirsin. Hayatın karınca kadar şarkıcıya da ihtiyacı var.
  question: Bugün faydasız ama güzel ne yapabilirsin?

- id: cakal
  name: çakal
  weight: 2
  tone: dark
  themes: [trust, threat]
  essence: fırsat kollayan kurnazlık
  tradition: Halk dilinde çakal, başkasının avından geçinen açıkgözdür; tabirlerde de güvenilmez kişiye yorulur.
  inner: Yorgun anını kollayan birileri varmış gibi hissediyor olabilirsin. Herkesten kuşkulanmadan da emeğine sahip çıkabilirsin.
  question: Hangi konuda sınırını daha açık söylemen gerekiyor?

- id: cekirge
  name: çekirge
  weight: 2
  tone: neutral
  themes: [change, threat]
  essence: ani sıçrayış ve tüketen kalabalık
  tradition: Çekirge sürüsü eski çiftçinin korkusuydu; tek çekirge içinse "bir sıçrar, iki sıçrar" denir.
  inner: Bir meseleyi her seferinde son anda atlatıyor olabilirsin. Sıçramak yerine durup bakmak daha az yorabilir.
  question: Hep idare ettiğin neyi kökünden çözmek istersin?

- id: dana
  name: dana
  words: [buzağı]
  weight: 2
  tone: bright
  themes: [beginning, care]
  essence: toy ve büyümekte olan güç
  tradition: Ahırda buzağı doğması köy evinde bayramdır; tabirlerde dana, büyüyüp gelişen nasibe yorulur.
  inner: Henüz bacakları titreyen bir becerin olabilir. Acemiliği, ileride taşıyabileceği gücü gizliyor; ona sabırla bak.
  question: Hangi konuda acemi olmana izin verebilirsin?

- id: denizanasi
  name: denizanası
  words: [deniz anası]
  weight: 2
  tone: dark
  themes: [threat, secret]
  essence: yumuşak görünüp yakan temas
  tradition: Kıyı insanı denizanasının lodosla geldiğini söyler; güzelliğine aldanıp dokunmamayı çocukken öğrenir.
  inner: Elle tutulur bir sebep gösteremediğin hâlde canını yakan bir şey olabilir. Saydam olması, yok olduğunu göstermez.
  question: Hangi kibar söz sende yanık bıraktı?

- id: denizati
  name: denizatı
  weight: 2
  tone: bright
  themes: [care, peace]
  essence: akıntıda nazikçe tutunmak
  tradition: Balıkçılar ağa takılan denizatını uğur sayar; yavrularını babanın taşımasıyla da bilinir.
  inner: Güçlü yüzmeden de yerini koruyabilirsin. Denizatı, ince bir dala sarılmanın bazen yettiğini hatırlatıyor.
  question: Akıntı sertleşince hangi küçük alışkanlığa tutunuyorsun?

- id: denizyildizi
  name: denizyıldızı
  words: [deniz yıldızı]
  weight: 1
  tone: bright
  themes: [cleansing, care]
  essence: kendini yavaşça onarma
  tradition: Kıyıya vuran denizyıldızlarını tek tek suya atan kişinin hikâyesi, küçük iyiliğin değerini anlatmak için söylenir.
  inner: Kopan kolunu sessizce yeniden büyütür denizyıldızı. Sende de kimse görmeden toparlanan bir yer olabilir.
  question: Bugün tek bir şeyi düzeltebilsen hangisini seçerdin?

- id: fok
  name: fok
  words: [fok balığı, deniz aslanı]
  weight: 2
  tone: bright
  themes: [joy, belonging]
  essence: kendi ortamında rahat etmek
  tradition: Foça'nın adını foklardan aldığı söylenir; Akdeniz foku, ıssız kıyı mağaralarının utangaç sakinidir.
  inner: Bir yerde hantal, başka bir yerde kıvrak hissediyor olabilirsin. Fok, değerin değil ortamın değiştiğini gösterir.
  question: Nerede kendini suya girmiş gibi rahat hissediyorsun?

- id: guve
  name: güve
  weight: 1
  tone: dark
  themes: [loss, longing]
  essence: saklananı içten içe eskiten zaman
  tradition: Çeyiz sandığına güve girmesin diye lavanta ve naftalin konur; tabirlerde güve, ihmalin işaretidir.
  inner: Kıyamayıp kaldırdığın bir yetenek ya da hayal, beklerken yıpranıyor olabilir. Bazı şeyler kullanıldıkça korunur.
  question: Sandıktan çıkarıp havalandırmak istediğin ne var?

- id: hayvan
  name: hayvan
  words: [vahşi hayvan, yabani hayvan, evcil hayvan]
  weight: 1
  tone: neutral
  themes: [freedom, care]
  essence: içgüdülerin sözsüz dili
  tradition: Tabirciler her hayvanı huyuna göre bir insana benzetir; evcili dosta, yabanisi hasma yorulur.
  inner: Aklının açıklayamadığı ama bedeninin bildiği bir şey olabilir. Rüyadaki hayvan, çoğu zaman sözcüklerden önce gelen o histir.
  question: Hiç düşünmeden davransan bugün ne yapardın?

- id: kanguru
  name: kanguru
  weight: 2
  tone: bright
  themes: [care, change]
  essence: sevdiğini yanında taşıyarak ilerlemek
  tradition: Eski tabir kitapları kanguruyu tanımaz; dilimize, yavruyu göğüste taşıyan askının adı olarak yerleşmiştir.
  inner: Hem ileri atılmak hem birini ya da bir şeyi yakınında tutmak istiyor olabilirsin. İkisi birlikte de mümkündür.
  question: Nereye gitsen yanında taşıdığın sorumluluk hangisi?

- id: panter
  name: panter
  words: [leopar, jaguar, puma]
  weight: 2
  tone: neutral
  themes: [secret, freedom]
  essence: sessiz ve kendinden emin güç
  tradition: Pars, eski Türk takviminde bir yıla adını verir; tabirlerde niyetini belli etmeyen güçlü kişidir.
  inner: Gösterişe ihtiyaç duymayan bir gücün ya da sakladığın bir tutkun olabilir. Panter, doğru anı beklemeyi bilir.
  question: Kimseye duyurmadan neye hazırlanıyorsun?

- id: cita
  name: çita
  weight: 2
  tone: neutral
  themes: [trial, burden]
  essence: kısa soluklu büyük hız
  tradition: Eski saraylarda çita av için eğitilir, minyatürlerde süvarinin terkisinde otururken resmedilirdi.
  inner: En hızlı koşan da hemen ardından uzun uzun dinlenir. Kısa mesafenin temposunu bütün hayatına yaymış olabilirsin.
  question: Son koşturmandan sonra gerçekten dinlendin mi?

- id: sivrisinek
  name: sivrisinek
  words: [sivri sinek]
  weight: 1
  tone: dark
  themes: [burden, voice]
  essence: uykuyu bölen ince vızıltı
  tradition: Koca Nemrut'u bir sivrisineğin dize getirdiği anlatılır; "anlayana sivrisinek saz" sözü de bilinir.
  inner: Tam dinlenecekken başlayan bir düşünce seni rahat bırakmıyor olabilir. Küçük bir uyarı, duyulmak için ısrar ediyor belki.
  question: Başını yastığa koyunca aklına ilk ne geliyor?

- id: solucan
  name: solucan
  weight: 1
  tone: neutral
  themes: [secret, change]
  essence: derinde süren görünmez çalışma
  tradition: Çiftçi, solucanlı toprağı bereketli bilir; tabirlerde ise sessizce geçinip giden zayıf kimseye yorulur.
  inner: Hoşuna gitmeyen bazı duygular, içindeki toprağı havalandırıyor olabilir. Her faydalı şey güzel görünmez.
  question: Sevmediğin hangi deneyim sana bir şey öğretti?

- id: kurtcuk
  name: kurtçuk
  words: [larva, kurtlanmak, kurtlu]
  weight: 2
  tone: dark
  themes: [secret, loss]
  essence: bekletildikçe büyüyen iç sıkıntısı
  tradition: "\"Ağacın kurdu içinden olur\" denir; kuşkuya kapılanın da içine kurt düştüğü söylenir."
  inner: Uzun süre kapalı kalmış bir konu içini kemiriyor olabilir. Tiksinti, artık ayıklamak istediğin şeyi gösterir.
  question: İçine kurt düşüren şeyi açıkça sorsan ne olurdu?

- id: su-aygiri
  name: su aygırı
  words: [hipopotam]
  weight: 2
  tone: neutral
  themes: [secret, conflict]
  essence: sakin görünüşün altındaki ağırlık
  tradition: Eski seyyahlar Nil'in su aygırını, gündüz suda gizlenip gece ekine çıkan bir dev diye anlatır.
  inner: Duygularının yalnızca küçük bir kısmını gösteriyor olabilirsin. Uysal sanılman, sınırların olmadığı anlamına gelmez.
  question: İdare ediyor görünürken aslında neye kızıyorsun?

- id: suluk
  name: sülük
  weight: 2
  tone: dark
  themes: [burden, trust]
  essence: gücünü emen bağ
  tradition: Eski hekimlikte sülük kirli kanı alır; dilde ise yapışıp bırakmayan kişinin adıdır.
  inner: Verdiğinle aldığın arasındaki denge bozulmuş olabilir. Yanından yorgun ayrıldığın şeyleri fark etmek iyi bir başlangıçtır.
  question: Neyin ardından kendini tükenmiş hissediyorsun?

- id: kene
  name: kene
  weight: 2
  tone: dark
  themes: [threat, burden]
  essence: fark ettirmeden yapışan dert
  tradition: Bırakmak bilmeyene "kene gibi yapıştı" denir; tabirlerde sırttan geçinen kimseye yorulur.
  inner: Ne zaman üstlendiğini bile hatırlamadığın bir yük sana tutunmuş olabilir. Böyle şeyler hırsla değil, dikkatle çıkarılır.
  question: Sana sorulmadan üstüne kalan iş hangisi?

- id: tay
  name: tay
  weight: 2
  tone: bright
  themes: [beginning, freedom]
  essence: ele avuca sığmayan taze heves
  tradition: Yeni yürüyen çocuğa "tay tay" denir; tabirlerde tay, yetişmekte olan bir murattır.
  inner: Henüz eyer görmemiş bir hevesin var gibi. Ondan hemen iş bekleme; önce biraz koşup kendini tanısın.
  question: Hangi isteğini kurala bağlamadan denemek istersin?

- id: ugur-bocegi
  name: uğur böceği
  words: [uğurböceği, uç uç böceği]
  weight: 2
  tone: bright
  themes: [joy, beginning]
  essence: küçük bir sevinç ve dilek
  tradition: Çocuklar onu parmağına alıp "uç uç böceğim" der; konduğu kişiye uğur getirdiğine inanılır.
  inner: İyi şeylerin mümkün olduğuna inanmak için küçük bir işaret arıyor olabilirsin. Onu fark eden göz zaten sende.
  question: Bugün hangi ufacık şey yüzünü güldürdü?

- id: yengec
  name: yengeç
  weight: 2
  tone: neutral
  themes: [protection, secret]
  essence: sert kabuk ve dolaylı yol
  tradition: Tabirciler yengeci yanına varılması zor kişiye yorar; yan yan yürüyüşü de masallara konu olmuştur.
  inner: Bir konuya doğrudan girmek yerine çevresinden dolaşıyor olabilirsin. İçin yumuşak olduğundan kıskacın da hazır bekliyor.
  question: Dolandırmadan söylesen cümlen ne olurdu?

- id: istakoz
  name: ıstakoz
  words: [karides, kerevit]
  weight: 1
  tone: neutral
  themes: [change, protection]
  essence: büyümek için kabuk bırakma
  tradition: Eski İstanbul'un balıkçıları ıstakozu sepetle avlar, kabuk değiştirirken kovuğuna çekildiğini bilirdi.
  inner: Seni koruyan kabuk artık dar geliyor olabilir. Yenisi sertleşene kadar hassas hissetmen çok doğal.
  question: Hangi eski savunmana artık ihtiyacın yok?

- id: midye
  name: midye
  words: [istiridye]
  weight: 1
  tone: neutral
  themes: [secret, protection]
  essence: sıkıca kapanmış bir iç dünya
  tradition: İstiridyenin nisan yağmurundan bir damla alıp onu inciye çevirdiği anlatılır.
  inner: Zorlandıkça daha sıkı kapanan bir yanın olabilir. Açılmak için baskıya değil, güvenli bir suya ihtiyaç duyar.
  question: Hangi ortamda kendiliğinden açılıyorsun?

- id: tirtil
  name: tırtıl
  words: [koza, ipek böceği, ipekböceği]
  weight: 2
  tone: neutral
  themes: [change, beginning]
  essence: dönüşümden önceki sabırlı dönem
  tradition: Bursa köylerinde ipek böceği evin bir odasında, dut yaprağıyla ve çocuk gibi özenle büyütülürdü.
  inner: Olmak istediğin kişiye henüz benzemiyor olabilirsin. Bu ara hâl bir gecikme değil, değişimin kendisidir.
  question: Şimdiki hâline biraz daha sabır gösterebilir misin?

- id: kirkayak
  name: kırkayak
  words: [çıyan]
  weight: 2
  tone: dark
  themes: [threat, burden]
  essence: çok kollu, ürperten bir tedirginlik
  tradition: Halk, içten pazarlıklı kişiye çıyan der; tabirlerde de taş altından çıkan sinsi hasımdır.
  inner: Neresinden tutacağını bilemediğin bir mesele içini ürpertiyor olabilir. Her adımı ayrı düşünmek yürümeyi zorlaştırır.
  question: Fazla düşündüğün için karışan iş hangisi?

- id: ates-bocegi
  name: ateş böceği
  words: [ateşböceği]
  weight: 2
  tone: bright
  themes: [beginning, joy]
  essence: kendi içinden yanan küçük ışık
  tradition: Anadolu'da ona yıldız böceği de denir; yaz gecelerinde çocukların peşinden koştuğu ilk mucizedir.
  inner: Bütün karanlığı aydınlatman gerekmiyor. Ara ara parlayan küçük bir umut da seni sana benzeyenlere gösterir.
  question: En sıkıntılı gününde bile sönmeyen yanın hangisi?

- id: yusufcuk
  name: yusufçuk
  words: [kız böceği, helikopter böceği]
  weight: 1
  tone: bright
  themes: [change, freedom]
  essence: hafiflik ve yön değiştirebilme
  tradition: Dere boylarının yusufçuğu temiz suyun habercisi bilinir; takısı da uğur niyetine taşınır.
  inner: Uzun süre suyun altında büyüyüp sonra kanatlanır yusufçuk. Sen de eski bir ağırlığın üstünde süzülmeyi öğreniyor olabilirsin.
  question: Hangi konuda fikrini değiştirmek seni hafifletir?

- id: peygamberdevesi
  name: peygamberdevesi
  words: [peygamber devesi]
  weight: 1
  tone: neutral
  themes: [peace, faith]
  essence: kıpırtısız dikkat
  tradition: Ön ayaklarını dua eder gibi tuttuğu için halk ona saygılı bir ad vermiş, dokunmaktan çekinmiştir.
  inner: Hareketsiz görünürken aslında bütün dikkatinle bekliyor olabilirsin. Doğru an, telaş edenin gözünden kaçar.
  question: Hangi konuda biraz daha izlemek istiyorsun?

- id: sirtlan
  name: sırtlan
  weight: 2
  tone: dark
  themes: [exposure, threat]
  essence: alaycı ve fırsatçı bakışlar
  tradition: Tabirlerde sırtlan, düşenin başına üşüşen kimseye yorulur; gülmeyi andıran sesi de hayra alınmaz.
  inner: Tökezlersen gülecek birileri varmış gibi geliyor olabilir. Hayalindeki o seyirciler, gerçektekilerden çok daha acımasızdır belki.
  question: Kimin ne diyeceğini düşünmesen neyi denerdin?

- id: kostebek
  name: köstebek
  weight: 1
  tone: neutral
  themes: [secret, search]
  essence: yüzeyin altında ilerleyen iş
  tradition: Bahçıvan köstebeği görmez, tümseğinden tanır; dilimizde içeriden sır taşıyanın da adıdır.
  inner: Kendisi görünmeyen ama izleri ortaya çıkan bir duygu olabilir. Küçük tepkilerin, altta ne kazıldığını ele verir.
  question: Son günlerde seni şaşırtan tepkin neydi?

- id: sansar
  name: sansar
  words: [ağaç sansarı, porsuk]
  weight: 1
  tone: dark
  themes: [trust, secret]
  essence: gece sessizce sokulan kuşku
  tradition: Kümesin korkusu sansar, halk dilinde sezdirmeden iş çeviren kişiye ad olmuştur.
  inner: Özenle koruduğun bir şeyde açık kapı kaldığından endişe ediyor olabilirsin. Bir kez yoklamak, bütün gece dinlemekten iyidir.
  question: İçinin rahat etmesi için neyi sağlama alabilirsin?

- id: panda
  name: panda
  weight: 2
  tone: bright
  themes: [peace, care]
  essence: yumuşak huylu, telaşsız güç
  tradition: Eski tabirlerde yeri olmayan panda, yurdu Çin'de dostluğun ve barışın simgesi sayılır.
  inner: Bir süre kimseye bir şey kanıtlamadan yiyip içip dinlenmek istiyor olabilirsin. Sevilmek için çabalaman şart değil.
  question: Suçluluk duymadan kendine hangi tembelliği bağışlarsın?

- id: koala
  name: koala
  weight: 1
  tone: bright
  themes: [peace, love]
  essence: sarılma ve dinlenme ihtiyacı
  tradition: Tabir kitaplarına girmemiş bu uzak diyar hayvanı, bugün sarılıp bırakmayanlar için şaka yollu anılır.
  inner: Yorgunluğun, tutunacak sakin bir dal arıyor olabilir. Yakınlık bazen konuşmadan yan yana durmaktır.
  question: Bugün nereye yaslanıp dinlenebilirsin?

- id: hamster
  name: hamster
  words: [kobay, ginepig]
  weight: 1
  tone: neutral
  themes: [burden, care]
  essence: dönüp duran küçük telaş
  tradition: Eski tabirlerde geçmez; bugünün dilinde çarkı, koşup da bir yere varamamanın benzetmesi olmuştur.
  inner: Çok hareket edip aynı yerde kaldığını hissediyor olabilirsin. Çark, içindeki durunca durur.
  question: Hangi koşturmayı bıraksan hiçbir şey eksilmezdi?

- id: dinozor
  name: dinozor
  words: [dinazor]
  weight: 2
  tone: neutral
  themes: [longing, threat]
  essence: geçmişten kalma iri bir mesele
  tradition: Eski tabirciler dinozoru bilmezdi; bugün dilimizde devri geçtiği hâlde direnen şeylerin adıdır.
  inner: Çok eskiden kalma bir korku ya da kural hâlâ kocaman görünüyor olabilir. O günden beri sen epey büyüdün.
  question: Hangi eski kuralın artık hükmü kalmadı?

- id: kunduz
  name: kunduz
  words: [su samuru]
  weight: 1
  tone: bright
  themes: [protection, belonging]
  essence: dal dal kurulan yuva
  tradition: Eski Türklerde kunduz suyla ve bereketle anılır; kürkü de değerli armağanlardan sayılırdı.
  inner: Akıp giden günlerin içinde kendine sakin bir yer kurmaya çalışıyor olabilirsin. Küçük düzenlemeler akıntıyı yavaşlatır.
  question: Hayatını sakinleştirmek için nereye küçük bir set çekebilirsin?

- id: vasak
  name: vaşak
  weight: 2
  tone: neutral
  themes: [secret, freedom]
  essence: keskin göz ve yalnız yürüyüş
  tradition: Anadolu dağlarının vaşağı pek az görünür; postu Osmanlı sarayının en kıymetli kürklerindendi.
  inner: Çok şey fark edip pek azını söylüyor olabilirsin. Geride durmak, sana başkalarının kaçırdığını gösteriyor.
  question: Gördüğün ama kendine sakladığın ne var?

- id: kokarca
  name: kokarca
  weight: 1
  tone: dark
  themes: [exposure, protection]
  essence: uzak tutan savunma
  tradition: Dilimiz ona adını kokusundan vermiştir; dişine değil kokusuna güvendiği için yanına kimse varmaz.
  inner: İnsanları kendinden uzaklaştırmaktan çekiniyor olabilirsin. Huysuzluğun, çoğu zaman ürktüğün anların savunmasıdır.
  question: Ters davrandığında aslında neye ihtiyacın oluyor?

- id: lama
  name: lama
  words: [alpaka]
  weight: 1
  tone: neutral
  themes: [burden, voice]
  essence: yükünün sınırını bilmek
  tradition: Bizim tabirlerde geçmeyen lama, yurdu And Dağları'nda fazla yüklenince çöküp yürümemesiyle tanınır.
  inner: Uysallığının da bir ölçüsü var. Bu kadarı fazla demek, yolun geri kalanını yürüyebilmeni sağlar.
  question: Hangi ricaya bu kez hayır demek istersin?

- id: yilan-baligi
  name: yılan balığı
  words: [yılanbalığı, müren]
  weight: 1
  tone: neutral
  themes: [search, secret]
  essence: ele gelmeyen kaygan mesele
  tradition: Balıkçılar yılan balığını tutması en zor av bilir; dereden çıkıp uzak denizlere gitmesine şaşarlar.
  inner: Tarif etmeye çalıştıkça elinden kayan bir duygu olabilir. Onu sıkmak yerine nereye gittiğini izleyebilirsin.
  question: Adını bir türlü koyamadığın his neye benziyor?

- id: japon-baligi
  name: japon balığı
  words: [süs balığı]
  weight: 1
  tone: bright
  themes: [care, confinement]
  essence: küçük bir dünyada parlayan dilek
  tradition: Nevruz sofralarına konan kırmızı balık canlılığı simgeler; masallarda altın renkli balık dilek dinler.
  inner: Küçük tuttuğun bir dileğin her gün biraz ilgi bekliyor olabilir. Yeri genişledikçe o da serpilir.
  question: Hangi isteğine daha büyük bir kap gerekiyor?

- id: pirana
  name: pirana
  weight: 2
  tone: dark
  themes: [threat, burden]
  essence: parça parça tüketen istekler
  tradition: Tabir kitaplarında yer almaz; bugünün dilinde bir şeye hep birden üşüşenler piranaya benzetilir.
  inner: Herkes senden küçük bir parça istiyor ve toplamı ağır geliyor olabilir. Ufak ricalar da sayılır.
  question: Gününden kendine ne kadarı kalıyor?

- id: mercan
  name: mercan
  words: [mercan resifi, resif]
  weight: 1
  tone: bright
  themes: [belonging, secret]
  essence: derinde yavaşça kurulan güzellik
  tradition: Mercan, Kur'an'da inciyle birlikte anılır; halk onu nazara karşı takar, tespihe dizer.
  inner: Küçük anların üst üste eklenmesiyle kurulmuş, renkli bir iç dünyan var. Böyle yapılar narindir, özen ister.
  question: Yıllar içinde fark etmeden ne inşa ettin?

- id: boynuz
  name: boynuz
  weight: 1
  tone: neutral
  themes: [conflict, worth]
  essence: kendini savunma ve üstünlük
  tradition: Tabirlerde boynuz kuvvete yorulur; ustasını aşan çırak için de "boynuz kulağı geçer" denir.
  inner: Yerini korumak için diklenmen gerektiğini hissediyor olabilirsin. Gücünü bilmek, onu her seferinde kullanmayı gerektirmez.
  question: Kendini kime karşı savunmak zorunda hissediyorsun?

- id: pence
  name: pençe
  words: [pati]
  weight: 1
  tone: dark
  themes: [threat, control]
  essence: tutup bırakmayan güç
  tradition: İnsanı bırakmayan dert için "pençesine düştü" denir; tabirlerde pençe, elin erdiği kudrettir.
  inner: Seni sıkıca kavramış bir düşünce olabilir; ya da sen bir şeyi kaybetmemek için fazla sıkıyorsun.
  question: Neyin biraz gevşemesi sana nefes aldırır?

- id: kovan
  name: kovan
  weight: 2
  tone: neutral
  themes: [abundance, belonging]
  essence: herkesin çalıştığı uğultulu yuva
  tradition: Kovan, tabirlerde düzenli haneye ve ortak emeğe benzetilir; çomak sokulmaması öğütlenir.
  inner: Kalabalık bir düzenin içinde kendi payını ve sınırını arıyor olabilirsin.
  question: Ortak emekte senin balın hangisi?

- id: akvaryum
  name: akvaryum
  weight: 2
  tone: neutral
  themes: [confinement, care]
  essence: camın ardında tutulan duygular
  tradition: Kaptaki su tabirde ölçülü nasiptir; içindeki can, bakanın eline emanettir.
  inner: Duygularını güvenli bir uzaklıktan izliyor olabilirsin. Onlar da ara sıra yem ve temiz su ister.
  question: İlgilenmeyi unuttuğun bir duygun var mı?

- id: tirmalamak
  name: tırmalamak
  words: [tırmık izi, pençelemek]
  weight: 2
  tone: dark
  themes: [conflict, trust]
  essence: yakından gelen küçük ama yakan söz
  tradition: Kediyi sıkıştırırsan üstüne atılır derler; tırmık, köşeye sıkışanın savunmasıdır.
  inner: Önemsiz deyip geçtiğin bir davranış sandığından çok canını yakmış olabilir.
  question: Hangi küçük kırgınlığın hâlâ sızlıyor?

- id: les
  name: leş
  weight: 2
  tone: dark
  themes: [loss, cleansing]
  essence: vakti geçmiş, kaldırılmamış bir şey
  tradition: Eski tabirler leşi, insanın içine sinmeyen ve uzak durmak istediği işe benzetir.
  inner: Çoktan bitmiş bir meselenin ortada durması seni rahatsız ediyor olabilir.
  question: Neyi artık toprağa vermek istersin?

- id: havlamak
  name: havlamak
  words: [hırlamak]
  weight: 1
  tone: dark
  themes: [threat, voice]
  essence: uzaktan gelen uyarı ve gözdağı
  tradition: Havlayan köpek ısırmaz denir; tabirde de havlama, zararından çok gürültüsü olan söze yorulur.
  inner: Sesi yüksek çıkan bir şey seni olduğundan fazla tedirgin ediyor olabilir.
  question: Gürültüsüne bakıp gözünde büyüttüğün ne var?
