area: benlik ve başlangıçlar
daily:
  general:
    Kendi sesine dön: Duyguların bugün yüzünden okunuyor, saklamaya uğraşma. Herkesin ne istediğini ezbere biliyorsun; bir kez de kendine sor ve cevabı sonuna kadar dinle.
    Sıra sende: Başkalarına yol vere vere kuyruğun sonuna düşmüş olabilirsin. Günün bir saatini, kimseye gerekçe göstermeden kendine ayır.
    Temiz bir sayfa: Dünkü hâline sadık kalmak zorunda değilsin. Fikrin değiştiyse değişti; bugün olduğun yerden başla.
    Aynaya dostça bak: Kendine bakarken gözün önce eksiğe gidiyorsa bakışını yumuşat. Seni seven biri bu sabah yüzünde ne görürdü?
    İlk adım küçük olsun: İçinde kıpırdayan isteğin büyük bir plana ihtiyacı yok. Kapıyı aralayacak kadar bir hareket, bugünlük yeter de artar.
    Başını dik tut: Kimse rahatsız olmasın diye kendini geri çektiğin yerleri fark etmeye uygun bir gün. Omuzlarını aç; varlığın kimsenin payından eksiltmiyor.
  love:
    - Anlaşılmayı beklemek yerine ne istediğini söylemeyi dene. Açık bir cümle, on imadan daha sıcaktır.
    - En çekici hâlin, beğenilmeye çalışmadığın hâlin. Bugün kendini düzeltmeden göster.
    - Severken kendinden ne kadar uzaklaştığına bir bak. Yakınlık, iki kişi de yerinde durabildiğinde güzel.
    - Her zamankinden alıngan olman, ilgiye acıktığını gösteriyor olabilir. Küsmeden önce istemeyi dene.
    - Sevdiklerine gösterdiğin özenden bir pay da kendine düşsün. Çiçeği bu kez kendi masan için seç.
    - İlk selamı vermek seni eksiltmez. İçinden gülümsemek geliyorsa sıranı bekleme.
  work:
    - Güne başkalarının acelesiyle değil, kendi önceliğinle başla. Mesajlar yarım saat bekleyebilir.
    - Fikrini söylerken başına özür ekleme. “Bence” demen yeterli bir giriş.
    - Ne zamandır gözünde büyüyen işin yalnızca ilk on dakikasını yap. Gerisine o zaman karar verirsin.
    - Herkesin yöntemi sana uymak zorunda değil. Elinin alıştığı, aklının yattığı yoldan git.
    - Ruh hâlin bugün yaptığın işe kolayca siniyor. Hevesin yüksekken zor olanı aradan çıkar.
    - Yeni bir şeye “olur” demeden önce içini yokla. İstekle mi söylüyorsun, alışkanlıkla mı?
  wellbeing:
    - Bedenin bugün açık konuşuyor. Acıkınca ye, yorulunca otur; pazarlık etme.
    - Pencereyi aç ve uzun uzun gerin. Güne alışmak için kendine iki dakika tanı.
    - İçinde kendin gibi hissettiğin bir şey giy. Rahatlık insanın yürüyüşünü bile değiştirir.
    - Kısa bir yolu kulaklıksız yürü. Kendi adımının ritmini duymak zihni toplar.
    - Gün ortasında durup hâline tek kelimelik bir ad ver. Adı konan duygu daha az yer kaplar.
    - Yüzünü serin suyla, acele etmeden yıka. Bazen tazelenmek bu kadar yakındır.
weekly:
  general:
    Senin mevsimin: Yılın, ışığın doğrudan sana düştüğü günlerindesin. Geçen yıldan bu yana neyi aştığını gör ve yeni yaşına ne götürmek istediğini kendin seç.
    Adını öne yaz: Kendini hep başkalarına göre tarif ediyorsan bu hafta cümleyi baştan kur. Bütün rollerini bir kenara koyduğunda kimsin, neyi seviyorsun?
    Yeni bir çember: Bir tur tamamlandı, yenisi önünde açılıyor. Uzun karar listeleri yerine, yıl boyu yanında taşımak istediğin tek bir kelime bul.
    Kendine yakışanı seç: Üstüne artık oturmayan bir rol varsa dikişleri bu günlerde belli olur. Onu suçlamadan çıkar; bir zamanlar seni sıcak tutmuştu.
    Işığa çık: Görülmek biraz ürkütse de sana iyi gelen bir yanı var. İltifatı geri çevirmemeyi, kutlanmaya izin vermeyi bu haftanın alıştırması say.
  love:
    - Üzerinde kendiliğinden bir sıcaklık var. Kimin seni beğendiğinden çok, senin kimin yanında açıldığına dikkat et.
    - Zevklerini saklamadan yaşa. Seni tanımak isteyen biri için en güzel harita, sevdiğin şeylerdir.
    - Kendine nasıl davrandığın, başkalarına da ölçü olur. Çıtayı şefkatten yana yükselt.
    - Gönlünün ne çektiği bu günlerde daha berrak. Onu makul göstermeye çalışmadan kabul et.
    - Hoş görünmek için süslenmekle keyif için süslenmek ayrı şeyler. İkincisinin tadını çıkar.
  work:
    - Kendini anlatmak için elverişli günler. Ne yaptığını üç cümlede söylemeye çalış; netlik önce sana yarar.
    - Aklın hızlı, sözün hazır. Fikirlerini uçup gitmeden bir deftere indir.
    - Senin adına başkalarının konuştuğu bir konu varsa sözü geri al. En doğru hâlini sen bilirsin.
    - Kararsız kaldığın işte herkese danışmayı bırakıp kendi görüşünü yaz. Kâğıtta görünce tanıman kolaylaşır.
    - Eski bir tanıtım yazın ya da özgeçmişin seni artık anlatmıyor olabilir. Bugünkü hâline göre tazele.
  wellbeing:
    - İçindeki ateş harlı. Ona yürüyüş, dans ya da bir temizlik günü gibi güvenli bir ocak bul.
    - Sabrın çabuk tükeniyorsa gücün kendine yol arıyordur. Cevap vermeden önce bir tur at.
    - Hızlı başlamak kolay, hızını ayarlamak ustalık. Haftanın sonuna da nefes bırak.
    - Öfken, sınırının nereden geçtiğini gösteren bir işaret taşı. Onu fırlatmadan okumayı dene.
    - Cesaretini yalnızca kendin için istediğin bir şeye harca. Böyle bir yorgunluk insanı dinlendirir.
newMoon:
  - Yeni Ay senin burcunda doğuyor; kim olmak istediğine dair bir niyeti sessizce ekmenin tam sırası.
  - Burcundaki Yeni Ay, kendinle yeniden tanışman için sana boş bir sayfa uzatıyor.
fullMoon:
  - Burcundaki Dolunay, aylardır içinde büyüyeni görünür kılıyor; ne kadar yol geldiğine bak.
  - Dolunay senin burcunda parlarken duyguların taşabilir; hepsine bu gece çözüm bulman gerekmiyor.
visit:
  - Haftanın bu günü senin; kendi isteğini listenin başına al.
  - Duyguların yüzeye yakın, sezgin açık; ertelediğin ilk adıma yer aç.
