aims:
  calm: bu sarsıntıyı atlatmak
  insight: bu rüyanın sana neden dokunduğunu anlamak
  action: gününe yeniden karışmak
  kindness: yüreğini avutmak
  release: o sahneyi gecede bırakmak
meanings:
  - Zihin, birinin hayatındaki yerini bazen yokluğunu göstererek ölçer.
  - Aranızdaki ilişki ya da roller değişiyorsa, rüya eski hâlin bitişini böyle anlatmış olabilir.
  - Sevdiklerini koruma isteğin, gece en ağır ihtimalin kılığına girmiş olabilir.
  - Zamanın geçtiğini fark ettiğin bir an, uykuna bu biçimde yansımış olabilir.
  - Rüyadaki kişi, sende değişmekte olan bir yanı da temsil edebilir.
  - Duyduğun bir haber ya da eski bir kayıp, içindeki hassas yere dokunmuş olabilir.
  - Dayandığın insanlar olmadan ne yapacağın sorusu, büyümenin her döneminde yeniden sorulur.
  - Böyle sahneler, gündelik telaşta söylenmeyen sevginin ağırlığını taşır.
questions: [Onun hayatındaki yerini tek kelimeyle nasıl anlatırdın?, Aranızda son zamanlarda ne değişti?, Ondan aldığın hangi güç artık sende de var?, Sevgini en rahat nasıl gösterirsin?, Hayatında hangi dönem kapanıyor?, İçini şu an ne rahatlatır?]
steps:
  - Onunla yaşadığın güzel bir günü birkaç cümleyle yaz.
  - Bir bardak su iç ve kendine yüksek sesle “bu bir rüyaydı” de.
  - Onda en sevdiğin üç şeyi defterine not et.
  - Gün ışığına çık ve on dakika yürü.
  - Onun için içinden iyi bir dilek geçir.
  - Rüyanın görüntüsü aklına gelirse yerine onun güldüğü bir anı koy.
  - Bugün kendine sıcak bir şey hazırla ve ağırdan al.
  - Ondan öğrendiğin bir şeyi bugün uygula.
  - Elini göğsüne koy ve nefesin yavaşlayana kadar bekle.
  - Bu akşam uykudan önce hafif, iç açıcı bir şey oku.
affirmations: [Sevgim kaygımdan büyük., Bir rüyanın günümü karartmasına izin vermiyorum., Bağlarımın kıymetini biliyorum., Sevdiklerimi telaşsız sevebilirim., Bugünü yaşamayı seçiyorum., Bu kadar sevebilmek benim zenginliğim., Değişen ilişkilerde de sevgi kalır., Kalbimi şefkatle yatıştırıyorum., Her ihtimali düşünmek zorunda değilim., Aldığım sevgi içimde duruyor.]
