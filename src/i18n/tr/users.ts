const users = {
  follow: 'Takip et',
  following: 'Takiptesin',
  unfollow: 'Takibi bırak',
  followUser: 'Takip et: {{name}}',
  unfollowUser: 'Takibi bırak: {{name}}',
  profile: {
    share: 'Profili paylaş',
    options: 'Profil seçenekleri',
    message: 'Mesaj',
    followsYou: 'Seni takip ediyor',
    notFoundTitle: 'Bu profil görünmüyor',
    notFoundMessage: 'Hesap silinmiş ya da artık sana açık değil.',
    posts: {
      title: 'Gönderiler',
      emptyTitle: 'Henüz gönderi yok',
      emptyMessage: 'Bu okurun paylaştıkları burada görünür.',
      ownEmptyMessage: 'Elindeki kitaptan bir cümleyle başlayabilirsin.',
      compose: 'Gönderi yaz',
    },
    reviews: {
      title: 'İncelemeler',
      emptyTitle: 'Henüz inceleme yok',
      emptyMessage: 'Bu okurun incelemeleri burada görünür.',
      ownEmptyMessage: 'Son bitirdiğin kitap sende ne bıraktı?',
      compose: 'İnceleme yaz',
    },
  },
  lists: {
    followers: {
      title: 'Takipçi',
      countLabel_one: 'takipçi',
      countLabel_other: 'takipçi',
      emptyTitle: 'Henüz takipçi yok',
      emptyMessage: 'Takip eden okurlar burada görünür.',
    },
    following: {
      title: 'Takip',
      countLabel_one: 'takip',
      countLabel_other: 'takip',
      emptyTitle: 'Henüz takip edilen yok',
      emptyMessage: 'Takip edilen okurlar burada görünür.',
    },
  },
  search: {
    title: 'Okur bul',
    placeholder: 'Ad ya da kullanıcı adı',
    suggestions: 'Tanışabileceğin okurlar',
    emptyTitle: 'Böyle bir okur bulamadık',
    emptyMessage: 'Yazımı kontrol et ya da kullanıcı adıyla ara.',
    noSuggestionsTitle: 'Şimdilik önerimiz yok',
    noSuggestionsMessage: 'Profilini paylaş, okuyan arkadaşlarını da çağır.',
  },
  editor: {
    title: 'Profili düzenle',
    addPhoto: 'Fotoğraf ekle',
    changePhoto: 'Fotoğrafı değiştir',
    bio: 'Hakkında',
    bioPlaceholder: 'Neler okursun, nerede okursun?',
  },
  errors: {self_follow: 'Kendini takip edemezsin.'},
} as const;

export default users;
