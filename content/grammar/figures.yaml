idioms: dalga geçmek, göz atmak, yüzünden
framing: dün gece, bu gece, rüya
waking: uyanmak, gerçek hayatta, gerçekte, normalde
literal: deniz, havuz, otobüs, uçak, tren
