aims:
  calm: sevdiklerinle yorulmadan ilgilenmek
  insight: neyin ilgi beklediğini görmek
  action: emek verdiğin şeyi büyütmek
  kindness: narin yanını kollamak
  release: her şeyi üstlenmeden sevmek
meanings:
  - Rüya, ilgine ve korumana ihtiyaç duyan bir şeyin çevresinde dönüyor.
  - Rüyada bakım isteyen, bazen insanın kendi ihmal edilmiş yanıdır.
  - Birilerinden sorumlu hissetmek, uykuda bile bir kulağını açık tutuyor olabilir.
  - Henüz küçük ve narin olan bir emeğin, senden düzenli ilgi bekliyor olabilir.
  - Hep kollayan taraf olanlar, kollanmanın nasıl bir şey olduğunu rüyada hatırlar.
  - “Yeterince iyi bakabiliyor muyum” sorusu, çoğu zaman zaten iyi bakanların sorusudur.
  - Bu sahne, şefkatinin nereye aktığını ve sana ne kadar kaldığını gösteriyor olabilir.
  - Sevmekle her şeyi üstlenmek arasındaki çizgiyi yokluyor olabilirsin.
  - İçinde, biraz nazlanmak ve ilgi görmek isteyen bir yan olabilir.
  - Değer verdiğin şeyin kırılganlığı, dikkatini gece de üstünde tutuyor olabilir.
questions: [Sen herkesle ilgilenirken seninle kim ilgileniyor?, Hayatında şu an en çok ne özen istiyor?, Hangi ihtiyacını hep sona bırakıyorsun?, İçindeki çocuk bugün ne isterdi?, Neyi biraz kendi hâline bıraksan da büyür?, Sana bakılmasına izin vermek neden zor?, Şefkatin en kolay kime akıyor?, Üstüne titrediğin şey senden gerçekte ne istiyor?, Kendine de aynı özeni göstersen bugün ne değişirdi?]
steps:
  - Bugün kendine “bir şeye ihtiyacın var mı” diye sor ve gereğini yap.
  - Bir bitkiye su ver ya da sokaktaki hayvanlar için bir kap su bırak.
  - İlk çayı bu kez kendine koy ve sıcakken iç.
  - İlgilendiğin herkesin ve her şeyin listesini yap, en üste kendi adını ekle.
  - Yeni filizlenen bir işine on beş dakika kesintisiz ilgi göster.
  - Sana uzatılan ilk yardımı “gerek yok” demeden kabul et.
  - Ellerine ağır ağır krem sür ve gün boyu yaptıklarını düşün.
  - Bugün iyi baktığın bir şeyi fark et ve kendine hakkını ver.
  - Akşam kendini, yorgun bir çocuğu yatırır gibi özenle yatır.
  - Birinin kendi yapabileceği bir işi bugün ona bırak.
  - Kendine sevdiğin bir meyveyi güzelce dilimleyip tabakta sun.
affirmations: [Ben de özeni hak ediyorum., Elimden gelen ilgi yeterli., Kendime bakmak sevdiklerime de iyi geliyor., Narin yanlarımı sevgiyle koruyorum., Şefkatimden kendime de pay ayırıyorum., Her şeyi üstlenmeden de sevebilirim., Emek verdiklerimin büyümesine zaman tanıyorum., Bana gösterilen ilgiyi kabul ediyorum., İhtiyaçlarım önemli., Yumuşaklığım benim gücüm., İçimdeki çocuğun elini bırakmıyorum.]
