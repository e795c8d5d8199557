const account = {
  title: 'Hesap',
  signInSection: 'Giriş ve güvenlik',
  dataSection: 'Verilerin',
  currentPassword: 'Şu anki şifren',
  newPassword: 'Yeni şifre',
  code: {
    heading: 'Gelen kutuna bak',
    description: '{{email}} adresine 10 dakika geçerli bir kod gönderdik.',
    label: 'Kod',
    format: 'E-postadaki {{length}} haneli kodu yaz.',
    send: 'Kod gönder',
    resend: 'Yeni kod gönder',
    resendIn: 'Yeni kod gönder ({{seconds}} sn)',
    changeEmail: 'Başka bir adres yaz',
    resent: 'Yeni kod yolda.',
  },
  passwordReset: {
    title: 'Şifreyi yenile',
    heading: 'Herkesin başına gelir',
    description:
      'E-posta adresini yaz, yeni bir şifre seçmen için kod gönderelim.',
    codeDescription:
      '{{email}} adresiyle açılmış bir hesap varsa kodun yolda. Kod 10 dakika geçerli.',
    submit: 'Kaydet ve giriş yap',
  },
  passwordChange: {
    title: 'Şifreyi değiştir',
    heading: 'Yeni bir şifre seç',
    description: 'Kaydedince diğer cihazlardaki oturumların kapanır.',
    forgottenHint:
      'Şifreni hatırlamıyorsan çıkış yapıp giriş ekranından yenileyebilirsin.',
    success: 'Şifren değişti.',
  },
  emailChange: {
    title: 'E-postayı değiştir',
    heading: 'Yeni adresin ne?',
    description:
      'Yeni adresine bir kod göndereceğiz. Sen onaylayana kadar {{email}} geçerli kalır.',
    newEmail: 'Yeni e-posta',
    unchanged: 'Zaten bu adresi kullanıyorsun.',
    success: 'E-posta adresin değişti.',
  },
  emailVerification: {
    title: 'E-postayı doğrula',
    heading: 'Kulübünden haberin olsun',
    description:
      'Bildirim e-postaları yalnızca doğrulanmış adreslere gider. {{email}} adresine bir kod gönderelim.',
    banner: 'O zamana kadar sana bildirim e-postası gönderemeyiz.',
    action: 'E-postanı doğrula',
    verified: 'E-posta doğrulandı',
    success: 'Adresin doğrulandı.',
  },
  otherSessions: {
    title: 'Diğer cihazlardan çıkış yap',
    confirmTitle: 'Diğer oturumlar kapansın mı?',
    confirmMessage: 'Yalnızca bu cihazdaki oturumun açık kalır.',
    confirm: 'Oturumları kapat',
    success: 'Diğer cihazlardaki oturumların kapandı.',
  },
  export: {
    title: 'Verilerimi dışa aktar',
    description: 'Hepsi tek bir JSON dosyasında',
  },
  deletion: {
    title: 'Hesabı sil',
    warning: 'Bunu geri alamazsın. İstersen önce verilerini dışa aktar.',
    profile: {
      title: 'Profilin ve rafın silinir',
      description:
        'E-postan, adın, fotoğrafın, puanların, takiplerin ve üyeliklerin de gider.',
    },
    clubs: {
      title: 'Kulüplerin el değiştirir',
      description:
        'En kıdemli yöneticiye, yoksa üyeye geçer. Kimsesi kalmayan kulüp silinir.',
    },
    content: {
      title: 'Yazdıkların adsız kalır',
      description: 'Silmeyi seçmezsen “Silinmiş okur” adıyla görünür.',
    },
    footnote: 'Şikâyet kayıtları ve moderasyon kararları saklanır.',
    eraseContent: 'Paylaştıklarımı da sil',
    eraseContentDescription:
      'Gönderiler, yorumlar, kenar notları, mesajlar ve fotoğraflar',
    submit: 'Hesabımı sil',
    confirmTitle: 'Hesabın silinsin mi?',
    confirmKeeping:
      'Hesabın kalıcı olarak silinir. Paylaştıkların “Silinmiş okur” adıyla kalır.',
    confirmErasing: 'Hesabın ve paylaştıkların kalıcı olarak silinir.',
    confirm: 'Kalıcı olarak sil',
    success: 'Hesabın silindi. Bizimle okuduğun için teşekkürler.',
  },
  errors: {
    incorrect_password: 'Bu şifre doğru değil.',
    invalid_code:
      'Kod yanlış ya da artık geçerli değil. Kontrol et ya da yeni kod iste.',
  },
} as const;

export default account;
