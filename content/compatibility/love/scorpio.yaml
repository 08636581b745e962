# Read by someone of this sign. Each key is the other person's sign.
aries:
  headline: Saklısı olmayan bir ateş
  text: Koç’un sözlerinin altını kazarsın ve hayretle hiçbir şey bulamazsın; neyse odur. Yoğunluğundan korkmaması, hatta üstüne yürümesi seni etkiler. Ama o öfkesini bağırıp bitirir, sen sessizce mayalarsın. Suskunluğunla ceza verdiğinde çoğu zaman cezalandırıldığını bile anlamaz. Neye kırıldığını o gün söyle. Dizginleri elinde tutmaya çalışmak yerine gücünüzü ortak bir hedefe çevirin; aynı taraftayken sizi yıldırmak hiç kolay değildir.
taurus:
  headline: Fırtınanda kımıldamayan ağaç
  text: Boğa, içindeki bütün gelgitleri görür ve sofrayı kurmaya devam eder. Aradığın sadakat onda gösterişsiz, elle tutulur bir hâldedir. Yine de sakinliğini duygusuzluk sanıp bir tepki almak için onu dürtmek isteyebilirsin. Huzurun da bir derinliği olduğunu düşün. İkiniz de bırakmayı bilmediğinizden küçük bir küslük haftalara yayılabilir. Böyle zamanlarda uzun bir yüzleşme yerine omzuna dokunmayı dene; o, dokunuşun dilinden daha çabuk anlar.
gemini:
  headline: Avucunda durmayan cıva
  text: İkizler, en karanlık düşünceni bile merakla dinler, sonra bir de seni güldürür. Bu hafiflik sana hem ilaç gibi hem şüpheli gelir. Dün başka, bugün başka konuşması çoğu zaman bir şey gizlediğinden değil, fikrinin sahiden değiştiğindendir. Sorguya çekersen kaçar, sohbet edersen her şeyi kendiliğinden anlatır. Hangi sözünün aranızda kalması gerektiğini açıkça belirt. Her günün derin olması gerekmediğini onunla keşfedebilirsin.
cancer:
  headline: Zırhını kapıda bıraktıran
  text: Yengeç, seni açılmaya zorlamadan bekler; bir bakmışsın kimseye anlatmadığını mutfak masasında anlatıyorsun. Bağlılığın ona ağır gelmez, tersine içini rahatlatır. Sen onu dünyaya karşı korursun, o seni kendi sertliğine karşı. Yalnız, öfkeyle söylediğin tek bir isabetli cümle onda çok derine iner. Sevgisini sınavdan geçirmene gerek yok, zaten her gün gösteriyor. Geri çekildiğinde kuşkulanmak yerine üşümüş olabileceğini düşün ve yanına git.
leo:
  headline: Gölgene meydan okuyan ışık
  text: Aslan kalbini herkesin görebileceği yerde taşır; sen bunu hem tedbirsiz hem hayranlık verici bulursun. Sadakat konusunda aynı dili konuşursunuz. İlgi görmekten hoşlanması, gözünün dışarıda olduğu anlamına gelmez. Koz vermemek için hayranlığını sakladığında ise solar ve alkışı daha çok arar. Ondan ne kadar etkilendiğini söyle, bununla gücünden bir şey yitirmezsin. Zayıf yerini bildiğin hâlde oraya hiç dokunmaman, sevginin en asil biçimidir.
virgo:
  headline: Sessizce kazanılan güven
  text: Başak’ın söylediğiyle yaptığı birbirini tutar; senin gizli sınavlarından haberi bile olmadan geçer. Gösterişsiz, dikkatli ve ketum oluşu gardını yavaş yavaş indirir. Sen duygunun dibine dalmak istersin, o önce anlamlandırmak. Serinkanlı sorularını mesafe sanma, sana yardım etmenin yolunu arıyordur. Kendi kusurlarını sayıp dökmeye başladığında, hepsini çoktan gördüğünü ve yine de burada olduğunu söyle. Bunu senden duymak başka türlü inandırıcıdır.
libra:
  headline: Kuyuna sarkan yasemin
  text: Terazi hayatına ışık, müzik ve ölçü getirir; onun yanında dünya daha az tehditkâr görünür. Ama herkese aynı tatlılıkla davranınca kendi yerini merak edersin. Gerçek düşüncesini almak için sıkıştırdıkça daha da diplomatik olur. Ona, hoşuna gitmeyen bir cevabı da sakin karşılayabildiğini göster. Kararsızlığı sana dair bir kuşku değildir, perde seçerken de böyledir. Kıskandığında iz sürmek yerine bunu yalın bir cümleyle söyle.
scorpio:
  headline: Dipsiz iki kuyu
  text: İlk kez biri sana, senin insanlara baktığın gibi bakıyor. Aranızda havadan sudan konuşma pek barınmaz; ya her şey söylenir ya hiçbir şey. İkiniz de ötekinin önce açılmasını beklerseniz tutku, uzun bir satranç oyununa döner. Bir korkunu, karşılığını istemeden masaya koy. Birbirinize kilitli bir çekmece hakkı tanımak da güvenin parçasıdır. Arada saçma bir komedi izleyin; bu kadar derinde nefes almak için yüzeye çıkmak gerekir.
sagittarius:
  headline: Mahzenine açılan pencere
  text: Yay aklından geçeni öyle süzmeden söyler ki ondan kuşkulanmak bile zordur. İkiniz de hakikatin peşindesiniz; sen derine kazarsın, o uzağa gider. Derdine hemen iyi tarafından bakması sana kendini yalnız hissettirebilir; ondan önce biraz dinlemesini iste. Nerede olduğunu sormadığın günlerde daha çok anlattığını fark edebilirsin. Avucunu açık tutmak sana zor gelir ama onun kendi isteğiyle kalması, aradığın kanıtın ta kendisidir.
capricorn:
  headline: İki kale arasındaki köprü
  text: Oğlak da senin gibi kolay güvenmez, güvendiğinde ise yarı yolda bırakmaz. Yanında tetikte durman gerekmediğini anlamak zaman alır ama buna değer. Zor günlerde kusursuz bir ekipsiniz; asıl acemiliğiniz, ortada dert yokken yumuşamaktır. Sen duygusunu görmek istersin, o kendini tutmayı erdem bilir. Duvarını zorlamak yerine yorgunluğunu fark ettiğini söyle. İpleri kimin tuttuğunu unuttuğunuz bir akşam, ikinize de ödül gibi gelebilir.
aquarius:
  headline: Okuyamadığın serin gökyüzü
  text: Kova, bakışlarının işlemediği ender insanlardandır ve bu seni fena hâlde meraklandırır. İkiniz de kimsenin konuşmadığı konulardan çekinmezsiniz. Sen etle tırnak olmak istersin, o biraz mesafe bırakmak; en duygulu anında seni çözümlemeye başlaması canını yakabilir. Arkadaşlarını rakip sayma, o, onlarla nefes alır. Yakınlıktan ne anladığınızı birer örnekle anlatın. İki inatçı için, anlaşamadan da sevebilmek büyük bir keşiftir.
pisces:
  headline: İğneni unutturan su
  text: Balık, sakladığın yarayı görür ve onu sana karşı kullanmak aklından bile geçmez. Onun yanında susmak da konuşmak kadar doludur. Sen ona yön ve koruma verirsin, o sana bağışlamanın mümkün olduğunu gösterir. Belirsiz cevaplarını hemen yalan sayma; bazen ne hissettiğini kendisi de henüz bilmiyordur. Sana kolayca uyduğu için onun yerine karar vermeye başlayabilirsin. Hayır diyebildiği bir yakınlık, ikiniz için de daha güvenlidir.
