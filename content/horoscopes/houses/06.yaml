area: gündelik düzen
daily:
  general:
    Küçük işlerin huzuru: Hayatın çoğu büyük anlarda değil, sabahla akşam arasındaki tekrarlarda geçiyor. Onlardan birini bugün özenle yap; günün gerisi de ona ayak uydurur.
    Yeterince iyi: Kusur arayan gözün bugün keskin. Onu kendine çevirmeden önce hatırla; el işini güzel yapan, ilmeklerin birbirine tam benzememesi.
    Bir taşı kaldır: Her gün ayağına takılan ufak bir aksaklık var. Gıcırdayan kapı ya da kaybolan anahtar; birini çözmek bütün haftayı hafifletir.
    Kendi ritmin: Günün sana mı uyuyor, sen mi ona yetişiyorsun? Tek bir saatin yerini değiştirmek bile nefes aldırabilir.
    Bakım sırası: İşe yaramak güzel bir duygu, yeter ki seni tüketmesin. Bugünkü listeye kendi adını da bir madde olarak yaz.
    Sadeleştir: Eklemek yerine çıkarmayı dene. Yapmasan kimsenin fark etmeyeceği işi bul ve gönül rahatlığıyla üstünü çiz.
  love:
    - Sevgi bugün kolları sıvamış hâlde geziyor. Birinin yükünden küçük bir parça almak çok şey söyler.
    - Düzeltme isteği dilinin ucuna gelirse önce beğendiğin bir şeyi söyle. Belki ötekine gerek kalmaz.
    - Yardım istemek de yakınlık kurar. Her şeyi tek başına hallettiğinde sevenlerine yer kalmıyor.
    - Günlük koşturmanın içine küçük bir buluşma yerleştir. On dakikalık bir çay, ertelenen tatilden daha gerçektir.
    - Dert anlatan herkes çözüm aramaz. “Dinleyeyim mi, fikir mi vereyim” diye sormayı dene.
    - Sana gösterilen sessiz özeni fark et. Doldurulmuş bir su bardağı bazen şiirin ta kendisi.
  work:
    - Listeyi üç maddeye indir. Biten üç iş, başlanmış on işten daha iyi uyutur.
    - Ayrıntılara hâkim olduğun bir gün. Son okumayı, ince ayarı şimdi yap.
    - Her seferinde yeniden uğraştığın işe bir düzen kur. Bugünün yarım saati sonraki günlere hediyedir.
    - Molayı işin ödülü değil, parçası say. Bilenmeyen bıçak daha çok yorar.
    - Başkasının işi sessizce senin masana kaymış olabilir. Nazikçe sahibine doğru it.
    - Bitirmek için kusursuz olmasını bekleme. Nerede duracağını başlamadan belirle.
  wellbeing:
    - Suyunu gözünün önüne koy. En basit ihtiyaçlar en kolay unutulanlardır.
    - Saat başı yerinden kalkıp pencereye kadar git. Gözlerin de uzağı özler.
    - Yarının sabahını bu akşamdan biraz kolaylaştır. Hazır bir çanta, sakin bir uyanış demek.
    - Bedenine bir makine gibi değil, bir yol arkadaşı gibi davran. Bugün senden ne rica ediyor?
    - Aksattığın bir alışkanlığa sitemsiz dön. Ara vermek, bırakmak değildir.
    - Bulaşığı ya da çamaşırı yavaşça, yalnızca onu düşünerek yap. Sıradan işler de zihni durultur.
weekly:
  general:
    İnce ayar: Büyük değişimler çoğu zaman sıkıcı görünen küçük tekrarlardan doğar. Tek bir alışkanlık seç ve onu, gözünde büyümeyecek kadar küçük tut.
    Günlerinin dokusu: Sıradan bir günün nasıl geçiyorsa hayatın da aşağı yukarı öyle geçiyor. O güne seni sevindiren bir ilmek ekle.
    Çırak sabrı: Ustalık, aynı işe her gün biraz daha dikkatle dönmektir. İlerlemeyi göremediğin günlerde de elin öğrenmeye devam ediyor.
    Yükünü tart: Taşıyabiliyor olman, taşıman gerektiği anlamına gelmez. Üstündeki işleri bir kâğıda dök; hangileri gerçekten senin?
    Özenin yönü: Başkalarının ihtiyacını uzaktan sezen birisin belki. Aynı dikkati yedi gün boyunca kendi yorgunluğuna, açlığına, hevesine çevir.
  love:
    - Aşk bu günlerde gündelik kıyafetleriyle dolaşıyor. Birlikte yapılan pazar alışverişinde de romantizm var.
    - Sevdiğin insan bir proje değil, sen de değilsin. Olduğu hâliyle hoşuna gidenleri saymayı dene.
    - Küçük bir ortak âdet bağı canlı tutar. Sabah kahvesi ya da iyi geceler sözü; sade olsun, sürsün.
    - Emek hep aynı taraftan akıyorsa bunu yorulmadan önce konuş. Adalet de bir şefkat biçimi.
    - Yoğunluğun arasında kalbine randevu ver. Artan vakti beklersen sevgiye hep kırıntı kalır.
  work:
    - Ayıklamak, sıralamak ve düzeltmek için zihnin berrak. En dağınık dosyadan başla.
    - Büyük işi, her biri bir oturuşta biten parçalara böl. Dağ, basamak olunca korkutmaz.
    - Birlikte çalıştıklarınla kimin neyi yaptığını netleştir. Çoğu gerginlik kötü niyetten değil belirsizlikten çıkar.
    - Takvimine aksilik payı bırak. Boşluğu olan plan daha zor yıkılır.
    - Bir hata bulursan suçlu değil sebep ara. Yöntemi onarmak, kendini hırpalamaktan daha çok işe yarar.
  wellbeing:
    - Çalışma isteğin güçlü, yorgunluğunun sesi ise kısık. Paydos saatini baştan koy.
    - Yeni bir düzene bir günde geçmeye çalışma. Bedenin azar azar gelen değişikliği daha çok sever.
    - Ufak şeylere sinirleniyorsan bardak çoktan dolmuş demektir. Son damlayla değil, bardakla ilgilen.
    - Hareketi gününün içine serpiştir. Bir durak erken inmek de sayılır.
    - Meşgul olmakla canlı olmak aynı şey değil. Hangi işten sonra kendini daha diri bulduğuna bak.
newMoon:
  - Yeni Ay, küçük ve sürdürülebilir bir alışkanlığa başlamak için temiz bir sabah gibi.
  - Bu Yeni Ay’da günlerini sana daha iyi davranan bir düzene sokmaya niyet et.
fullMoon:
  - Dolunay gündelik yükünü olduğu gibi gösteriyor; fazlasını indirmek ayıp değil.
  - Bu Dolunay’da hangi alışkanlığın seni taşıdığını, hangisini senin taşıdığını görebilirsin.
visit:
  - Biriken ufak işleri toparlamak için elverişli bir gün.
  - Düzenini gözden geçir; bedeninin ricalarına da listede yer ver.
