const safety = {
  reasons: {
    harassment: 'Taciz',
    bullying: 'Zorbalık',
    racism: 'Irkçılık',
    homophobia: 'Homofobi',
    misogyny: 'Kadın düşmanlığı',
    spam: 'Spam',
    other: 'Başka bir şey',
    flagged_term: 'Sakıncalı söz',
  },
  targetTypes: {
    post: 'Gönderi',
    comment: 'Yorum',
    user: 'Profil',
    message: 'Mesaj',
    club: 'Kulüp',
    note: 'Kenar notu',
    note_reply: 'Not yanıtı',
    event: 'Etkinlik',
    join_note: 'Katılma notu',
  },
  report: {
    title: 'Şikâyet',
    reason: 'Sorun ne?',
    reasonRequired: 'Bir neden seç.',
    note: 'Not',
    notePlaceholder: 'Moderatörlerin bilmesi gereken bir şey var mı?',
    evidence: {
      content:
        'Kimin şikâyet ettiğini söylemeyiz. İçerik silinse bile bir kopyası moderatörlerde kalır.',
      message:
        'Kimin şikâyet ettiğini söylemeyiz. Bu mesaj, öncesindeki birkaç mesajla birlikte moderatörlere iletilir.',
      user: 'Kimin şikâyet ettiğini söylemeyiz. Profili, sana yazdığı son mesaj ve yorumlarla birlikte moderatörlere iletilir.',
    },
    submit: 'Şikâyeti gönder',
    sent: {
      title: 'Haber verdiğin için sağ ol',
      message: 'Bir moderatör inceleyecek, sonucu sana bildireceğiz.',
    },
    repeated: {
      title: 'Bunu zaten şikâyet etmiştin',
      message: 'İlk şikâyetin bize ulaştı, yeniden göndermene gerek yok.',
    },
  },
  block: {
    action: 'Engelle',
    hint: '@{{handle}} ile birbirinizi görmezsiniz',
    offer:
      'Engellersen @{{handle}} ile birbirinizi görmez, birbirinize yazamazsınız. Ona bildirim gitmez.',
    done: '@{{handle}} engellendi',
  },
  blockedUsers: {
    title: 'Engellenen okurlar',
    explanation:
      'Engellediğin okurlarla birbirinizin profilini, gönderilerini ve mesajlarını görmezsiniz. Birini şikâyet etmek için adına dokun.',
    emptyTitle: 'Kimseyi engellemedin',
    emptyMessage:
      'Seni rahatsız eden birini gönderisinin, mesajının ya da profilinin menüsünden engelleyebilirsin.',
    unblock: 'Engeli kaldır',
    unblocked: 'Engel kaldırıldı: @{{handle}}',
  },
  handleReport: {
    title: 'Kullanıcı adıyla şikâyet et',
    description: 'Seni engelleyen birini de şikâyet edebilirsin.',
    handle: 'Kullanıcı adı',
    notFound: 'Bu kullanıcı adıyla bir okur yok.',
  },
  termPrompt: {
    title: 'Bir daha bakmak ister misin?',
    message:
      'Yazdıkların birini incitebilir: {{terms}}. Böyle gönderirsen bir moderatör de okuyacak.',
    confirm: 'Yine de gönder',
  },
  snapshot: {noText: 'Metin yok'},
  sanctions: {
    title: 'Hesap durumu',
    emptyTitle: 'Her şey yolunda',
    emptyMessage:
      'Hesabınla ilgili bir moderasyon kararı yok. Olursa burada görür, itiraz edebilirsin.',
    removal: 'İçerik kaldırıldı',
    temporarySuspension: 'Hesap 7 gün askıya alındı',
    permanentSuspension: 'Hesap süresiz askıya alındı',
    endDate: 'Bitiş: {{date}}',
    reversed: 'Karar geri alındı',
  },
  appeal: {
    action: 'İtiraz et',
    title: 'İtiraz',
    text: 'Karar sence neden yanlış?',
    hint: 'Her karara bir kez itiraz edebilirsin.',
    submit: 'İtirazı gönder',
    sent: 'İtirazın moderatörlere iletildi',
    states: {
      open: 'İtiraz inceleniyor',
      accepted: 'İtiraz kabul edildi',
      rejected: 'İtiraz reddedildi',
    },
  },
  errors: {
    report_limit_reached:
      '24 saatte en fazla 20 şikâyet gönderebilirsin. Bu arada seni rahatsız edeni engelleyebilirsin.',
    appeal_unavailable:
      'Bu karara zaten itiraz edilmiş ya da karar geri alınmış.',
  },
} as const;

export default safety;
