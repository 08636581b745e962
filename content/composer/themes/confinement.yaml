aims:
  calm: yeniden rahat nefes almak
  insight: seni neyin sıkıştırdığını anlamak
  action: bir çıkış yolu bulmak
  kindness: sıkıştığında kendini hırpalamamak
  release: kendine hareket alanı açmak
meanings:
  - Rüya, hareket alanının daraldığını hissettiğin bir konuyu anlatıyor olabilir.
  - İstemekle yapabilmek arasındaki mesafe açıldığında, uyku bunu bedende duyurur.
  - Bir zamanlar seni koruyan bir düzen, artık dar geliyor olabilir.
  - Çok çabalayıp yerinde sayıyormuş gibi geçen günler, geceye böyle yansır.
  - İki seçeneğin de içine sinmediği yerde insan kıpırdayamaz olur.
  - Mecburiyetlerin arasında kendi isteğine yer kalmamış olabilir.
  - Sıkıştığını fark etmek, içindeki bir yanın genişlik istediğini gösterir.
  - Bazı duvarları koşullar örer, bazılarını da yıllardır tekrarlanan bir “yapamam”.
  - Beklemekten başka bir şey yapamadığın bir iş, sabrını zorluyor olabilir.
  - Çıkışı hep aynı yerde aramak, yandaki aralığı gözden kaçırtabilir.
  - İçine attıkların çoğaldıkça içerideki yer azalmış olabilir.
questions:
  - Hayatının neresinde “başka çarem yok” diyorsun?
  - Bir karış daha yerin olsa onu neye ayırırdın?
  - Uyduğun kurallardan hangisini aslında kimse koymadı?
  - Nerede daha rahat nefes alıyorsun?
  - Kapı açık olsa ilk nereye giderdin?
  - Hangi yükümlülük sana eskisinden dar geliyor?
  - Tek başına açamadığın şeyi kiminle açabilirdin?
  - Sana biraz nefes aldıracak en küçük değişiklik ne olurdu?
  - Elinin kolunun bağlı olmadığı alan hangisi?
  - Beklemekten başka yapabileceğin ne var?
steps:
  - Pencereleri aç, kollarını iki yana uzat ve bir dakika gerin.
  - “Mecburum” dediğin bir cümleyi “seçiyorum” diye yeniden kur ve nasıl geldiğine bak.
  - Bugün gökyüzünü geniş görebildiğin bir yerde on dakika geçir.
  - Odanda ayağına dolanan tek bir eşyayı kaldır.
  - Tıkandığın konu için, saçma olanlar dahil beş çıkış yolu yaz.
  - Günlük düzeninde küçücük bir şeyi değiştir; başka bir yere otur, başka bir bardak seç.
  - Takviminde bir saati boş bırak ve kimseye söz verme.
  - Parmak uçlarından başlayarak bütün eklemlerini sırayla oynat.
  - İçinde tuttuklarını beş dakika boyunca durmadan kâğıda dök.
  - Bir durak erken in ve kalan yolu yürü.
  - Derin bir nefes al ve sesli bir “oh” ile bırak; bunu üç kez yap.
  - İlerlemeyen işi bir saatliğine bırak, bitirebileceğin küçük bir işe geç.
affirmations:
  - Her zaman küçük de olsa bir seçeneğim var.
  - Kendime nefes alacak yer açıyorum.
  - Bana dar gelen kalıplardan çıkabilirim.
  - Küçük bir kıpırtıyı da ilerleme sayıyorum.
  - Ben bu darlıktan ibaret değilim.
  - Rahat bir nefes benim de hakkım.
  - Bir kapı açılmıyorsa başkasını deneyebilirim.
  - İçimdeki genişliği kimse daraltamaz.
  - Beklerken de kendime iyi bakıyorum.
  - Zorlandığımda yardım istemekten çekinmiyorum.
  - Düğümleri sabırla, birer birer çözüyorum.
  - Kendi isteklerime de sıra veriyorum.
