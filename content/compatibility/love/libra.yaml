# Read by someone of this sign. Each key is the other person's sign.
aries:
  headline: Kararsızlığını kesen kılıç
  text: Sen ihtimalleri tartarken Koç “Seni istiyorum” der ve konu kapanır. Bu yalınlık başını döndürür; köşeli tavırları ise başkalarının yanında seni özür dilemeye itebilir. Onun için tartışmak, ilişkinin bittiğini değil yaşadığını gösterir. Bu yüzden itirazını üç kat nezakete sarmadan söyleyebilirsin, hatta buna sevinir. Hep uyan taraf olup sonra içerlemek yerine, bu akşamın filmini sen seç ve seçiminin arkasında dur.
taurus:
  headline: Güzelliğin ev hâli
  text: Boğa da senin kadar keyif ehlidir; iyi müzik ve özenli bir sofra sizi hemen aynı tarafa geçirir. Ne istediğini bilmesi, sallanan kefelerini durultur. Sen konuşarak yakınlaşırsın, o yan yana susarak; sessizliğini sıkıntıya yorma. Her davete gelmesini beklemek yerine dostlarını ara sıra onun rahat ettiği yere çağır. Bir de geçiştirmek için “Olur” deme, çünkü o bunu kesin karar sayıp üstüne yerleşir.
gemini:
  headline: Sözün dansa kalktığı yer
  text: İkizler’le flört hiç bitmeyen bir yazışma gibidir; her cevabı zekânı biraz daha biler. Birlikte insan içine çıkmayı, sonra herkesi uzun uzun konuşmayı seversiniz. Sen ilişkinin adını ve yerini bilmek istersin, o tanımlardan hafifçe kaçar. Keyif bozulmasın diye sorunu yutma; yürürken, sohbetin doğal akışında sor. Özenle hazırladığın akşama geç kaldığında gülümseyip geçmek yerine bunun sana ne hissettirdiğini anlat.
cancer:
  headline: Gülümsemenin ardını gören
  text: Sen “Sorun değil” dersin, Yengeç sorun olduğunu çoktan anlamıştır. Böyle yakından bilinmek hem huzur verir hem seni savunmasız bırakır. İkiniz de birlikteliğe emek verirsiniz; sen dışarıya açılan bir salon, o kapısı örtülü bir yuva düşler. Duygusu taştığında iki tarafı da dinleyen hâkim olma, önce onun tarafına geç. Kalabalık bir haftanın içinde yalnız ona ayırdığın bir akşam, en zarif hediyenden daha çok yer eder.
leo:
  headline: Aşkı törenle yaşayanlar
  text: Aslan, içinde sakladığın o eski film romantizmini hiç utanmadan yaşatır. Sen onun en iyi yanını görüp söylersin, o da tereddüt ettiğin yerde sana cesaret verir. Fakat sahnesi genişledikçe sen kendini yalnızca eşlik ederken bulabilirsin. Gönlünü hoş tutmak için kendi isteğini küçültme; cömerttir, bilirse seve seve verir. Başkalarına dağıttığın iltifatların arasında ona, kimseye söylemediğin bir tanesini ayırmayı unutma.
virgo:
  headline: Şiir yazmaz, düğmeni diker
  text: Başak’tan mum ışığında sözler beklerken onu bozuk lambanı onarırken bulabilirsin. Zevkiniz ince, ölçünüz yakındır; yalnız sen gerçeği tatlandırırsın, o olduğu gibi verir. Bir eleştirisini bütün ilişkiye verilmiş hüküm sayma, gerçekten yalnızca o konudan söz ediyordur. Karar veremediğinde seçenekleri ikiye indirmekte üstüne yoktur. Sen de onun görünmeyen emeğine güzel bir ad koy; takdir edilince nasıl yumuşadığına şaşırabilirsin.
libra:
  headline: Önce sen buyur, yok sen buyur
  text: Kapıda birbirinize yol vermekten içeri giremeyen iki kişi gibisiniz. İnceliğinin aynı incelikle karşılanması, uzun zamandır özlediğin bir denge olabilir. Ama ikiniz de ötekinin isteğini tahmin etmeye çalışırken kimsenin istemediği bir lokantada oturabilirsiniz. Tek günlerde sen, çift günlerde o karar versin. Küçük bir anlaşmazlığı da sonuna kadar konuşmayı göze alın; uyumunuzun bir tartışmayla bozulmadığını görmek ikinizi de rahatlatır.
scorpio:
  headline: Nezaketin yetmediği bakış
  text: Akrep, herkesi yatıştıran gülümsemene kanmaz ve “Asıl ne düşünüyorsun?” diye sorar. Bütün dikkatini sana vermesi baş döndürücüdür; aynı yoğunluk bazen havasız da gelebilir. Kırmamak için söylediğin küçük yalanlar, onu acı bir doğrudan daha çok yaralar. Açık ol, dostlarına ayırdığın yeri de açıkça koru. Sen ona her meselenin ölüm kalım olmadığını hatırlatırsın, o da sana, öfkeliyken bile sevilebildiğini.
sagittarius:
  headline: Şık ayakkabıyla patikada
  text: Yay seni, ne giysem diye düşünmeye fırsat bulamadan yola çıkarır. Yanında başkalarının ne diyeceğini daha az umursar, daha yüksek sesle gülersin. Fikir tartışmak ikinize de zevk verir ama onun patavatsızlığını toparlamak senin işin değildir. Sen her şeyi birlikte yapmak isterken o arada tek başına kaybolmayı sever. O günleri bekleyerek geçirme; yalnız kendi zevkine göre kurduğun bir gün sana da yakışır.
capricorn:
  headline: İpek mendil, yün palto
  text: Oğlak’ın ağırbaşlılığı sana güven verir; sen de girdiği odalarda buzları onun yerine eritirsin. İkiniz de ilişkiyi ciddiye alır, yakışık alanı bilirsiniz. Fakat sen baş başa bir akşam beklerken o, çok çalışmayı sevgisinin kanıtı sayabilir. Zarif imalarla vakit kaybetme, gün ve saat söyle. Kararı çoktan vermiş gibi konuştuğunda da suspus olma; gerekçesi sağlam bir itiraza sandığından çok saygı duyar.
aquarius:
  headline: Önce dost, hep dost
  text: Kova seni eşiti olarak görür ve fikrini gerçekten merak eder; bu sana çiçekten daha çok dokunabilir. Haksızlığa birlikte kızar, kalabalık masalarda birlikte parlarsınız. Sen usulü gözetirsin, o usulü bozmaktan keyif alır. Yıl dönümünü atlayıp sıradan bir perşembe sana tuhaf bir hediye getirmesi, onun usulünce bir romantizmdir. Beğenilmemeyi göze alışından biraz ödünç al; karşılığında ona haklıyken de nazik olunabildiğini göster.
pisces:
  headline: Pembe sisin içinde el ele
  text: Balık’la aşk, ikinizin de çocukluktan beri inandığı şarkılara benzer. Birbirinize kıyamaz, sesinizi kolay kolay yükseltmezsiniz. Tam da bu yüzden tatsız gerçekler kapının önünde birikebilir. Sen konuşup uzlaşmak istersin, o söylemeden anlaşılmayı bekler; her duygusuna makul bir açıklama arama. Birbirinizin hayalindeki kişiye benzemeye çalışmak yerine sıradan, huysuz hâllerinizi de tanıştırın. Bekleyen sıkıcı bir işi birlikte bitirmek bile sizin için romantik olabilir.
