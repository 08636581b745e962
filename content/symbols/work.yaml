- id: sinav
  name: sınav
  words: [sınava girmek, imtihan, yazılı sınav, sözlü sınav, final sınavı, sınav kâğıdı, yks, kpss, lgs, öss]
  weight: 3
  tone: dark
  themes: [trial, worth]
  essence: yeterli olup olmadığını tartma
  tradition: Gelenek dünyayı bir imtihan yeri sayar; sınanmak, sabrın ve olgunluğun ölçüldüğü yer bilinir.
  inner: Okul bitse de ölçülme duygusu kolay bitmez. Şu sıra kendini kanıtlaman gerekiyormuş gibi hissettiğin bir alan olabilir.
  question: Kendine not verirken neden bu kadar titizsin?
  scenes:
    - when: [çalışmamak, hazırlıksız, bilmemek, yapamamak, çözememek, unutmak, hatırlamamak, boş]
      reading: Hazırlıksız sınav rüyasını çoğu kez işini ciddiye alanlar görür. Eksik olan bilgin değil, kendine tanıdığın pay olabilir.
      themes: [trial, exposure]
    - when: [süre, yetişmemek, yetiştirememek, gecikmek, geç kalmak, kalem]
      reading: Sürenin ya da şartların yetmemesi, bildiğini gösterecek fırsat bulamadığını düşündürüyor. Telaş, yeteneğin ölçüsü değildir.
      themes: [trial, control]
    - when: [kazanamamak, geçememek, başarısız, sıfır, kaybetmek]
      reading: Kötü biten sınav, birilerini hayal kırıklığına uğratma korkusunu taşıyor. Değerin tek bir sonuca sığmaz.
      themes: [worth, trial]
    - when: [kazanmak, geçmek, başarmak, kolay]
      reading: İyi geçen sınav, içten içe hazır olduğunu bilen yanının sesi. Emeğine gündüz de bu kadar güvenebilirsin.
      themes: [worth]
      tone: bright
- id: okul
  name: okul
  words: [ilkokul, ortaokul, lise, mektep, okula gitmek, okul bahçesi, medrese]
  weight: 2
  tone: neutral
  themes: [trial, longing]
  essence: öğrenmenin ve ölçülmenin ilk yeri
  tradition: Mektep tabirde ilim ve terbiyeye yorulur; eskiden çocuklar okula âmin alayıyla, ilahilerle başlatılırdı.
  inner: Kurallarla, kıyasla ve arkadaşlıkla ilk tanıştığın yer orası. Bugünkü bir durum, o yıllardan kalma bir duyguyu uyandırmış olabilir.
  question: Hayat şu sıra sana hangi dersi yeniden anlatıyor?
  scenes:
    - when: [bulamamak, kaybolmak, geç kalmak]
      reading: Okulda yerini ya da vaktini şaşırmak, herkesin bildiği bir düzeni kaçırmışsın hissini taşıyor. Sormak ayıp değil.
      themes: [search, trial]
      tone: dark
    - when: [tekrar, yeniden, dönmek, eski]
      reading: Eski sıralara dönmek, kapandı sandığın bir konuyu bugünkü aklınla yeniden okuduğunu düşündürüyor. Artık o yaşta değilsin.
      themes: [longing, trial]
    - when: [arkadaş, teneffüs, oynamak, gülmek]
      reading: Okulun arkadaşlı yüzü, hesapsız kurulan yakınlıklara özlemini anlatıyor. Hayatında teneffüse de yer olsun.
      themes: [belonging, longing]
      tone: bright
- id: is-yeri
  name: iş yeri
  words: [işyeri, ofis, büro, şirket, işe gitmek, eski iş yeri]
  weight: 2
  tone: neutral
  themes: [burden, worth]
  essence: emeğin ve sorumluluğun sahnesi
  tradition: Ahi geleneğinde iş yeri ekmek kapısıdır; sabah besmeleyle açılır, emek orada ahlakla tartılır.
  inner: Gündüzün işi geceye taşmış gibi. Yaptığın şeylerle kim olduğun arasındaki çizgi biraz incelmiş olabilir.
  question: Görevlerin bir kenara konunca kendini nasıl anlatırsın?
  scenes:
    - when: [eski, dönmek, tekrar]
      reading: Eski bir iş yerine dönmek, orada tanıdığın bir duygunun bugün yeniden belirdiğini düşündürüyor. Bu kez daha tecrübelisin.
      themes: [longing]
    - when: [yetişmemek, yoğun, hata, bitmemek, dosya]
      reading: Yığılan işler, zihninin mesaiyi kapatamadığını gösteriyor. Yarına kalanları bir yere yazmak, onları yastıktan uzak tutabilir.
      themes: [burden, trial]
      tone: dark
    - when: [patron, müdür, yönetici]
      reading: İş yerindeki yetkili, emeğinin kimin gözünde değer bulduğunu sorduruyor. Kendi ölçünün de söz hakkı var.
      themes: [worth, control]
- id: isten-cikarilmak
  name: işten çıkarılmak
  words: [işten atılmak, işten kovulmak, işten çıkarmak, işten kovmak, işsiz kalmak, işsizlik, işini kaybetmek, işimi kaybetmek]
  weight: 3
  tone: dark
  themes: [worth, loss]
  essence: yerinin sağlamlığından duyulan kuşku
  tradition: Eskiler buna azil derdi; bir kapıyı kapayan başkasını açar sözü böyle günlerin tesellisidir.
  inner: Rüya işinle ilgili bir haber vermez. Yerini korumak için durmadan faydalı olman gerektiğine inanan yanın yorulmuş olabilir.
  question: Hiçbir işe yaramadığın bir günde de değerli olduğunu hatırlıyor musun?
  scenes:
    - when: [haksız, sebepsiz, iftira, suçlamak]
      reading: Haksız yere kapı gösterilmesi, emeğinin görülmediği duygusunu taşıyor. Yaptıklarını önce kendin için bir sırala.
      themes: [conflict, worth]
    - when: [sevinmek, rahatlamak, mutlu]
      reading: İşsiz kalınca gelen rahatlık, bir yükü senin yerine başkasının indirmesini dilediğini sezdiriyor. Yorgunluğunu ciddiye al.
      themes: [freedom]
      tone: neutral
    - when: [herkes, ağlamak, utanmak]
      reading: Gözler önünde yerinden olmak, kayıptan çok mahcubiyetten çekindiğini düşündürüyor. Seni sevenler unvanını sevmiyor, seni seviyor.
      themes: [exposure]
- id: askerlik
  name: askerlik
  words: [askere gitmek, asker olmak, askere çağrılmak, kışla, tezkere, terhis, asker uğurlaması, içtima]
  weight: 2
  tone: neutral
  themes: [burden, control]
  essence: görev, disiplin ve gün sayma
  tradition: Askere giden davul zurnayla, kimi yerde eline kına yakılarak uğurlanır; dönüşü şafak sayılarak beklenir.
  inner: Kuralını başkasının koyduğu bir düzeni ve bitmesi beklenen bir görevi çağrıştırıyor. Sabrının sınandığı bir yer olabilir.
  question: Hangi konuda şafak sayıyorsun?
  scenes:
    - when: [tekrar, yeniden, ikinci, bitmemek]
      reading: Yeniden askere çağrılmak, ödedim sandığın bir yükümlülüğün geri geldiği hissini anlatır. Üstüne düşeni yapmış olabilirsin.
      themes: [confinement, burden]
      tone: dark
    - when: [oğul, kardeş, sevgili, uğurlamak]
      reading: Birini askere yollamak, gururla kaygının aynı kalbe sığdığını gösteriyor. Uzaktan sevmek de emek ister.
      themes: [care, longing]
    - when: [tezkere, terhis, bitmek]
      reading: Askerliğin bitişi, uzun bir sabrın ardından kendi hayatına dönme isteğini taşıyor. İlk neyi özlediğine bak.
      themes: [freedom]
      tone: bright
- id: mahkeme
  name: mahkeme
  words: [duruşma, adliye, yargılanmak, dava, dava açmak, sanık]
  weight: 3
  tone: dark
  themes: [trial, conflict]
  essence: haklılığın ve vicdanın tartılması
  tradition: Mahkeme kadıya mülk değil denir; tabirde hâkim önüne çıkmak, hakkın aranmasına yorulur.
  inner: İçinde bir konunun duruşması sürüyor gibi. Suçlayan ses bu kadar gürken savunmaya da söz vermek gerekir.
  question: Kendini bir dostunu savunur gibi savunsan ne derdin?
  scenes:
    - when: [suçsuz, haksız, anlatamamak, dinlememek]
      reading: Derdini anlatamadığın bir mahkeme, yanlış tanınmanın ağırlığını taşıyor. Herkesi ikna etmeden de kendi doğrunu bilebilirsin.
      themes: [voice, trial]
    - when: [beraat, kazanmak, aklanmak, serbest]
      reading: Aklanmak, kendine yönelttiğin bir suçlamayı geri çekmeye hazır olduğunu düşündürüyor. Bazı dosyalar kapanabilir.
      themes: [cleansing]
      tone: bright
    - when: [ceza, suçlu, hüküm]
      reading: Verilen hüküm, içindeki yargıcın sertliğini gösteriyor. Aynı hatayı başkası yapsa belki çoktan bağışlamıştın.
      themes: [burden, trial]
