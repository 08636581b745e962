/** Why a dream stays as a draft, where the server's own message doesn't say. */
export const REASONS = {
  spent: 'Bu rüyayı daha önce göndermiş, sonra değiştirmiş ya da silmişsin.',
  begun: 'Yazarken yarım kaldı.',
};

export function waitingNote(online: boolean): string {
  return online ? 'Gönderiliyor…' : 'Bağlanınca gönderilecek';
}
