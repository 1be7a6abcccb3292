export const accountData = {
  export: 'Exporter mes données',
  exportHint: 'Un fichier avec tout ce que vous avez noté et écrit',
  exporting: 'Préparation de votre fichier',
  exportUnsynced_one: '{{count}} entrée non synchronisée ne sera pas dans le fichier',
  exportUnsynced_other: '{{count}} entrées non synchronisées ne seront pas dans le fichier',
  title: 'Votre compte',
};

export const leaveGym = {
  action: 'Quitter le club',
  confirm: 'Quitter ce club',
  kept: 'Vous gardez votre journal, vos XP et votre série.',
  keptByParent: 'Vous gardez les profils de vos enfants, votre journal et vos XP.',
  message:
    'Vos réservations à venir sont annulées et vous quittez les conversations du club. L’accès offert par votre coach prend fin. Il vous faudra un code d’invitation pour rejoindre ce club ou un autre.',
  title: 'Quitter {{gymName}}?',
};

export const returningUser = {
  reasons: {
    gym_closed: '{{gymName}} a fermé sur Underhook. Rejoignez un autre club avec son code.',
    left: 'Vous avez quitté {{gymName}}. Rejoignez un autre club avec son code.',
    removed: 'Le coach de {{gymName}} a mis fin à votre adhésion. Rejoignez un club avec son code.',
  },
  sessions_one: 'séance',
  sessions_other: 'séances',
  title: 'Votre prochain club',
  xp: 'XP',
};

export const deleteAccount = {
  action: 'Supprimer mon compte',
  bookings: 'Réservations et présences',
  bookingsDetail: 'Vos places à venir vont aux personnes en attente',
  cancel: 'Garder mon compte',
  children_one: 'Le profil de votre enfant',
  children_other: 'Les profils de vos {{count}} enfants',
  childrenDetail: 'Avec ceintures, réservations et présences',
  confirm: 'Supprimer définitivement',
  confirmCoachTitle: 'Supprimer votre compte et fermer {{gymName}}?',
  confirmMessage:
    'Tout ce qui est enregistré sous {{email}} est supprimé maintenant, avec les brouillons sur ce téléphone. Cette action est irréversible.',
  confirmTitle: 'Supprimer votre compte?',
  content: 'Tout ce que vous avez partagé',
  contentDetail: 'Messages, publications, suivis, photos et vidéos',
  done: 'Votre compte et ses données ont été supprimés.',
  gymCloses: '{{gymName}} fermera',
  gymContent:
    'Son horaire, ses conversations, sa bibliothèque, ses parcours et son académie sont supprimés, et les abonnés perdent leur accès. Un club partenaire garde les jeux qu’il a utilisés.',
  gymMembers:
    'Les membres gardent leur journal, leurs XP, leur série et les profils de leurs enfants, et sont invités à rejoindre un autre club.',
  introduction: 'La suppression du compte est immédiate et définitive. Voici ce qui disparaît.',
  keepCopy: 'Gardez d’abord une copie',
  members_one: 'membre',
  members_other: 'membres',
  storeSubscription:
    'Supprimer votre compte n’arrête pas le paiement des abonnements. Annulez-les d’abord dans l’App Store ou Google Play.',
  subscribers_one: 'abonné',
  subscribers_other: 'abonnés',
  title: 'Supprimer le compte',
  training: 'Profil et journal d’entraînement',
  trainingDetail_one: '{{count}} séance et {{xp}} XP',
  trainingDetail_other: '{{count}} séances et {{xp}} XP',
  videos_one: 'vidéo',
  videos_other: 'vidéos',
};

export const report = {
  actions: {
    advice: 'Signaler le conseil',
    assistant_answer: 'Signaler la réponse',
    challenge_entry: 'Signaler la participation',
    message: 'Signaler le message',
    post: 'Signaler la publication',
    reply: 'Signaler la réponse',
  },
  coachOnly: 'Si le coach en est l’auteur, personne d’autre ne reçoit votre signalement.',
  escalation:
    'Si le coach en est l’auteur, les personnes qui exploitent le service le reçoivent aussi, avec votre nom et votre adresse courriel.',
  generatedPrivacy:
    'Votre coach reçoit une copie de ce texte avec votre nom. Vos questions à l’assistant restent privées.',
  note: 'Précisions (facultatif)',
  privacy:
    'Le coach reçoit votre signalement avec une copie de ce contenu seulement. Son auteur ne voit pas votre nom.',
  reason: 'Quel est le problème?',
  reasonRequired: 'Choisissez un motif.',
  reasons: {
    harassment: 'Harcèlement ou haine',
    inappropriate: 'Inapproprié',
    other: 'Autre chose',
    spam: 'Pourriel',
    unsafe: 'Dangereux ou faux',
  },
  send: 'Envoyer le signalement',
  sent: 'Signalement envoyé. Merci.',
};

export const reportQueue = {
  dismiss: {
    action: 'Ignorer',
    confirm: 'Ignorer le signalement',
    done: 'Signalement ignoré',
    message: 'Le contenu reste en place, et tous ses signalements quittent votre liste.',
    title: 'Ignorer ce signalement?',
  },
  emptyMessage:
    'Les publications, messages, participations et réponses de l’assistant signalés arrivent ici.',
  emptyTitle: 'Rien à examiner',
  kinds: {
    advice: 'Conseil sur une séance',
    assistant_answer: 'Réponse de l’assistant',
    challenge_entry: 'Participation au défi',
    message: 'Message',
    post: 'Publication',
    reply: 'Réponse à une publication',
  },
  notification: 'Un nouveau signalement est à examiner',
  openCount_one: '{{count}} signalement à examiner',
  openCount_other: '{{count}} signalements à examiner',
  remove: {
    action: 'Retirer',
    confirm: 'Retirer le contenu',
    done: 'Contenu retiré',
    messages: {
      advice: 'Le conseil est supprimé. La séance reste dans le journal du membre.',
      assistant_answer: 'La réponse et sa question sont supprimées de la conversation du membre.',
      challenge_entry: 'La participation de {{name}} est supprimée, avec les XP obtenus.',
      message: 'Le message de {{name}} est supprimé pour toute la conversation.',
      post: 'La publication de {{name}} est supprimée pour tout le monde, avec ses réponses.',
      reply: 'La réponse de {{name}} est supprimée pour tout le monde.',
    },
    title: 'Retirer ce contenu?',
  },
  reportedAnonymously: 'Signalé par un membre',
  reportedBy: 'Signalé par {{name}}',
  title: 'Signalements',
};
