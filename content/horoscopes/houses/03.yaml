area: söz ve yakın çevre
daily:
  general:
    Dilinin ucundaki: Söylenmeyi bekleyen bir cümle içinde dolanıp duruyor olabilir. Kusursuz hâlini arama; önce kâğıda, sonra istersen sahibine söyle.
    Merakının peşinden: Zihnin bugün daldan dala konan bir serçe. Onu azarlama; en çok hangi dala döndüğüne bak, yeter.
    Köşe başındaki dünya: Yenilik için uzağa gitmen gerekmiyor. Her gün geçtiğin sokakta başını kaldır; görmediğin bir balkon, duymadığın bir hikâye var.
    Sormak serbest: Boşlukları tahminle doldurmak insanı yorar. Aklında kurduğun uzun senaryonun yerine tek bir açık soru koy.
    İç sesinin tonu: Gün boyu en çok kendinle konuşuyorsun. O sesin hangi kelimeleri seçtiğini dinle; bir dostuna da böyle der miydin?
    Küçük sözlerin gücü: Bir “kolay gelsin”, bir hâl hatır günün rengini değiştirebilir. Ayaküstü sohbetleri vakit kaybı sayma.
  love:
    - Kalbe giden yol bugün sohbetten geçiyor. Cevabını gerçekten merak ettiğin bir soru sor.
    - Yazıda sesin tonu kaybolur. Kısa bir mesaja uzun anlamlar yüklemeden önce nefes al.
    - Birlikte gülebilmek hafife alınmayacak bir yakınlık. Aranızdaki şakalara iyi bak.
    - Dinlerken cevabını hazırladığını fark edersen dur. Sözünün kesilmemesi insana sarılmak kadar iyi gelir.
    - İçinden geçen güzel şeyi içinde bırakma. İki satırlık bir not günlerce cepte taşınır.
    - Seni çeken şey bir yüzden çok bir düşünme biçimi olabilir. Kiminle konuşurken saati unuttuğuna dikkat et.
  work:
    - Biriken kısa işleri tek oturuşta topla. Üç cevap, bir telefon; zihninde koca bir raf boşalır.
    - Anlatacağını yarı uzunlukta anlatmayı dene. Kısalan cümle çoğu kez güçlenir.
    - Bilmediğini söylemek işi hızlandırır. Takıldığın yeri bir bilene göster.
    - Aynı anda beş pencere açıksa dördünü kapat. Dikkatin bugün kolay dağılıyor, ona yardım et.
    - İyi fikirler yolda, sırada, bulaşık başında gelir. Not alacak bir şey elinin altında dursun.
    - Konuşulanı iki satırla yazıya dök. Herkesin aynı şeyi anladığından emin olmak rahatlatır.
  wellbeing:
    - Bildirimleri bir saatliğine sustur. Zihnin de kalabalıktan çıkıp hava almak ister.
    - Eve bu kez başka bir sokaktan dön. Küçük bir sapak düşünceleri havalandırır.
    - Kafandakileri sırasız, imlasız bir sayfaya boşalt. Okuman bile gerekmiyor.
    - Nefesini al, sonra ağır ağır ver. Birkaç solukta içindeki uğultu yavaşlar.
    - Kaydırmak yerine sayfa çevir. Kısa bir öykü, yorgun dikkate iyi gelir.
    - Ellerini ve omuzlarını silkele. Gün boyu yazdıkların, taşıdıkların orada birikiyor.
weekly:
  general:
    Söz sende: Konuşmaların, yazışmaların, kısa yolların çoğaldığı bir dönem. Her sese yetişmek yerine, senin söylemen gereken tek şeyi bul ve onu iyi söyle.
    Yeniden öğrenci ol: Acemiliğin kendine has bir neşesi var. Sırf merak ettiğin için bir şey öğren; işe yaraması şart değil.
    Yakındakilere bak: Hayat büyük ölçüde her gün selamlaştığın insanlarla örülüyor. Mahallene, komşuna, yol arkadaşlarına biraz daha dikkatle bak.
    Hikâyeni tazele: Kendin hakkında yıllardır tekrarladığın bir cümle olabilir. Hâlâ doğru mu diye yokla; değilse yenisini kurma hakkı senin.
    Zihnine ne giriyor?: Okuduğun, dinlediğin, maruz kaldığın her şey içinde bir iz bırakıyor. Sofranı seçer gibi seç; seni doyuranı çoğalt, şişireni azalt.
  love:
    - Tatlı dil bu günlerde sana yakışıyor. Beğendiğin şeyi ayrıntısıyla söyle; genel övgü unutulur, özel olanı kalır.
    - Büyük buluşmalar yerine kısa yürüyüşleri dene. Yan yana giderken konuşmak daha kolaydır.
    - Tanıdığını sandığın birine hiç sormadığın bir şeyi sor. İnsan sevdiğini bitmiş bir kitap sanmamalı.
    - Hafiflik de sevginin bir dili. Bir şarkı yollamak, uzun bir açıklamadan fazlasını anlatabilir.
    - Kırgınlığını “sen hep” diye değil, “ben o an” diye anlat. Aynı konu bambaşka bir kapıdan girer.
  work:
    - Yazmak, anlatmak ve öğrenmek için zihnin kıvrak. Bekleyen metnin kötü de olsa ilk taslağını çıkar.
    - Çok haber, çok ayrıntı arasında ana fikri kaybetme. Her sabah günün tek sorusunu belirle.
    - Aradığın bilgi yan masada olabilir. Uzun araştırmadan önce kısa bir sohbeti dene.
    - Öğrendiğin bir şeyi başkasına anlat. Nereyi bilmediğin en çabuk böyle ortaya çıkar.
    - Cevapsız kalan yazışmalar zihninde yer tutuyor. Kısa bir yanıt, gecikmiş kusursuz yanıttan iyidir.
  wellbeing:
    - Dilin aklından hızlı davranabilir. Öfkeyle yazdığını bir gece taslakta beklet.
    - Koşturmaca artınca araya boşluk koy. Bir yere beş dakika erken varmak bile dinlendirir.
    - Huzursuz bir zihnin en eski çaresi yürümektir. Düşünceni bacaklarına emanet et.
    - Her tartışmaya katılmak zorunda değilsin. Gücünü, sonucu seni ilgilendirenlere sakla.
    - Akşamları haber akışına bir kapanış saati koy. Dünya sen bakmazken de dönüyor.
newMoon:
  - Yeni Ay, yeni bir defter açmak ya da ertelenmiş bir konuşmaya niyet etmek için güzel bir başlangıç.
  - Bu Yeni Ay’da kendinle daha nazik bir dille konuşmaya söz verebilirsin.
fullMoon:
  - Dolunay, yarım kalmış cümleleri aydınlatıyor; söylemek istediğinin özü ne?
  - Bu Dolunay’da sesler çoğalabilir; içlerinden hangisinin sana ait olduğunu ayırmaya çalış.
visit:
  - Bekleyen konuşmalar ve kısa işler için akıcı bir gün.
  - Merakın uyanık; bir soru sor, bir şey oku, yolunu biraz uzat.
