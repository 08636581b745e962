# Words with more than one reading, and the signs that tell which is meant. See docs/finder.md.
#
# With `rivals`, a rule applies where the same letters can be read as one of those lemmas, and decides between them.
# Without, it decides whether the word has the symbol's sense or another.

# The same letters, another lemma

- word: at
  rivals: atmak, ata, atamak
  usually: other
  for:
    forms: at, ata, atı, atın, atlar, atları, atların, atlara, atım, atıma, atımı, atını, atına, atımız
    before: bir, bi, beyaz, siyah, kahverengi, kır, doru, yağız, kanatlı, vahşi, güzel, büyük, bembeyaz, simsiyah
    near: binmek, dörtnala, yele, kişnemek, ahır, eyer, nal, şahlanmak
  against:
    before: topu, çöpe, yere, dışarı, onu, bunu, şunu, bana, mesaj, adım, taş, kendini, aşağı, suya, denize, hemen, elinden, çöpü
    after: dedi, diyor, diyordu, diye, gitsin, artık, demiş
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
  rivals: karı
  usually: word
  for:
    forms: kar, karlar, karda, karla, karlı, kardan
    near: yağmak, erimek, beyaz, bembeyaz, soğuk, kış, buz, küremek, üşümek, lapa
  against:
    forms: karım, karımı, karıma, karımla, karımın, karımdan, karımmış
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
    before: çeyrek, gram, yarım, tam, saf, som, külçe, sahte, cumhuriyet
    after: yapılmış, yapılma, yapılmıştı, bilezik, kolye, yüzük, küpe, taç, taht, bozdurmak, saray
    near: kuyumcu, bilezik, takmak, parlamak, bozdurmak
- word: koyun
  rivals: koymak, koy, koyu, köy
  usually: word
  against:
    before: yere, buraya, oraya, şuraya, masaya, onu, bunu, kenara, bizim, küçük
    after: dedi, diye, diyordu, içinde, ortasında, meydanında, girişinde, çıkışında, dışında, yolunda, camisi, muhtarı, çeşmesi, başında, mezarlığı, imamı, kahvesi
    forms: koyu, koyunca, koyunde, koyune, koyunden
  for:
    near: sürü, kuzu, otlamak, çoban, kesmek, kurban, melemek, yün, keçi
- word: köy
  rivals: koy, koymak
  usually: word
  against:
    forms: koydu, koydum, koyduk, koymuş, koydular
    near: deniz, tekne, yüzmek
- word: kaz
  rivals: kazmak, kaza
  usually: other
  for:
    forms: kaz, kazlar, kazı, kazın, kazları, kazların, kazlara
  against:
    before: toprağı, çukur, mezar, burayı, kuyu
    after: çalışması, alanı, yapmak
- word: kazan
  rivals: kazanmak, kazmak, kaza
  usually: word
  against:
    forms: kazandı, kazandım, kazandık, kazanmış, kazanmışım, kazandılar, kazanmışız, kazanır
    before: mezar, çukur, kuyu, toprağı
- word: taş
  rivals: taşmak, taşımak, taşınmak, tas
  usually: word
  against:
    forms: taştı, taşmış, taşmıştı, taşır, taşırken, taşındı, taşındım, taşındık, taşınmış, taşınmışız, taşınmışım, taşınmıştık, taşındılar
    after: çorba, su, yoğurt, süt
  for:
    before: bir, büyük, kocaman
- word: taşmak
  rivals: taşımak
  usually: other
  for:
    near: nehir, dere, ırmak, lavabo, küvet, tuvalet, tencere, baraj, sel, klozet, göl, deniz, süt, sular, dolup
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
    after: dedi, diye, diyor, diyordu, dedim, diyorum, buraya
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
      ne, hasta, hamile, mutlu, bir, bi, şey, gibi, yok, var, sahip, emin, pişman, memnun, şok, aşık, gelin, deprem, yangın, kaza, sabah, akşam, gece, çok, iyi, kötü,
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
    after: an, anda, adam, kadın, çocuk, sıralar, aralar, şekilde, ara, günlerde, taraf, kız, herif, saat, iş, ev, kapı, yol, bizim, meşhur, eski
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
    forms: kırlar, kırda, kırlarda, kırlara
    after: çiçek, ev, düğün
- word: yaş
  rivals: yas, yasa
  usually: word
  against:
    after: tutmak, ev, ilan
- word: düş
  rivals: duş
  usually: other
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
      gökyüzündeki, gökteki
    near: gökyüzü, yıldız, dolunay, hilal, parlak, parlamak, güneş, gök, tutulmak, seyretmek
    forms: ayın, ayında, ayına, ayını, ayından, ayım, ayımda, ayındaydım, ayımdaydım
  for:
    forms: ayıyı, ayıya, ayının, ayılar, ayıdan, ayıyla
    near: orman, kovalamak, saldırmak, pençe, kaçmak, boz, kutup, mağara, yavru
- word: kurt
  rivals: kurmak
  usually: word
  against:
    before: sofra, çadır, hayal, masa, yuva, düzen, iş, kamp, tuzak, saat, alarm, sofrayı, masayı, çadırı, iletişim, bağ
    forms: kurdum, kurduk, kurdular
- word: kaymak
  rivals: kaya
  usually: other
  for:
    forms: kayan, kayar, kayarak, kayarken, kayıp

# The same lemma, another sense

- word: yüz
  usually: word
  against:
    before: iki, üç, dört, beş, altı, yedi, sekiz, dokuz, bin, birkaç, sayı
    after: lira, tl, dolar, euro, bin, metre, kişi, tane, yıl, sene, kere, kez, defa, elli, kilo, gram, kat, yirmi, otuz, kırk, on, yaşında, puan, milyon, sayı, liralık
    forms: yüzde, yüzden, yüzlerce
- word: ay
  usually: other
  for:
    forms: ay, aya, ayı, ayın
    near: gökyüzü, yıldız, dolunay, hilal, parlak, parlamak, güneş, gök, tutulmak, bulut, ışık, doğmak, kocaman, yuvarlak
  against:
    before: >-
      bir, bi, iki, üç, dört, beş, altı, yedi, sekiz, dokuz, on, sayı, birkaç, kaç, geçen, bu, her, son, gelecek, önümüzdeki, buçuk, ilk, o, ocak, şubat, mart, nisan,
      mayıs, haziran, temmuz, ağustos, eylül, ekim, kasım, aralık, ramazan, geçtiğimiz, aynı
    after: önce, sonra, evvel, boyunca, oldu, olmuş, geçti, geçmiş, kadar, içinde, sonu, sonunda, kaldı, çok, ne, ben, pardon, dedim, ay, inanmıyorum, sürmek
    near: hafta, yıl, sene, gün, maaş, kira, hamile, önce
- word: dolu
  usually: other
  for:
    after: yağmak, tane, vurmak, yağış, fırtına
    near: yağmak
- word: ocak
  usually: word
  against:
    before: sayı
    after: ay, sayı, şubat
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
    near: leke, cilt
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
    near: üzüm, bahçe, asma, köy, salkım
- word: çay
  usually: word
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
    before: nur
- word: satır
  usually: other
  for:
    near: kasap, kesmek, bıçak, et, doğramak
