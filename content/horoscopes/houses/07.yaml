area: ilişkiler ve ortaklık
daily:
  general:
    Karşındaki ayna: Başkasında seni en çok çeken ya da kızdıran şey, sana dair bir haber taşıyor olabilir. Bugünkü karşılaşmalara biraz da bu gözle bak.
    İki kişilik masa: Her şeyi tek başına düşünmek zorunda değilsin. Aklındakini güvendiğin birine aç; senin kaçırdığını o görebilir.
    Orta yol nerede?: Uzlaşmak, hep aynı kişinin yürümesi demek değil. Attığın adımları da, sana doğru atılanları da dürüstçe say.
    Nazik bir hayır: Huzur kaçmasın diye verilen her evet, içeride küçük bir huzursuzluk bırakır. Sınırını sıcak bir sesle de çizebilirsin.
    Onun penceresinden: Haklı olduğun bir konuda bile karşı taraftan görünen manzara farklıdır. Oraya taşınman gerekmiyor; bir uğrayıp bakman yeter.
    Yan yana: Bazı insanlar hayatımızda o kadar sağlam durur ki onları görmez oluruz. Bugün gözünü yanındakine yeniden alıştır.
  love:
    - Bugün baş başa geçen vakit kalabalıktan daha besleyici. Telefonu ters çevir ve kendini sohbete ver.
    - Söylenmemiş beklenti, karşı tarafın haberi olmayan bir sözleşmedir. Bir maddesini yüksek sesle oku.
    - Nasıl birini istediğin kadar, onun yanında nasıl biri olmak istediğini de düşün. İkinci soru daha çok kapı açar.
    - Tartışmada kazanan varsa bağ kaybetmiş olabilir. Sorunu aranıza değil, karşınıza alın.
    - Birinin keyifsizliği her zaman seninle ilgili değildir. Üstüne alınmadan yanında durabilirsin.
    - Küçük bir gönül alma, büyük bir konuşmayı gereksiz kılabilir. Payına düşen neyse o kadarını üstlen.
  work:
    - Takıldığın işe bir ortak bul. Senin zorlandığın yer, başkasının en sevdiği kısım olabilir.
    - Anlaştığınızı varsayma, teyit et. “Ben şöyle anladım” cümlesi çok vakit kazandırır.
    - Geri bildirim istemek için iyi bir gün. Tek ve belirli bir soru sorarsan cevap da işine yarar.
    - Uzun yazışmayı kısa bir görüşmeyle değiştir. Yüz yüze gelince düğümler gevşer.
    - Birinin katkısını adıyla an. Paylaşılan takdir eksilmez.
    - İtiraz eden kişi işin zayıf yerini bedavaya gösteriyor. Tonunu ayıkla, bilgisini al.
  wellbeing:
    - Bir görüşmeden sonra içini yokla. Ferahlamış mısın, yorulmuş mu?
    - Yürüyüşe bir arkadaş çağır. Adımlar uyunca dertler de sıraya girer.
    - İnsanlarla geçen saatlerin arasına kısa bir yalnızlık koy. Kendi sesini yeniden duyarsın.
    - Başkasının duygusunu eve kadar taşıdıysan kapıda silkelen. Anlamak için yüklenmen gerekmiyor.
    - Sevdiğin birine ya da bir hayvana uzunca sarıl. Beden, yalnız olmadığını böyle anlıyor.
    - Günün hangi kefesi ağır bastıysa akşam ötekine bir şey koy. Çok konuştuysan sus, çok oturduysan kalk.
weekly:
  general:
    Sen ve öteki: Yılın bu vaktinde kendini en çok başkalarıyla karşılaşırken tanırsın. Yakın bağlarına bak; hangisinde genişliyor, hangisinde parmak ucunda yürüyorsun?
    Sözleri tazele: Her ilişkinin yazılmamış kuralları vardır; insanlar değiştikçe onlar da eskir. Artık uymayan bir kuralı konuşmak bağı zayıflatmaz.
    Terazinin iki kefesi: Ne hep uyum sağlamak ne hep direnmek; denge her gün yeniden kurulan bir şey. Bu hafta alışık olmadığın kefeye biraz ağırlık ver.
    Eşlik etmek: Birinin yolunu onun yerine yürüyemezsin, ama yanında gidebilirsin. Aynı eşliği kendin için istemeyi de unutma.
    Farklı ve yakın: Sana benzemeyen biri, göremediğin yanını tamamlıyor olabilir. Farkı düzeltilecek bir kusur gibi değil, öğrenilecek bir dil gibi dinle.
  love:
    - Yakınlaşmak ve gönül almak için yumuşak bir hava var. Uzatılan eli fark et, istersen sen de uzat.
    - Karşılıklı olan şey yormaz. İlginin sana geri döndüğü yerlere daha çok vakit ver.
    - Bağlılık senin için ne demek? Başkalarından duyduğun tarifleri bırakıp kendi cümleni kur.
    - Tatlılık uğruna gerçeği yutma. İyi bir bağ, kibarca söylenmiş bir itirazı taşıyabilir.
    - Birini sevmenin bir yolu da ona yeniden bakmaktır. Son zamanlarda nesi değişti, neye heves ediyor?
  work:
    - En iyi fikirlerin konuşurken çıkıyor. Kendine iyi soru soran bir düşünme arkadaşı bul.
    - Ortak bir işte beklentileri baştan konuşun. Açıklık, samimiyetin düşmanı değil bekçisidir.
    - Görüşmeye girmeden önce nerede esneyebildiğini bil. Sınırını bilen daha rahat dinler.
    - İki tarafı da anladığın bir konuda köprü olabilirsin. Yalnız, köprünün de kendi görüşü olsun.
    - Karşındakinin sözünü kendi kelimelerinle ona geri söyle. Anlaşmazlığın yarısı orada erir.
  wellbeing:
    - Sürtüşme her zaman kötüye işaret değildir; bazen iki kişinin de orada olduğunu gösterir. Sesler yükselirse ara iste.
    - Başkasının hızına yetişmeye çalışmak nefesini kesebilir. Kendi adımına dön.
    - Küçük rahatsızlığı küçükken söyle. Biriktirmek, konuşmaktan daha çok güç harcatır.
    - Biriyle birlikte spor yapmak sana iyi gelebilir. Dans, raket ya da tempolu bir yürüyüş gerginliği oyuna çevirir.
    - Kafanın içinde biriyle tartışıp duruyorsan oturumu kapat. O saatler senin dinlenme hakkın.
newMoon:
  - Yeni Ay tam karşında doğuyor; ilişkilerinde neyi çoğaltmak istediğini adıyla söyle.
  - Bu Yeni Ay, birlikte yürümenin yeni bir biçimine niyet etmek için sakin bir eşik.
fullMoon:
  - Dolunay bağlarını aydınlatıyor; “ben” ile “biz” arasındaki payı yeniden bölüşebilirsin.
  - Bu Dolunay’da bir ilişkinin gerçeği daha net görünebilir; hüküm vermeden önce iyice bak.
visit:
  - Baş başa bir konuşma ya da ortak bir iş için haftanın en uygun günü.
  - İlişkiler öne çıkıyor; dinlemeye de anlatmaya da eşit yer bırak.
