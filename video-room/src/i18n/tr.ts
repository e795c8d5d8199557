import video from '../../../src/i18n/tr/video';

const tr = {
  connecting: video.connecting,
  reconnecting: video.reconnecting,
  back: 'Geri',
  close: 'Kapat',
  retry: 'Yeniden dene',
  you: 'Sen',
  join: 'Görüşmeye katıl',
  joinAsListener: 'Dinleyici olarak katıl',
  joinAnyway: 'Yine de katıl',
  joining: 'Katılıyorsun…',
  emptyRoom: 'Henüz kimse yok. İlk gelen sen ol.',
  peopleInRoom: (count: number) => `İçeride ${count} kişi var.`,
  people: (count: number) => `${count} kişi`,
  waitingForOthers: 'Şimdilik yalnızsın. Gelenler burada görünecek.',
  blockedUsersPresent: (names: string) =>
    `Bu görüşmede engellediğin biri var: ${names}`,
  microphone: 'Mikrofon',
  camera: 'Kamera',
  flipCamera: 'Kamerayı çevir',
  raiseHand: 'Söz iste',
  leave: video.leave,
  leaveTitle: video.leaveTitle,
  leaveMessage:
    'Sen ayrılınca görüşme sürer. İstersen herkes için bitirebilirsin.',
  endForAll: 'Herkes için bitir',
  willListenOnly: 'Mikrofon izni yok; yalnızca dinleyebilirsin.',
  listenOnly: 'Dinleyici olarak katıldın.',
  cameraUnavailable: 'Kamerana erişemiyoruz.',
  openSettings: 'Ayarları aç',
  youAreMuted: 'Bir yönetici sesini kapattı. Konuşmak için söz iste.',
  audioPaused: 'Ses kapalı.',
  playAudio: 'Dinlemek için dokun',
  participants: 'Katılımcılar',
  admin: 'Yönetici',
  handRaised: 'Söz istiyor',
  mutedByAdmin: 'Sesi kapatıldı',
  microphoneOn: 'Mikrofonu açık',
  microphoneOff: 'Mikrofonu kapalı',
  talking: 'Konuşuyor',
  participantOptions: (name: string) => `Seçenekler: ${name}`,
  mute: 'Sesini kapat',
  unmute: 'Söz ver',
  remove: 'Görüşmeden çıkar',
  confirmRemove: 'Çıkar',
  removeMessage: 'Çıkarırsan bu görüşmeye yeniden katılamaz.',
  actionFailed: 'Bu işlem yapılamadı. Yeniden dene.',
  unavailableTitle: 'Görüntülü görüşme şu an kullanılamıyor',
  unavailableMessage:
    'Birazdan yeniden dene. Bu arada kulüp sohbetinde buluşabilirsiniz.',
  unreachableTitle: 'Görüşmeye bağlanamadık',
  unreachableMessage:
    'Bağlantını kontrol et. Bazı ağlar görüntülü görüşmeyi engeller; başka bir ağ da deneyebilirsin.',
  invalidTicketTitle: 'Bu bağlantı geçerli değil',
  invalidTicketMessage: 'Görüşmeye Derkenar uygulamasından katılabilirsin.',
  closedTitle: 'Artık görüşmede değilsin',
  closedMessage: 'Bu sayfayı kapatabilirsin.',
};

export type Texts = {
  [Key in keyof typeof tr]: (typeof tr)[Key] extends string
    ? string
    : (typeof tr)[Key];
};

export default tr;
