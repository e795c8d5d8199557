<p>Derkenar’ı {{ operator_name }} işletir; veri sorumlusu da odur. Verilerini, üye olduğun hizmeti sunmak ve topluluğu güvende tutmak için kullanırız. Derkenar reklam göstermez, verilerini satmaz.</p>

<h2>Neleri saklıyoruz?</h2>
<ul>
  <li><strong>Hesap:</strong> e-postan, şifrenin kriptografik özeti, dilin, bildirim ayarların, katıldığın ve kuralları kabul ettiğin zaman.</li>
  <li><strong>Profil:</strong> adın ve kullanıcı adın; eklersen fotoğrafın, “Hakkında” yazın ve şehrin.</li>
  <li><strong>Okuma:</strong> puanları, tarihleri, sayfaları ve notlarıyla rafın; kitap önerilerin ve düzeltmelerin; içe aktardığın raf dosyasının satırları.</li>
  <li><strong>Topluluk:</strong> gönderiler, fotoğraflar, yorumlar, beğeniler, takipler, engellemeler, üyelikler, etkinlik yanıtları, oylar, kenar notları ve bildirimler.</li>
  <li><strong>Sohbetler ve görüşmeler:</strong> mesajlar, tepkiler, nereye kadar okuduğun ve bir görüşmeye ne zaman katıldığın. Mesajlar uçtan uca şifreli değildir. Ses ve görüntü sunucumuzdan geçer, kaydedilmez.</li>
  <li><strong>Güvenlik:</strong> şikâyetler ve şikâyet edilen içeriğin kopyası, moderasyon kararları ve itirazlar.</li>
  <li><strong>Cihazlar:</strong> her oturumun açıldığı ve son kullanıldığı zaman, platform ve bildirimler için rastgele bir kimlik. IP adresin kötüye kullanımı sınırlamak için kullanılır ve sunucu kayıtlarında yer alabilir.</li>
</ul>
<p>Konumuna ve rehberine erişmeyiz. Her fotoğraftan konum bilgisini ve diğer üst verileri sileriz.</p>

<h2>Kimler görür?</h2>
<ul>
  <li>Giriş yapmış okurlar profilini, takiplerini, rafını, puanlarını, bitirme tarihlerini, gönderilerini ve yorumlarını görür. Kulüpleri, etkinlikleri ve açık kulüplerin üyelerini de görebilirler.</li>
  <li>Bir kulübün sohbeti ve kenar notları ile katılımı onaylı kulüplerin gönderileri üyelere özeldir. Özel mesajı alıcısı görür.</li>
  <li>E-postanı, raf notlarını ve kaldığın sayfayı başka hiçbir okur görmez.</li>
  <li>Moderatörler şikâyet edilen içeriği, şikâyetle ilgili son mesajları ve dil uyarısına rağmen yayımladığın metinleri görür.</li>
  <li>Barındırma, depolama ve e-posta sağlayıcılarımız verileri bizim adımıza işler.</li>
</ul>

<h2>Telefonunda</h2>
<p>Uygulama; oturumunu, tercihlerini, taslaklarını ve gönderilmemiş değişikliklerini saklar, çevrim dışı kullanım için de bir önbellek tutar. Kamerayı ve mikrofonu yalnızca fotoğraf, barkod ve görüşmeler için kullanır. Android’de Google ML Kit, barkodları senin cihazında okur; kamera görüntüsü cihazından çıkmaz. ML Kit, tanılama ve kullanım analizi için Google’a cihaz ve uygulama bilgilerini, kuruluma özgü bir tanımlayıcıyı, performans ve kullanım ölçümlerini gönderir. Harita ve web bağlantıları başka bir uygulamada, o uygulamanın koşullarıyla açılır.</p>

<h2>Ne kadar süreyle?</h2>
<p>Verilerin, sen onları ya da hesabını silene kadar durur. Hiçbir yere eklenmemiş fotoğraf bir gün, içe aktarma satırları 30 gün, kullanılmayan oturum 90 gün sonra silinir. Şikâyetler ve moderasyon kararları hesap silindikten sonra da saklanır.</p>

<h2>Hakların</h2>
<p>Profilini uygulamadan düzenleyebilir, Ayarlar › Hesap bölümünden verilerini dışa aktarabilir ya da <a href="/account-deletion?locale=tr">hesabını silebilirsin</a>. 6698 sayılı Kanun’un (KVKK) 11. maddesindeki hakların dâhil her türlü talebin için bize yaz: <a href="mailto:{{ operator_email }}">{{ operator_email }}</a></p>
