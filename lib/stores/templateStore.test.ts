import { templateNameSchema } from '@/lib/storage/recordSchemas';
import { launchStores, relaunchStores, waitUntilIdle } from '@/test/support/storeDriver';

let app;
let template;

beforeEach(async () => {
  app = await launchStores();
  template = app.templates.createTemplate('Budget', 'rent 72,000');
  await waitUntilIdle(app);
});

async function getStoredTemplates() {
  return (await relaunchStores(app)).templates.templates;
}

it('stores a new name without its surrounding spaces', async () => {
  app.templates.renameTemplate(template.id, '　家計簿 ');

  expect(await getStoredTemplates()).toMatchObject([{ name: '家計簿', body: 'rent 72,000' }]);
});

it('stores a new body', async () => {
  app.templates.saveTemplateBody(template.id, 'rent 80,000');

  expect(await getStoredTemplates()).toMatchObject([{ name: 'Budget', body: 'rent 80,000' }]);
});

it('keeps a template deleted when its editor saves after the deletion', async () => {
  app.templates.deleteTemplate(template.id);
  app.templates.saveTemplateBody(template.id, 'rent 80,000');

  expect(await getStoredTemplates()).toEqual([]);
});

it('undoes a deletion that is already written', async () => {
  app.templates.deleteTemplate(template.id);
  await waitUntilIdle(app);
  app.templates.restoreTemplate(template.id);

  expect(await getStoredTemplates()).toEqual([template]);
});

it.each([
  ['  ', 'empty'],
  ['a'.repeat(41), 'tooLong'],
])('refuses the name %j as %s', (name, expected) => {
  expect(templateNameSchema.safeParse(name).error.issues).toMatchObject([{ message: expected }]);
});

it('counts an emoji as one character of a name', () => {
  expect(templateNameSchema.safeParse('🍎'.repeat(40)).success).toBe(true);
});
