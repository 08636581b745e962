signs:
  aries:
    crystal: obsidian
    interpretation: >-
      Koç’un öfkesi çıra gibidir: birden parlar, çabuk geçer. Haklı olabilirsin ama ilk cümlen haklılığını gölgeleyebilir. Önce dışarı çık, hızlı hızlı yürü; döndüğünde hâlâ söylemek istediğin şey, asıl sözündür.
    affirmation: Ateşim benim, yönünü ben seçiyorum.
  taurus:
    crystal: carnelian
    interpretation: >-
      Boğa kolay kızmaz; kızdıysa bardak damla damla dolmuştur. Bugünkü küçük olay yalnızca son damla olabilir. Susup duvar örmek yerine ilk damlayı hatırla ve neye artık razı olmadığını tek cümleyle söyle.
    affirmation: Sabrımın bir sınırı var, o sınıra saygı duyuyorum.
  gemini:
    crystal: chalcedony
    interpretation: >-
      İkizler kızınca dili keskinleşir, tartışma da kafasında saatlerce sürer. En parlak cevabı bulmak içini soğutmayabilir. Hepsini göndermeyeceğin bir mektuba yaz; sonra içinden yalnızca anlaşılmak isteyen cümleyi seç.
    affirmation: Sözümü yaralamak için değil, anlaşılmak için kullanıyorum.
  cancer:
    crystal: rhodonite
    interpretation: >-
      Yengeç’in kıskacı, en yumuşak yerine dokunulunca kapanır. Öfkenin altında “bunu benim söylememe gerek kalmamalıydı” diyen bir kırgınlık olabilir. Küsüp beklemek yorucu; seni neyin incittiğini önce kendine açıkça söyle.
    affirmation: Kırıldığımı söylemeye hakkım var.
  leo:
    crystal: hematite
    interpretation: >-
      Aslan’ı en çok hiçe sayılmak kızdırır, hele gönülden verdiği bir yerde. İçinden kükremek gelmesi anlaşılır. Ama değerini o an göremeyen biri, onu eksiltmiş de olmaz; sözünü alçak sesle söylesen de ağırlığı yerinde kalır.
    affirmation: Onurum kimsenin davranışına bağlı değil.
  virgo:
    crystal: fluorite
    interpretation: >-
      Başak’ın öfkesi çoğu zaman “yine iş bana kaldı” diye başlar. Özen gösterdiğin yerde özensizlik görmek insanın içini kaynatır. Dişini sıkıp arkalarını toplamadan önce dur; ne beklediğini açıkça söylemek de bir düzen kurmaktır.
    affirmation: Her yanlışı düzeltmek benim görevim değil.
  libra:
    crystal: lapis
    interpretation: >-
      Terazi kavgayı sevmez ama haksızlığa hiç gelemez. Kızdığın için bir de suçluluk duyuyorsan, o yükü kefeden indir. Yutkunarak korunan barışın bedelini hep aynı kişi öder; itirazını zarafetinle de dile getirebilirsin.
    affirmation: Hem nazik hem kararlı olabilirim.
  scorpio:
    crystal: aquamarine
    interpretation: >-
      Akrep’in öfkesi bağırmaz, yerin altında akan lav gibi ilerler. Güvenin zedelendiyse bunu hafife almaman doğal. Unutmak zorunda değilsin; yine de o koru avucunda tutmanın en çok kimi yaktığını bir düşün.
    affirmation: Gücümü hesaplaşmaya değil, kendime ayırıyorum.
  sagittarius:
    crystal: tigers_eye
    interpretation: >-
      Yay, önü kesilince ya da gözünün içine baka baka yalan söylenince parlar. Doğruyu söylemek senin huyun; ama ok yaydan çıkınca geri çağrılmıyor. Nişan almadan önce biraz hava al ve kişiyi değil, meseleyi hedefle.
    affirmation: Doğruyu, kırıp dökmeden de söyleyebilirim.
  capricorn:
    crystal: garnet
    interpretation: >-
      Oğlak kızınca sesi yükselmez, hava soğur. Emeğinin ya da vaktinin hafife alınması canını sıkmış olabilir. Öfkeni daha çok çalışarak bastırma; ona bir rapor gibi bak ve hangi anlaşmanın değişmesi gerektiğini oku.
    affirmation: Emeğime ve vaktime sahip çıkıyorum.
  aquarius:
    crystal: clear_quartz
    interpretation: >-
      Kova, kalıba sokulunca ve “böyle gelmiş, böyle gider” denince öfkelenir. Fişi çekip uzaklaşmak sana en temiz yol gibi görünebilir. Gitmeden önce öfkenin neyi savunduğuna bak; orada vazgeçmek istemediğin bir değer duruyor olabilir.
    affirmation: Öfkem bana neye inandığımı gösteriyor.
  pisces:
    crystal: jade
    interpretation: >-
      Balık daha kızarken karşısındakine hak vermeye başlar; öfkesi de çoğu zaman gözyaşı olup akar. Birini anlaman, yaptığına razı olduğun anlamına gelmez. Bugün mazeret bulmayı ona bırak, sen kendi tarafında dur.
    affirmation: Anlayışlıyım ve sınırlarım var.
later:
  - interpretation: >-
      Öfke, bahçe kapısındaki çıngırak gibidir: biri izinsiz girince çalar. Çıngırağa kızmak da, bütün gün onu dinlemek de gerekmez. Hangi sınırının aşıldığını bulursan sesi görevini yapmış olur.
    affirmation: Öfkemin getirdiği haberi dinliyorum.
  - interpretation: >-
      Cezve taşmak üzereyken yapılacak şey kahveyi dökmek değil, ateşten çekmektir. Cevap vermeden önce odadan çık, bir su iç, köpüğün inmesini bekle. Söyleyeceğin söz bir saat sonra da senin.
    affirmation: Hissettiğimle yaptığım arasına bir nefes koyuyorum.
  - interpretation: >-
      Öfke çoğu zaman kapıyı açan büyük kardeştir; arkasında daha küçük biri saklanır. Kırgınlık mı, korku mu, yorgunluk mu? Büyüğün sözü bitince eğilip küçüğe de ne olduğunu sor.
    affirmation: Öfkemin ardındaki duyguya da kulak veriyorum.
  - interpretation: >-
      Kızmak seni kötü biri yapmaz. “Ayıp olur” diye yutulan sözler kaybolmuyor, içeride bir yerde birikiyor. Kimsenin okumayacağı bir sayfaya, terbiyeli olmaya çalışmadan yaz; sonra istersen yırt.
    affirmation: Kızgınken de iyi bir insanım.
  - interpretation: >-
      Aynı ateş ormanı da yakar, ekmeği de pişirir; bütün fark, nerede yandığındadır. İçindeki bu güçle değiştirebileceğin küçük, somut bir şey var mı? Aklına gelmiyorsa bir dolabı boşaltıp yeniden yerleştirmek bile iş görür.
    affirmation: Gücümü yıkmaya değil, kurmaya veriyorum.
  - interpretation: >-
      Çağrıldığın her tartışmaya gitmen şart değil. Bazen ipi bırakmak, çekişmeyi kazanmaktan daha çok ferahlatır. Bu mesele gününün ne kadarını hak ediyor? Payını ver, kalanını kendine ayır.
    affirmation: Neye güç harcayacağıma ben karar veriyorum.
