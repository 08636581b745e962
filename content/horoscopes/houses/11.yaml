area: dostluk ve umutlar
daily:
  general:
    Kafa dengi: Yanında kendini uzun uzun anlatmak zorunda kalmadığın kişiler var. Bugün onlara doğru bir adım at; aidiyet de sulanmak ister.
    Dileğini söyle: İçinde sakladığın umut, duyulmadıkça yardım da bulamaz. Onu iyi niyetine güvendiğin birine anlat.
    İmece: Tek başına günler süren iş, birkaç elle bir öğleden sonraya sığar. Hem el vermeye hem el istemeye açık ol.
    Halkayı genişlet: Her dostluk bir zamanlar çekingen bir merhabaydı. Göz aşinalığın olan biriyle iki cümle fazla konuş.
    Yarına bir mektup: Nasıl bir hayatın içinde uyanmak istediğini düşün. Oradaki sabahın küçük bir parçasını bugüne ödünç al.
    Koroda kendi sesin: Bir topluluğa ait olmak, herkesle aynı notayı söylemek değildir. Farkın, ezgiyi zenginleştiren şey olabilir.
  love:
    - Aşkın içindeki arkadaşlığa iyi bak. Heyecan dalgalanır, ahbaplık kalır.
    - Bütün ihtiyaçlarını tek bir kalpten bekleme. Dostluk da bir sevgi hikâyesi.
    - Kalabalık bir davete gönlün varsa git. Yakınlık, aranmadığı yerde daha rahat filizlenir.
    - Bir dostuna hayatında neyi değiştirdiğini söyle. Sevgi sözleri yalnızca sevgililer için değil.
    - Arkadaşların iyi niyetle akıl verebilir. Hepsini dinle, sonra kalbinle baş başa kal.
    - Ortak bir hayal, bağı ileriye doğru çeker. Küçük de olsa birlikte beklenecek bir şey bul.
  work:
    - Aradığın kapıyı tanıdığının tanıdığı biliyor olabilir. Neye ihtiyacın olduğunu açıkça söyle.
    - Birbirine iyi gelecek iki kişiyi tanıştır. Kurduğun köprüden bir gün sen de geçersin.
    - Fikrini ham hâliyle ekibe aç. Başkalarının parmak izi onu bozmaz, sağlamlaştırır.
    - Toplulukta sesi az çıkan birine sözü bırak. Eksik parça onda olabilir.
    - Aynı yolda yürüyen birinin başarısı senin kaybın değil. Onu, yolun açık olduğunun kanıtı say.
    - Günlük işlerin arasında uzak planına da bir satır ekle. Hayaller ziyaret edildikçe canlı kalır.
  wellbeing:
    - Yazışmak yerine bir dostun sesini duy. Beş dakikalık kahkaha uzun bir yorgunluğu alır.
    - Bazı davetleri gönül rahatlığıyla geri çevir. İçini açan bir buluşma, üç nezaket ziyaretine bedel.
    - Karşılık beklemeden küçük bir iyilik yap. Kapının önüne konan bir kap su da olur.
    - Sürekli öten grup sohbetini biraz sessize al. Dostluk, anında cevap vermekle ölçülmez.
    - Dört gözle bekleyeceğin bir şeyi takvime yaz. Beklemenin sevinci bugünden başlar.
    - Dünyanın derdi ağır geliyorsa elinin yettiği yere bak. Hepsini sen sırtlanamazsın.
weekly:
  general:
    Uzun sofra: Bu dönem tek başına parlamaktan çok birlikte ısınmakla ilgili. Kimlerle aynı masada olmak istediğini düşün ve bir sandalye de sen çek.
    Umut defteri: Eski dileklerinin bazıları gerçekleşti, bazıları artık senin değil. Listeyi temize çek; yeni umutlara boş satır kalsın.
    Dostluğun mevsimleri: Bazı arkadaşlıklar koyulaşır, bazıları kavgasız seyrelir. İkisi de doğal; emeğini bugün canlı olan bağlara ver.
    Bir ucundan tut: Seni aşan bir şeye katkı vermek, insanın kendi derdini de ölçüsüne indirir. Önemsediğin bir işin küçük bir ucunu bul.
    Yalnız değilsin: Yalnızca sana ait sandığın meseleyi başkaları da yaşıyor. Anlatmaya cesaret edersen “ben de” diyen bir ses duyman zor değil.
  love:
    - Sevgi bu günlerde dost meclislerinde çoğalıyor. Seni sen olduğun için çağıran yerlere git.
    - Hoşlandığın insanla arkadaş da olabilir miydin? Bu soru, gönül işlerinde iyi bir mihenk taşı.
    - Bağının başkalarınınkine benzemesi şart değil. İçine siniyorsa doğrusu odur.
    - Dostluklarına da bir sevgiliye gösterilen özeni göster. Gün belirle, hazırlan, vaktinde git.
    - Ayrı çevrelerden dostlarını birbiriyle tanıştır. Hayatının odaları arasında kapı açmak içini ferahlatır.
  work:
    - Akıl akıldan üstündür. Takıldığın konuyu birkaç kişiye aç ve cevapların kesiştiği yere bak.
    - Meslektaşlarınla, işin düşmeden de haberleş. Bağ dediğin ihtiyaçtan önce kurulur.
    - Ortak planlarda son sözü yazıya bağla. Herkesin işi olan şey, kimsenin işi olmayabilir.
    - Yeni bir aracı ya da yöntemi denemeye açıksın. Önce küçük bir işte sına.
    - Öğrendiğini çevrenle paylaş. Elden ele geçen bilgi sana zenginleşmiş olarak döner.
  wellbeing:
    - Birlikte hareket etmek hevesini artırır. Bir yürüyüş grubu ya da halay, ikisi de olur.
    - Herkesin organizatörü olmak yorabilir. Bu kez planı başkası yapsın, sen yalnızca katıl.
    - Haksızlığa duyduğun öfkeyi tek bir somut katkıya çevir. Ekran başında yanmak kimseyi ısıtmıyor.
    - Kalabalığa dayanmanın da bir sınırı var. Dolu günlerin arasına boş bir akşam yerleştir.
    - Arkadaş arasında gerilim çıkarsa taraf tutmak için acele etme. Kendi huzurunu da hesaba kat.
newMoon:
  - Yeni Ay dileklerin evinde; en çekindiğin umudu bile bu gece yazabilirsin.
  - Bu Yeni Ay, sana iyi gelen insanlara doğru yeni bir yol açmaya çağırıyor.
fullMoon:
  - Dolunay çevrendeki yüzleri aydınlatıyor; kimlerin yanında durduğunu gör ve teşekkür et.
  - Bu Dolunay’da eski bir dileğine dönüp bak; belki bir kısmı çoktan gerçek oldu.
visit:
  - Dostlarla buluşmak ve destek istemek için sıcak bir gün.
  - Bir hayalini paylaş; dinleyenin aklı seninkine eklensin.
