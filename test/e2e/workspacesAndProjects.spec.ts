import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { expect, test } from './support/fixtures';
import {
  chooseMenuItem,
  getButton,
  getButtonByPrefix,
  getField,
  getVisibleText,
  openFromMore,
  openWorkspace,
  signIn,
} from './support/navigation';

async function chooseOption(page, subjectName, itemName) {
  await getButton(page, `Options for ${subjectName}`).tap();
  await chooseMenuItem(page, itemName);
}

test('an admin renames a workspace', async ({ page }) => {
  const workspace = await createTestWorkspace();
  await signIn(page, workspace.admin);

  await chooseOption(page, workspace.name, 'Rename workspace');
  await getField(page, 'Name').fill('Southlight');
  await getButton(page, 'Save').tap();

  await expect(getButtonByPrefix(page, 'Southlight')).toContainText('Admin');
});

test('deleting the open workspace ends on the empty Workspace list', async ({ page }) => {
  const workspace = await createTestWorkspace();
  await openWorkspace(page, workspace);
  await openFromMore(page, 'Workspaces');

  await chooseOption(page, workspace.name, 'Delete workspace');
  await getButton(page, 'Delete workspace').tap();

  await expect(getVisibleText(page, 'Create your first workspace')).toBeVisible();
});

test('a project shows its task count and percent done without archived tasks', async ({ page }) => {
  const workspace = await createTestWorkspace();
  await workspace.addTasks([
    { title: 'A' },
    { title: 'B' },
    { title: 'C', column: 'Done' },
    { title: 'D', column: 'Done', archived: true },
  ]);
  await openWorkspace(page, workspace);
  await expect(getButtonByPrefix(page, 'Spring launch')).toContainText('3 tasks · 33% done');
});

test('an admin renames a project', async ({ page }) => {
  await openWorkspace(page, await createTestWorkspace());

  await chooseOption(page, 'Spring launch', 'Edit project');
  await getField(page, 'Project name').fill('Summer launch');
  await getButton(page, 'Save').tap();

  await expect(getButtonByPrefix(page, 'Summer launch')).toContainText('Harbor Coffee');
});

test('an archived project can be restored', async ({ page }) => {
  await openWorkspace(page, await createTestWorkspace());
  await chooseOption(page, 'Spring launch', 'Archive project');
  await expect(getButtonByPrefix(page, 'Spring launch')).toBeHidden();

  await getButton(page, 'Show 1').tap();
  await chooseOption(page, 'Spring launch', 'Restore project');

  await expect(page.getByRole('heading', { name: 'Archived' })).toBeHidden();
  await expect(getButtonByPrefix(page, 'Spring launch')).toBeVisible();
});

test('an admin deletes a project after a confirmation', async ({ page }) => {
  await openWorkspace(page, await createTestWorkspace());

  await chooseOption(page, 'Spring launch', 'Delete project');
  await getButton(page, 'Delete project').tap();

  await expect(getVisibleText(page, 'No projects yet')).toBeVisible();
});
