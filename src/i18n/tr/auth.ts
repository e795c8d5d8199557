const auth = {
  createAccount: 'Hesap oluştur',
  signIn: 'Giriş yap',
  sessionExpired: 'Oturumun sona erdi. Devam etmek için yeniden giriş yap.',
  welcome: {
    tagline: 'Kitap, birlikte okununca çoğalır.',
    description:
      'Şehrindeki kulüplere katıl, okuduklarını paylaş, okurlarla tanış.',
  },
  fields: {
    displayName: 'Görünen ad',
    handle: 'Kullanıcı adı',
    email: 'E-posta',
    password: 'Şifre',
  },
  signUpForm: {
    heading: 'Aramıza katıl',
    description: 'Rafın, kulüplerin ve okur dostların tek yerde.',
    handleRules: '3–20 harf, rakam ya da alt çizgi; Türkçe karakter olmadan.',
    handleAvailable: '@{{handle}} senin olabilir.',
    cityHint: 'Yakınındaki kulüpleri ve okurları önce gösteririz.',
  },
  signInForm: {
    heading: 'Yeniden hoş geldin',
    description: 'Kaldığın sayfadan devam et.',
    forgotPassword: 'Şifreni mi unuttun?',
  },
  rules: {
    title: 'Topluluk kuralları',
    description:
      'Burada herkes rahatça okuyup konuşabilsin diye birkaç kuralımız var.',
    respect: {
      title: 'Kitabı tartış, okuru değil',
      text: 'Tacize, zorbalığa ve tehdide yer yok.',
    },
    inclusion: {
      title: 'Burada herkese yer var',
      text: 'Irkçılık, homofobi ve kadın düşmanlığı yasak.',
    },
    content: {
      title: 'Okuma keyfini koru',
      text: 'Spoiler’ı işaretle; reklam ve spam paylaşma.',
    },
    reporting: {
      title: 'Rahatsız olursan bize söyle',
      text: 'Şikâyet edebilir, engelleyebilirsin. Kimin şikâyet ettiği gizli kalır.',
    },
    enforcement:
      'Kuralları çiğneyen içerik kaldırılır, hesap askıya alınabilir.',
    accept: 'Kuralları kabul ediyorum',
  },
  signOut: {
    action: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    message_one:
      'Şimdi çıkarsan bekleyen {{count, number}} değişiklik silinir.',
    message_other:
      'Şimdi çıkarsan bekleyen {{count, number}} değişiklik silinir.',
    drafts_one: 'Bu telefondaki {{count, number}} taslağın silinir.',
    drafts_other: 'Bu telefondaki {{count, number}} taslağın silinir.',
    confirm: 'Sil ve çık',
  },
  suspension: {
    until: 'Hesabın askıya alındı. Bitiş: {{date}}',
    permanent: 'Hesabın süresiz askıya alındı.',
    details: 'Ayrıntılar',
  },
  errors: {
    email_taken: 'Bu e-postayla açılmış bir hesap zaten var.',
    forbidden: 'Bunu yapmaya yetkin yok.',
    handle_taken: 'Bu kullanıcı adı alınmış.',
    internal_error: 'Bizim tarafta bir sorun çıktı. Birazdan yeniden dene.',
    invalid_credentials: 'E-posta ya da şifre yanlış.',
    invalid_input: 'Bazı bilgiler geçersiz. Kontrol edip yeniden dene.',
    not_found: 'Aradığın şey silinmiş ya da artık sana açık değil.',
    payload_too_large: 'Gönderdiğin içerik çok büyük.',
    rate_limited: 'Çok sık denedin. Biraz bekleyip yeniden dene.',
    rules_not_accepted: 'Önce topluluk kurallarını kabul etmelisin.',
    service_unavailable:
      'Derkenar şu an yanıt veremiyor. Birazdan yeniden dene.',
    unauthorized: 'Yeniden giriş yapman gerekiyor.',
  },
} as const;

export default auth;
