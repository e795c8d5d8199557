const photos = {
  pickFromGallery: 'Galeriden seç',
  takePhoto: 'Fotoğraf çek',
  remove: 'Fotoğrafı kaldır',
  removeAt: '{{position}}. fotoğrafı kaldır',
  position: 'Fotoğraf {{position}} / {{total}}',
  viewer: 'Fotoğraf görüntüleyici',
  uploading: 'Fotoğraf yükleniyor',
  permissionReason: {
    camera:
      'Fotoğraf çekebilmen için kameraya erişmemiz gerekiyor. İzni Ayarlar’dan verebilirsin.',
    photos:
      'Fotoğraf ekleyebilmen için galerine erişmemiz gerekiyor. İzni Ayarlar’dan verebilirsin.',
  },
  pickFailed: {
    camera: 'Fotoğraf çekilemedi. Galeriden seçmeyi dene.',
    photos: 'Bu fotoğraf açılamadı. Başka bir fotoğraf dene.',
  },
  errors: {
    media_not_found: 'Fotoğraf sunucuda bulunamadı. Yeniden ekler misin?',
    media_storage_full:
      'Sunucuda fotoğraflar için yer kalmadı. Birazdan yeniden dene.',
    photo_corrupt: 'Fotoğraf dosyası bozuk ya da eksik.',
    photo_format_unsupported: 'Yalnızca JPEG ve PNG fotoğraflar eklenebilir.',
    photo_resolution_too_high: 'Fotoğraf en fazla 50 megapiksel olabilir.',
    photo_too_large: 'Fotoğraf en fazla 10 MB olabilir.',
  },
} as const;

export default photos;
