area: ufuklar ve anlam
daily:
  general:
    Pencereyi aç: Aynı düşüncelerin içinde dönmekten hava ağırlaşmış olabilir. Sana hiç benzemeyen bir hayatı oku, dinle, izle; içeri rüzgâr girsin.
    Tepeden bakınca: Burnunun dibindeki mesele bütün manzarayı kapatabilir. Beş yıl sonraki hâlin bugüne baksa neyi önemserdi?
    Yol çağırıyor: İçindeki gitme isteği her zaman bavul istemez. Şehrinin bilmediğin bir semti de insanı yolcu yapar.
    Büyük sorular: “Bütün bunlar ne için” sorusu kapını çalarsa telaşlanma. Bazı sorular cevaplanmak için değil, yön vermek için gelir.
    Yanılmanın ferahlığı: Emin olduğun bir konuda “belki de öyle değildir” demeyi dene. Fikrin değişmese bile zihnin gerinmiş olur.
    Umuda yer aç: En kötü ihtimali ayrıntısıyla düşünmeyi biliyorsun. Aynı emeği bir kez de işlerin yolunda gittiği hikâyeye ver.
  love:
    - Sevgi bugün biraz açık hava istiyor. Hiç gitmediğin bir yerde içilen çay, sohbeti de değiştirir.
    - Birine neye inandığını, neyi hayal ettiğini sor. Aynı ufka bakmak, göz göze gelmek kadar yakınlaştırır.
    - Özgürlük ihtiyacın sevginin azaldığını göstermez. Bunu karşındakine de böyle anlat.
    - “Benim tipim değil” dediğin kalıbı biraz esnet. İnsan bazen yabancı bir dilde kendini daha iyi anlatır.
    - Öğüt vermek yerine merak et. Sevdiğin kişi aynı yere başka bir patikadan çıkıyor olabilir.
    - Dürüstlüğün güzel; yanına biraz da incelik al. Doğru söz, yumuşak söylenince de doğrudur.
  work:
    - Ayrıntıdan başını kaldırıp haritaya bak. Hızlı gitmekten önce doğru yöne gittiğinden emin ol.
    - Başka bir alanda aynı sorunun nasıl çözüldüğünü araştır. İlham çoğu zaman komşu bahçede yetişir.
    - Öğrenmek istediğin konuya yirmi dakika ayır. Uzun yollar da ders ders yürünür.
    - Bildiklerin başkasına ışık olabilir. Anlatmak için her şeyi bilmeyi bekleme.
    - Hevesle söz verirken takvimine de danış. Ufuk geniş, gün ise hâlâ yirmi dört saat.
    - Yaptığın işin kime dokunduğunu hatırla. Anlamını bulan angarya hafifler.
  wellbeing:
    - Göğü geniş gören bir yere çık. Uzağa bakmak içeriyi de genişletir.
    - Hiç dinlemediğin bir dilde şarkı aç. Anlamadan sevmek dinlendirici bir şey.
    - Varış yeri olmayan bir yürüyüş yap. Köşelerde kararı ayakların versin.
    - Sana güç veren bir dizeyi ya da sözü yanında taşı. Daraldığında cebinden çıkarırsın.
    - Tanımadığın bir tadı dene. Cesaret, küçük maceralarla büyür.
    - Hava kararınca başını kaldırıp bir yıldız ara. Küçük olduğunu hatırlamak bazen büyük rahatlık.
weekly:
  general:
    Ufuk çizgisi: Bildiğin dünyanın kenarı bu günlerde daha çekici. Bir kitap, bir ders ya da kısa bir yolculukla o çizgiyi bir adım öteye taşı.
    Kendi doğrun: Sana öğretilenlerle yaşayarak öğrendiklerin her zaman örtüşmez. Hangilerine bugün de imza attığını düşünmek için iyi bir hafta.
    Yolcu hafifliği: Gezginler her şeye ilk kez görüyormuş gibi bakar. Kendi hayatında birkaç gün misafir gibi dolaş; neye hayran kalırdın?
    Anlamın izinde: Yaşadıklarını yan yana dizince bir desen belirebilir. Zorlamadan bak; seni hep aynı yöne çağıran iplik hangisi?
    Biraz daha büyük düşün: Hayallerini daha söylemeden kırpıp küçültüyor olabilirsin. Önce tam boyuyla yaz; ölçüp biçmeye sonra da vakit var.
  love:
    - Gönlün keşif havasında. Birlikte ya da tek başına, seni şaşırtan bir yere git.
    - Seni büyüten sevgiyle oyalayan sevgiyi ayırmak kolaylaşıyor. Kimin yanında dünyan genişliyor?
    - Uzaktaki hep daha parlak görünür. Özlediğin şey bir insan mı, yoksa başka türlü bir sen mi?
    - Farklı âdetlerle büyümüş olmak engel değil, sohbet konusu. Yargılamadan önce hikâyesini dinle.
    - Sevdiğine kendi yolu için yer bırak, aynısını sen de iste. Dönüşte anlatacak şeyi olanlar birbirinden sıkılmaz.
  work:
    - Uzun vadeyi düşünmek için zihnin açık. Bir yıl sonra neyi biliyor olmak istediğini yaz.
    - Fikrini alışık olduğun çevrenin dışına çıkar. Yabancı bir göz, senin kanıksadığını görür.
    - Büyük resmi çizerken ayrıntıları atlama. Tarihi, adresi, adı bir kez daha oku.
    - Bir ustanın işini yakından incele. Hayranlık, dikkatle birleşince derse dönüşür.
    - Savunduğun görüşün en iyi karşı savını bul. Düşüncen ya sağlamlaşır ya güzelleşir.
  wellbeing:
    - Yerinde duramıyorsan açık havaya çık. Uzun bir patika, içindeki tayı sakinleştirir.
    - Herkesi ikna etmek yorucu bir iş. İnandığını yaşamak çoğu zaman anlatmaktan daha az güç ister.
    - Kendine tatlı bir meydan okuma seç. Seni ürkütmeyen ama biraz heyecanlandıran boyda olsun.
    - Coşkuyla yola çıkarken dönüş yolunu da hesapla. Gücünün hepsini yokuşun başında harcama.
    - Sıkıntın, değişiklik ihtiyacının sesi olabilir. Büyük kararlardan önce manzaranı değiştirmeyi dene.
newMoon:
  - Yeni Ay ufkunda doğuyor; öğrenmek ya da görmek istediğin bir şey için ilk işareti koy.
  - Bu Yeni Ay, cevabını bilmediğin güzel bir sorunun peşine düşmeye çağırıyor.
fullMoon:
  - Dolunay yürüdüğün yolu boydan boya aydınlatıyor; dönüp ne öğrendiğine bak.
  - Bu Dolunay’da eski bir kanaatin sana dar geldiğini fark edebilirsin; büyümek biraz da budur.
visit:
  - Rutinden çıkmak ve yeni bir şey öğrenmek için rüzgâr arkanda.
  - Meselelere uzaktan bakabildiğin bir gün; yönünü şimdi gözden geçir.
