export const systems = {
  standing: 'Debout',
  closed_guard: 'Garde fermée',
  open_guard: 'Garde ouverte',
  half_guard: 'Demi-garde',
  guard_retention: 'Rétention de garde',
  guard_passing: 'Passage de garde',
  side_control: 'Contrôle latéral',
  mount: 'Montée',
  back_control: 'Contrôle du dos',
  turtle: 'Tortue',
  escapes: 'Sorties',
  armbar: 'Clé de bras',
  triangle: 'Triangle',
  kimura: 'Kimura',
  chokes: 'Étranglements',
  leg_entanglements: 'Contrôles de jambes',
};

export const belts = {
  white: 'Ceinture blanche',
  blue: 'Ceinture bleue',
  purple: 'Ceinture mauve',
  brown: 'Ceinture brune',
  black: 'Ceinture noire',
};

export const beltColors = {
  white: 'Blanche',
  blue: 'Bleue',
  purple: 'Mauve',
  brown: 'Brune',
  black: 'Noire',
};

export const rank = {
  belt: 'Ceinture',
  noBelt: 'Aucune',
  stripeCount_one: '{{count}} barrette',
  stripeCount_other: '{{count}} barrettes',
  stripes: 'Barrettes',
};

export const roles = { student: 'Élève', coach: 'Coach', parent: 'Parent' };

export const views = { student: 'Élève', gym: 'Club', family: 'Famille' };
