- word: su
  rivals: şu
  usually: word
  against: { after: 'an, anda, adam' }
- word: ölmek
  rivals: olmak
  usually: other
