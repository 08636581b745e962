signs:
  aries:
    crystal: carnelian
    interpretation: >-
      Koç sevinince yerinde duramaz; mutluluk sende önce adımlara vurur. İçinden yeni bir şeye başlamak geliyorsa o hevese kulak ver. Yalnız sıradakine koşmadan bir an dur: vardığın yer de kutlanmayı hak ediyor.
    affirmation: Sevincimi ertelemiyorum, tam burada yaşıyorum.
  taurus:
    crystal: jade
    interpretation: >-
      Boğa için mutluluk elle tutulur bir şeydir: sıcak ekmek, temiz çarşaf, acelesi olmayan bir sofra. Bugünkü keyfin de böyle sahici bir yerden geliyor olabilir. Sevdiğin bir şeyi, misafire sakladığın tabakta kendine ikram et.
    affirmation: Elimdeki güzelliğin tadını ağır ağır çıkarıyorum.
  gemini:
    crystal: citrine
    interpretation: >-
      İkizler’in sevinci anlatılmadan tamam olmaz. Aklın bugün daldan dala konan bir serçe gibi şen olabilir; bırak konsun. Seni güldüren şeyi kendi sözcüklerinle bir yere yaz, ikinci kez gülmek için bahanen olsun.
    affirmation: Neşem sözlerime karışıyor, dokunduğu yeri şenlendiriyor.
  cancer:
    crystal: amber
    interpretation: >-
      Yengeç mutlu olunca evin bütün ışıkları yanmış gibi olur. Güzel bir ânı daha yaşarken özlemeye başlayanlardan olabilirsin. Onu saklamaya uğraşmadan önce içinde biraz otur; hatıra olmak için bol bol vakti var.
    affirmation: Mutluluğa kapımı açıyor, onu başköşeye oturtuyorum.
  leo:
    crystal: sunstone
    interpretation: >-
      Aslan’ın yöneticisi Güneş’tir; sen sevinince yanındakiler de ısınır. Bugün ışığını kısmana, “abartmayayım” demene gerek yok. Kimse görmese de seni böyle mutlu edecek olan neydi, onu bulup kendine sakla.
    affirmation: Parlamak için kimseden izin beklemiyorum.
  virgo:
    crystal: peridot
    interpretation: >-
      Başak’ın gözü en güzel günde bile eğri duran çerçeveyi bulur. Buna rağmen “mutluyum” diyebildiysen, bu küçük bir şey değil. Listede hâlâ yapılacaklar varken de sevinilebiliyormuş; bugünü bunun kanıtı say.
    affirmation: Her şey tamam olmadan da mutlu olabiliyorum.
  libra:
    crystal: rose_quartz
    interpretation: >-
      Terazi, çevresindekiler iyiyse kendini iyi sayar. Bugünkü sevincinin ne kadarı yalnızca sana ait, bir yokla. O payı bulunca masana bir çiçek koy ya da sevdiğin şarkıyı aç; bu kez zevk senin zevkin olsun.
    affirmation: Kendi sevincime de herkesinki kadar yer açıyorum.
  scorpio:
    crystal: garnet
    interpretation: >-
      Akrep mutluluğunu ortalığa dökmez, nazar değmesin diye derinde tutar. İçinden bir ses “bunun altından ne çıkar” diye soruyorsa onu bugünlük izne çıkar. Bazı güzel günlerin altında yalnızca güzel bir gün yatar.
    affirmation: İyi olana şüphe etmeden yaslanabiliyorum.
  sagittarius:
    crystal: amazonite
    interpretation: >-
      Yay sevinince dünya genişler, her sokak bir yere çıkar. İçindeki bu ferahlık uzaklarda değil, bulunduğun yerde karşına çıktı. Hiç sapmadığın bir köşeden dönüp onu biraz gezdirmeye ne dersin?
    affirmation: Ufkum geniş, gönlüm olduğum yerde.
  capricorn:
    crystal: malachite
    interpretation: >-
      Oğlak sevinci bile hak etmesi gerektiğini düşünür. Oysa bugünkü mutluluk bir ödül değil, yamaçta karşına çıkan bir çeşme olabilir. Sırtındakini indir, kana kana iç, çıktığın yola da şöyle bir dönüp bak.
    affirmation: Sevinmek için bir şey başarmam gerekmiyor.
  aquarius:
    crystal: labradorite
    interpretation: >-
      Kova’yı çoğu zaman başkalarının aklına gelmeyen şeyler mutlu eder. Sevincinin nedeni tuhaf görünüyorsa açıklamak zorunda değilsin. Onu çözümlemeyi de sonraya bırak; bugün düşünen değil, gülen tarafın önden yürüsün.
    affirmation: Kendi bildiğim gibi mutlu olmakta özgürüm.
  pisces:
    crystal: opal
    interpretation: >-
      Balık’ta mutluluk suya düşen ışık gibi her yana dağılır. Bugün sıradan bir ezgi, camdaki bir gölge bile içini kabartabilir. Bu hâle bir renk ya da bir şarkı seç; anlatamadığını o anlatsın.
    affirmation: Kendimi sevincin akışına bırakıyorum.
later:
  - interpretation: >-
      Mutluluk çoğu zaman davulla zurnayla gelmez; çayın tam kıvamında demlendiği bir sabaha sığar. Bugün seninki nereye sığdı? O ânı bulup adını koyarsan, bir dahaki gelişinde onu kapıdan tanıman kolaylaşabilir.
    affirmation: Küçük sevinçleri gözden kaçırmıyorum.
  - interpretation: >-
      Sevinç, bölüşülünce çoğalan az sayıdaki şeyden biri. İçin bu kadar aydınlıkken birine edeceğin içten bir teşekkür, onun gününe de pencere açabilir. Büyük bir söz gerekmez; fırındaki, duraktaki bir güler yüz yeter.
    affirmation: İçimdeki aydınlığı gönül rahatlığıyla paylaşıyorum.
  - interpretation: >-
      “Çok güldük, başımıza bir şey gelmesin” diye büyüyenlerimiz çoktur. Oysa gülmenin borcu olmaz. Bugünkü neşeni nazardan korkmadan, sesini kısmadan yaşamayı dene; onun için kimseye hesap vermen gerekmiyor.
    affirmation: Gülüşümün bir bedeli yok, doya doya gülüyorum.
  - interpretation: >-
      İyi günler yazdan hazırlanan kışlıklara benzer. Bugünden bir kavanoz ayır: bir fotoğraf, iki satır, cebine attığın bir yaprak. Canının sıkıldığı bir akşam kapağını açmak hoşuna gidebilir.
    affirmation: Güzel günlerimi içimde özenle biriktiriyorum.
  - interpretation: >-
      Mutluyken insanın yürüyüşü değişir, omuzları iner, diline bir şarkı dolanır. Senin sevincin bugün en çok nereden belli oluyor? Mutfakta iki adım dans etmek de onu karşılamanın gayet ciddi bir yoludur.
    affirmation: Neşeme bütün bedenimle eşlik ediyorum.
  - interpretation: >-
      Bu mutlulukta talihin payı olabilir ama senin de emeğin var. Bir zaman önce verdiğin bir karar, söylediğin bir evet ya da hayır seni buraya getirdi belki. O günkü hâline içinden bir selam gönder.
    affirmation: Mutluluğumdaki payımı görüyor, kendime teşekkür ediyorum.
