import type { Locator, Page } from '@playwright/test';
import type { ScenarioName } from '../../dev/scenarios';
import type { SimulatorApi } from '../../dev/simulator-api';
import type { Language } from '@/lib/i18n/languages';
import type { FurnitureRecord } from '@/stores/records';
import { expect } from '@playwright/test';
import { createI18n } from '@/lib/i18n/create-i18n';
import { furnitureRecord } from '@/stores/records';

export type Appearance = { language: Language; theme: 'system' | 'light' | 'dark'; fontScale: number };

/** Operates the dev entry as a user would. Controls are addressed by translation key, so a flow runs in any language. */
export class AppDriver {
  readonly t;

  constructor(readonly page: Page, readonly appearance: Appearance) {
    this.t = createI18n(appearance.language).t;
  }

  async openScenario(scenario: ScenarioName) {
    await this.page.goto(`/?${new URLSearchParams({ scenario, panel: 'hidden', ...this.appearance })}`);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
    if (scenario !== 'fresh' && scenario !== 'locked')
      await this.waitForConnection();
  }

  async waitForConnection() {
    await expect(this.page.getByTestId('gateway-status').last()).toContainText(this.t('connection.status.connected'));
  }

  /** Runs `action` in the page. */
  async simulate<Result, Argument>(action: (simulator: SimulatorApi, argument: Argument) => Result, argument?: Argument) {
    const simulator = await this.page.evaluateHandle('globalThis.simulator');
    return simulator.evaluate(action, argument);
  }

  /** Sets public fields of one fake. */
  async configureFake(name: keyof SimulatorApi['fakes'], fields: object) {
    await this.simulate(({ fakes }, [fakeName, values]) => void Object.assign(fakes[fakeName], values), [name, fields]);
  }

  /** Changes the stored furniture, and restarts the app. */
  async editStoredFurniture(editRecord: (record: FurnitureRecord) => void) {
    const record = JSON.parse(await this.simulate(({ fakes }, key) => fakes.storage.getItem(key), furnitureRecord.key));
    editRecord(record);
    const item = { key: furnitureRecord.key, text: JSON.stringify(record) };
    await this.simulate(({ fakes }, { key, text }) => fakes.storage.setItem(key, text), item);
    await this.page.reload();
    await this.waitForConnection();
  }

  getMovingNodeIds = () => this.simulate(simulator => simulator.getMovingNodeIds());

  getSentOps = () => this.simulate(simulator => simulator.getSentFrames().map(frame => JSON.parse(frame.text).op));

  getButton(key: string, values?: object) {
    return this.page.getByRole('button', { name: this.t(key, values), exact: true });
  }

  /** Returns a row or card, whose accessible name also includes its details. */
  getRow(text: string, role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab' = 'button') {
    return this.page.getByRole(role).filter({ has: this.page.getByText(text, { exact: true }) }).first();
  }

  getField(key: string) {
    return this.page.getByRole('textbox', { name: this.t(key), exact: true }).first();
  }

  async pressButton(key: string, values?: object) {
    await this.getButton(key, values).click();
  }

  async openTab(key: string) {
    await this.getRow(this.t(key), 'tab').click();
  }

  async openControls(nodeId: string) {
    await this.page.getByTestId(`card-${nodeId}`).getByRole('button').first().click();
  }

  async waitForText(key: string, values?: object) {
    await expect(this.page.getByText(this.t(key, values)).filter({ visible: true }).first()).toBeVisible();
  }

  /** Presses the pointer down on `pad`, and resolves once a motor runs. */
  async holdPad(pad: Locator) {
    await pad.hover();
    await this.page.mouse.down();
    await expect.poll(this.getMovingNodeIds).toHaveLength(1);
  }

  async startListening() {
    await this.pressButton('voice.command');
    await this.waitForText('voice.prompt');
  }

  async sayPhrase(phrase: string) {
    await this.startListening();
    await this.simulate((simulator, text) => simulator.emitTranscript(text), phrase);
  }

  async enterPin(pin: string) {
    for (const digit of pin)
      await this.page.getByRole('button', { name: digit, exact: true }).click();
    await this.pressButton('lock.confirm');
  }

  /** Goes from step 1 of a fresh install to the gateway scan. */
  async openScanStep() {
    await this.pressButton('common.continue');
    await this.pressButton('bluetooth.allow');
  }
}
