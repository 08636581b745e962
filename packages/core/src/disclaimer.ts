export const DISCLAIMER =
  'Buradaki her şey eğlence ve sembolik rehberlik içindir. Geleceği bildirmez; tıbbi, psikolojik, hukuki ya da mali danışmanlığın ve terapinin yerini tutmaz.';
