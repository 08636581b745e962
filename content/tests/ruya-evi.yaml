id: ruya-evi
title: Rüyalarındaki ev hangisi?
intro: Tapusu yok, aidatı yok, anahtarı yastığının altında. İçindeki evi gezelim.
group: dreams
emblem: tree-door
backdrop: hills

outcomes:
  - key: deniz-feneri
    title: Deniz Feneri
    emblem: lighthouse
    motto: Uzakta dururum ama ışığım hep size dönük.
    text: Yalnızlıkla aran iyi, çünkü onu kimsesizlikle karıştırmıyorsun. Az eşya, geniş ufuk ve kendi kurduğun bir düzen sana yetiyor. Her gün aramazsın ama fırtına çıktığında herkes yerini bilir. Merdivenlerini çıkmaya üşenmeyenler, manzarayı hak edenlerdir.
  - key: konak
    title: Avlulu Konak
    emblem: arabic-door
    motto: Bir tabak daha koyun, gelen var.
    text: İçinde kırk oda var, kırkında da biri yatıya kalmış. İnsanları, hikâyeleri, kenarı kırık fincanları biriktirirsin. Kapı tokmağının sesi sana hiç yük gelmez. Yalnız, üst katta küçük bir odanın anahtarı sadece sende dursun.
  - key: agac-ev
    title: Ağaç Ev
    emblem: treehouse
    motto: Parolayı bilen çıkabilir.
    text: Büyüdün ama oyunu bırakmadın, yalnızca yukarı taşıdın. Dünyayı kendi kurallarınla, biraz yamuk ama çok neşeli kurarsın. Seçtiğin birkaç kişiye ip merdiveni sarkıtırsın; onlar da yanında kaç yaşında olduklarını unutur.
  - key: tekne
    title: Yüzen Ev
    emblem: sailboat
    motto: Manzaram değişmezse solarım.
    text: Senin için yuva, çaydanlığın nerede kaynıyorsa orasıdır. Hafif yaşar, çabuk alışır, güzel vedalaşırsın. Her limanda seni hatırlayan biri var. Demir atmaktan korkmazsın, yeter ki zincirin ucu sende olsun.

questions:
  - text: Gözünü açtın. İlk duyduğun ses?
    options:
      - label: Aşağıdan gelen çatal bıçak şıngırtısı
        weights: { konak: 3, agac-ev: 1 }
      - label: Bilmediğim bir dilde “günaydın”
        weights: { tekne: 3, konak: 1 }
      - label: Kayalara vuran dalga, başka hiçbir şey
        weights: { deniz-feneri: 3, tekne: 1 }
      - label: Çatıda koşturan bir sincap
        weights: { agac-ev: 3, deniz-feneri: 1 }
  - text: Duvarın ardında gizli bir bölme buldun. İçinde ne olsun?
    options:
      - label: Bahçeye inen bir kaydırak
        weights: { agac-ev: 3, tekne: 1 }
      - label: Bir teleskop ve tek koltuk
        weights: { deniz-feneri: 3, agac-ev: 1 }
      - label: Yarısı çizilmiş bir harita
        weights: { tekne: 3, konak: 1 }
      - label: Yirmi kat misafir yorganı
        weights: { konak: 3, deniz-feneri: 1 }
  - text: Komşuluk anlayışın hangisi?
    options:
      - label: Dürbünle el sallaşmak
        weights: { deniz-feneri: 3, konak: 1 }
      - label: Tabağı asla boş göndermemek
        weights: { konak: 3, tekne: 1 }
      - label: Her hafta yenisiyle tanışmak
        weights: { tekne: 3, agac-ev: 1 }
      - label: İki pencere arasına makaralı sepet kurmak
        weights: { agac-ev: 3, deniz-feneri: 1 }
  - text: Evin tek kusuru olsun. Hangisine razısın?
    options:
      - label: Kargocu beni asla bulamıyor
        weights: { tekne: 3, deniz-feneri: 1 }
      - label: Hiçbir köşesi doksan derece değil
        weights: { agac-ev: 3, konak: 1 }
      - label: Banyoda hep sıra var
        weights: { konak: 3, agac-ev: 1 }
      - label: Bakkala iki saat
        weights: { deniz-feneri: 3, tekne: 1 }
  - text: Dışarıda fırtına koptu.
    options:
      - label: Battaniyeden çadır kurarım
        weights: { agac-ev: 3, tekne: 1 }
      - label: Güneşli bir yere doğru toplanırım
        weights: { tekne: 3, konak: 1 }
      - label: Herkes içeride mi diye sayarım
        weights: { konak: 3, deniz-feneri: 1 }
      - label: Camın önüne geçer, seyrederim
        weights: { deniz-feneri: 3, agac-ev: 1 }
  - text: Evin ustası sana bir armağan bırakmış.
    options:
      - label: Her açılışta başka yere bakan bir pencere
        weights: { tekne: 3, agac-ev: 1 }
      - label: Tavandan sarkan bir salıncak
        weights: { agac-ev: 3, deniz-feneri: 1 }
      - label: Hiç sönmeyen bir lamba
        weights: { deniz-feneri: 3, konak: 1 }
      - label: Uzadıkça uzayan bir masa
        weights: { konak: 3, tekne: 1 }
