import { type CatalogScreen, fillKey, tapKey, tapName } from '../support/screenCatalog';

const openDiscussion = [tapKey('tabs.classroom', 'tab'), tapKey('discussion.title', 'tab')];
const openMenu = [...openDiscussion, tapName(/^(More|Plus), .* Camille Roy/)];
const seededStudent = { account: 'student', needsSeedData: true } as const;
const seededCoach = { account: 'coach', needsSeedData: true } as const;

export const screens: CatalogScreen[] = [
  {
    name: 'Classroom-discussion',
    ...seededStudent,
    steps: [...openDiscussion, tapName(/^Roll reviews/, 'radio')],
  },
  { name: 'Classroom-ownDiscussion', account: 'coach', steps: openDiscussion },
  { name: 'Classroom-postMenu', ...seededCoach, steps: openMenu },
  { name: 'Post', ...seededStudent, steps: [...openDiscussion, tapName(/^3 r/)] },
  {
    name: 'NewPost',
    ...seededStudent,
    steps: [
      ...openDiscussion,
      tapKey('discussion.post.new'),
      fillKey('discussion.post.field', 'Thanks for the rounds, @ele'),
      (app) => app.getText(/^Éléonore Roy/).waitFor(),
    ],
  },
  { name: 'EditPost', ...seededCoach, steps: [...openMenu, tapKey('discussion.post.edit')] },
  { name: 'PostSearch', ...seededStudent, steps: [...openDiscussion, tapKey('discussion.search')] },
];
