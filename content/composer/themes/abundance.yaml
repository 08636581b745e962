aims:
  calm: elindekinin tadına varmak
  insight: seni gerçekten neyin doyurduğunu bulmak
  action: elindeki güzellikleri çoğaltmak
  kindness: kendine de cömert davranmak
  release: hep eksik kalıyormuş hissinden kurtulmak
meanings:
  - Rüya, seni neyin beslediği ve neyin doyurduğuyla ilgileniyor.
  - Rüyadaki bolluk çoğu zaman cüzdanı değil, gönlün tokluğunu anlatır.
  - Uzun süredir emek verdiğin bir şeyin tadına bakma isteğin uyanmış olabilir.
  - Elindeki imkânları yeniden saydığın bir dönemde olabilirsin.
  - Vermek kolay gelirken almak zor geliyorsa, rüya bu dengeyi yokluyor olabilir.
  - “Yeter mi” sorusu, bazen zamana ve sevgiye dair sorulur.
  - Bu sahne, alıştığın için görmez olduğun nimetleri önüne diziyor gibi.
  - Canının çektiği ama sıraya koyduğun bir şey kendini hatırlatıyor olabilir.
  - Paylaştıkça çoğalan şeylerle harcadıkça azalanları ayırıyor olabilirsin.
  - İçinde, kullanılmayı bekleyen bir birikim olabilir.
questions: [Hayatında şu an bol olan ne?, Seni yemekten başka ne doyuruyor?, Hangi emeğinin tadını çıkarmayı unuttun?, Senin için “yeter” nerede başlıyor?, Neyi paylaşınca zenginleşmiş hissediyorsun?, Canın ne zamandır neyi çekiyor?]
steps:
  - Bugün sahip olduğun ve parayla ölçülmeyen beş şeyi say.
  - Bir lokmayı gözlerin kapalı, tadını sonuna kadar alarak ye.
  - Evinde fazla olan bir şeyi işine yarayacak biriyle paylaş.
  - Son aylarda emek verip sonuç aldığın bir işi küçük bir ikramla kutla.
  - Mutfağındakilerle, yeni bir şey almadan güzel bir tabak hazırla.
  - Bir kâseye mevsim meyvesi koy ve göz önünde tut.
  - Sana sunulan bir ikramı bugün geri çevirme.
  - Bildiğin bir şeyi merak eden birine öğret.
  - Akşam, günün sana verdiği üç küçük şeyi yaz.
  - Dolabında unuttuğun güzel bir eşyayı yeniden kullanmaya başla.
  - Seni besleyen bir uğraşa bugün cömertçe vakit ver.
affirmations: [Elimdekilerin bereketini görüyorum., Almaya da vermeye de açığım., Emeğimin tadını çıkarmayı hak ediyorum., Gönlüm zengin., Beni besleyen şeyleri seçiyorum., Paylaştıkça çoğalıyorum., Bana yeteni tanıyorum., Hayatın ikramlarını geri çevirmiyorum., Küçük nimetleri fark ediyorum., Kendime karşı cömerdim., İçimde sandığımdan çok kaynak var.]
