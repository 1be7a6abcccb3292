export const classTypes = {
  fundamentals: 'Fondamentaux',
  advanced: 'Avancé',
  open_mat: 'Tapis libre',
  kids: 'Enfants',
  competition: 'Compétition',
};

export const classTypeAbbreviations = {
  fundamentals: 'Fond',
  advanced: 'Av.',
  open_mat: 'Libre',
  kids: 'Enf.',
  competition: 'Comp',
};

export const classes = {
  bookedOfCapacity: 'Inscrits : {{bookedCount}} sur {{capacity}}',
  cancelledMessage: 'Il a été retiré de l’horaire.',
  cancelledTitle: 'Ce cours est annulé',
  class: 'Cours',
  classCount_one: '{{count}} cours',
  classCount_other: '{{count}} cours',
  everyWeekday: 'Chaque {{weekday}} à {{time}}',
  finished: 'Terminé',
  full: 'Le cours est complet',
  gymTime: 'Les heures affichées sont celles du club ({{city}}).',
  inProgress: 'En cours',
  movedFrom: 'Déplacé, prévu à {{time}}',
  nextWeek: 'Semaine suivante',
  noneOnDay: 'Aucun cours ce jour-là',
  noneToday: 'Aucun cours aujourd’hui',
  previousWeek: 'Semaine précédente',
  spotsLeft_one: '{{count}} place libre',
  spotsLeft_other: '{{count}} places libres',
  waitingCount: '{{waitlistCount}} en attente',
};

export const booking = {
  attended: 'Présent',
  booked: 'Réservé',
  bookedMessage: 'Un empêchement? Annulez pour libérer votre place.',
  bookedTitle: 'Votre place est réservée',
  bookedToast: 'Place réservée : {{name}}',
  cancel: 'Annuler la réservation',
  cancelledToast: 'Réservation annulée',
  cancelMessage: 'La place au cours {{name}} du {{date}} sera offerte à quelqu’un d’autre.',
  cancelTitle: 'Annuler cette réservation?',
  children: 'Vos enfants',
  joinWaitlist: 'Rejoindre la liste d’attente',
  joinWaitlistShort: 'Attendre',
  keep: 'Garder la place',
  leaveMessage:
    'Pour le cours {{name}} du {{date}}, une nouvelle inscription repartira de la fin de la liste.',
  leaveTitle: 'Quitter la liste d’attente?',
  leaveWaitlist: 'Quitter la liste d’attente',
  leftToast: 'Liste d’attente quittée',
  needsConnection: 'Une connexion est nécessaire pour réserver.',
  reserve: 'Réserver',
  reserveSpot: 'Réserver une place',
  waitlistMessage: 'Dès qu’une place se libère, elle va à la première personne en attente.',
  waitlistPosition: 'Attente nº {{position}}',
  waitlistTitle: 'Vous êtes nº {{position}} sur la liste d’attente',
  waitlistToast: 'En liste d’attente : {{name}}',
};

export const myTraining = {
  choose: 'Choisir mes cours',
  chooseHint:
    'Activez les cours que vous suivez d’habitude. Choisir un cours ne réserve pas de place.',
  chooseMessage: 'Choisissez vos cours habituels pour les retrouver dès l’ouverture.',
  chooseTitle: 'Composez votre semaine',
  chosenCount_one: '{{count}} cours par semaine',
  chosenCount_other: '{{count}} cours par semaine',
  emptyGymMessage: 'Votre coach n’a pas encore ajouté l’horaire. Les cours s’afficheront ici.',
  emptyGymCoachMessage: 'Passez à la vue Club depuis l’accueil pour ajouter votre horaire.',
  emptyGymTitle: 'Aucun cours pour l’instant',
  filter: 'Cours affichés',
  filterAll: 'Tous les cours',
  filterMine: 'Mes cours',
  nextClass: 'Prochain : {{name}}, {{when}}',
  noneLeftMessage: 'Consultez la suite pour prévoir votre prochaine séance.',
  noneLeftTitle: 'Plus rien cette semaine',
  noneOfMineToday: 'Aucun de vos cours aujourd’hui',
  oneOfMine: 'Un de mes cours',
  openTimetable: 'Voir l’horaire et réserver un cours',
  seeNextWeek: 'Voir la semaine suivante',
  title: 'Mes cours',
};

export const classLog = {
  draftMessage:
    'Vous avez commencé une séance pour le {{date}}. Abandonnez-la pour noter {{name}} à la place.',
  logClass: 'Noter ce cours',
  noClass: 'Aucun cours',
  noClassHint: 'Exercices, cours privé ou autre club',
  viewLog: 'Voir votre séance',
};

export const reminders = {
  afterClass: 'Rappels de séance',
  afterClassBody: 'Notez vos combats pendant qu’ils sont frais.',
  afterClassHint: 'À la fin d’un cours réservé',
  afterClassTitle: 'Comment s’est passé le cours {{name}}?',
  beforeClass: 'Rappels de cours',
  beforeClassBody: 'Réservé pour {{names}}. À tantôt sur le tapis!',
  beforeClassHint: 'Avant chaque cours réservé',
  beforeClassTitle: '{{name}} à {{time}}',
  blocked: 'Les notifications d’Underhook sont désactivées. Les nouvelles restent sous la cloche.',
  exactAlarms: 'Recevoir les rappels à l’heure',
  exactAlarmsHint: 'Android peut les retarder si vous n’autorisez pas « Alarmes et rappels ».',
  leadTime: 'Me prévenir',
  leadTimeValue: '{{duration}} avant',
  openSettings: 'Activer',
};

export const classNotifications = {
  bookingRemoved: 'Votre coach a retiré votre réservation au cours {{name}}',
  cancelled: 'Le cours {{name}} est annulé',
  changed: 'Le cours {{name}} a changé',
  childBookingRemoved: 'Le coach a retiré la réservation de {{childName}} au cours {{name}}',
  childPromoted: 'Une place s’est libérée : {{childName}} a sa place au cours {{name}}',
  moved: 'Le cours {{name}} passe de {{previousTime}} à {{time}}',
  promoted: 'Une place s’est libérée : vous avez la vôtre au cours {{name}}',
  seriesEnded: 'Le cours {{name}} du {{weekday}} prend fin',
  seriesEndedBody: 'Les réservations à partir du {{date}} sont annulées.',
};
