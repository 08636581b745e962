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
      reading: İşe ya da sözleşilen yere gecikmek, kimseyi mahcup etmeme çabanın seni yorduğunu sezdiriyor. Gününde boşluk payı az olabilir.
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
  tradition: Anadolu'da uykuda çöken ağırlığa ağır basması denir; uyanınca bir yudum su içmek âdettendir.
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
      reading: Gizlinin ortaya çıktığı sahne, belirsizlikten yorulduğunu sezdiriyor. Asıl aradığın, açık konuşulan bir yakınlık olabilir.
      themes: [secret, trust]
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
  words: [araba sürmek, araç kullanmak, direksiyona geçmek, direksiyonda olmak, şoförlük yapmak, araba kullanamamak]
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
  words: [savaşmak, harp, cenk, cephe, işgal, bombardıman, muharebe, çatışma]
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
      reading: Savaşın sonuna varmak, uzun bir mücadeleyi geride bırakma isteğini taşıyor. Zırhı çıkarmak da alışmak ister.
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
  words: [soyulmak, soygun, ev soyulmak, para çalınmak, çanta çalınmak, araba çalınmak, telefon çalınmak, cüzdan çalınmak, para çalmak, çanta çalmak, cüzdan çalmak, kapkaç, gasp]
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
  words: [ev taşımak, yeni eve taşınmak, ev değiştirmek, nakliye, eşya toplamak]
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
