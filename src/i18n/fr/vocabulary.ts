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
  grey_white: 'Ceinture grise et blanche',
  grey: 'Ceinture grise',
  grey_black: 'Ceinture grise et noire',
  yellow_white: 'Ceinture jaune et blanche',
  yellow: 'Ceinture jaune',
  yellow_black: 'Ceinture jaune et noire',
  orange_white: 'Ceinture orange et blanche',
  orange: 'Ceinture orange',
  orange_black: 'Ceinture orange et noire',
  green_white: 'Ceinture verte et blanche',
  green: 'Ceinture verte',
  green_black: 'Ceinture verte et noire',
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
  stripeCount_one: '{{count}} barrette',
  stripeCount_other: '{{count}} barrettes',
  stripes: 'Barrettes',
};

export const roles = { student: 'Élève', coach: 'Coach', parent: 'Parent' };

export const views = { student: 'Élève', gym: 'Club', family: 'Famille' };
