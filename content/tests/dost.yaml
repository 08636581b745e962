id: dost
title: Nasıl bir dostsun?
intro: Her arkadaş grubunda yazılı olmayan bir görev dağılımı vardır. Seninkini açıklıyoruz.
group: love
emblem: three-friends
backdrop: hills

outcomes:
  - key: sirdas
    title: Sır Kuyusu
    emblem: well
    motto: Bana söylenen bende kalır.
    text: İnsanlar sana “Bunu kimseye anlatmadım” diye başlayan cümleler kurar. Yargılamadan, araya kendi hikâyeni sokmadan dinlersin. Bildiklerinle üç roman yazılır, sen tek satır yazmazsın. Sıra sana geldiğinde anlat; onlar da kuyu olmayı öğrenmek ister.
  - key: suc-ortagi
    title: Suç Ortağı
    emblem: domino-mask
    motto: Kötü fikir. Kaçta çıkıyoruz?
    text: Dostlarının en güzel anılarının hepsinde sen varsın, çoğunda da sebep sensin. İnsanlara, büyürken bir yerde bıraktıkları hâllerini geri verirsin. Eğlence dostu sanılırsın ama en kara günde ilk kahkahayı getirmek ciddi bir iştir.
  - key: pusula
    title: Pusula
    emblem: compass
    motto: Acı söylerim, çünkü dostum.
    text: 'Herkes “Haklısın canım” derken sen “Bir dakika” dersin. Dostlarının kim olduğunu, onlar unuttuğunda bile hatırlarsın. Sana bazen bir gün küsülür, ertesi gün teşekkür edilir. Övgün de bu yüzden kıymetli: sen “olmuş” dediysen olmuştur.'
  - key: liman
    title: Liman
    emblem: anchor
    motto: Kaç yıl geçerse geçsin, anahtar paspasın altında.
    text: Aranmadın diye hesap tutmaz, geleni kaldığı yerden karşılarsın. Koli taşınacaksa, kediye bakılacaksa, bir kanepe lazımsa adres belli. Dostların uzaklara açılabiliyorsa biraz da dönecek yerleri olduğu için. Senin de demir atmaya hakkın var.

questions:
  - text: Arkadaşın “Kâkül kestirsem mi?” diye yazdı.
    options:
      - label: Makasla yola çıktım
        weights: { suc-ortagi: 3, liman: 1 }
      - label: Tokaları hazır ederim, lazım olur
        weights: { liman: 3, suc-ortagi: 1 }
      - label: '“Anlat, asıl ne oldu?”'
        weights: { sirdas: 3, pusula: 1 }
      - label: Geçen seferki fotoğrafını yollarım
        weights: { pusula: 3, sirdas: 1 }
  - text: Birlikte tatildesiniz. Çantanda ne var?
    options:
      - label: İki peruk, sorma
        weights: { suc-ortagi: 3, sirdas: 1 }
      - label: Dört kişilik yedek her şey
        weights: { liman: 3, pusula: 1 }
      - label: Herkesin payını yazdığım defter
        weights: { pusula: 3, suc-ortagi: 1 }
      - label: Gece sohbeti için çekirdek
        weights: { sirdas: 3, liman: 1 }
  - text: Rehberinde seni ne diye kaydetmiştir?
    options:
      - label: Acil Durumda Ara
        weights: { liman: 3, sirdas: 1 }
      - label: Yüksek Mahkeme
        weights: { pusula: 3, liman: 1 }
      - label: Açma, Başın Derde Girer
        weights: { suc-ortagi: 3, pusula: 1 }
      - label: Kara Kutu
        weights: { sirdas: 3, suc-ortagi: 1 }
  - text: İşinden istifa ettiğini söyledi.
    options:
      - label: '“Akşam yemekleri bir süre bizde.”'
        weights: { liman: 3, suc-ortagi: 1 }
      - label: Aylardır bir tek ben biliyordum
        weights: { sirdas: 3, pusula: 1 }
      - label: '“Tebrikler. Plan ne?”'
        weights: { pusula: 3, sirdas: 1 }
      - label: Pasta ve konfeti, hemen
        weights: { suc-ortagi: 3, liman: 1 }
  - text: Altı aydır görüşmediniz. İlk beş dakika?
    options:
      - label: Yüzüne bakar, her şeyi anlarım
        weights: { sirdas: 3, liman: 1 }
      - label: '“O işi ne yaptın? Söz vermiştin.”'
        weights: { pusula: 3, suc-ortagi: 1 }
      - label: Kafeden uyarı alırız
        weights: { suc-ortagi: 3, sirdas: 1 }
      - label: Dolabımı açmış, atıştırıyor bile
        weights: { liman: 3, pusula: 1 }
  - text: Onun doğum gününde söz sende. Ne anlatırsın?
    options:
      - label: Onun nereden nereye geldiğini
        weights: { pusula: 3, liman: 1 }
      - label: Tek kelime söylerim, yalnız o anlar
        weights: { sirdas: 3, suc-ortagi: 1 }
      - label: Konuşamam, mutfakta mum arıyorum
        weights: { liman: 3, sirdas: 1 }
      - label: Anlatmamam gereken o hikâyeyi
        weights: { suc-ortagi: 3, pusula: 1 }
