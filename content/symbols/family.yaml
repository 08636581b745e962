- id: anne
  name: anne
  words: [annecik, anacık, valide]
  weight: 3
  tone: bright
  themes: [care, belonging]
  essence: şefkat ve koşulsuz kabul ihtiyacı
  tradition: Ana gibi yâr olmaz denir; tabirlerde anne, evin bereketi ve insanın ilk sığınağıdır.
  inner: Anne, bakılmayı ve olduğun gibi sevilmeyi isteyen yanına dokunur. Kendinle konuşurken kullandığın seste de onun izi vardır.
  question: Bugün kendine hangi konuda daha şefkatli davranabilirsin?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Annenle arandaki bağ, ölümün bile eksiltemediği bir yerde duruyor. Ondan sana geçen ne varsa elinde, sesinde, huyunda yaşıyor.
      themes: [longing]
      tone: neutral
    - when: [ölmek, hasta, hastalanmak, cenaze, bayılmak]
      reading: Bu rüya bir haber taşımaz; annenin sendeki yerinin ne kadar büyük olduğunu, onsuzluk düşüncesinin içini nasıl titrettiğini gösterir.
      themes: [loss, care]
      tone: dark
    - when: [kavga, tartışmak, kızmak, bağırmak, azarlamak, küsmek]
      reading: Annenle gerginlik, onun beklentileriyle kendi isteklerinin ayrıldığı yeri gösteriyor. Başka türlü düşünmek sevgiyi eksiltmez.
      themes: [conflict]
      tone: dark
    - when: [ağlamak, üzgün, üzülmek, gözyaşı]
      reading: Annenin üzüntüsünü içinde taşıyor gibisin. Onu önemsemen güzel, ama herkesin gönlünü hoş tutmak senin borcun değil.
      themes: [care, burden]
      tone: neutral

- id: baba
  name: baba
  words: [babacık, peder]
  weight: 3
  tone: neutral
  themes: [protection, worth]
  essence: dayanak ve onaylanma isteği
  tradition: Halk arasında baba evin direği, gölgesinde durulan çınardır; tabirciler onu dayanağa ve murada yorar.
  inner: Sırtını bir yere yaslama ve takdir görme isteğin babanın suretinde belirir. Kendine koyduğun kuralların kökü de çoğu zaman oradadır.
  question: Kimden bir aferin duymak sana iyi gelirdi?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Babanın yeri kimseyle dolmaz; rüya da o yeri senin için saklı tutuyor. Ondan öğrendiklerin hâlâ sırtını dayayabileceğin kadar sağlam.
      themes: [longing]
      tone: neutral
    - when: [ölmek, hasta, hastalanmak, cenaze, kriz]
      reading: Dayanaksız kalma korkusu uykuda böyle ağır sahnelere bürünür. Gördüğün, olacakların değil, babana verdiğin değerin resmidir.
      themes: [loss, protection]
      tone: dark
    - when: [kavga, tartışmak, kızmak, bağırmak, dövmek, azarlamak, sinirli]
      reading: Babanla çatışma, kendi kararını verme isteğinin eski bir kurala çarptığını düşündürüyor. Hayatının sözü sende olsun istiyorsun.
      themes: [conflict, control]
      tone: dark
    - when: [sarılmak, öpmek, gülümsemek, gülmek, okşamak]
      reading: Babandan gelen sıcaklık, yeterli olduğunu duymaya ihtiyaç duyan yanına iyi geliyor. O onayı kendine sen de verebilirsin.
      themes: [protection, love]
      tone: bright

- id: kardes
  name: kardeş
  words: [kız kardeş, erkek kardeş, birader, bacı]
  weight: 2
  tone: neutral
  themes: [belonging, care]
  essence: ortak geçmiş ve omuz omuza durmak
  tradition: Tabirlerde kardeş insanın kolu kanadıdır; kardeş kardeşi atmış, yar başında tutmuş sözü bu bağı anlatır.
  inner: Aynı kökten çıkıp başka yöne uzamış bir dal gibi, kardeşin sana kendi huylarını dışarıdan gösterir.
  question: Kardeşinde görüp kendinde de tanıdığın huy hangisi?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Kardeşinle paylaştıklarını kimse senden alamaz. Rüya, ikinizin bildiği o ortak dünyanın sende sapasağlam durduğunu söylüyor.
      themes: [longing]
      tone: neutral
    - when: [kaybolmak, ölmek, düşmek, boğulmak, kurtarmak, hasta, ağlamak]
      reading: Kardeşin için duyduğun telaş, koruyup kollamaya ne kadar alıştığını gösteriyor. Bu bir uyarı değil, sevginin tetikte duran hâli.
      themes: [care, threat]
      tone: dark
    - when: [kavga, tartışmak, küsmek, kıskanmak, bağırmak]
      reading: Kardeş kavgasının altında çoğu kez eski bir pay meselesi yatar. Bir yerde hakkının gözetilmesini bekliyor olabilirsin.
      themes: [conflict, worth]
      tone: dark

- id: abla
  name: abla
  words: [ablacık]
  weight: 2
  tone: bright
  themes: [care, protection]
  essence: önden yürüyen tanıdık bir el
  tradition: Abla anne yarısıdır derler; evde ilk sırdaş, ilk akıl hocası çoğu zaman odur.
  inner: Senden önce aynı yollardan geçmiş birinin tecrübesini arıyor, belki kendini biraz da onunla ölçüyorsun.
  question: Hangi konuda birinin sana yol göstermesini isterdin?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Ablanın sende bıraktığı iz silinmiyor. Zorlandığında onun ne diyeceğini bilmen, yakınlığınızın başka bir biçimde sürdüğünü gösterir.
      themes: [longing]
      tone: neutral
    - when: [kavga, tartışmak, kızmak, küsmek, bağırmak]
      reading: Ablanla sürtüşme, hep küçük sayılmaktan yorulan yanını konuşturuyor. Artık kendi aklına da güvenilsin istiyorsun.
      themes: [conflict, worth]
      tone: dark
    - when: [ağlamak, hasta, üzgün, ölmek]
      reading: Güçlü bildiğin birini kırılgan görmek sarsar. Rüya bir haber vermiyor; kollanan kadar kollayan da olduğunu hatırlatıyor.
      themes: [care]
      tone: neutral

- id: abi
  name: abi
  words: [ağabey, ağbi, abicik]
  weight: 2
  tone: neutral
  themes: [protection, belonging]
  essence: kollanmak ve arkanda birini bilmek
  tradition: Ağabey baba yarısı sayılır; tabirlerde arka çıkan, sözü dinlenen bir yakına yorulur.
  inner: Arkanda birinin durmasını isteyen yanınla işine karışılmasını istemeyen yanın, abinin suretinde yan yana gelir.
  question: Destek görmekle karışılmak arasındaki çizgi senin için nerede?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Abine duyduğun özlem uykuda kendine yer açmış. Birlikte yaşadıklarınız, bugün de arkanda duran bir güç olarak seninle.
      themes: [longing]
      tone: neutral
    - when: [kavga, tartışmak, kızmak, dövmek, bağırmak, küsmek]
      reading: Abinle karşı karşıya gelmek, kendi sınırını çizme isteğini gösteriyor. Sözünün eşit ağırlıkta sayılmasını bekliyorsun.
      themes: [conflict]
      tone: dark
    - when: [kurtarmak, korumak, yardım, sarılmak]
      reading: Abinle aranızdaki dayanışma, zor zamanda yalnız kalmama ihtiyacına cevap veriyor. Yükü bölüşmek seni küçültmez.
      themes: [protection]
      tone: bright

- id: es
  name: eş
  words: [koca, zevce, hayat arkadaşı]
  weight: 2
  tone: neutral
  themes: [love, trust]
  essence: paylaşılan hayat ve karşılıklı güven
  tradition: Evlenenlere bir yastıkta kocayın denir; tabirciler eşi, insanın evinin ve gönlünün hâline yorar.
  inner: Rüyadaki eş, yakınlıktan ne beklediğini gösterir. Gündelik telaşta söylenmeden kalan duygular geceleri onun yüzünü takınır.
  question: Birlikte yaşamak denince en çok neye ihtiyaç duyuyorsun?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Bir hayatı paylaştığın insan rüyalarından da eksik olmaz. Özlemin, birlikte kurduğunuz her şeyin sende yaşadığını gösteriyor.
      themes: [longing]
      tone: neutral
    - when: [aldatmak, ihanet, başkası, kıskanmak, kuma]
      reading: Böyle bir rüya hiçbir şeyin kanıtı değildir. Çoğu zaman ilgiyi başka şeylerle paylaşmaktan yorulan, seçildiğini duymak isteyen yanın konuşur.
      themes: [trust, worth]
      tone: dark
    - when: [kavga, tartışmak, bağırmak, küsmek, boşanmak, ayrılmak, terk]
      reading: Eşinle rüyada açılan mesafe, gündüz içine attığın bir kırgınlığın sesi olabilir. Öfkenin altında çoğu kez anlaşılma isteği yatar.
      themes: [conflict, love]
      tone: dark
    - when: [sarılmak, öpmek, öpüşmek, gülmek, dans]
      reading: Eşinle yaşadığın sıcak an, yakınlığın seni nasıl beslediğini hatırlatıyor. Gönlün işten güçten arınmış bir beraberlik istiyor.
      themes: [love]
      tone: bright

- id: sevgili
  name: sevgili
  words: [erkek arkadaş, kız arkadaş, flört, manita]
  weight: 2
  tone: bright
  themes: [love, trust]
  essence: yakınlık ve seçilme arzusu
  tradition: Türkülerde yâr hep düşte görülür; halk hikâyelerinin âşıkları da sevdiğini ilk kez rüyada tanır.
  inner: Sevgili, kalbinin en açık ve en korunmasız yerini temsil eder. Nasıl sevilmek istediğini onun üzerinden yokluyorsun.
  question: Sevildiğini sana en çok ne hissettirir?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Sevdiğin insana ayırdığın yer kalbinde olduğu gibi duruyor. Yarım kalmış görünen şeyler, yaşanmış olanın değerini azaltmaz.
      themes: [longing]
      tone: neutral
    - when: [aldatmak, başkası, ihanet, kıskanmak]
      reading: Sevgilini başkasıyla görmek onun yaptıklarını değil, senin yerini kaybetme kaygını anlatır. Değerin kimseyle kıyaslanarak ölçülmez.
      themes: [trust, worth]
      tone: dark
    - when: [ayrılmak, terk, kavga, tartışmak, küsmek]
      reading: Bağlandıkça kaybetme korkusu da büyür. Zihnin, aranız açılsa ne hissedeceğini uykunun güvenli köşesinde deniyor.
      themes: [loss, conflict]
      tone: dark
    - when: [sarılmak, öpmek, öpüşmek, evlenmek, barışmak, teklif]
      reading: Kalbin yakınlığa kapısını açık tutuyor. Bu sahne, sevgide aradığın güvenin ve sıcaklığın neye benzediğini gösteriyor.
      themes: [love]
      tone: bright

- id: eski-sevgili
  name: eski sevgili
  words: [eski erkek arkadaş, eski kız arkadaş, eski nişanlı, eski flört, ilk aşk, eski aşk]
  weight: 3
  tone: neutral
  themes: [longing, love]
  essence: kapanmamış bir duygu ve eski sen
  tradition: Eski defterleri karıştırmak deyimi bu rüyaya yakışır; halk yorumunda geçmişin gönülde bıraktığı iz sayılır.
  inner: Çoğu zaman özlenen o kişi değil, o günlerdeki hâlindir. Bugünden bir duygu, eski bir yüzü ödünç almış olabilir.
  question: O dönemdeki hâlinden bugüne neyi taşımak isterdin?
  scenes:
    - when: [barışmak, dönmek, sarılmak, öpmek, öpüşmek, özür]
      reading: Rüyadaki yakınlaşma bir dönüş işareti sayılmaz. Daha çok, yaşananlarla kendi içinde barışma ve o sayfayı incinmeden çevirme isteğidir.
      themes: [cleansing, longing]
      tone: neutral
    - when: [evlenmek, düğün, nişanlanmak, başkası]
      reading: Eski sevgilinin geleceğine dair bir sahne, zihninin o hikâyeye son yazma çabasıdır. Senin hikâyen ise devam ediyor.
      themes: [loss, change]
      tone: neutral
    - when: [mesaj, aramak, yazmak, konuşmak, telefon]
      reading: Söylenmeden kalmış bir cümle içinde dolaşıyor gibi. Duymayı beklediğin sözü defterine kendin yazmak yükünü hafifletebilir.
      themes: [voice, longing]
      tone: neutral
    - when: [kavga, bağırmak, kaçmak, kovalamak, tartışmak]
      reading: O ilişkiden kalan gerginlik kendine çıkış arıyor. Artık neye razı olmadığını bilmek, oradan getirdiğin en değerli şey.
      themes: [conflict]
      tone: dark

- id: eski-es
  name: eski eş
  words: [eski koca, eski karı]
  weight: 3
  tone: neutral
  themes: [longing, change]
  essence: geride kalan ortak hayatın izi
  tradition: Birlikte yenen tuz ekmeğin hatırı vardır denir; eski eş, halk yorumunda geçmişle görülen hesaptır.
  inner: Uzun bir alışkanlık, bittikten sonra da zihinde dolaşır. Bu, geri dönmek istediğini değil, yaşananları hâlâ yerine koyduğunu gösterir.
  question: O yıllar sana kendin hakkında ne öğretti?
  scenes:
    - when: [barışmak, evlenmek, dönmek, sarılmak]
      reading: Yeniden bir arada olmak, tanıdık bir düzenin rahatlığını özlediğini düşündürüyor. Özlenen şey kişiden çok yuva duygusu olabilir.
      themes: [longing, belonging]
      tone: neutral
    - when: [kavga, tartışmak, bağırmak, kaçmak, tehdit, kovalamak]
      reading: Eski gerginlik uykuda yeniden canlanmış. O günlerden çıkıp gelen sensin; kendini koruma isteğin son derece yerinde.
      themes: [conflict, protection]
      tone: dark
    - when: [başkası, kıskanmak, aldatmak]
      reading: Yerinin doldurulduğu düşüncesi, biten bir evlilikte bile sızlatır. Verdiğin emeğin değeri onun seçimlerine bağlı değil.
      themes: [worth, loss]
      tone: dark

- id: bebek
  name: bebek
  words: [bebe, yenidoğan, kız bebek, erkek bebek, kundak]
  weight: 3
  tone: bright
  themes: [beginning, care]
  essence: özen isteyen taptaze bir başlangıç
  tradition: Bebek evin neşesi sayılır; tabirciler kız bebeği ferahlığa, erkek bebeği emek isteyen bir işe yorar.
  inner: İçinde henüz çok yeni, korunmaya muhtaç bir şey var; bir fikir, bir heves ya da yumuşak bir yanın.
  question: Hayatında büyümek için ilgini bekleyen ne var?
  scenes:
    - when: [ölmek, ölü, kaybolmak, unutmak, düşürmek, düşmek, kaybetmek]
      reading: Çok değer verdiğin bir şeye yetememe korkusu böyle görünür. Bu rüya kötü bir işaret değil, ne kadar önemsediğinin ölçüsüdür.
      themes: [care, loss]
      tone: dark
    - when: [ağlamak, aç, susmamak, hasta]
      reading: Huzursuz bebek, ertelediğin basit bir ihtiyacın sesi gibi. Uyku, ilgi ya da biraz sessizlik isteyen belki de sensin.
      themes: [care, burden]
      tone: neutral
    - when: [kucak, emzirmek, uyutmak, sallamak, beslemek]
      reading: Bebeğe bakman, yeni bir sorumluluğu benimsediğini gösteriyor. Narin bir şeyi incitmeden taşıyacak şefkat sende var.
      themes: [care]
      tone: bright
    - when: [gülmek, gülümsemek, oynamak, tatlı, sevimli]
      reading: Keyfi yerinde bir bebek, sebepsiz sevinebilen yanının hâlâ canlı olduğunu gösterir. Küçük şeyler sana yetiyor.
      themes: [joy, beginning]
      tone: bright

- id: cocuk
  name: çocuk
  words: [kız çocuğu, erkek çocuğu, erkek çocuk, küçük kız, evlat, oğlan]
  weight: 2
  tone: neutral
  themes: [care, joy]
  essence: içindeki masum ve meraklı yan
  tradition: Çocuktan al haberi denir; tabirlerde çocuk, hem gönül şenliği hem de tatlı bir telaştır.
  inner: Hesapsızca isteyen, çabuk sevinip çabuk kırılan yanın çocuk kılığında görünür. Biraz ilgi, biraz da oyun bekliyor.
  question: Küçükken seni ne avuturdu, bugün ne avutuyor?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Bir çocuğa duyulan sevginin sonu yoktur. Rüya, o sevginin içinde ne kadar derin ve canlı durduğunu gösteriyor.
      themes: [longing]
      tone: neutral
    - when: [kaybolmak, kaybetmek, kaçırılmak, bulamamak, düşmek, boğulmak]
      reading: Çocuğu koruyamama korkusu, her şeye yetişmeye çalışanların sık gördüğü rüyadır. Bir tehlikeyi değil, dikkatinin yorgunluğunu anlatır.
      themes: [care, control]
      tone: dark
    - when: [ağlamak, korkmak, hasta, yalnız]
      reading: Teselli bekleyen çocuk, zamanında yeterince avutulmamış bir duygunu temsil ediyor olabilir. Şimdi ona sen eğilebilirsin.
      themes: [care, longing]
      tone: neutral
    - when: [oynamak, gülmek, koşmak, oyun]
      reading: Çocuğun neşesi, hayatında ciddiyetin fazla yer kapladığını fısıldıyor. Hiçbir işe yaramayan keyiflere de hakkın var.
      themes: [joy, freedom]
      tone: bright

- id: ogul
  name: oğul
  weight: 2
  tone: neutral
  themes: [care, worth]
  essence: gurur ve koruma telaşı
  tradition: Dede Korkut'ta oğul, atanın yetiri ve iki gözünün biri diye anılır; ocağın devamı sayılır.
  inner: Oğul, emek verdiğin ve kendi yoluna gitmesini izlediğin şeyi anlatır. Gururla endişe aynı yerden doğar.
  question: Korumakla serbest bırakmak arasında bugün nerede duruyorsun?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Evlat sevgisi zamanla da ayrılıkla da azalmaz. Oğlunun sendeki yeri hep onun; bu sabah kendine yumuşak davran.
      themes: [longing]
      tone: neutral
    - when: [kaybolmak, kaybetmek, düşmek, hasta, ölmek, boğulmak, ağlamak, kaçırılmak]
      reading: Oğlun için duyduğun korku, uykuda bile nöbet tutan sevginden geliyor. Rüya olacakları bilmez, yalnızca yüreğini bilir.
      themes: [care, threat]
      tone: dark
    - when: [küçük, küçüklük, bebek, küçülmek]
      reading: Oğlunu küçük hâliyle görmek, onu kucağına sığdırabildiğin günlerin sadeliğini hatırlatıyor. Zamanın hızına gönlün yetişmeye çalışıyor.
      themes: [longing, care]
      tone: neutral

- id: kiz-evlat
  name: kız evlat
  words: [kızım, kızımız]
  weight: 2
  tone: bright
  themes: [care, love]
  essence: senden filizlenen ve sana benzeyen
  tradition: Anasına bak kızını al sözü benzerliği anlatır; tabirlerde kız evlat, evin ferahlığı ve bereketidir.
  inner: Kızın, hem sakındığın bir can hem de kendi küçüklüğünün aynasıdır. Onun için dilediklerinde kendi dileklerin de saklı.
  question: Onun için dilediğin neyi kendine de dileyebilirsin?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Kızına duyduğun sevgi hiçbir yere gitmedi. Uykunda ona yer açman, aranızdaki bağın ne kadar derin olduğunu gösteriyor.
      themes: [longing]
      tone: neutral
    - when: [kaybolmak, kaybetmek, düşmek, hasta, ölmek, boğulmak, ağlamak, kaçırılmak]
      reading: Kızını her şeyden sakınmak istiyorsun, gece de bu telaşı sahneye koyuyor. Gördüğün bir uyarı değil, sevginin yorgunluğu.
      themes: [care, threat]
      tone: dark
    - when: [evlenmek, gelinlik, büyümek, düğün]
      reading: Kızının kendi hayatına doğru yürüyüşü, sevinçle burukluğu birlikte getirir. Bağınız kopmadan biçim değiştirebilir.
      themes: [change, care]
      tone: neutral

- id: olu
  name: ölü
  words: [rahmetli, merhum, merhume, mevta, ölmüş biri, ölmüş kişi, ölmüş yakın, ölen biri, ölmüş insan]
  weight: 3
  tone: neutral
  themes: [longing, loss]
  essence: süren bağ ve söylenmemiş sözler
  tradition: Göçüp gidenler rüyaya girince hayırla anılır; ardından dua okumak, helva kavurup dağıtmak âdettendir.
  inner: Gidenlerle ilişkimiz içimizde sürer. Zihnin, geçmişte kalan birine ya da bir döneme gönlünde yer arıyor.
  question: Gidenlerden sana kalan hangi şeyi yaşatmak istersin?
  scenes:
    - when: [çağırmak, götürmek]
      reading: Bu sahne ürkütse de bir işaret değildir. Özlem, aradaki mesafeyi kapatmak isteyince rüyada böyle bir davete dönüşür.
      themes: [longing]
      tone: neutral
    - when: [sarılmak, öpmek, gülümsemek, gülmek, mutlu]
      reading: Böyle bir kavuşma, yasın içinden çıkan bir armağandır. Uyanınca kalan sıcaklığı gün boyu yanında taşıyabilirsin.
      themes: [longing, peace]
      tone: bright
    - when: [konuşmak, söylemek, demek, vermek, anlatmak]
      reading: Ondan sana ulaşan şey, içinde sakladığın sesinden geliyor. Tanıdığın birinin bakışı, o gittikten sonra da yol gösterir.
      themes: [longing, voice]
      tone: neutral
    - when: [canlı, dirilmek, yaşamak, canlanmak]
      reading: Kalp, aklın bildiğini daha yavaş öğrenir. Onu hayatta görmen, anılarında bütün canlılığıyla durduğunu gösteriyor.
      themes: [longing]
      tone: neutral

- id: dede
  name: dede
  words: [büyükbaba, büyük baba, dedecik]
  weight: 2
  tone: bright
  themes: [protection, longing]
  essence: kökler ve sabırla edinilmiş bilgelik
  tradition: Dede, soyun hafızasıdır; Dede Korkut'tan beri ad koyan, öğüt veren, dua eden odur.
  inner: Acele etmeyen, çok görmüş bir bakışa ihtiyaç duyuyor gibisin. Nereden geldiğini hatırlamak ayağını yere sağlam bastırır.
  question: Büyüklerinden kalan hangi söz bugün işine yarar?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Dedenin hatırası, gölgesi hâlâ serin bir ağaç gibi. Ondan kalan sözler ve huylar seninle yaşamayı sürdürüyor.
      themes: [longing]
      tone: bright
    - when: [vermek, harçlık, hediye, uzatmak]
      reading: Dedenden bir şey almak, ailenden sana geçen bir değeri sahiplenmektir. Elin sandığın kadar boş değil.
      themes: [abundance, belonging]
      tone: bright
    - when: [kızmak, kızgın, azarlamak, üzgün, küsmek]
      reading: Dedenin hoşnutsuzluğu, büyüklerinin ölçüsüyle kendini tarttığını düşündürüyor. Onların değerlerini kendi yolunca da yaşatabilirsin.
      themes: [worth, faith]
      tone: neutral

- id: nine
  name: nine
  words: [anneanne, babaanne, büyükanne, büyük anne, nene, anane, babanne, annane]
  weight: 2
  tone: bright
  themes: [care, longing]
  essence: eski evlerin şefkati ve kadın bilgeliği
  tradition: Masalı, ninniyi, şifalı otu nineler bilir; halk arasında onların duası evin bereketi sayılır.
  inner: Senden hiçbir başarı beklemeden seven bir kucağı arıyor olabilirsin. Kuşaktan kuşağa geçen bir dayanıklılık da sende duruyor.
  question: Hangi koku ya da tat seni çocukluğuna götürür?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Büyükannenin hatırası uykuna bir yorgan gibi örtülmüş. Ondan öğrendiğin her küçük şeyde emeği yaşamaya devam ediyor.
      themes: [longing]
      tone: bright
    - when: [yemek, pişirmek, vermek, sofra, yedirmek]
      reading: Ninenin elinden gelen şey, karşılıksız bakılmanın tadını taşır. Biraz da senin önüne hazır konsun istiyorsun.
      themes: [care, abundance]
      tone: bright
    - when: [hasta, ağlamak, ölmek, üzgün]
      reading: Onu kırılgan görmek, çocukluğunun sığınağına duyduğun bağlılığı sızlatıyor. Rüya haber getirmez; zamanın geçişine verdiğin cevabı gösterir.
      themes: [loss, care]
      tone: neutral

- id: aile
  name: aile
  words: [ebeveyn, ev halkı, ailecek, ailece]
  weight: 2
  tone: neutral
  themes: [belonging]
  essence: ait olduğun yer ve oradaki rolün
  tradition: Aileye ocak denir; ocağın tütmesi dirliğin, bir sofrada toplanmak bereketin işareti sayılır.
  inner: Herkesin bir rolü olan o ilk çemberde kendi yerini yokluyorsun. Ait olmakla kendin kalmak arasında bir denge aranıyor.
  question: Ailende üstlendiğin rol sana hâlâ uyuyor mu?
  scenes:
    - when: [kavga, tartışmak, küsmek, bağırmak]
      reading: Aile içindeki gerginlik, arada kalmaktan yorulduğunu düşündürüyor. Herkesi barıştırmak yalnızca senin işin değil.
      themes: [conflict, burden]
      tone: dark
    - when: [sofra, yemek, toplanmak, piknik, bayram, tatil]
      reading: Ailenin bir araya gelişi, kimsenin eksik olmadığı bir ana duyduğun isteği taşıyor. Birlik duygusu seni doyuruyor.
      themes: [belonging, joy]
      tone: bright
    - when: [kaybetmek, kurtarmak, korumak, bulamamak, ölmek]
      reading: Sevdiklerinin hepsini birden kollamaya çalışan yanın uykuda da dinlenmemiş. Bu korku bir işaret değil, bağlılığının gölgesi.
      themes: [care, threat]
      tone: dark

- id: teyze
  name: teyze
  weight: 2
  tone: bright
  themes: [care, belonging]
  essence: yargılamayan bir anne şefkati
  tradition: Teyze ana yarısıdır derler; anneye söylenemeyen sözün ilk durağı çoğu evde odur.
  inner: Seni tanıyan ama hesap sormayan bir yakınlığa ihtiyaç duyuyor olabilirsin. Annenin tarafından gelen huyların da burada görünür.
  question: Yargılanmayacağını bilsen neyi anlatırdın?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Teyzenin hatırası, ailenin sıcak bir köşesini içinde açık tutuyor. Onu anmak, o günlerdeki kendine de selam vermektir.
      themes: [longing]
      tone: neutral

- id: amca
  name: amca
  words: [emmi]
  weight: 2
  tone: neutral
  themes: [protection, belonging]
  essence: baba tarafının desteği ve sözü
  tradition: Amca baba yarısı bilinir; kız istemede de dargınlıkta da aile adına söz ona düşer.
  inner: Aile büyüklerinin ne diyeceği, bir kararında sandığından fazla yer tutuyor olabilir. Destekle onayı birbirinden ayırmaya çalışıyorsun.
  question: Karar verirken içinden kimin sesini duyuyorsun?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Amcanın hatırasıyla birlikte ailenin eski günleri de uykuna uğramış. O günlerden sana kalan güven yerinde duruyor.
      themes: [longing]
      tone: neutral

- id: dayi
  name: dayı
  weight: 2
  tone: bright
  themes: [protection, belonging]
  essence: arka çıkan rahat bir yakınlık
  tradition: Oğlan dayıya çeker denir; dilimizde dayısı olmak, arkasında kollayan birinin bulunması demektir.
  inner: Kural koymadan kollayan birinin rahatlığını arıyorsun. Belki senin de biraz daha gözü pek davranasın var.
  question: Arkanda biri olduğunu bilsen neye cesaret ederdin?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Dayının sesi, hâli tavrı belleğinde capcanlı. Onu özlemen, hayatına kattığı rengin solmadığını gösteriyor.
      themes: [longing]
      tone: neutral

- id: hala-akraba
  name: hala
  words: [halacık]
  weight: 2
  tone: neutral
  themes: [belonging, worth]
  essence: soydan gelen benzerlik
  tradition: Kız halaya çeker sözü meşhurdur; hala, baba ocağının huyunu ve hatırasını taşıyan kişi bilinir.
  inner: Ailenden sana geçen bir huyla karşılaşıyor olabilirsin. Benzemek, aynı hayatı yaşamak zorunda olduğun anlamına gelmez.
  question: Ailenden aldığın hangi huyu seviyorsun?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Halanın hatırası, baba ocağından sana uzanan bir ip gibi. Ona benzeyen yanlarında bir parçası yaşıyor.
      themes: [longing]
      tone: neutral

- id: kaynana
  name: kaynana
  words: [kayınvalide, kayın valide, kayınanne]
  weight: 2
  tone: neutral
  themes: [worth, conflict]
  essence: beğenilme kaygısı ve evin sınırları
  tradition: Manilerde gelinle kaynana atışır durur; sofraya denk gelene ise kaynanan seviyormuş denir.
  inner: Yaptıklarının ölçülüp tartıldığını hissettiğin bir alan var gibi. Hem kabul görmek hem kendi düzenini korumak istiyorsun.
  question: Kimin ölçüsüne uymaya çalışırken yoruluyorsun?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Kayınvalidenle paylaştığın yıllar, acısı tatlısıyla içinde yerini buluyor. Hatırlamak, gönülden helalleşmenin sessiz bir yoludur.
      themes: [longing]
      tone: neutral
    - when: [kavga, tartışmak, bağırmak, kızmak, kovmak, laf]
      reading: Saygıdan yuttuğun sözler uykuda dile gelmiş olabilir. Kendi evinde, kendi usulünle var olmak istemen çok doğal.
      themes: [conflict, voice]
      tone: dark
    - when: [sarılmak, gülmek, hediye, vermek, öpmek]
      reading: Kayınvalidenden gelen yakınlık, sonradan katıldığın bir çevrede benimsenme isteğini okşuyor. Emeğinin görülmesi sana iyi geliyor.
      themes: [belonging]
      tone: bright

- id: damat
  name: damat
  words: [güvey]
  weight: 2
  tone: bright
  themes: [change, belonging]
  essence: verilen söz ve yeni bir rol
  tradition: Damat tıraşı davul zurnayla yapılır; tabirlerde güvey, yeni bir işin ve itibarın başında duran kişidir.
  inner: Bir şeye herkesin önünde evet demenin ağırlığını tartıyorsun. Bağlanmak, heyecanla birlikte sorumluluk da getiriyor.
  question: Hangi sözün arkasında durmaya hazırsın?

- id: gelin
  name: gelin
  weight: 3
  tone: bright
  themes: [change, beginning]
  essence: bir eşikten ötekine geçiş
  tradition: Gelin hem ağlar hem gider derler; tabirlerde telli duvaklı gelin, dünyanın süsüne ve yeni bir hâle yorulur.
  inner: Eski yerinden ayrılıp yenisine alışmaya çalışan bir yanın var. Sevinçle hüznün birlikte gelmesi bu geçişin doğasında.
  question: Yeni bir şeye yer açarken neyle vedalaşıyorsun?
  scenes:
    - when: [ağlamak, üzgün, mutsuz, kaçmak, istememek]
      reading: Gönülsüz gelin, dışarıdan güzel görünen bir gidişata içinin tam yatmadığını düşündürüyor. Tereddüdün de dinlenmeyi hak ediyor.
      themes: [confinement, change]
      tone: dark
    - when: [güzel, gülmek, oynamak, mutlu, süslenmek]
      reading: Işıldayan gelin, görülmeye ve kutlanmaya hazır yanını gösteriyor. Bir kez de baş köşede sen oturmak istiyorsun.
      themes: [worth, joy]
      tone: bright
    - when: [siyah, kirli, yırtık, korkunç]
      reading: Gelinin görünüşündeki terslik, sevinmen beklenen bir konuda karışık duygular taşıdığını anlatıyor olabilir. İkisine de yer var.
      themes: [change, exposure]
      tone: dark
