id: cini
title: Hangi çini desenisin?
intro: İznik’in fırınından çıkan renk beş yüz yıldır solmuyor. Usta seni nasıl çizerdi?
group: anatolia
emblem: M50 3C58 14 61 26 50 52C39 26 42 14 50 3ZM49 62C26 58 24 40 32 25C34 19 32 13 28 8C42 16 37 36 49 57ZM51 62V57C63 36 58 16 72 8C68 13 66 19 68 25C76 40 74 58 51 62ZM48.5 61h3V97h-3ZM48 96C28 92 26 72 12 62C32 64 42 78 48 92ZM52 96V92C58 78 68 64 88 62C74 72 72 92 52 96Z
backdrop: garden

outcomes:
  - key: lale
    title: Lale
    emblem: M50 3C58 14 61 26 50 52C39 26 42 14 50 3ZM49 62C26 58 24 40 32 25C34 19 32 13 28 8C42 16 37 36 49 57ZM51 62V57C63 36 58 16 72 8C68 13 66 19 68 25C76 40 74 58 51 62ZM48.5 61h3V97h-3ZM48 96C28 92 26 72 12 62C32 64 42 78 48 92ZM52 96V92C58 78 68 64 88 62C74 72 72 92 52 96Z
    motto: Tek sap, tek çiçek, tek söz.
    text: Bir soğandan tek çiçek verirsin, o da bir devre adını verir. Kalabalık etmeden fark edilmenin ustasısın. Az seçer, tam seçersin; gardırobunda da gönlünde de fazlalık yok. İçindeki o küçük kara beneği ise yalnız eğilip bakanlar bilir.
  - key: karanfil
    title: Karanfil
    emblem: M50 60L3.7 43.2L9.6 41.2L4.6 35.1L12.5 35L10.1 29.3ZM50 60L11.8 26.9L18 27.3L15.6 19.8L23 22.6L22.9 16.4ZM50 60L25.3 14.8L30.9 17.5L31.5 9.6L37.3 14.9L39.5 9.2ZM50 60L42.4 8.6L46.6 13.1L50 6L53.4 13.1L57.6 8.6ZM50 60L60.5 9.2L62.7 14.9L68.5 9.6L69.1 17.5L74.7 14.8ZM50 60L77.1 16.4L77 22.6L84.4 19.8L82 27.3L88.2 26.9ZM50 60L89.9 29.3L87.5 35L95.4 35.1L90.4 41.2L96.3 43.2ZM42 58H58Q58 70 51.5 73V97h-3V73Q42 70 42 58ZM48 94C34 92 28 82 20 74C34 75 43 83 48 91ZM52 94V91C57 83 66 75 80 74C72 82 66 92 52 94Z
    motto: Elden ele geçtikçe çoğalırım.
    text: Yelpaze gibi açılır, kat kat seversin. Saray duvarına da teneke saksıya da aynı neşeyle yakışırsın. Vazoda herkes boynunu bükmüşken sen hâlâ dipdirisin. Dayanıklılığını güler yüzünün ardına öyle iyi saklarsın ki herkes işin kolay sanır.
  - key: cintemani
    title: Çintemani
    emblem: M34 20a16 16 0 1 1 32 0a16 16 0 1 1 -32 0ZM43 17a10 10 0 1 0 20 0a10 10 0 1 0 -20 0ZM50 15a5 5 0 1 1 10 0a5 5 0 1 1 -10 0ZM16 50a16 16 0 1 1 32 0a16 16 0 1 1 -32 0ZM25 47a10 10 0 1 0 20 0a10 10 0 1 0 -20 0ZM32 45a5 5 0 1 1 10 0a5 5 0 1 1 -10 0ZM52 50a16 16 0 1 1 32 0a16 16 0 1 1 -32 0ZM61 47a10 10 0 1 0 20 0a10 10 0 1 0 -20 0ZM68 45a5 5 0 1 1 10 0a5 5 0 1 1 -10 0ZM6 78C22 62 34 80 50 74S80 66 94 74C78 74 70 82 52 82S24 70 6 78ZM6 92C22 76 34 94 50 88S80 80 94 88C78 88 70 96 52 96S24 84 6 92Z
    motto: Üç benek, iki dalga, sıfır tereddüt.
    text: Pars beneğiyle kaplan çizgisinden doğduğun, sultan kaftanlarına işlendiğin söylenir. Çiçeklerin arasında çiçek olmayan tek desensin ve bundan hiç rahatsız değilsin. Kararın net, duruşun çağının ilerisinde. Yanında yürüyen kendini zırhlı hisseder.
  - key: rumi
    title: Rumi
    emblem: vine-flower
    motto: Her kıvrımım bir başkasına açılır.
    text: Yaprak mısın kanat mısın, ustalar hâlâ tartışıyor. Düşüncen düz gitmez; dolanır, dallanır, sonunda kimsenin görmediği bir bütüne varır. İlgisiz görünen şeyleri ve insanları birbirine bağlarsın. Sana bakan, her seferinde yeni bir yerini keşfeder.

questions:
  - text: Önünde bembeyaz bir tabak, elinde fırça.
    options:
      - label: Boş yer kalmayana kadar çiçek
        weights: { karanfil: 3, rumi: 1 }
      - label: Tam ortaya tek bir zarif çizgi
        weights: { lale: 3, cintemani: 1 }
      - label: Kenardan başlarım, nereye varırsa
        weights: { rumi: 3, lale: 1 }
      - label: Üç koca nokta. Bitti
        weights: { cintemani: 3, karanfil: 1 }
  - text: Hangi renk sensiz eksik kalır?
    options:
      - label: Sütlü, duru bir beyaz
        weights: { lale: 3, rumi: 1 }
      - label: Mavi mi yeşil mi belirsiz firuze
        weights: { rumi: 3, cintemani: 1 }
      - label: Gözünü kaçırmayan kobalt
        weights: { cintemani: 3, karanfil: 1 }
      - label: Kabarık mercan kırmızısı
        weights: { karanfil: 3, lale: 1 }
  - text: Fırından çıkan eserin çatlamış.
    options:
      - label: “Böyle tasarladım” derim, moda olur
        weights: { cintemani: 3, rumi: 1 }
      - label: İçine fesleğen ekerim
        weights: { karanfil: 3, cintemani: 1 }
      - label: Çatlağın yolundan yeni desen çıkarırım
        weights: { rumi: 3, lale: 1 }
      - label: Sessizce kaldırır, kusursuzunu yaparım
        weights: { lale: 3, karanfil: 1 }
  - text: Nereyi süslemek istersin?
    options:
      - label: Sessiz bir okuma odasını
        weights: { lale: 3, cintemani: 1 }
      - label: Mahallenin çeşmesini
        weights: { karanfil: 3, rumi: 1 }
      - label: Elçilerin beklediği salonu
        weights: { cintemani: 3, lale: 1 }
      - label: Sonu görünmeyen bir koridoru
        weights: { rumi: 3, karanfil: 1 }
  - text: Davete giderken son dokunuşun?
    options:
      - label: Hikâyesi yarım saat süren bir broş
        weights: { rumi: 3, cintemani: 1 }
      - label: Bir aksesuarı çıkarmak
        weights: { lale: 3, rumi: 1 }
      - label: Ev sahibine börek sarmak
        weights: { karanfil: 3, lale: 1 }
      - label: Kimsenin cesaret edemeyeceği o şapka
        weights: { cintemani: 3, karanfil: 1 }
  - text: İmzanı nereye atarsın?
    options:
      - label: Gerek yok, gören tanır
        weights: { cintemani: 3, rumi: 1 }
      - label: Desenin içine saklarım, arayan bulsun
        weights: { rumi: 3, lale: 1 }
      - label: Bütün atölyenin adıyla yan yana
        weights: { karanfil: 3, cintemani: 1 }
      - label: Altına, küçücük
        weights: { lale: 3, karanfil: 1 }
