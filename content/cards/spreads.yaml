# A position's `lines` put its card into the reading: <card> is the card's name, <essence> its essence.
# A line says "<card> kartı", since a bare "Ölüm" or "Şeytan" reads as the thing itself, and it must suit a
# heavy essence as well as a glad one.
daily:
  meaning: upright
  positions:
    - name: Günün kartı
      lines:
        - Bugün için açılan kart <card>. Ana fikri, <essence>.
        - 'Deste bugün senin için <card> kartını ayırdı. Konusu gün boyu aklının bir köşesinde dursun: <essence>.'
        - 'Günün penceresini <card> kartı açıyor. Üzerinde durmaya değer bir konusu var: <essence>.'
        - '<card> kartı bugün dikkatini tek bir şeye çekiyor: <essence>.'
        - 'Bugünün sayfasında <card> kartı var. Başlığı da şöyle: <essence>.'
three:
  meaning: upright
  positions:
    - name: Geçmiş
      lines:
        - Hikâyen <card> kartıyla başlıyor; <essence> sana geçmişten tanıdık gelebilir.
        - Geride kalan günleri <card> kartı anlatıyor. Bu kart, <essence> demek.
        - Dünden bugüne taşıdıkların için <card> kartı açıldı; konusu, <essence>.
    - name: Şimdi
      lines:
        - 'Bugüne gelince sözü <card> kartı alıyor: <essence>.'
        - 'Şimdi durduğun yeri ise <card> kartı tarif ediyor: <essence>.'
        - 'Bugünün rengini <card> kartı veriyor: <essence>.'
    - name: Gelecek
      note: Bu kart olacakları söylemez; ilerisi için düşünmeye değer bir konu sunar.
      lines:
        - İlerisi için <card> kartı, <essence> üzerine düşünmeni öneriyor.
        - Yolun devamını sen çiziyorsun; <card> kartı yalnızca, <essence> üzerine düşünmeni istiyor.
        - Yarına bakarken <card> kartına kulak verip <essence> üzerine biraz düşünebilirsin.
love:
  meaning: love
  positions:
    - name: Kalbin
      note: Sevgiye şu sıralar nereden baktığın.
      lines:
        - Kalbinin aynasında <card> kartı görünüyor; <essence> sana tanıdık gelebilir.
        - Gönlünün bugünkü hâlini <card> kartı anlatıyor. Bu kart, <essence> demek.
        - Kalbin için <card> kartı açıldı; konusu, <essence>.
    - name: Bağların
      note: Yakınlık kurarken araya giren ya da aranızı ısıtan şey.
      lines:
        - 'Yakınlık kurarken yaşadıklarına <card> kartı ışık tutuyor: <essence>.'
        - 'Sevdiklerinle arandaki köprüde <card> kartı duruyor: <essence>.'
        - 'Bağlarına gelince sözü <card> kartı alıyor: <essence>.'
    - name: Pusulan
      note: Sevgide üzerine düşünmeye değer konu.
      lines:
        - Gönül işlerinde <card> kartı, <essence> üzerine düşünmeni öneriyor.
        - Pusula yerindeki <card> kartı ise seni, <essence> üzerine düşünmeye çağırıyor.
        - Son olarak <card> kartı, kalbine <essence> üzerine bir soru bırakıyor.
energy:
  meaning: energy
  positions:
    - name: Zihin
      note: Düşüncelerinin havası.
      lines:
        - Zihnin için <card> kartı açıldı; konusu, <essence>.
        - Aklından geçenleri <card> kartı anlatıyor. Bu kart, <essence> demek.
        - Düşüncelerine <card> kartı ayna tutuyor; <essence> sana tanıdık gelebilir.
    - name: Beden
      note: Günlük temponun hâli.
      lines:
        - 'Günlük temponu <card> kartı tarif ediyor: <essence>.'
        - 'Günlerinin akışına gelince sözü <card> kartı alıyor: <essence>.'
        - 'Gündelik koşturmana <card> kartı ışık tutuyor: <essence>.'
    - name: Ruh
      note: En derinde ilgi bekleyen yanın.
      lines:
        - En derinde ise <card> kartı, <essence> üzerine düşünmeni öneriyor.
        - Ruhuna seslenen <card> kartı da seni, <essence> üzerine düşünmeye çağırıyor.
        - Ortalık sessizleşince <card> kartına dönüp <essence> üzerine biraz düşünebilirsin.
