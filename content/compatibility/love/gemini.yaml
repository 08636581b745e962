# Read by someone of this sign. Each key is the other person's sign.
aries:
  headline: Cümlen bitmeden yola çıkan
  text: Sen “Acaba denize mi gitsek?” derken Koç havluları almıştır bile. Aklından geçen on ihtimalden birini gerçeğe çevirmesi seni büyüler. Tartışmayı sen oyun diye başlatırsın, o ise sahiden kazanmaya çalışır; şakan ters tepince lafı dolandırmadan özür dile. Uzun açıklamalara sabrı yoktur, önce sonucu söyle. Onun dosdoğru sevgisi, her şeye iki yandan bakan zihnine dinlendirici bir kesinlik sunar.
taurus:
  headline: Zihninin soluklandığı yer
  text: Boğa’ya beş mesaj yazarsın, “Tamam” diye cevap gelir; sonra akşam elinde en sevdiğin tatlıyla kapıda belirir. Onun dili kelimelerden çok dokunuş ve alışkanlıktır. Hep aynı yere gitmek seni daraltabilir, senin son anda fikir değiştirmen de onu sarsar. Yeniliği küçük lokmalarla sun, verdiğin saate de sadık kal. Bir akşam telefonu bırakıp onun hızında yemek yemek, sandığından daha ilginç bir keşif olabilir.
gemini:
  headline: Sabaha kadar süren sohbet
  text: Üç konuyu aynı anda açıp hiçbirini kapatmadan anlaşabildiğin biriyle karşı karşıyasın. Aranızda kimsenin çözemediği şakalar, yarım bırakılmış diziler ve uzayıp giden ses kayıtları birikir. Tehlike sıkılmak değil, can yakan konunun üstünden birlikte espriyle atlamaktır. Onun ne zaman lafı değiştirdiğini en iyi sen bilirsin, çünkü aynısını yaparsın. O ânı yakaladığında gülümse ve konuya usulca geri dön; asıl tanışma orada başlar.
cancer:
  headline: Satır aralarını okuyan biri
  text: Sen ne söylendiğine bakarsın, Yengeç nasıl söylendiğine. Geçerken yaptığın bir şaka onda iz bırakabilir; çocukluğuna dair anlattığın ufacık bir ayrıntıyı da aynı özenle saklar. Üzüldüğünde ona neden üzülmemesi gerektiğini açıklama, yanında kalman yeter. Dışarıda geçirdiğin uzun bir günün ortasında “Aklımdasın” yazmak içini rahatlatır. Sen onun bulutlarını dağıtırsın, o da sana eğlenceli olmadığın günlerde de sevilebildiğini hissettirir.
leo:
  headline: Sahne onun, replikler senin
  text: Aslan’la girdiğiniz her ortam biraz daha şenlenir; sen hikâyeyi bulursun, o öyle bir anlatır ki herkes susar. Sıcaklığı, dağınık dikkatini bir yerde toplar. Takılmayı sevgi göstermenin yolu sayarsın ama başkalarının yanında şakanın konusu olmak ona ağır gelir. Kıvrak dilini bir de onu övmek için kullan. O konuşurken gözünü ekrandan ayırıp yüzüne bakman, verebileceğin en gösterişli hediyeden daha makbuldür.
virgo:
  headline: Müsvedde ile temize çekilmiş sayfa
  text: Başak, zekâna ayak uydurmakla kalmaz, anlattığın hikâyedeki tarihi de düzeltir. İkiniz de meraklısınız; sen her şeyden biraz, o bir şeyin tamamını bilmek ister. “Bakarız” sözün sana özgürlük, ona uykusuzluk demektir. Küçük bir sözü tam vaktinde tutman, uzun uzun dil dökmekten daha çok işe yarar. Kaygılanıp ayrıntıda boğulduğunda ise onu güldürebilen sensin. Birlikte bulmaca çözerken ne kadar iyi bir ekip olduğunuza bak.
libra:
  headline: Vapurda bitmeyen muhabbet
  text: Terazi sözünü kesmeden dinler, sonra cümleni senden daha güzel tamamlar. Bir sergi, bir kitap, yan masadaki çift; her şey size saatlerce konu olur. Zorlandığınız yer karar anıdır, çünkü sen seçenekleri çoğaltırsın, o hepsine hak verir. Yazı tura atmaktan utanmayın. Sen kalabalıkta daldan dala konarken o, oraya birlikte geldiğinizi hissetmek ister; arada dönüp göz kırpman, bütün akşamını güzelleştirmeye yeter.
scorpio:
  headline: Çözemediğin tek bilmece
  text: İnsanları çabuk çözersin ama Akrep’in son sayfasına bir türlü varamazsın; seni yanında tutan biraz da budur. O az sorar, cevabını ise kelimesi kelimesine hatırlar. Hikâyeyi süslemek için değiştirdiğin bir ayrıntı, onda kuşkuya dönüşebilir. Sade ve tutarlı ol, sırrını da sohbet malzemesi yapma. Ağırlaştığı günlerde pencereyi açan sen olursun; o ise şakanın arkasına sakladığın duyguyu ürkütmeden bulup çıkarabilir.
sagittarius:
  headline: Sen sokağı bilirsin, o dünyayı
  text: Yay’la tanışmak, en sevdiğin oyuna denk bir rakip bulmak gibidir. Sen soruları çoğaltırsın, o büyük cevaplar verir; sonra sen o cevaplardaki açığı bulursun ve sabah olur. Birbirinize hesap sormamanız ferahlatıcıdır ama iki dolu takvim kolayca ayrı hayatlara dönüşür. Haftada bir akşamı kimseye vermeyin. Yürekten inandığı bir şeyi anlatırken de karşı tezi savunmayı biraz ertele; önce gözlerinin nasıl parladığını seyret.
capricorn:
  headline: Ciddi yüzün ardındaki espri
  text: Oğlak’ı güldürmek zordur, bu yüzden başardığında dünyalar senin olur. Üstelik ince, beklenmedik bir mizahı olduğunu ilk fark edenlerdensin. Sen ihtimallerden söz edersin, o bunları takvime yazar ve sonra ne olduğunu sorar. Hangisinin heves, hangisinin niyet olduğunu baştan belirt. Kurallarını kafes gibi gördüğün günlerde, yarım kalmış bir fikrini ona aç; dağınık parçalarından ayakta duran bir şey çıkarmakta ustadır.
aquarius:
  headline: Aynı frekansta iki telsiz
  text: Gecenin üçünde aklına düşen acayip soruyu Kova yadırgamaz, üstüne bir de kaynak gönderir. Yanında hem arkadaş hem âşık olabilmek, sıkışmadan bağlanmak sana iyi gelir. Sen bir fikri deneyip bırakırsın, o ise ilke edinir; dün savunduğunu bugün terk etmene şaşırabilir. Duygularınızı bile uzaktan inceleyen iki araştırmacıya dönüşmemek için arada “Bence” yerine “Özledim” diye başlayan bir cümle kur.
pisces:
  headline: Kelimenin yetmediği yerde
  text: Sen yağmuru anlatırsın, Balık çoktan ıslanmıştır. Hayal gücü seninkine karışınca en sıkıcı bekleme salonu bile film setine döner. Ama ondan duygusunu gerekçeleriyle açıklamasını istediğinde kaybolur, sen de cevapsız kalınca huzursuzlanırsın. İkiniz de zor konudan sıvışmayı iyi bildiğiniz için önemli şeyleri açıkça kararlaştırın. Bazen sana cevap yerine bir şarkı gönderir; sözlerini incelemeden, gözünü kapatıp sonuna kadar dinle.
