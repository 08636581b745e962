export const CRISIS_HELP = {
  title: 'Yalnız değilsin',
  message:
    'Yazdıkların, çok ağır bir şey taşıyor olabileceğini düşündürdü. Bir rüya da olsa, bunu bir yorumla geçiştirmek istemeyiz. ' +
    'Güvendiğin biriyle ya da bir ruh sağlığı uzmanıyla bugün konuşmanı çok isteriz. Kendini güvende hissetmiyorsan hemen 112’yi ara.',
  lines: [
    { number: '112', label: 'Acil Çağrı Merkezi' },
    { number: '183', label: 'ALO 183 Sosyal Destek Hattı' },
  ],
} as const;
