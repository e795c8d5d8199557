const offline = {
  title: 'Çevrim dışı',
  waiting: 'Bağlantı bekleniyor',
  pendingCount_one: '{{count, number}} değişiklik bekliyor',
  pendingCount_other: '{{count, number}} değişiklik bekliyor',
  refusedCount_one: '{{count, number}} değişiklik gönderilemedi',
  refusedCount_other: '{{count, number}} değişiklik gönderilemedi',
  outbox: {
    title: 'Bekleyenler',
    description:
      'Değişikliklerin bu telefonda saklanır, bağlantı gelince sırayla gönderilir.',
    emptyTitle: 'Hepsi gönderildi',
    emptyMessage:
      'Çevrim dışıyken yazdığın gönderiler ve raf değişikliklerin burada bekler.',
    pending: 'Sırada',
    sending: 'Gönderiliyor',
    uploading: 'Fotoğraflar yükleniyor',
    refused: 'Gönderilemedi',
    discard: 'Sil',
    discardTitle: {
      post: 'Gönderi silinsin mi?',
      shelf: 'Bu değişiklik silinsin mi?',
    },
    discardMessage: 'Silersen gönderilmez. Bunu geri alamazsın.',
    shelfRemoval: 'Raftan çıkarılacak',
    shelfUpdate: 'Raf kaydı güncellenecek',
    rating: '{{rating, number}} yıldız',
  },
  errors: {},
} as const;

export default offline;
