# Read by someone of this sign. Each key is the other person's sign.
aries:
  headline: Gözünü kırpmadan seni seçen
  text: Koç seni istediğini saklamaz ve bu açık hayranlık kalbine dosdoğru ulaşır. Birlikteyken sıradan bir gün bile bayram yerine dönebilir. Ancak o önden yürümeye, sen de başköşeye alışkınsın. Aceleyle yeni kıyafetini fark etmediğinde ya da lafını kestiğinde ardında kasıt arama. O kavgayı on dakikada unuturken sen törenli bir özür bekleyebilirsin; mahcup bir gülüşle uzattığı eli de özürden saymayı dene.
taurus:
  headline: Alkışsız ama sapasağlam
  text: Boğa sana methiyeler düzmez; tabağındaki en güzel lokmayı sessizce seninkine koyar. Sadakati, gösterişli her sözden daha çok içini rahatlatabilir. Sen geceyi ışıkların altında sürdürmek isterken onun aklı yastığındadır ve buyurgan bir ses duyduğu an yerinden hiç kalkmaz. Ferman çıkarmak yerine rica et. Kimse bakmıyorken, saçın başın dağınıkken de aynı gözle sevildiğini görmek, bu ilişkinin sana sunduğu asıl ihtişamdır.
gemini:
  headline: Seni en çok güldüren seyirci
  text: İkizler içindeki oyuncu çocuğu hemen bulur; onunla market sırası bile eğlencelidir. Sözleri parlak, ilgisi ise gezgindir. Sen gözü hep sende olsun isterken o yan masayla ahbap olmuş olabilir. Bunu tahtına tehdit sayma, merakı sevgisinden ayrı çalışır. Sana takıldığında kendine gülebilmen onu daha da bağlar. Hangi şakanın canını yaktığını ise gururuna yedirip söyle; dilini değiştirmekte ondan hızlısı yoktur.
cancer:
  headline: Tacını çıkarabildiğin oda
  text: Herkes seni güçlü ve neşeli bilirken Yengeç, gülüşündeki yorgunluğu kapıdan girer girmez anlar. Onun ilgisi gürültüsüzdür; ayrılmış bir tabak, katlanmış bir hırka kılığında gelir. Sen büyük jestlerle karşılık vermek istersin, oysa çoğu zaman dileği yalnızca seninle baş başa kalmaktır. Coşkun odayı doldurduğunda onun kısık sesi kaybolabilir. Kendi gününü anlatmadan önce onunkini sor ve ilk “İyiydi” cevabıyla yetinme.
leo:
  headline: Bir gökte iki güneş
  text: Doğum gününün neden bir hafta sürmesi gerektiğini ona açıklaman gerekmez. İkiniz de büyük sever, bol verir, sevdiğinizle övünürsünüz. Sıkıntı, aynı gün ikinizin de takdire aç olduğu zaman başlar; herkes ötekinin fark etmesini bekler. Onun kibir gibi görünen suskunluğunun altında ne yattığını kendinden biliyorsun. İlk iltifatı sen et. Başarısını ön sıradan, kıyaslamadan alkışlayabildiğin gün, senin ışığından da hiçbir şey eksilmez.
virgo:
  headline: Kulisteki sadık göz
  text: Sen “Nasıl olmuşum?” diye dönersin, Başak yakandaki ipliği alır. Beklediğin hayranlık cümlesi gelmeyince bozulabilirsin ama o, yalnız önemsediği şeye bu kadar dikkatli bakar. Övgüsü az olduğu için de sahicidir. Önce beğendiği yeri duymaya ihtiyacın olduğunu söyle. Sen de onun kimse görmeden hallettiği işleri fark et; kalabalık önünde değil, baş başayken teşekkür et. Sıcaklığın, kendine karşı katı olan yanını gevşetir.
libra:
  headline: Salona birlikte girmek
  text: Terazi iltifat etmeyi bilir, sen de iltifatın hakkını vermeyi. Onunla aşk; özenle giyinilen akşamlar, saklanan notlar ve uzayan danslar demektir. Sen ne istediğini yüksek sesle söylediğin için o çoğu kez sana uyar, sonra içten içe dengenin bozulduğunu hisseder. Bir akşamı baştan sona onun zevkine bırak. Dışarıdan ne kadar güzel göründüğünüzü bir yana koyup keyifsiz günlerinizi de paylaşmak sizi sahiden yakınlaştırır.
scorpio:
  headline: Öğle güneşi, gece yarısı
  text: Akrep, parıltına kapılmadan doğrudan içine bakar; bu hem ürkütücü hem baş döndürücüdür. İkiniz de tam bağlılık istersiniz. Sen aşkını ilan edersin, o mahrem tutar; sen beğenilmekten hoşlanırsın, o kimin beğendiğini not eder. İş güç gösterisine dönerse kimse geri çekilmez. Kükremek yerine “İncindim” demek, onun zırhını delen tek şey olabilir. Aranızda kalmasını istediği anları da yalnız ikinize sakla.
sagittarius:
  headline: Kahkahası seninkine denk
  text: Yay’ın yanında hayat geniş, sofralar kalabalık, planlar kocamandır. Seni kıskanmadan parlatır, sen de onun en uçuk hayaline yürekten inanırsın. Yalnız, pohpohlamayı hiç beceremez; fikrini sorarsan gerçekten söyler. Arkadaşlarıyla çıktığı yolculuğu da sana karşı yapılmış bir seçim gibi görme. Dünyasının merkezi olmayı beklemek yerine en sevdiği yol arkadaşı olmanın tadını çıkar. Gördüğü her güzel şeyi ilk kime anlattığına bak.
capricorn:
  headline: Zor kazanılan bir aferin
  text: Oğlak kolay etkilenmez, belki de bu yüzden onun tek bir takdir sözü sana bir salon dolusu alkıştan değerli gelir. İkiniz de başınızın dik durmasını önemsersiniz. Sen içinden geldiği gibi kutlamak istersin, o sırası mı diye düşünür. Ölçülü hâlini sevgisizlikle karıştırma; zor gününde arkanda duvar gibi durur. Onun sessiz başarılarını da sen kutla, ama küçük bir masada ve sürpriz yapmadan.
aquarius:
  headline: Kalp ile aklın düellosu
  text: Sen biricik olmak istersin, Kova herkese eşit davranmakla övünür. Kolay kolay etkilenmemesi seni ona daha da çeker. Aslında ikiniz de sürüye karışmayı reddedersiniz; sen ışığınla, o aykırılığıyla. Olayı büyüttüğünde uzaklaşır, ne istediğini sakince anlattığında ise dikkatle dinler. Sevgisini güllerde arama, seni olduğun gibi savunduğu anlarda ara. Senin sıcaklığın da ona, birini kayırmanın o kadar kötü olmadığını gösterebilir.
pisces:
  headline: Sende bir masal kahramanı gören
  text: Balık sende, olmak istediğin kahramanı görür ve bu bakış seni daha cömert biri yapar. Romantik jestlerin onda hiç boşa gitmez. Fakat sesin yükseldiğinde karşı koymaz, sessizce sulara çekilir; sen de bunu onay sanabilirsin. Kararları tek başına almadan önce ona zaman tanı. Şefkatini herkese dağıtması sana düşen payı azaltmaz. Kimseye göstermediği bir hayalini açtığında, bu kez ışığı tutan sen ol.
