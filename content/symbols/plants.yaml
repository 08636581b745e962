- id: cicek
  name: çiçek
  words: [buket, gonca, tomurcuk, kır çiçeği]
  weight: 2
  tone: bright
  themes: [joy, love]
  essence: açılan duygular ve incelik
  tradition: Anadolu'da oyaya işlenen her çiçek bir söz söyler; Yunus da sarı çiçekle dertleşir.
  inner: İçinde görülmek, özen görmek isteyen taze bir duygu olabilir. Her çiçeğin açma vakti kendine göredir.
  question: Sende şu sıralar ne çiçek açıyor?
  scenes:
    - when: [solmak, kurumak, solgun, kuru, dökülmek]
      reading: Solan çiçek, ilgisiz kalmış bir sevinci düşündürüyor. Su mu istiyor, yoksa mevsimi mi geçti, bir yokla.
      themes: [loss]
      tone: dark
    - when: [vermek, almak, hediye, getirmek, uzatmak]
      reading: El değiştiren çiçek, sözle anlatılamayan bir kıymeti taşır. Takdir edilmeyi ya da etmeyi özlemiş olabilirsin.
      themes: [love, worth]
    - when: [toplamak, koparmak, dermek]
      reading: Çiçek toplamak, günlerin içinden güzel olanı seçmeye benzer. Küçük sevinçleri biriktiren bir gözün var.
      themes: [joy]
    - when: [açmak, sulamak, dikmek, ekmek]
      reading: Bakılıp açan çiçek, sabırla ilgilendiğin bir şeyin canlandığını anlatıyor. Gösterdiğin özeni küçümseme.
      themes: [beginning, care]

- id: agac
  name: ağaç
  weight: 2
  tone: bright
  themes: [belonging, beginning]
  essence: kök salma ve yavaş büyüme
  tradition: Hayat ağacı kilimlerde yerle göğü birleştirir; Anadolu'da dilekler ulu ağaçların dalına bağlanır.
  inner: Ağaç, nereden beslendiğini ve nereye uzandığını birlikte gösterir. Büyümenin bir kısmı hep toprağın altında, gözden uzakta olur.
  question: Seni ayakta tutan kökler hangileri?
  scenes:
    - when: [kesmek, kesilmek, devrilmek, yıkılmak, kırılmak]
      reading: Devrilen ağaç, gölgesine alıştığın bir düzenin değişmesinden duyduğun kaygıyı andırıyor. Ondan aldıkların sende yaşar.
      themes: [loss]
      tone: dark
    - when: [kuru, kurumak, yapraksız, çürük]
      reading: Kuru görünen ağaç, gücünü içine çekmiş olabilir. Sen de verimli olmadığın günlerde kendine yüklenme.
      themes: [burden]
      tone: neutral
    - when: [tırmanmak, çıkmak]
      reading: Ağaca çıkmak, çocukça bir merakla ufku genişletmektir. Olan bitene başka bir daldan bakmak istiyorsun belki.
      themes: [freedom]
    - when: [meyve, çiçek, yemyeşil, dikmek]
      reading: Canlı bir ağaç, yıllara yayılan emeği anlatır. Bugün gölgesinde durduğun şeyleri bir zamanlar sen suladın.
      themes: [abundance]

- id: gul
  name: gül
  words: [gül bahçesi, gül goncası]
  weight: 2
  tone: bright
  themes: [love, faith]
  essence: dikeniyle birlikte sevgi
  tradition: Gül, şiirde bülbülün sevgilisi, gelenekte Peygamber'in remzidir; Hıdırellez dilekleri de gül dibine bırakılır.
  inner: Sevmenin hem kokusunu hem dikenini tanıyan bir yanın var. Gül, incinme ihtimaline rağmen açılmayı anlatır.
  question: Dikenine rağmen sevmekten vazgeçmediğin ne?
  scenes:
    - when: [solmak, kurumak, solgun, siyah, dökülmek]
      reading: Rengini yitiren gül, eski tazeliğinde olmayan bir duyguyu andırıyor. Kurusu bile saklanıyorsa kıymeti büyüktür.
      themes: [longing]
      tone: neutral
    - when: [diken, batmak, kanamak]
      reading: Gülün dikeni, sevdiğin yerden gelen bir sızıyı düşündürüyor. Sevmek, her acıya katlanmak demek değil.
      themes: [love, conflict]
      tone: neutral
    - when: [kırmızı, kıpkırmızı, al]
      reading: Kırmızı gül lafı dolandırmaz. Açıkça sevilmek ya da sevdiğini açıkça söylemek istiyor olabilirsin.
      themes: [love]
    - when: [beyaz, bembeyaz, pembe]
      reading: Açık renkli gül, hesapsız ve sakin bir sevgiyi anlatır. Gönlün gösterişten çok içtenlik arıyor.
      themes: [peace, love]

- id: yaprak
  name: yaprak
  weight: 1
  tone: neutral
  themes: [change]
  essence: mevsimi gelen değişim
  tradition: Tabirlerde yeşil yaprak tazeliğe, sararanı bir devrin kapanmasına yorulur; şairler güz yaprağına gazel der.
  inner: Ağaç her yıl yaprağını değiştirir ve yine kendisi kalır. Sen de bazı alışkanlıklarını özünü yitirmeden bırakabilirsin.
  question: Hayatında hangi yaprağı çevirmek istiyorsun?
  scenes:
    - when: [dökülmek, sararmak, kuru, sarı, düşmek]
      reading: Dalından ayrılan yaprak, vakti dolmuş bir şeyi zorlamadan bırakmayı anlatır. Hüzünlü olması yanlış olduğunu göstermez.
      themes: [loss, change]
    - when: [yeşil, yemyeşil, taze, yeşermek]
      reading: Taze yaprak, kendini toparlamaya başlayan bir yanını düşündürüyor. Küçük canlılık belirtilerini ciddiye al.
      themes: [beginning]
      tone: bright
    - when: [savrulmak, uçuşmak, rüzgar, titremek]
      reading: Rüzgârdaki yaprak, yönünü başkalarının belirlediği hissini andırıyor. Tutunmak istediğin dalı düşün.
      themes: [control]
