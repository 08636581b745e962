# Words with more than one reading, and the signs that tell which is meant. See docs/finder.md.
#
# With `rivals`, a rule applies where the same letters can be read as one of those lemmas, and decides between them.
# Without, it decides whether the word has the symbol's sense or another, for which `otherwise` may give a word.

# The same letters, another lemma

- word: at
  rivals: atmak, ata, atamak
  usually: other
  for:
    forms: ata, atlar, atları, atların, atlara, atım, atıma, atımı, atını, atına, atımız
    before: bir, bi, beyaz, siyah, kahverengi, kır, doru, yağız, kanatlı, vahşi, güzel, büyük, bembeyaz, simsiyah
    near: binmek, dörtnala, yele, kişnemek, ahır, eyer, nal, şahlanmak
  against:
    near: kendini
    before: konum, foto, fotoğraf, tekme, imza, göz, çığlık, tokat, üstümden, üstünden, duvardan, camdan, topu, çöpe, yere, dışarı, onu, bunu, şunu, bana, mesaj, adım, taş, kendini, aşağı, suya, denize, hemen, elinden, çöpü
    after: atlamaz, dedim, diyorum, diyo, dedi, diyor, diyordu, diye, abla, abi, gitsin, artık, demiş
- word: gül
  rivals: gülmek
  usually: word
  against:
    forms: güldü, güldüm, güldük, güldüler, gülmüş, gülmüşüm, gülerek, gülün, gülsün, gülse
    after: güle, dedi, biraz, diye
    before: güle, hadi, biraz
  for:
    before: kırmızı, beyaz, sarı, pembe, siyah, bir, demet, buket
    near: diken, koklamak, yaprak, solmak, vazo
- word: yüz
  rivals: yüzmek
  usually: word
  against:
    forms: yüzdü, yüzdüm, yüzdük, yüzdüler, yüzmüş, yüzmüşüm, yüzse, yüzsün
    after: yüze, dedi, diye
  for:
    before: tanıdık, yabancı, bir
- word: kar
  rivals: karı, karım, karısı
  usually: other
  for:
    near: yağmak, erimek, beyaz, bembeyaz, soğuk, kış, buz, küremek, üşümek, lapa, avuç
  against:
    after: koca
- word: karın
  rivals: kar, karı
  usually: other
  for:
    near: ağrımak, ağrı, hamile, şiş, şişmek, aç, acıkmak, bebek, kas, göbek
    after: boşluğu, bölgesi
  against:
    near: yağmak, erimek, beyaz, soğuk, kış
- word: kara
  rivals: kar
  usually: word
  against:
    after: basmak, batmak, gömülmek, saplanmak, yatmak, uzanmak, düşmek
    near: yağmak, lapa, kış
- word: altın
  rivals: alt, altı
  usually: other
  for:
    forms: altın, altınlar, altınları, altınlarım, altınlarımı, altınların, altınla, altınım, altınımı, altınını, altındı, altınmış, altınlarını
    before: çeyrek, gram, yarım, saf, som, külçe, sahte, cumhuriyet, hepsi, tamamen
    after: yapılmış, yapılma, yapılmıştı, bilezik, kolye, yüzük, küpe, taç, taht, bozdurmak, saray, kafes, dönüşmek, bir, bulmak, çalmak, takmak, satmak
    near: bozdurmak, kuyumcu
  against:
    forms: altında, altındaki, altındaydım, altındaydı, altındayım
    before: tamlayan, su, yer, toprak, göz, el, masa, yastık, köprü
    after: değiştirmek, ıslatmak, çizmek, temizlemek, kapatmak, açmak, kısmak, üstüne, bezlemek
- word: koyun
  rivals: koymak, koy, koyu, köy
  usually: word
  against:
    before: yere, ortaya, üstüne, içine, yerine, önüne, arabaya, cebinize, dolaba, buraya, oraya, şuraya, masaya, onu, bunu, kenara, bizim, küçük, dizinize, başınıza, önünüze, aklınıza, çantanıza
    after: kıyısında, kıyısındaydık, koyuna, dedi, diye, diyordu, diyor, diyorum, dedim, içinde, ortasında, meydanında, girişinde, çıkışında, dışında, yolunda, camisi, muhtarı, çeşmesi, başında, mezarlığı, imamı, kahvesi
    forms: koyu, koyunca, koyunde, koyune, koyunden
  for:
    near: sürü, kuzu, otlamak, çoban, kesmek, kurban, melemek, yün, keçi
- word: köy
  rivals: koy, koymak
  usually: word
  against:
    forms: koydu, koydum, koyduk, koymuş, koydular
    before: buraya, oraya, şuraya, ortaya, üstüne, yerine, kenara, yere, masaya, onu, bunu
    after: dedi, diye
    near: deniz, tekne, yüzmek
- word: kaz
  rivals: kazmak, kaza
  usually: other
  for:
    forms: kaz, kazlar, kazı, kazın, kazları, kazların, kazlara
  against:
    before: toprağı, çukur, mezar, burayı, kuyu
    after: çalışma, alan, yapmak, dağ, dedi, diye
    near: arkeolog, kürek, toprak
- word: kazan
  rivals: kazanmak, kazmak, kaza
  usually: word
  against:
    forms: kazandı, kazandım, kazandık, kazanmış, kazanmışım, kazandılar, kazanmışız, kazanır
    before: mezar, çukur, kuyu, toprağı, trafik, araba, iş
    near: araba, direksiyon, hastane, ambulans, çarpmak, ay, yıl, sene
  for:
    near: kaynamak, karıştırmak, pişirmek, ateş, aşure, pilav, kepçe
- word: taş
  rivals: taşmak, taşımak, taşınmak, tas
  usually: word
  against:
    forms: taşıma, taşımaya, taştı, taşmış, taşmıştı, taşır, taşırken, taşındı, taşındım, taşındık, taşınmış, taşınmışız, taşınmışım, taşınmıştık, taşındılar
    after: çorba, su, yoğurt, süt, ayran, hoşaf, pekmez, dedi, diye
  for:
    before: büyük, kocaman
- word: taşmak
  rivals: taşımak
  usually: other
  for:
    before: sayfadan, tekneden, tencereden, bardaktan, kovadan, kaptan, ağzından, dolup
    near: sifon, musluk, gider, kabarmak, hamur, nehir, dere, ırmak, bardak, lavabo, küvet, tuvalet, tencere, baraj, sel, klozet, göl, deniz, süt, sular, dolup, çorba, ocak, kahve
  against:
    near: kova, sırt, kucak, omuz
- word: yıkmak
  rivals: yıkamak
  usually: other
  for:
    near: duvar, bina, kepçe, dozer, deprem
- word: kurumak
  rivals: kurmak
  usually: word
  against:
    before: sofra, çadır, hayal, masa, yuva, düzen, iş, kamp, tuzak, saat, alarm, turşu, cümle
- word: kanat
  rivals: kanamak
  usually: word
  against:
    before: burun, el, parmak, diz, ayak, dudak, kol, yara, çok
    near: burun, el, parmak, diş, yara, diz, ayak, dudak, kol, ağız, kesmek, kan, baş
  for:
    near: kuş, kırık, kırılmak, uçmak, melek, kelebek, güvercin
- word: kız
  rivals: kızmak
  usually: other
  for:
    forms: kız, kızı, kıza, kızın, kızım, kızlar
    before: bir, bi, küçük, bebek
  against:
    before: bana, ona, çok, bize
- word: yaz
  rivals: yazmak, yazı
  usually: word
  against:
    forms: yazdı, yazdım, yazdık, yazmış, yazmışım, yazı, yazıyı, yazılar, yazısı, yazsın, yazsa
    after: dedi, diye
    before: bana, adını, buraya
  for:
    before: mevsim, sıcak
- word: gelin
  rivals: gelmek
  usually: word
  against:
    before: buraya, hadi, haydi, bize, çabuk, yanıma, içeri, benimle, yardıma, hemen, siz, peşimden, geri
    after: dedi, diye, diyor, diyordu, dedim, diyorum, buraya, artık, biraz, bakalım, bakayım, hadi, çabuk, hele
    forms: gelince
- word: ölmek
  rivals: olmak
  usually: other
  for:
    before: >-
      anne, baba, kardeş, abla, abi, dede, nine, anneanne, babaanne, eş, koca, oğul, teyze, amca, dayı, hala, arkadaş, sevgili, kedi, köpek,
      rüyamda, ben, kazada, önce, orada, oracıkta, kollarımda, kucağımda, vurulup, boğulup, düşüp, boğularak, yanarak, hepsi
    near: cenaze, mezar, tabut, kefen, gömmek, ceset, morg, vefat, rahmetli, dirilmek, ağlamak, ruh, toprağa, vurmak, vurulmak, sela, ölüm, taziye
    after: dede, anneanne, babaanne, nine, baba, anne, teyze, amca, dayı, hala, akraba
  against:
    before: >-
      yalın, ne, hasta, hamile, mutlu, bir, bi, şey, gibi, yok, var, sahip, emin, pişman, memnun, şok, aşık, gelin, deprem, yangın, kaza, sabah, akşam, gece, çok, iyi, kötü,
      sebep, neden, fark, belli, nasıl, öyle, böyle, evde, orda, yanımda, burada, kan, bebeğim, çocuğum, kızım, oğlum, ölmüş, vefat, tuhaf, garip, rahatsız, teslim
    forms: olan, olarak, olup, olsun, olsa, olur, olabilir, olmalı, olmuyor, olmadı, olmuyordu
- word: ölü
  rivals: ölüm, ölmek, olmak
  usually: word
  against:
    forms: ölüm, ölümü, ölümün, ölüme, ölümden, ölümle, ölümde, ölümünü, ölümünden, ölümüne, ölümler, ölümünde
- word: su
  rivals: şu
  usually: word
  against:
    after: >-
      an, anda, adam, kadın, çocuk, sıralar, aralar, şekilde, ara, günlerde, taraf, kız, herif, saat, iş, ev, kapı, yol, bizim, meşhur, eski,
      hafta, cuma, cumartesi, pazar, pazartesi, salı, çarşamba, perşembe, dakika, konu, mesele, rüya, köşe
  for:
    after: içmek, vermek, akmak, basmak, dolmak, istemek, birikintisi, kenarı, şişesi
    before: bardak, soğuk, sıcak, berrak, bulanık, temiz, kirli
- word: diş
  rivals: dış
  usually: word
  against:
    forms: dışında, dışına, dışından, dışı, dışta, dışındaki, dışındaydım, dıştan, dışarda
    after: kapı, dünya, cephe, duvar, görünüş, ses, taraf, hatlar
  for:
    before: tane, iki, ön, altın, takma
    near: ağız, dökülmek, çürük, sallanmak, dişçi, çekmek, kırılmak, dolgu, ağrımak
- word: diş
  rivals: dişi
  usually: word
  against:
    after: aslan, kedi, köpek, kurt, kaplan, kuş, bir, geyik, ayı, at
- word: kuş
  rivals: kusmak, küsmek, küs
  usually: word
  against:
    forms: kustu, kustum, kusmuş, kusmuşum, kustuk, kustular, kusmuştu
    before: bana, benimle, onunla
  for:
    before: bir, bi, beyaz, siyah, küçük
- word: küsmek
  rivals: kusmak
  usually: other
  for:
    before: bana, ona, bize, benimle, birbirimize, anneme
    near: barışmak, konuşmak, darılmak, kavga
- word: göl
  rivals: gol
  usually: word
  against:
    after: atmak, yemek, olmak
    near: maç, futbol, kaleci, top
- word: saç
  rivals: saçmak, sac
  usually: word
  against:
    forms: saçtı, saçtım, saçmış, saçtılar
    near: yufka, gözleme, bazlama, pişirmek, lavaş
- word: cam
  rivals: çam
  usually: word
  against:
    after: ağaç, orman, kozalak, koku, dal
    near: orman, kozalak
- word: kır
  rivals: kırmak, kir, kira
  usually: other
  for:
    forms: kırlar, kırda, kırlarda, kırlara, kırdaydım, kırdaydık
    after: çiçek, ev, düğün
- word: yaş
  rivals: yas, yasa
  usually: word
  against:
    after: tutmak, ev, ilan
- word: düşmek
  rivals: duş, düş
  usually: word
  against:
    forms: duş, duşta, duşa, duşu, duştan, duştaydım, duştayken, duşun
- word: ayı
  rivals: ay
  usually: word
  against:
    before: >-
      ocak, şubat, mart, nisan, mayıs, haziran, temmuz, ağustos, eylül, ekim, kasım, aralık, ramazan, bal, geçen, bu, son, kış, yaz, altı, dokuz,
      gökyüzündeki, gökteki, doğum, iki, üç, dört, beş, yedi, sekiz, birkaç, sayı
    after: geçti, geçmiş, aşkın, doldurmak, kalmak
    near: yıl, sene, hafta, hamilelik, askerlik, taksit, gökyüzü, yıldız, dolunay, hilal, parlak, parlamak, güneş, gök, tutulmak, seyretmek
    forms: ayın, ayında, ayına, ayını, ayından, ayım, ayımda, ayındaydım, ayımdaydım
  for:
    forms: ayıyı, ayıya, ayının, ayılar, ayıdan, ayıyla
    after: görmek, vardı, bana, beni, bize, bizi, çıkmak, girmek, peşime, birden
    near: orman, kovalamak, saldırmak, pençe, kaçmak, boz, kutup, mağara, yavru
- word: kurt
  rivals: kurmak, kur
  usually: word
  against:
    before: sofra, çadır, hayal, masa, yuva, düzen, iş, kamp, tuzak, saat, alarm, sofrayı, masayı, çadırı, iletişim, bağ
    forms: kurdum, kurduk, kurdular
- word: kaymak
  rivals: kaya
  usually: other
  for:
    forms: kayan, kayar, kayarak, kayarken, kayıp
- word: ölmüş
  rivals: ölmek, olmak
  usually: other
  for:
    after: &kin >-
      olan, anne, baba, dede, nine, anneanne, babaanne, eş, koca, kardeş, abi, abla, teyze, amca, dayı, hala, akraba, arkadaş, kaynana,
      kayınvalide, kayınpeder, komşu, oğul, kızım, kuzen, yenge, enişte, biri, birisi, insan, kişi, kimse, yakın, sevgili, kedi, köpek,
      kuş, balık, fare, yılan, hayvan, bebek, çocuk, adam, kadın
  against:
    before: anne, baba, dede, kardeş, abi, abla, eş, ben, ne, hasta
    forms: ölmüşüm, ölmüştü, ölmüştüm, ölmüşler, ölmüşüz
- word: ölen
  rivals: ölmek, olmak
  usually: other
  for:
    after: *kin
  against:
    forms: olan
- word: kuma
  rivals: kum
  usually: other
  for:
    after: gelmek, getirmek, almak, olmak
    before: üstüme, üzerime
- word: tipi
  rivals: tip
  usually: word
  for:
    near: kar, fırtına, soğuk, rüzgar, dağ
- word: kışla
  rivals: kış
  usually: word
  for:
    near: asker, komutan, askerlik, nöbet
- word: kalkan
  rivals: kalkmak
  usually: other
  for:
    near: kılıç, zırh, savaş, mızrak, ok
- word: sandık
  rivals: sanmak
  usually: word
  against:
    after: şey, kişi, yer, adam, kadın, kadar, gibi
    before: öldü, olduğunu, öyle, biz, geldi, gitti, bitti
- word: kuran
  rivals: kurmak
  usually: word
  against:
    before: sofra, sofrayı, çadır, hayal, tuzak, şirketi
- word: dolmuş
  rivals: dolmak
  usually: other
  for:
    forms: dolmuşa, dolmuşta, dolmuştan, dolmuşu, dolmuşun, dolmuştaydım, dolmuşla
    after: beklemek, durak, şoför, gelmek
- word: cam
  rivals: cami
  usually: other
  for:
    after: kırmak, kırılmak, açmak, silmek, kapatmak, kırık, patlamak, çatlamak, tıklatmak
    before: tamlayan
    forms: camin, camini, camina, caminda, camindan
- word: hal
  rivals: halı
  usually: word
  against:
    before: kırmızı, yerde, yerdeki, uçan, büyük, bir, yeni
    after: alt, üst, yıkamak, sermek, silkelemek, dokumak, süpürmek, üstünde, üzerinde, saha
- word: elmas
  rivals: elma
  usually: word
  against:
    near: yemek, ısırmak, ağaç, çürük, kırmızı
- word: boyun
  rivals: boy
  usually: word
  against:
    forms: boyunda, boyuna, boyunu, boyundan, boyundaydı, boyundaki
- word: örmek
  rivals: ordu
  usually: word
  against:
    near: asker, savaş, düşman, komutan, tank
- word: yoğurt
  rivals: yoğurmak
  usually: word
  against:
    before: hamur
- word: kış
  rivals: kişi
  usually: other
- word: halay
  rivals: hala
  usually: word
  against:
    after: sarılmak
- word: çizme
  rivals: çizmek
  usually: word
  against:
    forms: çizmeye, çizmek, çizmeden
    before: resim
- word: kazma
  rivals: kazmak
  usually: word
  against:
    forms: kazmaya, kazmadan
    before: çukur, mezar, toprağı, kuyu
- word: dövme
  rivals: dövmek
  usually: word
  against:
    forms: dövmeye, dövmeden
    before: beni, onu
- word: sarma
  rivals: sarmak
  usually: word
  against:
    forms: sarmaya, sarmadan
- word: dolma
  rivals: dolmak
  usually: word
  against:
    forms: dolmaya, dolmadan
- word: yazma
  rivals: yazmak
  usually: other
  for:
    forms: yazmam, yazmamı, yazmamın
    near: oyalı, baş, örtmek, bağlamak, beyaz
  against:
    before: nesne
    after: lazım, gerek, gerekmek, istemek, söylemek, için
    near: kalem, kağıt, defter, isim, mektup, cevap
    forms: yazmaya, yazmayı, yazmadan
- word: bağlama
  rivals: bağlamak
  usually: other
  for:
    near: çalmak, türkü, saz
- word: kıyma
  rivals: kıymak
  usually: word
  against:
    forms: kıymaya, kıymadan
- word: kola
  rivals: kol
  usually: word
  against:
    before: kol, sağ, sol
- word: şurup
  rivals: sürmek
  usually: other
  for:
    near: içmek, öksürük, ilaç, kaşık
- word: dilim
  rivals: dil
  usually: other
  for:
    before: bir, bi, iki, üç, birkaç, ince
    after: pasta, ekmek, karpuz, peynir, kek, limon, börek, dilim

- word: küp
  rivals: küpe
  usually: other
  for:
    after: çarpmak, koymak, doldurmak
    near: kazmak, kazma, gömü, define, turşu, pekmez, toprak
  against:
    near: kulak, takmak, kolye, kuyumcu
- word: tas
  rivals: taş
  usually: other
  for:
    after: çorba, su, süt, yoğurt, ayran, pekmez
    near: hamam
- word: dokumak
  rivals: dökmek
  usually: other
  for:
    near: halı, kilim, tezgah, kumaş, iplik
- word: kir
  rivals: kırmak, kır, kira
  usually: other
  for:
    near: yıkamak, temizlemek, silmek, pas, leke, tırnak
- word: çığ
  rivals: çiğ
  usually: other
  for:
    after: düşmek, altında, kopmak
    near: dağ, kar, kayak, yamaç
- word: kazmak
  rivals: kazımak
  usually: word
  against:
    near: tırnak, jilet, boya, isim, saç, bıçak
- word: iş
  rivals: ise
  usually: other
  for:
    after: gitmek, geç, girmek, başlamak, gelmek, yetişmek, almak, dönmek
- word: donmak
  rivals: dönmek
  usually: other
  for:
    before: kan, el, ayak, göl, su, ekran, telefon
    after: kalmak
    near: soğuk, buz, kar, ayaz, kış, üşümek
- word: ad
  rivals: adım
  usually: other
  for:
    forms: adımı, adımla, adımın
    after: yazmak, silinmek, okunmak, geçmek
  against:
    after: atmak
    before: ilk, son
- word: yarış
  rivals: yarı
  usually: word
  against:
    forms: yarısını, yarısına, yarısında, yarısından, yarısının, yarısı, yarısıydı
  for:
    before: at, koşu, araba, bisiklet, yüzme
- word: kan
  rivals: kanmak
  usually: word
  against:
    before: ona, sana, bana, yalanına, sözüne, sözlerine, hemen
- word: yol
  rivals: yolmak, yollamak
  usually: word
  against:
    before: tavuğu, saçımı, saçını, saçlarımı, saçlarını, otları, tüylerini, mesaj, bana, ona
- word: bit
  rivals: bitmek
  usually: word
  against:
    forms: bitti, bitmiş, bitmişti, bittim, bitse, bitsin, biter
    after: artık
- word: ok
  rivals: okumak
  usually: word
  against:
    forms: oku, okun
    after: dedi, diye, diyor
  for:
    near: yay, fırlatmak, saplanmak, atmak, hedef
- word: ön
  rivals: on
  usually: other
  for:
    before: en
    after: diş, kapı, koltuk, sıra, taraf, cam, bahçe, masa
- word: yemek
  rivals: yedi
  usually: other
  for:
    forms: yedim, yedik, yediler, yedin, yediğim, yediğimi
    before: nesne, yalın
  against:
    before: saat, on, yirmi, otuz, kırk, elli, altı, tam
    after: yalın, yaş
- word: kafes
  rivals: kafe
  usually: word
  against:
    near: kahve, garson, oturmak, çay, masa
  for:
    forms: kafes, kafeste, kafesi, kafesin, kafese, kafesten

# The same lemma, another sense

- word: yüz
  usually: word
  against:
    before: eksi, artı, sınavdan, yazılıdan, yastığın, yorganın, iki, üç, dört, beş, altı, yedi, sekiz, dokuz, bin, birkaç, sayı, suyun, denizin, binanın, dağın, kağıdın, yer, ön, arka, öteki, diğer
    near: bin, sayısı
    after: soru, koyun, gün, günlük, hafta, dakika, kilometre, yıllık, senelik, aşkın, altmış, yetmiş, seksen, doksan, katlı, basamak, adım, numara, sayfa, parça, lira, tl, dolar, euro, bin, metre, kişi, tane, yıl, sene, kere, kez, defa, elli, kilo, gram, kat, yirmi, otuz, kırk, on, yaşında, puan, milyon, sayı, liralık
    forms: yüzde, yüzden, yüzlerce
- word: ay
  usually: word
  for:
    after: vardı, doğmak, parlamak, gökyüzünde, yürümek
    near: astronot, uzay, roket, gökyüzü, yıldız, dolunay, hilal, parlak, parlamak, güneş, gök, bulut, ışık, kocaman, yuvarlak
  against:
    forms: aydayım, aydaydım, aydayız, ayım, ayımız, ayımdayım, ayındaydı, ayındaymış, ayındayım, ayda, aydır, aylar, aylardır, aylarda, ayında, aydan, aylardan, ayımda, ayındaydım, ayımdaydım, aylarında
    before: >-
      bir, bi, iki, üç, dört, beş, altı, yedi, sekiz, dokuz, on, sayı, birkaç, kaç, geçen, bu, her, son, gelecek, önümüzdeki, buçuk, ilk, o,
      ocak, şubat, mart, nisan, mayıs, haziran, temmuz, ağustos, eylül, ekim, kasım, aralık, ramazan, geçtiğimiz, aynı,
      birinci, ikinci, üçüncü, dördüncü, beşinci, altıncı, yedinci, sekizinci, dokuzuncu
    after: >-
      önce, sonra, evvel, boyunca, oldu, olmuş, geçti, geçmiş, kadar, içinde, son, kaldı, ne, ben, pardon, dedim, ay, inanmıyorum, sürmek,
      inanamıyorum, allahım, kız, on, yirmi, sayı, başı, nasıl, valla, kızlar, allah, anlatamam, bir, bi, yok, iç, yazık, vallahi, yemin, canım
    near: hafta, yıl, sene, maaş, kira, hamile
- word: dolu
  usually: other
  for:
    forms: doluya, doludan, dolunun, dolular
    after: yağmak, tane, vurmak, yağış, fırtına
    before: yağan, büyüklüğünde, gökten
- word: ocak
  usually: word
  against:
    before: sayı
    after: ay, sayı, şubat
    near: zam, kira, yılbaşı, şubat, aralık, yıl, sene
- word: mısır
  usually: word
  against:
    forms: mısırda, mısıra, mısırdaydım, mısırdayım, mısırdaymışım, mısırdaydık
    near: piramit, firavun, nil, çöl
- word: pazar
  usually: word
  against:
    after: gün, sabah, akşam, gece, kahvaltı
    before: bu, geçen, her, cumartesi
- word: hala
  usually: other
  for:
    forms: halam, halamı, halama, halamın, halamla, halamda, halamdan, halamlar, halamlara, halamlarda, halamların, halası, halasının, halalarım, halamız, halamdı, halammış
- word: koca
  usually: word
  against:
    forms: koca
  for:
    before: karı
- word: eş
  usually: word
  against:
    after: zamanlı, dost, anlamlı, değer
- word: ben
  usually: other
  for:
    forms: benler, benleri, benlerim
    before: yüzümdeki, yanağımdaki, çenemdeki, boynumdaki, kolumdaki, sırtımdaki, elimdeki
    after: çıkmış, çıkmıştı, çıkıyor, çıkıyordu
- word: kız
  usually: word
  against:
    before: hadi, haydi, ay, ayol, bak, aman
    after: bu, sen, nerdesin, hayırdır
  for:
    before: bir, bi, küçük, genç
- word: kat
  usually: word
  against:
    after: daha, kat, büyük, fazla
- word: saat
  usually: word
  against:
    before: iki, üç, dört, beş, altı, yarım, sayı, birkaç, kaç, geç, erken, buçuk, o, bu, aynı, sabah, gece, akşam
    after: sonra, önce, boyunca, sayı, kaç, iki, üç, dört, beş, altı, yedi, sekiz, dokuz, on, geç, gece, sabah, kadar, sürmek, beklemek, gibi
    forms: saatlerce, saatlerde, saatlerinde, saatte, saatlerdir, saattir
- word: el
  usually: word
  against:
    forms: elimde, elinde, ellerinde, elime, eline, elimdeki, elindeki, elimden, elinden, elde, elimle, eliyle, ellerimle, elden
    after: tavla, okey, iskambil, pişti, batak, ateş, silah
  for:
    near: yara, kesik, kına, kanamak, ısırmak, yanmak, sokmak
- word: baş
  usually: other
  for:
    forms: başım, başımı, başımın, başımdan, başıma, başımda
    near: ağrımak, kesik, kopmak, kanamak, kesmek, kel, okşamak, örtmek, eğmek
- word: dil
  usually: word
  against:
    before: yabancı, bilmediğim, başka, anlamadığım, farklı, hangi
    forms: dilde, dilinde
- word: yol
  usually: word
  against:
    forms: yoluyla, yolla
    before: başka, tek, çıkar, çözüm
- word: kara
  usually: other
  for:
    forms: karaya, karada, karayı, karadan
- word: bağ
  usually: other
  for:
    forms: bağda, bağdayız, bağdaydık, bağdaydım, bağdan
    near: üzüm, bahçe, asma, köy, salkım
- word: çay
  usually: word
  otherwise: dere
  against:
    after: kenar, kıyı, boyunca, yatağı
- word: sıra
  usually: other
  for:
    after: beklemek, girmek
    near: sınıf, okul, kuyruk, beklemek
  against:
    before: o, bu, ara, yanı, tam
- word: top
  usually: word
  against:
    after: top
    before: nur, top
- word: satır
  usually: other
  for:
    near: kasap, kesmek, bıçak, et, doğramak
- word: araç
  usually: word
  against:
    forms: aracı, aracılığıyla
- word: tatlı
  usually: other
  for:
    forms: tatlılar, tatlıyı, tatlıları, tatlıdan, tatlısı, tatlının
    after: yemek, yapmak, ikram, dağıtmak, tabak, tepsi, almak, pişirmek
    before: şerbetli, sütlü, tepsi, tabak
- word: hava
  usually: word
  against:
    forms: havada, havaya, havadan, havalara, havası
- word: dünya
  usually: other
  for:
    near: uzay, uzaylı, gezegen, dönmek, yukarıdan, yukardan, küre, ay, yıldız
- word: cephe
  usually: word
  against:
    before: dış, ön, arka, tamlayan
- word: sınıf
  usually: word
  against:
    before: birinci, ikinci, üçüncü, son, orta, sayı
- word: dev
  usually: other
  for:
    forms: devler, devi, devin, devle, devden, devlerin
    after: beni, bana, vardı, gelmek, kovalamak, gördüm, çıkmak
  against:
    after: bir, bi, gibi
- word: deli
  usually: word
  against:
    after: gibi, olmak, etmek, dolu
- word: vurmak
  usually: word
  against:
    before: kıyıya, karaya, güneş, ışık, yüzüme, dışa, açığa
- word: kesmek
  usually: word
  against:
    before: yol, ön, söz, nefes, ses, umut, ilişki, buz, konuşmayı, ağlamayı, irtibat, ayak
- word: saymak
  usually: word
  against:
    forms: sayılır, sayılmaz, sayılırdı
- word: okumak
  usually: word
  against:
    before: üniversite, lise, okul, üniversitede, meydan
- word: çalışmak
  usually: word
  against:
    before: mastar, araba, makine, telefon, asansör, motor
- word: aramak
  usually: word
  against:
    before: telefonla, telefondan, görüntülü, polisi, ambulansı, itfaiyeyi
- word: bulmak
  usually: word
  against:
    before: fırsat
    near: kendimi, kendimizi
- word: kaybolmak
  usually: word
  against:
    before: birden, aniden, ortadan, gözden
- word: sarılmak
  usually: word
  against:
    before: battaniyeye, beze, kefene, havluya, çarşafa, kağıda, örtüye, kundağa, yorgana
- word: uyumak
  usually: word
  against:
    after: rüyamda, önce
    before: tekrar, geri, gece
- word: kuyruk
  usually: word
  against:
    near: beklemek, sıra, gişe, kasa, bilet
- word: yaş
  usually: other
  for:
    near: göz, yanak, akmak, süzülmek
- word: kıyı
  usually: word
  against:
    after: köşe
- word: hakim
  usually: word
  against:
    after: olmak, değil
    before: sessizlik, renk
- word: şahit
  usually: word
  against:
    after: olmak
- word: bebek
  usually: word
  against:
    before: göz
- word: tepe
  usually: word
  against:
    forms: tepemde, tepeme, tepemden, tepemizde, tepemize, tepesinde, tepesine, tepesinden, tepesindeydim
    after: tırnağa, takla
- word: ağız
  usually: word
  against:
    before: mağaranın, kuyunun, kapının, yol, tünelin, çuvalın, şişenin
- word: dal
  usually: word
  against:
    before: sigara, spor, bilim
- word: boğaz
  usually: word
  otherwise: boğaziçi
  against:
    near: vapur, köprü, istanbul, deniz, yalı, manzara, tekne
- word: perde
  usually: word
  against:
    before: sis
- word: hortum
  usually: word
  against:
    near: fil, sulamak, yıkamak, musluk, itfaiye, bahçe
- word: ateş
  usually: word
  otherwise: hastalık
  for:
    before: içime, içine, yüreğime, yüreğine
  against:
    forms: ateşim, ateşimi, ateşimin
    after: düşmek, ölçmek
    before: kızımın, oğlumun, çocuğun, bebeğin, bebeğimin, çocuğumun
- word: ateş
  usually: word
  against:
    after: etmek, edilmek, açmak
- word: yazılı
  usually: other
  for:
    forms: yazılısı, yazılıya, yazılıda, yazılıdan, yazılısına, yazılısında, yazılısından,  yazılıdaydım
    before: matematik, fizik, kimya, tarih, edebiyat, ingilizce
- word: hoca
  usually: word
  otherwise: öğretmen
  against:
    near: sınav, sınıf, okul, ders, üniversite, lise, tahta, ödev, tez, matematik, öğrenci, kağıt, amfi, soru
- word: kaybolmak
  usually: word
  otherwise: kaybetmek
  against:
    before: çanta, küpe, yüzük, anahtar, cüzdan, telefon, ayakkabı, para, eşya, teki, kolye, araba, valiz, bavul, bilezik, kimlik, pasaport, bilet
- word: kasa
  usually: other
  for:
    near: şifre, kilit, çelik, soymak, hırsız, banka, altın
- word: kepçe
  usually: word
  otherwise: ekskavatör
  against:
    near: yıkmak, enkaz, inşaat, kazmak, duvar, bina, toprak
- word: kurt
  usually: word
  otherwise: kurtçuk
  against:
    near: pilav, elma, meyve, kımıl, kıvıl, pirinç, tabak, kiraz, peynir, çürük
  for:
    near: orman, ulumak, sürü, kuzu, koyun, saldırmak, kovalamak, dağ, kar
- word: deri
  usually: word
  against:
    after: ceket, çanta, mont, koltuk, ayakkabı, diye, kaplı
    before: ne
- word: tablet
  usually: word
  otherwise: ilaç
  against:
    near: ilaç, hap, kutu, yutmak, reçete
- word: günlük
  usually: other
  for:
    forms: günlüğüm, günlüğümü, günlüğüme, günlüğümde, günlüğü, günlüğünü, günlüğümün, günlükler, günlüklerim, günlüklerimi
    after: okumak, bulmak
- word: sokmak
  usually: other
  for:
    near: arı, akrep, yılan, örümcek, böcek, sivrisinek, sinek, kovan, çıyan
- word: yanmak
  usually: word
  against:
    before: mangal, tütsü, ışık, lamba, mum, soba, ocak, ateş, şömine, floresan, fener, far, sigara, göz, yüz, boğaz, kandil, ampul
    after: sönmek
- word: tutuşmak
  usually: word
  against:
    before: ele, kavgaya, bahse, güreşe
- word: batmak
  usually: word
  against:
    before: iğne, diken, cam, ayak, el, parmak, göz, çivi, kıymık
- word: çökmek
  usually: word
  against:
    before: diz, yere, dibine, üstüme, göğsüme, karanlık, sis, sessizlik, akşam, ağırlık, hüzün, içime, koltuğa, yanına, yanıma, omuz, yüz, göz
- word: donmak
  usually: other
  for:
    near: soğuk, buz, kar, ayaz, kış, üşümek
- word: titremek
  usually: other
  for:
    near: soğuk, buz, kar, ayaz, kış, ıslak
- word: ses
  usually: other
  for:
    before: bir, bi, garip, tuhaf, korkunç, tanıdık, ince, kalın
    after: duymak
- word: servis
  usually: word
  against:
    after: yapmak, etmek, tabak
    near: hasta, hemşire, doktor, nöbet, garson
- word: numara
  usually: word
  against:
    after: yapmak, ayakkabı, büyük, küçük
- word: asma
  usually: other
  for:
    forms: asmalar, asmanın, asmaların, asmaları, asmadan, asmada
    near: üzüm, bağ, salkım, çardak
- word: çakmak
  usually: word
  against:
    before: şimşek, çivi
- word: dağıtmak
  usually: word
  against:
    before: ortalığı, kafa, saç, evi, odayı
- word: örgü
  usually: word
  otherwise: belik
  against:
    forms: örgüm, örgümü, örgülerim, örgülü, örgülerimi
    near: saç
- word: çıplak
  usually: word
  against:
    before: dal, ağaç, duvar, dağ, tepe
    after: göz, el, ampul, duvar, dal, ağaç
- word: kale
  usually: word
  otherwise: futbol
  against:
    near: maç, top, gol, saha, şut, takım, penaltı, kaleci
- word: akrep
  usually: word
  against:
    near: yelkovan, burç
- word: koç
  usually: word
  against:
    near: basketbol, voleybol, takım, antrenman, yaşam, burç
- word: diş
  usually: word
  against:
    after: sarımsak
- word: kar
  usually: word
  against:
    after: pay, oran, zarar, marj
    near: satış, ticaret, hisse
- word: ağ
  usually: word
  against:
    forms: ağa, ağam, ağır, ağlar, ağla
- word: kupa
  usually: word
  otherwise: fincan
  against:
    near: kahve, çay, içmek, kulp
- word: kanal
  usually: word
  against:
    near: televizyon, kumanda, tedavi, diş, youtube, haber
- word: patlamak
  usually: word
  against:
    before: fişek, fermuar, balon, ampul, dikiş, sivilce, dudak, kulak, boru, mısır, poşet, flaş, top, lamba
- word: motor
  usually: word
  otherwise: makine
  against:
    near: tekne, kayık, araba, uçak, gemi, kaput, kürek, vapur
- word: korkuluk
  usually: word
  otherwise: tırabzan
  against:
    near: çatı, balkon, merdiven, köprü, teras, tutunmak, yaslanmak, güverte, kenar, iskele
- word: tüy
  usually: word
  against:
    near: kedi, köpek, okşamak, mırlamak, tavşan, kuzu, at
- word: zil
  usually: word
  otherwise: okul
  against:
    near: okul, sınıf, ders, teneffüs, lise, öğretmen
- word: iskele
  usually: word
  otherwise: inşaat
  against:
    near: inşaat, şantiye, kat, tuğla, sıva, usta
