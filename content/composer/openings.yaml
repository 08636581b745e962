# For a feeling that turns into its opposite, or that she denies.
eased:
  - Rüyanda önce <from> var, sonra yerini <to> alıyor; bu dönüş başlı başına kıymetli.
  - <from> ile açılan sahne <to> ile kapanıyor.
  - Başta <from> ağır bassa da son sözü <to> söylemiş.
  - Bu rüyada <from> kalıcı olmamış, ardından <to> gelmiş.
  - İçindeki <from> çözülmüş ve altından <to> çıkmış.
  - Aynı gecede hem <from> hem <to> yaşamışsın; sıranın böyle olması umut veriyor.
  - Rüya seni <from>+DAn alıp <to> duyduğun bir yere bırakmış.
  - <from> +dA bu hikâyenin parçası, ama vardığın yer <to> olmuş.
darkened:
  - Rüyan <from> ile başlıyor, sonra araya <to> giriyor.
  - Başta <from> varken havanın dönmesi ve <to> duyman dikkat çekiyor.
  - Bu rüyada <from> ile <to> arasında ince bir çizgi var.
  - <from> yerini <to> duygusuna bırakmış; güzel olanı koruma isteği bazen böyle görünür.
  - Aynı sahneye hem <from> hem <to> sığmış.
  - Rüyanın kırılma noktası, <from> yerine <to> duymaya başladığın an.
  - Önce <from>, ardından <to>; rüya sana iki ucu birden göstermiş.
  - Sonunda <to> ağır bassa da baştaki <from> +dA bu rüyaya ait.
denied:
  - Bu sahnede <feeling> duymaman, rüyanın en dikkat çekici yanı.
  - Başkası olsa <feeling> duyabilirdi; sen duymamışsın.
  - Rüyada <feeling> olmadığını özellikle belirtmişsin ve bu, yorumu değiştiriyor.
  - Olanlar karşısında <feeling> hissetmemen, içindeki sağlam bir yeri gösteriyor olabilir.
  - Burada <feeling> beklenirdi, ama sende karşılık bulmamış.
  - Gördüklerin sende <feeling> uyandırmamış; demek ki onlara başka bir gözle bakabiliyorsun.
  - Rüyanın ipucu, hissetmediğin şeyde saklı olabilir; içinde <feeling> yok.
  - <feeling> bu rüyanın kapısından içeri girememiş.
