id: ask-hikayesi
title: Aşkın hangi filme benziyor?
intro: Yaşanmış da olur, hayal edilmiş de. Işıklar sönsün, seninkini izleyelim.
group: love
emblem: heart-wings
backdrop: city

outcomes:
  - key: yesilcam
    title: Yeşilçam Klasiği
    emblem: film-spool
    motto: Seveceksem kemanlar çalsın.
    text: Hesaplı sevmek sana göre değil. Gururun da fedakârlığın da dev perdeye göre yapılmış; bir bakışı on yıl saklayabilirsin. Modası geçti denen ne varsa, sadakat, mendil, pencere önünde beklemek, sende pırıl pırıl duruyor. Mutlu son da bu türe dâhil.
  - key: komedi
    title: Romantik Komedi
    emblem: popcorn
    motto: Güldüremeyen, gönlüme giremez.
    text: Senin için aşk, en iyi arkadaşınla bitmeyen bir atışmadır. Kusursuz akşamlardan çok, her şeyin ters gittiği ve gülmekten konuşamadığınız akşamları seversin. Ciddi şeyleri şakaya sarıp verirsin; doğru kişi paketi açmayı bilir.
  - key: festival
    title: Festival Filmi
    emblem: umbrella
    motto: Az replik, çok mana.
    text: Yavaş seversin, derinden seversin. Başkasının “hiçbir şey olmadı” dediği bir ikindide sen üç dönüm noktası yaşamışsındır. Gösterişe değil, çay bardağını tutuşa vurulursun. Herkes anlamaz; anlayan ise jenerik bitse de yerinden kalkamaz.
  - key: yol
    title: Yol Filmi
    emblem: surfer-van
    motto: Göz göze değil, yan yana.
    text: Sana bir liman gerekmiyor, iyi bir yol arkadaşı gerekiyor. Birini en çok lastik patladığında tanır, en çok o zaman seversin. Birlikte değişmeye, ayrı ayrı da nefes almaya inanırsın. Hikâyenin güzelliği, sonunu senin de bilmemende.

questions:
  - text: İlk karşılaşma nerede olsun?
    options:
      - label: Kaçırılmış bir feribotun iskelesinde
        weights: { yol: 3, komedi: 1 }
      - label: Aynı durakta, sekiz ay hiç konuşmadan
        weights: { festival: 3, yol: 1 }
      - label: Yanlış siparişi alırız, ikimiz de haklıyız
        weights: { komedi: 3, yesilcam: 1 }
      - label: Çarpışırız, kitaplarım yere saçılır
        weights: { yesilcam: 3, festival: 1 }
  - text: Hoşlandığını nasıl belli edersin?
    options:
      - label: Yalnız onunla uğraşırım
        weights: { komedi: 3, yol: 1 }
      - label: Adı geçince elimdeki bardak düşer
        weights: { yesilcam: 3, komedi: 1 }
      - label: '“Yarın sabah Kars’a gidelim mi?”'
        weights: { yol: 3, festival: 1 }
      - label: Altını çizdiğim kitabı ödünç veririm
        weights: { festival: 3, yesilcam: 1 }
  - text: Filmin ortasında aranıza ne girer?
    options:
      - label: Söylenmemiş tek bir cümle
        weights: { festival: 3, komedi: 1 }
      - label: Biri dağ ister, biri deniz
        weights: { yol: 3, yesilcam: 1 }
      - label: Zalim bir fabrikatör
        weights: { yesilcam: 3, yol: 1 }
      - label: Yanlış gruba atılmış bir mesaj
        weights: { komedi: 3, festival: 1 }
  - text: Fonda ne çalıyor?
    options:
      - label: Cızırtılı bir kırk beşlik
        weights: { yesilcam: 3, festival: 1 }
      - label: İkimizin de sözlerini yanlış bildiği şarkı
        weights: { komedi: 3, yesilcam: 1 }
      - label: Bir çekip bir çekmeyen yerel radyo
        weights: { yol: 3, komedi: 1 }
      - label: Rüzgâr ve uzakta bir köpek
        weights: { festival: 3, yol: 1 }
  - text: Büyük itiraf sahnesi nasıl?
    options:
      - label: Market kasasında, ağzımdan kaçarak
        weights: { komedi: 3, yol: 1 }
      - label: Motor gürültüsünde, bağırarak
        weights: { yol: 3, festival: 1 }
      - label: Atkısını düzeltirim. O anlar
        weights: { festival: 3, yesilcam: 1 }
      - label: Kırlarda, ağır çekimde koşarak
        weights: { yesilcam: 3, komedi: 1 }
  - text: Afişte ne yazsın?
    options:
      - label: Kasımda Bir Salı
        weights: { festival: 3, komedi: 1 }
      - label: Hiç Tipim Değilsin
        weights: { komedi: 3, festival: 1 }
      - label: Ömrümün Tek Baharı
        weights: { yesilcam: 3, yol: 1 }
      - label: Sonraki Çıkıştan Sağa
        weights: { yol: 3, yesilcam: 1 }
