# What several cards say together.

# By whether the first and the last card are `heavy`. <first> and <last> are their names.
arcs:
  easing:
    - <first> kartıyla ağır başlayan açılım, <last> ile soluk alıyor; zorlandığın yerin yanı başında bir dayanak da var.
    - <first> kartı bir düğümü gösteriyorsa <last> ipin ucunu uzatıyor.
    - <first> kartının yükünü <last> hafifletiyor; ikisini birlikte düşün.
  deepening:
    - <last> kartı biraz cesaret isteyen bir konu açıyor; ona bakarken <first> kartına yaslanabilirsin.
    - Dayanağını <first>, şefkat bekleyen yanını ise <last> kartı gösteriyor.
    - <last> kartı seni ürkütmesin; açılımın başındaki <first>, elinin boş olmadığını hatırlatıyor.
  steep:
    - <first> ve <last> kartları kolay konular açmıyor. Bunu bir uyarı gibi okuma; kendine yumuşak davranman için bir davet say.
    - Hem <first> hem <last> kartı yorulan yanına sesleniyor; hepsini birden çözmen gerekmiyor.
    - <first> ve <last> kartlarının ricası aynı; kendine dürüst ol ama yüklenme.
  open:
    - <first> ile <last> birbirine el veriyor; birinde bulduğun güç ötekini de besleyebilir.
    - <first> kartının açtığı kapıdan <last> rahatça geçiyor; iyi giden şeye güvenebilirsin.
    - Bir ucunda <first>, öbür ucunda <last> olan bu açılım, eksiklerinden çok elindekileri anlatıyor.

# When most of the cards are of one suit, or `mixed` when none leads.
suits:
  major:
    - Büyük Arkana ağır basıyor; konu gündelik telaştan çok, kim olduğunla ilgili.
    - Destenin büyük kartları bir araya gelmiş; bu açılımı birkaç gün aklında gezdirmeye değer.
  wands:
    - Değnekler çoğunlukta; işin özünde hevesin ve gücünü nereye verdiğin var.
    - Açılımda ateş baskın, yani düşünmekten çok davranmak isteyen bir yanın konuşuyor.
  cups:
    - Kupalar çoğunlukta; bu konuyu aklından önce kalbin biliyor.
    - Açılımda su baskın; ne yapman gerektiğinden önce ne hissettiğini sor.
  swords:
    - Kılıçlar çoğunlukta; olanlar kadar, onları kendine nasıl anlattığın da önemli.
    - Açılımda hava baskın; düşünceler sözcüğe dökülmek istiyor.
  pentacles:
    - Tılsımlar çoğunlukta; cevap büyük kararlardan çok günlük alışkanlıklarda saklı.
    - Açılımda toprak baskın; küçük ve elle tutulur adımlar öne çıkıyor.
  mixed:
    - Her kart destenin başka bir köşesinden gelmiş; konuya tek bir pencereden bakmamak iyi olabilir.
    - İnsan aynı anda birkaç şey hissedebilir; kartların her biri de başka bir yanına sesleniyor.
    - Açılımda tek bir ses baskın değil; hangi kart içine dokunduysa oradan başla.
    - Bu kartlar aynı hikâyenin ayrı yüzleri; aralarındaki bağı en iyi sen bilirsin.
