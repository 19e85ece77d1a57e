/** Each statement describes what the app and the server do, and must change with them. */
export const PRIVACY_SECTIONS = [
  {
    title: 'Your account',
    text: 'Quayside stores your name, your email address and your theme. If you sign in with Apple or Google, it also stores the identifier they give it. Other chefs never see your email address.',
  },
  {
    title: 'What your fleet sees',
    text: 'Your name, your finds with their places, notes, photos and videos, and your visits with their notes. Chefs in other fleets see none of it. The finds you have explored and your substitutes are shown only to you.',
  },
  {
    title: 'Your position',
    text: 'It is read only while you use the app, and only if you allow it. It is sent to the Quayside server to name the nearest town and rank place searches, and is stored there only as the location of a find you log. The server strips location tags from photos and videos.',
  },
  {
    title: 'Maps',
    text: 'The map is drawn by Google Maps, so Google learns which areas you look at. It is not sent your finds or your searches.',
  },
  {
    title: 'AI suggestions',
    text: "Nothing goes to Anthropic, the maker of Claude, until you allow it. Photo analysis then sends one photo, the place's name and the month. Substitutes send the ingredient, the dish and what to avoid. You can turn this off in Settings.",
  },
  {
    title: 'On this phone',
    text: "Your fleet's finds, your drafts and unsent work are kept on the phone so that they work offline. They stay after you sign out, and the app shows them only when you sign in again.",
  },
  {
    title: 'Leaving and deleting',
    text: 'A find you delete is hidden at once and erased after 30 days. If you leave a fleet, your finds stay with it under your name. Deleting your account erases your finds, photos, videos, visits, history and reports.',
  },
  {
    title: 'Reports and adverts',
    text: 'A report goes to whoever runs your Quayside server, with your name and email address. The server uses your IP address to limit repeated attempts. Quayside has no adverts and no analytics of its own.',
  },
];
