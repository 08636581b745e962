- id: gec-kalmak
  name: geç kalmak
  words: [gecikmek, yetişememek, geç varmak, otobüs kaçırmak, uçak kaçırmak, tren kaçırmak, vapur kaçırmak, servis kaçırmak, otobüs kaçmak, uçak kaçmak, tren kaçmak, yetişmeye çalışmak, rötar]
  weight: 3
  tone: dark
  themes: [trial]
  essence: zamana yetişememe telaşı
  tradition: Atalar geç olsun da güç olmasın der; gelenekte her işin bir vakti saati vardır.
  inner: Hayatın bir takvimi varmış da sen gerisinde kalmışsın gibi hissediyor olabilirsin. O takvimi kimin yazdığını sormaya değer.
  question: Kimin saatine yetişmeye çalışıyorsun?
  scenes:
    - when: [sınav, okul, ders]
      reading: Sınava ya da derse gecikmek, kendini hâlâ bir zile göre ölçtüğünü düşündürüyor. Bugün yoklamayı alan belki yalnızca sensin.
      themes: [trial, worth]
    - when: [uçak, tren, otobüs, vapur, servis]
      reading: Kalkış saatine yetişememek, bir fırsatın sensiz gitmesinden çekindiğini anlatıyor. Çoğu yere birden fazla sefer vardır.
      themes: [journey, trial]
    - when: [iş, toplantı, görüşme, randevu]
      reading: İşe ya da sözleşilen yere gecikmek, kimseye mahcup olmama çabanın seni yorduğunu sezdiriyor. Gününde boşluk payı az olabilir.
      themes: [burden, trial]
    - when: [düğün, nikah, cenaze]
      reading: Önemli bir güne yetişememek, sevdiklerinin yanında yeterince olamama kaygısını taşıyor. Bir bağ tek bir anla ölçülmez.
      themes: [belonging, trial]
- id: kaybolmak
  name: kaybolmak
  words: [yolunu kaybetmek, yolumu kaybetmek, yol bulamamak, yön bulamamak, yolunu şaşırmak, yolumu şaşırmak, ev bulamamak, çıkış bulamamak, yanlış yola sapmak]
  weight: 3
  tone: dark
  themes: [search]
  essence: yönünü yeniden arama
  tradition: Tabirde yolu yitirmek kararsızlığa yorulur; masal kahramanı ise asıl macerasını yolunu şaşırınca bulur.
  inner: Bildik işaretlerin artık yol göstermediği bir yerde olabilirsin. Yönünü bilmemek, çoğu zaman yeni bir yere gelmiş olmaktandır.
  question: Şu an emin olduğun tek küçük adım hangisi?
  scenes:
    - when: [çocuk, bebek, oğul, kardeş]
      reading: Bir yakınının gözden yitmesi, onu her an kollayamamanın tedirginliğini anlatır. Sevgin nöbet tutmaktan yorulmuş olabilir.
      themes: [care, loss]
    - when: [orman, karanlık, sis, dağ, çöl]
      reading: Issızda kaybolmak, hazır cevabı olmayan bir soruyla baş başa kaldığını düşündürüyor. Gözün alıştıkça patikalar seçilir.
      themes: [search, secret]
    - when: [şehir, sokak, kalabalık, koridor, bina]
      reading: Birbirine benzeyen yollar arasında kaybolmak, seçeneklerin çokluğundan yorulduğunu sezdiriyor. Önce nereye gitmek istemediğini ayırabilirsin.
      themes: [search]
    - when: [ev, mahalle]
      reading: Bildik yerde yolu bulamamak, ait olduğun yerle aranda bir şeylerin değiştiğini düşündürüyor. Yuva duygusu da yenilenmek ister.
      themes: [belonging, search]
- id: bagiramamak
  name: bağıramamak
  words: [ses çıkmamak, ses çıkaramamak, konuşamamak, çığlık atamamak, seslenememek, ses kısılmak, dil tutulmak, sesini duyuramamak, sesimi duyuramamak]
  weight: 3
  tone: dark
  themes: [voice, confinement]
  essence: boğazda düğümlenen söz
  tradition: Halk buna dili bağlanmak der; derdini söylemeyen derman bulamaz sözü de aynı düğümü anlatır.
  inner: Söylemek isteyip yuttuğun şeyler birikmiş olabilir. Ses, güvende hissettiği yerde önce fısıltıyla geri gelir.
  question: Sonucundan çekinmesen hangi cümleyi kurardın?
  scenes:
    - when: [yardım, imdat, çağırmak]
      reading: Yardım isterken sesin çıkmaması, ihtiyacını dile getirmenin sana zor geldiğini düşündürüyor. Küçük bir ricayla başlanabilir.
      themes: [voice, protection]
    - when: [yatak, karabasan, uyanmak, uyanamamak]
      reading: Uykuyla uyanıklık arasında sesin çıkmaması çok kişinin başına gelir. Ürkütür ama geçer; sabaha yavaşça başlamak iyi gelebilir.
      themes: [confinement, threat]
    - when: [herkes, kalabalık, sahne, sınıf, toplantı]
      reading: İnsanların önünde tutulan dil, yanlış anlaşılma çekincesini taşıyor. Sözünün değerli olması için kusursuz olması gerekmez.
      themes: [exposure, voice]
- id: kipirdayamamak
  name: kıpırdayamamak
  words: [hareket edememek, kımıldayamamak, donup kalmak, donakalmak, kaskatı kesilmek, taş kesilmek, yerinden kalkamamak, yerimden kalkamamak]
  weight: 3
  tone: dark
  themes: [confinement, control]
  essence: isteyip de harekete geçememe
  tradition: Anadolu'da uykuda çöken bu hâlin adı ağırbasandır; korkuyla uyanana bir yudum su içirilir.
  inner: Bir yanın davranmak isterken öteki frene basıyor gibi. Donup kalmak güçsüzlük değil, fazla yüklenmiş birinin kendini koruma biçimidir.
  question: Hangi konuda iki ayrı yöne birden çekiliyorsun?
  scenes:
    - when: [yatak, uyanmak, uyanamamak, göğüs, ağırlık]
      reading: Zihin bedenden önce uyanınca böyle anlar yaşanabilir. Ne kadar gerçek gelse de geçicidir; şimdi buradasın, hareket edebiliyorsun.
      themes: [confinement]
    - when: [yaklaşmak, korkmak, gölge]
      reading: Korku karşısında donmak, bedenin en eski savunmalarındandır. Tepki veremediğin anlar için kendine yüklenmene gerek yok.
      themes: [threat, confinement]
    - when: [izlemek, seyretmek, yardım]
      reading: Olup biteni yalnızca izleyebilmek, değiştiremediğin bir duruma tanık olmanın ağırlığını anlatıyor. Elinden gelmeyen, senin kusurun değil.
      themes: [control, care]
- id: aldatilmak
  name: aldatılmak
  words: [aldatmak, ihanet, ihanet etmek, ihanete uğramak, başkasıyla görmek, başkasıyla yakalamak, başka kadınla görmek, sadakatsizlik]
  weight: 3
  tone: dark
  themes: [trust, love]
  essence: bir bağdaki yerinden emin olma ihtiyacı
  tradition: Halk yorumunda aldatılma rüyası sık sık tersine çevrilir, bağlılığa ve kaybetme korkusuna verilir.
  inner: Bu rüya kimse hakkında kanıt değildir. Daha çok güvenin, ilginin ve önce gelme ihtiyacının sendeki hassas yerine dokunur.
  question: Bir ilişkide güvende hissetmek için neye ihtiyaç duyuyorsun?
  scenes:
    - when: [arkadaş, kardeş, abla, kuzen]
      reading: Araya tanıdık birinin girmesi, onu suçlamak için sebep değildir. Kendini kimlerle kıyasladığını düşünmek daha çok şey söyler.
      themes: [worth, trust]
    - when: [eski sevgili, eski eş]
      reading: Geçmişten gelen ihanet sahnesi, güvenle ilgili eski bir sızının yoklandığını düşündürüyor. O günkü senden bugüne çok şey değişti.
      themes: [longing, trust]
    - when: [mesaj, telefon, yakalamak, öğrenmek]
      reading: Rüyada bulunan hiçbir şey kanıt değildir. Bu sahne belirsizlikten yorulduğunu sezdiriyor; asıl aradığın, açık konuşulan bir yakınlık olabilir.
      themes: [trust, secret]
    - when: [pişman, suçluluk, vicdan]
      reading: Rüyadaki pişmanlık, sadakate verdiğin değeri gösterir. Uykuda olanlar kimsenin niyeti ya da kabahati sayılmaz.
      themes: [trust, faith]
- id: terk-edilmek
  name: terk edilmek
  words: [terk etmek, bırakıp gitmek, ayrılık, sevgiliden ayrılmak, sevgilimden ayrılmak, benden ayrılmak, yüzüstü bırakmak, ayrılmak istemek]
  weight: 3
  tone: dark
  themes: [loss, love]
  essence: geride kalma korkusu
  tradition: Türküler ayrılığı ölümle tartar, ayrılığı ağır bulur; halk tabiri ise onu sık sık kavuşmaya çevirir.
  inner: Bir bağın kopması ihtimali içindeki eski bir tele dokunuyor olabilir. Yanında kalınmasını istemek çok insani bir ihtiyaç.
  question: Kim giderse gitsin sende kalan ne var?
  scenes:
    - when: [sebepsiz, habersiz, birden, aniden, söylememek]
      reading: Açıklamasız bir gidiş, boşlukları kendi aleyhine doldurma alışkanlığını düşündürüyor. Her sessizliğin sebebi sen değilsin.
      themes: [trust, loss]
    - when: [ağlamak, yalvarmak, arkasından]
      reading: Gidenin ardından dökülen dil ve yaş, bağ kurma gücünü gösteriyor. Aynı şefkatten kendine de bir pay ayır.
      themes: [loss, longing]
    - when: [rahatlamak, hafiflemek, üzülmemek]
      reading: Ayrılığın hafiflik getirmesi, kendine ait bir alana özlem duyduğunu sezdiriyor. Bu, sevginin bittiği anlamına gelmek zorunda değil.
      themes: [freedom]
      tone: neutral
- id: kaza
  name: kaza
  words: [trafik kazası, araba kazası, kaza yapmak, kaza geçirmek, çarpışmak, araba çarpmak, takla atmak, şarampol]
  weight: 3
  tone: dark
  themes: [control, threat]
  essence: hızla giden hayatta ani sarsıntı
  tradition: Ucuz atlatılan kazaya verilmiş sadakası varmış denir; böyle rüyadan sonra hayırdır inşallah demek âdettir.
  inner: Bu bir uyarı ya da haber değil; hızlanan günlerin ve her şeyi denetleyememenin tedirginliği sahneye çıkmış gibi.
  question: Hayatının hangi köşesinde hız kesmek sana iyi gelirdi?
  scenes:
    - when: [kurtulmak, sağ, sapasağlam, yara almamak, atlatmak]
      reading: Kazadan sağ çıkmak, sarsılsan da dağılmadığını hatırlatıyor. Atlattığın şeyler, dayanıklılığının sessiz tanıkları.
      themes: [protection]
      tone: neutral
    - when: [anne, baba, eş, kardeş, çocuk, oğul, sevgili]
      reading: Kazada bir yakınının olması, onu her şeyden sakınma isteğini anlatır. Rüya onun yolunu değil, senin sevgini gösteriyor.
      themes: [care, threat]
    - when: [izlemek, uzaktan, tanık, şahit]
      reading: Kazaya dışarıdan tanık olmak, karışamadığın bir gidişatın seni üzdüğünü düşündürüyor. Her direksiyon senin elinde olamaz.
      themes: [control]
- id: araba-kullanmak
  name: araba kullanmak
  words: [araba sürmek, araç kullanmak, direksiyona geçmek, direksiyonda olmak, araba kullanamamak]
  weight: 3
  tone: neutral
  themes: [control, journey]
  essence: kendi hayatına yön verme
  tradition: Eski kitaplardaki binek ve dizginin yerini bugün araba tutar; dizgine hâkim olmak işine hâkim olmaktır.
  inner: Yönü ve hızı kimin belirlediğiyle ilgili bir rüya. Kararlarında ne kadar söz sahibi olduğunu tartıyor olabilirsin.
  question: Rotayı yalnız sen çizsen nereye sapardın?
  scenes:
    - when: [bilmemek, ehliyet, acemi, kullanamamak]
      reading: Hazır hissetmeden direksiyonda olmak, yaparken öğrendiğin bir sorumluluğu andırıyor. Ustalık herkese yolda gelir.
      themes: [trial, control]
    - when: [hızlı, hız, kontrol, viraj, kaymak]
      reading: Artan hız, olayların karar verme sürenden çabuk aktığını düşündürüyor. Yavaşlamayı istemek de bir sürücülük becerisi.
      themes: [control]
      tone: dark
    - when: [karanlık, gece, sis, yağmur]
      reading: Önünü az görerek sürmek, belirsizlikte ilerlediğini anlatıyor. Farın aydınlattığı kadarı, bir sonraki dönemece yeter.
      themes: [search, journey]
    - when: [rahat, keyif, sahil, güzel, müzik]
      reading: Keyifli sürüş, kendi kararlarınla yol almanın tadını taşıyor. Bu güveni gündüz de hatırlayabilirsin.
      themes: [freedom]
      tone: bright
- id: savas
  name: savaş
  words: [savaşmak, harp, cenk, işgal, bombardıman, muharebe, çatışma]
  weight: 3
  tone: dark
  themes: [conflict, threat]
  essence: uzayıp giden bir gerginlik
  tradition: Tabirnameler savaşı fitneye ve çekişmeye yorar; destanlarda ise insanın neyi savunduğu meydanda belli olur.
  inner: İçinde ya da çevrende ateşkes bekleyen bir gerilim olabilir. İzlenen haberlerin ağırlığı da geceye böyle sızar.
  question: Hangi cephede artık dinlenmek istiyorsun?
  scenes:
    - when: [kaçmak, saklanmak, sığınak, sığınmak]
      reading: Savaşta sığınak aramak, başlatmadığın bir gerginliğin ortasında kaldığını düşündürüyor. Taraf olmadan kendini korumak da bir seçim.
      themes: [protection, threat]
    - when: [aile, çocuk, korumak, anne]
      reading: Kargaşada sevdiklerini düşünmek, dünyanın sertliğine karşı siper olmaya çalıştığını anlatıyor. Siper olanın da desteğe ihtiyacı var.
      themes: [care, threat]
    - when: [kazanmak, bitmek, zafer, barış]
      reading: Savaşın sonuna varmak, uzun bir mücadeleyi geride bırakma isteğini taşıyor. Zırhsız yaşamaya alışmak da zaman ister.
      themes: [peace]
      tone: neutral
- id: kavga
  name: kavga
  words: [kavga etmek, tartışmak, tartışma, dövüşmek, kapışmak, ağız dalaşı, münakaşa, birbirine girmek, atışmak]
  weight: 3
  tone: dark
  themes: [conflict, voice]
  essence: yüzeye çıkan bir anlaşmazlık
  tradition: Halk tabirinde kavga çoğu kez yakınlaşmaya yorulur; Hoca'nın fıkrasında ise yorgan gider, kavga biter.
  inner: Gündüz tatsızlık çıkmasın diye geçiştirilenler gece söz almış gibi. Çekişen iki taraf, senin iki ayrı isteğin de olabilir.
  question: Haklı çıkmaktan öte, neyin anlaşılmasını istiyorsun?
  scenes:
    - when: [anne, baba, kardeş, abla, abi, kayınvalide, aile]
      reading: Aile içindeki kavga, hem yakın kalıp hem kendin olma çabasını anlatır. Ayrı düşünmek sevgiyi eksiltmez.
      themes: [belonging, conflict]
    - when: [eş, koca, sevgili, nişanlı]
      reading: En yakınınla kavga, küçük görünen bir konunun altında görülme isteği yattığını düşündürüyor. Asıl cümle daha yumuşak olabilir.
      themes: [love, conflict]
    - when: [ayırmak, araya girmek, izlemek]
      reading: Başkalarının kavgasında kalmak, ortamı yatıştırma işinin hep sana düştüğünü sezdiriyor. Her gerginlik senin görevin değil.
      themes: [burden, conflict]
    - when: [yabancı, tanımamak]
      reading: Tanımadığın biriyle çekişmek, kendinde kabullenmekte zorlandığın bir huyla didişmeyi andırıyor. Onun da bir derdi olabilir.
      themes: [conflict, secret]
- id: hirsizlik
  name: hırsızlık
  words: [soyulmak, soygun, ev soyulmak, para çalınmak, çanta çalınmak, araba çalınmak, telefon çalınmak, cüzdan çalınmak, para çalmak, çanta çalmak, cüzdan çalmak, kapkaç, gasp, çaldırmak, çalınmak, hırsızlık yapmak]
  weight: 3
  tone: dark
  themes: [loss, trust]
  essence: izinsiz alınan emek ve zaman
  tradition: Nasreddin Hoca, evi soyulunca kendisini suçlayanlara hırsızın hiç mi suçu yok diye sorar.
  inner: Vaktinin, emeğinin ya da huzurunun sorulmadan harcandığını hissediyor olabilirsin. Rüya, neyin kime ait olduğunu yeniden soruyor.
  question: Senden izinsiz en çok ne alınıyor?
  scenes:
    - when: [ev, oda, kapı, pencere]
      reading: Eve uzanan el, en özel alanına fazla karışıldığı hissini taşıyor. Kapını kime ne kadar açacağını seçebilirsin.
      themes: [protection, trust]
    - when: [çanta, cüzdan, telefon, kimlik]
      reading: Yanından ayırmadığın bir şeyin çalınması, seni sen yapanı koruma kaygısını anlatıyor. Asıl değerin cebinde taşınmıyor.
      themes: [worth, loss]
    - when: [yakalamak, geri almak, bulmak]
      reading: Çalınanın peşini bırakmamak, hakkına sahip çıkan yanının uyandığını düşündürüyor. Bu benim demek ayıp değil.
      themes: [control]
      tone: neutral
- id: tasinmak
  name: taşınmak
  words: [ev taşımak, yeni eve taşınmak, ev değiştirmek, nakliye, eşya toplamak, nakliyeci]
  weight: 3
  tone: neutral
  themes: [change, beginning]
  essence: bir düzenden ötekine geçiş
  tradition: Tebdilimekânda ferahlık vardır denir; yeni eve önce ayna, ekmek ya da tuz götüren yöreler vardır.
  inner: İçinde bir şeyler yer değiştiriyor. Neyi yanına alıp neyi bırakacağını seçmek, değişimin en öğretici kısmıdır.
  question: Yeni bir başlangıca yalnız üç şey götürsen neleri seçerdin?
  scenes:
    - when: [istememek, üzülmek, ağlamak, zorunda]
      reading: Gönülsüz taşınma, hızını senin seçmediğin bir değişimi düşündürüyor. Alışmadan önce vedalaşmaya hakkın var.
      themes: [loss, change]
      tone: dark
    - when: [geniş, büyük, güzel, aydınlık, ferah]
      reading: Daha ferah bir yere geçmek, eski ölçülerine sığmadığını anlatıyor. Daha fazlasını istemek nankörlük değil.
      themes: [beginning]
      tone: bright
    - when: [koli, eşya, bitmemek, sığmamak]
      reading: Toplanacak eşyalar, geçmişten ne çok şey taşıdığını hatırlatıyor. Her hatıranın seninle gelmesi şart değil.
      themes: [burden, change]
    - when: [eski, çocukluk, köy]
      reading: Eski bir yere taşınmak, orada bıraktığın bir duyguyu geri alma isteğini andırıyor. O duygu bugüne de sığabilir.
      themes: [longing]
- id: takip-edilmek
  name: takip edilmek
  words: [takip etmek, peşimden gelmek, arkamdan gelmek, peşimde olmak, gözetlemek, gözetlenmek, dikizlemek, peşini bırakmamak, peşimi bırakmamak]
  weight: 3
  tone: dark
  themes: [pursuit, exposure]
  essence: üzerinde hissedilen bir bakış
  tradition: Yerin kulağı vardır sözü, gözetlenme tedirginliğinin ne kadar eski bir duygu olduğunu gösterir.
  inner: Adımların izleniyor, tartılıyor gibi hissediyor olabilirsin. Bu bakış bazen çevreden, bazen içindeki titiz denetçiden gelir.
  question: Kimse hesap sormasa neyi daha rahat yapardın?
  scenes:
    - when: [civciv, kuzu, yavru, kelebek, ördek, annesi sanmak]
      reading: Peşinden ayrılmayan küçük bir can, sana güvenen ve ilgini bekleyen bir şeyi hatırlatıyor.
      themes: [care]
      tone: bright
    - when: [gece, karanlık, sokak, ıssız]
      reading: Tenhada duyulan ayak sesi, hep tetikte olmanın yorgunluğunu taşıyor. Güvende hissetme ihtiyacın abartı değil.
      themes: [threat, pursuit]
    - when: [ev, pencere, kamera, telefon]
      reading: Özel alana kadar giren bakış, yalnız sana ait bir köşe istediğini düşündürüyor. Her şeyini açıklamak zorunda değilsin.
      themes: [exposure]
    - when: [dönmek, yüzleşmek, sormak]
      reading: İzleyene dönmek, belirsiz bir kaygıyı açık bir soruya çevirme cesaretini gösteriyor. Yüzü görülen korku küçülür.
      themes: [control]
      tone: neutral
- id: kosamamak
  name: koşamamak
  words: [yürüyememek, adım atamamak, ilerleyememek, yerinde saymak, bacakları tutmamak, bacaklarım tutmamak, ayaklarım gitmemek, ağır çekim, bacaklarım gitmemek, bacaklarım ilerlememek, ayaklarım tutmamak, olduğum yerde saymak]
  weight: 3
  tone: dark
  themes: [confinement, control]
  essence: çabalayıp da yol alamama
  tradition: Halk buna dizinin bağı çözülmek der; gönülsüz gidenin de ayakları geri geri gider.
  inner: Verdiğin emekle aldığın yol birbirini tutmuyor gibi. Daha çok zorlamadan önce seni neyin ağırlaştırdığına bakmak iyi gelir.
  question: Gitmeye çalıştığın yere gerçekten gitmek istiyor musun?
  scenes:
    - when: [kaçmak, kovalamak, peş, korkmak]
      reading: Tam gerektiği anda ağırlaşan bacaklar, baskı altında gücüne ulaşamama hissini anlatır. Güç orada; yalnızca korku önüne geçmiş.
      themes: [pursuit, confinement]
    - when: [yetişmek, geç kalmak, acele]
      reading: Acele ettikçe yavaşlamak, kendini sıkıştırmanın artık işe yaramadığını düşündürüyor. Belki hedef değil, süre değişmeli.
      themes: [trial, burden]
    - when: [çamur, kum, su, ağır]
      reading: Ayağa dolanan ağırlık, yavaşlığın senden değil şartlardan gelebileceğini hatırlatıyor. Bu zeminde bu kadarı da yoldur.
      themes: [burden]
- id: mahsur-kalmak
  name: mahsur kalmak
  words: [kilitli kalmak, kapalı kalmak, sıkışıp kalmak, çıkamamak, kapana kısılmak, asansörde kalmak, içeride kalmak]
  weight: 3
  tone: dark
  themes: [confinement]
  essence: çıkışı görünmeyen bir darlık
  tradition: Tabirde dar yer gönül darlığıdır; Yusuf kıssası ise kuyunun yolun sonu olmadığını anlatır.
  inner: Seçeneklerin tükenmiş gibi gelen bir durum var belki. Darlık, insanın gözünü yan kapılara da kapatır.
  question: Çıkış saymadığın için denemediğin bir yol var mı?
  scenes:
    - when: [asansör]
      reading: İki kat arasında kalmak, başlamış ama tamamlanmamış bir geçişi andırıyor. Beklerken ses vermek de bir harekettir.
      themes: [confinement, change]
    - when: [oda, ev, tuvalet, banyo, kapı]
      reading: Bildik duvarların arasında kalmak, güven veren düzenin daralmaya başladığını düşündürüyor. Küçük bir değişiklik bile hava aldırır.
      themes: [confinement]
    - when: [kurtulmak, kurtarmak, açılmak]
      reading: Açılan çıkış, sıkışmışlığın kalıcı olmadığını bilen yanını gösteriyor. Ona biraz daha kulak verebilirsin.
      themes: [freedom]
      tone: neutral
- id: saldiriya-ugramak
  name: saldırıya uğramak
  words: [saldırmak, saldırı, üstüme atlamak, üzerime atlamak, üstüme yürümek, hücum etmek]
  weight: 3
  tone: dark
  themes: [threat, conflict]
  essence: sınırların zorlanması
  tradition: Tabirde saldırı, açığa çıkmış husumettir; eskiler görünen hasmı gizlisinden daha az korkulu sayar.
  inner: Sert bir söz ya da üst üste gelen istekler sende savunma hâli bırakmış gibi. Korunmak istemen çok yerinde.
  question: Kendini en çok nerede savunmada hissediyorsun?
  scenes:
    - when: [karşı koymak, savunmak, direnmek, kovmak, kurtulmak]
      reading: Saldırıya karşı durmak, sınırını koruyan gücün uyanık olduğunu gösteriyor. Gündüz bunun için sakin bir hayır yetebilir.
      themes: [protection, control]
      tone: neutral
    - when: [köpek, kedi, hayvan, kurt, yılan, kuş]
      reading: Saldıran hayvan, söze dökülmemiş ham bir öfkeyi andırır. Kimin olursa olsun, ona güvenli bir mesafeden bakabilirsin.
      themes: [threat, conflict]
    - when: [arkadan, aniden, birden]
      reading: Ansızın gelen saldırı, hazırlıksız yakalandığın bir anın yankısı olabilir. Her şeyi önceden sezmek kimsenin elinde değil.
      themes: [trust, threat]
- id: kacirilmak
  name: kaçırılmak
  words: [rehin alınmak, rehin almak, rehine, zorla götürmek, zorla götürülmek, beni kaçırmak, çocuk kaçırmak, fidye, alıkonulmak, zorla bindirmek]
  weight: 3
  tone: dark
  themes: [control, threat]
  essence: iradesi dışında sürüklenme
  tradition: Masallarda devin kaçırdığı kişi, çoğu kez devin sırrını öğrenip kurtuluşun yolunu kendi gösterir.
  inner: Hayatın bir kısmı sana sorulmadan yön değiştiriyormuş gibi gelebilir. Rüya, söz hakkının ne kadar kıymetli olduğunu hatırlatıyor.
  question: Hangi konuda sana sorulmasını isterdin?
  scenes:
    - when: [çocuk, bebek, oğul, kardeş]
      reading: Sevdiğin birinin elinden alınması, koruma duygunun en uç korkusudur. Olmuş ya da olacak bir şeyi değil, bağını gösterir.
      themes: [care, loss]
    - when: [kurtulmak, kaçmak, kurtarmak]
      reading: Kurtuluşun yolunu aramak, en sıkışık anda bile iradenden vazgeçmediğini anlatıyor. Bu direnç sana ait.
      themes: [freedom, control]
      tone: neutral
    - when: [araba, minibüs, bağlamak]
      reading: Bilmediğin bir yere götürülmek, başkasının planında yolcu olma hissini taşıyor. Nereye diye sormak hakkın.
      themes: [control]
- id: vurulmak
  name: vurulmak
  words: [kurşunlanmak, kurşun yemek, ateş etmek, ateş açmak, silahla vurmak, silahlı saldırı, sırtımdan vurmak, başımdan vurmak, göğsümden vurmak, kalbimden vurmak]
  weight: 3
  tone: dark
  themes: [threat, conflict]
  essence: uzaktan gelen ani bir incinme
  tradition: Eski tabirde ok, uzaktan atılan sözdür; bugünün rüyalarında onun yerini kurşun alır.
  inner: Beklenmedik bir sözün ya da haberin sarsıntısını andırıyor. Rüyanın sertliği tehlikeyi değil, etkinin büyüklüğünü ölçer.
  question: Son zamanlarda ne seni hazırlıksız yakaladı?
  scenes:
    - when: [sırt, arka]
      reading: Arkadan gelen kurşun, güvenle ilgili bir hassasiyete dokunuyor. Kimseyi suçlamaz; sırtını yaslayacak yer aradığını gösterir.
      themes: [trust]
    - when: [kalp, göğüs]
      reading: Göğse gelen darbe, gönlüne dokunmuş bir kırgınlığı düşündürüyor. Önemsiz saymadan ona biraz yer aç.
      themes: [love, loss]
    - when: [ölmemek, acımamak, hissetmemek, kalkmak]
      reading: Vurulup da ayakta kalmak, sandığından dayanıklı olduğunu sezdiriyor. Dayanmış olman, incinmediğin anlamına gelmez.
      themes: [protection]
      tone: neutral
- id: bicaklanmak
  name: bıçaklanmak
  words: [bıçaklamak, bıçak saplamak, bıçak saplanmak, hançerlenmek, bıçak yemek]
  weight: 3
  tone: dark
  themes: [trust, conflict]
  essence: yakın mesafeden alınan yara
  tradition: Bıçak yarası geçer, dil yarası geçmez denir; halk en keskin aleti söz bilir.
  inner: Ancak yakına gelebilen bir şey bu kadar acıtır. İçine işlemiş bir söz hâlâ yerinde duruyor olabilir.
  question: Hangi sözün acısını kimseye göstermedin?
- id: dayak
  name: dayak
  words: [dayak yemek, dövülmek, dövmek, şiddet görmek, tekmelemek, işkence, eziyet]
  weight: 3
  tone: dark
  themes: [conflict, threat]
  essence: incinen onur ve güçsüz bırakılma
  tradition: Eski tabirler dayağı tersine çevirip faydaya yorar; halkın vicdanı ise zulüm ile abat olunmaz der.
  inner: Kimse şiddeti hak etmez. Rüya, sertlik karşısında korunmak isteyen yanını gösteriyor; ağır geldiyse güvendiğin biriyle paylaşabilirsin.
  question: Kendini nerede, kimin yanında güvende hissediyorsun?
  scenes:
    - when: [izlemek, ayırmak, korumak, araya girmek]
      reading: Şiddete tanık olmak, bir haksızlık karşısında duyduğun sızıyı anlatır. Her şeyi durduramaman, umursamadığın anlamına gelmez.
      themes: [care, conflict]
    - when: [anne, baba, eş, koca, abi, sevgili]
      reading: Sertliğin yakın birinin adıyla anılması ağır gelir. Hiçbir bağ bunu haklı kılmaz; güvende olmak istemen en doğal hakkın.
      themes: [protection, trust]
    - when: [karşı koymak, kaçmak, kurtulmak]
      reading: Şiddetten uzaklaşmaya çalışan yan, kendi değerini bilen yanındır. Onun sesini gündüz de ciddiye alabilirsin.
      themes: [protection]
- id: taciz
  name: taciz
  words: [taciz edilmek, taciz etmek, tacize uğramak, tecavüz, tecavüze uğramak, sarkıntılık, zorla dokunmak, istismar]
  weight: 3
  tone: dark
  themes: [threat, protection]
  essence: çiğnenen sınır ve güven ihtiyacı
  tradition: Gelenekte kâbus yorulmaz; uykuda görülen hiçbir şey insana kusur ya da vebal sayılmaz.
  inner: Bu rüya senin suçun ya da isteğin değil. Sarstıysa anlam aramak zorunda değilsin; güvendiğin biriyle konuşmak iyi gelebilir.
  question: Bugün kendini güvende hissetmene ne yardım eder?
- id: sevismek
  name: sevişmek
  words: [cinsel ilişki, cinsellik, seks, ilişkiye girmek, cinsel birliktelik]
  weight: 3
  tone: neutral
  themes: [love]
  essence: yakınlık ve canlılık arzusu
  tradition: Tabirnameler bu rüyayı ayıplamadan ele alır; çoğu kez murada, bazen de yalnızca bedenin hâline verir.
  inner: Böyle rüyalar çok yaygındır ve niyet sayılmaz. Çoğu zaman yakınlık, beğenilme ya da canlı hissetme ihtiyacını dile getirir.
  question: Senin için gerçek yakınlık ne demek?
  scenes:
    - when: [istememek, zorla, rahatsız, iğrenmek]
      reading: Rahatsız eden bir yakınlık, gizli bir istek anlamına gelmez. Sınırların sana aittir; rüyayı yorumlamadan bırakman da mümkün.
      themes: [protection]
      tone: dark
    - when: [eski sevgili, eski eş]
      reading: Geçmişten biriyle yakınlık, zihnin tanıdık bir yüzü ödünç almasıdır. Özlenen, çoğu kez o günlerin duygusudur.
      themes: [longing]
    - when: [yabancı, tanımamak, arkadaş, patron, ünlü]
      reading: Rüyanın seçtiği kişi seni şaşırtmış olabilir. Genellikle onda gördüğün bir özelliğe yakınlık duyduğunu anlatır, daha fazlasını değil.
      themes: [secret, love]
- id: rezil-olmak
  name: rezil olmak
  words: [alay edilmek, alay etmek, dalga geçmek, aşağılanmak, aşağılamak, herkes bana gülmek, gülünç duruma düşmek]
  weight: 3
  tone: dark
  themes: [exposure, worth]
  essence: el âlemin gözünde küçülme korkusu
  tradition: El âlem ne der kaygısı eskidir; Hoca eşeğe binse de inse de herkesi memnun edemez.
  inner: İçindeki seyirci, dışarıdakilerden çok daha acımasız davranıyor gibi. İnsanlar çoğunlukla kendi sürçmeleriyle meşguldür.
  question: Kimsenin gülmeyeceğini bilsen neyi denerdin?
- id: dislanmak
  name: dışlanmak
  words: [dışlamak, yok sayılmak, görmezden gelmek, görmezden gelinmek, yüzüme bakmamak, istenmemek, aralarına almamak, davet edilmemek, davetli değil, kimse benimle konuşmamak]
  weight: 2
  tone: dark
  themes: [belonging, worth]
  essence: halkanın dışında kalma sızısı
  tradition: Hoca eski cübbesiyle sofrada yer bulamaz, kürküyle başköşeye alınır; kusur onda değil, bakandadır.
  inner: Bir yerde varlığının fark edilmediğini hissetmiş olabilirsin. Her halka sana göre değildir; yerin, çabalamadan sığdığın yerdir.
  question: Kim sen gelince yana kayıp yer açıyor?
- id: reddedilmek
  name: reddedilmek
  words: [reddetmek, geri çevrilmek, geri çevirmek, terslenmek, terslemek]
  weight: 2
  tone: dark
  themes: [worth, love]
  essence: hayır cevabının ağırlığı
  tradition: İsteyenin bir yüzü kara, vermeyenin iki yüzü denir; gelenek istemeyi ayıp saymaz.
  inner: Hayır sözü, söyleyene de duyana da ağır gelebilir. Oysa tek bir isteğe verilen cevaptır, insanın bütününe değil.
  question: Cevaptan çekindiğin için sormadığın ne var?
- id: suclanmak
  name: suçlanmak
  words: [suçlamak, iftira, iftiraya uğramak, iftira atmak, haksızlığa uğramak, haksızlık, yanlış anlaşılmak]
  weight: 2
  tone: dark
  themes: [voice, trust]
  essence: doğru tanınma ihtiyacı
  tradition: Yusuf kıssası iftirayı ve geç de olsa aklanmayı anlatır; halk, güneş balçıkla sıvanmaz der.
  inner: Niyetinle dışarıdan görünen arasında bir fark kalmış gibi. Kendini sürekli savunmak, haklıyken bile yorar.
  question: Seni açıklama beklemeden kim doğru anlar?
- id: tutuklanmak
  name: tutuklanmak
  words: [gözaltına alınmak, gözaltı, hapse girmek, hapsedilmek, hapse atılmak, tutuklamak, kelepçelenmek, hapis yatmak]
  weight: 3
  tone: dark
  themes: [confinement, burden]
  essence: hareket alanının elden alınması
  tradition: Tabirde hapis, insanı bağlayan tasadır; gelenek yine de zindana Yusuf'un medresesi der.
  inner: Bir kural, bir söz ya da bir suçluluk duygusu seni yerinde tutuyor gibi. Yasağı kimin koyduğuna bakmaya değer.
  question: Kendine neyi yasakladın?
  scenes:
    - when: [suçsuz, haksız, neden, sebepsiz]
      reading: Sebebini bilmeden tutulmak, payın olmayan bir şeyin bedelini ödeme hissini anlatıyor. İtiraz etmek hakkın.
      themes: [voice, confinement]
    - when: [serbest, kurtulmak, kaçmak, tahliye]
      reading: Serbest kalmaya doğru giden sahne, içindeki bir hükmün gevşediğini düşündürüyor. Kapı sandığın kadar kilitli olmayabilir.
      themes: [freedom]
      tone: neutral
    - when: [aile, herkes, komşu, utanmak]
      reading: Gözler önünde götürülmek, yargılanma çekincesini taşıyor. Başkalarının kanaati senin hakkında son söz değil.
      themes: [exposure]
- id: yakalanmak
  name: yakalanmak
  words: [suçüstü, ele geçmek, enselenmek, yakayı ele vermek, foyası çıkmak]
  weight: 2
  tone: dark
  themes: [exposure, pursuit]
  essence: saklananın görünür olması
  tradition: Çekirge bir sıçrar, iki sıçrar denir; halk hiçbir şeyin sonsuza dek saklanmadığını bilir.
  inner: Bir şeyi gizli tutmak ya da ondan uzak durmak epey güç harcatır. Yakalanmanın içinde tuhaf bir rahatlama da bulunur.
  question: Artık saklamasan ne hafiflerdi?
- id: fren-tutmamak
  name: fren tutmamak
  words: [fren patlamak, fren boşalmak, arabayı durduramamak, kontrolü kaybetmek, kontrolden çıkmak, direksiyon hâkimiyetini kaybetmek, fren çalışmamak]
  weight: 3
  tone: dark
  themes: [control, threat]
  essence: durmak isteyip duramama
  tradition: Eski dilde bunun adı atın gemi azıya almasıdır; dizgin eldedir ama söz geçmez.
  inner: Başlamış bir gidişi yavaşlatmakta zorlanıyor gibisin. Dur demek gündüz zor geldiğinde gece pedal boşa basar.
  question: Neye biraz yavaş demek istiyorsun?
- id: ulasamamak
  name: ulaşamamak
  words: [arayamamak, numarayı çevirememek, telefon açmamak, telefon çekmemek, haber alamamak, mesaj atamamak, telefona cevap vermemek]
  weight: 2
  tone: dark
  themes: [voice, longing]
  essence: kurulamayan bağlantı
  tradition: Eskiden haber turnaya, seher yeline ısmarlanırdı; cevapsız kalmanın sızısı telefondan çok eskidir.
  inner: Birine ya da bir şeye varmak isterken arada hep bir engel çıkıyor gibi. Karşılık bulma ihtiyacın sesini yükseltmiş.
  question: Karşında dinleyen biri olsa ilk ne söylerdin?
- id: hazirliksiz-yakalanmak
  name: hazırlıksız yakalanmak
  words: [hazırlanamamak, hazır olmamak, giyecek bulamamak, ne giyeceğini bilememek, bavul toplayamamak, hazırlıksız]
  weight: 2
  tone: dark
  themes: [trial, exposure]
  essence: vakti gelmeden çağrılma
  tradition: Misafire umduğu değil bulduğu çıkarılır; gelenek, eldekiyle karşılamayı kusur saymaz.
  inner: Hazır olma çıtan öyle yüksek ki ona yetişmek zor. Çoğu şeye insan biraz eksikken başlar.
  question: Elindeki kadarıyla başlasan ne olurdu?
- id: unutmak
  name: unutmak
  words: [hatırlayamamak, unutulmak, aklından çıkmak, aklımdan çıkmak]
  weight: 1
  tone: dark
  themes: [burden, loss]
  essence: dolu bir zihinden taşanlar
  tradition: Eskiler hafıza-i beşer nisyan ile maluldür der; unutmayı insan olmanın gereği sayar.
  inner: Aklında aynı anda çok şey tutuyorsun gibi. Bir şeyi atlama korkusu, dikkatsizlikten çok yük fazlalığından doğar.
  question: Aklında taşımak yerine bir yere yazabileceğin ne var?
- id: tuvalet-bulamamak
  name: tuvalet bulamamak
  words: [tuvalet aramak, tuvalete girememek, tuvaletini yapamamak, tuvaletimi yapamamak]
  weight: 3
  tone: dark
  themes: [exposure, cleansing]
  essence: kendi ihtiyacına yer bulamama
  tradition: Tabirnameler hacet gidermeyi tasadan kurtulmaya, bunu yapamamayı da içte kalan sıkıntıya yorar.
  inner: Kendi ihtiyaçlarını hep uygun bir zamana erteliyor olabilirsin. Bazen de beden, uykuda yalnızca kendini hatırlatır.
  question: Hangi ihtiyacını sürekli sıranın sonuna koyuyorsun?
- id: eve-birinin-girmesi
  name: eve birinin girmesi
  words: [eve zorla girmek, kapıyı zorlamak, kapı zorlanmak, eve girmeye çalışmak, içeri girmeye çalışmak, kapıyı kilitleyememek, kapı kapanmamak]
  weight: 3
  tone: dark
  themes: [threat, protection]
  essence: özel alanın zorlanması
  tradition: Gelenekte kimsenin evine izinsiz girilmez; eşikte durup seslenmek, hanenin mahremiyetine saygıdır.
  inner: Sana ait alana, vaktine ya da kararlarına fazla yaklaşan bir şey var gibi. Sınır çizmek kabalık sayılmaz.
  question: Hangi kapını biraz daha sıkı kapatmak istersin?
- id: disarida-kalmak
  name: dışarıda kalmak
  words: [kapıda kalmak, içeri girememek, eve girememek, içeri alınmamak, kapıyı açamamak, sokakta kalmak, evsiz kalmak]
  weight: 2
  tone: dark
  themes: [belonging, confinement]
  essence: eşikten içeri geçememe
  tradition: Kapıya geleni çevirmemek töredir; Yunus da Taptuk'un eşiğinde bekleyerek yeniden kabul görür.
  inner: Ait olmak istediğin bir yerle aranda ince bir engel hissediliyor. Giriş yolu, alıştığın kapı olmayabilir.
  question: Hangi kapı sana çalmadan açılır?
- id: kovulmak
  name: kovulmak
  words: [kovmak, evden kovulmak, evden atılmak, kapı dışarı etmek, sürgün]
  weight: 2
  tone: dark
  themes: [belonging, conflict]
  essence: yerinden edilme kaygısı
  tradition: Doğru söyleyeni dokuz köyden kovarlar denir; halk, kovulanı her zaman haksız bilmez.
  inner: Bir yerde kalmanın şarta bağlı olduğu duygusunu taşıyor. Kime, neye hayatında yer verdiğini de yeniden düşündürüyor.
  question: Nerede kalmak için kendini küçültmen gerekmiyor?
- id: barismak
  name: barışmak
  words: [barış, barış yapmak, arayı düzeltmek, sulh, ateşkes, uzlaşmak]
  weight: 2
  tone: bright
  themes: [cleansing, peace]
  essence: gerginliğin yerini yumuşamaya bırakması
  tradition: Sulh hayırdır denir; küsleri barıştırmak gelenekte en makbul işlerden sayılır.
  inner: İçinde bir kırgınlık yorulmuş, oturmak istiyor. Gönülde barışmak, o kişiyle yeniden görüşmeyi gerektirmez.
  question: Kendi içinde neyle barışmaya hazırsın?
  scenes:
    - when: [eski sevgili, eski eş]
      reading: Geçmişten biriyle barışmak, o hikâyeyi daha az acıyla hatırlama isteğini anlatır. Bu barış tek başına da yapılabilir.
      themes: [longing, cleansing]
    - when: [anne, baba, kardeş, abla, abi, aile]
      reading: Aileyle barışmak, köklerinle kavgasız bir bağ kurma özlemini taşıyor. Yakınlığın ölçüsünü sen belirleyebilirsin.
      themes: [belonging, cleansing]
    - when: [sarılmak, ağlamak, özür]
      reading: Böyle içten bir barışma, duymayı beklediğin sözü rüyanın sana vermesidir. Bıraktığı ferahlık gerçek.
      themes: [cleansing, love]
- id: kusmek
  name: küsmek
  words: [darılmak, küslük, dargın, surat asmak, küs olmak]
  weight: 2
  tone: dark
  themes: [conflict, voice]
  essence: sessizliğe çekilen kırgınlık
  tradition: Tavşan dağa küsmüş, dağın haberi olmamış denir; küslüğün ömrü tülbent kuruyana kadar olsun istenir.
  inner: Küslük, gelip sorulmayı bekleyen bir sözdür. Ortada söylenmediği için büyüyen bir kırgınlık dolaşıyor gibi.
  question: Susarak anlatmaya çalıştığın ne var?
- id: azarlanmak
  name: azarlanmak
  words: [azarlamak, azar işitmek, fırça yemek, hakaret, hakaret etmek, küfretmek, küfür etmek, eleştirilmek]
  weight: 2
  tone: dark
  themes: [worth, conflict]
  essence: insanı küçülten sert ses
  tradition: Tatlı dil yılanı deliğinden çıkarır denir; gelenek, azarın öğretmediğini bilir.
  inner: Sert bir ses içinde yankılanıyor; belki çok eskiden duyup kendi sesin sandığın bir ses. Daha yumuşağı da öğrenilebilir.
  question: Hata yaptığında kendinle hangi tonda konuşuyorsun?
- id: tehdit
  name: tehdit
  words: [tehdit edilmek, tehdit etmek, şantaj, gözdağı]
  weight: 2
  tone: dark
  themes: [threat, control]
  essence: baskı altında seçim yapma
  tradition: Eski tabirciler rüyadaki gözdağını çoğu kez tersine çevirir, korkunun ardında emniyet görür.
  inner: Bir kararı istekle değil, sonucundan çekinerek verdiğin olmuş mu? Rüya, o baskının sesini büyütüp duyuruyor.
  question: Korku aradan çekilse kararın ne olurdu?
- id: kandirilmak
  name: kandırılmak
  words: [dolandırılmak, kandırmak, dolandırmak, hile, oyuna gelmek, tuzağa düşmek]
  weight: 2
  tone: dark
  themes: [trust]
  essence: iyi niyetin boşa çıkması kaygısı
  tradition: Karga peyniri tatlı söze kaptırır; masallar, güzel lafın ardına da bakmayı öğütler.
  inner: Söylenenle sezdiğin arasında küçük bir uyumsuzluk kalmış olabilir. Güvenmek kusur değildir, soru sormak da.
  question: İçine tam sinmeyen ne var?
- id: yalan
  name: yalan
  words: [yalan söylemek, yalancı, yalanı ortaya çıkmak]
  weight: 2
  tone: dark
  themes: [trust, secret]
  essence: söylenenle hissedilen arasındaki açık
  tradition: Yalancının mumu ancak yatsıya kadar yanar; gelenekte doğruluk, taşıması en hafif yüktür.
  inner: Bir yerde görünenle gerçek olan örtüşmüyor gibi. Bu bazen yalnızca yorgunken iyiyim demek kadar küçüktür.
  question: Nerede biraz daha açık sözlü olmak isterdin?
- id: sir-saklamak
  name: sır saklamak
  words: [sır vermek, sır öğrenmek, ifşa olmak, gizli gerçek, sır söylemek]
  weight: 2
  tone: neutral
  themes: [secret, trust]
  essence: içte saklanan bilginin ağırlığı
  tradition: Ser verip sır vermemek övülür; masaldaki berber ise dayanamaz, sırrı kuyuya fısıldar.
  inner: Yalnız sende duran bir şey hem kıymetli hem ağır olabilir. Mahrem olanla yük olanı ayırmak ferahlatır.
  question: Sakladığın şey seni koruyor mu, yoruyor mu?
- id: itiraf
  name: itiraf
  words: [itiraf etmek, içini dökmek, içimi dökmek, dertleşmek, ilanıaşk]
  weight: 2
  tone: neutral
  themes: [voice, cleansing]
  essence: saklı olanın söze kavuşması
  tradition: Dert söyletir denir; eskiler içini dökmeyi yükün yarısını indirmek sayardı.
  inner: İçinde olgunlaşmış bir cümle var gibi. Rüya, onun söylendiği bir dünyayı zararsızca deniyor.
  question: Önce kendine itiraf etmen gereken ne?
- id: dedikodu
  name: dedikodu
  words: [gıybet, arkamdan konuşmak, arkasından konuşmak, dedikodu yapmak, çekiştirmek, söylenti]
  weight: 2
  tone: dark
  themes: [exposure, trust]
  essence: yokluğunda söylenenlerin tedirginliği
  tradition: Halk, elin ağzının torba gibi büzülmediğini bilir; gıybeti de kul hakkı sayar.
  inner: Hikâyenin başkalarının ağzında değişmesi insanı huzursuz eder. Kimin fikrinin gerçekten önemli olduğunu ayırma vakti olabilir.
  question: Kaç kişinin görüşü senin için sahiden önemli?
- id: haber-almak
  name: haber almak
  words: [haber, müjde, müjde almak, kötü haber, iyi haber, haber gelmek]
  weight: 2
  tone: neutral
  themes: [voice, change]
  essence: belirsizliğin bitmesini bekleme
  tradition: Müjde getirene müjdelik verilir; rüyadaki kötü haber ise halk arasında tersine yorulur.
  inner: Bir konuda kulağın kapıda gibi. Rüyadaki haber olacakları değil, neyi umup neden çekindiğini gösterir.
  question: Bugün hangi cümleyi duymak seni rahatlatırdı?
  scenes:
    - when: [kötü, acı, üzücü, ağlamak]
      reading: Üzücü haber, zihnin en kötüyü prova ederek seni korumaya çalışmasıdır. Sabah, o provayı bitirebilirsin.
      themes: [threat]
      tone: dark
    - when: [iyi, güzel, sevinmek, müjde]
      reading: Sevindiren haber, umudunun hâlâ canlı olduğunu gösteriyor. Neyi dilediğini bilmek başlı başına kıymetli.
      themes: [beginning, joy]
      tone: bright
- id: cinayet
  name: cinayet
  words: [cinayete tanık olmak, cinayet işlemek, öldürülmek, suikast, katliam]
  weight: 3
  tone: dark
  themes: [threat, loss]
  essence: zorla yarıda kesilen bir şey
  tradition: Habil ile Kabil kıssasından beri gelenek, cana kıymayı en ağır haksızlığın simgesi bilir.
  inner: Vaktinden önce bitirilen bir heves ya da susturulan bir yan, rüyada böyle sert görünebilir. İzlenen hikâyeler de iz bırakır.
  question: Yaşamasına fırsat verilmeyen hangi hevesin var?
- id: patlama
  name: patlama
  words: [patlamak, infilak, havaya uçmak, bomba patlamak]
  weight: 3
  tone: dark
  themes: [conflict, threat]
  essence: birikenin birden boşalması
  tradition: Tabirciler ani gürültüyü yayılan habere benzetir; halk, sabır taşının bile çatladığını anlatır.
  inner: Uzun süre kapağı kapalı tutulan bir gerilim var gibi. Azar azar söylenen şeyin patlaması gerekmez.
  question: Birikmeden söyleyebileceğin küçük rahatsızlık ne?
- id: ev-yikilmasi
  name: ev yıkılması
  words: [ev yıkılmak, bina yıkılmak, bina yıkılması, bina çökmek, ev çökmek, tavan çökmek, enkaz altında kalmak, ev yıkmak]
  weight: 3
  tone: dark
  themes: [loss, change]
  essence: sağlam bilinen düzenin sarsılması
  tradition: Dilimizde büyük üzüntü dünyası başına yıkılmaktır; Mevlânâ ise hazinenin viranede bulunduğunu söyler.
  inner: Güvendiğin bir düzenin değişmesi içini sarsmış olabilir. Yaşanmış ya da izlenmiş yıkımlar da rüyada uzun süre yankılanır.
  question: Her şey değişse de ayakta kalan dayanağın ne?
  scenes:
    - when: [eski, çocukluk, köy]
      reading: Geçmişten bir evin yıkılması, bir dönemin artık yalnız hatırada durduğunu kabul etmenin hüznünü taşıyor.
      themes: [longing, change]
    - when: [kurtulmak, kurtarmak, sağ, çıkmak]
      reading: Yıkıntının içinden çıkan hayat, asıl yuvanın duvarlardan ibaret olmadığını hatırlatıyor. Dayanma gücün de rüyada yerini almış.
      themes: [protection]
    - when: [aile, anne, çocuk, baba, kardeş]
      reading: Yıkımın ortasında sevdiklerini düşünmek, güvenliklerini ne kadar önemsediğini gösterir. Bu bir haber değil, sevginin kaygılı yüzü.
      themes: [care, threat]
- id: ucak-dusmesi
  name: uçak düşmesi
  words: [uçak düşmek, uçak kazası, uçak çakılmak, acil iniş]
  weight: 3
  tone: dark
  themes: [control, loss]
  essence: büyük bir umudun boşa çıkması korkusu
  tradition: Eski kitaplarda uçak yoktur; yüksekten iniş, büyük beklentinin sarsılmasına yorulurdu.
  inner: Bu rüya bir yolculuk uyarısı değildir. Çok umut bağladığın ama dümeni sende olmayan bir işin tedirginliğini taşır.
  question: Sonucu elinde olmayan hangi işi içinde taşıyorsun?
- id: gemi-batmasi
  name: gemi batması
  words: [gemi batmak, tekne batmak, alabora, alabora olmak, vapur batmak, kayık batmak]
  weight: 3
  tone: dark
  themes: [loss, control]
  essence: emek verilenin su alması
  tradition: Dalgın durana Karadeniz'de gemilerin mi battı diye sorulur; batan gemi, büyük tasanın adıdır.
  inner: Ayakta tutmaya çalıştığın bir şey gücünü aşıyor gibi. Kurtarılması gereken ilk şey gemi değil, içindekilerdir.
  question: Her şeyi değil, bir şeyi kurtarsan hangisini seçerdin?
- id: yolda-kalmak
  name: yolda kalmak
  words: [araba bozulmak, lastik patlamak, benzin bitmek, araba çalışmamak, arıza yapmak]
  weight: 2
  tone: dark
  themes: [confinement, journey]
  essence: yarı yolda tükenen güç
  tradition: Yolda kalmışa el uzatmak gelenekte borçtur; kervansaraylar yolcuyu üç gün karşılıksız ağırlardı.
  inner: Niyetin yerinde ama gücün mola istiyor gibi. Durmak zorunda kalmak, yolun yanlış olduğunu göstermez.
  question: Devam edebilmek için neyi tazelemen gerek?
- id: trafikte-kalmak
  name: trafikte kalmak
  words: [trafik sıkışmak, yol kapanmak, yol tıkanmak]
  weight: 1
  tone: dark
  themes: [confinement, trial]
  essence: başkalarının hızına bağlı kalma
  tradition: Eski tabirde yolun kapanması işin ağırlaşmasıdır; trafik bunun şehirli hâlidir.
  inner: Ne yapacağını biliyorsun ama sıra bir türlü sana gelmiyor gibi. Her gecikme senin becerinle ilgili değildir.
  question: Hızlandıramadığın bu süreyi neyle güzelleştirebilirsin?
- id: yanlis-yere-gitmek
  name: yanlış yere gitmek
  words: [yanlış otobüse binmek, yanlış trene binmek, yanlış durakta inmek, durağı kaçırmak, yanlış adres, ters yöne gitmek]
  weight: 2
  tone: dark
  themes: [search, journey]
  essence: seçilen yönden duyulan kuşku
  tradition: Yanlış hesap Bağdat'tan bile döner; halk, dönmek için hiçbir mesafeyi uzak saymaz.
  inner: Bir seçimin seni istediğin yere götürüp götürmediğini sorguluyorsun sanki. Fark etmek, yön değiştirmenin yarısıdır.
  question: Bugünkü yolun hâlâ senin istediğin yere mi gidiyor?
- id: sira-beklemek
  name: sıra beklemek
  words: [kuyrukta beklemek, sıraya girmek, kuyruğa girmek, sıra gelmemek, uzun kuyruk]
  weight: 1
  tone: neutral
  themes: [trial, worth]
  essence: vaktinin gelmesini gözleme
  tradition: Değirmende sıra nöbetledir; halk, parayla değil sırayla diyerek herkesin bir vakti olduğunu anlatır.
  inner: Başkalarının muradına erişini izlerken kendi vaktini merak ediyor olabilirsin. Hayatta herkes aynı kuyrukta durmaz.
  question: Hangi konuda sıra artık bende demek istiyorsun?
- id: gorunmez-olmak
  name: görünmez olmak
  words: [görünmezlik, kimse beni görmemek, kimse fark etmemek, kimse beni duymamak]
  weight: 2
  tone: neutral
  themes: [worth, freedom]
  essence: gözden silinmenin rahatlığı ve sızısı
  tradition: Masallarda görünmezlik külahı büyük nimettir; ama kahraman muradına onu çıkarınca erer.
  inner: Görünmemek hem özgürlük hem yalnızlıktır. Bakışlardan dinlenmekle fark edilmek arasında gidip gelen bir yanın var.
  question: Kimin seni gerçekten görmesini isterdin?
- id: donusmek
  name: dönüşmek
  words: [başkasına dönüşmek, şekil değiştirmek, başka biri olmak, kılık değiştirmek, dönüştürmek]
  weight: 2
  tone: neutral
  themes: [change, secret]
  essence: kalıba sığmayan kimlik
  tradition: Menkıbelerde erenler don değiştirir; Hacı Bektaş'ın Anadolu'ya güvercin donunda geldiği anlatılır.
  inner: Bir şeye ya da birine bakışın değişiyor. Eski ad yeni hâle yetmediğinde rüya biçimi değiştirir.
  question: Sende ya da çevrende ne artık eskisi gibi değil?
- id: gecmise-donmek
  name: geçmişe dönmek
  words: [zamanda yolculuk, çocukluğuma dönmek, eski günlere dönmek, yeniden çocuk olmak, geçmişe gitmek]
  weight: 2
  tone: neutral
  themes: [longing]
  essence: eski zamanda kalan bir parça
  tradition: Geçmiş zaman olur ki hayali cihan değer denir; eskiler hatırayı ikinci bir ömür sayar.
  inner: O günlerde bıraktığın bir duygu bugün lazım olmuş gibi. Geriye bakmak, bazen yalnızca onu alıp gelmek içindir.
  question: O günkü hâlin bugünkü sana ne söylerdi?
- id: uyanamamak
  name: uyanamamak
  words: [rüya içinde rüya, uyandığımı sanmak, uyanmaya çalışmak, gözlerimi açamamak]
  weight: 2
  tone: dark
  themes: [confinement, secret]
  essence: içinden çıkılamayan bir döngü
  tradition: Tasavvufta dünya da bir uykudur; rüya içinde rüya, bu eski benzetmeyi hatırlatır.
  inner: Bitti derken yeniden başlayan bir durumun yorgunluğunu andırıyor. Ayağını yere basıp çevrene bakmak sabahı yerine oturtur.
  question: Hayatında kendini tekrar eden ne var?
- id: ruyada-oldugunu-fark-etmek
  name: rüyada olduğunu fark etmek
  words: [rüya olduğunu anlamak, rüyada olduğumu anlamak, rüyada olduğumu fark etmek, lüsid rüya, bilinçli rüya]
  weight: 2
  tone: bright
  themes: [control, freedom]
  essence: olayın içindeyken uyanık kalabilme
  tradition: Eskiler uykuyla uyanıklık arasındaki açık bilinçli hâle yakaza der, ona ayrı bir değer verirdi.
  inner: Yaşadığın şeye bir adım geriden bakabilen bir yanın var. O küçük mesafe, gündüz de seçim payı açar.
  question: Hangi durumda dur, bunu değiştirebilirim diyebilirsin?
- id: kabus
  name: kâbus
  words: [kabus, korkulu rüya]
  weight: 1
  tone: dark
  themes: [threat]
  essence: geceye taşan gerginlik
  tradition: Kötü rüyayı akan suya anlatmak eski âdettir; su alsın götürsün denir.
  inner: Kâbus, zihnin ağır bir duyguyu yüksek sesle işlemesidir. Uyandın ve geçti; kendine yumuşak bir sabah tanıyabilirsin.
  question: Bu gece yatmadan önce seni ne yatıştırır?
- id: sahneye-cikmak
  name: sahneye çıkmak
  words: [sahnede olmak, rol yapmak, repliğini unutmak, seyirci önüne çıkmak, ünlü olmak, meşhur olmak]
  weight: 2
  tone: neutral
  themes: [exposure, worth]
  essence: görülme isteği ve çekingenliği
  tradition: Meddah söze sürçülisan ettikse affola diye son verir; sahnede kusura baştan pay bırakılır.
  inner: Bir yanın ortaya çıkmak, bir yanın perdede kalmak istiyor. İkisi de senin; sırayla söz alabilirler.
  question: Hangi yanının daha çok görülmesini isterdin?
- id: ozgur-kalmak
  name: özgür kalmak
  words: [serbest kalmak, kurtulmak, serbest bırakmak, azat etmek, özgürlük, tahliye olmak]
  weight: 2
  tone: bright
  themes: [freedom, cleansing]
  essence: bağın çözüldüğü an
  tradition: Eskiden kafesteki kuşu satın alıp azat buzat diye salıvermek sevap sayılırdı.
  inner: Seni tutan bir şeyin gevşeyebileceğini içten içe biliyorsun. Ferahlığı hayal edebilmek, ona yer açmanın başlangıcıdır.
  question: Neyden kurtulsan derin bir nefes alırdın?
- id: esir-dusmek
  name: esir düşmek
  words: [esir, esaret, tutsak, bağlanmış olmak, elleri bağlanmak, ellerim bağlanmak, zincire vurulmak]
  weight: 3
  tone: dark
  themes: [confinement, control]
  essence: eli kolu bağlı kalma
  tradition: Bamsı Beyrek on altı yıl tutsak kalır, yine de kim olduğunu ve yurdunu unutmaz.
  inner: Bir mecburiyet hareket alanını daraltmış gibi. En sıkı bağın içinde bile yalnız sana ait bir yer kalır.
  question: Mecburum dediğin şeylerin hangisi gerçekten öyle?
- id: ezilmek
  name: ezilmek
  words: [altında kalmak, ezmek, çiğnenmek]
  weight: 2
  tone: dark
  themes: [burden, worth]
  essence: ağırlığın altında yer bulamama
  tradition: Filler tepişir, çimenler ezilir denir; halk, yükün çoğu kez sessiz olana bindiğini bilir.
  inner: Büyük bir şeyin yanında küçük ve narin olan yer bulamıyor gibi. O narin şey senin bir isteğin olabilir.
  question: Kalabalık işlerin altında hangi isteğin kaldı?
- id: zehirlenmek
  name: zehirlenmek
  words: [zehirlemek, zehir içmek, zehir vermek]
  weight: 2
  tone: dark
  themes: [trust, threat]
  essence: içe yavaşça işleyen bir tatsızlık
  tradition: Eskiler zehri altın tasta sunarlar der; zararın bazen tatlı göründüğünü hatırlatır.
  inner: Azar azar keyfini kaçıran bir ortamı ya da düşünceyi andırıyor. Sana neyin iyi gelmediğini ayırt etmeye başlamışsın.
  question: Neyin ardından kendini hep biraz kötü hissediyorsun?
- id: sarhos-olmak
  name: sarhoş olmak
  words: [sarhoşluk, kafayı bulmak, çakırkeyif]
  weight: 2
  tone: neutral
  themes: [control, freedom]
  essence: dizginlerin gevşemesi
  tradition: Divan şiirinde mestlik aşkın hâlidir; tabirciler ise onu dalgınlığa ve tasaya yorar.
  inner: Kontrolün elden bırakılması hem çekici hem ürkütücü gelebilir. Hep ölçülü davranmanın da bir yorgunluğu var.
  question: Kendini kaybetmeden nasıl gevşeyebilirsin?
- id: olumden-donmek
  name: ölümden dönmek
  words: [kıl payı kurtulmak, son anda kurtulmak, ucuz atlatmak, hayatta kalmak, sağ kurtulmak]
  weight: 3
  tone: neutral
  themes: [beginning, protection]
  essence: yeniden verilmiş bir fırsat duygusu
  tradition: Büyük tehlikeyi atlatana kefeni yırttı denir; ardından şükür için lokma dağıtılır.
  inner: Zor bir şeyi geride bırakmış olmanın şaşkınlığını taşıyor. Böyle anlar, neyin önemli olduğunu bir çırpıda gösterir.
  question: Bugün sana hediye edilmiş olsa onu nasıl geçirirdin?
- id: yanlis-yapmak
  name: yanlış yapmak
  words: [hata yapmak, sakarlık, pot kırmak, yüzüne gözüne bulaştırmak, becerememek, beceriksizlik]
  weight: 1
  tone: dark
  themes: [trial, worth]
  essence: kusursuz olma baskısı
  tradition: Hatasız kul olmaz sözü dilimizden düşmez; eskiler beşerin şaştığını baştan kabul eder.
  inner: Yanılmaya kendinde pek az pay bırakıyorsun sanki. Oysa bildiğin çoğu şeyi bir zamanlar yanlış yaparak öğrendin.
  question: Hangi hatan sana iyi bir şey öğretti?
- id: taninmamak
  name: tanınmamak
  words: [beni tanımamak, tanımazlıktan gelmek, beni hatırlamamak, yabancı gibi davranmak]
  weight: 2
  tone: dark
  themes: [belonging, worth]
  essence: tanıdık gözlerde yabancı kalma
  tradition: Yusuf'u kardeşleri yıllar sonra tanıyamaz; kıssada değişen insanın hâlini yeniden anlatması gerekir.
  inner: Değiştiğin hâlde çevren seni eski hâlinle biliyor olabilir. Bugünkü seni tanıtmak da bir yakınlık kurma yoludur.
  question: Yakınlarının sende henüz bilmediği ne var?
- id: karanlikta-kalmak
  name: karanlıkta kalmak
  words: [elektrik kesilmek, elektrikler gitmek, ışıklar sönmek, ışığı yakamamak, ışık yanmamak]
  weight: 2
  tone: dark
  themes: [search, threat]
  essence: alışılmış işaretlerin kaybolması
  tradition: Tabirde sönen kandil şaşkınlığa yorulur; halk ise gecenin en koyu anını sabaha en yakın bilir.
  inner: Önünü görmek için güvendiğin bir şey şimdilik işlemiyor gibi. Böyle anlarda el yordamı ve sezgi devreye girer.
  question: Göremediğinde neye güvenerek ilerliyorsun?
- id: odeyememek
  name: ödeyememek
  words: [para yetmemek, parasız kalmak, param yetmemek, hesabı ödeyememek, kart geçmemek, yetersiz bakiye]
  weight: 2
  tone: dark
  themes: [worth, exposure]
  essence: karşılığını verememe mahcubiyeti
  tradition: Eski çarşıda veresiye defteri vardı; hayır sahipleri, kimse mahcup olmasın diye onu gizlice kapatırdı.
  inner: Senden beklenenle verebildiğin arasında bir açık hissediyorsun sanki. Her ilişki kasada ödeşmeyi gerektirmez.
  question: Kime karşı kendini hep eksik kalmış sayıyorsun?
- id: evi-terk-etmek
  name: evi terk etmek
  words: [evden kaçmak, evden ayrılmak, evden gitmek]
  weight: 3
  tone: neutral
  themes: [freedom, conflict]
  essence: dar gelen düzenden çıkma isteği
  tradition: Masal kahramanı yoluna hep evden çıkarak başlar; demir çarık giyip kendi kısmetini arar.
  inner: Bu sahne bir karar değil, nefes alma ihtiyacıdır. Alıştığın rolün dışında kim olduğunu merak ediyor olabilirsin.
  question: Gitmeden de değiştirebileceğin ne var?
- id: cocugunu-kaybetmek
  name: çocuğunu kaybetmek
  words: [çocuk kaybetmek, çocuk kaybolmak, oğlumu kaybetmek, kızımı kaybetmek, oğlum kaybolmak, kızım kaybolmak, bebek kaybolmak]
  weight: 3
  tone: dark
  themes: [care, loss]
  essence: en kıymetliyi gözden kaçırma korkusu
  tradition: Seven yürek uykuda da nöbet tutar; böyle rüyalar habere değil, sevgiye yorulur.
  inner: Bu rüya bir işaret de, senin hakkında bir hüküm de değil. Her şeye birden yetişmeye çalışan zihin en çok korktuğunu sahneler.
  question: Sorumluluğunun bir ucunu kim tutabilir?
