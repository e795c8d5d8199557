const clubs = {
  create: 'Kulüp kur',
  memberCount_one: '{{count, number}} üye',
  memberCount_other: '{{count, number}} üye',
  requestCount_one: '{{count, number}} katılma isteği',
  requestCount_other: '{{count, number}} katılma isteği',
  nextEvent: 'Buluşma: {{date}}',
  openChat: 'Sohbeti aç: {{name}}',
  visibility: {
    open: 'Herkese açık',
    approval: 'Onayla katılım',
  },
  format: {
    in_person: 'Yüz yüze',
    online: 'Çevrim içi',
    both: 'Yüz yüze ve çevrim içi',
  },
  roles: {
    owner: 'Kulüp sahibi',
    admin: 'Yönetici',
  },
  list: {
    mine: 'Kulüplerim',
    discover: 'Keşfet',
    search: 'Kulüp ara',
    closeSearch: 'Aramayı kapat',
    emptyTitle: 'Birlikte okumak daha güzel',
    emptyMessage: 'Şehrindeki bir kulübe katıl ya da kendi kulübünü kur.',
    findClub: 'Kulüp bul',
    noMatchTitle: 'Kulüp bulunamadı',
    noMatchMessage: 'Aradığın kulüp henüz yoksa onu sen kurabilirsin.',
    clearFilters: 'Filtreleri temizle',
  },
  membership: {
    join: 'Katıl',
    request: 'İstek gönder',
    requested: 'İstek gönderildi',
    joined: 'Kulübe hoş geldin',
    requestMessage:
      'İsteğini kulübün yöneticileri görecek. Yanıt geldiğinde sana haber vereceğiz.',
    note: 'Not',
    notePlaceholder: 'Kendinden ve okuduklarından kısaca söz et',
    sendRequest: 'İsteği gönder',
    withdrawTitle: 'İsteğin geri çekilsin mi?',
    withdrawMessage: 'Daha sonra yeniden istek gönderebilirsin.',
    withdraw: 'İsteği geri çek',
  },
  detail: {
    title: 'Kulüp',
    tabs: {
      chat: 'Sohbet',
      events: 'Etkinlikler',
      posts: 'Gönderiler',
      members: 'Üyeler',
    },
    about: 'Hakkında ve kurallar',
    rules: 'Kulüp kuralları',
    noRules:
      'Bu kulübün ayrı kuralları yok. Topluluk kuralları burada da geçerli.',
    founded: 'Kuruluş: {{date}}',
    review: 'İncele',
    openClub: 'Kulüp sayfasını aç',
    chatLockedTitle: 'Sohbet üyelere özel',
    chatLockedMessage:
      'Kulübe katıldığında konuşulanları okuyabilir, sen de yazabilirsin.',
    writePost: 'Gönderi yaz',
    noPostsTitle: 'Henüz gönderi yok',
    noPostsMessage: 'Üyelerin bu kulüpte paylaştıkları burada görünür.',
    noMembersTitle: 'Gösterilecek üye yok',
  },
  menu: {
    share: 'Kulübü paylaş',
    edit: 'Kulübü düzenle',
    leave: 'Kulüpten ayrıl',
    leaveTitle: 'Kulüpten ayrılıyor musun?',
    leaveMessage:
      'Sohbeti artık göremezsin, yaklaşan etkinliklerdeki yerin de boşalır.',
    left: 'Kulüpten ayrıldın',
    successorTitle: 'Önce kulübü devret',
    successorMessage:
      'Kulübün sahibi sensin. Ayrılmadan önce onu kime emanet edeceğini seç.',
    transferAndLeave: 'Devret ve ayrıl',
    noSuccessorTitle: 'Kulüpte başka üye yok',
    noSuccessorMessage:
      'Birini davet edip kulübü ona devredebilir ya da kulübü silebilirsin.',
    delete: 'Kulübü sil',
    deleteTitle: 'Kulüp silinsin mi?',
    deleteMessage:
      'Sohbet herkese kapanır, yaklaşan etkinlikler iptal edilir. Bunu geri alamazsın.',
    deleted: 'Kulüp silindi',
  },
  editor: {
    newTitle: 'Yeni kulüp',
    submit: 'Kulübü kur',
    addCover: 'Kapak fotoğrafı ekle',
    changeCover: 'Kapağı değiştir',
    name: 'Kulübün adı',
    description: 'Açıklama',
    descriptionPlaceholder: 'Neler okuyorsunuz, ne sıklıkla buluşuyorsunuz?',
    format: 'Nasıl buluşuyorsunuz?',
    bothFormats: 'İkisi de',
    visibility: 'Kimler katılabilir?',
    openHint: 'İsteyen hemen katılır. Gönderileri ve üyeleri herkes görür.',
    approvalHint:
      'İstekleri yöneticiler onaylar. Gönderileri ve üyeleri yalnızca üyeler görür.',
    pendingRequests_one:
      'Kaydettiğinde bekleyen {{count, number}} istek kabul edilecek.',
    pendingRequests_other:
      'Kaydettiğinde bekleyen {{count, number}} istek kabul edilecek.',
    rulesPlaceholder: 'Örneğin: Kitabı eleştir, okuru değil.',
  },
  manager: {
    title: 'Üyeleri yönet',
    tabs: {
      requested: 'İstekler',
      active: 'Üyeler',
      removed: 'Çıkarılanlar',
    },
    noRequestsTitle: 'Bekleyen istek yok',
    noRequestsMessage: 'Kulübe katılmak isteyenler burada görünür.',
    noRemovedTitle: 'Çıkarılan kimse yok',
    noRemovedMessage:
      'Kulüpten çıkardıkların, sen izin verene kadar burada kalır.',
    selectUser: 'Seç: {{name}}',
    manageUser: 'Yönet: {{name}}',
    promote: 'Yönetici yap',
    demote: 'Yöneticilikten al',
    transfer: 'Kulübü devret',
    transferTitle: 'Kulüp devredilsin mi?',
    transferMessage:
      'Kulübün yeni sahibi {{name}} olacak. Sen yönetici olarak kalacaksın.',
    remove: 'Kulüpten çıkar',
    removeTitle: 'Kulüpten çıkarılsın mı?',
    removeMessage:
      '{{name}}, bir yönetici izin verene kadar kulübe yeniden katılamayacak.',
    allow: 'İzin ver',
    allowHint: 'İzin verdiğin okur, isterse kulübe yeniden katılabilir.',
    adminsOnly: 'Bu sayfayı yalnızca kulübün yöneticileri görebilir.',
  },
  invitation: {
    invite: 'Davet et',
    title: 'Davet',
    sheetTitle: 'Kulübe davet et',
    explanation: 'Bağlantıyı ya da kodu alan herkes onay beklemeden katılır.',
    code: 'Davet kodu',
    copyCode: 'Kodu kopyala',
    shareLink: 'Bağlantıyı paylaş',
    shareMessage:
      '{{name}} seni birlikte okumaya çağırıyor. Davet kodu: {{code}}',
    noneTitle: 'Herkesi tek bağlantıyla çağır',
    create: 'Davet oluştur',
    revoke: 'Daveti iptal et',
    revokeTitle: 'Davet iptal edilsin mi?',
    revokeMessage:
      'Paylaştığın bağlantı ve kod artık çalışmaz. Katılmış olanlar kulüpte kalır.',
    haveCode: 'Davet kodum var',
    codeTitle: 'Bir kulüp seni bekliyor',
    codeMessage: 'Kulübün yöneticisinden aldığın sekiz karakterli kodu yaz.',
    invalidCode: 'Kod, sekiz harf ve rakamdan oluşur.',
    invited: 'Bu kulübe davetlisin',
    accept: 'Kulübe katıl',
    alreadyMember: 'Bu kulübün üyesisin',
    openClub: 'Kulübü aç',
    notFoundTitle: 'Bu davet geçerli değil',
    enterAnother: 'Kodu yeniden yaz',
  },
  errors: {
    members_only: 'Burası yalnızca kulübün üyelerine açık.',
    removed_from_club:
      'Bu kulüpten çıkarıldın. Bir yönetici izin verirse yeniden katılabilirsin.',
    owner_cannot_leave: 'Önce kulübü başka bir üyeye devretmelisin.',
    membership_changed:
      'Bu üyelik az önce değişti. Listeyi yenileyip yeniden dene.',
    invitation_not_found:
      'Kod yanlış yazılmış ya da iptal edilmiş olabilir. Yöneticiden yenisini isteyebilirsin.',
  },
} as const;

export default clubs;
