aims:
  calm: kendi hızınla ilerlemek
  insight: nereye gitmek istediğini anlamak
  action: yola koyulmak
  kindness: yolda gücünü korumak
  release: yoluna daha hafif devam etmek
meanings:
  - Rüya, hayatının hangi yöne ve hangi hızla aktığını yokluyor gibi.
  - Yol rüyaları, insanın nereden gelip nereye gittiğini tarttığı dönemlerde çoğalır.
  - İçinde yerinden kalkmak, bir şeyleri ilerletmek isteyen bir yan olabilir.
  - Varacağın yeri düşünmekten, aldığın mesafeyi görmeye fırsat bulamamış olabilirsin.
  - Bu sahnede gidilen yer kadar, yolun nasıl ve kiminle gidildiği de önemli.
  - Başkalarının çizdiği güzergâhla kendi istediğin arasında bir fark seziyor olabilirsin.
  - Gündelik düzenin dışına çıkma, ufkunu genişletme isteğin kıpırdanıyor olabilir.
  - İlerlemek her zaman hızlanmak değildir; duraklar da yola dahildir.
  - Uzun soluklu bir uğraşın ortasında, zihnin bir ara hesap çıkarıyor olabilir.
  - Bir yerden ayrılmakla bir yere varmak arasındaki o boşlukta insan kendini daha iyi duyar.
  - Rüya, hedeflerinin hâlâ sana ait olup olmadığını soruyor olabilir.
questions:
  - Gittiğin yönü en son ne zaman kendin seçtin?
  - Bu yolda yanında kimlerin olmasını istersin?
  - Şimdiki hızın sana uyuyor mu?
  - Arkana baktığında hangi dönemeçle gurur duyuyorsun?
  - Varmayı beklemeden tadını çıkarabileceğin ne var?
  - Yanına yalnızca üç şey alabilsen neleri seçerdin?
  - Sıradaki durağın adı ne olsun isterdin?
steps:
  - Bir çizgi çek, son bir yılının üç durağını üstüne işaretle.
  - Hedefin için bugün on dakikada atılabilecek bir adım seç ve at.
  - Varış yeri belirlemeden çeyrek saat yürü.
  - Bugün yolda telefona değil, pencereden dışarı bak.
  - Görmek istediğin bir yeri haritada bul ve neden orayı seçtiğini yaz.
  - Bu ayın sonunda nerede durmak istediğini tek cümleyle not et.
  - Yaşadığın yerde hiç girmediğin bir sokağa gündüz gözüyle uğra.
  - Ayakkabılarını temizlerken seni bugüne kadar nerelere taşıdıklarını düşün.
  - Günün ortasında bir mola ver ve sabahtan beri aldığın yolu fark et.
  - Sana yol arkadaşlığı eden üç şarkıyı bir listeye koy.
  - Artık sana ait olmayan bir hedefi listenden çıkar.
  - Yarının ilk adımını akşamdan bir kâğıda yaz.
affirmations:
  - Kendi yolumda, kendi adımımla ilerliyorum.
  - Aldığım mesafeyi görüyor ve takdir ediyorum.
  - Molalarım da yolculuğuma dahil.
  - Yönümü istediğim zaman yeniden seçebilirim.
  - Küçük adımlarıma güveniyorum.
  - Varmayı beklemeden yolun tadını çıkarıyorum.
  - Yolumu kimseninkiyle yarıştırmıyorum.
  - İhtiyacım olan çok şeyi yanımda taşıyorum.
  - Ufkumu genişletmeye açığım.
  - Her dönemeçte kendimi biraz daha tanıyorum.
  - Kendime iyi bir yol arkadaşıyım.
  - Bugünün adımı bana yetiyor.
