const imports = {
  title: 'İçe ve dışa aktar',
  recent: 'Son aktarımların',
  restart: 'Yeni aktarım başlat',
  noRows: 'Bu grupta kitap yok',
  bookCount_one: '{{count, number}} kitap',
  bookCount_other: '{{count, number}} kitap',
  file: {
    title: 'Kitaplarını da getir',
    description:
      'Goodreads ya da StoryGraph dosyanı seç; rafların, puanların ve tarihlerin seninle gelsin.',
    pick: 'Dosya seç',
    uploading: 'Dosya yükleniyor',
  },
  isbns: {
    title: 'ISBN listesi yapıştır',
    description: 'Dosyan yoksa numaralar da yeter.',
    label: 'ISBN listesi',
    hint: 'Her satıra bir ISBN yaz ya da virgülle ayır.',
    required: 'En az bir ISBN yaz.',
    shelf: 'Hangi rafa?',
    submit: 'Kitapları bul',
  },
  export: {
    title: 'Rafımı dışa aktar',
    description: 'Puanların ve notlarınla birlikte bir CSV dosyası.',
  },
  help: {
    title: 'Dosyanı nereden alırsın?',
    goodreads: 'Web sitesinde My Books › Import and export › Export Library',
    storyGraph: 'Manage Account › Export StoryGraph Library',
    limits: 'CSV ya da XLSX; en fazla 10 MB ve 20.000 satır.',
  },
  states: {
    matching: 'Eşleştiriliyor',
    awaiting_confirmation: 'Onayını bekliyor',
    applying: 'Rafına ekleniyor',
    completed: 'Tamamlandı',
    failed: 'Yarıda kaldı',
  },
  progress: {
    matching: 'Kitaplarını arıyoruz',
    applying: 'Kitaplarını rafına diziyoruz',
    count: '{{processedCount, number}} / {{rowCount, number}}',
    message: 'Beklemene gerek yok. Sonucu son aktarımlarında bulursun.',
  },
  failure: {
    title: 'Aktarım yarıda kaldı',
    message:
      'Eklenen kitaplar rafında duruyor. Aynı dosyayı yeniden aktarabilirsin; hiçbiri iki kez eklenmez.',
  },
  preview: {
    title: 'Önizleme',
    notice: 'Sen onaylayana kadar rafın değişmez.',
    confirm_one: '{{count, number}} kitabı aktar',
    confirm_other: '{{count, number}} kitabı aktar',
  },
  discard: {
    label: 'Aktarımı sil',
    title: 'Aktarım silinsin mi?',
    message: 'Buradaki seçimlerin silinir. Rafın olduğu gibi kalır.',
  },
  customShelves: {
    title: 'Bunlar hangi rafa gitsin?',
    unnamed: 'Rafı belirsiz',
  },
  statuses: {
    matched: 'Eşleşti',
    uncertain: 'Belirsiz',
    new: 'Yeni',
    unreadable: 'Hatalı',
  },
  statusHints: {
    matched: 'Bu kitapları kütüphanede bulduk.',
    uncertain: 'En olası seçeneği işaretledik. İstersen değiştirebilirsin.',
    new: 'Bunlar kütüphanede henüz yok. Rafına hemen eklenir, sonra moderatörler inceler.',
    unreadable: 'Bu satırlar aktarılmayacak. Düzeltip yeniden aktarabilirsin.',
  },
  outcomes: {
    added: 'Eklendi',
    updated: 'Değişti',
    unchanged: 'Aynı kaldı',
    skipped: 'Atlandı',
  },
  result: {
    title: 'Aktarım tamamlandı',
    added_one: 'Rafına {{count, number}} kitap eklendi',
    added_other: 'Rafına {{count, number}} kitap eklendi',
    nothingAdded: 'Eklenecek yeni kitap çıkmadı',
    message:
      'Akışta hiçbir şey paylaşılmadı. İncelemelerin varsa özel not olarak saklandı.',
    openShelf: 'Rafıma git',
  },
  row: {
    line: 'Satır {{lineNumber}}',
    inFile: 'Dosyandaki kitap',
    addAsNew: 'Hiçbiri, dosyadakini ekle',
    skip: 'Hiçbiri, bu satırı atla',
    note: 'Özel not',
    suggest: 'Bu kitabı öner',
  },
  rowErrors: {
    malformed_row:
      'Sütunlar kaymış. Fazladan bir virgül ya da kapanmamış bir tırnak olabilir.',
    missing_title: 'Bu satırda kitap adı da ISBN de yok.',
    missing_author: 'Yeni bir kitap için yazar adı gerekiyor.',
    text_too_long: 'İnceleme ya da not çok uzun. Kısaltıp yeniden dene.',
    invalid_isbn: 'Bu satırdaki numara geçerli bir ISBN değil.',
    rounded_isbn:
      'Tablo programı ISBN numarasını yuvarladığı için kullanamadık.',
    unknown_isbn:
      'Bu ISBN kütüphanede yok. Adını ve yazarını yazarak ekleyebilirsin.',
    duplicate_row: 'Bu kitap listede daha önce de geçiyor.',
    invalid_number: 'Sayfa numarası okunamadı.',
    invalid_rating: 'Puan 0 ile 5 arasında bir sayı olmalı.',
    invalid_date:
      'Bitirme tarihi okunamıyor ya da bugünden sonra. 25.03.2024 gibi yaz.',
    ambiguous_date: 'Tarihte gün ile ay ayırt edilemiyor. 25.03.2024 gibi yaz.',
    partial_date: 'Tarihte gün yazmadığı için bitirme tarihi boş kalıyor.',
    rejected_book: 'Bu kitap kütüphaneye alınmamış.',
    note_kept: 'Burada yazdığın not korundu; dosyadaki inceleme eklenmedi.',
    unmapped_shelf: 'Bu kitap için bir raf seçilmedi.',
  },
  errors: {
    import_file_too_large:
      'Dosya çok büyük. En fazla 10 MB olabilir; bölüp yeniden dene.',
    import_too_many_rows:
      'Bir seferde en fazla 20.000 satır aktarılabilir. Dosyayı bölüp yeniden dene.',
    import_file_unreadable:
      'Bu dosyayı okuyamadık. CSV ya da XLSX olarak kaydedip yeniden dene.',
    import_column_missing:
      'Dosyada “Kitap Adı”, “Title” ya da “ISBN” başlıklı bir sütun bulamadık.',
    import_table_ambiguous:
      'Dosyada aynı bilgi için iki sütun ya da birden çok tablo var. Birini silip yeniden dene.',
    import_empty: 'Aktarılacak bir satır bulamadık.',
    import_state_conflict: 'Bu aktarım şu an değiştirilemez.',
  },
} as const;

export default imports;
