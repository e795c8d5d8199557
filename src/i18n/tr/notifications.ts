const notifications = {
  title: 'Bildirimler',
  new: 'Yeni',
  dismiss: 'Bildirimi kapat',
  emptyTitle: 'Henüz bildirim yok',
  emptyMessage:
    'Beğeniler, yorumlar ve kulüplerinden haberler burada toplanır.',
  settings: {
    title: 'Bildirim ayarları',
    description:
      'Anlık bildirimler yalnızca Derkenar açıkken gelir. Önemli kulüp ve etkinlik haberlerini e-postayla da alabilirsin.',
    mail: '{{category}} için e-posta',
    footnote:
      'Hesabın, şikâyetlerin ve kitap önerilerinle ilgili kararları her zaman bildiririz.',
  },
  categories: {
    likes: {title: 'Beğeniler', description: 'Gönderin beğenilince'},
    comments: {title: 'Yorumlar', description: 'Gönderine yorum gelince'},
    mentions: {title: 'Bahsetmeler', description: 'Biri senden bahsedince'},
    follows: {title: 'Yeni takipçiler', description: 'Biri seni takip edince'},
    messages: {
      title: 'Mesajlar',
      description: 'Özel mesajlar ve kulüp sohbetleri',
    },
    clubs: {title: 'Kulüpler', description: 'İstekler, duyurular, görüşmeler'},
    events: {
      title: 'Etkinlikler',
      description: 'Hatırlatmalar, değişiklikler, iptaller',
    },
    readings: {
      title: 'Birlikte okuma',
      description: 'Oylamalar, duraklar, kenar notları',
    },
  },
  errors: {},
} as const;

export default notifications;
