import { openMessageActions } from '../support/chat';
import { type CatalogScreen, fillKey, type Step, tapKey, tapName } from '../support/screenCatalog';

const openChat = tapKey('tabs.chat', 'tab');
/** Leaves the seeded messages unread. */
const stallMarkRead: Step = (app) => app.page.route('**/conversations/*/read', () => undefined);
const openGroup = [stallMarkRead, openChat, tapName(/^Competition team/)];
const openGroupDetail = [...openGroup, tapKey('chat.details')];
const openActions: Step = (app) => openMessageActions(app, 'I’ll take one, thanks!');

function defineSeededScreen(name: string, steps: Step[]): CatalogScreen {
  return { name, account: 'student', needsSeedData: true, steps };
}

export const screens: CatalogScreen[] = [
  { name: 'Chat', account: 'student', steps: [openChat] },
  { name: 'NewChat', account: 'coach', steps: [openChat, tapKey('chat.new')] },
  defineSeededScreen('NewChat-group', [
    openChat,
    tapKey('chat.new'),
    tapName(/^Amara/, 'checkbox'),
    tapName(/^Arjun/, 'checkbox'),
  ]),
  defineSeededScreen('Conversation', openGroup),
  defineSeededScreen('Conversation-actions', [...openGroup, openActions]),
  defineSeededScreen('Conversation-reactions', [...openGroup, tapName(/^\d+ r[eé]actions?$/)]),
  defineSeededScreen('Conversation-notSent', [
    ...openGroup,
    openActions,
    tapKey('chat.reply'),
    (app) => app.setOffline(true),
    fillKey('chat.message', 'Leaving the gym at 7.'),
    tapKey('chat.send'),
  ]),
  defineSeededScreen('ConversationDetail', openGroupDetail),
  defineSeededScreen('ConversationDetail-add', [...openGroupDetail, tapKey('chat.addMembers')]),
  defineSeededScreen('ConversationDetail-block', [
    openChat,
    tapName(/^Priya Nair/),
    tapKey('chat.details'),
    tapKey('blocks.block.confirm'),
  ]),
  {
    name: 'BlockedMembers',
    account: 'student',
    steps: [tapKey('account.settings'), tapKey('blocks.title')],
  },
];
