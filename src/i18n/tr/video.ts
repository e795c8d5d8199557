const video = {
  room: 'Görüntülü oda',
  joinVideo: 'Görüntülü katıl',
  connecting: 'Oda hazırlanıyor…',
  reconnecting: 'Yeniden bağlanılıyor…',
  leave: 'Ayrıl',
  leaveTitle: 'Görüşmeden ayrılıyor musun?',
  offlineTitle: 'Çevrim dışıyken görüşme yapılamaz',
  offlineMessage: 'Bağlantı gelince oda kendiliğinden açılacak.',
  offlineRejoin: 'Bağlantı gelince görüşmeye kendiliğinden döneceksin.',
  status: {
    upcoming: 'Açılış saati: {{time}}',
    open: 'Şu an açık',
    offline: 'Çevrim dışıyken kullanılamaz',
    closed: 'Kapandı',
  },
  clubCall: {
    start: 'Görüntülü görüşme başlat',
    startTitle: 'Görüşme başlasın mı?',
    startMessage: 'Kulübün bütün üyelerine bildirim gider.',
    startConfirm: 'Başlat',
    live: 'Görüşme sürüyor',
    people_one: '{{count, number}} kişi',
    people_other: '{{count, number}} kişi',
    join: 'Katıl',
  },
  refusals: {
    ended: 'Görüşme sona erdi',
    full: 'Oda dolu',
    elsewhere: 'Başka bir cihazdan katıldın',
    removed: 'Görüşmeden çıkarıldın',
    notOpen: 'Oda henüz açılmadı',
    closed: 'Oda kapandı',
    rsvpRequired: 'Kontenjan sınırlı',
    suspended: 'Şu an katılamazsın',
  },
  errors: {
    blocked_user_in_call: 'Bu görüşmede engellediğin biri var.',
    call_ended:
      'Söyleyeceklerin bitmediyse kulüp sohbetinde devam edebilirsin.',
    call_full:
      'Bir görüşmeye en fazla 40 kişi katılabilir. Birazdan yeniden dene.',
    call_joined_elsewhere: 'Görüşme diğer cihazında sürüyor.',
    call_not_joined: 'Görüşmeyle bağlantın koptu.',
    removed_from_call:
      'Bir yönetici seni çıkardı; bu görüşmeye yeniden katılamazsın.',
    video_closed: 'Etkinlik bitti, iptal edildi ya da artık çevrim içi değil.',
    video_not_open: 'Oda, etkinlik başlamadan 15 dakika önce açılır.',
    video_rsvp_required:
      'Odaya girmek için etkinlikte “Katılıyorum” demelisin.',
    video_ticket_invalid: 'Bu bağlantı geçerli değil.',
    video_unavailable: 'Görüntülü görüşme şu an kullanılamıyor.',
  },
} as const;

export default video;
