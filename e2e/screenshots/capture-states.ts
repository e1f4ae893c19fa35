import type { FurnitureRecord } from '@/stores/records';
import { allFlows } from '../flows/all-flows';
import { runFlow } from '../flows/flow';
import { test as base } from '../support/fixtures';

/** With a number appended, each text has the maximum of 40 characters. */
const LONG_TEXTS = {
  de: { nickname: 'Wohnzimmereckgarnitur am Südfenster Nr', phrase: 'bitte fahre die Rückenlehne ganz hoch,' },
  ru: { nickname: 'Большой угловой диван в гостиной номер', phrase: 'пожалуйста разложи наш угловой диван №' },
  ar: { nickname: 'الأريكة الكبيرة بجانب نافذة الصالة رقم', phrase: 'من فضلك افتح الأريكة الكبيرة في الصالة' },
};

function applyLongTexts({ gateway, nodes }: FurnitureRecord, language: keyof typeof LONG_TEXTS) {
  const { nickname, phrase } = LONG_TEXTS[language];
  gateway.nickname = `${nickname} 0`;
  nodes.forEach((node, index) => Object.assign(node, {
    nickname: `${nickname} ${index + 1}`,
    forwardPhrase: `${phrase} ${2 * index + 1}`,
    backwardPhrase: `${phrase} ${2 * index + 2}`,
  }));
}

const test = base.extend({
  insets: [{ top: 47, bottom: 24 }, { option: true }],
  hasLongText: [false, { option: true }],
});

allFlows.forEach((flow, flowIndex) => {
  test(flow.name, async ({ app, page, language, insets, hasLongText }, { project }) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

    let stateCount = 0;
    await runFlow(flow, app, {
      async prepareApp() {
        if (hasLongText && flow.scenario === 'configured')
          await app.editStoredFurniture(record => applyLongTexts(record, language));
      },
      async visitState(stateName) {
        stateCount += 1;
        const fileName = [String(flowIndex + 1).padStart(2, '0'), flow.name, stateCount, stateName].join('-');
        await page.screenshot({ path: `screenshots/${project.name}/${fileName}.png` });
      },
    });
  });
});
