import { test } from 'node:test';
import { expect } from 'expect';
import { scenarioCommand } from '../support/scenarioCommand.js';

const STORIES = `
- { name: Right, balanceFen: 7, steps: [{ do: check, expect: { balanceFen: 7 } }] }
- { name: Wrong, balanceFen: 7, steps: [{ do: check }, { do: check, expect: { balanceFen: 8 } }] }
- { name: Refused, steps: [{ do: topUp, amountFen: -1 }] }
- { name: Backwards, steps: [{ do: check, at: 2027-02-01T00:00 }] }
`;

test('a scenario that goes wrong fails the command, which says where and how', () => {
    const { status, output, lastLine } = scenarioCommand({ 'stories.yaml': STORIES });
    expect(output).toContain('✔ Right');
    expect(output).toMatch(/✖ Wrong\n +stories.yaml:3, step 2: .*\n +balanceFen: expected 8, actual 7/);
    expect(output).toMatch(/✖ Refused\n.*topUp.*\n +refused: expected nothing, actual .*invalid/);
    expect(output).toMatch(/✖ Backwards\n.*\n.*cannot go back to 2027-02-01T00:00/);
    expect({ status, lastLine }).toEqual({ status: 1, lastLine: '1 passed, 3 failed' });
});
