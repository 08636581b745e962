# Sentences that state the sky. <sign> is where it happens, <temper> that sign's adjective, and <area> what that
# house stands for to the reader. docs/horoscopes.md says why each pool has the size that it has.
tempers:
  aries: atılgan
  taurus: telaşsız
  gemini: meraklı
  cancer: şefkatli
  leo: cömert
  virgo: özenli
  libra: zarif
  scorpio: sezgili
  sagittarius: özgür ruhlu
  capricorn: sabırlı
  aquarius: başına buyruk
  pisces: hayalperest

moon:
  - Ay bugün <temper> <sign>'+DA, haritanın <area> alanında.
  - <sign>'+DA ilerleyen Ay, dikkatini <area> konusuna çeviriyor.
  - Ay <temper> <sign>'+DAn geçerken senin için günün konusu <area>.
  - Bugün Ay'ın durağı <sign>; sende <area> alanına denk düşüyor.
  - Ay <sign>'+DA yol alırken haritanda <area> öne çıkıyor.
  - <temper> <sign>'+DAki Ay, bugün <area> alanına konuk.

phases:
  waxing_crescent:
    - Hilal büyürken yeni niyetler ilgi ister, kanıt değil.
    - Akşam göğündeki ince ışık gibi, az olan da bir başlangıçtır.
    - Ay daha yolun başında; senin de her şeyi bilmen gerekmiyor.
    - Büyüyen hilal, filizi çekiştirmeden sulamayı hatırlatıyor.
    - Işık her akşam biraz artıyor; sen de dünkünün üstüne bir parmak ekle.
    - Hilal günleri denemek içindir, yanılmanın bedeli henüz hafif.
    - Genç Ay'ın hevesinden payını al ve aklındakine bir şans ver.
    - Döngünün bu ilk günlerinde kuşkudan çok meraka kulak ver.
    - Ay incecikken bile bütünü orada; senin niyetin de öyle.
    - Hilal dolmaya bakıyor; sen neyi çoğaltmak istersin?
  waxing_gibbous:
    - Ay dolmaya yaklaşırken yeni iş açmaktansa eldekini olgunlaştır.
    - Işık çoğaldıkça pürüzler de görünür; bu, işin ilerlediğini gösterir.
    - Dolunay'a giden günlerde sabır, hevesten daha çok işe yarar.
    - Büyüyen Ay son rötuşların vaktini hatırlatıyor.
    - Ay'ın yarıdan fazlası aydınlık; sen de aldığın yolu küçümseme.
    - Gökte ışık birikirken içinde de bir sabırsızlık birikebilir, olağandır.
    - Meyve dalında tatlanıyor; Ay dolmadan koparmak için acele etme.
    - Ay büyürken niyetine dönüp bak, küçük bir düzeltme yetebilir.
    - Geceler aydınlanıyor; sürdürdüğün şeye biraz daha omuz ver.
    - Döngünün bu dolgun günlerinde yardım istemek işi hızlandırır.
  waning_gibbous:
    - Ay küçülmeye başlamışken öğrendiğini paylaşmak iyi gelir.
    - Dolunay'ın ardından sular çekiliyor; kıyıda ne kaldığına bak.
    - Işık azar azar eksilirken teşekkür edeceğin şeyleri say.
    - Küçülen Ay, yaşananı sindirmek için vakit tanıyor.
    - Ay artık daha geç doğuyor; sen de temponu bir tık düşürebilirsin.
    - Döngünün doruğu geride; inişte manzara daha rahat seyredilir.
    - Ay ışığını dağıtırken sen de fazlanı birine uzatabilirsin.
    - Gökte hasat sonrası bir hava var; taneyi samandan ayır.
    - Ay eksilmekten korkmuyor; senin de hep dolu olman gerekmiyor.
    - Dolunay'da kabaran ne varsa şimdi daha sakin konuşulabilir.
  waning_crescent:
    - Ay incelirken yapılacaklar listeni de inceltebilirsin.
    - Döngünün son günleri toparlanmak içindir, yetişmek için değil.
    - Sabaha karşı doğan hilal gibi, bugün az görünmek de olur.
    - Geceler koyulaşıyor; biten şeylerin bitmesine izin ver.
    - Yeni Ay'dan önceki bu aralıkta yer açmak, doldurmaktan kıymetli.
    - Ay dinlenmeye çekilirken gücünü idareli kullan.
    - Küçülen hilal, yarım kalanlarla barışmayı öneriyor.
    - Gökteki ışık azaldıkça içerideki ses daha iyi duyulur.
    - Ay eski turunu kapatıyor; sen bu turdan neyi yanına almak istersin?
    - Hilal silinirken büyük kararları biraz demlenmeye bırakabilirsin.

# Each body's pools hold one sentence for each of the five weeks that 30 days can touch.
weekly:
  sun:
    - Güneş bu hafta <temper> <sign>'+DA, haritanın <area> alanını aydınlatıyor.
    - <sign> mevsiminde senin ana konun <area>.
    - Güneş <sign>'+DA ilerlerken haftanın ışığı <area> alanına düşüyor.
    - <temper> <sign>'+DAki Güneş, seni <area> üzerine düşünmeye çağırıyor.
    - Haftanın zeminini <sign>'+DAki Güneş döşüyor; sende karşılığı <area>.
  venus:
    - Venüs <sign>'+DA, <area> alanını yumuşatıyor.
    - Gönül işlerine <temper> <sign>'+DAki Venüs renk veriyor.
    - Sevginin gezegeni Venüs bu hafta <area> alanında.
    - Venüs <sign>'+DAn geçerken kalbinin gündemi <area>.
    - <sign>'+DAki Venüs, güzelliği <area> tarafında aramanı öneriyor.
  mercury:
    - Merkür <sign>'+DA, aklını <area> alanında gezdiriyor.
    - Düşüncelerinin tonunu <temper> <sign>'+DAki Merkür belirliyor.
    - Sözün gezegeni Merkür bu hafta <area> alanında.
    - Merkür <sign>'+DAn geçerken zihninin gündemi <area>.
    - <sign>'+DAki Merkür, sorularını <area> üzerinde topluyor.
  mars:
    - Mars <sign>'+DA, <area> alanını ısıtıyor.
    - Haftanın temposunu <temper> <sign>'+DAki Mars tutuyor.
    - Hareketin gezegeni Mars bu hafta <area> alanında.
    - Mars <sign>'+DAn geçerken gücün en çok <area> tarafına akıyor.
    - <sign>'+DAki Mars, cesaretini <area> konusunda yokluyor.
weeklyRetrograde:
  venus:
    - Venüs <sign>'+DA geri giderken kalbinin ölçülerini yeniden tartıyorsun.
    - <sign>'+DA gerileyen Venüs, gönül işlerinde aceleyi kaldırmıyor.
    - Venüs <area> alanında geri harekette; neyi sevdiğini baştan sorabilirsin.
    - Venüs'ün <sign>'+DAki geri yürüyüşü, sevgiyi içeriden dinleme vakti.
    - Geri giden Venüs, <area> konusunda eski zevklerini yokluyor.
  mercury:
    - Merkür <sign>'+DA geri giderken her şeye ikinci kez bakmakta fayda var.
    - <sign>'+DA gerileyen Merkür, yeni sayfadan çok temize çekmeyi seviyor.
    - Merkür <area> alanında geri harekette; korkulacak değil, yavaşlanacak bir dönem.
    - Merkür'ün <sign>'+DAki geri yürüyüşü, yarım kalan işleri hatırlatıyor.
    - Geri giden Merkür, <area> konusunda eski notlarını önüne koyuyor.
  mars:
    - Mars <sign>'+DA geri giderken gücünü zorlamadan kullanmak daha akıllıca.
    - <sign>'+DA gerileyen Mars, hızdan önce yönü soruyor.
    - Mars <area> alanında geri harekette; ağırdan almak yenilmek sayılmaz.
    - Mars'ın <sign>'+DAki geri yürüyüşü, neyin uğraşmaya değdiğini düşündürüyor.
    - Geri giden Mars, <area> konusunda çabanı gözden geçirmeni istiyor.
