<p>Burada herkes rahatça okuyup konuşabilsin diye birkaç kuralımız var. Bunlar profillerde, gönderilerde, yorumlarda, kenar notlarında, kulüplerde, sohbetlerde ve görüşmelerde geçerli.</p>

<h2>Kitabı tartış, okuru değil</h2>
<p>Bir kitabı dilediğin kadar sert eleştirebilirsin. Tacize, zorbalığa ve tehdide yer yok.</p>

<h2>Burada herkese yer var</h2>
<p>Irkçılık, homofobi ve kadın düşmanlığı, şaka yollu da olsa yasak.</p>

<h2>Okuma keyfini koru</h2>
<p>Spoiler’ı işaretle; reklam ve spam paylaşma.</p>

<h2>Rahatsız olursan bize söyle</h2>
<p>Bir içeriği, okuru ya da kulübü menüsünden şikâyet edebilirsin. Kimin şikâyet ettiğini karşı tarafa söylemeyiz. Birini engellediğinde birbirinizin içeriklerini görmez, birbirinize mesaj gönderemezsiniz.</p>

<h2>Bir kural çiğnenirse</h2>
<p>Her şikâyeti bir moderatör inceler. Kuralları çiğneyen içerik kaldırılır; hesap yedi günlüğüne ya da süresiz askıya alınabilir. Her karara Ayarlar’dan bir kez itiraz edebilirsin.</p>
