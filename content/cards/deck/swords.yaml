suit: swords
cards:
  - id: 50
    name: Kılıç Ası
    keywords: [netlik, gerçek, fikir]
    essence: sisi dağıtan bir netlik
    upright: Tek bir kılıç bulutları yarıp yükseliyor. Karmaşık görünen bir mesele, adı doğru konunca küçülür. Derdini tek cümleyle söylemeyi dene.
    love: Açık sözlülük de bir şefkat biçimi. Ne hissettiğini dolandırmadan söylemek, iki tarafı da tahmin yürütmekten kurtarır.
    energy: Kış sabahının havası gibi keskin ve ayıltıcı. Zihninin en açık olduğu saati en önemli işine ayır.
    question: Aklındaki mesele tek cümleye sığsa o cümle ne olurdu?
  - id: 51
    name: Kılıç İkilisi
    keywords: [ikilem, erteleme, iç ses]
    essence: iki seçenek arasında bekleyiş
    heavy: true
    upright: İki kılıç çapraz tutulmuş, ikisi de kıpırdamıyor. Karar vermemek bir süre korur, sonra kolları yorar. Belki eksik olan bilgi değildir; bildiğine bakmak zor geliyordur.
    love: Tatsızlık çıkmasın diye susmak, huzura benzese de mesafe yaratır. Konuşulmayan konunun en kolay ucundan başlayabilirsin.
    energy: Kıpırdamadan durmak da güç harcatır. Askıda kalmış küçük bir kararı vermek soluğunu açabilir.
    question: Yazı tura atsan, para havadayken hangisini dilerdin?
  - id: 52
    name: Kılıç Üçlüsü
    keywords: [kırgınlık, dürüstlük, teselli]
    essence: adı konmayı bekleyen bir kırgınlık
    heavy: true
    upright: Yağmurun altında bir kalp. Bu kart yeni bir acı getirmez; içinde kalmış bir sözü ya da sızıyı tanır. “Canım yandı” diyebilmek, hafiflemenin başladığı yerdir.
    love: Kırılman, değer verdiğin içindi. Kendine “abartıyorsun” deme; kırgın bir dostunu nasıl dinlersen kendini de öyle dinle.
    energy: Yağmak isteyen bir bulut gibi. Yazmak, anlatmak ya da ağlamak göğsündeki ağırlığa yol verebilir.
    question: Hangi teselli cümlesini duymaya ihtiyacın var?
  - id: 53
    name: Kılıç Dörtlüsü
    keywords: [mola, sessizlik, toparlanma]
    essence: hak edilmiş bir mola
    upright: Kılıçlar duvara asılmış, içerisi serin ve sessiz. Dinlenmek için her işin bitmesini beklemen gerekmez. Bazı sorular, üstüne bir gece uyuyunca küçülür.
    love: Her şey hemen konuşulmak zorunda değil. Küsmeden verilen kısa bir ara, kalbe de söze de iyi gelir.
    energy: Nadasa bırakılmış bir tarla gibi. Dışarıdan boş görünen saatlerde içeride çok şey toparlanır.
    question: Suçluluk duymadan dinlenebilsen ne yapardın?
  - id: 54
    name: Kılıç Beşlisi
    keywords: [gurur, tartışma, bedel]
    essence: haklı çıkmanın buruk tadı
    heavy: true
    upright: Kılıçlar kazananda kalmış ama meydanda kimse yok. Bazı tartışmaların galibi olmaz. Son sözü söylemeden çekilmek de kendine saygının bir yolu olabilir.
    love: Sevgide biri yenilince iki kişi üzülür. İncittiysen gönül almak, incindiysen bunu söylemek gururdan daha çok işe yarar.
    energy: Bitmiş bir tartışmayı zihinde sürdürmek insanı tüketir. Veremediğin cevabı bir kâğıda yazıp orada bırakmayı dene.
    question: Haklı olmak mı, hafiflemek mi sana daha iyi gelirdi?
  - id: 55
    name: Kılıç Altılısı
    keywords: [geçiş, uzaklaşma, durulma]
    essence: durgun sulara doğru bir geçiş
    upright: Bir kayık, çalkantılı sudan sakin kıyıya süzülüyor. Kılıçlar da kayıkta, çünkü insan yaşadığını yanında götürür. Her şeyi çözmeden de yol alabilirsin.
    love: Zor bir dönemden çıkış çoğu zaman sessiz olur. Kalbinin biraz daha az yorulduğu günleri fark et; yol oradan geçiyor.
    energy: Vapurda denize dalıp gitmek gibi. Kısa bir yer değişikliği düşüncelerini durultabilir.
    question: Karşı kıyıya yanında neyi götürmek istersin?
  - id: 56
    name: Kılıç Yedilisi
    keywords: [taktik, kaçınma, açıklık]
    essence: kestirmeden gitme isteği
    heavy: true
    upright: Tilki beş kılıcı sessizce toplamış, ikisi geride kalmış. Her planını herkese anlatman gerekmez. Yalnız, kendinden sakladığın bir şey var mı, ona bak.
    love: “İyiyim” deyip geçtiğin anlar birikir. Şüpheyle iz sürmek yerine açık bir soru sormak kalbi daha az yorar.
    energy: Durumu idare etmek, görünenden fazla güç ister. Etrafından dolandığın işi aradan çıkarmak seni rahatlatabilir.
    question: Hangi konunun etrafından dolanıyorsun?
  - id: 57
    name: Kılıç Sekizlisi
    keywords: [sıkışmışlık, varsayım, çıkış]
    essence: sıkışınca gözden kaçan çıkış yolu
    heavy: true
    upright: Kılıçlar çit gibi dizilmiş, ama ortada bir geçit açık. Sıkışmışken insan seçeneklerini olduğundan az görür. Bütün yolu bulman gerekmiyor; atabileceğin en küçük adımı ara.
    love: “Beni kimse böyle sevmez” gibi cümleler çok tekrarlanınca gerçek sanılır. O cümleyi ilk kimden duyduğunu ve hâlâ inanıp inanmadığını düşün.
    energy: Havasız kalmış bir oda gibi. Ayağa kalkmak, kapının önüne çıkmak, güvendiğin birine anlatmak pencereyi aralar.
    question: “Yapamam” dediğin şeyi en son ne zaman denedin?
  - id: 58
    name: Kılıç Dokuzlusu
    keywords: [kuruntu, gece, paylaşmak]
    essence: geceleri büyüyen düşünceler
    heavy: true
    upright: Gecenin üçünde her dert olduğundan büyük görünür. Karttaki kılıçlar duvarda asılıdır, kimseye değmez. Aklından geçen her şey gerçek değil ve hiçbirini yalnız taşımak zorunda değilsin.
    love: Geciken bir cevaptan koca bir hikâye yazmak kolay. Korkunu suçlamaya çevirmeden dile getirmek yakınlığı artırabilir.
    energy: Işığı sönmeyen bir oda gibi yorgun bir zihin. Yatmadan önce aklındakileri deftere emanet etmeyi dene.
    question: Seni uyutmayan düşünce gün ışığında nasıl görünüyor?
  - id: 59
    name: Kılıç Onlusu
    keywords: [kapanış, kabul, şafak]
    essence: uzun bir gecenin sonu
    heavy: true
    upright: Kılıçlar toprağa saplanmış, ufuk ise ağarıyor. Bu kart, “artık uğraşmam gerekmiyor” demenin tuhaf rahatlığını anlatır. Bir sayfayı kapatmak için onu sevmiş olman şart değil.
    love: Aynı acıyı tekrar tekrar anlatmaktan yorulduysan, bu da bir dönemeçtir. Yaşadığın şey hikâyenin tamamı değil, yalnızca bir bölümü.
    energy: Uzun bir günün sonunda ayakkabıları çıkarmak gibi. Hemen toparlanmayı bekleme; en yalın ihtiyaçlarından başla.
    question: Hangi meseleyi kapatmak seni rahatlatırdı?
  - id: 60
    name: Kılıç Prensi
    keywords: [merak, soru, uyanıklık]
    essence: soru sormaktan çekinmeyen bir zihin
    upright: Rüzgârlı bir tepede, gözü her yerde bir genç. Prens, “bilmiyorum” demekten utanmaz. Duyduğuna hemen inanmadan önce bir soru daha sorabilirsin.
    love: Uzaktan izleyip tahmin etmek, tanımanın yerini tutmaz. En iyi bildiğini sandığın insana bile sorulmamış bir soru vardır.
    energy: Daldan dala konan bir serçe gibi. Öğrenecek küçük bir konu bulursan bu kıpırtı keyfe dönüşür.
    question: Sormaya çekindiğin soru ne?
  - id: 61
    name: Kılıç Şövalyesi
    keywords: [atılım, açık söz, acele]
    essence: dosdoğru hedefe giden bir kararlılık
    upright: Şövalye rüzgâra karşı, gözünü kırpmadan at sürer. Ne düşündüğünü bilmek büyük bir hız verir. Yola çıkmadan önce bir nefes al ki doğru söz doğru tonda çıksın.
    love: Dobra olmak güzel, ama kalp tartışma kazanır gibi kazanılmaz. Cevabını hazırlamadan, sonuna kadar dinlemeyi dene.
    energy: Poyraz gibi sert ve hızlı. Zor bir işi bitirmeye yarar; ardından durup soluklanmayı atlama.
    question: Acelen gerçekten nereden geliyor?
  - id: 62
    name: Kılıç Kraliçesi
    keywords: [berraklık, bağımsızlık, sınır]
    essence: yaşanmışlıktan süzülen bir berraklık
    upright: Bu kraliçe çok şey görmüş, her gördüğünden bir ders çıkarmıştır. Kılıcı dik, bakışı açıktır. Nezaketini bozmadan da hayır diyebileceğini hatırlatır.
    love: Ne istediğini bilmen seni zor biri yapmaz. Sınırını açıkça söyle, kapının yerini göstermeyi de unutma.
    energy: Yağmurdan sonra açan gök gibi duru. Fazlalıkları ayıklamak, bir davete gönül rahatlığıyla gitmemek sana yer açar.
    question: Neye “hayır” desen kendine iyilik etmiş olurdun?
  - id: 63
    name: Kılıç Kralı
    keywords: [sağduyu, ilke, muhakeme]
    essence: serinkanlı bir sağduyu
    upright: Kral önce dinler, sonra tartar, en son konuşur. Kararını o günkü havaya göre vermez. Kafan karıştığında kendi ilkelerine dönmek sana zemin sağlar.
    love: Sevgi her zaman çözüm önerisi istemez. Aklın yol gösterirken, “yanındayım” demenin sıcaklığını da eksik etme.
    energy: Toplanmış bir çalışma masası gibi. İşleri sıraya koymak, zihninin arka planındaki uğultuyu dindirebilir.
    question: Ne olursa olsun vazgeçmediğin ilken hangisi?
