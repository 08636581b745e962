export interface NoticePart {
  title: string;
  /** A pair is a term and what is said of it. */
  passages: (string | [term: string, text: string])[];
}

export const NOTICE_OPENING =
  'Rüyaların sana özeldir. Bu metin, 6698 sayılı Kişisel Verilerin Korunması Kanunu’nun (KVKK) 10. maddesi uyarınca hangi bilgini neden işlediğimizi anlatır. Okuman, rıza verdiğin anlamına gelmez; açık rızanı ayrıca sorarız.';

/** What is deleted with an account, and what is not. The deletion page says the same. */
export const AFTER_DELETION =
  'Sildiklerin veri tabanımızdan hemen kaldırılır. Daha önce alınmış bir yedek varsa, o yedek silinene kadar içinde kalır. Galerine kaydettiğin, paylaştığın ya da dışa aktardığın kopyalar sende durur.';

/** It must stay true to what the code stores and sends. */
export const NOTICE_PARTS: NoticePart[] = [
  {
    title: 'Hangi bilgilerini işliyoruz?',
    passages: [
      [
        'Hesabın',
        'E-posta adresin, şifrenin geri çevrilemeyen özeti, oturumların ve hesabını açtığın zaman.',
      ],
      [
        'Profilin',
        'Adın, doğum tarihin, burcun, cinsiyet seçimin, bildirim tercihin; açık rıza verdiysen zamanı ve metnin sürümü.',
      ],
      [
        'Defterin',
        'Rüyaların, yorumları ve görselleri; rüyalarında bulunan semboller ve duygular; favorilerin; ruh hâllerin ve notların; kart açılımların; test yanıtların ve sonuçların; bize bildirdiğin içerikler.',
      ],
      [
        'Özel nitelikli olabilecekler',
        'Senden sağlık, inanç ya da cinsel hayat bilgisi istemeyiz; ama bir rüya ya da not bunları içerebilir. Bu yüzden ikisini de yalnızca açık rızanla kabul ederiz.',
      ],
      [
        'Teknik bilgiler',
        'Günlük kullanım sayaçların; bildirimleri açtıysan telefonunun bildirim anahtarı. IP adresini giriş denemelerini sınırlamak için kullanır, kendisini değil şifreli özetini kısa süre tutarız.',
      ],
    ],
  },
  {
    title: 'Ne için?',
    passages: [
      'Hesabını açmak ve korumak; rüyanı ve ruh hâlini burcuna göre yorumlamak; istediğinde rüyanı resmetmek; defterini saklamak, içinde arama yapmanı ve tekrar edenleri görmeni sağlamak; istersen sabah bildirimi göndermek; bildirdiğin içerikleri incelemek ve kötüye kullanımı önlemek için.',
      'Yorumları bir insan değil, yazılım hazırlar: sembol sözlüğümüz ya da bir yapay zekâ modeli. Yazdıkların, kendine zarar vermeye dair bir ifade var mı diye de otomatik olarak taranır; varsa yorum yerine destek hatlarını gösteririz ve bunu kimseye haber vermeyiz.',
      'Yazdıklarını satmayız, reklam için kullanmayız, onlarla model eğitmeyiz.',
    ],
  },
  {
    title: 'Nasıl ve hangi hukuki sebeple?',
    passages: [
      'Bilgilerini, uygulamaya ya da internet sitesine yazdıklarından ve kullanımından, elektronik ortamda otomatik yolla toplarız.',
      [
        'Sözleşmenin kurulması ve ifası (m. 5/2-c)',
        'Hesabın, profilin, açılımların, test sonuçların, seçtiğin ruh hâlleri ve istediğin bildirimler.',
      ],
      ['Meşru menfaat (m. 5/2-f)', 'Güvenlik, kullanım sınırları ve bildirdiğin içeriklerin incelenmesi.'],
      ['Açık rızan (m. 5/1 ve 6/3-a)', 'Rüyaların, ruh hâli notların ve bunlardan üretilenler.'],
    ],
  },
  {
    title: 'Kime, neden aktarılır?',
    passages: [
      [
        'Sunucular',
        'Defterin, veri sorumlusunun işlettiği ya da kiraladığı sunucularda durur. Yorum ve görsel üreten modeller de bu sunucularda çalışır; onlara adın ve e-posta adresin verilmez.',
      ],
      [
        'E-posta hizmeti',
        'Sana giriş bağlantısı gönderirsek adresin ve ileti, e-posta sağlayıcımızdan geçer.',
      ],
      [
        'Bildirim hizmeti (yurt dışı)',
        'Sabah bildirimini açarsan bildirim anahtarın ve burcunun o günkü yorumu Expo üzerinden Apple’a ya da Google’a iletilir. Bildirimde senin yazdığın hiçbir şey yer almaz.',
      ],
      [
        'Reklam ağı (yurt dışı)',
        'Telefon uygulamasında Google AdMob reklamı gösteriliyorsa Google, IP adresini ve cihaz bilgilerini alır. Reklamlar kişiselleştirilmez; profilin ve defterin Google’a verilmez.',
      ],
      [
        'Sesle yazma',
        'Sesini cihazının ya da tarayıcının konuşma tanıma hizmeti yazıya çevirir; bunun için kendi sunucusuna gönderebilir. Bize ses değil, yalnızca gönderdiğin yazı ulaşır.',
      ],
      ['Yetkili makamlar', 'Yalnızca kanunun zorunlu kıldığı hâllerde ve o ölçüde (m. 5/2-ç).'],
    ],
  },
  {
    title: 'Ne kadar saklanır?',
    passages: [
      'Sen silene kadar. Bir rüyayı, bir ruh hâli kaydını, bütün rüya arşivini ya da hesabını dilediğin an silebilirsin. Sildiğin bir rüyadan, yanlışlıkla yeniden gönderilmesin diye yalnızca rastgele numarası kalır; o da hesabınla birlikte gider.',
      AFTER_DELETION,
      'Bağlantı yokken de okuyabilmen için defterinin bir kopyası ve taslakların cihazında tutulur; çıkış yapınca silinir. İnternet sitemiz yalnızca oturumunu açık tutan tek bir çerez kullanır.',
    ],
  },
  {
    title: 'Hakların',
    passages: [
      'KVKK’nin 11. maddesine göre veri sorumlusuna başvurarak şunları yapabilirsin:',
      [
        'Öğrenmek',
        'Verilerinin işlenip işlenmediğini, işlenme amacını ve bu amaca uygun kullanılıp kullanılmadığını öğrenebilir; işlenmişse bilgi isteyebilir; yurt içinde ya da yurt dışında kimlere aktarıldığını sorabilirsin.',
      ],
      [
        'Düzelttirmek ve sildirmek',
        'Eksik ya da yanlış işlenen verinin düzeltilmesini; 7. maddedeki şartlarla silinmesini ya da yok edilmesini; bunların, verinin aktarıldığı kişilere de bildirilmesini isteyebilirsin.',
      ],
      [
        'İtiraz etmek',
        'Yalnızca otomatik sistemlerle yapılan bir analizden aleyhine bir sonuç çıkarsa buna itiraz edebilirsin.',
      ],
      [
        'Zararının giderilmesini istemek',
        'Kanuna aykırı işleme yüzünden zarara uğrarsan giderilmesini isteyebilirsin.',
      ],
      'Başvurunu yazılı olarak ya da hesabındaki e-posta adresinden veri sorumlusuna gönder; en geç 30 gün içinde, kural olarak ücretsiz yanıtlanır. Yanıt alamaz ya da yanıtı yetersiz bulursan Kişisel Verileri Koruma Kuruluna şikâyet edebilirsin.',
      'Çoğu için başvurman da gerekmez: Profil’den bilgilerini düzeltebilir, defterini dışa aktarabilir, açık rızanı geri alabilir ve hesabını silebilirsin.',
    ],
  },
];
