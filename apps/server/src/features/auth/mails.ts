import type { Mail } from '../../services/mailer/mailer';
import type { AccountRow, Challenge } from './tables';

const OCCASIONS = {
  signIn: { subject: 'Rüya Defteri giriş kodun', opening: 'Defterine girmek için bu kodu uygulamaya yaz:' },
  welcome: {
    subject: 'Rüya Defteri’ne hoş geldin',
    opening: 'Bu adresle henüz bir defter açılmamış. Yeni defterini açmak için bu kodu uygulamaya yaz:',
  },
  newPassword: {
    subject: 'Rüya Defteri şifreni yenile',
    opening: 'Bu adresle açılmış bir defterin var. Yeni şifreni belirlemek için bu kodu uygulamaya yaz:',
  },
  prove: {
    subject: 'Rüya Defteri adresini doğrula',
    opening:
      'Adresini doğrulamak için bu kodu, defterini açarken belirlediğin şifreyle birlikte uygulamaya yaz:',
  },
};

interface ChallengeMail extends Pick<Challenge, 'email' | 'purpose'> {
  account: AccountRow | undefined;
  code: string;
  link: string;
  minutes: number;
}

function occasionOf({ account, purpose }: ChallengeMail): keyof typeof OCCASIONS {
  if (!account) return 'welcome';
  if (!account.provenAt) return 'prove';
  return purpose === 'sign_in' ? 'signIn' : 'newPassword';
}

export function challengeMail(challenge: ChallengeMail): Mail {
  const { subject, opening } = OCCASIONS[occasionOf(challenge)];
  const paragraphs = [
    'Merhaba,',
    opening,
    challenge.code,
    `İstersen bu bağlantıya da dokunabilirsin:\n${challenge.link}`,
    `Kod ve bağlantı ${challenge.minutes} dakika geçerli, yalnızca bir kez kullanılabilir. Kimseyle paylaşma. Bu kodu sen istemediysen bir şey yapmana gerek yok.`,
    'Tatlı rüyalar,\nRüya Defteri',
  ];
  return { to: challenge.email, subject, text: paragraphs.join('\n\n') };
}
