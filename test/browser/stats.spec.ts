import { getRelativeDay, parseRows, sampleFeeds } from '../support/sample-feeds';
import { expect, expectAccessible, test } from './support/fixtures';

const today = getRelativeDay(0);

const feeds = {
  ...sampleFeeds,
  sales_lines: parseRows(`
    date,customer_code,item_code,amount
    2019-05-10,C0043,TE-100,900.00
    2019-06-10,C0043,TE-100,-150.00
    ${today},C0042,VT-120,2500.00
    ${today},C0042,VT-120,-400.00
    ${today},C0050,EL-090,700.00`),
  commissions: parseRows(`
    agent_code,doc_no,doc_date,base,rate,amount,customer_code,paid
    A1,FT-1,${today},2500.00,5,125.00,C0042,yes
    A1,NC-1,${today},-400.00,5,-20.00,C0042,no`),
};

test.use({ environmentOptions: { feeds } });

async function selectFilter(page, filterName, optionName) {
  await page.getByRole('button', { name: `${filterName}:` }).click();
  await page.getByRole('radio', { name: optionName, exact: true }).click();
}

test('a manager goes from the top customers to a customer card, offline', async ({ page, signIn, goOffline }) => {
  await signIn('manager');
  await goOffline();
  await page.getByRole('tab', { name: 'Stats' }).click();
  await expect(page.getByText('€2,800.00')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: '1–30 days overdue' }).click();
  await page.getByRole('button', { name: 'Rossi Srl €60.00' }).waitFor();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Rossi Srl €2,100.00' }).click();
  await expect(page.getByRole('heading', { name: 'Rossi Srl' })).toBeVisible();
});

test("a past year's chart has its figures as text, a negative month included", async ({ page, signIn }) => {
  await signIn('manager');
  await page.getByRole('tab', { name: 'Stats' }).click();
  await selectFilter(page, 'Period', '2019');
  await page.getByRole('button', { name: 'Show figures' }).click();

  await expect(page.getByText('June 2019')).toBeVisible();
  await expect(page.getByText('−€150.00')).toBeVisible();

  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(page.getByRole('button', { name: '1–30 days overdue' })).toBeInViewport();
  await expect(page.getByText('June 2019')).toBeVisible();
});

test('an agent sees their goal at once and their commission only after a tap', async ({ page, signIn }) => {
  await signIn('agent');
  await page.getByRole('tab', { name: 'Stats' }).click();
  await expect(page.getByText('€2,100.00 of €100,000.00')).toBeVisible();
  await expect(page.getByText('€105.00')).toBeHidden();

  await page.getByRole('button', { name: 'Commission statement' }).click();
  await expect(page.getByText('€105.00')).toBeVisible();
  await expect(page.getByText('5% of −€400.00')).toBeVisible();
  await expectAccessible(page);
});

test.describe('without sales', () => {
  test.use({ environmentOptions: { feeds: sampleFeeds } });

  test('an agent with no target is told so', async ({ page, signIn }) => {
    await signIn('agent', { agentCode: 'A2' });
    await page.getByRole('tab', { name: 'Stats' }).click();

    await expect(page.getByText('No sales in this period')).toBeVisible();
    await expect(page.getByText('No target')).toBeVisible();
  });
});
