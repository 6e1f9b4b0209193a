// E2E_GALLERY is a pattern for the pictures to take, which are named as in "zh-390-full/worker-Wallet".
// Without it, one variant of each screen is checked and no picture is taken.
import pMap from 'p-map';
import { SCREENS } from './gallery/screens.js';
import { setStage } from './gallery/stage.js';
import { putWorldIn } from './gallery/states.js';
import { tour } from './gallery/tour.js';
import { TIGHTEST, TOURS } from './gallery/variants.js';
import { expect, test } from './support/fixtures.js';

const { E2E_GALLERY } = process.env;
const wanted = new RegExp(E2E_GALLERY);
const pictures = E2E_GALLERY && 'test-results/gallery';

const faultsOf = (visits) => visits.flatMap(({ name, faults }) => faults.map((fault) => `${name}: ${fault}`));

test('every screen fits its phone, is worded, and can be used with a screen reader', async ({
    browser,
    world,
}) => {
    test.setTimeout(pictures ? 0 : 600_000);
    const stage = await setStage(world);
    const visits = [];
    for (const plan of pictures ? TOURS : [TIGHTEST]) {
        await putWorldIn(world, plan.state);
        // Outside a step, Playwright searches all the earlier calls at each new one, and a long run crawls.
        const tourOf = (who) =>
            test.step(who, () => tour({ browser, world, stage }, { ...plan, who, wanted, pictures }));
        const seen = (await pMap(Object.keys(SCREENS), tourOf, { concurrency: 2 })).flat();
        visits.push(...seen);
        if (pictures && seen.length > 0) {
            console.log(
                [`${plan.language} ${plan.state}: ${seen.length} pictures`, ...faultsOf(seen)].join('\n  '),
            );
        }
    }
    expect(visits.length, 'screens that match E2E_GALLERY').toBeGreaterThan(0);
    expect(faultsOf(visits)).toEqual([]);
});
