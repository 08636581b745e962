area: hedefler ve görünürlük
daily:
  general:
    Kimin zirvesi?: Tırmanmaya devam etmeden önce dağın senin olup olmadığına bak. Başarı kelimesini bugün kendi sözlüğünden oku.
    Görünür ol: Emeğinin kendiliğinden fark edilmesini beklemek uzun sürebilir. Yaptığını sade bir dille söylemek de işin bir parçası.
    Dümen sende: Birinin çıkıp “artık hazırsın” demesini bekliyor olabilirsin. O izni verecek kişi epeydir sensin.
    Geldiğin yol: Gözün hep bir sonraki basamakta olunca çıktıklarını unutuyorsun. Birkaç yıl önceki hâlin bugününü görse neye şaşırırdı?
    El âlem bir yana: Üzerinde çok göz varmış gibi gelebilir; oysa herkes en çok kendiyle meşgul. Akşam içini rahat ettirecek olanı yap.
    Bıraktığın iz: İnsanlar unvanını unutur, yanında nasıl hissettiklerini hatırlar. Bugün nasıl anılmak istiyorsan öyle davran.
  love:
    - Aklın işlerdeyken kalbin kapıda bekliyor olabilir. Yoğun olduğunu söyle, ama ne zaman döneceğini de söyle.
    - Hedeflerini küçültmeden anlatabildiğin insanlara yakın dur. Sevgi, senin büyümenden ürkmez.
    - Bir sevginin dışarıdan nasıl göründüğü, sana ne yaşattığı kadar önemli değil. Gönül işinde seyirciyi salondan çıkar.
    - Her şeyi yöneten hâlini akşam askıya as. Yakınlıkta bilmemeye, yorulmaya da yer var.
    - Sevdiğin birine onunla gurur duyduğunu söyle. Bu cümleye doymuş insan azdır.
    - Güvenilir olmak sessiz bir romantizmdir. Verdiğin küçük sözü bugün yerine getir.
  work:
    - En önemli işi günün başına koy. Acil görünenler nasılsa kendine yer bulur.
    - Bitirdiklerinin kaydını tut. Kendinden şüphe ettiğin gün o liste şahidin olur.
    - Sorumluluk alırken yetkisini de iste. Biri olmadan öteki yalnızca yüktür.
    - Saygı duyduğun birine yolunu nasıl bulduğunu sor. Çoğu insan anlatmaktan mutluluk duyar.
    - Takdir gelirse “şans işte” deyip geçme. Teşekkür et ve tadını çıkar.
    - Uzak hedefini bugüne sığan bir adıma çevir. Yarım saatlik bir iş de yön belirler.
  wellbeing:
    - Omuzların kulaklarına yaklaştıysa indir. Dünya birkaç dakika sen omuzlamasan da döner.
    - Günü belli bir saatte bitir. Dinlenmek için her şeyi hak etmiş olman gerekmiyor.
    - Kimsenin senden bir şey beklemediği bir çeyrek saat bul. Rolsüz kalmak yüzü dinlendirir.
    - Kendini başkalarının vitriniyle kıyasladığını fark edince ekranı kapat. Onların mutfağını görmüyorsun.
    - Öğle arasının hakkını ver. Masadan uzakta yenen lokma başka türlü doyurur.
    - Yatmadan önce iyi yaptığın tek bir şeyi an. Karneyi bu kez şefkatli bir öğretmen doldursun.
weekly:
  general:
    Öğle güneşi: Yılın en görünür noktasındasın; gölgeler kısa, işler ortada. Neyle tanınmak istediğini düşün ve vaktini ona göre dağıt.
    Kendi ölçünle: Başkalarının takvimine göre erken ya da geç kalmış sayılmazsın. Senin için ilerlemenin neye benzediğini bu hafta yeniden tarif et.
    Hasadı gör: Uzun zamandır emek verdiğin şeylerin bir kısmı olgunlaştı. Yenisine koşmadan önce topla, tart ve kendine hakkını teslim et.
    Söz sahibi: Deneyimin sandığından fazla ağırlık taşıyor. Onu bağırmadan, özür de dilemeden ortaya koyabileceğin bir yer seç.
    Bu yol nereye çıkıyor?: Çok çalışmak, yön sormanın yerini tutmaz. Bir akşamını ayır ve yolun sonundaki yeri gerçekten isteyip istemediğini düşün.
  love:
    - Hayranlık ile sevgi birbirine karışabilir. Birinin duruşunu mu seviyorsun, yanında olmayı mı?
    - Gönül bağlarında yön konuşmak isteyebilirsin. Sorguya çevirmeden, kendi hayalini anlatarak başla.
    - İşini severek yaparken ayrı bir ışığın var. Yakınlarının o hâlini de görmesine izin ver.
    - Çevrenin onayı hoş, ama o hayatı yaşayan sensin. Kalbinin kararını oylamaya sunma.
    - Başarını ilk kiminle paylaşmak istediğine dikkat et. O isim sana bir şey anlatıyor.
  work:
    - Sözünün duyulduğu bir dönem. Söylemek istediğini önceden hazırla ve ilk cümlede söyle.
    - Hedeflerini yazıya dök, yanlarına birer tarih koy. Kâğıda inen hayal plana benzemeye başlar.
    - Senden ne beklendiğini tahmin etmek yerine sor. Belki çıtayı sen herkesten yükseğe koydun.
    - Yaptıklarını derleyip gösterilebilir hâle getir. Dağınık duran emek olduğundan küçük görünür.
    - Yetiştiremeyeceğin şeyi erkenden haber ver. Güven, kusursuzluktan çok açıklıkla kurulur.
  wellbeing:
    - Hırsın iyi bir at, ama dizgin sende kalsın. Haftanın bir akşamını hedefsiz geçir.
    - Sözü geçen biriyle ters düşersen önce neyi savunduğunu netleştir. Sakin bir itiraz daha uzağa gider.
    - Gücünü tek bir yokuşa ver. Her cephede birden koşmak yalnızca toz kaldırır.
    - İşin gerginliği seninle eve gelmesin. Dönüş yolunun bir kısmını yürüyerek onu dışarıda bırak.
    - Vardığın küçük durakları kutla. Hiç mola vermeyen yolcu manzarayı hatırlamaz.
newMoon:
  - Yeni Ay haritanın tepesinde; gerçekten senin olan bir hedefi seçmek için başını kaldır.
  - Bu Yeni Ay’da dünyaya ne katmak istediğini tek cümleyle yazmayı dene.
fullMoon:
  - Dolunay emeğini herkesin görebildiği bir yere asıyor; önce sen bak ve kendini tebrik et.
  - Bu Dolunay, hedeflerinle huzurun arasındaki mesafeyi ölçmen için ışık tutuyor.
visit:
  - Emeğini göstermek ve önemli işi öne almak için haftanın tepe noktası.
  - Gözler biraz daha üzerinde olabilir; bildiğin işi bildiğin gibi yap.
