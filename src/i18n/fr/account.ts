export const auth = {
  checkInbox: 'Consultez vos courriels',
  code: 'Code à six chiffres',
  codeResent: 'Un nouveau code est en route.',
  codeSent: 'Nous avons envoyé un code à six chiffres à {{email}}. Il est valide 10 minutes.',
  email: 'Adresse courriel',
  explanation:
    'Nous vous enverrons un code à six chiffres. Première visite? Ce code crée votre compte.',
  invalidEmail: 'Entrez une adresse complète, comme nom@example.com.',
  resend: 'Envoyer un nouveau code',
  resendIn: 'Nouveau code possible dans {{seconds}} s',
  sendCode: 'Envoyer le code',
  sessionExpired:
    'Votre session a pris fin. Ce qui n’est pas synchronisé est conservé jusqu’à votre retour.',
  signIn: 'Connexion',
  tagline: 'Roulez. Notez. Progressez.',
};

export const onboarding = {
  adultsOnly:
    'Les comptes sont réservés aux adultes. Un parent ajoute les plus jeunes à son propre compte.',
  create: 'Créer le club',
  createMessage: 'Vous recevrez un code d’invitation pour vos élèves et leurs parents.',
  createTitle: 'Ouvrez votre club',
  join: 'Rejoindre le club',
  joinMessage: 'Demandez à votre coach le code d’invitation à huit caractères.',
  joinTitle: 'Rejoignez votre équipe',
  role: 'Je suis',
  roleDescriptions: {
    student: 'Notez vos séances, réservez et étudiez',
    coach: 'Gérez un club et guidez vos élèves',
    parent: 'Suivez vos enfants et réservez pour eux',
  },
  subtitle: 'Dites-nous qui monte sur le tapis.',
  timeZoneHint: 'Les cours seront affichés à l’heure de {{city}}.',
  title: 'Bienvenue',
  yourGym: 'Votre club',
};

export const gym = {
  codeCopied: 'Code d’invitation copié',
  inviteCode: 'Code d’invitation',
  inviteHint: 'Élèves et parents l’entrent pour rejoindre votre club.',
  inviteMessage: 'Rejoignez {{gymName}} sur Underhook avec ce code d’invitation : {{inviteCode}}',
  name: 'Nom du club',
  noMembersMessage: 'Les personnes apparaissent ici après avoir utilisé le code d’invitation.',
  noMembersTitle: 'Aucune personne trouvée',
  searchMembers: 'Rechercher un membre',
};

export const account = {
  editProfile: 'Modifier le profil',
  language: 'Langue',
  languages: { en: 'English', 'fr-CA': 'Français (Canada)' },
  name: 'Votre nom',
  preferences: 'Préférences',
  profile: 'Profil',
  profileSaved: 'Profil enregistré',
  sessionsPerWeek_one: '{{count}} séance par semaine',
  sessionsPerWeek_other: '{{count}} séances par semaine',
  settings: 'Réglages',
  signOut: 'Se déconnecter',
  signOutMessage: 'Pour revenir, il vous faudra un nouveau code envoyé à {{email}}.',
  signOutTitle: 'Se déconnecter d’Underhook?',
  unsyncedWarning_one:
    '{{count}} entrée n’est pas synchronisée. Elle reste sur ce téléphone jusqu’à votre prochaine connexion.',
  unsyncedWarning_other:
    '{{count}} entrées ne sont pas synchronisées. Elles restent sur ce téléphone jusqu’à votre prochaine connexion.',
  version: 'Underhook {{version}}',
  view: 'Vue',
};

export const notifications = {
  bellWithUnread_one: 'Notifications, {{count}} non lue',
  bellWithUnread_other: 'Notifications, {{count}} non lues',
  emptyMessage: 'Les nouvelles de vos cours et de votre club s’afficheront ici.',
  emptyTitle: 'Vous êtes à jour',
  markAllRead: 'Tout marquer comme lu',
  memberJoined: '{{name}} a rejoint votre club',
  needsUpdate: 'Mettez Underhook à jour pour voir cette notification',
  title: 'Notifications',
  unread: 'Nouveau',
};

export const gymSettings = {
  noTimeZoneMessage: 'Essayez le nom anglais de votre pays ou de la grande ville la plus proche.',
  row: 'Nom et fuseau horaire',
  saved: 'Club enregistré',
  searchTimeZones: 'Ville ou pays',
  section: 'Votre club',
  timeZone: 'Fuseau horaire',
  timeZoneHint: 'Les cours gardent leur heure : un cours à {{time}} reste à {{time}}.',
  title: 'Modifier le club',
};
