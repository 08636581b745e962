id: kilim
title: Hangi kilim motifisin?
intro: Dokuyanlar söyleyemediklerini ilmeğe dökermiş. Seni hangi motifle anlatırlardı?
group: anatolia
featured: true
emblem: M47 5h6v6h-6ZM41 11h18v6h-18ZM35 17h12v6h-12ZM53 17h12v6h-12ZM29 23h12v6h-12ZM59 23h12v6h-12ZM23 29h12v6h-12ZM47 29h6v6h-6ZM65 29h12v6h-12ZM17 35h12v6h-12ZM41 35h18v6h-18ZM71 35h12v6h-12ZM11 41h12v6h-12ZM35 41h12v6h-12ZM53 41h12v6h-12ZM77 41h12v6h-12ZM5 47h12v6h-12ZM29 47h12v6h-12ZM59 47h12v6h-12ZM83 47h12v6h-12ZM11 53h12v6h-12ZM35 53h12v6h-12ZM53 53h12v6h-12ZM77 53h12v6h-12ZM17 59h12v6h-12ZM41 59h18v6h-18ZM71 59h12v6h-12ZM23 65h12v6h-12ZM47 65h6v6h-6ZM65 65h12v6h-12ZM29 71h12v6h-12ZM59 71h12v6h-12ZM35 77h12v6h-12ZM53 77h12v6h-12ZM41 83h18v6h-18ZM47 89h6v6h-6Z
backdrop: hills

outcomes:
  - key: elibelinde
    title: Elibelinde
    emblem: M47 2h6v6h-6ZM41 8h18v6h-18ZM35 14h30v6h-30ZM41 20h18v6h-18ZM47 26h6v6h-6ZM17 32h66v6h-66ZM11 38h12v6h-12ZM41 38h18v6h-18ZM77 38h12v6h-12ZM5 44h12v6h-12ZM41 44h18v6h-18ZM83 44h12v6h-12ZM5 50h12v6h-12ZM23 50h12v6h-12ZM41 50h18v6h-18ZM65 50h12v6h-12ZM83 50h12v6h-12ZM11 56h18v6h-18ZM41 56h18v6h-18ZM71 56h18v6h-18ZM41 62h18v6h-18ZM35 68h30v6h-30ZM29 74h18v6h-18ZM53 74h18v6h-18ZM23 80h18v6h-18ZM59 80h18v6h-18ZM17 86h30v6h-30ZM53 86h30v6h-30ZM11 92h78v6h-78Z
    motto: Bu ev benimle ayakta.
    text: 'Anadolu’nun en tanıdık motifi, elleri belinde dimdik duran bir figürdür. Sen de öylesin: doyurur, toparlar, gerekirse hizaya sokarsın. Bereketin çalışkanlığından, sözünün ağırlığı sevginden gelir. Bugün ellerini belinden indir, biri de sana çay getirsin.'
  - key: kocboynuzu
    title: Koçboynuzu
    emblem: M11 5h24v6h-24ZM65 5h24v6h-24ZM5 11h12v6h-12ZM29 11h12v6h-12ZM59 11h12v6h-12ZM83 11h12v6h-12ZM5 17h6v6h-6ZM35 17h12v6h-12ZM53 17h12v6h-12ZM89 17h6v6h-6ZM5 23h6v6h-6ZM17 23h12v6h-12ZM41 23h18v6h-18ZM71 23h12v6h-12ZM89 23h6v6h-6ZM5 29h18v6h-18ZM41 29h18v6h-18ZM77 29h18v6h-18ZM41 35h18v6h-18ZM35 41h30v6h-30ZM29 47h18v6h-18ZM53 47h18v6h-18ZM35 53h30v6h-30ZM41 59h18v6h-18ZM5 65h18v6h-18ZM41 65h18v6h-18ZM77 65h18v6h-18ZM5 71h6v6h-6ZM17 71h12v6h-12ZM41 71h18v6h-18ZM71 71h12v6h-12ZM89 71h6v6h-6ZM5 77h6v6h-6ZM35 77h12v6h-12ZM53 77h12v6h-12ZM89 77h6v6h-6ZM5 83h12v6h-12ZM29 83h12v6h-12ZM59 83h12v6h-12ZM83 83h12v6h-12ZM11 89h24v6h-24ZM65 89h24v6h-24Z
    motto: Yokuş görünce keyfim gelir.
    text: Bu motif kilime güç ve yiğitlik dileğiyle dokunur. Sen zorluğu adına yazılmış bir davet sayarsın; “yapamazsın” diyenlere içten içe minnettarsın. İnadın kıvrım kıvrım, ama hep ileri bakıyor. Ardından gelenler, açtığın yoldan yürüyor.
  - key: su-yolu
    title: Su Yolu
    emblem: M23 8h6v6h-6ZM71 8h6v6h-6ZM17 14h18v6h-18ZM65 14h18v6h-18ZM11 20h12v6h-12ZM29 20h12v6h-12ZM59 20h12v6h-12ZM77 20h12v6h-12ZM5 26h12v6h-12ZM35 26h12v6h-12ZM53 26h12v6h-12ZM83 26h12v6h-12ZM5 32h6v6h-6ZM23 32h6v6h-6ZM41 32h18v6h-18ZM71 32h6v6h-6ZM89 32h6v6h-6ZM17 38h18v6h-18ZM47 38h6v6h-6ZM65 38h18v6h-18ZM11 44h12v6h-12ZM29 44h12v6h-12ZM59 44h12v6h-12ZM77 44h12v6h-12ZM5 50h12v6h-12ZM35 50h12v6h-12ZM53 50h12v6h-12ZM83 50h12v6h-12ZM5 56h6v6h-6ZM23 56h6v6h-6ZM41 56h18v6h-18ZM71 56h6v6h-6ZM89 56h6v6h-6ZM17 62h18v6h-18ZM47 62h6v6h-6ZM65 62h18v6h-18ZM11 68h12v6h-12ZM29 68h12v6h-12ZM59 68h12v6h-12ZM77 68h12v6h-12ZM5 74h12v6h-12ZM35 74h12v6h-12ZM53 74h12v6h-12ZM83 74h12v6h-12ZM5 80h6v6h-6ZM41 80h18v6h-18ZM89 80h6v6h-6ZM47 86h6v6h-6Z
    motto: Kıvrılırım ama durmam.
    text: Kilimin kenarını boydan boya dolaşan, bütün renkleri birbirine bağlayan çizgi sensin. Engelle kavga etmez, yanından dolanırsın. Dargınların arasında, değişen şehirlerde, bozulan planlarda hep bir akış bulursun. Geçtiğin yer, sonradan yeşermesinden belli olur.
  - key: hayat-agaci
    title: Hayat Ağacı
    emblem: M47 5h6v6h-6ZM41 11h18v6h-18ZM23 17h6v6h-6ZM47 17h6v6h-6ZM71 17h6v6h-6ZM23 23h12v6h-12ZM47 23h6v6h-6ZM65 23h12v6h-12ZM29 29h12v6h-12ZM47 29h6v6h-6ZM59 29h12v6h-12ZM11 35h6v6h-6ZM35 35h30v6h-30ZM83 35h6v6h-6ZM11 41h12v6h-12ZM47 41h6v6h-6ZM77 41h12v6h-12ZM17 47h12v6h-12ZM47 47h6v6h-6ZM71 47h12v6h-12ZM5 53h6v6h-6ZM23 53h12v6h-12ZM47 53h6v6h-6ZM65 53h12v6h-12ZM89 53h6v6h-6ZM5 59h12v6h-12ZM29 59h42v6h-42ZM83 59h12v6h-12ZM11 65h12v6h-12ZM47 65h6v6h-6ZM77 65h12v6h-12ZM17 71h12v6h-12ZM47 71h6v6h-6ZM71 71h12v6h-12ZM23 77h54v6h-54ZM47 83h6v6h-6ZM35 89h30v6h-30Z
    motto: Köküm dünde, dalım yarında.
    text: Kökü yerde, ucu gökte duran bu motif sürekliliği anlatır. Sen de günü kurtarmakla yetinmez, geriye ne kalacağını düşünürsün. Eski tarifleri, aile hikâyelerini, unutulan kelimeleri sen taşırsın. Yavaş büyüyorsun, çünkü ulu ağaçlar böyle büyür.

questions:
  - text: Tezgâhın başına oturdun. İlk hangi yumağa uzanırsın?
    options:
      - label: Cevizden çıkma kopkoyu kahverengiye
        weights: { kocboynuzu: 3, su-yolu: 1 }
      - label: Asma yaprağından gelen yeşile
        weights: { hayat-agaci: 3, elibelinde: 1 }
      - label: Çivitte bekletilmiş maviye
        weights: { su-yolu: 3, hayat-agaci: 1 }
      - label: Kök boyayla kızarmış olana
        weights: { elibelinde: 3, kocboynuzu: 1 }
  - text: On sıra önce bir ilmeği yanlış attığını gördün.
    options:
      - label: Nazarlık olsun, yetişecek iş var
        weights: { elibelinde: 3, hayat-agaci: 1 }
      - label: Söker, sabaha kadar yeniden dokurum
        weights: { kocboynuzu: 3, elibelinde: 1 }
      - label: Deseni ona uydururum
        weights: { su-yolu: 3, kocboynuzu: 1 }
      - label: Dursun. Yüz yıl sonra biri beni oradan tanır
        weights: { hayat-agaci: 3, su-yolu: 1 }
  - text: Oba yaylaya göçüyor. Sen neredesin?
    options:
      - label: Bir önde bir arkada, haber taşıyorum
        weights: { su-yolu: 3, elibelinde: 1 }
      - label: Kim ne yükledi, kim aç, hepsi bende
        weights: { elibelinde: 3, su-yolu: 1 }
      - label: En önde, geçidi yokluyorum
        weights: { kocboynuzu: 3, hayat-agaci: 1 }
      - label: En yaşlının yanında, dağların adını öğreniyorum
        weights: { hayat-agaci: 3, kocboynuzu: 1 }
  - text: İki komşu bir tavuk yüzünden küstü.
    options:
      - label: Her birine ötekinin selamını götürürüm
        weights: { su-yolu: 3, hayat-agaci: 1 }
      - label: İkisini de azarlar, sofraya oturturum
        weights: { elibelinde: 3, kocboynuzu: 1 }
      - label: Dedelerinin nasıl dost olduğunu anlatırım
        weights: { hayat-agaci: 3, elibelinde: 1 }
      - label: Haklı olanın yanına dikilirim
        weights: { kocboynuzu: 3, su-yolu: 1 }
  - text: Bitirdiğin kilim nereye serilsin?
    options:
      - label: Atımın terkisine
        weights: { kocboynuzu: 3, elibelinde: 1 }
      - label: Sandığa, sonraki kuşaklara
        weights: { hayat-agaci: 3, su-yolu: 1 }
      - label: Sofranın altına, eskiyene kadar
        weights: { elibelinde: 3, hayat-agaci: 1 }
      - label: Eşiğe, gelen geçen bassın
        weights: { su-yolu: 3, kocboynuzu: 1 }
  - text: Hangi atasözünü sen söylemiş olabilirdin?
    options:
      - label: Ne ekersen onu biçersin
        weights: { hayat-agaci: 3, kocboynuzu: 1 }
      - label: Demir tavında dövülür
        weights: { kocboynuzu: 3, hayat-agaci: 1 }
      - label: İşleyen demir ışıldar
        weights: { elibelinde: 3, su-yolu: 1 }
      - label: Tatlı dil yılanı deliğinden çıkarır
        weights: { su-yolu: 3, elibelinde: 1 }
