<p>Derkenar hesabını aşağıdan ya da uygulamada Profil › Ayarlar › Hesap adımlarıyla silebilirsin. İstersen önce aynı yerden verilerini dışa aktar. Silme hemen gerçekleşir.</p>
<ul>
  <li>E-postan, adın, kullanıcı adın, profil fotoğrafın, “Hakkında” yazın ve şehrin silinir.</li>
  <li>Rafın, puanların, beğenilerin, takiplerin, üyeliklerin ve etkinlik yanıtların silinir.</li>
  <li>Sahibi olduğun kulüp en kıdemli yöneticiye, yoksa en kıdemli üyeye geçer. Kimsesi kalmayan kulüp silinir.</li>
  <li>Gönderilerin, yorumların, kenar notların, mesajların ve bunlardaki fotoğraflar, silmeyi seçmezsen “Silinmiş okur” adıyla kalır.</li>
  <li>Şikâyetler, şikâyet edilen içeriğin kopyaları ve moderasyon kararları saklanır.</li>
</ul>
