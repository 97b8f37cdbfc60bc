export async function openPracticeTab(page, t) {
  await page.getByRole('tab', { name: t('common.tab.Practice') }).click();
}

export async function openGenerateSheet(page, t) {
  await page.getByRole('button', { name: t('practice.generate.open') }).click();
}

export async function submitGenerateSheet(page, t) {
  await page.getByRole('button', { name: t('practice.generate.submit') }).click();
}
