import { ApiError } from '../../http/api-error';

const ERRORS = {
  signed_out: [401, 'Oturumun sona ermiş. Yeniden giriş yap.'],
  wrong_credentials: [401, 'E-posta adresi ya da şifre yanlış.'],
  wrong_password: [403, 'Şimdiki şifren yanlış.'],
  email_taken: [409, 'Bu adresle açılmış bir hesap var. Giriş yapmayı dene.'],
  proof_required: [403, 'Adresini doğrulaman gerekiyor. E-postana bir kod gönderdik.'],
  link_invalid: [
    400,
    'Bu bağlantı ya da kod geçersiz, kullanılmış ya da süresi dolmuş. Yenisini isteyebilirsin.',
  ],
  mail_off: [503, 'Bu sunucuda e-posta gönderimi kapalı. Şifrenle giriş yapabilirsin.'],
  mail_failed: [503, 'E-posta şu an gönderilemedi. Birazdan yeniden dene.'],
  busy: [503, 'Şu an çok yoğunuz. Birkaç saniye sonra yeniden dene.'],
} as const;

export function authError(code: keyof typeof ERRORS): ApiError {
  const [status, message] = ERRORS[code];
  return new ApiError(status, code, message);
}

const PASSWORD_REQUESTS = {
  new: 'Devam etmek için bir şifre belirle.',
  existing: 'Bu defter, adresi doğrulanmadan bir şifreyle açılmış. Açmak için o şifreyi yazman gerekiyor.',
};

export const passwordRequired = (which: keyof typeof PASSWORD_REQUESTS): ApiError =>
  new ApiError(403, 'password_required', PASSWORD_REQUESTS[which]);

export const throttled = (seconds: number): ApiError =>
  new ApiError(
    429,
    'throttled',
    `Çok fazla deneme yapıldı. ${Math.ceil(seconds / 60)} dakika sonra yeniden dene.`,
    seconds,
  );
