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
  - Bugün Ay'ın durağı <sign>; senin haritanda burası <area> demek.
  - Ay <sign>'+DA yol alırken haritanda <area> öne çıkıyor.
  - Ay bugün <temper> <sign>'+DA konaklıyor ve seni <area> üzerine düşündürüyor.

phases:
  waxing_crescent:
    - Hilal büyürken yeni niyetinden hemen sonuç bekleme, biraz ilgi göster yeter.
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
    - Ay artık daha geç doğuyor; sen de temponu biraz düşürebilirsin.
    - Döngünün doruğu geride; inişte manzara daha rahat seyredilir.
    - Ay, topladığı ışığı dağıtıyor; sen de elindeki fazlayı paylaşabilirsin.
    - Gökte hasat sonrası bir hava var; taneyi samandan ayır.
    - Ay eksilmekten korkmuyor; senin de hep dolu olman gerekmiyor.
    - Dolunay'da kabaran ne varsa şimdi daha sakin konuşulabilir.
  waning_crescent:
    - Ay incelirken yapılacaklar listeni de inceltebilirsin.
    - Döngünün son günleri toparlanmak içindir, yetişmek için değil.
    - Sabaha karşı doğan hilal gibi, sen de bugün gözlerden uzak kalabilirsin.
    - Geceler koyulaşıyor; vakti dolanı zorla sürdürme.
    - Yeni Ay'dan önceki bu aralıkta yer açmak, doldurmaktan kıymetli.
    - Ay dinlenmeye çekilirken gücünü idareli kullan.
    - Küçülen hilal, yarım kalanlarla barışmayı öneriyor.
    - Gökteki ışık azaldıkça içerideki ses daha iyi duyulur.
    - Ay turunu tamamlıyor; sen bu turdan neyi yanına almak istersin?
    - Hilal silinirken büyük kararları biraz demlenmeye bırakabilirsin.

# Each body's pools hold one sentence for each of the five weeks that 30 days can touch.
weekly:
  sun:
    - Güneş bu hafta <temper> <sign>'+DA, haritanın <area> alanını aydınlatıyor.
    - <sign> mevsiminde senin ana konun <area>.
    - Güneş <sign>'+DA ilerlerken haftanın ışığı <area> alanına düşüyor.
    - <temper> <sign>'+DAki Güneş, seni <area> üzerine düşünmeye çağırıyor.
    - Güneş bu hafta <sign>'+DAn geçiyor; senin haritanda burası <area> demek.
  venus:
    - Venüs <sign>'+DA, <area> alanını yumuşatıyor.
    - Venüs bu hafta <temper> <sign>'+DA; gönül işleri de rengini oradan alıyor.
    - Sevginin gezegeni Venüs bu hafta <area> alanında.
    - Venüs <sign>'+DAn geçerken gönlün <area> konusuna kayabilir.
    - <sign>'+DAki Venüs, güzelliği <area> alanında aramanı öneriyor.
  mercury:
    - Merkür <sign>'+DA, aklını <area> alanında gezdiriyor.
    - Merkür bu hafta <temper> <sign>'+DA; düşüncelerine de o burcun huyu siniyor.
    - Sözün gezegeni Merkür bu hafta <area> alanında.
    - Merkür <sign>'+DAn geçerken aklın en çok <area> konusuyla meşgul olabilir.
    - <sign>'+DAki Merkür, aklına <area> üzerine sorular düşürüyor.
  mars:
    - Mars <sign>'+DA, <area> alanını ısıtıyor.
    - Mars <temper> <sign>'+DA; haftanın temposunu da o belirliyor.
    - Hareketin gezegeni Mars bu hafta <area> alanında.
    - Mars <sign>'+DAn geçerken gücün en çok <area> alanına akıyor.
    - <sign>'+DAki Mars, cesaretini <area> konusunda yokluyor.
weeklyRetrograde:
  venus:
    - Venüs <sign>'+DA geri giderken kalbinin ölçülerini yeniden tartıyorsun.
    - <sign>'+DA gerileyen Venüs, gönül işlerini aceleye getirmemeni öneriyor.
    - Venüs, <area> alanında geri harekette; neyi sevdiğini baştan sorabilirsin.
    - Venüs'ün <sign>'+DAki geri yürüyüşü, kalbini sessizce dinlemen için bir fırsat.
    - Geri giden Venüs, <area> konusunda neye değer verdiğini soruyor.
  mercury:
    - Merkür <sign>'+DA geri giderken her şeye ikinci kez bakmakta fayda var.
    - <sign>'+DA gerileyen Merkür, yeni sayfadan çok temize çekmeyi seviyor.
    - Merkür, <area> alanında geri harekette; korkulacak değil, yavaşlanacak bir dönem.
    - Merkür'ün <sign>'+DAki geri yürüyüşü, yarım kalan işleri hatırlatıyor.
    - Geri giden Merkür, <area> konusunda eski notlarını önüne koyuyor.
  mars:
    - Mars <sign>'+DA geri giderken gücünü zorlamadan kullanmak daha akıllıca.
    - <sign>'+DA gerileyen Mars, hızdan önce yönü soruyor.
    - Mars, <area> alanında geri harekette; ağırdan almak yenilmek sayılmaz.
    - Mars'ın <sign>'+DAki geri yürüyüşü, neyin uğraşmaya değdiğini düşündürüyor.
    - Geri giden Mars, <area> konusunda çabanı gözden geçirmeni istiyor.
