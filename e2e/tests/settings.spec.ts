import { callApi, createCoach, createMember } from '../support/api';
import { openClassroom } from '../support/classroom';
import { createNextWeekClass } from '../support/schedule';
import { expect, test } from '../support/test';

test('a coach renames the gym and changes its time zone, and classes keep their time', async ({
  app,
}) => {
  const coach = await createCoach();
  await createNextWeekClass(coach);
  await app.launch(coach);
  await app.tapControl('Settings');
  await app.tapControl(/^Name and time zone/);
  await app.getField('Gym name').fill('Eastside BJJ');
  await app.tapControl('Time zone, Toronto');
  await app.getField('Search by city or country').fill('são paulo');
  await app.tapControl(/^Sao Paulo/, 'radio');

  await app.tapControl('Save');

  await expect(app.getText('Eastside BJJ · Sao Paulo')).toBeVisible();
  await app.tapControl('Back');
  await app.tapControl('Schedule', 'tab');
  await app.tapControl('Next week');
  await expect(app.getControl(/^Fundamentals, Wed, .* at 6:00\sPM/)).toBeVisible();
});

test('the Privacy Policy opens signed out, with the operator’s contact', async ({ app }) => {
  await app.launch();

  await app.tapControl('Privacy Policy', 'link');

  await expect(app.getControl('Who sees what', 'heading')).toBeVisible();
  await expect(app.getText('privacy@example.com')).toBeVisible();
});

test('the upsell links to the Terms', async ({ app }) => {
  await openClassroom(app, await createMember(await createCoach()));

  await app.tapControl('Terms');

  await expect(app.getControl('Subscriptions', 'heading')).toBeVisible();
});

test('a coach switches to French, adds classes and promotes a child', async ({ app }) => {
  const coach = await createCoach();
  const parent = await createMember(coach, 'Marie Tremblay', 'parent');
  await callApi(parent, 'POST', '/children', { name: 'Léo', age: 9 });
  await app.launch(coach);
  await app.tapControl('Settings');
  await app.tapControl(/^Language/);
  await app.tapInSheet('Français (Canada)', 'radio');
  await app.tapControl('Retour');

  await app.tapControl('Horaire', 'tab');
  await app.tapControl('Ajouter un cours');
  await app.tapControl(/^lundi$/i, 'checkbox');
  await app.tapControl('Ajouter 8 cours');
  await expect(app.getText('8 cours ajoutés')).toBeVisible();
  await expect(app.getControl(/lun\..* à 18\sh/).first()).toBeVisible();

  await app.tapControl('Accueil', 'tab');
  await app.tapControl('Enfants');
  await app.tapControl(/^Léo/);
  await app.tapControl('Ceinture, Ceinture blanche');
  await app.tapInSheet('Ceinture grise', 'radio');
  await app.tapControl('2', 'radio');
  await app.tapControl('Suivre la progression', 'switch');
  await app.getField('Vers la prochaine ceinture').fill('40');
  await app.tapControl('Enregistrer le grade');
  await expect(
    app.getControl(/^Léo .* 9 ans · Ceinture grise · 2 barrettes .* 40\s%/),
  ).toBeVisible();
});
