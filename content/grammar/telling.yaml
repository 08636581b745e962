# How a dream is set apart from the waking life around it. Phrases are written like idioms. See docs/finder.md.

# The dream begins with the clause that holds one of these.
opening: rüyamda, rüyada, düşümde, kabusumda, rüyamın başında

# Failing that, it begins after one of these.
announcing: >-
  rüya görmek, rüyayı görmek, rüyalar görmek, kabus görmek, düş görmek, rüyama girmek, rüyama gelmek, bunu gördüm, şunu gördüm, şunları gördüm,
  gelelim rüyaya, rüyaya gelmek, rüyama gelince, rüyam şu, rüyam şöyle, rüya şu, rüya şöyle, arada gördüm, saçma bir şey gördüm, saçma bişey gördüm, anlatayım, dalmışım, içim geçmiş,
  ondan herhalde, ondan olacak, ondan galiba, ondan sanırım, etkisiyle olacak

# Or after one of these, if she has spoken of her day.
sleeping: >-
  sızmışım, sızdım, uyumuşum, uyudum, uykuya dalmak, yattım, yattıktan sonra, yatağa girdim, kestirdim,
  uyuyunca, uyuyakalmışım
night: dün gece, bu gece, geçen gece, o gece, gece de, sabaha karşı

# The dream ends with the clause that holds one of these.
closing: >-
  uyandım, uyanıyorum, uyanmışım, uyanınca, uyandığımda, uyandıktan, uyanır uyanmaz, kalktığımda, sabah kalkmak, alarm çalmak, alarm çalınca,
  rüya bitmek, beni uyandırmak, uykum bölünmek, yataktan fırladım,
  diye uyandırmak, sesiyle uyandırmak, gözümü açtığımda, kan ter içinde kalktım

# After that, another dream begins with one of these.
resuming: >-
  tekrar uyudum, yine uyudum, geri uyudum, yeniden uyudum, tekrar daldım, yeniden daldım, tekrar yattım, tekrar uyuyunca, uyumuşum, dalmışım,
  ikinci rüya, ikinci rüyamda, başka rüya, sonraki rüyamda

# A sentence that opens with one of these, late in the telling, ends the dream too.
morning: sabah, sabahleyin, ertesi, bugün, yarın, kendisi, kendileri

# From here to the end of a short sentence she speaks of waking life. It may also trail its statement.
aside: >-
  gerçek hayatta, gerçek hayatımda, gerçekte, normalde, normal hayatta, bu arada, şu an, şu anda, halbuki, yaşındayım, yıllık evliyim,
  yatmadan önce, uyumadan önce, etkisindeyim, etkisinden çıkmak, haftalık hamileyim, aylık hamileyim, hayatım boyunca

# From here on she speaks to the reader.
asking: >-
  anlama gelmek, anlamına gelmek, anlamı ne, anlamını, ne demek bu, ne demek acaba, ne demektir, ne demek oluyor, neye işaret, tabiri, yorumlamak, yorumu, hayırdır, hayırlara, sevinirim, şimdiden, bilen var,
  yorumlar mısınız, yorumlar mısın, yorumlayan, rızası için, hayra yormak, sizce,
  acaba

# What comes before the dream, or a first or last sentence, is waking life if it holds one of these.
daytime: >-
  dün, bugün, bu hafta, geçen hafta, geçen ay, geçen yıl, geçen sene, geçen kış, geçen yaz, geçen gün, geçenlerde, hafta sonu, yarın, bu aralar, bu sıralar,
  son zamanlarda, son günlerde, zamandır, gündür, haftadır, aydır, yıldır, senedir, yıllardır, yıl önce, sene önce, ay önce, hafta önce, gün önce,
  merhaba, selamün, yazıyorum, yazmıyorum,
  yıl oldu, sene oldu, ay oldu, hafta oldu, gün oldu, haftaya, günden beri, aydan beri, yıldan beri, şubattan beri, geçen pazartesi, geçen salı, geçen çarşamba, geçen perşembe, geçen cuma, uyuyunca, rüyası, bu rüya, bu rüyayı, rüyaydı, rüyalarım,
  şu sıralar, şu aralar, bugünlerde, bu günlerde, son aylarda

# So is what comes before "rüyamda" if it holds one of these.
introducing: selam, evliyim, bekarım, hamileyim, nişanlıyım, emekliyim, öğrenciyim, çalışıyorum, zaten

# Late in the telling, these too begin her remarks on waking life.
remarking: >-
  şimdi, şimdilerde, çok şükür, bu ara, sabahtan beri, sabah ilk iş, yıllık evliyiz, yıllık evliyim, evliyim, bekarım, nişanlıyım, emekliyim,
  esnafım, öğrenciyim, ev hanımıyım, ondan mı, ondandır, ondan herhalde, ondan olabilir, etkisi mi, bilinçaltı, bilinçaltım, dizi izlemek, film izlemek, trip atmak, trip yapmak, derler, diyorlar doğru,
  etkisinde kalmak, aklımdan çıkmamak, tedavi görüyoruz, tedavi görüyorum, boşanma aşaması, gerçekten de,
  lohusayım, uykusuzluktan, stresten herhalde, haftada bir, ayda bir, sık sık görüyorum, elhamdülillah,
  ilk defa görüyorum, ilk kez görüyorum, yalnız yaşıyorum, tövbe tövbe, tövbe estağfurullah,
  aramız, hayatta, sağ ve sağlıklı, allah uzun ömür,
  etkilendim, hemen aradım, mı, mi, mu, mü

# As the first words of a text, these address the reader.
greetings: kanka, kankam, kızlar, hanımlar, arkadaşlar, abi, abla, evladım, yavrum, gardaş, sevgili günlük, slm, selam, selamlar, merhaba, merhabalar, mrb, hocam
