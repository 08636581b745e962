# Guidance that names neither her sign nor one of these opens by addressing her.
opening: Sevgili <sign>, <sentence>
rulers: [Güneş, Ay, Merkür, Venüs, Mars, Jüpiter, Satürn, Uranüs, Neptün, Plüton]
# Beginnings of words that are too light for someone who mourns, or would feed a fear for someone dear.
levity: [tartışmayı, davet, tempolu, şaka, espri, mizah, oyun, kutla, gül, neşe, manşet, deney, parola, meydan, yarış, macera, ödül, keyif, heves, ders, verim, masal, icat, vazgeç, fazlal, işaretler, sezgi, sezer, hissine, yaprağ, budan]
