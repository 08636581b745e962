- id: anne
  name: anne
  words: [annecik, anacık, valide, anam]
  weight: 2
  tone: bright
  themes: [care, belonging]
  essence: şefkat ve koşulsuz kabul ihtiyacı
  tradition: Ana gibi yâr olmaz denir; tabirlerde anne, evin bereketi ve insanın ilk sığınağıdır.
  inner: Anne, bakılmayı ve olduğun gibi sevilmeyi isteyen yanına dokunur. Kendinle konuşurken kullandığın seste de onun izi vardır.
  question: Bugün kendine hangi konuda daha şefkatli davranabilirsin?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Annenle arandaki bağ, hiçbir ayrılığın eksiltemediği bir yerde duruyor. Ondan sana geçen ne varsa elinde, sesinde, huyunda yaşıyor.
      themes: [longing]
      tone: neutral
    - when: [ölmek, hasta, hastalanmak, cenaze, bayılmak, yoğun bakım, hastanedeydi]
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
  weight: 2
  tone: neutral
  themes: [protection, worth]
  essence: dayanak ve onaylanma isteği
  tradition: Halk arasında baba evin direği, gölgesinde durulan çınardır; tabirciler onu dayanağa ve murada yorar.
  inner: Sırtını bir yere yaslama ve takdir görme isteğin babanın suretinde belirir. Kendine koyduğun kuralların kökü de çoğu zaman oradadır.
  question: Kimden bir aferin duymak sana iyi gelirdi?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Babanın sendeki yeri kimseyle dolmaz; rüya da o yeri saklı tutuyor. Ondan öğrendiklerin hâlâ sırtını dayayabileceğin kadar sağlam.
      themes: [longing]
      tone: neutral
    - when: [ölmek, hasta, hastalanmak, cenaze, kriz, yoğun bakım, hastanedeydi]
      reading: Dayanaksız kalma korkusu uykuda böyle ağır sahnelere bürünür. Gördüğün, olacakların değil, babana verdiğin değerin resmidir.
      themes: [loss, protection]
      tone: dark
    - when: [kavga, tartışmak, kızmak, bağırmak, azarlamak, sinirli]
      reading: Babanla çatışma, kendi kararını verme isteğinin eski bir kurala çarptığını düşündürüyor. Hayatının sözü sende olsun istiyorsun.
      themes: [conflict, control]
      tone: dark
    - when: [sarılmak, öpmek, gülümsemek, gülmek, okşamak]
      reading: Babandan gelen sıcaklık, yeterli olduğunu duymaya ihtiyaç duyan yanına iyi geliyor. O onayı kendine sen de verebilirsin.
      themes: [protection, love]
      tone: bright

- id: kardes
  name: kardeş
  words: [kız kardeş, erkek kardeş, birader, bacı, gardaş]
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
    - when: [kaybolmak, ölmek, düşmek, boğulmak, kurtarmak, hasta]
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
    - when: [kavga, tartışmak, kızmak, bağırmak, küsmek]
      reading: Abinle karşı karşıya gelmek, kendi sınırını çizme isteğini gösteriyor. Sözünün eşit ağırlıkta sayılmasını bekliyorsun.
      themes: [conflict]
      tone: dark
    - when: [kurtarmak, korumak, yardım, sarılmak]
      reading: Abinle aranızdaki dayanışma, zor zamanda yalnız kalmama ihtiyacına cevap veriyor. Yükü bölüşmek seni küçültmez.
      themes: [protection]
      tone: bright

- id: es
  name: eş
  words: [koca, karım, karısı, zevce, hayat arkadaşı, beyim, hanımım, kocacık]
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
    - when: [kavga, tartışmak, küsmek, boşanmak, ayrılmak, terk, bana bağırmak]
      reading: Eşinle rüyada açılan mesafe, gündüz içine attığın bir kırgınlığın sesi olabilir. Öfkenin altında çoğu kez anlaşılma isteği yatar.
      themes: [conflict, love]
      tone: dark
    - when: [sarılmak, öpmek, öpüşmek, dans, gülüşmek]
      reading: Eşinle yaşadığın sıcak an, yakınlığın seni nasıl beslediğini hatırlatıyor. Gönlün işten güçten arınmış bir beraberlik istiyor.
      themes: [love]
      tone: bright

- id: sevgili
  name: sevgili
  words: [erkek arkadaş, kız arkadaş, manita]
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
  words: [eski erkek arkadaş, eski kız arkadaş, eski nişanlı, eski flört, ilk aşk, eski aşk, eskisevgili, ex sevgili, ayrıldığım sevgili, ayrıldığım kişi, ex, çocukluk aşkı, lise aşkı]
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
      reading: Eski sevgilini böyle bir sahnede görmek, zihninin o hikâyeye son yazma çabasıdır. Senin hikâyen ise devam ediyor.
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
  words: [eski koca, eski karım, eski karısı, boşandığım eş, boşandığım koca]
  weight: 3
  tone: neutral
  themes: [longing, change]
  essence: geride kalan ortak hayatın izi
  tradition: Birlikte yenen tuz ekmeğin hatırı vardır denir; eski eş, halk yorumunda geçmişle görülen hesaptır.
  inner: Uzun bir alışkanlık, bittikten sonra da zihinde dolaşır. Bu, geri dönmek istediğini değil, yaşananları hâlâ yerine koyduğunu gösterir.
  question: O yıllar sana kendin hakkında ne öğretti?
  scenes:
    - when: [barışmak, dönmek, sarılmak, benimle evlenmek]
      reading: Yeniden bir arada olmak, tanıdık bir düzenin rahatlığını özlediğini düşündürüyor. Özlenen şey kişiden çok yuva duygusu olabilir.
      themes: [longing, belonging]
      tone: neutral
    - when: [kavga, tartışmak, bağırmak, kaçmak, tehdit, kovalamak]
      reading: Eski gerginlik uykuda yeniden canlanmış. O günlerden çıkıp gelen sensin; kendini koruma isteğin son derece yerinde.
      themes: [conflict, protection]
      tone: dark
    - when: [başkası, kıskanmak, aldatmak, evleniyordu, evlenmiş, evleniyor]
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
    - when: [oynamak, gülmek, oyun]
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
  words: [kızım, kızımız, küçük kızım]
  weight: 2
  tone: bright
  themes: [care, love]
  essence: kendinden bir parçayı sakınma isteği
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
  words: [rahmetli, merhum, merhume, mevta, ölmüş biri, ölmüş kişi, ölmüş yakın, ölen biri, ölmüş insan, ölmüş, ölen, öleli, vefat edeli, vefat eden, yıl önce ölmek, sene önce ölmek, yıl önce vefat etmek, sene önce vefat etmek, yıl önce kaybettiğim, sene önce kaybettiğim]
  weight: 3
  tone: neutral
  themes: [longing, loss]
  essence: süren bağ ve söylenmemiş sözler
  tradition: Göçüp gidenler rüyaya girince hayırla anılır; ardından dua okumak, helva kavurup dağıtmak âdettendir.
  inner: Gidenlerle ilişkimiz içimizde sürer. Zihnin, geçmişte kalan birine ya da bir döneme gönlünde yer arıyor.
  question: Gidenlerden sana kalan hangi şeyi yaşatmak istersin?
  scenes:
    - when: [balık, kuş, fare, böcek, hayvan, tavuk, koyun, yılan, güvercin]
      reading: Cansız bir hayvan ise bir insanı değil, ilgisiz kaldığı için sönmüş bir hevesi anlatır. Onu fark etmen, hâlâ önemsediğini gösteriyor.
      themes: [loss, care]
      tone: dark
    - when: [kızgın, kızmak, küs, küsmek, dargın, sinirli, azarlamak, yüzüme bakmamak]
      reading: Onu kırgın görmen, sana kırgın olduğunu göstermez. Yas tutan kalp yapamadıklarını büyütür; o sitem çoğu zaman kendi kendine ettiğindir.
      themes: [longing, cleansing]
      tone: neutral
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
  words: [büyükanne, büyük anne, nene]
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
      reading: Işıldayan gelin, görülmeye ve kutlanmaya hazır yanını gösteriyor. Bir kez de başköşede sen oturmak istiyorsun.
      themes: [worth, joy]
      tone: bright
    - when: [siyah, kirli, yırtık, korkunç]
      reading: Gelinin görünüşündeki terslik, sevinmen beklenen bir konuda karışık duygular taşıdığını anlatıyor olabilir. İkisine de yer var.
      themes: [change, exposure]
      tone: dark

- id: kayinpeder
  name: kayınpeder
  words: [kaynata, kayınbaba, kayın peder]
  weight: 2
  tone: neutral
  themes: [worth, belonging]
  essence: saygı mesafesi ve kabul görmek
  tradition: Eski evlerde kaynatanın yanında alçak sesle konuşulurdu; o, hanenin töresini temsil eden büyüktü.
  inner: Kurallarını senin koymadığın bir düzende yer edinmeye çalışıyor olabilirsin. Saygı gösterirken saygı görmeyi de bekliyorsun.
  question: Nerede hâlâ misafir gibi davranıyorsun?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Kayınpederinin hatırası, sonradan kurulan bağların da kök saldığını gösteriyor. Paylaştığınız günler ailenin hikâyesinde duruyor.
      themes: [longing]
      tone: neutral

- id: torun
  name: torun
  weight: 2
  tone: bright
  themes: [joy, care]
  essence: emeğin tatlı meyvesi ve devamlılık
  tradition: Evlat ceviz, torun ceviz içi derler; torun görmek, ömrün en tatlı mükâfatı sayılır.
  inner: Telaşsız, sınavsız bir sevginin tadı var bu rüyada. Senden sonraya ne kaldığını da usulca düşünüyorsun.
  question: Senden küçüklere en çok neyin geçmesini isterdin?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Torununa duyduğun sevgi bütün tazeliğiyle içinde. Rüya, o sevgiye bir gece de olsa kucak açmış.
      themes: [longing]
      tone: neutral

- id: yegen
  name: yeğen
  weight: 2
  tone: bright
  themes: [care, joy]
  essence: hafif ve neşeli bir sorumluluk
  tradition: Yeğen, kardeşin emaneti bilinir; teyzenin, dayının yanında şımarmak da onun hakkı sayılır.
  inner: Terbiye etmek zorunda olmadan sevebildiğin biri, oyuncu yanını uyandırır. Birine örnek olduğunu da içten içe biliyorsun.
  question: Küçükken yanında nasıl bir büyük olsun isterdin?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Yeğeninin sende bıraktığı sıcaklık eksilmiyor. Onu hatırladığın her an, ona verdiğin sevginin devamı.
      themes: [longing]
      tone: neutral

- id: kuzen
  name: kuzen
  words: [kuzin, amca oğlu, amca kızı, teyze kızı, teyze oğlu, dayı oğlu, dayı kızı, hala kızı, hala oğlu, amcaoğlu, teyzeoğlu, halaoğlu, dayıoğlu, amcakızı, teyzekızı]
  weight: 2
  tone: neutral
  themes: [belonging, worth]
  essence: akran yakınlığı ve kıyas
  tradition: Bayram evlerinde yer yatağını paylaşan kuzenler yarı kardeş sayılır; büyüklerin ilk kıyası da onlarla yapılır.
  inner: Aynı yerden başlayıp başka yol tutmuş biri, seçmediğin ihtimalleri düşündürür. Kendi hızını onunkiyle ölçmen gerekmiyor.
  question: Kimseyle kıyaslamasan hayatından ne kadar memnun olurdun?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Kuzeninle birlikte büyüdüğünüz günler içinde yerli yerinde. Onu özlemek, ortak hatıralarınıza sahip çıkmaktır.
      themes: [longing]
      tone: neutral

- id: akraba
  name: akraba
  words: [hısım, sülale, hısım akraba]
  weight: 1
  tone: neutral
  themes: [belonging, exposure]
  essence: geniş ailenin desteği ve beklentisi
  tradition: Et tırnaktan ayrılmaz denir; tabirlerde akraba, insanın kökü ve arkasındaki kalabalıktır.
  inner: Seçmediğin ama seni biçimlendiren bağları tartıyorsun. Sahip çıkılmak hoşuna giderken hesap vermek ağır gelebilir.
  question: Ailenin hangi beklentisi artık senin isteğin değil?

- id: yenge
  name: yenge
  weight: 1
  tone: neutral
  themes: [belonging, trust]
  essence: aileye dışarıdan katılan bakış
  tradition: Düğün âdetlerinde yenge, geline yol gösteren ve iki ev arasında söz taşıyan kadındır.
  inner: Hem içeriden hem dışarıdan bakabilen birinin gözüyle aileni görüyorsun. Alıştığın bazı şeyler o açıdan başka görünür.
  question: Ailene dışarıdan baksan ilk neyi fark ederdin?

- id: eniste
  name: enişte
  weight: 1
  tone: neutral
  themes: [belonging, trust]
  essence: teklifli bir yakınlık
  tradition: Bayram değil, seyran değil diye başlayan söz enişteyi anar; sebebi anlaşılmayan yakınlığı anlatır.
  inner: Ne tam yabancı ne tam senden olan biriyle mesafeni ayarlıyorsun. Bir davranışın ardındaki niyeti merak ediyor olabilirsin.
  question: Kiminle ne kadar samimi olmak sana rahat geliyor?

- id: gorumce
  name: görümce
  weight: 2
  tone: neutral
  themes: [conflict, belonging]
  essence: paylaşılamayan yer ve sevgi
  tradition: Düğün manilerinde görümce, gelini süzen gözdür; iyi geçinilince de kız kardeş yerine konur.
  inner: Bir sevgiyi ya da söz hakkını başkasıyla bölüşmenin inceliği var burada. Yerinin sağlam olduğunu bilmek istiyorsun.
  question: Nerede yerini savunmak zorunda hissediyorsun?

- id: elti
  name: elti
  weight: 2
  tone: neutral
  themes: [worth, conflict]
  essence: yan yana yaşanan sessiz yarış
  tradition: Kuma gemisi yürümüş, elti gemisi yürümemiş sözü, aynı eve gelin gelenlerin rekabetini anlatır.
  inner: Seninle aynı konumdaki biriyle kendini ölçüyor olabilirsin. Oysa seni en iyi anlayabilecek kişi de çoğu zaman odur.
  question: Hangi yarıştan çekilsen rahatlardın?

- id: baldiz
  name: baldız
  weight: 1
  tone: neutral
  themes: [belonging, voice]
  essence: ailenin açık sözlü tanığı
  tradition: Düğünlerde kapıyı tutup damattan bahşiş isteyen baldızdır; kardeşinin gönlünü kollayan kişi bilinir.
  inner: Yakınlarının gözünde nasıl biri olduğunu merak ediyorsun. Şakayla söylenmiş bir söz aklında kalmış olabilir.
  question: Şaka diye geçtiğin hangi sözde doğruluk payı vardı?

- id: kayinbirader
  name: kayınbirader
  words: [kayınço, kayın birader, kaynım]
  weight: 1
  tone: neutral
  themes: [belonging, burden]
  essence: hatır için yürütülen ilişkiler
  tradition: Kayınbirader, evlilikle kazanılan kardeş sayılır; iki ailenin işi gücü çoğu kez onunla kesişir.
  inner: Sevdiğin birinin hatırına üstlendiğin şeyleri gözden geçiriyorsun. Gönülden yaptıklarınla mecburen yaptıkların ayrışmak istiyor.
  question: Hatır için evet dediğin ne var?

- id: bacanak
  name: bacanak
  weight: 1
  tone: bright
  themes: [belonging]
  essence: aynı durumda olanların yoldaşlığı
  tradition: Halk şakalarında bacanaklar, aynı kapıya damat olmanın verdiği sessiz ittifakla anılır.
  inner: Fazla açıklama yapmadan hâlinden anlayan bir yoldaş arıyorsun. Benzer yerde duranların bakışması bile rahatlatır.
  question: Seninle aynı gemide olan kim var?

- id: dunur
  name: dünür
  weight: 1
  tone: neutral
  themes: [belonging, trust]
  essence: iki tarafı uzlaştırma çabası
  tradition: Dünür gitmek, Allah'ın emriyle kız istemektir; iki ailenin birbirini tarttığı ilk kahve orada içilir.
  inner: Farklı alışkanlıkları olan iki tarafı aynı sofraya oturtmaya çalışıyorsun. Nezaketin altında ince bir pazarlık sürüyor.
  question: Uzlaşırken neyden vazgeçmek istemezsin?

- id: nisanli
  name: nişanlı
  words: [yavuklu]
  weight: 2
  tone: bright
  themes: [love, change]
  essence: verilmiş söz ve bekleme dönemi
  tradition: Türkülerde yavuklu, mendil verilip yolu gözlenendir; nişanlılık, iki gönlün birbirini tanıma mühleti sayılır.
  inner: Kararla sonuç arasındaki o ara dönemi yaşıyor gibisin. Heyecanın yanında soru işaretlerinin bulunması bağını küçültmez.
  question: Bir sözü gönül rahatlığıyla vermek için neyi bilmen gerek?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Birlikte kurduğunuz hayaller de yaşadıklarınız kadar gerçekti. Onlara duyduğun özlem, içtenlikle sevmiş olmanın izi.
      themes: [longing]
      tone: neutral

- id: hoslanilan-kisi
  name: hoşlanılan kişi
  words: [hoşlandığım kişi, hoşlandığım çocuk, hoşlandığım kız, hoşlandığım adam, sevdiğim kişi, sevdiğim adam, platonik, sevdiğim çocuk, sevdiğim kız, crush, hoşlandığı kişi, hoşlandığım biri, flört, platoniğim]
  weight: 3
  tone: bright
  themes: [love, secret]
  essence: açılmamış bir gönül
  tradition: Dervişin fikri neyse zikri de odur denir; gündüz akıldan çıkmayan, gece düşe girer.
  inner: Rüya onun ne hissettiğini bilemez, ama senin nasıl bir yakınlık istediğini bilir. Gönlün ihtimallerin provasını yapıyor.
  question: Onu düşünürken kendinde en çok neyi seviyorsun?

- id: ikiz
  name: ikiz
  words: [ikiz bebek, ikiz kardeş, üçüz]
  weight: 2
  tone: bright
  themes: [search, abundance]
  essence: aynı anda iki istek
  tradition: Tabirciler ikizi katlanan sevince ve katlanan emeğe yorar; benzeyenlere bir elmanın iki yarısı denir.
  inner: İkisi de sana ait olan iki yön ilgini bekliyor. Belki seçmen değil, ikisine de yer açman gerekiyor.
  question: İçinde yan yana duran iki istek hangileri?

- id: uvey-anne
  name: üvey anne
  words: [üvey ana, analık, cici anne]
  weight: 2
  tone: dark
  themes: [worth, belonging]
  essence: eksik kalan şefkat ve ayrı tutulmak
  tradition: Masallar üvey anayı hep katı çizer; hayatta ise doğuran kadar büyütenin de hakkı olduğu söylenir.
  inner: İlginin koşula bağlı olduğu bir yerde kendini ikinci sırada hissediyor olabilirsin. Sevilmek için uslu durman gerekmemeli.
  question: Kendine nerede üvey evlat gibi davranıyorsun?

- id: uvey-baba
  name: üvey baba
  words: [babalık, cici baba]
  weight: 2
  tone: neutral
  themes: [trust, control]
  essence: sonradan gelen otorite
  tradition: Dilimizde babalık etmek diye bir söz vardır; bu yerin kanla değil, emekle de kazanıldığını anlatır.
  inner: Hayatında söz sahibi olan birinin bu hakkı kazanıp kazanmadığını tartıyorsun. Güven, sende kendi hızıyla oluşur.
  question: Birine güvenmen için ne görmen gerekir?

- id: uvey-kardes
  name: üvey kardeş
  weight: 1
  tone: neutral
  themes: [belonging, worth]
  essence: bölüşülen yuva ve hakkaniyet
  tradition: Yusuf kıssasında ayrı anneden kardeşler, bir babanın sevgisini paylaşamaz; hikâye yine de afla biter.
  inner: Sana düşen payın adil olup olmadığını sorguluyorsun. Yarı tanıdık bir yanınla yakınlaşmanın yolunu da arıyor olabilirsin.
  question: Nerede eşit tutulmak istiyorsun?

- id: evlatlik
  name: evlatlık
  words: [evlat edinmek, üvey evlat, koruyucu aile]
  weight: 2
  tone: neutral
  themes: [belonging, care]
  essence: gönülle seçilen bağ
  tradition: Eskiden evlat edinilen çocuk, annenin gömleğinin yakasından geçirilir, böylece öz evlat sayılırdı.
  inner: Ait olmanın doğuştan mı, emekle mi geldiğini yokluyorsun. Başkasından kalan bir şeyi benimsemeye hazırlanıyor olabilirsin.
  question: Seni seçen ve senin seçtiğin insanlar kimler?

- id: yetim
  name: yetim
  words: [öksüz]
  weight: 2
  tone: dark
  themes: [care, loss]
  essence: sahip çıkılmayı bekleyen yan
  tradition: Yetimin başını okşamak büyük sevap bilinir; öksüz kendi göbeğini kendi keser de denir.
  inner: Erken yaşta kendi işini kendi görmeyi öğrenmiş bir yanın var gibi. O da birinin kanadı altına girmek ister.
  question: Hangi konuda hep kendi başının çaresine baktın?

- id: dul
  name: dul
  words: [dulluk, dul kalmak]
  weight: 2
  tone: dark
  themes: [loss, freedom]
  essence: tek başına ayakta durmak
  tradition: Yalnız taş duvar olmaz denir; eski mahallede eşini yitirenin kapısını kollamak komşuluk borcu sayılırdı.
  inner: Her şey sana kalsa nasıl idare edeceğini tartan yanın konuşuyor. Bu bir işaret değil, gücünü ve yalnızlığını yoklaman.
  question: Tek başına da yapabildiğini gördüğün ne var?

- id: kuma
  name: kuma
  words: [metres, öteki kadın, başka kadınla yaşamak]
  weight: 3
  tone: dark
  themes: [trust, worth]
  essence: yerini paylaşma korkusu
  tradition: Türküler ve ağıtlar kumayı, bir evin içinde bölünen gönlün en ağır derdi diye anlatır.
  inner: Birinin hayatında tek ve vazgeçilmez olduğunu duymak istiyorsun. Rakip sandığın şey bir insan değil, bir meşguliyet de olabilir.
  question: İlgiyi en çok neyle paylaşmak zorunda kalıyorsun?

- id: sutanne
  name: sütanne
  words: [süt anne, sütnine, süt kardeş, sütkardeş]
  weight: 2
  tone: bright
  themes: [care, belonging]
  essence: kan bağı olmadan gelen şefkat
  tradition: Süt bağı bizde akrabalık sayılır; aynı sütü emenler ömür boyu kardeş bilinir.
  inner: Seni büyüten iyiliğin hepsi ailenden gelmedi. Başka kapılardan aldığın destek, içinde hakkının teslim edilmesini bekliyor.
  question: Akraban olmadığı hâlde sende kimin emeği var?

- id: ecdat
  name: ecdat
  words: [soy ağacı, şecere, atalarımız, büyük dede]
  weight: 2
  tone: neutral
  themes: [belonging, longing]
  essence: senden önce gelenlerin mirası
  tradition: Yedi göbek atasını saymak eski bir övünçtür; aslını bilmek, kendini bilmenin başı sayılır.
  inner: Hikâyen seninle başlamadı. Bazı güçlerinin de bazı korkularının da çok eskiden geldiğini seziyor olabilirsin.
  question: Soyundan neyi sürdürmek, neyi sende bitirmek istersin?

- id: kirve
  name: kirve
  words: [sağdıç]
  weight: 1
  tone: bright
  themes: [trust, protection]
  essence: zor eşikte yanında duran kişi
  tradition: Sünnette kirve, düğünde sağdıç omuz verir; bu bağ Anadolu'da akrabalık kadar sağlam sayılır.
  inner: Önemli bir adımı atarken yanında yol yordam bilen birini istiyorsun. Tanıklık edilmek insana cesaret verir.
  question: Büyük bir gününde yanında nasıl biri dursun isterdin?

- id: bekar
  name: bekâr
  words: [bekar, bekârlık, bekarlık]
  weight: 1
  tone: neutral
  themes: [freedom, search]
  essence: kendi başına olmanın iki yüzü
  tradition: Bekârlık sultanlıktır diyen de çıkar, yalnızlık Allah'a mahsustur diyen de; halk bu konuda ikiye ayrılır.
  inner: Kimseye göre ayarlanmamış bir hayatın nasıl olduğunu yokluyorsun. Kendine ait alanla yakınlık isteği birbirini tartıyor.
  question: Yalnızca kendin için plan yapsan bugün nasıl geçerdi?

- id: cocukluk
  name: çocukluk
  words: [çocukluk hâli, küçüklük, küçüklüğüm, bebeklik, yaşındaki hâlim, küçük hâlim, çocuk hâlim]
  weight: 2
  tone: neutral
  themes: [longing, care]
  essence: ilk hâline dönüş
  tradition: İnsan yedisinde neyse yetmişinde de odur denir; çocukluk, huyun mayalandığı çağ bilinir.
  inner: Bugünkü bir duygunun kökü çok eskiye uzanıyor olabilir. O küçük hâlin, şimdiki senden anlayış bekliyor.
  question: Küçüklüğün bugün seni görse neye sevinirdi?

- id: annelik
  name: annelik
  words: [anne olmak, analık duygusu]
  weight: 2
  tone: bright
  themes: [care, change]
  essence: birinden sorumlu olmanın büyüklüğü
  tradition: Cennet annelerin ayakları altındadır sözü, bu emeğe verilen değeri anlatır; ana hakkı ödenmez bilinir.
  inner: Koruyup büyütme gücünü yokluyorsun. Bunun bir çocuk olması gerekmez; bir iş, bir insan, hatta kendin de olabilir.
  question: Şefkatin şu sıra en çok nereye akıyor?

- id: baba-olmak
  name: baba olmak
  words: [baba olma]
  weight: 2
  tone: bright
  themes: [care, burden]
  essence: başkasına dayanak olmak
  tradition: Baba olunca anlarsın sözü, bazı yüklerin ancak omuza binince bilindiğini anlatır.
  inner: Güvenilen, arkasına sığınılan kişi olma fikri içinde yer ediyor. Hem gururlandıran hem düşündüren bir sorumluluk bu.
  question: Sana güvenenlere en çok ne vermek istersin?

- id: lohusa
  name: lohusa
  words: [loğusa, lohusalık]
  weight: 2
  tone: neutral
  themes: [care, change]
  essence: büyük emekten sonraki hassas dönem
  tradition: Lohusa kırk gün yalnız bırakılmaz; başına al kurdele bağlanır, gelenlere kırmızı şerbet sunulur.
  inner: Zor bir işi başardıktan sonra da korunmaya ihtiyaç vardır. Hemen eski hızına dönmeni bekleyen belki yalnızca sensin.
  question: Toparlanmak için kendine yeterince süre tanıdın mı?

- id: eski-arkadas
  name: eski arkadaş
  words: [eski dost, çocukluk arkadaşı]
  weight: 2
  tone: neutral
  themes: [longing, trust]
  essence: yarım kalmış bir yakınlık
  tradition: Eski dost düşman olmaz denir; her şeyin yenisi, dostun eskisi makbul sayılır.
  inner: Yolların ayrıldığı biri, onun yanındaki hâlini hatırlatır. Her dostluğun sürmesi gerekmez, ama bıraktığı iz senindir.
  question: O dostlukta bulduğun neyi bugün de arıyorsun?

- id: anneanne
  name: anneanne
  words: [anane, annane]
  weight: 2
  tone: bright
  themes: [care, longing]
  essence: karşılık beklemeyen eski bir sıcaklık
  tradition: Torun baldan tatlıdır derler; anneanne rüyaları da hayır duasına ve ocağın bereketine yorulur.
  inner: Hiçbir şey başarman gerekmeden sevildiğin bir yeri özlüyor olabilirsin. Annenin annesi, sana kuşaktan kuşağa geçen huyları da hatırlatır.
  question: Anne tarafından sana geçen hangi huyunu seviyorsun?

- id: babaanne
  name: babaanne
  words: [babanne]
  weight: 2
  tone: bright
  themes: [belonging, longing]
  essence: ailenin kökü ve sözlü hafızası
  tradition: Eski evlerde babaanne başköşede oturur, son sözü söylerdi; tabirde de köke ve öğüde işaret sayılır.
  inner: Nereden geldiğini bilmek, bugünlerde sana dayanak olabilir. İçindeki görmüş geçirmiş ses söz istiyor.
  question: Büyüklerinden duyduğun hangi söz hâlâ kulağında?

- id: yavru
  name: yavru
  weight: 1
  tone: bright
  themes: [care, beginning]
  essence: korunmak isteyen küçük bir can
  tradition: Kuzguna yavrusu şahin görünür derler; yavru, tabirde gönül verilen ve üstüne titrenen şeydir.
  inner: Henüz kendi başına duramayan bir hevesin ilgi bekliyor olabilir.
  question: Hayatında hangi küçük şey senin özenine muhtaç?
