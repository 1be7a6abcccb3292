export const legal = {
  acceptance:
    'En continuant, vous acceptez les <terms>Conditions</terms> et la <privacy>Politique de confidentialité</privacy>.',
  contact: 'Nous joindre',
  mailFailed: 'Impossible d’ouvrir votre application de courriel.',
  noEmail: 'Utilisez le contact indiqué sur la page de l’application dans la boutique.',
  operator: 'Exploite ce service et en détient les données',
  section: 'À propos',
  writeToUs: 'Questions ou plaintes',
};

export const privacy = {
  title: 'Confidentialité',
  headline: 'Qui voit quoi',
  summary:
    'Votre entraînement reste entre vous et votre coach. Les autres membres voient votre profil et ce que vous publiez. Underhook ne contient ni publicité ni traceur publicitaire.',
  sections: {
    stored: {
      title: 'Ce que nous conservons',
      paragraphs: [
        'Votre adresse courriel, votre nom, votre ceinture et votre photo, ainsi que ce que vous ajoutez ou faites dans l’application : séances, suivis, réservations, présences, messages, publications, vidéos, visionnements et abonnements.',
        'Les données de localisation sont retirées des photos et des vidéos que vous envoyez. Votre adresse réseau sert à limiter les essais de connexion et de code d’invitation.',
        'Votre téléphone garde une copie des écrans récents, des brouillons et des entrées non envoyées, pour fonctionner hors ligne.',
      ],
    },
    onlyYou: {
      title: 'Ce qui reste privé',
      paragraphs: [
        'Votre adresse courriel, vos notes sur les vidéos et vos conversations avec l’assistant. Si vous signalez une réponse, votre coach la voit.',
        'Les personnes qui exploitent le service ont accès aux données conservées, y compris aux messages, qui ne sont pas chiffrés de bout en bout.',
        'Un signalement visant un contenu du coach leur est aussi envoyé par courriel, si une adresse figure ci-dessous. Il comprend le contenu, les précisions, le club, ainsi que le nom et l’adresse courriel du coach et de la personne qui signale.',
      ],
    },
    coach: {
      title: 'Ce que voit votre coach',
      paragraphs: [
        'Les séances et les suivis que vous rédigez dans son club, avec leurs notes. Aussi vos XP, votre série, vos parcours, vos réservations, vos présences et votre accès à son académie.',
        'Votre coach ne peut pas lire une conversation sans y participer, sauf un message que quelqu’un signale.',
      ],
    },
    members: {
      title: 'Ce que voient les membres',
      paragraphs: [
        'Tout votre club voit votre nom, votre photo, votre ceinture, votre rôle et vos participations au défi de la semaine.',
        'Les messages sont vus par les personnes de la conversation. Une personne ajoutée à un groupe en voit aussi les anciens messages.',
        'Vos publications, avec votre nom, votre photo et votre ceinture, sont vues par quiconque a accès à cette académie, y compris les abonnés d’autres clubs. La page d’une académie et ses aperçus gratuits sont ouverts à toute personne connectée.',
      ],
    },
    children: {
      title: 'Les enfants',
      paragraphs: [
        'Les enfants n’ont pas de compte. Le parent donne un nom et un âge, et le coach ajoute la ceinture, la progression et les présences. Dans l’application, seuls ce parent et le coach du club les voient.',
        'Retirer un enfant supprime sa fiche, ses réservations et ses présences.',
      ],
    },
    assistant: {
      title: 'L’assistant',
      paragraphs: [
        'Rien n’est transmis au fournisseur d’IA sans votre accord. Il reçoit ensuite vos questions, les chiffres, étiquettes et notes de vos séances, votre objectif, vos parcours et la description du contenu de votre coach.',
        'Il ne reçoit ni adresse courriel, ni nom de profil, ni le champ « partenaire » d’un combat, ni les fiches des enfants. Un nom écrit dans une note ou une question est transmis avec elle. Vous pouvez retirer votre accord dans les réglages.',
      ],
    },
    services: {
      title: 'Autres services',
      paragraphs: [
        'Un fournisseur de courriel livre vos codes de connexion et les signalements visant un coach. Votre boutique d’applications gère les paiements, et nous ne voyons jamais votre carte. Une vidéo ou un lien hébergé ailleurs est chargé depuis ce site.',
        'En cas de plantage, l’application peut envoyer un rapport technique sur votre téléphone et la panne. Il ne contient ni votre nom ni ce que vous avez écrit.',
      ],
    },
    choices: {
      title: 'Vos choix',
      paragraphs: [
        'Dans les réglages, vous pouvez exporter vos données, quitter votre club ou supprimer votre compte. En quittant un club, vous gardez vos séances et vos XP.',
        'Nous conservons vos données jusqu’à ce que vous les supprimiez. Supprimer votre compte efface vos données, celles de vos enfants et vos fichiers. Les copies de sauvegarde disparaissent quand elles sont remplacées. Un signalement déjà envoyé par courriel n’est pas effacé.',
      ],
    },
  },
};

export const terms = {
  title: 'Conditions',
  headline: 'Les règles du tapis',
  summary:
    'Soyez un bon partenaire, ne partagez que ce qui vous appartient et entraînez-vous prudemment. En utilisant Underhook, vous acceptez ces conditions.',
  sections: {
    account: {
      title: 'Votre compte',
      paragraphs: [
        'Les comptes sont réservés aux adultes. Un élève plus jeune est ajouté par son parent ou son tuteur.',
        'Quiconque lit vos courriels peut se connecter à votre place : gardez vos codes de connexion pour vous.',
      ],
    },
    conduct: {
      title: 'Respectez les autres',
      paragraphs: [
        'Le harcèlement, les menaces, la haine, le contenu sexuel, les pourriels et tout contenu illégal ne sont pas tolérés.',
        'Vous pouvez signaler une publication, un message, une participation à un défi ou une réponse de l’assistant, et bloquer un membre. Votre coach examine les signalements et peut retirer du contenu ou des membres. Si le problème concerne votre coach, utilisez le contact ci-dessous.',
      ],
    },
    content: {
      title: 'Ce que vous partagez',
      paragraphs: [
        'Vos textes et vos fichiers restent à vous. Vous nous permettez de les conserver, de les convertir et de les montrer aux personnes avec qui vous les partagez.',
        'N’envoyez que ce que vous avez le droit de partager. Demandez l’accord d’une personne filmée, ou de son parent s’il s’agit d’un enfant. Ne copiez pas et ne diffusez pas les vidéos d’un coach.',
      ],
    },
    safety: {
      title: 'Entraînez-vous prudemment',
      paragraphs: [
        'Le jiu-jitsu peut causer des blessures. Les vidéos, les jeux et les conseils accompagnent un entraînement encadré sans le remplacer.',
        'L’assistant peut se tromper, et rien dans l’application n’est un avis médical. En cas de douleur ou de blessure, consultez un professionnel de la santé.',
      ],
    },
    subscriptions: {
      title: 'Abonnements',
      paragraphs: [
        'Un abonnement ouvre l’académie d’un coach. Votre boutique d’applications facture le prix affiché et renouvelle l’abonnement jusqu’à ce que vous l’y annuliez. Les remboursements suivent ses règles.',
        'Quitter un club ou supprimer votre compte n’annule pas un abonnement. Un accès offert par un coach prend fin à la date choisie, ou quand le coach le retire.',
      ],
    },
    gym: {
      title: 'Votre club',
      paragraphs: [
        'Votre coach gère le club, ses cours et ses promotions. Les frais et les décharges se règlent entre vous et le club. Les XP et la progression sont des repères, pas une promesse de promotion.',
      ],
    },
    ending: {
      title: 'Fin et modifications',
      paragraphs: [
        'Vous pouvez supprimer votre compte en tout temps dans les réglages. Nous pouvons fermer un compte qui enfreint ces conditions. Quand un coach supprime son compte, le club ferme et ses membres gardent leurs séances.',
        'Le service est fourni tel quel et peut parfois être indisponible. Les modifications de ces conditions paraissent sur cet écran. Rien ici ne limite les droits que la loi vous accorde.',
      ],
    },
  },
};
