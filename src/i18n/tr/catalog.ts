const catalog = {
  title: 'Katalog',
  noIsbn: 'ISBN yok',
  approve: 'Onayla',
  reject: 'Reddet',
  tabs: {
    books: 'Kitaplar',
    suggestions: 'Öneriler',
    corrections: 'Düzeltmeler',
  },
  statuses: {
    pending: 'Onay bekliyor',
    rejected: 'Reddedildi',
  },
  search: {
    emptyTitle: 'Kayıt bulunamadı',
    emptyMessage: 'Başka bir yazımla ya da ISBN ile ara.',
  },
  suggestions: {
    emptyTitle: 'Bekleyen öneri yok',
    emptyMessage:
      'Okurların önerdiği ya da aktardığı yeni kitaplar burada sıralanır.',
    shelfCount_one: '{{count, number}} rafta',
    shelfCount_other: '{{count, number}} rafta',
    clearSelection: 'Seçimi temizle',
    approveSelected: 'Seçimi onayla',
    rejectSelected: 'Seçimi reddet',
    approved_one: '{{count, number}} kitap kütüphaneye eklendi',
    approved_other: '{{count, number}} kitap kütüphaneye eklendi',
    rejected_one: '{{count, number}} öneri reddedildi',
    rejected_other: '{{count, number}} öneri reddedildi',
  },
  rejection: {
    title_one: '{{count, number}} öneriyi reddet',
    title_other: '{{count, number}} öneriyi reddet',
    reason: 'Gerekçe',
    hint: 'Öneren okur bu gerekçeyi görür.',
    reasonLabels: {
      notFound: 'Bulunamadı',
      incomplete: 'Eksik bilgi',
      notABook: 'Kitap değil',
    },
    reasons: {
      notFound: 'Böyle bir baskının kaydını bulamadık.',
      incomplete: 'Bilgiler kitabı tanımamıza yetmedi.',
      notABook: 'Kütüphaneye yalnızca kitapları ekliyoruz.',
    },
  },
  corrections: {
    emptyTitle: 'Bekleyen düzeltme yok',
    emptyMessage:
      'Okurların kitap sayfalarından gönderdiği düzeltmeler buraya gelir.',
    markFixed: 'Düzeltildi',
    dismiss: 'Yok say',
    noValue: '(boş)',
    changeLabel:
      '{{field}}. Şimdiki: {{currentText}}. Önerilen: {{proposedText}}',
    applied: 'Düzeltme işlendi',
    dismissed: 'Düzeltme yok sayıldı',
  },
  correctionForm: {
    title: 'Düzeltme öner',
    introduction:
      'Yanlış ya da eksik bilgiyi değiştir. Bir moderatör onaylayınca kitaba işlenir.',
    note: 'Moderatöre not',
    noteHint: 'Bilgiyi nereden aldığını yazabilirsin.',
    sent: 'Teşekkürler! Düzeltmen moderatörlere ulaştı.',
  },
  editor: {
    createTitle: 'Yeni kitap',
    editTitle: 'Kitabı düzenle',
    addCover: 'Kapak ekle',
    changeCover: 'Kapağı değiştir',
    coverHint: 'Fotoğraf yoksa kapağı biz çizeriz.',
  },
  merge: {
    saveFirst: 'Önce değişikliklerini kaydet.',
    action: 'Asıl kayıtla birleştir',
    description: 'İki kez girilmiş baskılar için.',
    pickerTitle: 'Hangi kayıt kalsın?',
    removed: 'Kaldırılacak kayıt',
    kept: 'Kalacak kayıt',
    warning:
      'Raflar, puanlar, incelemeler ve etkinlikler kalan kayda taşınır. Bu işlem geri alınamaz.',
    confirm: 'Birleştir',
    pickAnother: 'Başka kayıt seç',
    done: 'Kayıtlar birleştirildi',
  },
  errors: {
    isbn_taken:
      'Bu ISBN başka bir kayıtta var. Aynı kitapsa iki kaydı birleştir.',
    suggestion_already_decided:
      'Bu öneri için başka bir moderatör karar vermiş.',
    correction_empty: 'Bir bilgiyi değiştir ya da not yaz.',
  },
} as const;

export default catalog;
