<p>{{ operator_name }} operates Derkenar and is the controller of your data. We use it to run the service that you signed up for and to keep the community safe. Derkenar shows no ads and does not sell your data.</p>

<h2>What we store</h2>
<ul>
  <li><strong>Account:</strong> your e-mail, a hash of your password, your language, your notification settings, and when you joined and accepted the rules.</li>
  <li><strong>Profile:</strong> your name and handle, and a photo, bio and city if you add them.</li>
  <li><strong>Reading:</strong> your shelf with its ratings, dates, pages and notes; book suggestions and corrections; the rows of a shelf file that you import.</li>
  <li><strong>Community:</strong> posts, photos, comments, likes, follows, blocks, memberships, event answers, votes, margin notes and notifications.</li>
  <li><strong>Chats and calls:</strong> messages, reactions, how far you have read, and when you joined a call. Messages are not end-to-end encrypted. Sound and video pass through our server and are not recorded.</li>
  <li><strong>Safety:</strong> reports with a copy of the reported content, moderation decisions and appeals.</li>
  <li><strong>Devices:</strong> when each session began and was last used, the platform, and a random id for notifications. Your IP address is used to limit abuse and can appear in server logs.</li>
</ul>
<p>We do not read your location or contacts. Location and other metadata are removed from each photo.</p>

<h2>Who sees it</h2>
<ul>
  <li>Signed-in readers see your profile, follows, shelf, ratings, finish dates, posts and comments. They also see clubs and their events, and the members of open clubs.</li>
  <li>A club’s chat and margin notes, and the posts of a club that requires approval, are for its members. A direct message is for its recipient.</li>
  <li>No other reader sees your e-mail, your shelf notes or your current page.</li>
  <li>Moderators see reported content, including recent messages around a report, and text that you publish despite a wording warning.</li>
  <li>Our hosting, storage and e-mail providers process data on our behalf.</li>
</ul>

<h2>On your phone</h2>
<p>The app keeps your session, preferences, drafts, unsent changes and a cache for offline use. It uses the camera and microphone only for photos, barcodes and calls. On Android, Google’s ML Kit reads barcodes on the device, and the camera image stays there. For diagnostics and usage analytics, ML Kit sends Google details of the device and the app, an installation identifier, and performance and usage metrics. A map or web link opens in another app, under that app’s terms.</p>

<h2>How long</h2>
<p>Your data stays until you delete it or your account. A photo that is attached to nothing is deleted after a day, an import’s rows after 30 days, and an unused session after 90 days. Reports and moderation decisions are kept after an account is deleted.</p>

<h2>Your choices</h2>
<p>You can edit your profile in the app, and export your data or <a href="/account-deletion?locale=en">delete your account</a> under Settings › Account. For any other request, including your rights under Article 11 of Turkey’s Law No. 6698 (KVKK), write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
