<p>A few promises, so that everyone here can read and talk at ease. They apply to profiles, posts, comments, margin notes, clubs, chats and calls.</p>

<h2>Debate the book, not the reader</h2>
<p>Criticise any book as sharply as you like. There is no room for harassment, bullying or threats.</p>

<h2>Everyone belongs here</h2>
<p>Racism, homophobia and misogyny are not allowed, as a joke or otherwise.</p>

<h2>Protect the joy of reading</h2>
<p>Mark your spoilers, and post no ads or spam.</p>

<h2>Tell us when something is wrong</h2>
<p>You can report content, a reader or a club from its menu. No one learns from us who reported them. When you block someone, you no longer see each other’s content and cannot message each other.</p>

<h2>When a rule is broken</h2>
<p>A moderator reviews each report. Content that breaks the rules is removed, and the account may be suspended for seven days or permanently. You can appeal each decision once, in Settings.</p>
