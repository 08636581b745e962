# Read by someone of this sign. Each key is the other person's sign.
aries:
  headline: İçi dışı bir olanın sıcaklığı
  text: Koç’un ne hissettiğini sezmene gerek yoktur, yüzünden ve sesinden bellidir. Senin için öne atılması içini ısıtır; aynı hızla ağzından çıkan bir söz ise seni günlerce sızlatabilir. Sen susarak anlaşılmayı beklersin, o sessizliği her şeyin yolunda olduğuna yorar. “Buna kırıldım” demeyi dene, imadan çok daha çabuk sonuç verir. Onu sarıp sarmalamak istediğinde de koşmasına yer bırak; dizini kanatınca geldiği kapı seninkidir.
taurus:
  headline: Dalganın yaslandığı kıyı
  text: İçindeki deniz günde kaç kez kabarırsa kabarsın, Boğa aynı sesle “Yemek yedin mi?” diye sorar. Bu değişmezlik, hep aradığın güvene çok benzer. Onunla pazara çıkmak, reçel kaynatmak, aynı filmi yeniden izlemek başlı başına mutluluktur. Duygularını uzun uzun anlatmaması, az hissettiğini göstermez. Sevgisini sınamak için geri çekilme, çünkü dinlenmek istediğini sanıp bekler. Sarılmak istediğini söylemen yeterlidir.
gemini:
  headline: Pencerene konan neşe
  text: İkizler, en kapalı gününde bile seni güldürmenin bir yolunu bulur. Gelgelelim sen bir duygunun içinde oturmak isterken o çoktan başka konuya geçmiştir ve bunu umursamazlık sanabilirsin. Oysa o, hissettiğini konuşa konuşa anlayanlardandır. Her cümlesinin altında bir mana arama; çoğu, geldiği gibi uçar. Can kulağıyla dinlemesini istediğinde baştan haber ver. Merakını sana çevirdiğinde, kimsenin sormadığı soruları soran da odur.
cancer:
  headline: İki kabuk, bir yuva
  text: Sinema biletini onun da sakladığını öğrendiğinde kendini evinde hissedersin. Birbirinizin yüzündeki en ufak gölgeyi fark eder, sormadan çay koyarsınız. Fakat ikiniz birden alındığınızda ortalıkta yalnız “Yok bir şey” cümlesi dolaşır. Kabuğundan ilk çıkan olmak, sevginin en cesur hâlidir. Eski kırgınlıkları albümlerle aynı çekmecede tutmayın. Hep bakan taraf olmaya alıştığın için, onun sana bakmasına izin vermeyi de ayrıca öğrenmen gerekebilir.
leo:
  headline: Ay ışığına vuran güneş
  text: Aslan seni öyle açıkça sahiplenir ki “Acaba seviyor mu?” sorusuna pek yer kalmaz. Sen de alkışlar dindikten sonra onun ne kadar kolay incindiğini gören kişisin. O kutlamayı kalabalıkla, sen baş başa yapmak istersin; ikisine de birer akşam ayırın. İçine kapandığında bunu kendi başarısızlığı sanabilir. “Seninle ilgili değil, biraz durgunum” demen, ikinizi de rahatlatır.
virgo:
  headline: Küçük özenlerin büyük aşkı
  text: Sen üşüdüğünü söylemeden Başak pencereyi kapatmıştır. İkiniz de sevgiyi bakıp gözeterek gösterdiğiniz için, onun yanında emeğinin görüldüğünü hissedersin. Yalnız, sen içini döktüğünde o çözüm sıralar ve bu sana azar gibi gelebilir. Önce teselli istediğini söylersen bunu da titizlikle öğrenir. Birbirinizin evhamını büyütmemeye dikkat edin. Kendini acımasızca eleştirdiği akşamlarda, senin koşulsuz şefkatin onun en çok ihtiyaç duyduğu şeydir.
libra:
  headline: Nezaket ile şefkat arasında
  text: Terazi sana çiçekle, güzel sözle, özenle seçilmiş bir masayla gelir. Hoşuna gider ama sen onun dağınık, keyifsiz, süssüz hâlini de istersin. Birine kızdığında yanında saf tutmasını beklersin; o ise karşı tarafın da haklı olabileceğini anlatır. Bunu vefasızlık sayma, adalet onun refleksidir. “Şimdi hakem değil, sırdaş lazım” diyebilirsin. Huzuru ikiniz de çok sevdiğinizden, küçük sitemleri halının altına süpürmemeye bakın.
scorpio:
  headline: Derinde buluşan iki akıntı
  text: Akrep’in yanında “Fazla mı hissediyorum?” diye sormazsın; o, duygunun azından şüphelenir. Sırrını kasa gibi saklar, sen de onun dikenlerinin neyi koruduğunu bilirsin. Bu kadar yakınlıkta dünya iki kişiye inebilir, o yüzden dostlarınıza da yer açın. İkinizin de hafızası güçlü olduğu için tartışmada eski defterler kolay açılır. Yalnız bugünün meselesini konuşmak, birbirinize verebileceğiniz en şefkatli sözlerden biridir.
sagittarius:
  headline: Ardından su döktüğün yolcu
  text: Yay seni elinden tutup hiç niyetin olmayan yerlere götürür ve çoğu zaman “İyi ki gitmişim” dersin. Onun gitme isteği senden kaçış değildir, ama kapı her kapandığında için biraz burkulabilir. Dobra sözleri de kabuğunun ince yerine denk gelir. Sitem biriktirmek yerine neyin seni rahatlattığını söyle; belki varınca gelen tek bir fotoğraftır. Yuvanın bazen bir termos çayla yol kenarında da kurulduğunu ondan öğrenebilirsin.
capricorn:
  headline: Çatı ondan, ocak senden
  text: Oğlak “Seni seviyorum” demekte zorlanır ama sabahın köründe seni otogardan almaya gelir. Sen sıcaklığı, o sağlamlığı getirir; ikiniz de kalıcı olanın peşindesiniz. Ağladığında yüzünün ciddileşmesi soğukluktan çok, ne yapması gerektiğini bilememesindendir. Ona tarif et, sarılmanın da bir iş gördüğünü anlasın. İşine gömüldüğü günleri terk edilmek gibi okuma. Güçlü durmaktan yorulduğunu itiraf edebildiği tek yer senin yanın olabilir.
aquarius:
  headline: Sen sokulursun, o pencereyi açar
  text: Kova bütün insanlığı dert edinirken senin bugün neden sustuğunu kaçırabilir. Yine de seni yargılamadan dinleyişinde, alışık olmadığın bir ferahlık vardır. Sen yaklaştıkça geri çekiliyorsa bunu ret sayma; kendine ait bir odası olduğunda daha içten döner. Özel günlerin senin için ne demek olduğunu açıkça anlat, tahmin etmesini bekleme. Onun tuhaflıklarına sofranda yer açman, kendini hiçbir yere ait hissetmeyen yanına dokunur.
pisces:
  headline: Aynı rüyadan uyanmak
  text: Balık’la aynı sahnede gözleriniz dolar, aynı sokak kedisine dönüp bakarsınız. Yumuşaklığını ondan saklaman gerekmez. Sen sevdiğini yakınında tutmak istersin; o ise bazen yanı başındayken bile uzak bir hayale dalar. Bırak dalsın, dönüşte sana bir şey getirir. Onu kollarken bütün sorumluluğu üstlenmemeye dikkat et. İkinizin de içi karardığında perdeyi açıp “Hadi, biraz hava alalım” diyen kişi sen olabilirsin.
