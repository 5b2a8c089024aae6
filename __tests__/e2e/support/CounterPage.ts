import {expect, type Page} from '@playwright/test';

/** Page object for the dev counter page. */
export class CounterPage {
  constructor(readonly page: Page) {}

  selectPlace(name: string) {
    return this.page.getByLabel('This place').selectOption({label: name});
  }

  /** Submits a form, with `value` in its first input, and returns its output text. */
  async submitForm(formName: string, button: string, value?: string) {
    const form = this.page.getByRole('form', {name: formName});
    if (value !== undefined) {
      await form.locator('input').first().fill(value);
    }
    await form.getByRole('button', {name: button, exact: true}).click();
    await expect(form.locator('output')).not.toHaveText('Working…');
    return form.locator('output').innerText();
  }

  async readVerificationCode(destination: string) {
    const message = await this.page
      .getByRole('listitem')
      .filter({hasText: destination})
      .first()
      .innerText();
    return /code is (\d{6})/.exec(message)[1];
  }
}
