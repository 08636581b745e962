signs:
  aries:
    crystal: tigers_eye
    interpretation: >-
      Koç genellikle önce atlar, sonra düşünür; duraksıyorsan bu konu senin için önemli olmalı. Sırf beklemek sıkıcı diye bir kapıyı seçme. Kimseyle yarışmıyor olsaydın hangisine yürürdün, onu sor.
    affirmation: Acele etmeden de cesur olabilirim.
  taurus:
    crystal: diaspore
    interpretation: >-
      Boğa için bildiği sedir, bilmediği saraydan rahattır. Kararsızlığın, bir şeyi seçmekten çok bir şeyi bırakmakla ilgili olabilir. İki yolda da sıradan bir gününün nasıl geçtiğini hayal et; hangisinde için genişliyor?
    affirmation: Kendi hızımda, içime sinerek seçiyorum.
  gemini:
    crystal: clear_quartz
    interpretation: >-
      İkizler iki tarafın da avukatıdır, üstelik ikisini de çok iyi savunur. Bir görüş daha almak duruşmayı uzatmaktan başka işe yaramayabilir. Seçenekleri yüksek sesle anlat ve hangisinde sesinin canlandığını dinle.
    affirmation: Bütün seslerin arasında kendi sesimi tanıyorum.
  cancer:
    crystal: chalcedony
    interpretation: >-
      Yengeç karar verirken masaya bütün sevdiklerini oturtur. Kim üzülür, kim alınır derken kendi sandalyen boş kalmış olabilir. Kimsenin kırılmayacağını bilseydin ne isterdin? Cevabı uygulamasan bile duymaya değer.
    affirmation: Kararlarımda benim de söz hakkım var.
  leo:
    crystal: citrine
    interpretation: >-
      Aslan bazen yakışanla içinden gelen arasında kalır. Yanılırsan herkes görecekmiş gibi hissediyor olabilirsin. Kimseye anlatamayacak olsaydın hangisini seçerdin? Yüreğin o soruda daha rahat konuşur.
    affirmation: Alkışa göre değil, yüreğime göre seçiyorum.
  virgo:
    crystal: malachite
    interpretation: >-
      Başak kusursuz seçeneği arar, her seçenekte de bir pürüz bulur. Artılar ve eksiler listen çoktan dolmuş olabilir. Hangisinin kusursuz olduğunu değil, hangisinin kusuruyla daha rahat yaşayabileceğini sor.
    affirmation: Yeterince iyi bir karar bana yeter.
  libra:
    crystal: carnelian
    interpretation: >-
      Terazi her iki kefenin de hakkını gördüğü için zor seçer; bu bir kusur değil, incelik. Ama kefeler hiç kıpırdamıyorsa eksik olan ağırlık senin isteğin olabilir. Onu da tartıya koy, ibreye yeniden bak.
    affirmation: Benim isteğimin de bir ağırlığı var.
  scorpio:
    crystal: obsidian
    interpretation: >-
      Akrep için her karar ya hep ya hiçtir; eşikte bu yüzden uzun durursun. Belki cevabı seziyor, yalnızca bedeline hazırlanıyorsun. Gemileri yakmadan atabileceğin küçük bir adım var mı, önce ona bak.
    affirmation: İçten içe bildiğime kulak veriyorum.
  sagittarius:
    crystal: fluorite
    interpretation: >-
      Yay’a zor gelen bir yolu seçmek değil, öbür yolların hepsinden vazgeçmektir. Oysa kavşakta beklerken hiçbirinin manzarası görünmüyor. Hangisi seni olmak istediğin insana yaklaştırıyor? Okunu o soruya göre çevir.
    affirmation: Seçmek de özgürlüğümün bir parçası.
  capricorn:
    crystal: turquoise
    interpretation: >-
      Oğlak bir karar verirken on yıl sonrasının hesabını da tutar. “Gereken” ile “istediğim” ayrı yönleri gösteriyor olabilir. Her seçim taşa kazınmaz; hangisini bir süre deneyip gerekirse geri dönebileceğine bak.
    affirmation: Yolumu yürürken de düzeltebilirim.
  aquarius:
    crystal: opal
    interpretation: >-
      Kova’ya iki seçenek sunulunca aklı üçüncüye gider. Belki de karar veremiyorsun, çünkü sorunun kendisi sana dar geliyor. Onu kendi sözcüklerinle baştan yaz; yalnız bu kez ne düşündüğünün yanına ne hissettiğini de ekle.
    affirmation: Kendi sorumu sormakta özgürüm.
  pisces:
    crystal: labradorite
    interpretation: >-
      Balık’ın simgesinde iki balık ayrı yönlere yüzer; bu hâl sana yabancı değil. Akıntının senin yerine seçmesini bekliyor olabilirsin. Bir geceyi, kararını vermiş gibi geçir; sabah içinde ferahlık mı var, sızı mı, ona bak.
    affirmation: Sezgime güveniyor, küreği elime alıyorum.
later:
  - interpretation: >-
      Yazı tura atmanın sırrı, para havadayken hangi yüzü dilediğini fark etmektir. Sonucuna uymak zorunda olmadığın küçük bir deneme yap. İçinden geçen “keşke” ya da “oh”, uzun listelerden daha açık konuşabilir.
    affirmation: İçimden geçen ilk sesi de hesaba katıyorum.
  - interpretation: >-
      Siste yürüyen yolun sonunu görmez, birkaç adım ötesini görür; yürüdükçe o birkaç adım da ilerler. Bütün kararı bugün vermen gerekmeyebilir. Sana biraz daha bilgi getirecek en küçük adım hangisi?
    affirmation: Yolun tamamını görmeden de bir adım atabilirim.
  - interpretation: >-
      Bazı kararlar ham meyve gibidir, çekiştirince dalıyla birlikte gelir. “Henüz bilmiyorum” da dürüst bir cevaptır. Yeniden düşünmek için kendine bir gün belirle ve o güne kadar dalı rahat bırak.
    affirmation: Bilmediğim yerde sakince durabiliyorum.
  - interpretation: >-
      Herkese danışınca insanın içi pazar yerine döner. Aklındaki cümlelerin hangisi kimin sesiyle konuşuyor, bir ayıkla. Hepsi evine gidince geriye kalan alçak ses, büyük ihtimalle seninkidir.
    affirmation: Hayatımın sorularında son söz benim.
  - interpretation: >-
      İki şey arasında bu kadar kalıyorsan belki ikisinde de sevdiğin bir yan vardır. Biri doğru, öbürü felaket olmak zorunda değil. Seçmediğin için biraz üzülmeye izin verirsen seçmek kolaylaşabilir.
    affirmation: Hangi yolu seçersem seçeyim, kendi yanımdayım.
  - interpretation: >-
      Aynı ikilemi bir arkadaşın anlatsaydı ona ilk ne sorardın? İnsan başkasının düğümünü daha kolay görür. Meseleni onun ağzından yaz, altına da kendi cevabını ekle.
    affirmation: Başkalarına verdiğim aklı kendimden esirgemiyorum.
