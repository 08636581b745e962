# Read by someone of this sign. Each key is the other person's sign.
aries:
  headline: “Var mısın?” demen yeter
  text: Koç’a bir fikri iki kez anlatman gerekmez; daha sen haritayı açarken ayağa kalkar. Açık sözlülüğüne alınmayan, aynısıyla karşılık veren biriyle olmak seni ferahlatır. Yalnız, öfkelendiğinde gülüp geçersen yangına körükle gitmiş olursun. O an ciddiye alınmak ister, beş dakika sonra zaten birlikte gülersiniz. Kalabalık dünyanda ilk sırada olduğunu ara sıra duysun. Başladığınız onca şeyden birini bitirmek de başlı başına macera sayılır.
taurus:
  headline: Dönmeye değer bir sofra
  text: Sen tepenin ardını merak edersin, Boğa oturduğu ağacın gölgesinden memnundur. İlk bakışta seni yavaşlatır gibi görünür; oysa koşarken kaçırdığın tatları sana o gösterir. Laf olsun diye söylediğin “Bir gün gideriz” sözünü bile aklında tutar, bu yüzden az söz ver ve tut. Onu sürprizle değil, güzel bir yemek vaadiyle yola çıkarabilirsin. Aynı yere ikinci kez gitmenin de bir keşif olduğunu düşün.
gemini:
  headline: Her cevabına yeni bir soru
  text: İkizler, anlattığın büyük hakikati tek bir muzip soruyla devirir ve sen buna bayılırsın. Onunla uzun yol kısalır, radyoya gerek kalmaz. Seni bağlamaya çalışmadığı için yanında kalmak kolaydır. Ders verir gibi konuşmaya başladığında ise dikkati uçar; kürsüden in, topu ona at. İkiniz de “Sonra konuşuruz” demeye yatkınsınız. Birbiriniz için ne olduğunuz sorusu da en az evrenin sırları kadar merakı hak ediyor.
cancer:
  headline: Çantana konmuş yolluk
  text: Yengeç, sen fark etmeden çantana bir hırka ve iki poğaça koyar. Böyle düşünülmek içini ısıtır, “Ne zaman dönersin?” sorusu ise bazen seni daraltır. O soru hesap sormak değil, özlemin kılık değiştirmiş hâlidir. Doğruyu söylerken sesini yumuşatman dürüstlüğünden bir şey götürmez. Eski fotoğraflarını çıkardığında otur ve dinle; bir insanın geçmişi de gezmekle bitmeyen bir ülkedir ve oraya herkesi almaz.
leo:
  headline: Yolun üstündeki şenlik
  text: Aslan hayatı senin kadar büyük porsiyonlarla sever. Sen macerayı bulursun, o bunu unutulmaz bir kutlamaya çevirir. Yanında sesini de hevesini de kısman gerekmez. Ama gelişigüzel bir şakan gururunu zedeleyebilir; özenle hazırladığı akşama üç arkadaşınla gelmen de öyle. Bazı anların yalnız ona ait olduğunu belli et. Uzaktayken gönderdiğin “Keşke burada olsaydın” mesajı, aranızdaki ateşi uzun süre sıcak tutar.
virgo:
  headline: Hayalinin ince işçisi
  text: Sen dünyayı dolaşmaktan söz edersin, Başak pasaportunun süresini sorar. Hevesin bir an söner gibi olur ama hayallerini gerçekten ciddiye alan belki de tek kişi odur. “Takma kafana” demen onu rahatlatmaz, yalnız bırakır. Bunun yerine listesinden bir maddeyi üstlen ve sahiden yap. Yükü hafiflediğinde ne kadar komik ve meraklı bir yol arkadaşı olduğunu görebilirsin. Senin güvenin de ona hata payı tanır.
libra:
  headline: Sivri sözüne kadife kılıf
  text: Terazi, senin paldır küldür söylediğini öyle güzel çevirir ki kimse kırılmaz. Birlikte yeni insanlar tanımak, adalet ve hayat üstüne tartışmak ikinizi de besler. Sen “Ben gidiyorum, gelir misin?” dersin; o ise planın baştan iki kişilik düşünülmesini ister. Bu küçük fark onun için büyüktür. Karar vermeden önce fikrini sor. Her şeye gülümseyerek uyduğunda da gerçekten eğlenip eğlenmediğine bir daha bak.
scorpio:
  headline: Haritası olmayan mağara
  text: Akrep’te, gezdiğin hiçbir yerde bulamadığın bir derinlik vardır. Seni dinlerken sözlerinden fazlasını duyar ve neşenin arkasına ne sakladığını sorar. İçinden kaçmak gelirse bir dakika daha kal. Sen her şeyi herkese anlatırsın, o ise ikinize ait olanın kapalı durmasını ister. Özgürlüğünü savunurken kapıyı çarpmana gerek yok; nereye gittiğini kendiliğinden söylemen çoğu düğümü çözer. Dürüstlüğün, onun gözünde en değerli yanındır.
sagittarius:
  headline: Dönüş bileti açık
  text: Onunla yanlış trene binmek kavga sebebi değil, günün en güzel kısmıdır. Birbirinize alan tanımayı öğrenmeniz gerekmez, zaten başka türlüsünü bilmezsiniz. İkiniz de kendi doğrunuza tutkuyla inandığınız için sofralar münazaraya dönebilir. Asıl sınav ise eğlencesiz günlerdir; biri keyifsizken öteki yeni bir plan önermeden yanında oturabiliyor mu? Küçük bir saksı çiçeğini birlikte yaşatmayı deneyin. Kök salmak da bir yolculuk türüdür.
capricorn:
  headline: Okuna menzil çizen el
  text: Sen “Neden olmasın?” dersin, Oğlak nedenlerini sırayla sayar. Yine de ikinizin gözü yüksektedir; sen manzarayı, o tırmanışı düşünür. Temkinini karamsarlık diye küçümsemezsen hayallerine merdiven dayayabilir. Onun için sevgi, saat yedide dediysen yedide gelmendir. Bunu başardığında gevşer ve seninle yoldan çıkmaya razı olur. Ona, hiçbir yere varmayan bir yürüyüşün de insanı zenginleştirdiğini gösterebilen az kişiden birisin.
aquarius:
  headline: Çitsiz bir bahçe
  text: Kova sana nerede kaldığını değil, orada ne öğrendiğini sorar. Kimsenin kalıbına uymayan bir ilişkiyi birlikte icat etmek ikinizin de hoşuna gider. Sen inançla ve coşkuyla konuşursun, o soğukkanlılıkla kanıt ister; bunu hevesine saygısızlık sayma. Birbirinizi o kadar serbest bırakırsınız ki bazen kimse “Gel” demez. Özlediğinde ilk söyleyen sen ol. İhtiyaç duymak, özgürlüğünden sandığın kadar çok şey eksiltmez.
pisces:
  headline: Ufukla denizin birleştiği çizgi
  text: Balık da senin gibi hayatın görünenden ibaret olmadığına inanır. Sen anlamı yollarda ararsın, o gözlerini kapatınca bulur; yıldızların altında konuşurken birbirinize çok yaklaşırsınız. Gündüz olunca senin dobra sözlerin onun ince gönlünü kırabilir. Hüzünlendiğinde nutuk çekme, neşelendirmeye de çalışma; biraz onunla ıslan. İkiniz de güzel sözler vermeyi sevdiğiniz için, kurduğunuz hayallerden en küçüğünü seçip bu hafta gerçekten yapın.
