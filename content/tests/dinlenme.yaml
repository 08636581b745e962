id: dinlenme
title: Ruhun nerede dinlenir?
intro: Herkesin yorgunluğu başka yerden çıkar. Seninkinin kapısını bulalım.
group: inner
emblem: lotus
backdrop: sea

outcomes:
  - key: kovuk
    title: Kendi Kovuğunda
    emblem: book-pile
    motto: Plan iptal olunca içimde çiçek açar.
    text: İnsanları seversin, özellikle biraz özledikten sonra. Kapıyı kapatıp kimseye bir yüz ifadesi borçlu olmadığın saatlerde kendine dönersin. Kuyunun dolmasını beklersin. Dışarı çıktığında verdiğin su o yüzden bu kadar tatlı.
  - key: patika
    title: Bir Patikada
    emblem: trail
    motto: Aklım, ayaklarım yürüyünce susar.
    text: Oturarak dinlenemezsin; senin düğümlerin hareket ederken çözülür. Ufuk genişledikçe dertlerin gerçek boyuna iner. Çamurlu ayakkabıyla, yanakların al al döndüğün akşamlar en çok kendine benzersin. En yakın ağaçlık da sayılır.
  - key: muhabbet
    title: Muhabbetin Ortasında
    emblem: M30 30H70C70 46 62 50 62 58C62 66 68 68 66 76C65 81 62 83 58 83H42C38 83 35 81 34 76C32 68 38 66 38 58C38 50 30 46 30 30ZM33 33Q33.4 37 34.6 40H65.4Q66.6 37 67 33ZM14 85H86Q80 94 64 94H36Q20 94 14 85ZM44 26C36 18 48 14 44 5C52 14 40 18 44 26ZM56 26C48 18 60 14 56 5C64 14 52 18 56 26Z
    motto: Yorgunluğumu iki lafın beli alır.
    text: Sessizlik seni dinlendirmez, sevdiğin sesler dinlendirir. Anlatırken anlar, gülerken hafiflersin. Bitkin gittiğin bir sofradan gece yarısı dipdiri kalkman bundan. Yanında toparlanmak zorunda olmadığın o birkaç kişi, senin asıl yazlığın.
  - key: tezgah
    title: Ellerinin İşinde
    emblem: painted-pottery
    motto: Hamur yoğururken dünya düzelir.
    text: Zihnin, ellerin işe koyulunca mola verir. Başı sonu belli, dokunabildiğin bir şey yapmak sana bütün gün peşinde koştuğun o “bitti” duygusunu verir. Güzel olması şart değil. Yamuk bir kâse de insanı pekâlâ kendine getirir.

questions:
  - text: Cuma akşamı, pilin yüzde üç.
    options:
      - label: Nedense reçel kaynatıyorum
        weights: { tezgah: 3, muhabbet: 1 }
      - label: “Neredesiniz?” yazıyorum
        weights: { muhabbet: 3, patika: 1 }
      - label: İki durak erken inip yürüyorum
        weights: { patika: 3, kovuk: 1 }
      - label: Uçak moduna geçiyorum, ben de telefon da
        weights: { kovuk: 3, tezgah: 1 }
  - text: Hangisinin yorgunluğu tatlıdır?
    options:
      - label: Gülmekten ağrıyan yanaklar
        weights: { muhabbet: 3, tezgah: 1 }
      - label: Yokuş çıkmış bacaklar
        weights: { patika: 3, muhabbet: 1 }
      - label: Saatlerce fırça tutmuş parmaklar
        weights: { tezgah: 3, kovuk: 1 }
      - label: Kitabı bir gecede bitiren gözler
        weights: { kovuk: 3, patika: 1 }
  - text: Sana küçük bir kulübe verildi. Olmazsa olmazı?
    options:
      - label: İçeriden sürgü
        weights: { kovuk: 3, muhabbet: 1 }
      - label: Duvar boyu alet askısı
        weights: { tezgah: 3, patika: 1 }
      - label: Sekiz sandalye
        weights: { muhabbet: 3, kovuk: 1 }
      - label: Kapıdan başlayan bir keçi yolu
        weights: { patika: 3, tezgah: 1 }
  - text: Seni en çok ne tüketir?
    options:
      - label: Tek başına yenen öğle yemeği
        weights: { muhabbet: 3, patika: 1 }
      - label: Arka arkaya üç “kısa bir görüşme”
        weights: { kovuk: 3, tezgah: 1 }
      - label: Penceresiz bir oda
        weights: { patika: 3, kovuk: 1 }
      - label: Gün bitince ortada hiçbir şey olmaması
        weights: { tezgah: 3, muhabbet: 1 }
  - text: Hangi hediye tam isabet olur?
    options:
      - label: Beş kilo kil
        weights: { tezgah: 3, kovuk: 1 }
      - label: Su geçirmeyen bir çift bot
        weights: { patika: 3, muhabbet: 1 }
      - label: Dünyayı susturan bir kulaklık
        weights: { kovuk: 3, patika: 1 }
      - label: Kapımda beliren eski bir dost
        weights: { muhabbet: 3, tezgah: 1 }
  - text: Dinlendiğini nereden anlarsın?
    options:
      - label: Kurt gibi acıkırım
        weights: { patika: 3, tezgah: 1 }
      - label: Çalışırken mırıldandığımı fark ederim
        weights: { tezgah: 3, patika: 1 }
      - label: Telefon çalınca irkilmem
        weights: { kovuk: 3, muhabbet: 1 }
      - label: Anlatacak bir şeyim kalmaz
        weights: { muhabbet: 3, kovuk: 1 }
