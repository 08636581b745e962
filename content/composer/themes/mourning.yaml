aims:
  calm: yasını kendi hızında yaşamak
  insight: ondan sana ne kaldığını görmek
  action: hatırasını yaşatmak
  kindness: özlemini incinmeden taşımak
  release: yüreğindeki ağırlığı hafifletmek
meanings:
  - Yas düz bir yol değildir; bazen yıllar sonra bir gece yeniden uğrar.
  - Ondan öğrendiklerin, bugün verdiğin kararlarda seninle konuşuyor olabilir.
  - Söylenmeden kalan sözler, rüyada kendine bir buluşma yeri bulur.
  - Hayatında onunla paylaşmak isteyeceğin bir şeyler oluyor olabilir.
  - Onun yanındayken duyduğun bir şeye bugünlerde yeniden ihtiyaç duyuyor olabilirsin.
  - Bir bağ, insan gidince bitmez; yalnızca biçim değiştirir.
  - Bir koku, bir tarih ya da küçük bir eşya hatırasını uyandırmış olabilir.
  - Rüyadaki hâli ondan bir haber değil, senin içindeki hatırasının bir yüzüdür.
  - Kalp, aklın çoktan bildiği bir yokluğu kendi hızında öğrenir.
  - Onu düşünürken birbirine zıt duygular yaşaman da bu bağın bir parçası.
questions: [Ondan sana kalan en değerli şey ne?, Bugünkü hâlini görse sana ne derdi?, Hangi huyu sende yaşıyor?, Onu hangi anıyla hatırlamak istersin?, İçinde ona dair hangi cümle kaldı?, Onu anmak sana en çok nerede iyi geliyor?, Bugün özlemine nasıl bir yer açabilirsin?, Ondan duymayı en çok özlediğin söz hangisi?, Bugün ona bir şey anlatabilseydin ne anlatırdın?, Onunla geçen hangi sıradan gün şimdi kıymetli geliyor?, Onu seninle birlikte kim özlüyor?]
steps:
  - Onunla ilgili sevdiğin bir anıyı defterine yaz.
  - Sevdiği bir yemeği ya da içeceği bugün onun anısına hazırla.
  - İçinde kalanları, defterinde duracak birkaç satıra dök.
  - Onun anısına küçük bir iyilik yap.
  - Bir fotoğrafının yanında birkaç dakika sessizce otur.
  - Sık söylediği bir sözü yaz ve sakla.
  - İçinden geliyorsa onu bir duayla ya da iyi bir dilekle an.
  - Hatırası için bir çiçek dik ya da bir vazoya çiçek koy.
  - Bugün programını hafif tut ve gözlerin dolarsa kendini tutma.
  - Ondan öğrendiğin bir şeyi bugün bile isteye yap.
  - Rüyadaki yüzünü ve sesini, solmadan birkaç kelimeyle kaydet.
  - Onu hatırlatan bir şarkıyı sakin bir köşede dinle.
affirmations: [Hatırası benimle yaşıyor., Özlemime şefkatle yer açıyorum., Yasımı kendi zamanımda yaşıyorum., Hem özleyebilir hem hayata katılabilirim., Bana bıraktıklarını özenle taşıyorum., Sevgi ayrılıkla bitmiyor., Gözyaşım da gülüşüm de ona saygıdır., Söyleyemediklerim için kendimi bağışlıyorum., Onu anarken kendime de iyi bakıyorum., Paylaştığımız zaman hep benim., Kalbimde ona ayrılmış bir yer var., Yaşamaya devam etmek unutmak değil.]
