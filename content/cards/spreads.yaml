# A position's `lines` put its card into the reading: <card> is the card's name, <essence> its essence.
daily:
  meaning: upright
  positions:
    - name: Günün kartı
      lines:
        - Bugün sana <card> eşlik ediyor; günün ana fikri <essence>.
        - 'Deste bugün senin için <card> kartını ayırdı. Gün boyu aklının bir köşesinde dursun: <essence>.'
        - Günün penceresini <card> açıyor; üzerinde durmaya değer konu <essence>.
        - '<card> bugün tek bir şeye dikkatini çekiyor: <essence>.'
        - Bugünün sayfasında <card> var, başlığında da <essence>.
three:
  meaning: upright
  positions:
    - name: Geçmiş
      lines:
        - Hikâyen <card> ile başlıyor; geldiğin yolda <essence> iz bırakmış olabilir.
        - 'Arkana baktığında <card> duruyor: <essence>.'
        - Dünden bugüne taşıdıklarını <card> anlatıyor; heybende <essence> var.
    - name: Şimdi
      lines:
        - Bugün sözü <card> alıyor ve ortaya <essence> çıkıyor.
        - Şimdi durduğun yerde ise <card> ile birlikte <essence> öne çıkıyor.
        - 'Bunun üstüne <card> bugünün rengini ekliyor: <essence>.'
    - name: Gelecek
      note: Bu kart olacakları söylemez; ilerisi için düşünmeye değer bir konu sunar.
      lines:
        - 'İlerisi için <card> bir düşünce bırakıyor: <essence>.'
        - Yolun devamını sen çiziyorsun; <card> yalnızca, üzerinde durmaya değer konunun <essence> olduğunu fısıldıyor.
        - 'Yarına bakarken <card> kartının konusunu yanına alabilirsin: <essence>.'
love:
  meaning: love
  positions:
    - name: Kalbin
      note: Sevgiye şu sıralar nereden baktığın.
      lines:
        - Kalbinin aynasında <card> görünüyor; içinde <essence> olabilir.
        - 'Gönlünün bugünkü hâlini <card> anlatıyor: <essence>.'
        - Kalbinin kapısını <card> açıyor; içeride <essence> var.
    - name: Bağların
      note: Yakınlık kurarken araya giren ya da aranızı ısıtan şey.
      lines:
        - Yakınlık kurduğun yerde <card> ile birlikte <essence> beliriyor.
        - 'Sevdiklerinle arandaki köprüde ise <card> duruyor: <essence>.'
        - 'Bağlarına gelince, sözü <card> alıyor: <essence>.'
    - name: Pusulan
      note: Sevgide üzerine düşünmeye değer konu.
      lines:
        - '<card> ise sevgide üzerine eğilmeye değer bir konu açıyor: <essence>.'
        - Pusulan <card>; sevgide kulak vermeye değer konu <essence>.
        - 'Son sözü <card> söylüyor ve kalbine bir konu emanet ediyor: <essence>.'
energy:
  meaning: energy
  positions:
    - name: Zihin
      note: Düşüncelerinin havası.
      lines:
        - Zihninde <card> dolaşıyor; düşüncelerinin arasında <essence> var.
        - 'Aklının havasını <card> anlatıyor: <essence>.'
        - Düşüncelerine <card> ile birlikte <essence> karışıyor.
    - name: Beden
      note: Günlük temponun hâli.
      lines:
        - Günlük temponda <card> ile birlikte <essence> kendini gösteriyor.
        - 'Adımlarına ise <card> eşlik ediyor: <essence>.'
        - Bedeninin ritmini <card> tutuyor, orada <essence> seziliyor.
    - name: Ruh
      note: En derinde ilgi bekleyen yanın.
      lines:
        - En derinde <card> duruyor; ruhunun gündeminde <essence> var.
        - 'Hepsinin altından <card> sesleniyor: <essence>.'
        - İçinin en sessiz odasında da <card> ve onun getirdiği <essence> var.
