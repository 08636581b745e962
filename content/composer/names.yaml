# The lexicon's headwords are in lower case. These are proper names, as a sentence spells them.
kâbe: Kâbe
kuran: Kur'an
allah: Allah
azrail: Azrail
ayetel kürsi: Ayetel Kürsi
fatiha: Fatiha
hızır: Hızır
hz isa: Hazreti İsa
hz ali: Hazreti Ali
medine: Medine
anka kuşu: Anka kuşu
şahmeran: Şahmeran
nasreddin hoca: Nasreddin Hoca
noel baba: Noel Baba
kafdağı: Kafdağı
atatürk: Atatürk
istanbul: İstanbul
anıtkabir: Anıtkabir
deccal: Deccal
keloğlan: Keloğlan
samanyolu: Samanyolu
