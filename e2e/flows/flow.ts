import type { ScenarioName } from '../../dev/scenarios';
import type { AppDriver } from '../support/app-driver';

const ANIMATION_MS = 700;

type VisitState = (stateName: string) => Promise<void>;

/** A path through screen states. It calls `visitState` in each, and skips waits with the page's clock. */
export type Flow = {
  name: string;
  scenario: ScenarioName;
  run: (app: AppDriver, visitState: VisitState) => Promise<void>;
};

type FlowHooks = { prepareApp?: () => Promise<void>; visitState: VisitState };

export async function runFlow(flow: Flow, app: AppDriver, { prepareApp, visitState }: FlowHooks) {
  await app.page.clock.install();
  await app.openScenario(flow.scenario);
  // The app falls back to the phone's language when its settings are erased or unreadable.
  await app.configureFake('phone', { languageCodes: [app.appearance.language] });
  await prepareApp?.();
  await flow.run(app, async (stateName) => {
    await app.page.waitForTimeout(ANIMATION_MS);
    await visitState(stateName);
  });
}
