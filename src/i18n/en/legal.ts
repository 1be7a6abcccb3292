export const legal = {
  acceptance:
    'By continuing you accept the <terms>Terms</terms> and <privacy>Privacy Policy</privacy>.',
  contact: 'Contact',
  mailFailed: 'Couldn’t open your mail app.',
  noEmail: 'Use the support contact on the app’s store page.',
  operator: 'Runs this service and holds its data',
  section: 'About',
  writeToUs: 'Questions or complaints',
};

export const privacy = {
  title: 'Privacy Policy',
  headline: 'Who sees what',
  summary:
    'Your training is between you and your coach. Other members see your profile and what you choose to post. Underhook has no ads and no advertising trackers.',
  sections: {
    stored: {
      title: 'What we keep',
      paragraphs: [
        'Your e-mail address, name, belt and photo, and what you add or do in the app: training logs, check-ins, reservations, attendance, messages, posts, videos, watch progress and subscriptions.',
        'Location details are removed from the photos and videos you upload. Your network address is used to limit sign-in and invite code attempts.',
        'Your phone keeps a copy of recent screens, drafts and unsent entries, so the app works offline.',
      ],
    },
    onlyYou: {
      title: 'Only you see',
      paragraphs: [
        'Your e-mail address, your video notes and your conversations with the assistant. If you report an answer, your coach sees that answer.',
        'The people who run the service can access stored data, including messages, which aren’t end-to-end encrypted.',
        'A report about something the coach wrote is also e-mailed to them, if they list an address below. It holds the content, the note, the gym, and the name and e-mail address of the reporter and the coach.',
      ],
    },
    coach: {
      title: 'Your coach sees',
      paragraphs: [
        'The logs and check-ins you write while you’re in their gym, with their notes. Also your XP, streak, path progress, reservations and attendance, and whether you have access to their classroom.',
        'Your coach can’t read a chat they aren’t part of, except for a message that someone reports.',
      ],
    },
    members: {
      title: 'Other members see',
      paragraphs: [
        'Everyone in your gym sees your name, photo, belt and role, and your Weekly Challenge entries.',
        'Messages are seen by the people in that chat. Someone added to a group sees its earlier messages too.',
        'Discussion posts, with your name, photo and belt, are seen by everyone with access to that classroom, including subscribers from other gyms. A coach’s classroom page and free previews are open to anyone signed in.',
      ],
    },
    children: {
      title: 'Children',
      paragraphs: [
        'Children have no account. A parent gives a name and an age, and the coach adds belt, progress and attendance. In the app, only that parent and the gym’s coach see them.',
        'Removing a child deletes their record, reservations and attendance.',
      ],
    },
    assistant: {
      title: 'The assistant',
      paragraphs: [
        'Nothing goes to the AI provider until you agree. After that it receives your questions, your session figures, tags and notes, your focus and path progress, and descriptions of your coach’s material.',
        'It isn’t sent e-mail addresses, profile names, the partner field of a roll, or children’s records. A name that you type in a note or a question is sent with it. You can withdraw in Settings at any time.',
      ],
    },
    services: {
      title: 'Other services',
      paragraphs: [
        'A mail provider delivers your sign-in codes, and reports about a coach. Your app store handles payments, and we never see your card. A video or link hosted elsewhere is loaded from that site.',
        'If the app crashes, it may send a technical report about your phone and the fault. The report holds neither your name nor anything you wrote.',
      ],
    },
    choices: {
      title: 'Your choices',
      paragraphs: [
        'In Settings you can export your data, leave your gym or delete your account. Leaving a gym keeps your log and XP.',
        'We keep your data until you delete it. Deleting your account removes your records, your children’s records and your uploads. Copies in backups go when those backups are replaced. A report that was already e-mailed isn’t recalled.',
      ],
    },
  },
};

export const terms = {
  title: 'Terms',
  headline: 'The rules of the mat',
  summary:
    'Be a good training partner, share only what is yours, and train safely. Using Underhook means that you accept these terms.',
  sections: {
    account: {
      title: 'Your account',
      paragraphs: [
        'Accounts are for adults. A younger student is added by their parent or guardian.',
        'Anyone who can read your e-mail can sign in as you, so keep your sign-in codes to yourself.',
      ],
    },
    conduct: {
      title: 'Respect others',
      paragraphs: [
        'There is no tolerance for harassment, threats, hate, sexual content, spam or anything illegal.',
        'You can report a post, a message, a challenge entry or an assistant answer, and block a member. Your coach reviews reports, and can remove content and members. If the problem is with your coach, use the contact below.',
      ],
    },
    content: {
      title: 'What you share',
      paragraphs: [
        'What you write and upload stays yours. You let us store it, convert it and show it to the people you shared it with.',
        'Upload only what you have the right to share. Ask before posting a video of someone else, and ask the parent if it shows a child. Don’t copy or pass on a coach’s videos.',
      ],
    },
    safety: {
      title: 'Train safely',
      paragraphs: [
        'Jiu-jitsu can cause injury. Videos, games and feedback support supervised training and don’t replace it.',
        'The assistant can be wrong, and nothing in the app is medical advice. For pain or an injury, see a health professional.',
      ],
    },
    subscriptions: {
      title: 'Subscriptions',
      paragraphs: [
        'A subscription opens one coach’s classroom. Your app store charges the price shown, and renews it until you cancel there. Refunds follow the store’s rules.',
        'Leaving a gym or deleting your account doesn’t cancel a store subscription. Access that a coach gives you ends on the date they chose, or when they withdraw it.',
      ],
    },
    gym: {
      title: 'Your gym',
      paragraphs: [
        'Your coach runs the gym, its classes and its promotions. Gym fees and waivers are between you and the gym. XP and belt progress are a guide, not a promise of a promotion.',
      ],
    },
    ending: {
      title: 'Ending and changes',
      paragraphs: [
        'You can delete your account in Settings at any time. We may close an account that breaks these terms. When a coach deletes their account the gym closes, and its members keep their own logs.',
        'The service is provided as it is, and may sometimes be unavailable. Changes to these terms appear on this screen. Nothing here limits the rights that the law gives you.',
      ],
    },
  },
};
