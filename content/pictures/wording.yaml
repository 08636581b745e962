# `within` opens a caption that names a symbol ("Kıyıdaki Yılan"), or else `anywhere` does; `titles` stand alone.
# English is for diffusion prompts.
settings:
  sea:
    en: on a quiet seashore
    within: Kıyıdaki
    titles: { dawn: Şafakta Deniz, day: Uçsuz Bucaksız Mavi, dusk: Gün Denize İnerken, night: Ay Işığında Deniz }
  lake:
    en: beside a still mountain lake
    within: Su Kenarındaki
    titles: { dawn: Sular Uyanırken, day: Durgun Suyun Kıyısında, dusk: Suya Vuran Akşam, night: Suda Yakamoz }
  underwater:
    en: deep under the sea, among shafts of light
    within: Derinlerdeki
    titles: { dawn: Suya Süzülen Işık, day: Mavinin İçinde, dusk: Derin Sularda, night: Denizin Kalbinde }
  forest:
    en: in a clearing of an old forest
    within: Ormandaki
    titles: { dawn: Orman Uyanırken, day: Ağaçların Arasında, dusk: Ormanda Alacakaranlık, night: Ormanın Fısıltısı }
  mountains:
    en: high among snowy mountains
    within: Dağdaki
    titles: { dawn: Doruklarda İlk Işık, day: Dağların Ardında, dusk: Dağlara Akşam İnerken, night: Yıldızlara Yakın }
  desert:
    en: among desert dunes
    within: Çöldeki
    titles: { dawn: Çölde Seher Vakti, day: Bir Serap Gibi, dusk: Kızıl Kumlar, night: Çölde Bir Gece }
  sky:
    en: above a sea of clouds
    within: Bulutlardaki
    titles: { dawn: Sabah Yeliyle, day: Bulutların Üstünde, dusk: Gökle Yer Arasında, night: Yıldızların Arasında }
  meadow:
    en: in a meadow of wild flowers
    within: Kırdaki
    titles: { dawn: Çiy Düşerken, day: Kırlarda Bir Gün, dusk: Kırda Akşam Yeli, night: Yıldızların Altında }
  road:
    en: on a winding country road
    within: Yoldaki
    titles: { dawn: Seherde Yola Çıkmak, day: Uzayıp Giden Yol, dusk: Ufka Doğru, night: Gece Yolculuğu }
  garden:
    en: in a blossoming garden
    within: Bahçedeki
    titles: { dawn: Bahçede Sabah, day: Çiçekler Arasında, dusk: Akşamsefası Vakti, night: Saklı Bahçe }
  city:
    en: in an old Istanbul street
    within: Sokaktaki
    titles: { dawn: Şehir Uyanmadan, day: Tanıdık Sokaklar, dusk: Lambalar Yanarken, night: Şehir Uyurken }
  room:
    en: in a room with a tall arched window
    within: Odadaki
    titles: { dawn: Pencerede İlk Işık, day: Odaya Dolan Gün, dusk: Pencerede Akşam, night: Odada Ay Işığı }
  hall:
    en: in a long hall of arches
    titles: { dawn: Eşikte Sabah, day: Kemerlerin Altında, dusk: Uzayan Gölgeler, night: Sessiz Koridorlar }
  cave:
    en: at the mouth of a crystal cave
    within: Mağaradaki
    titles: { dawn: Işığa Doğru, day: Karanlığın Bittiği Yer, dusk: Taşın Kalbinde, night: Derinden Gelen Ses }
anywhere: Rüyamdaki
weathers:
  rain: Yağmur Yağarken
  storm: Fırtınanın İçinde
  snow: Kar Yağarken
poses:
  standing: standing with one hand held out
  reaching: reaching for the sky
  walking: walking
  running: running
  dancing: dancing
  sitting: sitting on the ground
  flying: flying with white wings
  floating: drifting weightless
  swimming: swimming
motifs:
  aries: a small golden ram and a circlet of flames
  taurus: a small golden bull and a wreath of blossoms
  gemini: a twin made of starlight
  cancer: a small golden crab and a crescent diadem
  leo: a small golden lion and a halo like a mane
  virgo: a sheaf and a crown of golden wheat
  libra: golden scales
  scorpio: a small golden scorpion
  sagittarius: a golden bow with a star for an arrowhead
  capricorn: a small golden mountain goat and a laurel wreath
  aquarius: a golden urn that pours starlight
  pisces: two golden koi circling each other
