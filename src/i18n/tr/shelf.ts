const shelf = {
  title: 'Rafım',
  otherTitle: 'Raf',
  names: {read: 'Okudum', reading: 'Okuyorum', want: 'Okuyacağım'},
  otherNames: {read: 'Okudu', reading: 'Okuyor', want: 'Okuyacak'},
  add: 'Rafa ekle',
  finishDate: 'Bitirdiğin gün',
  remove: 'Raftan çıkar',
  removeTitle: 'Kitap rafından çıkarılsın mı?',
  removeMessage:
    'Puanın, bitirme tarihin ve notun silinir. İncelemelerin yerinde kalır.',
  searchPlaceholder: 'Rafta ara',
  closeSearch: 'Aramayı kapat',
  layouts: {grid: 'Kapak görünümü', list: 'Liste görünümü'},
  sorts: {
    recent: 'Son değişenler',
    finished: 'Son bitirilenler',
    rating: 'Puana göre',
    title: 'Kitap adına göre',
    author: 'Yazara göre',
  },
  page: 's. {{page, number}}',
  empty: {
    read: 'Okuduklarını buraya diz',
    reading: 'Şu an ne okuyorsun?',
    want: 'Sırada ne var?',
    message: 'Kütüphanede bir kitap bul, rafına ekle.',
    openLibrary: 'Kütüphaneye git',
    otherTitle: 'Bu raf boş',
    otherMessage: 'Diğer raflarına göz atabilirsin.',
    searchTitle: 'Bu rafta yok',
    searchMessage: 'Diğer raflara bak ya da başka bir sözcük dene.',
  },
  importBooks: 'Kitaplarını içe aktar',
  note: {
    title: 'Notun',
    add: 'Kendine bir not yaz',
    private: 'Yalnızca sen görürsün.',
    placeholder: 'Aklında kalanlar, altını çizdiklerin…',
    publish: 'İnceleme olarak paylaş',
  },
  errors: {
    not_on_shelf: 'Bu kitap artık rafında değil.',
    edition_already_shelved: 'Bu baskı zaten rafında.',
    different_work: 'Bu, aynı eserin bir baskısı değil.',
  },
} as const;

export default shelf;
