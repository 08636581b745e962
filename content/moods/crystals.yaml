# A crystal is a symbol to think with, never a remedy: say what it stands for, not what it does.
# shape: cluster, point, gem, drop or pebble.
amethyst: {name: Ametist, shape: cluster, color: '#9a68e0', meaning: "Dışarıdan sıradan bir kaya gibi durur, içi mor kristallerle doludur. Gürültünün altında saklı kalan dinginliğin simgesidir."}
citrine: {name: Sitrin, shape: point, color: '#f0b93e', meaning: "Adını limondan alır, rengi ikindi güneşini andırır. Paylaştıkça eksilmeyen neşeyi anlatır."}
rose_quartz: {name: Pembe kuvars, shape: point, color: '#eea3bd', meaning: "Rengi bu kadar yumuşakken camı çizecek kadar serttir. Şefkatin güçsüzlük olmadığını hatırlatır."}
moonstone: {name: Aytaşı, shape: drop, color: '#c4d0f2', meaning: "Mavi ışıltısı ancak onu usulca çevirince görünür. Ay gibi dolup eksilen, yine de hep kendi kalan kalbin simgesidir."}
lapis: {name: Lacivert taşı, shape: pebble, color: '#3a56cf', meaning: "Altın benekleriyle avuca sığan bir gece göğüdür; nakkaşlar en derin maviyi ondan çıkarırdı. İçtenlikle söylenen sözü simgeler."}
turquoise: {name: Firuze, shape: drop, color: '#3fc4c4', meaning: "Eskiden uzun yola çıkanlar onu yüzüğünde, atının koşumunda taşırmış. Sonu görünmeyen yolda güvenle yürümenin simgesidir."}
carnelian: {name: Kırmızı akik, shape: pebble, color: '#dd6238', meaning: "Yüzyıllarca üstüne isim kazınmış, mühür olmuştur. Sözünün ve isteğinin arkasında durma cesaretini anlatır."}
tigers_eye: {name: Kaplan gözü, shape: pebble, color: '#b9822e', meaning: "Üzerindeki ışık şeridi, çevirdikçe bir göz gibi kayar. Atılmadan önce durup dikkatle bakmanın simgesidir."}
smoky_quartz: {name: Dumanlı kuvars, shape: point, color: '#94786a', meaning: "İçine is çökmüş gibi görünse de ışığı geçirir. Ortalık bulanıkken ayağını yere sağlam basmayı simgeler."}
clear_quartz: {name: Necef taşı, shape: cluster, color: '#cfd6ee', meaning: "Eskiler onu hiç erimeyen buz sanırmış. Bir şeyi büyütmeden, küçültmeden, olduğu gibi görmenin simgesidir."}
aquamarine: {name: Akuamarin, shape: gem, color: '#79cfe3', meaning: "Adı deniz suyu demektir; denizcilerin gözde taşı diye anlatılır. Dalga çekildikten sonra durulan suyu simgeler."}
jade: {name: Yeşim, shape: drop, color: '#58b585', meaning: "Ustası onu yontmaz, günlerce ova ova biçimlendirir. Zorlamadan, zamanla kurulan uyumun simgesidir."}
amber: {name: Kehribar, shape: drop, color: '#e8962b', meaning: "Çok eski bir ağacın reçinesidir; ele alınca soğuk gelmez. Zamanın içinde saklanıp bugüne ulaşan sıcaklığı anlatır."}
garnet: {name: Lal taşı, shape: gem, color: '#bd2a4e', meaning: "Nar tanesine benzer; divan şairleri sevgilinin dudağını onunla anar. Derinde, sönmeden yanan bağlılığın simgesidir."}
labradorite: {name: Labradorit, shape: pebble, color: '#4d8fb3', meaning: "İlk bakışta gridir, açısı değişince mavi yeşil parlar. Aynı şeye başka bir yerden bakmanın simgesidir."}
obsidian: {name: Obsidyen, shape: point, color: '#4b4466', meaning: "Lavın soğuyup cama dönmüş hâlidir; Çatalhöyük’te ondan ayna yapılmıştır. Ateş dinince kendine dürüstçe bakmayı simgeler."}
chalcedony: {name: Kalsedon, shape: pebble, color: '#9db6e6', meaning: "Sabah sisi rengindeki bu taşın adı, Kadıköy’ün eski adıyla birlikte anılır. Sesini yükseltmeden kendini anlatabilmenin simgesidir."}
jet: {name: Oltu taşı, shape: drop, color: '#443c58', meaning: "Erzurum’un dağlarından yumuşak çıkar, elde durdukça parlar. Tane tane çekilen sabrı anlatır."}
meerschaum: {name: Lüle taşı, shape: pebble, color: '#e6dcc8', meaning: "Eskişehir’in derin kuyularından çıkar ama kuruyunca suda yüzecek kadar hafifler. Yükünü bırakmanın simgesidir."}
sunstone: {name: Güneş taşı, shape: gem, color: '#f08f5c', meaning: "İçindeki bakır pullar en ufak ışıkta kıvılcımlanır. Kimseden ödünç alınmamış, kendine ait ışığı simgeler."}
amazonite: {name: Amazonit, shape: pebble, color: '#66c7b0', meaning: "Bir ırmağın adını, sığ suların rengini taşır. Kayayla kavga etmeden kendi yatağını bulan akışın simgesidir."}
fluorite: {name: Florit, shape: gem, color: '#8b86dd', meaning: "Moru da yeşili de aynı gövdede, kat kat taşır. Birbirine karışmış düşünceleri sıraya koymayı simgeler."}
selenite: {name: Selenit, shape: point, color: '#e4e0f2', meaning: "Çekilen suların ardında, hiç acele etmeden oluşur; adını Ay’dan alır. Sessizliğin ve mola vermenin simgesidir."}
rhodonite: {name: Rodonit, shape: pebble, color: '#d5708f', meaning: "Gül pembesinin içinden siyah damarlar geçer, onu güzel kılan da budur. İzleriyle birlikte sevilen kalbi anlatır."}
peridot: {name: Zebercet, shape: gem, color: '#a3c944', meaning: "Kapkara volkan taşlarının içinden filiz yeşili çıkar. Umulmadık yerde beliren tazeliğin simgesidir."}
opal: {name: Opal, shape: drop, color: '#d9bfe8', meaning: "İçinde bütün renkler gezinir, hiçbiri ötekini bastırmaz. Aynı anda birçok şey hissedebilmeyi simgeler."}
hematite: {name: Hematit, shape: pebble, color: '#7c8194', meaning: "Çelik grisidir, avuçta göründüğünden ağır çeker. Demir atıp olduğun yerde durabilmenin simgesidir."}
diaspore: {name: Diaspor, shape: gem, color: '#bdb877', meaning: "Milas’ın dağlarından çıkar; gün ışığında yeşile, mum ışığında pembeye çalar. Değişirken de kendin kalmayı anlatır."}
pearl: {name: İnci, shape: drop, color: '#f0e2dc', meaning: "İstiridye, içine batanı kat kat sedefle sarar. Bir sızıya özenle, zaman tanıyarak yaklaşmanın simgesidir."}
malachite: {name: Malakit, shape: pebble, color: '#22996a', meaning: "Yeşil halkaları bir ağacın yaşı gibi iç içe dizilir. Her dönemin bir iz bırakıp yerini yenisine vermesini simgeler."}
