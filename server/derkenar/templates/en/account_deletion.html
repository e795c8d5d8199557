<p>Delete your Derkenar account below, or in the app under Profile › Settings › Account, where you can also export your data first. Deletion takes effect at once.</p>
<ul>
  <li>Your e-mail, name, handle, profile photo, bio and city are erased.</li>
  <li>Your shelf, ratings, likes, follows, memberships and event answers are deleted.</li>
  <li>A club that you own passes to its longest-serving organiser, or else member. A club with no one left is deleted.</li>
  <li>Your posts, comments, margin notes, messages and their photos stay under “Deleted reader”, unless you choose to erase them.</li>
  <li>Reports, with their copies of the reported content, and moderation decisions are kept.</li>
</ul>
