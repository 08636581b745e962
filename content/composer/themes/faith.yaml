aims:
  calm: gönlünü ferah tutmak
  insight: gönlünden geçeni duymak
  action: inandığın gibi yaşamak
  kindness: ruhunu beslemek
  release: gönlünü yoran şeylerden arınmak
meanings:
  - Rüya, gündelik işlerin ötesinde bir anlam arayan yanına sesleniyor.
  - Kendinden büyük bir şeye yaslanma ihtiyacı bu sahneye yansımış olabilir.
  - Vicdanın, bir konuda sessizce fikrini söylüyor olabilir.
  - Elinden geleni yapıp gerisini bırakmak, şu sıralar öğrendiğin ders olabilir.
  - Gürültü azalınca duyulan bir iç ses vardır; uyku ona sıra verir.
  - Senin için neyin kutsal, neyin vazgeçilmez olduğunu yeniden hatırlıyor olabilirsin.
  - İçinde taşıdığın bir dilek, rüyada kendine yakışan bir yer bulmuş olabilir.
  - Bu sahne, yaşayışınla inandıkların arasındaki uyumu yokluyor gibi.
  - Aklın çözemediği bir konuda gönlün söz istiyor olabilir.
  - İnsan bazen cevap değil, yalnızca içini teslim edebileceği bir sessizlik arar.
questions: [İçin en çok nerede sükûnet buluyor?, Gönlünden geçen dilek ne?, Hangi konuda elinden geleni zaten yaptın?, Vicdanın bugünlerde sana ne fısıldıyor?, Zor zamanda seni hangi inanç ayakta tutar?, Hayatına anlam katan şeye ne kadar vakit ayırıyorsun?]
steps:
  - Bugün beş dakikanı sessizliğe, istersen duaya ayır.
  - Kimsenin bilmeyeceği küçük bir iyilik yap.
  - Gönlünden geçen dileği yaz ve sevdiğin bir kitabın arasına koy.
  - Akşam gökyüzüne birkaç dakika bak.
  - Şükran duyduğun üç şeyi içinden say.
  - Sana huzur veren bir metinden birkaç satır oku.
  - En çok önem verdiğin değeri seç ve bugün bir kararını ona göre ver.
  - Çözemediğin bir konuyu bir günlüğüne zamana emanet et.
  - Güne başlamadan önce tek cümlelik bir niyet et.
  - İçini dinlendiren bir mekâna uğra ve biraz otur.
  - Sevdiğin biri için içinden iyi bir dilek geçir.
affirmations: [İçimdeki sessiz sese güveniyorum., Elimden geleni yapıp gönlümü ferah tutuyorum., Değerlerim bana yol gösteriyor., Kendimden büyük bir bütünün parçasıyım., Niyetimi temiz tutuyorum., Her cevabı bilmeden de huzur bulabilirim., Umudumu içimde saklıyorum., Vicdanımla dostum., Hayatımın bir anlamı var., Sessizlikte kendimi buluyorum., Dileklerimi sabırla taşıyorum.]
